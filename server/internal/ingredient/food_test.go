package ingredient

import (
	"testing"

	"larderly/server/internal/quantity"
)

func TestShelfLifeInUsualLocation(t *testing.T) {
	for name, expectedDays := range map[string]int{
		"spinach": 5, "lettuce": 5, "kale": 5, "chicken breast": 2, "beef mince": 2, "egg": 21,
		"rice": 180, "pasta": 180, "flour": 180, "leftovers": 3,
	} {
		food := mustFind(t, name)
		if actual := food.GetShelfLifeDays(food.Location); actual != expectedDays {
			t.Errorf("%s keeps %d days in the %s; expected %d", name, actual, food.Location, expectedDays)
		}
	}
}

func TestShelfLifeDependsOnLocation(t *testing.T) {
	if actual := mustFind(t, "beef mince").GetShelfLifeDays(Freezer); actual != 90 {
		t.Errorf("beef mince keeps %d days in the freezer; expected 90", actual)
	}
}

func TestOnlyShortLivedFoodsArePerishable(t *testing.T) {
	for name, expected := range map[string]bool{"milk": true, "bread": true, "onion": true, "rice": false, "cumin": false} {
		if actual := mustFind(t, name).IsPerishable; actual != expected {
			t.Errorf("%s: IsPerishable = %t; expected %t", name, actual, expected)
		}
	}
}

func TestStaplesAreFoodsNotSubstrings(t *testing.T) {
	for name, expected := range map[string]bool{
		"sea salt": true, "black pepper": true, "olive oil": true, "vegetable oil": true, "water": true,
		"bell pepper": false, "sesame oil": false, "groundnut oil": false, "coconut water": false, "salt cod": false,
	} {
		if actual := mustFind(t, name).IsStaple; actual != expected {
			t.Errorf("%s: IsStaple = %t; expected %t", name, actual, expected)
		}
	}
}

func TestSatisfies(t *testing.T) {
	testCases := []struct {
		name, held, required string
		expected             bool
	}{
		{"variety for its parent", "cheddar", "cheese", true},
		{"distinct variety for its parent", "risotto rice", "rice", true},
		{"generic for an ordinary variety", "rice", "basmati rice", true},
		{"ordinary sibling", "penne", "spaghetti", true},
		{"sibling with fewer restrictions", "vegetable stock", "chicken stock", true},
		{"generic for a distinct variety", "rice", "risotto rice", false},
		{"distinct sibling", "mozzarella", "cheddar", false},
		{"variety that adds an allergen", "egg noodle", "noodle", false},
		{"generic that adds an allergen", "soy sauce", "tamari", false},
		{"sibling that adds meat", "chicken stock", "vegetable stock", false},
		{"unrelated food with a shared word", "peanut butter", "butter", false},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			if actual := mustFind(t, testCase.held).Satisfies(mustFind(t, testCase.required)); actual != testCase.expected {
				t.Errorf("%s.Satisfies(%s) = %t", testCase.held, testCase.required, actual)
			}
		})
	}
}

func TestSubstituteNeverBreaksADiet(t *testing.T) {
	foods := getCatalogue(t).Foods()
	for _, required := range foods {
		for _, held := range foods {
			breaksDiet := required.IsVegan && !held.IsVegan ||
				required.IsVegetarian && !held.IsVegetarian ||
				required.IsHalal && !held.IsHalal
			if breaksDiet && held.Satisfies(required) {
				t.Errorf("%s satisfies %s but breaks one of its diets", held.Name, required.Name)
			}
		}
	}
}

func TestEstimateQuantity(t *testing.T) {
	testCases := []struct {
		food, source string
		unit         quantity.Unit
		expected     string // empty when there is no estimate
	}{
		{"onion", "2 pcs", quantity.Grams, "300 g"},
		{"onion", "0.45 kg", quantity.Pieces, "3 pcs"},
		{"olive oil", "1 l", quantity.Kilograms, "0.92 kg"},
		{"beef mince", "500 g", quantity.Kilograms, "0.5 kg"},
		{"soy sauce", "30 ml", quantity.Pieces, ""},
		{"beef mince", "500 g", quantity.Millilitres, ""},
	}
	for _, testCase := range testCases {
		source, err := quantity.Parse(testCase.source)
		if err != nil {
			t.Fatal(err)
		}
		actual := ""
		if estimate, ok := mustFind(t, testCase.food).EstimateQuantity(source, testCase.unit); ok {
			actual = estimate.String()
		}
		if actual != testCase.expected {
			t.Errorf("%s of %s in %s = %q; expected %q", source, testCase.food, testCase.unit, actual, testCase.expected)
		}
	}
}

func TestEveryUsualPackHasAWeight(t *testing.T) {
	for _, food := range getCatalogue(t).Foods() {
		if _, ok := food.EstimateQuantity(food.Pack, quantity.Grams); !ok && food.Category != "Leftovers" {
			t.Errorf("%s: pack %s needs a piece weight or a density", food.Name, food.Pack)
		}
	}
}
