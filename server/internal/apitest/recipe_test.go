package apitest

import (
	"slices"
	"testing"
	"time"

	"larderly/server/internal/api"
)

const (
	mainRecipeID    = "egg-fried-rice"
	dessertRecipeID = "apple-crumble"
)

var cupboardStaples = fields{"staples": []string{"flour", "sugar", "rice", "pasta", "garlic", "onion", "butter", "soy sauce"}}

func (c *client) searchRecipes(queryString string) api.RecipePage {
	c.t.Helper()
	return decodeBody[api.RecipePage](c.get("/recipes?" + queryString))
}

func listRecipeIDs(recipes []api.RecipeSummary) []string {
	return mapValues(recipes, func(recipe api.RecipeSummary) string { return recipe.ID })
}

func (c *client) stockFoods(names ...string) {
	for _, name := range names {
		c.addPantryItem(fields{"name": name, "quantity": 1000, "unit": "g"})
	}
}

func TestSearchPagesCoverTheLibraryOnce(t *testing.T) {
	owner := startServer(t).createOwner()

	first, second := owner.searchRecipes("page=1"), owner.searchRecipes("page=2")

	ids := listRecipeIDs(slices.Concat(first.Recipes, second.Recipes))
	requireEqual(t, 40, len(slices.Compact(slices.Sorted(slices.Values(ids)))))
	requireEqual(t, 0, len(owner.searchRecipes("page=1000").Recipes))
}

func TestSearchAppliesEveryFilter(t *testing.T) {
	page := startServer(t).createOwner().searchRecipes("cuisine=indian&diet=vegan&maxReadyTime=30")

	requireEqual(t, true, page.TotalCount > 0)
	for _, recipe := range page.Recipes {
		requireEqual(t, true, recipe.Cuisine == "indian" && recipe.ReadyMinutes <= 30 && slices.Contains(recipe.Diets, "vegan"))
	}
}

func TestPantryOnlyFilterLeavesNoMissingIngredient(t *testing.T) {
	owner := startServer(t).createOwner(cupboardStaples)
	owner.stockFoods("Eggs", "Cheddar")

	recipes := owner.searchRecipes("pantryOnly=true").Recipes

	requireEqual(t, true, slices.Contains(listRecipeIDs(recipes), "cheese-omelette"))
	requireEqual(t, false, slices.ContainsFunc(recipes, func(recipe api.RecipeSummary) bool { return recipe.MissingCount > 0 }))
}

func TestIngredientFilterAcceptsAVariety(t *testing.T) {
	page := startServer(t).createOwner().searchRecipes("ingredient=cheddar&query=omelette")

	requireEqual(t, true, slices.Contains(listRecipeIDs(page.Recipes), "cheese-omelette"))
}

func TestSearchMarksAllergenConflicts(t *testing.T) {
	recipes := startServer(t).createOwner(fields{"allergens": []string{"peanut"}}).searchRecipes("query=satay").Recipes

	requireEqual(t, true, len(recipes) > 0)
	for _, recipe := range recipes {
		requireEqual(t, []api.Conflict{{Kind: api.ConflictKindAllergen, Value: "peanut"}}, recipe.Conflicts)
	}
}

func TestFavouritesBelongToOneUser(t *testing.T) {
	owner := startServer(t).createOwner()

	owner.send("PUT", "/recipes/cheese-omelette/favourite", fields{"isFavourite": true}).requireSuccess()

	requireEqual(t, []string{"cheese-omelette"}, listRecipeIDs(owner.searchRecipes("favouritesOnly=true").Recipes))
	requireEqual(t, 0, owner.addMember().searchRecipes("favouritesOnly=true").TotalCount)
}

// Regression case 14: a plural in the pantry is the recipe's food.
func TestPluralPantryNameIsMarkedAsPresent(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.addPantryItem(sixEggs)

	ingredients := decodeBody[api.Recipe](owner.get("/recipes/cheese-omelette")).Ingredients

	egg := ingredients[slices.IndexFunc(ingredients, func(used api.RecipeIngredient) bool { return used.CanonicalName == "egg" })]
	requireEqual(t, api.AvailabilityHave, egg.Availability)
	requireDecimal(t, "6", *egg.AvailableAmount)
}

