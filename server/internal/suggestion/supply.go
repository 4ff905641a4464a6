package suggestion

import (
	"cmp"
	"maps"
	"slices"

	"larderly/server/internal/recipe"
)

// shareTolerance absorbs float64 rounding, so that three thirds of an item fit in it.
const shareTolerance = 1e-9

// demand is one stocked ingredient of a meal.
type demand struct {
	items []*StockItem
	// shares holds, for each of items, the fraction of that item that the whole demand would take.
	shares []float64
}

// usage maps an item to the fraction of it that meals have taken.
type usage map[*StockItem]float64

// listDemands returns what servings of meal need from stock. An ingredient that is held in an
// unconvertible unit has an unknown amount, and is assumed to suffice.
func listDemands(meal *recipe.Recipe, servings int, stock *Stock) []demand {
	scale := float64(servings) / float64(meal.Servings)
	var demands []demand
	for _, required := range meal.Ingredients {
		items := stock.itemsByRequiredFood[required.Food]
		if len(items) == 0 || stock.IsStaple(required.Food) {
			continue
		}
		shares := make([]float64, len(items))
		for index, item := range items {
			needed, _ := estimateQuantity(required.Quantity, item.Quantity.Unit, item.Food, required.Food)
			shares[index] = scale * needed.InexactFloat64() / item.Quantity.Amount.InexactFloat64()
		}
		demands = append(demands, demand{items: items, shares: shares})
	}
	return demands
}

// take returns the usage after demands are served, and whether the stock covers them all.
func (u usage) take(demands []demand) (usage, bool) {
	after := make(usage, len(u)+len(demands))
	maps.Copy(after, u)
	isCovered := true
	for _, needed := range demands {
		outstanding := 1.0
		for index, item := range needed.items {
			available, requested := 1-after[item], outstanding*needed.shares[index]
			if requested <= available+shareTolerance {
				after[item] += requested
				outstanding = 0
				break
			}
			after[item] = 1
			outstanding -= available / needed.shares[index]
		}
		isCovered = isCovered && outstanding == 0
	}
	return after, isCovered
}

// dinnerCandidate is a dinner that a few purchases would complete.
type dinnerCandidate struct {
	*Match
	demands []demand
	// stockShare is the sum of the fractions of items that the dinner takes.
	stockShare float64
}

func newDinnerCandidate(match *Match, stock *Stock, reserved usage) (*dinnerCandidate, bool) {
	candidate := &dinnerCandidate{Match: match, demands: listDemands(match.Recipe, match.Recipe.Servings, stock)}
	for _, needed := range candidate.demands {
		candidate.stockShare += slices.Min(needed.shares)
	}
	_, isCovered := reserved.take(candidate.demands)
	return candidate, isCovered
}

// selectSupplyableDinners returns up to limit dinners that the stock can supply together.
// It tries the dinners that take the least stock first.
func selectSupplyableDinners(dinners []*dinnerCandidate, reserved usage, limit int) []*dinnerCandidate {
	slices.SortStableFunc(dinners, func(a, b *dinnerCandidate) int { return cmp.Compare(a.stockShare, b.stockShare) })
	var selected []*dinnerCandidate
	used := reserved
	for _, dinner := range dinners {
		if len(selected) == limit {
			break
		}
		if after, isCovered := used.take(dinner.demands); isCovered {
			selected, used = append(selected, dinner), after
		}
	}
	return selected
}
