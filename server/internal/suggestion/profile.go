package suggestion

import (
	"slices"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

// ConflictKind says which part of a profile a recipe or a food conflicts with.
type ConflictKind string

// The kinds of conflict, in the order in which they are reported.
const (
	AllergenConflict   ConflictKind = "allergen"
	CustomFlagConflict ConflictKind = "custom_flag"
	DietConflict       ConflictKind = "diet"
)

// Conflict names one broken restriction. Value is the allergen, the flag or the diet.
type Conflict struct {
	Kind  ConflictKind
	Value string
}

// Restrictions is what a household avoids.
type Restrictions struct {
	Allergens   []ingredient.Allergen
	CustomFlags []string
	Diets       []ingredient.Diet
}

// Profile is a set of restrictions whose custom flags are resolved to foods.
type Profile struct {
	Restrictions
	// flaggedFoods is parallel to CustomFlags.
	flaggedFoods []foodSet
}

// NewProfile resolves restrictions against the catalogue.
func (e *Engine) NewProfile(restrictions Restrictions) Profile {
	profile := Profile{Restrictions: restrictions}
	for _, flag := range restrictions.CustomFlags {
		profile.flaggedFoods = append(profile.flaggedFoods, e.matchFlag(flag))
	}
	return profile
}

// FindRecipeConflicts returns the restrictions that candidate breaks.
func (p Profile) FindRecipeConflicts(candidate *recipe.Recipe) []Conflict {
	containsAny := func(foods foodSet) bool {
		return slices.ContainsFunc(candidate.Ingredients, func(used recipe.Ingredient) bool { return foods[used.Food] })
	}
	suitsDiet := func(diet ingredient.Diet) bool { return slices.Contains(candidate.Diets, diet) }
	return p.findConflicts(candidate.Allergens, containsAny, suitsDiet)
}

// FindFoodConflicts returns the restrictions that food breaks. Low-carb applies to servings, not to foods.
func (p Profile) FindFoodConflicts(food *ingredient.Food) []Conflict {
	suitsDiet := func(diet ingredient.Diet) bool {
		switch diet {
		case ingredient.Vegan:
			return food.IsVegan
		case ingredient.Vegetarian:
			return food.IsVegetarian
		case ingredient.Halal:
			return food.IsHalal
		default:
			return true
		}
	}
	return p.findConflicts(food.Allergens, func(foods foodSet) bool { return foods[food] }, suitsDiet)
}

// permitsSubstitute reports whether every custom flag that matches substitute also matches required.
// Food.Satisfies applies the same rule to allergens and groups.
func (p Profile) permitsSubstitute(substitute, required *ingredient.Food) bool {
	return !slices.ContainsFunc(p.flaggedFoods, func(foods foodSet) bool { return foods[substitute] && !foods[required] })
}

func (p Profile) findConflicts(
	allergens []ingredient.Allergen, containsAny func(foodSet) bool, suitsDiet func(ingredient.Diet) bool,
) []Conflict {
	var conflicts []Conflict
	for _, allergen := range p.Allergens {
		if slices.Contains(allergens, allergen) {
			conflicts = append(conflicts, Conflict{Kind: AllergenConflict, Value: string(allergen)})
		}
	}
	for index, flag := range p.CustomFlags {
		if containsAny(p.flaggedFoods[index]) {
			conflicts = append(conflicts, Conflict{Kind: CustomFlagConflict, Value: flag})
		}
	}
	for _, diet := range p.Diets {
		if !suitsDiet(diet) {
			conflicts = append(conflicts, Conflict{Kind: DietConflict, Value: string(diet)})
		}
	}
	return conflicts
}
