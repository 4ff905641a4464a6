package suggestion

import (
	"slices"
	"testing"

	"pgregory.net/rapid"

	"larderly/server/internal/calendar"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

// newEggDinner needs 2 eggs, two staples, and 100 g of each of foodNames.
func newEggDinner(id string, foodNames ...string) *recipe.Recipe {
	ingredients := []recipe.Ingredient{need("egg", "2 pcs"), need("salt", "1 g"), need("olive oil", "5 ml")}
	for _, foodName := range foodNames {
		ingredients = append(ingredients, need(foodName, "100 g"))
	}
	return newDinner(id, ingredients...)
}

func describePurchases(plan SmartPlan) []string {
	var descriptions []string
	for _, purchase := range plan.Purchases {
		descriptions = append(descriptions, purchase.Quantity.String()+" "+purchase.Food.Name)
	}
	return slices.Sorted(slices.Values(descriptions))
}

func listOpenDates(dayCount int) []calendar.Date {
	dates := make([]calendar.Date, dayCount)
	for offset := range dates {
		dates[offset] = today.AddDays(offset)
	}
	return dates
}

var spinachDinners = []*recipe.Recipe{newEggDinner("a", "spinach"), newEggDinner("b", "spinach"), newEggDinner("c", "spinach")}

func TestSmartPlanFindsFoodsThatPayOffOnlyTogether(t *testing.T) {
	engine, stock := newTestStock([]*recipe.Recipe{
		newEggDinner("single 1", "bacon"), newEggDinner("single 2", "salmon"), newEggDinner("single 3", "tofu"),
		newEggDinner("triple 1", "feta", "spinach", "rice"), newEggDinner("triple 2", "feta", "spinach", "rice"),
		newEggDinner("pair 1", "feta", "spinach"), newEggDinner("pair 2", "rice", "spinach"),
	}, newItem("egg", "24 pcs", 20))

	requireEqual(t, []string{"300 g feta", "300 g rice", "400 g spinach"}, describePurchases(engine.FindSmartPlan(stock, Profile{}, nil, listOpenDates(7))))
}

func TestSmartPlanLimits(t *testing.T) {
	otherMeal := newEggDinner("planned")
	for _, testCase := range []struct {
		name         string
		eggs         string
		planned      []PlannedMeal
		openDayCount int
		expected     []string
	}{
		{"enough stock and days", "12 pcs", nil, 7, []string{"a", "b", "c"}},
		{"the open days", "12 pcs", nil, 2, []string{"a", "b"}},
		{"the stock that the dinners share", "5 pcs", nil, 7, []string{"a", "b"}},
		{"the stock that planned meals reserve", "6 pcs", []PlannedMeal{{otherMeal, 4, today, true}}, 7, []string{"a", "b"}},
		{"no repeat of a planned meal", "12 pcs", []PlannedMeal{{spinachDinners[0], 4, today, false}}, 7, []string{"b", "c"}},
		{"no plan without an open day", "12 pcs", nil, 0, []string{}},
		{"no plan for one dinner", "2 pcs", nil, 7, []string{}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			engine, stock := newTestStock(append([]*recipe.Recipe{otherMeal}, spinachDinners...), newItem("egg", testCase.eggs, 20))

			requireEqual(t, testCase.expected, listMatchIDs(engine.FindSmartPlan(stock, Profile{}, testCase.planned, listOpenDates(testCase.openDayCount)).Dinners))
		})
	}
}

func TestSmartPlanUsesNoItemAfterItsExpiryDate(t *testing.T) {
	otherMeal := newEggDinner("planned")
	for _, testCase := range []struct {
		name      string
		items     []*StockItem
		planned   []PlannedMeal
		openDates []calendar.Date
		expected  []string
	}{
		{"the only item", []*StockItem{newItem("egg", "12 pcs", 1)}, nil, listOpenDates(7), []string{"a", "b"}},
		{
			"open dates with a gap", []*StockItem{newItem("egg", "12 pcs", 2)}, nil,
			[]calendar.Date{today, today.AddDays(2), today.AddDays(3)}, []string{"a", "b"},
		},
		{
			"a fresh item that covers one dinner", []*StockItem{newItem("egg", "12 pcs", 0), newItem("egg", "2 pcs", 20)}, nil,
			listOpenDates(7), []string{"a", "b"},
		},
		{
			"a later planned meal reserves the fresh item", []*StockItem{newItem("egg", "12 pcs", 1), newItem("egg", "2 pcs", 20)},
			[]PlannedMeal{{otherMeal, 4, today.AddDays(5), true}}, listOpenDates(4), []string{"a", "b"},
		},
		{
			"an earlier planned meal takes the expiring item", []*StockItem{newItem("egg", "2 pcs", 0), newItem("egg", "4 pcs", 20)},
			[]PlannedMeal{{otherMeal, 4, today, true}}, listOpenDates(7)[1:], []string{"a", "b"},
		},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			engine, stock := newTestStock(spinachDinners, testCase.items...)

			requireEqual(t, testCase.expected, listMatchIDs(engine.FindSmartPlan(stock, Profile{}, testCase.planned, testCase.openDates).Dinners))
		})
	}
}

