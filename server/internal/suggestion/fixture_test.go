package suggestion

import (
	"flag"
	"log"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"pgregory.net/rapid"

	"larderly/server/internal/calendar"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
	"larderly/server/internal/recipe"
)

var (
	today                    = calendar.DateOf(time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC))
	catalogue, libraryEngine = loadLibraryEngine()
)

func init() {
	// A fixed seed keeps the run repeatable. The command-line flag overrides it.
	_ = flag.Set("rapid.seed", "1")
}

func loadLibraryEngine() (*ingredient.Catalogue, *Engine) {
	loadedCatalogue, err := ingredient.Load()
	if err != nil {
		log.Fatal(err)
	}
	library, err := recipe.Load(loadedCatalogue)
	if err != nil {
		log.Fatal(err)
	}
	return loadedCatalogue, NewEngine(loadedCatalogue, library.Recipes())
}

func findFood(name string) *ingredient.Food {
	food, isKnown := catalogue.Find(name)
	if !isKnown {
		log.Panicf("food %q is not in the catalogue", name)
	}
	return food
}

func parseQuantity(text string) quantity.Quantity {
	parsed, err := quantity.Parse(text)
	if err != nil {
		log.Panic(err)
	}
	return parsed
}

func need(foodName, amount string) recipe.Ingredient {
	return recipe.Ingredient{Food: findFood(foodName), Quantity: parseQuantity(amount)}
}

// newDinner returns a main for 4 whose main ingredient is the first.
func newDinner(id string, ingredients ...recipe.Ingredient) *recipe.Recipe {
	return &recipe.Recipe{ID: id, Course: recipe.CourseMain, Servings: 4, MainIngredient: ingredients[0].Food, Ingredients: ingredients}
}

func newItem(foodName, amount string, daysLeft int) *StockItem {
	return &StockItem{ID: uuid.New(), Name: foodName, Food: findFood(foodName), Quantity: parseQuantity(amount), ExpiryDate: today.AddDays(daysLeft)}
}

func newTestStock(recipes []*recipe.Recipe, items ...*StockItem) (*Engine, *Stock) {
	engine := NewEngine(catalogue, recipes)
	return engine, engine.NewStock(items, nil, Profile{}, today)
}

// drawLibraryStock draws foods in proportion to their use in the library, in one to three usual packs.
func drawLibraryStock(t *rapid.T, minItemCount, maxItemCount int) *Stock {
	items := make([]*StockItem, rapid.IntRange(minItemCount, maxItemCount).Draw(t, "itemCount"))
	for index := range items {
		// rapid favours small numbers, so the draw is spread over the library with a multiplier.
		source := libraryEngine.recipes[rapid.Uint32().Draw(t, "recipe")*2654435761%uint32(len(libraryEngine.recipes))]
		food := source.Ingredients[rapid.IntRange(0, len(source.Ingredients)-1).Draw(t, "ingredient")].Food
		packCount := decimal.NewFromInt(rapid.Int64Range(1, 3).Draw(t, "packCount"))
		items[index] = &StockItem{
			Food:       food,
			Quantity:   quantity.Quantity{Amount: food.Pack.Amount.Mul(packCount), Unit: food.Pack.Unit},
			ExpiryDate: today.AddDays(rapid.IntRange(-1, 10).Draw(t, "daysLeft")),
		}
	}
	return libraryEngine.NewStock(items, nil, Profile{}, today)
}

func listMatchIDs(matches []*Match) []string {
	ids := []string{}
	for _, match := range matches {
		ids = append(ids, match.Recipe.ID)
	}
	return ids
}

func requireEqual[Value any](t *testing.T, expected, actual Value) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", difference)
	}
}
