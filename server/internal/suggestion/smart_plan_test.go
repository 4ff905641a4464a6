package suggestion

import (
	"slices"
	"testing"

	"pgregory.net/rapid"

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

var spinachDinners = []*recipe.Recipe{newEggDinner("a", "spinach"), newEggDinner("b", "spinach"), newEggDinner("c", "spinach")}

func TestSmartPlanFindsFoodsThatPayOffOnlyTogether(t *testing.T) {
	engine, stock := newTestStock([]*recipe.Recipe{
		newEggDinner("single 1", "bacon"), newEggDinner("single 2", "salmon"), newEggDinner("single 3", "tofu"),
		newEggDinner("triple 1", "feta", "spinach", "rice"), newEggDinner("triple 2", "feta", "spinach", "rice"),
		newEggDinner("pair 1", "feta", "spinach"), newEggDinner("pair 2", "rice", "spinach"),
	}, newItem("egg", "24 pcs", 20))

	requireEqual(t, []string{"300 g feta", "300 g rice", "400 g spinach"}, describePurchases(engine.FindSmartPlan(stock, Profile{}, nil, 7)))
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
		{"the stock that planned meals reserve", "6 pcs", []PlannedMeal{{otherMeal, 4, true}}, 7, []string{"a", "b"}},
		{"no repeat of a planned meal", "12 pcs", []PlannedMeal{{spinachDinners[0], 4, false}}, 7, []string{"b", "c"}},
		{"no plan for one dinner", "2 pcs", nil, 7, []string{}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			engine, stock := newTestStock(append([]*recipe.Recipe{otherMeal}, spinachDinners...), newItem("egg", testCase.eggs, 20))

			requireEqual(t, testCase.expected, listMatchIDs(engine.FindSmartPlan(stock, Profile{}, testCase.planned, testCase.openDayCount).Dinners))
		})
	}
}

// countSupplyableExactly tries every subset of dinners.
func countSupplyableExactly(dinners []*dinnerCandidate, used usage, limit int) (bestCount int) {
	for index, dinner := range dinners {
		if bestCount == limit || len(dinners)-index <= bestCount {
			break
		}
		if after, isCovered := used.take(dinner.demands); isCovered {
			bestCount = max(bestCount, 1+countSupplyableExactly(dinners[index+1:], after, limit-1))
		}
	}
	return bestCount
}

// findOptimalDinnerCount tries every basket of up to three missing foods.
func findOptimalDinnerCount(stock *Stock, openDayCount int) (bestCount int) {
	search := libraryEngine.newPlanSearch(stock, Profile{}, nil, openDayCount)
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
			for third := second; third < len(foods) && bestCount < openDayCount; third++ {
				unlocked, _ := search.findUnlockedDinners([]*ingredient.Food{foods[first], foods[second], foods[third]})
				if len(unlocked) > bestCount {
					bestCount = max(bestCount, countSupplyableExactly(unlocked, usage{}, openDayCount))
				}
			}
		}
	}
	return bestCount
}

func TestSmartPlanIsCloseToTheBruteForceOptimum(t *testing.T) {
	const pantryCount, openDayCount = 20, 7
	stocks := rapid.Custom(func(t *rapid.T) *Stock { return drawLibraryStock(t, 10, 25) })
	foundCount, optimalCount := 0, 0
	for seed := range pantryCount {
		stock := stocks.Example(seed)
		if optimum := findOptimalDinnerCount(stock, openDayCount); optimum >= minUnlockedDinners {
			foundCount += len(libraryEngine.FindSmartPlan(stock, Profile{}, nil, openDayCount).Dinners)
			optimalCount += optimum
		}
	}

	t.Logf("found %d of the optimal %d dinners", foundCount, optimalCount)
	requireEqual(t, true, optimalCount > 0 && foundCount*100 >= optimalCount*95)
}
