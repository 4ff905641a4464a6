package suggestion

import (
	"cmp"
	"maps"
	"math"
	"slices"

	"larderly/server/internal/calendar"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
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

// supply measures what meals need against one stock.
type supply struct {
	stock *Stock
	// itemAmounts caches the slow decimal conversions, since many dinners need the same food.
	itemAmounts map[foodInUnit][]float64
}

type foodInUnit struct {
	food *ingredient.Food
	unit quantity.Unit
}

func newSupply(stock *Stock) supply {
	return supply{stock: stock, itemAmounts: map[foodInUnit][]float64{}}
}

// listDemands returns what servings of meal need from the stock.
func (s supply) listDemands(meal *recipe.Recipe, servings int) []demand {
	scale := float64(servings) / float64(meal.Servings)
	var demands []demand
	for _, required := range meal.Ingredients {
		items := s.stock.itemsByRequiredFood[required.Food]
		if len(items) == 0 || s.stock.IsStaple(required.Food) {
			continue
		}
		needed := scale * required.Quantity.Amount.InexactFloat64()
		shares := make([]float64, len(items))
		for index, available := range s.listItemAmounts(foodInUnit{required.Food, required.Quantity.Unit}) {
			shares[index] = needed / available
		}
		demands = append(demands, demand{items: items, shares: shares})
	}
	return demands
}

// listItemAmounts returns the amount of each usable item. An item in an unconvertible unit is assumed to suffice.
func (s supply) listItemAmounts(required foodInUnit) []float64 {
	amounts, isCached := s.itemAmounts[required]
	if isCached {
		return amounts
	}
	for _, item := range s.stock.itemsByRequiredFood[required.food] {
		amount := math.Inf(1)
		if converted, isConvertible := estimateQuantity(item.Quantity, required.unit, item.Food, required.food); isConvertible {
			amount = converted.InexactFloat64()
		}
		amounts = append(amounts, amount)
	}
	s.itemAmounts[required] = amounts
	return amounts
}

// take returns the usage after demands are served on date, and whether the unspoiled stock covers them all.
func (u usage) take(demands []demand, date calendar.Date) (usage, bool) {
	after := make(usage, len(u)+len(demands))
	maps.Copy(after, u)
	isCovered := true
	for _, needed := range demands {
		outstanding := 1.0
		for index, item := range needed.items {
			if item.isSpoiledOn(date) {
				continue
			}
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
	// usableDateCount is the number of open dates on which every demand has an unspoiled item.
	usableDateCount int
}

func (s supply) newDinnerCandidate(match *Match, reserved usage, openDates []calendar.Date) (*dinnerCandidate, bool) {
	candidate := &dinnerCandidate{Match: match, demands: s.listDemands(match.Recipe, match.Recipe.Servings), usableDateCount: len(openDates)}
	for _, needed := range candidate.demands {
		candidate.stockShare += slices.Min(needed.shares)
		lastItem := needed.items[len(needed.items)-1]
		if index := slices.IndexFunc(openDates, lastItem.isSpoiledOn); index >= 0 {
			candidate.usableDateCount = min(candidate.usableDateCount, index)
		}
	}
	_, isCovered := reserved.take(candidate.demands, openDates[0])
	return candidate, isCovered
}

// scheduleDinners returns dinners that the stock can supply together, each on the open date with the same index.
// It tries first the dinners whose food spoils first, then the most urgent, and then those that take the least stock.
func scheduleDinners(dinners []*dinnerCandidate, reserved usage, openDates []calendar.Date) []*dinnerCandidate {
	slices.SortStableFunc(dinners, func(a, b *dinnerCandidate) int {
		return cmp.Or(
			cmp.Compare(a.usableDateCount, b.usableDateCount),
			cmp.Compare(b.Urgency, a.Urgency),
			cmp.Compare(a.stockShare, b.stockShare),
		)
	})
	var scheduled []*dinnerCandidate
	used := reserved
	for _, dinner := range dinners {
		dateIndex := len(scheduled)
		if dateIndex >= dinner.usableDateCount {
			continue
		}
		if after, isCovered := used.take(dinner.demands, openDates[dateIndex]); isCovered {
			scheduled, used = append(scheduled, dinner), after
		}
	}
	return scheduled
}
