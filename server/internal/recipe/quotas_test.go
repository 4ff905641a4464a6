package recipe

import (
	"slices"
	"strings"
	"testing"

	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

const (
	minRecipesPerCuisine    = 20
	minRecipesPerPerishable = 5
)

var commonPerishables = []string{
	"apple", "asparagus", "aubergine", "avocado", "bacon", "banana", "beef mince", "bell pepper", "bread", "broccoli",
	"butter", "butternut squash", "cabbage", "carrot", "cauliflower", "celery", "cheese", "chicken breast",
	"chicken thigh", "courgette", "cream", "cucumber", "egg", "green bean", "ham", "leek", "lemon", "lettuce", "lime",
	"milk", "mushroom", "pork chop", "potato", "prawn", "salmon", "sausage", "spinach", "spring onion", "steak",
	"sweet potato", "sweetcorn", "tofu", "tomato", "tortilla", "white fish", "yogurt",
}

func TestLibraryMeetsItsQuotas(t *testing.T) {
	recipes := loadBundledRecipes(t)
	quotas := []struct {
		name     string
		minCount int
		matches  func(*Recipe) bool
	}{
		{"mains", (len(recipes)*80 + 99) / 100, func(r *Recipe) bool { return r.Course == CourseMain }},
		{"at most 6 non-staples", (len(recipes) + 1) / 2, func(r *Recipe) bool { return countNonStaples(r) <= 6 }},
		{"ready in 15 minutes", 60, func(r *Recipe) bool { return r.ReadyMinutes <= 15 }},
		{"spicy and ready in 15 minutes", 15, func(r *Recipe) bool { return r.ReadyMinutes <= 15 && slices.Contains(r.Tags, TagSpicy) }},
		{"vegan", 90, func(r *Recipe) bool { return slices.Contains(r.Diets, ingredient.Vegan) }},
		{"low-carb", 70, func(r *Recipe) bool { return slices.Contains(r.Diets, ingredient.LowCarb) }},
		{"peanut satay", 1, isPeanutSatay},
		{"4 eggs", 1, hasFourEggs},
	}
	for _, quota := range quotas {
		t.Run(quota.name, func(t *testing.T) {
			assertMinCount(t, recipes, quota.minCount, quota.matches)
		})
	}
}

func TestLibraryCoversEveryCuisine(t *testing.T) {
	recipes := loadBundledRecipes(t)
	for _, cuisine := range Cuisines {
		t.Run(cuisine, func(t *testing.T) {
			assertMinCount(t, recipes, minRecipesPerCuisine, func(r *Recipe) bool { return r.Cuisine == cuisine })
		})
	}
}

func TestLibraryUsesEveryCommonPerishable(t *testing.T) {
	recipes := loadBundledRecipes(t)
	for _, perishable := range listIngredients(t, commonPerishables...) {
		t.Run(perishable.Food.Name, func(t *testing.T) {
			assertMinCount(t, recipes, minRecipesPerPerishable, func(r *Recipe) bool {
				return slices.ContainsFunc(r.Ingredients, func(item Ingredient) bool { return item.Food.IsKindOf(perishable.Food) })
			})
		})
	}
}

func TestLibraryTitlesAreUnique(t *testing.T) {
	idsByTitle := map[string]string{}
	for _, recipe := range loadBundledRecipes(t) {
		title := strings.ToLower(recipe.Title)
		if otherID, ok := idsByTitle[title]; ok {
			t.Errorf("recipes %q and %q have the same title %q", otherID, recipe.ID, recipe.Title)
		}
		idsByTitle[title] = recipe.ID
	}
}

func loadBundledRecipes(t *testing.T) []*Recipe {
	t.Helper()
	library, err := Load(loadCatalogue(t))
	if err != nil {
		t.Fatal(err)
	}
	return library.Recipes()
}

func assertMinCount(t *testing.T, recipes []*Recipe, minCount int, matches func(*Recipe) bool) {
	t.Helper()
	count := 0
	for _, recipe := range recipes {
		if matches(recipe) {
			count++
		}
	}
	t.Logf("%d of %d recipes match", count, len(recipes))
	if count < minCount {
		t.Errorf("expected at least %d matching recipes", minCount)
	}
}

func countNonStaples(recipe *Recipe) int {
	count := 0
	for _, item := range recipe.Ingredients {
		if !item.Food.IsStaple {
			count++
		}
	}
	return count
}

func isPeanutSatay(recipe *Recipe) bool {
	return strings.Contains(strings.ToLower(recipe.Title), "satay") && slices.Contains(recipe.Allergens, ingredient.Peanut)
}

func hasFourEggs(recipe *Recipe) bool {
	return slices.ContainsFunc(recipe.Ingredients, func(item Ingredient) bool {
		return item.Food.Name == "egg" && item.Quantity.Unit == quantity.Pieces && item.Quantity.Amount.Equal(decimal.NewFromInt(4))
	})
}
