// Package ingredient is the food catalogue: names, allergens, diets, shelf life and measures.
package ingredient

import (
	"slices"

	"github.com/shopspring/decimal"

	"larderly/server/internal/quantity"
)

// Location is where a food is stored.
type Location string

// The storage locations.
const (
	Fridge   Location = "fridge"
	Freezer  Location = "freezer"
	Cupboard Location = "cupboard"
)

// ShelfLife holds storage times in days. The three location values are always positive.
// OpenedDays and ThawedDays are 0 when there is no figure.
type ShelfLife struct {
	FridgeDays   int `yaml:"fridge"`
	FreezerDays  int `yaml:"freezer"`
	CupboardDays int `yaml:"cupboard"`
	OpenedDays   int `yaml:"opened"`
	ThawedDays   int `yaml:"thawed"`
}

// Food is one catalogue entry. Foods are shared between goroutines and must not be modified.
type Food struct {
	// Name is the canonical name: lower case, singular and British ("egg").
	Name string
	// DisplayName is the name as a shopper writes it ("Eggs").
	DisplayName string
	Synonyms    []string
	// formerSynonyms now name other foods. Items stored by an earlier release under these names still refer to this food.
	formerSynonyms []string
	// Parent is the generic food of which this is a variety, or nil.
	Parent *Food
	// IsDistinctVariety is true when neither Parent nor a sibling can substitute for this food.
	IsDistinctVariety bool

	// Category and Aisle are display text.
	Category string
	Aisle    string
	Icon     string

	Location     Location
	ShelfLife    ShelfLife
	IsPerishable bool
	Pack         quantity.Quantity

	Allergens    []Allergen
	Groups       []string
	IsVegan      bool
	IsVegetarian bool
	IsHalal      bool
	// IsStaple is true for salt, black pepper, ordinary cooking oils and water.
	IsStaple bool

	// PieceGrams and GramsPerMillilitre are zero when there is no figure.
	PieceGrams         decimal.Decimal
	GramsPerMillilitre decimal.Decimal
	NetCarbPer100Grams decimal.Decimal
}

// GetShelfLifeDays returns the days for which the unopened food keeps in location.
func (f *Food) GetShelfLifeDays(location Location) int {
	switch location {
	case Fridge:
		return f.ShelfLife.FridgeDays
	case Freezer:
		return f.ShelfLife.FreezerDays
	default:
		return f.ShelfLife.CupboardDays
	}
}

// IsKindOf reports whether f is ancestor or one of its direct or indirect varieties.
func (f *Food) IsKindOf(ancestor *Food) bool {
	for food := f; food != nil; food = food.Parent {
		if food == ancestor {
			return true
		}
	}
	return false
}

// Satisfies reports whether f, a food in the pantry, can be used where a recipe lists required.
// A variety satisfies its ancestors. An ancestor or a sibling satisfies ordinary varieties only.
// A substitute never has an allergen or a group that required lacks.
func (f *Food) Satisfies(required *Food) bool {
	isRelated := f.IsKindOf(required) || f.findGenericFood() == required.findGenericFood()
	return isRelated && isSubset(f.Allergens, required.Allergens) && isSubset(f.Groups, required.Groups)
}

// findGenericFood returns the highest ancestor that f reaches through ordinary varieties.
// Foods with the same result are interchangeable.
func (f *Food) findGenericFood() *Food {
	food := f
	for food.Parent != nil && !food.IsDistinctVariety {
		food = food.Parent
	}
	return food
}

// EstimateQuantity converts q to unit. Across unit families it uses the piece weight and the density,
// and reports false when f lacks a figure that the conversion needs.
func (f *Food) EstimateQuantity(q quantity.Quantity, unit quantity.Unit) (quantity.Quantity, bool) {
	if converted, ok := q.ConvertTo(unit); ok {
		return converted, true
	}
	sourceGrams, targetGrams := f.getGramsPerUnit(q.Unit), f.getGramsPerUnit(unit)
	if sourceGrams.IsZero() || targetGrams.IsZero() {
		return quantity.Quantity{}, false
	}
	return quantity.Quantity{Amount: q.Amount.Mul(sourceGrams).Div(targetGrams), Unit: unit}, true
}

// getGramsPerUnit returns the weight of one unit of f, or zero when it is unknown.
func (f *Food) getGramsPerUnit(unit quantity.Unit) decimal.Decimal {
	base, _ := quantity.Quantity{Amount: decimal.NewFromInt(1), Unit: unit}.ConvertTo(unit.BaseUnit())
	switch base.Unit {
	case quantity.Pieces:
		return f.PieceGrams
	case quantity.Millilitres:
		return base.Amount.Mul(f.GramsPerMillilitre)
	default:
		return base.Amount
	}
}

func isSubset[T comparable](subset, superset []T) bool {
	return !slices.ContainsFunc(subset, func(element T) bool { return !slices.Contains(superset, element) })
}
