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

// writeReason returns one sentence that is built from the recipe's data and the pantry. With nothing to say about
// the pantry or the requested foods, it is the recipe's description.
func (s *search) writeReason(match *suggestion.Match) string {
	clause := s.describeFoodUse(match)
	switch {
	case clause == "":
		return match.Recipe.Description
	case s.query.MaxReadyMinutes > 0 || slices.Contains(s.query.Tags, recipe.TagQuick):
		return fmt.Sprintf("%s, and %s.", formatMinutes(match.Recipe.ReadyMinutes), clause)
	default:
		return ingredient.CapitalizeName(clause) + "."
	}
}

func (s *search) describeFoodUse(match *suggestion.Match) string {
	stockedFoods := s.listStockedFoods(match.Recipe)
	requestedFoods := s.listRequestedFoods(match.Recipe)
	switch {
	case len(match.ExpiringItems) > 0:
		return "uses " + s.describeExpiringItem(match.ExpiringItems[0])
	case len(match.MissingFoods) == 0:
		return "you have every ingredient"
	case len(stockedFoods) > 0 && len(match.MissingFoods) <= maxFoodsInReason && match.Coverage >= minCoverageForShoppingReason:
		return "you only need " + joinFoods(match.MissingFoods)
	case len(stockedFoods) > 0:
		return "uses your " + joinFoods(stockedFoods)
	case len(requestedFoods) > 1:
		return "uses the " + joinFoods(requestedFoods)
	default:
		return ""
	}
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
