package namematch

import (
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

// maxTypedWords bounds the search, which tries each subset of a name's descriptors.
const maxTypedWords = 10

// MatchTypedName returns the food that a typed name denotes. The name may add sizes, store names and
// descriptors ("Tesco organic baby spinach 250g"). Any other word could change the allergens,
// so "walnut bread" matches nothing, and neither does a misspelling.
func (m *Matcher) MatchTypedName(name string) (*ingredient.Food, bool) {
	if food, ok := m.catalogue.Find(name); ok {
		return food, true
	}
	words := slices.DeleteFunc(ingredient.SplitSingularWords(sizePattern.ReplaceAllString(name, " ")), func(word string) bool {
		return strings.Trim(word, digits) == ""
	})
	if len(words) > maxTypedWords {
		return nil, false
	}
	food, _ := m.findLongestName(nil, words)
	return food, food != nil
}

// findLongestName returns the food named by kept followed by remaining, less as few descriptors
// of remaining as possible, and the number of words in that name.
func (m *Matcher) findLongestName(kept, remaining []string) (*ingredient.Food, int) {
	if len(remaining) == 0 {
		return m.findExactFood(kept), len(kept)
	}
	best, bestLength := m.findLongestName(slices.Concat(kept, remaining[:1]), remaining[1:])
	for count := 1; count <= len(remaining); count++ {
		if !m.isDescriptor[strings.Join(remaining[:count], " ")] {
			continue
		}
		if food, length := m.findLongestName(kept, remaining[count:]); food != nil && (best == nil || length > bestLength) {
			best, bestLength = food, length
		}
	}
	return best, bestLength
}

// findExactFood returns the food that words name, in the catalogue or as an alias, or nil.
func (m *Matcher) findExactFood(words []string) *ingredient.Food {
	if food, ok := m.catalogue.Find(strings.Join(words, " ")); ok {
		return food
	}
	if alias := m.lexicon.findPhrase(words); alias != nil && alias.isAlias && alias.role == roleFood {
		return alias.food
	}
	return nil
}

func indexDescriptors(source *vocabulary) map[string]bool {
	isDescriptor := map[string]bool{}
	for _, text := range slices.Concat(source.Descriptors, source.Stores) {
		isDescriptor[strings.Join(ingredient.SplitSingularWords(text), " ")] = true
	}
	return isDescriptor
}
