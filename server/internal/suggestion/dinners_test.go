package suggestion

import (
	"slices"
	"testing"

	"larderly/server/internal/recipe"
)

func TestExpiringItemGetsADinnerWhenCookTonightIsFull(t *testing.T) {
	omelettes := slices.Repeat([]*recipe.Recipe{newDinner("omelette", need("egg", "2 pcs"))}, suggestionCount)
	chickenDinner := newDinner("chicken", need("chicken breast", "1 g"), need("egg", "1 pcs"), need("salt", "1 g"), need("lemon", "1 pcs"))
	engine, stock := newTestStock(append(omelettes, chickenDinner), newItem("egg", "6 pcs", 20), newItem("chicken breast", "300 g", 1))

	dinners := engine.SuggestDinners(stock, Profile{})

	requireEqual(t, []string{"chicken"}, listMatchIDs(dinners.ForExpiringFood))
}

func TestEachExpiringItemGetsItsBestDinnerInExpiryOrder(t *testing.T) {
	salt, lemon := need("salt", "1 g"), need("lemon", "1 pcs")
	engine, stock := newTestStock([]*recipe.Recipe{
		newDinner("salmon, half", need("salmon", "1 g"), lemon),
		newDinner("salmon, two thirds", need("salmon", "1 g"), salt, lemon),
		newDinner("spinach, half", need("spinach", "1 g"), lemon),
	}, newItem("salmon", "240 g", 2), newItem("spinach", "200 g", 0))

	dinners := engine.SuggestDinners(stock, Profile{})

	requireEqual(t, []string{"spinach, half", "salmon, two thirds"}, listMatchIDs(dinners.ForExpiringFood))
	requireEqual(t, []string{"salmon, half"}, listMatchIDs(dinners.ClosestMatches))
}

func TestExpiringItemThatCookTonightUsesGetsNoSecondDinner(t *testing.T) {
	engine, stock := newTestStock([]*recipe.Recipe{
		newDinner("complete", need("spinach", "1 g")),
		newDinner("half", need("spinach", "1 g"), need("lemon", "1 pcs")),
	}, newItem("spinach", "200 g", 0))

	requireEqual(t, []string{}, listMatchIDs(engine.SuggestDinners(stock, Profile{}).ForExpiringFood))
}

func TestDinnerWithMostIngredientsMissingIsNotOfferedForExpiringFood(t *testing.T) {
	engine, stock := newTestStock([]*recipe.Recipe{
		newDinner("one third", need("spinach", "1 g"), need("lemon", "1 pcs"), need("feta", "1 g")),
	}, newItem("spinach", "200 g", 0))

	requireEqual(t, []string{}, listMatchIDs(engine.SuggestDinners(stock, Profile{}).ForExpiringFood))
}
