package recipe

import (
	"fmt"
	"strings"

	"github.com/shopspring/decimal"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

var (
	unitsBySuffix      = map[string]quantity.Unit{"": quantity.Pieces, "g": quantity.Grams, "ml": quantity.Millilitres}
	millilitresBySpoon = map[string]int64{"tsp": 5, "tbsp": 15}
)

// parseAmount converts the amount and display fields of an ingredient. A spoon
// amount is its own measure; any other amount has one only when display is set.
func parseAmount(amount, display string) (quantity.Quantity, *Measure, error) {
	number, suffix, err := splitNumber(amount)
	if err != nil {
		return quantity.Quantity{}, nil, fmt.Errorf("amount: %w", err)
	}

	if millilitres, isSpoon := millilitresBySpoon[suffix]; isSpoon {
		if display != "" {
			return quantity.Quantity{}, nil, fmt.Errorf("display %q cannot be combined with an amount in %s", display, suffix)
		}
		volume := quantity.Quantity{Amount: number.Mul(decimal.NewFromInt(millilitres)), Unit: quantity.Millilitres}
		return volume, &Measure{Amount: number, Label: suffix}, nil
	}

	unit, ok := unitsBySuffix[suffix]
	if !ok {
		return quantity.Quantity{}, nil, fmt.Errorf("amount: unit %q is not g, ml, tsp or tbsp", suffix)
	}
	parsed := quantity.Quantity{Amount: number, Unit: unit}
	if display == "" {
		return parsed, nil, nil
	}
	measure, err := parseDisplay(display)
	return parsed, measure, err
}

func parseDisplay(display string) (*Measure, error) {
	number, label, err := splitNumber(display)
	if err != nil {
		return nil, fmt.Errorf("display: %w", err)
	}
	if label == "" {
		return nil, fmt.Errorf("display: %q has no label", display)
	}
	return &Measure{Amount: number, Label: ingredient.NormalizeName(label)}, nil
}

// splitNumber splits text into its leading positive number and the words after it.
func splitNumber(text string) (decimal.Decimal, string, error) {
	numberText, suffix, _ := strings.Cut(text, " ")
	number, err := decimal.NewFromString(numberText)
	if err != nil || !number.IsPositive() {
		return decimal.Zero, "", fmt.Errorf("%q does not start with a positive decimal number", text)
	}
	return number, suffix, nil
}
