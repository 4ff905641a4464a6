package suggestion

import (
	"slices"
	"strings"
	"testing"

	"pgregory.net/rapid"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

func TestCoverage(t *testing.T) {
	for _, testCase := range []struct {
		name      string
		required  string
		item      *StockItem
		isPresent bool
	}{
		{"salt is a staple", "salt", nil, true},
		{"bell pepper is no staple", "bell pepper", nil, false},
		{"sesame oil is no staple", "sesame oil", nil, false},
		{"a variety satisfies its parent", "cheese", newItem("cheddar", "200 g", 9), true},
		{"peanut butter is not butter", "butter", newItem("peanut butter", "200 g", 9), false},
		{"too small an amount is present", "spinach", newItem("spinach", "1 g", 0), true},
		{"an expired perishable is absent", "spinach", newItem("spinach", "200 g", -1), false},
		{"expired dry goods are present", "rice", newItem("rice", "200 g", -1), true},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			dinner := newDinner("dinner", need(testCase.required, "100 g"))
			items := slices.DeleteFunc([]*StockItem{testCase.item}, func(item *StockItem) bool { return item == nil })
			_, stock := newTestStock([]*recipe.Recipe{dinner}, items...)

			requireEqual(t, testCase.isPresent, MatchRecipe(dinner, stock, Profile{}).Coverage == 1)
		})
	}
}

func TestHouseholdStapleCountsAsPresent(t *testing.T) {
	stock := libraryEngine.NewStock(nil, []*ingredient.Food{findFood("garlic")}, Profile{}, today)

	requireEqual(t, true, stock.Has(findFood("garlic")))
}

func TestAvailableStockIsCountedInPiecesOfTheRequiredFood(t *testing.T) {
	oneTomatoWeight := findFood("tomato").PieceGrams.String() + " g"
	stock := libraryEngine.NewStock([]*StockItem{newItem("cherry tomato", oneTomatoWeight, 5)}, nil, Profile{}, today)

	available, _ := stock.SumAvailable(need("tomato", "2 pcs"))

	requireEqual(t, "1", available.String())
}

func TestProjectedStockLacksPerishablesThatExpireBeforeTheDate(t *testing.T) {
	stock := libraryEngine.NewStock([]*StockItem{newItem("spinach", "200 g", 1)}, nil, Profile{}, today)

	requireEqual(t, true, stock.ProjectTo(today.AddDays(1)).Has(findFood("spinach")))
	requireEqual(t, false, stock.ProjectTo(today.AddDays(2)).Has(findFood("spinach")))
}

func TestCookTonightRanksByCoverageThenExpiry(t *testing.T) {
	salt, oil := need("salt", "1 g"), need("olive oil", "1 ml")
	engine, stock := newTestStock([]*recipe.Recipe{
		newDinner("three quarters", need("spinach", "1 g"), salt, oil, need("lemon", "1 pcs")),
		newDinner("complete", need("egg", "1 pcs"), salt),
		newDinner("complete and expiring", need("spinach", "1 g"), salt),
		newDinner("main ingredient missing", need("salmon", "1 g"), need("egg", "1 pcs"), salt, oil),
		newDinner("half", need("egg", "1 pcs"), need("lemon", "1 pcs")),
		newDinner("nothing from the pantry", need("salmon", "1 g"), salt),
	}, newItem("egg", "6 pcs", 20), newItem("spinach", "200 g", 1))

	dinners := engine.SuggestDinners(stock, Profile{})

	requireEqual(t, []string{"complete and expiring", "complete", "three quarters"}, listMatchIDs(dinners.CookTonight))
	requireEqual(t, []string{"half", "main ingredient missing"}, listMatchIDs(dinners.ClosestMatches))
}

func TestConflictsNameEachBrokenRestriction(t *testing.T) {
	dinner := newDinner("dinner", need("shiitake", "100 g"), need("egg", "1 pcs"))
	dinner.Allergens, dinner.Diets = []ingredient.Allergen{ingredient.Egg}, []ingredient.Diet{ingredient.Vegetarian}
	profile := libraryEngine.NewProfile(Restrictions{
		Allergens:   []ingredient.Allergen{ingredient.Egg, ingredient.Fish},
		CustomFlags: []string{"Mushrooms", "kiwi"},
		Diets:       []ingredient.Diet{ingredient.Vegan, ingredient.Vegetarian},
	})

	requireEqual(t,
		[]Conflict{{AllergenConflict, "egg"}, {CustomFlagConflict, "Mushrooms"}, {DietConflict, "vegan"}},
		profile.FindRecipeConflicts(dinner),
	)
}

func drawRestrictions(t *rapid.T) Restrictions {
	diets := []ingredient.Diet{ingredient.Halal, ingredient.Vegan, ingredient.Vegetarian, ingredient.LowCarb}
	flags := []string{"Onion", "garlic", "TOMATO", "chicken", "pepper", "rice", "cheese", "lemon"}
	return Restrictions{
		Allergens:   rapid.SliceOfN(rapid.SampledFrom(ingredient.Allergens), 0, 3).Draw(t, "allergens"),
		CustomFlags: rapid.SliceOfN(rapid.SampledFrom(flags), 0, 2).Draw(t, "customFlags"),
		Diets:       rapid.SliceOfN(rapid.SampledFrom(diets), 0, 2).Draw(t, "diets"),
	}
}

// breaksRestrictions restates the specification's rule from the ingredients, independently of Profile.
func breaksRestrictions(suggested *recipe.Recipe, restrictions Restrictions) bool {
	for _, used := range suggested.Ingredients {
		hasAllergen := func(allergen ingredient.Allergen) bool { return slices.Contains(used.Food.Allergens, allergen) }
		hasFlag := func(flag string) bool { return strings.Contains(used.Food.Name, strings.ToLower(flag)) }
		if slices.ContainsFunc(restrictions.Allergens, hasAllergen) || slices.ContainsFunc(restrictions.CustomFlags, hasFlag) {
			return true
		}
	}
	return slices.ContainsFunc(restrictions.Diets, func(diet ingredient.Diet) bool { return !slices.Contains(suggested.Diets, diet) })
}

func TestNoSuggestionEverConflicts(t *testing.T) {
	suggestedCount := 0
	rapid.Check(t, func(t *rapid.T) {
		restrictions, stock := drawRestrictions(t), drawLibraryStock(t, 10, 60)
		profile := libraryEngine.NewProfile(restrictions)

		dinners := libraryEngine.SuggestDinners(stock, profile)
		plan := libraryEngine.FindSmartPlan(stock, profile, nil, listOpenDates(7))

		for _, match := range slices.Concat(dinners.CookTonight, dinners.ForExpiringFood, dinners.ClosestMatches, plan.Dinners) {
			suggestedCount++
			if breaksRestrictions(match.Recipe, restrictions) {
				t.Fatalf("recipe %s breaks %+v", match.Recipe.ID, restrictions)
			}
		}
	})
	requireEqual(t, true, suggestedCount > 100)
}

func TestFlaggedVarietyDoesNotCoverAnUnflaggedIngredient(t *testing.T) {
	dinner := newDinner("dinner", need("cheese", "100 g"))
	engine := NewEngine(catalogue, []*recipe.Recipe{dinner})
	profile := engine.NewProfile(Restrictions{CustomFlags: []string{"cheddar"}})
	stock := engine.NewStock([]*StockItem{newItem("cheddar", "200 g", 1)}, []*ingredient.Food{findFood("cheddar")}, profile, today)

	dinners := engine.SuggestDinners(stock, profile)

	requireEqual(t, []string{}, listMatchIDs(dinners.CookTonight))
}
