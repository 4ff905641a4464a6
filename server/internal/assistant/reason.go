package assistant

import (
	"fmt"
	"slices"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/queryparser"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

const (
	maxFoodsInReason = 2
	// minCoverageForShoppingReason is the coverage from which the few missing foods are worth naming.
	minCoverageForShoppingReason = 0.7
)

// writeReasons returns one sentence for each match, built from the recipe's data and the pantry.
// It prefers a fact that no earlier reason states, and falls back to the recipe's description.
func (s *search) writeReasons(matches []*suggestion.Match) []string {
	reasons := make([]string, len(matches))
	var statedFacts []string
	for index, match := range matches {
		facts := slices.DeleteFunc(s.listFacts(match), func(fact string) bool { return slices.Contains(statedFacts, fact) })
		if len(facts) == 0 {
			reasons[index] = match.Recipe.Description
			continue
		}
		statedFacts = append(statedFacts, facts[0])
		if s.query.MaxReadyMinutes > 0 || slices.Contains(s.query.Tags, recipe.TagQuick) {
			reasons[index] = fmt.Sprintf("%s, and %s.", formatMinutes(match.Recipe.ReadyMinutes), facts[0])
		} else {
			reasons[index] = ingredient.CapitalizeName(facts[0]) + "."
		}
	}
	return reasons
}

// listFacts returns clauses about the pantry and the requested foods, the most useful first.
func (s *search) listFacts(match *suggestion.Match) (facts []string) {
	for _, item := range match.ExpiringItems {
		facts = append(facts, "uses "+s.describeExpiringItem(item))
	}
	stockedFoods := s.listStockedFoods(match.Recipe)
	switch {
	case len(match.MissingFoods) == 0:
		facts = append(facts, "you have every ingredient")
	case len(stockedFoods) > 0 && len(match.MissingFoods) <= maxFoodsInReason && match.Coverage >= minCoverageForShoppingReason:
		facts = append(facts, "you only need "+joinFoods(match.MissingFoods))
	}
	if len(stockedFoods) > 0 {
		facts = append(facts, "uses your "+joinFoods(stockedFoods))
	}
	if requestedFoods := s.listRequestedFoods(match.Recipe); len(requestedFoods) > 1 {
		facts = append(facts, "uses the "+joinFoods(requestedFoods))
	}
	return facts
}

func (s *search) listRequestedFoods(candidate *recipe.Recipe) (foods []*ingredient.Food) {
	for _, included := range s.includedFoods {
		if used := included.findIn(candidate); used != nil {
			foods = append(foods, used)
		}
	}
	return queryparser.Union(foods)
}

// listStockedFoods returns the ingredients that the household has, the requested and the main ones first.
func (s *search) listStockedFoods(candidate *recipe.Recipe) []*ingredient.Food {
	foods := append(s.listRequestedFoods(candidate), candidate.MainIngredient)
	for _, used := range candidate.Ingredients {
		foods = append(foods, used.Food)
	}
	return slices.DeleteFunc(queryparser.Union(foods), func(food *ingredient.Food) bool {
		return food.IsStaple || !s.snapshot.Stock.Has(food)
	})
}

func joinFoods(foods []*ingredient.Food) string {
	var names []string
	for _, food := range foods[:min(len(foods), maxFoodsInReason)] {
		names = append(names, formatFood(food))
	}
	return joinWords(names, "and")
}

// describeExpiringItem returns "the spinach that's due tomorrow".
func (s *search) describeExpiringItem(item *suggestion.StockItem) string {
	name, relativeClause := formatFood(item.Food), "that’s"
	if ingredient.NormalizeName(name) != name {
		relativeClause = "that are"
	}
	dueDate := "on " + item.ExpiryDate.Time().Weekday().String()
	switch s.snapshot.Stock.Today.DaysUntil(item.ExpiryDate) {
	case 0:
		dueDate = "today"
	case 1:
		dueDate = "tomorrow"
	}
	return fmt.Sprintf("the %s %s due %s", name, relativeClause, dueDate)
}
