package suggestion

import (
	"cmp"
	"slices"

	"larderly/server/internal/calendar"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
	"larderly/server/internal/recipe"
)

const (
	minSmartPlanCoverage = 0.5
	maxPurchases         = 3
	minUnlockedDinners   = 2
)

// PlannedMeal is a meal that is already on the plan.
type PlannedMeal struct {
	Recipe   *recipe.Recipe
	Servings int
	Date     calendar.Date
	// IsUpcoming is true while the meal still needs its ingredients.
	IsUpcoming bool
}

// Purchase is a food to buy, in the amount that the plan's dinners need together.
type Purchase struct {
	Food     *ingredient.Food
	Quantity quantity.Quantity
}

// SmartPlan is a few purchases and the dinners that they unlock. The zero value is no plan.
type SmartPlan struct {
	Purchases []Purchase
	// Dinners holds one dinner for each of the first open dates, in date order.
	Dinners []*Match
}

// FindSmartPlan searches for up to three foods that complete the most dinners, one for each of the ascending openDates at most.
// The dinners repeat no planned meal, and stock supplies them together on their dates, after the upcoming meals.
func (e *Engine) FindSmartPlan(stock *Stock, profile Profile, planned []PlannedMeal, openDates []calendar.Date) SmartPlan {
	if len(openDates) < minUnlockedDinners {
		return SmartPlan{}
	}
	search := e.newPlanSearch(stock, profile, planned, openDates)
	// The greedy search restarts from each dinner's missing foods, so that it finds foods that pay off only together.
	for _, candidate := range search.candidates {
		search.extendBasket(candidate.MissingFoods)
	}
	if len(search.bestDinners) < minUnlockedDinners {
		return SmartPlan{}
	}
	return search.buildPlan()
}

// basket is a set of foods to buy, sorted by name and padded with nil.
type basket [maxPurchases]*ingredient.Food

type planSearch struct {
	engine     *Engine
	candidates []*dinnerCandidate
	reserved   usage
	openDates  []calendar.Date

	isVisited   map[basket]bool
	bestFoods   []*ingredient.Food
	bestDinners []*dinnerCandidate
}

func (e *Engine) newPlanSearch(stock *Stock, profile Profile, planned []PlannedMeal, openDates []calendar.Date) *planSearch {
	search := &planSearch{engine: e, reserved: usage{}, openDates: openDates, isVisited: map[basket]bool{}}
	currentSupply := newSupply(stock)
	isPlanned := make(map[*recipe.Recipe]bool)
	for _, meal := range planned {
		isPlanned[meal.Recipe] = true
		if meal.IsUpcoming {
			search.reserved, _ = search.reserved.take(currentSupply.listDemands(meal.Recipe, meal.Servings), meal.Date)
		}
	}
	// Food that spoils before the first open date counts as missing, so that the plan can buy it.
	projectedSupply := newSupply(stock.ProjectTo(openDates[0]))
	matches := slices.DeleteFunc(e.matchDinners(projectedSupply.stock, profile), func(match *Match) bool {
		missingCount := len(match.MissingFoods)
		return isPlanned[match.Recipe] || match.Coverage < minSmartPlanCoverage || missingCount == 0 || missingCount > maxPurchases
	})
	// Among equally good plans the first wins, so start with the dinners that use expiring food.
	slices.SortStableFunc(matches, func(a, b *Match) int {
		return cmp.Or(cmp.Compare(b.Urgency, a.Urgency), CompareMatches(a, b))
	})
	for _, match := range matches {
		if candidate, isCovered := projectedSupply.newDinnerCandidate(match, search.reserved, openDates); isCovered {
			search.candidates = append(search.candidates, candidate)
		}
	}
	return search
}

