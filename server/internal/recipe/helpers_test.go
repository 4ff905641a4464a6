package recipe

import (
	"strings"
	"sync"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

var loadCatalogueOnce = sync.OnceValues(ingredient.Load)

func loadCatalogue(t *testing.T) *ingredient.Catalogue {
	t.Helper()
	catalogue, err := loadCatalogueOnce()
	if err != nil {
		t.Fatal(err)
	}
	return catalogue
}

// listIngredients returns 100 g of each named catalogue food.
func listIngredients(t *testing.T, names ...string) []Ingredient {
	t.Helper()
	ingredients := make([]Ingredient, len(names))
	for index, name := range names {
		food, ok := loadCatalogue(t).Find(name)
		if !ok {
			t.Fatalf("food %q is not in the catalogue", name)
		}
		ingredients[index] = Ingredient{Food: food, Quantity: newQuantity("100", quantity.Grams)}
	}
	return ingredients
}

// newIngredientWithoutWeight returns one piece of a food that has carbohydrate and no piece weight.
func newIngredientWithoutWeight() Ingredient {
	food := &ingredient.Food{Name: "dumpling", NetCarbPer100Grams: decimal.NewFromInt(1)}
	return Ingredient{Food: food, Quantity: newQuantity("1", quantity.Pieces)}
}

func newQuantity(amount string, unit quantity.Unit) quantity.Quantity {
	return quantity.Quantity{Amount: decimal.RequireFromString(amount), Unit: unit}
}

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	compareFoodIdentity := cmp.Comparer(func(a, b *ingredient.Food) bool { return a == b })
	if diff := cmp.Diff(expected, actual, compareFoodIdentity); diff != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", diff)
	}
}

func assertErrorContains(t *testing.T, err error, expected string) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("error = %v, expected it to contain %q", err, expected)
	}
}
