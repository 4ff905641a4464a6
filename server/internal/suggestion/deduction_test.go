package suggestion

import (
	"fmt"
	"testing"

	"pgregory.net/rapid"

	"larderly/server/internal/recipe"
)

func TestProposeDeductions(t *testing.T) {
	for _, testCase := range []struct {
		name        string
		ingredients []recipe.Ingredient
		servings    int
		items       []*StockItem
		expected    []string
	}{
		// Regression case 9: 30 ml does not remove bottles of unknown size.
		{"an unconvertible unit defaults to no change", []recipe.Ingredient{need("soy sauce", "30 ml")}, 4,
			[]*StockItem{newItem("soy sauce", "2 pcs", 90)}, []string{"soy sauce: 0 pcs manual"}},
		{"an amount converts within its family", []recipe.Ingredient{need("soy sauce", "30 ml")}, 4,
			[]*StockItem{newItem("soy sauce", "0.25 l", 90)}, []string{"soy sauce: 0.03 l exact"}},
		// Regression case 22: one serving of a recipe for four takes a quarter.
		{"an amount scales with the servings", []recipe.Ingredient{need("rice", "300 g")}, 1,
			[]*StockItem{newItem("rice", "1 kg", 90)}, []string{"rice: 0.075 kg exact"}},
		{"a piece weight gives an estimate", []recipe.Ingredient{need("egg", "2 pcs")}, 4,
			[]*StockItem{newItem("egg", "1000 g", 9)}, []string{fmt.Sprintf("egg: %s g estimated", findFood("egg").PieceGrams.Add(findFood("egg").PieceGrams))}},
		{"pieces weigh as the recipe's food, not as the stocked variety", []recipe.Ingredient{need("tomato", "1 pcs")}, 4,
			[]*StockItem{newItem("cherry tomato", "330 g", 9)}, []string{fmt.Sprintf("cherry tomato: %s g estimated", findFood("tomato").PieceGrams)}},
		{"the earliest expiry goes first", []recipe.Ingredient{need("egg", "4 pcs")}, 4,
			[]*StockItem{newItem("egg", "6 pcs", 20), newItem("egg", "1 pcs", 2)}, []string{"egg: 1 pcs exact", "egg: 3 pcs exact"}},
		{"a shortfall is clamped", []recipe.Ingredient{need("egg", "4 pcs")}, 4,
			[]*StockItem{newItem("egg", "3 pcs", 20)}, []string{"egg: 3 pcs exact"}},
		{"two ingredients share one item", []recipe.Ingredient{need("cheese", "100 g"), need("cheddar", "100 g")}, 4,
			[]*StockItem{newItem("cheddar", "150 g", 20)}, []string{"cheddar: 150 g exact"}},
		{"a staple is skipped", []recipe.Ingredient{need("olive oil", "15 ml")}, 4,
			[]*StockItem{newItem("olive oil", "500 ml", 90)}, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			dinner := newDinner("dinner", testCase.ingredients...)
			_, stock := newTestStock([]*recipe.Recipe{dinner}, testCase.items...)

			var actual []string
			for _, row := range ProposeDeductions(dinner, testCase.servings, stock) {
				actual = append(actual, fmt.Sprintf("%s: %s %s %s", row.Item.Name, row.Amount, row.Item.Quantity.Unit, row.Precision))
			}

			requireEqual(t, testCase.expected, actual)
		})
	}
}

func TestNoDeductionExceedsItsItem(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		stock, servings := drawLibraryStock(t, 40, 80), rapid.IntRange(1, 24).Draw(t, "servings")
		cooked := libraryEngine.recipes[rapid.IntRange(0, len(libraryEngine.recipes)-1).Draw(t, "recipeIndex")]

		for _, row := range ProposeDeductions(cooked, servings, stock) {
			if row.Amount.IsNegative() || row.Amount.GreaterThan(row.Item.Quantity.Amount) {
				t.Fatalf("%s takes %s from %s of %s", cooked.ID, row.Amount, row.Item.Quantity, row.Item.Food.Name)
			}
		}
	})
}
