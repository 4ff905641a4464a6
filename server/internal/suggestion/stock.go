package suggestion

import (
	"slices"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"larderly/server/internal/calendar"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
	"larderly/server/internal/recipe"
)

// expiryWindowDays is the "soon" window.
const expiryWindowDays = 3

// IsExpiring reports whether expiryDate is today or within the next three days.
func IsExpiring(expiryDate, today calendar.Date) bool {
	daysLeft := today.DaysUntil(expiryDate)
	return daysLeft >= 0 && daysLeft <= expiryWindowDays
}

// StockItem is an active pantry item.
type StockItem struct {
	ID         uuid.UUID
	Name       string
	Food       *ingredient.Food
	Quantity   quantity.Quantity
	ExpiryDate calendar.Date
	UnitPrice  decimal.Decimal
}

// compareByExpiry orders the earlier expiry date first.
func compareByExpiry(a, b *StockItem) int {
	return b.ExpiryDate.DaysUntil(a.ExpiryDate)
}

func (i *StockItem) isSpoiledOn(date calendar.Date) bool {
	return i.Food.IsPerishable && i.ExpiryDate.Before(date)
}

// Stock is what a household can cook with today.
type Stock struct {
	Today calendar.Date
	// itemsByRequiredFood lists the usable items for each recipe ingredient, earliest expiry first.
	itemsByRequiredFood map[*ingredient.Food][]*StockItem
	staples             foodSet
}

// NewStock indexes items and the household's own staples. Expired perishables are left out,
// and no food is a substitute where it would add one of profile's custom flags to a recipe.
func (e *Engine) NewStock(items []*StockItem, staples []*ingredient.Food, profile Profile, today calendar.Date) *Stock {
	stock := &Stock{Today: today, itemsByRequiredFood: map[*ingredient.Food][]*StockItem{}, staples: foodSet{}}
	for _, item := range slices.SortedStableFunc(slices.Values(items), compareByExpiry) {
		if item.isSpoiledOn(today) {
			continue
		}
		for _, required := range e.satisfiedFoods[item.Food] {
			if profile.permitsSubstitute(item.Food, required) {
				stock.itemsByRequiredFood[required] = append(stock.itemsByRequiredFood[required], item)
			}
		}
	}
	for _, staple := range staples {
		for _, required := range e.satisfiedFoods[staple] {
			if profile.permitsSubstitute(staple, required) {
				stock.staples[required] = true
			}
		}
	}
	return stock
}

// ProjectTo returns the stock on a later date, without the perishables that expire before it.
func (s *Stock) ProjectTo(date calendar.Date) *Stock {
	projected := &Stock{Today: date, itemsByRequiredFood: map[*ingredient.Food][]*StockItem{}, staples: s.staples}
	for required, items := range s.itemsByRequiredFood {
		projected.itemsByRequiredFood[required] = slices.DeleteFunc(slices.Clone(items), func(item *StockItem) bool { return item.isSpoiledOn(date) })
	}
	return projected
}

// IsStaple reports whether required counts as present without a pantry item.
func (s *Stock) IsStaple(required *ingredient.Food) bool {
	return required.IsStaple || s.staples[required]
}

// Has reports whether required is present, in any amount.
func (s *Stock) Has(required *ingredient.Food) bool {
	return s.IsStaple(required) || len(s.itemsByRequiredFood[required]) > 0
}

// ListFoodNames returns the sorted, distinct names of the stocked foods that satisfy required.
func (s *Stock) ListFoodNames(required *ingredient.Food) []string {
	var names []string
	for _, item := range s.itemsByRequiredFood[required] {
		names = append(names, item.Food.Name)
	}
	slices.Sort(names)
	return slices.Compact(names)
}

// SumAvailable returns the stock of required in its own unit. It reports false when an item cannot be converted.
func (s *Stock) SumAvailable(required recipe.Ingredient) (decimal.Decimal, bool) {
	total := decimal.Zero
	for _, item := range s.itemsByRequiredFood[required.Food] {
		available, isConvertible := estimateQuantity(item.Quantity, required.Quantity.Unit, item.Food, required.Food)
		if !isConvertible {
			return decimal.Zero, false
		}
		total = total.Add(available)
	}
	return total, true
}

// estimateQuantity converts an amount of source to an amount of target in unit, by piece weight or density.
// It prefers the figure of the food that is counted in pieces: a tomato does not weigh what a cherry tomato does.
func estimateQuantity(amount quantity.Quantity, unit quantity.Unit, source, target *ingredient.Food) (decimal.Decimal, bool) {
	foods := []*ingredient.Food{source, target}
	if unit == quantity.Pieces {
		slices.Reverse(foods)
	}
	for _, food := range foods {
		if converted, isConvertible := food.EstimateQuantity(amount, unit); isConvertible {
			return converted.Amount, true
		}
	}
	return decimal.Zero, false
}
