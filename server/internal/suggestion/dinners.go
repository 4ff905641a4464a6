package suggestion

import "slices"

const (
	minCookTonightCoverage  = 0.7
	minExpiringFoodCoverage = 0.5
	suggestionCount         = 5
)

// Dinners holds the three lists of the Home screen. Each has at most five matches, and no match is in two.
type Dinners struct {
	CookTonight []*Match
	// ForExpiringFood uses the expiring items that CookTonight does not, earliest expiry first.
	ForExpiringFood []*Match
	// ClosestMatches is empty when CookTonight is full. Dinners whose main ingredient is present come first.
	ClosestMatches []*Match
}

// SuggestDinners selects the dinners for the Home screen.
func (e *Engine) SuggestDinners(stock *Stock, profile Profile) Dinners {
	var withMainIngredient, withoutMainIngredient []*Match
	for _, match := range e.matchDinners(stock, profile) {
		if stock.Has(match.Recipe.MainIngredient) {
			withMainIngredient = append(withMainIngredient, match)
		} else {
			withoutMainIngredient = append(withoutMainIngredient, match)
		}
	}
	slices.SortFunc(withMainIngredient, CompareMatches)

	var dinners Dinners
	dinners.CookTonight = selectFirstMatches(withMainIngredient, func(match *Match) bool { return match.Coverage >= minCookTonightCoverage })
	remaining := withMainIngredient[len(dinners.CookTonight):]
	dinners.ForExpiringFood = selectForExpiringFood(remaining, dinners.CookTonight)
	if len(dinners.CookTonight) < suggestionCount {
		slices.SortFunc(withoutMainIngredient, CompareMatches)
		dinners.ClosestMatches = selectFirstMatches(slices.Concat(remaining, withoutMainIngredient), func(match *Match) bool {
			return match.StockedCount > 0 && !slices.Contains(dinners.ForExpiringFood, match)
		})
	}
	return dinners
}

// selectFirstMatches returns the first suggestionCount eligible matches.
func selectFirstMatches(matches []*Match, isEligible func(*Match) bool) []*Match {
	var selected []*Match
	for _, match := range matches {
		if len(selected) < suggestionCount && isEligible(match) {
			selected = append(selected, match)
		}
	}
	return selected
}

// selectForExpiringFood takes from sortedMatches the best dinner for each expiring item that cookTonight does not use.
func selectForExpiringFood(sortedMatches, cookTonight []*Match) []*Match {
	var usedItems []*StockItem
	for _, match := range cookTonight {
		usedItems = append(usedItems, match.ExpiringItems...)
	}
	isUnused := func(item *StockItem) bool { return !slices.Contains(usedItems, item) }

	var selected []*Match
	for _, match := range sortedMatches {
		if match.Coverage >= minExpiringFoodCoverage && slices.ContainsFunc(match.ExpiringItems, isUnused) {
			selected = append(selected, match)
			usedItems = append(usedItems, match.ExpiringItems...)
		}
	}
	slices.SortStableFunc(selected, func(a, b *Match) int { return compareByExpiry(a.ExpiringItems[0], b.ExpiringItems[0]) })
	return selected[:min(len(selected), suggestionCount)]
}
