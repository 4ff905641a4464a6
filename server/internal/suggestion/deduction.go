package suggestion

import (
	"slices"

	"github.com/shopspring/decimal"

	"larderly/server/internal/quantity"
	"larderly/server/internal/recipe"
)

// Precision says how a deduction's amount was obtained.
type Precision string

// The precisions of a deduction.
const (
	Exact Precision = "exact"
	// Estimated amounts come from a piece weight or a density.
	Estimated Precision = "estimated"
	// Manual rows have no conversion, and propose no change.
	Manual Precision = "manual"
)

// Deduction is the amount, in the item's unit, that cooking takes from one pantry item.
type Deduction struct {
	Item              *StockItem
	Amount            decimal.Decimal
	Precision         Precision
	IngredientIndexes []int
}

const exactDecimalPlaces = 4

// estimatedDecimalPlaces keeps an estimate from looking more precise than it is.
var estimatedDecimalPlaces = map[quantity.Unit]int32{
	quantity.Pieces: 2, quantity.Grams: 0, quantity.Millilitres: 0, quantity.Kilograms: 3, quantity.Litres: 3,
}

// ProposeDeductions returns what cooking servings of cooked takes from stock, earliest expiry first.
// No item falls below zero, and staples are skipped.
func ProposeDeductions(cooked *recipe.Recipe, servings int, stock *Stock) []*Deduction {
	proposal := deductionProposal{}
	for ingredientIndex, required := range cooked.Ingredients {
		if stock.IsStaple(required.Food) {
			continue
		}
		required.Quantity.Amount = required.Quantity.Amount.
			Mul(decimal.NewFromInt(int64(servings))).
			Div(decimal.NewFromInt(int64(cooked.Servings)))
		proposal.addIngredient(ingredientIndex, required, stock.itemsByRequiredFood[required.Food])
	}
	return proposal.deductions
}

type deductionProposal struct {
	deductions []*Deduction
}

func (p *deductionProposal) addIngredient(ingredientIndex int, required recipe.Ingredient, items []*StockItem) {
	outstanding := required.Quantity
	var manualItem *StockItem
	for _, item := range items {
		needed, precision := convertForItem(outstanding, required, item)
		if precision == Manual {
			if manualItem == nil {
				manualItem = item
			}
			continue
		}
		taken := decimal.Min(needed, item.Quantity.Amount.Sub(p.getAmount(item)))
		if taken.IsPositive() {
			p.add(item, taken, precision, ingredientIndex)
		}
		if taken.Equal(needed) {
			return
		}
		outstanding.Amount = outstanding.Amount.Mul(needed.Sub(taken)).Div(needed)
	}
	if manualItem != nil {
		p.add(manualItem, decimal.Zero, Manual, ingredientIndex)
	}
}

func convertForItem(amount quantity.Quantity, required recipe.Ingredient, item *StockItem) (decimal.Decimal, Precision) {
	unit := item.Quantity.Unit
	if converted, isSameFamily := amount.ConvertTo(unit); isSameFamily {
		return converted.Amount.Round(exactDecimalPlaces), Exact
	}
	if estimate, isConvertible := estimateQuantity(amount, unit, required.Food, item.Food); isConvertible {
		places := estimatedDecimalPlaces[unit]
		return decimal.Max(estimate.Round(places), decimal.New(1, -places)), Estimated
	}
	return decimal.Zero, Manual
}

func (p *deductionProposal) findDeduction(item *StockItem) *Deduction {
	index := slices.IndexFunc(p.deductions, func(deduction *Deduction) bool { return deduction.Item == item })
	if index < 0 {
		return nil
	}
	return p.deductions[index]
}

func (p *deductionProposal) getAmount(item *StockItem) decimal.Decimal {
	if deduction := p.findDeduction(item); deduction != nil {
		return deduction.Amount
	}
	return decimal.Zero
}

// add merges the ingredients that one item supplies into one row.
func (p *deductionProposal) add(item *StockItem, amount decimal.Decimal, precision Precision, ingredientIndex int) {
	deduction := p.findDeduction(item)
	if deduction == nil {
		deduction = &Deduction{Item: item, Precision: precision}
		p.deductions = append(p.deductions, deduction)
	}
	if deduction.Precision != precision {
		deduction.Precision = Estimated
	}
	deduction.Amount = deduction.Amount.Add(amount)
	deduction.IngredientIndexes = append(deduction.IngredientIndexes, ingredientIndex)
}