func TestIngredientNamesTheFoodsThatSupplyIt(t *testing.T) {
	owner := startServer(t).createOwner()
	owner.stockFoods("basmati rice", "basmati rice")

	ingredients := decodeBody[api.Recipe](owner.get("/recipes/egg-fried-rice")).Ingredients

	rice := ingredients[slices.IndexFunc(ingredients, func(used api.RecipeIngredient) bool { return used.CanonicalName == "rice" })]
	requireEqual(t, []string{"basmati rice"}, rice.StockFoodNames)
}

func TestIngredientListOrdersEveryAisle(t *testing.T) {
	list := decodeBody[api.IngredientList](startServer(t).createOwner().get("/ingredients"))

	for _, food := range list.Ingredients {
		if !slices.Contains(list.Aisles, food.Aisle) {
			t.Errorf("aisles lacks %q, the aisle of %q", food.Aisle, food.CanonicalName)
		}
	}
}

func TestRecipeImageIsPublicAndCacheable(t *testing.T) {
	image := startServer(t).newAnonymousClient().get("/recipes/egg-fried-rice/image")

	requireEqual(t, "image/jpeg", image.header.Get("Content-Type"))
	requireContains(t, image.header.Get("Cache-Control"), "max-age")
}

func TestOrdinaryShopGetsFiveDinners(t *testing.T) {
	owner := startServer(t).createOwner(cupboardStaples)
	owner.addReceipt(sixItemRows...)

	requireEqual(t, 5, len(decodeBody[api.Suggestions](owner.get("/suggestions")).CookTonight))
}

func TestCustomFlagReportsWhatItMatches(t *testing.T) {
	device := startServer(t).signUp()

	gluten := decodeBody[api.CustomFlagMatches](device.get("/custom-flag-matches?flag=Gluten"))
	nonsense := decodeBody[api.CustomFlagMatches](device.get("/custom-flag-matches?flag=xqzv"))

	requireEqual(t, true, slices.Contains(gluten.CanonicalNames, "pasta") && gluten.RecipeCount > 0)
	requireEqual(t, api.CustomFlagMatches{CanonicalNames: []string{}}, nonsense)
}

func TestFoodConflictsFollowTheProfile(t *testing.T) {
	owner := startServer(t).createOwner(fields{"allergens": []string{"peanut"}})

	foods := decodeBody[api.FoodConflictList](owner.get("/household/food-conflicts")).Foods

	names := mapValues(foods, func(food api.FoodConflict) string { return food.CanonicalName })
	requireEqual(t, []bool{true, false}, []bool{slices.Contains(names, "peanut butter"), slices.Contains(names, "butter")})
}

func TestBuyingTheSmartPlanCoversItsDinners(t *testing.T) {
	owner := startServer(t).createOwner(cupboardStaples)
	owner.stockFoods("Eggs", "Chicken thighs", "Spinach", "Potatoes", "Tomatoes")
	plan := decodeBody[api.SmartPlan](owner.get("/smart-plan"))
	requireEqual(t, true, len(plan.Recipes) >= 2)

	for _, purchase := range plan.Ingredients {
		owner.addPantryItem(fields{"name": purchase.Name, "quantity": purchase.Quantity, "unit": purchase.Unit})
	}

	for _, recipe := range plan.Recipes {
		requireEqual(t, 0, decodeBody[api.Recipe](owner.get("/recipes/"+recipe.ID)).MissingCount)
	}
}

func TestSmartPlanCountsTheOpenDinnerDays(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner()
	owner.planMeal(fields{"date": "2027-01-16"})
	owner.planMeal(fields{"date": "2027-01-17", "slot": "lunch"})
	getOpenDates := func(day int) []string {
		server.clock.set(time.Date(2027, time.January, day, 12, 0, 0, 0, time.UTC))
		return mapValues(decodeBody[api.SmartPlan](owner.get("/smart-plan")).OpenDates, api.CalendarDate.String)
	}

	requireEqual(t, []string{"2027-01-15", "2027-01-17"}, getOpenDates(15))
	requireEqual(t, []string{"2027-01-18", "2027-01-19", "2027-01-20", "2027-01-21", "2027-01-22", "2027-01-23", "2027-01-24"}, getOpenDates(16))
}

