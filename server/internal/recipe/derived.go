package recipe

import (
	"slices"

	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

const (
	maxQuickMinutes           = 20
	maxLowCarbGramsPerServing = 20
)

// deriveAllergens returns the sorted union of the allergens of ingredients.
func deriveAllergens(ingredients []Ingredient) []ingredient.Allergen {
	var allergens []ingredient.Allergen
	for _, item := range ingredients {
		allergens = append(allergens, item.Food.Allergens...)
	}
	slices.Sort(allergens)
	return slices.Compact(allergens)
}

func deriveDiets(ingredients []Ingredient, servings int) []ingredient.Diet {
	isHalal, isVegan, isVegetarian := true, true, true
	for _, item := range ingredients {
		isHalal = isHalal && item.Food.IsHalal
		isVegan = isVegan && item.Food.IsVegan
		isVegetarian = isVegetarian && item.Food.IsVegetarian
	}

	var diets []ingredient.Diet
	if isHalal {
		diets = append(diets, ingredient.Halal)
	}
	if isVegan {
		diets = append(diets, ingredient.Vegan)
	}
	if isVegetarian {
		diets = append(diets, ingredient.Vegetarian)
	}
	if isLowCarb(ingredients, servings) {
		diets = append(diets, ingredient.LowCarb)
	}
	return diets
}

// isLowCarb reports whether a serving has at most maxLowCarbGramsPerServing of
// net carbohydrate. It is false when the total cannot be computed.
func isLowCarb(ingredients []Ingredient, servings int) bool {
	totalGrams := decimal.Zero
	for _, item := range ingredients {
		grams, ok := computeNetCarbGrams(item)
		if !ok {
			return false
		}
		totalGrams = totalGrams.Add(grams)
	}
	return totalGrams.LessThanOrEqual(decimal.NewFromInt(int64(maxLowCarbGramsPerServing * servings)))
}

// computeNetCarbGrams returns false when the food contains carbohydrate and the
// catalogue lacks the piece weight or density that converts the quantity to grams.
func computeNetCarbGrams(item Ingredient) (decimal.Decimal, bool) {
	if item.Food.NetCarbPer100Grams.IsZero() {
		return decimal.Zero, true
	}
	weight, ok := item.Food.EstimateQuantity(item.Quantity, quantity.Grams)
	if !ok {
		return decimal.Zero, false
	}
	return weight.Amount.Mul(item.Food.NetCarbPer100Grams).Div(decimal.NewFromInt(100)), true
}

func deriveTags(file *recipeFile, diets []ingredient.Diet) []string {
	tags := slices.Clone(file.Tags)
	if file.ReadyMinutes <= maxQuickMinutes {
		tags = append(tags, TagQuick)
	}
	if file.Course == CourseBreakfast || file.Course == CourseDessert {
		tags = append(tags, file.Course)
	}
	for _, diet := range diets {
		tags = append(tags, string(diet))
	}
	return tags
}
