// Package foodlookup resolves the food names in users' records, including foods that the catalogue lacks.
package foodlookup

import (
	"larderly/server/internal/ingredient"
	"larderly/server/internal/namematch"
)

// UnknownFoodShelfLife applies to a food that the catalogue lacks. It errs on the short side.
var UnknownFoodShelfLife = ingredient.ShelfLife{FridgeDays: 7, FreezerDays: 90, CupboardDays: 30}

// Lookup combines the catalogue with its name matcher.
type Lookup struct {
	Catalogue *ingredient.Catalogue
	Matcher   *namematch.Matcher
	// foodsByName spares stored canonical names the normalisation of Catalogue.Find.
	foodsByName map[string]*ingredient.Food
}

// New returns a Lookup for catalogue.
func New(catalogue *ingredient.Catalogue) *Lookup {
	foodsByName := make(map[string]*ingredient.Food)
	for _, food := range catalogue.Foods() {
		foodsByName[food.Name] = food
	}
	return &Lookup{Catalogue: catalogue, Matcher: namematch.New(catalogue), foodsByName: foodsByName}
}

// CanonicalizeName returns the canonical name of the food that a user typed.
func (l *Lookup) CanonicalizeName(typedName string) string {
	if food, isKnown := l.Matcher.MatchTypedName(typedName); isKnown {
		return food.Name
	}
	return ingredient.NormalizeName(typedName)
}

// FindFood returns the catalogue's food, or a food with default facts when canonicalName is unknown.
func (l *Lookup) FindFood(canonicalName string) *ingredient.Food {
	if food, isCanonical := l.foodsByName[canonicalName]; isCanonical {
		return food
	}
	if food, isKnown := l.Catalogue.Find(canonicalName); isKnown {
		return food
	}
	return &ingredient.Food{
		Name:      canonicalName,
		Category:  "Other",
		Location:  ingredient.Fridge,
		ShelfLife: UnknownFoodShelfLife,
	}
}
