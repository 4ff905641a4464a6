package suggestion

import (
	"cmp"
	"slices"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

// Match is a recipe compared with a stock and a profile.
type Match struct {
	Recipe *recipe.Recipe
	// Coverage is the share of the ingredients that are present.
	Coverage     float64
	MissingFoods []*ingredient.Food
	Conflicts    []Conflict
	// ExpiringItems holds at most one item for each ingredient, earliest expiry first.
	ExpiringItems []*StockItem
	// Urgency grows with the number of ExpiringItems and with the nearness of their dates.
	Urgency int
	// StockedCount is the number of ingredients that pantry items supply.
	StockedCount int
}

// MatchRecipe compares candidate with stock and profile.
func MatchRecipe(candidate *recipe.Recipe, stock *Stock, profile Profile) *Match {
	match := &Match{Recipe: candidate, Conflicts: profile.FindRecipeConflicts(candidate)}
	for _, required := range candidate.Ingredients {
		items := stock.itemsByRequiredFood[required.Food]
		if len(items) == 0 {
			if !stock.IsStaple(required.Food) {
				match.MissingFoods = append(match.MissingFoods, required.Food)
			}
			continue
		}
		if !required.Food.IsStaple {
			match.StockedCount++
		}
		if item := items[0]; IsExpiring(item.ExpiryDate, stock.Today) && !slices.Contains(match.ExpiringItems, item) {
			match.ExpiringItems = append(match.ExpiringItems, item)
			match.Urgency += expiryWindowDays + 1 - stock.Today.DaysUntil(item.ExpiryDate)
		}
	}
	slices.SortStableFunc(match.ExpiringItems, compareByExpiry)
	presentCount := len(candidate.Ingredients) - len(match.MissingFoods)
	match.Coverage = float64(presentCount) / float64(len(candidate.Ingredients))
	return match
}

// CompareMatches orders the better match first: by coverage, then by expiring food, then by pantry items used.
func CompareMatches(a, b *Match) int {
	order := cmp.Or(
		cmp.Compare(b.Coverage, a.Coverage),
		cmp.Compare(b.Urgency, a.Urgency),
		cmp.Compare(b.StockedCount, a.StockedCount),
		cmp.Compare(a.Recipe.ReadyMinutes, b.Recipe.ReadyMinutes),
	)
	if order == 0 {
		return cmp.Compare(a.Recipe.ID, b.Recipe.ID)
	}
	return order
}

// matchDinners returns the mains that have no conflict.
func (e *Engine) matchDinners(stock *Stock, profile Profile) []*Match {
	var matches []*Match
	for _, candidate := range e.recipes {
		if candidate.Course != recipe.CourseMain {
			continue
		}
		if match := MatchRecipe(candidate, stock, profile); len(match.Conflicts) == 0 {
			matches = append(matches, match)
		}
	}
	return matches
}
