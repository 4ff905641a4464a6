package recipe

import (
	"slices"
	"testing"

	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

func TestAllergensAreTheSortedUnionOfTheIngredients(t *testing.T) {
	allergens := deriveAllergens(listIngredients(t, "soy sauce", "flour", "egg", "carrot"))

	assertEqual(t, []ingredient.Allergen{"egg", "soy", "wheat"}, allergens)
}

func TestOneIngredientExcludesADiet(t *testing.T) {
	for name, expected := range map[string][]ingredient.Diet{
		"carrot":         {"halal", "vegan", "vegetarian"},
		"egg":            {"halal", "vegetarian"},
		"chicken breast": {"halal"},
		"bacon":          nil,
	} {
		t.Run(name, func(t *testing.T) {
			assertEqual(t, expected, deriveDiets(listIngredients(t, "rice", name), 1))
		})
	}
}

func TestLowCarbLimitIs20GramsPerServing(t *testing.T) {
	food := &ingredient.Food{NetCarbPer100Grams: decimal.NewFromInt(50)}
	for grams, expected := range map[string]bool{"80": true, "81": false} {
		t.Run(grams, func(t *testing.T) {
			assertEqual(t, expected, isLowCarb([]Ingredient{{Food: food, Quantity: newQuantity(grams, quantity.Grams)}}, 2))
		})
	}
}

func TestUnknownWeightIsNotLowCarb(t *testing.T) {
	assertEqual(t, false, isLowCarb([]Ingredient{newIngredientWithoutWeight()}, 4))
}

func TestQuickLimitIs20Minutes(t *testing.T) {
	for minutes, expected := range map[int]bool{20: true, 21: false} {
		assertEqual(t, expected, slices.Contains(deriveTags(&recipeFile{ReadyMinutes: minutes}, nil), TagQuick))
	}
}

func TestTagsIncludeTheCourseAndTheDiets(t *testing.T) {
	file := &recipeFile{Tags: []string{TagLight}, Course: CourseDessert, ReadyMinutes: 60}

	assertEqual(t, []string{"light", "dessert", "vegan"}, deriveTags(file, []ingredient.Diet{ingredient.Vegan}))
}
