// Package namematch resolves receipt descriptions and typed names to catalogue foods.
package namematch

import (
	"strings"

	"larderly/server/internal/ingredient"
)

// Match is the reading of one receipt description.
type Match struct {
	// Food is nil for an unknown food and for a non-food.
	Food         *ingredient.Food
	Name         string
	IsFood       bool
	IsFrozen     bool
	NeedsReview  bool
	Alternatives []*ingredient.Food
}

// Matcher is safe for concurrent use.
type Matcher struct {
	catalogue *ingredient.Catalogue
}

// New returns a Matcher over catalogue.
func New(catalogue *ingredient.Catalogue) *Matcher {
	return &Matcher{catalogue: catalogue}
}

// MatchReceiptText returns the food that a receipt description names.
func (m *Matcher) MatchReceiptText(description string) Match {
	words := ingredient.SplitWords(description)
	for length := len(words); length > 0; length-- {
		for start := len(words) - length; start >= 0; start-- {
			if food, ok := m.catalogue.Find(strings.Join(words[start:start+length], " ")); ok {
				return Match{Food: food, Name: food.DisplayName, IsFood: true}
			}
		}
	}
	return Match{Name: ingredient.CapitalizeName(strings.Join(words, " ")), IsFood: true, NeedsReview: true}
}

// MatchTypedName returns the food that a user's typed name denotes.
func (m *Matcher) MatchTypedName(name string) (*ingredient.Food, bool) {
	return m.catalogue.Find(name)
}