// extendBasket scores foods, then adds the foods that complete the most further dinners, until the basket is full.
func (s *planSearch) extendBasket(foods []*ingredient.Food) {
	var key basket
	copy(key[:], slices.SortedFunc(slices.Values(foods), func(a, b *ingredient.Food) int { return cmp.Compare(a.Name, b.Name) }))
	if s.isVisited[key] || !s.isBetter(len(s.openDates), len(foods)) {
		return
	}
	s.isVisited[key] = true

	unlocked, completingFoods := s.findUnlockedDinners(foods)
	if s.isBetter(len(unlocked), len(foods)) {
		if dinners := scheduleDinners(unlocked, s.reserved, s.openDates); s.isBetter(len(dinners), len(foods)) {
			s.bestFoods, s.bestDinners = foods, dinners
		}
	}
	if len(foods) == maxPurchases {
		return
	}
	for _, next := range selectMostFrequentFoods(completingFoods) {
		isLastPurchase := len(foods)+1 == maxPurchases
		if !isLastPurchase || s.isBetter(len(unlocked)+next.count, maxPurchases) {
			s.extendBasket(append(slices.Clone(foods), next.food))
		}
	}
}

// isBetter compares with the best plan so far: more dinners win, and then fewer purchases.
func (s *planSearch) isBetter(dinnerCount, purchaseCount int) bool {
	dinnerCount = min(dinnerCount, len(s.openDates))
	return dinnerCount > len(s.bestDinners) || dinnerCount == len(s.bestDinners) && purchaseCount < len(s.bestFoods)
}

// findUnlockedDinners returns the dinners that foods complete, and the last missing food of each dinner that lacks one.
func (s *planSearch) findUnlockedDinners(foods []*ingredient.Food) (unlocked []*dinnerCandidate, completingFoods []*ingredient.Food) {
	var satisfied []*ingredient.Food
	for _, food := range foods {
		satisfied = append(satisfied, s.engine.satisfiedFoods[food]...)
	}
	for _, candidate := range s.candidates {
		var lastMissingFood *ingredient.Food
		missingCount := 0
		for _, food := range candidate.MissingFoods {
			if !slices.Contains(satisfied, food) {
				lastMissingFood = food
				missingCount++
			}
		}
		switch missingCount {
		case 0:
			unlocked = append(unlocked, candidate)
		case 1:
			completingFoods = append(completingFoods, lastMissingFood)
		}
	}
	return unlocked, completingFoods
}

// branchCount is above 1 because the stock may not supply all the dinners of the most frequent food.
const branchCount = 3

type foodCount struct {
	food  *ingredient.Food
	count int
}

func selectMostFrequentFoods(foods []*ingredient.Food) []foodCount {
	var counts []foodCount
	for _, food := range foods {
		index := slices.IndexFunc(counts, func(counted foodCount) bool { return counted.food == food })
		if index < 0 {
			index, counts = len(counts), append(counts, foodCount{food: food})
		}
		counts[index].count++
	}
	slices.SortStableFunc(counts, func(a, b foodCount) int { return cmp.Compare(b.count, a.count) })
	return counts[:min(len(counts), branchCount)]
}

func (s *planSearch) buildPlan() SmartPlan {
	purchases := make([]Purchase, len(s.bestFoods))
	for index, food := range s.bestFoods {
		purchases[index].Food = food
	}
	var plan SmartPlan
	for _, dinner := range s.bestDinners {
		plan.Dinners = append(plan.Dinners, dinner.Match)
		for _, required := range dinner.Recipe.Ingredients {
			if slices.Contains(dinner.MissingFoods, required.Food) {
				index := slices.IndexFunc(s.bestFoods, func(food *ingredient.Food) bool { return food.Satisfies(required.Food) })
				purchases[index].add(required)
			}
		}
	}
	// A food is unused when the stock could not supply the dinners that needed it.
	plan.Purchases = slices.DeleteFunc(purchases, func(purchase Purchase) bool { return purchase.Quantity.Amount.IsZero() })
	for index := range plan.Purchases {
		plan.Purchases[index].Quantity.Amount = plan.Purchases[index].Quantity.Amount.Ceil()
	}
	return plan
}

// add counts required in the unit in which shops sell the food, where the catalogue can convert to it.
func (p *Purchase) add(required recipe.Ingredient) {
	unit := cmp.Or(p.Quantity.Unit, p.Food.Pack.Unit.BaseUnit())
	amount, isConvertible := estimateQuantity(required.Quantity, unit, required.Food, p.Food)
	if !isConvertible && p.Quantity.Unit == "" {
		unit, amount = required.Quantity.Unit, required.Quantity.Amount
	}
	p.Quantity = quantity.Quantity{Amount: p.Quantity.Amount.Add(amount), Unit: unit}
}