func TestSmartPlanSchedulesTheDinnerWhoseFoodExpiresFirst(t *testing.T) {
	engine, stock := newTestStock(
		[]*recipe.Recipe{newEggDinner("tomorrow", "spinach", "salmon", "feta"), newEggDinner("today", "spinach", "tofu"), newEggDinner("any day", "spinach")},
		newItem("egg", "12 pcs", 20), newItem("salmon", "100 g", 1), newItem("feta", "100 g", 1), newItem("tofu", "100 g", 0),
	)

	requireEqual(t, []string{"today", "tomorrow", "any day"}, listMatchIDs(engine.FindSmartPlan(stock, Profile{}, nil, listOpenDates(7)).Dinners))
}

func TestSmartPlanUsesAnExpiringItemEarlyDespiteAFreshOne(t *testing.T) {
	engine, stock := newTestStock(
		[]*recipe.Recipe{newEggDinner("plain", "spinach"), newEggDinner("tofu", "spinach", "tofu")},
		newItem("egg", "12 pcs", 20), newItem("tofu", "100 g", 0), newItem("tofu", "100 g", 20),
	)

	requireEqual(t, []string{"tofu", "plain"}, listMatchIDs(engine.FindSmartPlan(stock, Profile{}, nil, listOpenDates(7)).Dinners))
}

// countSupplyableExactly tries every sequence of dinners on openDates.
func countSupplyableExactly(dinners []*dinnerCandidate, used usage, openDates []calendar.Date) (bestCount int) {
	for index, dinner := range dinners {
		if bestCount == min(len(dinners), len(openDates)) {
			break
		}
		if after, isCovered := used.take(dinner.demands, openDates[0]); isCovered {
			others := slices.Delete(slices.Clone(dinners), index, index+1)
			bestCount = max(bestCount, 1+countSupplyableExactly(others, after, openDates[1:]))
		}
	}
	return bestCount
}

// findOptimalDinnerCount tries every basket of up to three missing foods.
func findOptimalDinnerCount(stock *Stock, openDates []calendar.Date) (bestCount int) {
	search := libraryEngine.newPlanSearch(stock, Profile{}, nil, openDates)
	var foods []*ingredient.Food
	for _, candidate := range search.candidates {
		for _, food := range candidate.MissingFoods {
			if !slices.Contains(foods, food) {
				foods = append(foods, food)
			}
		}
	}
	for first := range foods {
		for second := first; second < len(foods); second++ {
			for third := second; third < len(foods) && bestCount < len(openDates); third++ {
				unlocked, _ := search.findUnlockedDinners([]*ingredient.Food{foods[first], foods[second], foods[third]})
				if len(unlocked) > bestCount {
					bestCount = max(bestCount, countSupplyableExactly(unlocked, usage{}, openDates))
				}
			}
		}
	}
	return bestCount
}

func TestSmartPlanIsCloseToTheBruteForceOptimum(t *testing.T) {
	const pantryCount = 20
	openDates := listOpenDates(7)
	stocks := rapid.Custom(func(t *rapid.T) *Stock { return drawLibraryStock(t, 10, 25) })
	foundCount, optimalCount := 0, 0
	for seed := range pantryCount {
		stock := stocks.Example(seed)
		if optimum := findOptimalDinnerCount(stock, openDates); optimum >= minUnlockedDinners {
			foundCount += len(libraryEngine.FindSmartPlan(stock, Profile{}, nil, openDates).Dinners)
			optimalCount += optimum
		}
	}

	t.Logf("found %d of the optimal %d dinners", foundCount, optimalCount)
	requireEqual(t, true, optimalCount > 0 && foundCount*100 >= optimalCount*95)
}
