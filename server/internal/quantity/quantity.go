// Package quantity holds metric amounts and converts them exactly within a unit family.
package quantity

import (
	"fmt"
	"strings"

	"github.com/shopspring/decimal"
)

// Unit is one of the five units that the app stores.
type Unit string

// The supported units.
const (
	Pieces      Unit = "pcs"
	Grams       Unit = "g"
	Kilograms   Unit = "kg"
	Millilitres Unit = "ml"
	Litres      Unit = "l"
)

// unitScale defines a unit as baseUnit × 10^exponent.
type unitScale struct {
	baseUnit Unit
	exponent int32
}

var unitScales = map[Unit]unitScale{
	Pieces:      {Pieces, 0},
	Grams:       {Grams, 0},
	Kilograms:   {Grams, 3},
	Millilitres: {Millilitres, 0},
	Litres:      {Millilitres, 3},
}

// IsValid reports whether u is a supported unit.
func (u Unit) IsValid() bool {
	_, ok := unitScales[u]
	return ok
}

// BaseUnit returns the smallest unit of u's family (Pieces, Grams or Millilitres), or "" when u is not valid.
func (u Unit) BaseUnit() Unit {
	return unitScales[u].baseUnit
}

// Quantity is an exact decimal amount of a unit.
type Quantity struct {
	Amount decimal.Decimal
	Unit   Unit
}

// Parse reads a positive amount and a unit separated by a space, such as "250 g".
func Parse(text string) (Quantity, error) {
	amountText, unitText, _ := strings.Cut(text, " ")
	amount, err := decimal.NewFromString(amountText)
	if err != nil || !amount.IsPositive() {
		return Quantity{}, fmt.Errorf("quantity %q: amount must be a positive decimal", text)
	}
	unit := Unit(unitText)
	if !unit.IsValid() {
		return Quantity{}, fmt.Errorf("quantity %q: unit must be pcs, g, kg, ml or l", text)
	}
	return Quantity{Amount: amount, Unit: unit}, nil
}

// ConvertTo returns q in unit, without rounding. It reports false when the units belong to different families.
func (q Quantity) ConvertTo(unit Unit) (Quantity, bool) {
	if !unit.IsValid() || q.Unit.BaseUnit() != unit.BaseUnit() {
		return Quantity{}, false
	}
	shift := unitScales[q.Unit].exponent - unitScales[unit].exponent
	return Quantity{Amount: q.Amount.Shift(shift), Unit: unit}, true
}

// String formats q in the form that Parse reads.
func (q Quantity) String() string {
	return q.Amount.String() + " " + string(q.Unit)
}