func TestWeekendSmartPlanDoesNotUseFoodThatExpiresBeforeMonday(t *testing.T) {
	server := startServer(t)
	owner := server.createOwner(cupboardStaples)
	owner.addPantryItem(fields{"name": "Chicken thighs", "quantity": 2, "unit": "kg", "expiryDate": "2027-01-17"})
	server.clock.set(time.Date(2027, time.January, 16, 12, 0, 0, 0, time.UTC))

	plan := decodeBody[api.SmartPlan](owner.get("/smart-plan"))

	requireEqual(t, true, len(plan.Recipes) > 0)
	for _, recipe := range plan.Recipes {
		requireEqual(t, 0, len(decodeBody[api.Recipe](owner.get("/recipes/"+recipe.ID)).ExpiringFoods))
	}
}

func (c *client) isOpenDinnerDate(date api.CalendarDate) bool {
	c.t.Helper()
	return slices.Contains(decodeBody[api.SmartPlan](c.get("/smart-plan")).OpenDates, date)
}

var dinnerTime = startTime.Add(7 * time.Hour)

func createOwnerAtDinnerTime(t *testing.T) *client {
	t.Helper()
	server := startServer(t)
	server.clock.set(dinnerTime)
	return server.createOwner()
}

func TestTodayIsOpenUntilADinnerIsCooked(t *testing.T) {
	for _, testCase := range []struct {
		name           string
		recipeID       string
		plannedMeal    fields
		finishedAt     time.Time
		expectedIsOpen bool
	}{
		{"an unplanned main", mainRecipeID, nil, dinnerTime, false},
		{"tomorrow's dinner", mainRecipeID, fields{"date": today.AddDays(1)}, dinnerTime, false},
		{"a planned lunch", mainRecipeID, fields{"slot": "lunch"}, dinnerTime, true},
		{"an unplanned main at noon", mainRecipeID, nil, startTime, true},
		{"a dessert", dessertRecipeID, nil, dinnerTime, true},
		{"a main cooked yesterday", mainRecipeID, nil, dinnerTime.AddDate(0, 0, -1), true},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			owner := createOwnerAtDinnerTime(t)
			session := fields{"recipeId": testCase.recipeID}
			if testCase.plannedMeal != nil {
				session["mealPlanEntryId"] = owner.planMeal(session, testCase.plannedMeal).ID
			}

			owner.send("POST", owner.startCooking(session)+"/confirm", fields{"at": testCase.finishedAt}).requireSuccess()

			requireEqual(t, testCase.expectedIsOpen, owner.isOpenDinnerDate(today))
		})
	}
}

func TestUndoingTheCookedDinnerReopensToday(t *testing.T) {
	owner := createOwnerAtDinnerTime(t)
	cookPath := owner.startCooking(fields{"recipeId": mainRecipeID})
	owner.send("POST", cookPath+"/confirm", nil).requireSuccess()

	owner.send("POST", cookPath+"/undo", nil).requireSuccess()

	requireEqual(t, true, owner.isOpenDinnerDate(today))
}

func TestCookedDinnerIsDatedInTheHouseholdTimeZone(t *testing.T) {
	owner := startServer(t).createOwner(fields{"timeZone": "America/Los_Angeles"})
	yesterdayEvening := time.Date(2027, time.January, 12, 3, 0, 0, 0, time.UTC)

	owner.send("POST", owner.startCooking(fields{"recipeId": mainRecipeID})+"/confirm", fields{"at": yesterdayEvening}).requireSuccess()

	requireEqual(t, true, owner.isOpenDinnerDate(today))
}

func TestSmartPlanDinnersUseNoFoodAfterItsExpiryDate(t *testing.T) {
	owner := startServer(t).createOwner(cupboardStaples)
	for _, name := range []string{"Eggs", "Chicken thighs", "Spinach", "Tomatoes"} {
		owner.addPantryItem(fields{"name": name, "quantity": 5, "unit": "kg", "expiryDate": today.AddDays(1)})
	}

	plan := decodeBody[api.SmartPlan](owner.get("/smart-plan"))

	requireEqual(t, true, len(plan.Recipes) >= 2)
	for index, recipe := range plan.Recipes {
		for _, food := range recipe.ExpiringFoods {
			if date := plan.OpenDates[index]; food.ExpiryDate.Before(date) {
				t.Errorf("%s on %s uses %s, which expires on %s", recipe.ID, date, food.CanonicalName, food.ExpiryDate)
			}
		}
	}
}
