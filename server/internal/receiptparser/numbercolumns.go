package receiptparser

import (
	"math"
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
)

// numberCell matches the last number of a text, with its currency, its unit and a sign of multiplication.
var numberCell = regexp.MustCompile(`(?i)(?:^|[\s@x*]+)` + currencySign + `? ?(\d{1,3},\d{3}(?:\.\d\d)?|\d{0,5}[.,]\d{1,3}|\d{1,5}) ?` +
	`(/? ?(?:kgs?|[l1]bs?|gms?|g|nos?|` + packUnit + `)|%)?[\s@x*=]*$`)

// columnValue is one of the numbers between a description and its amount.
type columnValue struct {
	// start is the index of the number's cell in the row.
	start        int
	digits, unit string
}

// splitNumberColumns reads the numbers at the end of body as columns in any order, such as list price,
// quantity, rate and discount. The measure is nil unless two of them multiply out to amount.
func (f moneyFormat) splitNumberColumns(body string, amount money) (description string, found *measure) {
	values := listColumnValues(body)
	bestRank := math.MaxInt
	for quantityIndex, quantity := range values {
		for priceIndex, price := range values {
			candidate := f.createColumnMeasure(quantity, price)
			rank := rankQuantity(quantity)
			if quantityIndex == priceIndex || candidate == nil || rank >= bestRank {
				continue
			}
			isExplained := candidate.explainsAmount(amount) || slices.ContainsFunc(values[max(quantityIndex, priceIndex)+1:], func(other columnValue) bool {
				return f.isReducedBy(candidate.computeAmount(), amount, other)
			})
			if isExplained {
				firstIndex := slices.IndexFunc(values, func(value columnValue) bool {
					return value == quantity || value == price || (value.unit == "" && strings.ContainsAny(value.digits, ".,"))
				})
				description, found, bestRank = body[:values[firstIndex].start], candidate, rank
			}
		}
	}
	return description, found
}

// listColumnValues returns the numbers that end body, from left to right.
func listColumnValues(body string) []columnValue {
	const maxColumnCount = 6
	var values []columnValue
	for len(values) < maxColumnCount {
		match := numberCell.FindStringSubmatch(body)
		if match == nil {
			break
		}
		body = strings.TrimSuffix(body, match[0])
		values = append(values, columnValue{start: len(body), digits: match[1], unit: strings.ToLower(match[2])})
	}
	slices.Reverse(values)
	return values
}

// rankQuantity is lower the more a value looks like a quantity and not like a price.
func rankQuantity(value columnValue) int {
	const maxUsualQuantity = 12
	switch number := parseDecimal(value.digits); {
	case value.unit != "":
		return 0
	case number.GreaterThan(decimal.NewFromInt(maxUsualQuantity)):
		return 3
	case number.Exponent() == -2:
		return 2
	default:
		return 1
	}
}

// createColumnMeasure returns nil when the values cannot be a quantity and its unit price.
func (f moneyFormat) createColumnMeasure(quantity, price columnValue) *measure {
	number, unitPrice := parseDecimal(quantity.digits), f.parseColumnPrice(price)
	if !number.IsPositive() || unitPrice == 0 || price.unit == "%" || quantity.unit == "%" || strings.HasPrefix(quantity.unit, "/") {
		return nil
	}
	created := &measure{unitPrices: []float64{unitPrice}}
	hasWeightUnit := weightUnitPattern.MatchString(quantity.unit)
	switch {
	case number.GreaterThan(decimal.NewFromInt(maxCount)) || (hasWeightUnit && number.Exponent() == 0):
		// A whole number of grams or kilograms is a pack size.
		return nil
	case hasWeightUnit:
		created.setWeight(number, quantity.unit)
	case number.IsInteger():
		created.count, created.leadingDigits = int(number.IntPart()), number.Truncate(0).String()
	case quantity.unit == "" && (number.Exponent() == -3 || f.number.FindString(price.digits) == price.digits):
		created.weight = number
	default:
		return nil
	}
	return created
}

// parseColumnPrice returns value in the units of money, whether or not it is printed with decimals.
func (f moneyFormat) parseColumnPrice(value columnValue) float64 {
	if f.number.FindString(value.digits) == value.digits {
		return float64(f.parseNumber(value.digits))
	}
	return parseDecimal(value.digits).Shift(f.decimalPlaces).InexactFloat64()
}

// isReducedBy reports whether reduction, as an amount or as a percentage, leads from gross to net.
func (f moneyFormat) isReducedBy(gross, net money, reduction columnValue) bool {
	share := parseDecimal(reduction.digits).InexactFloat64() / 100
	return gross > net && (money(f.parseColumnPrice(reduction)) == gross-net || math.Abs(share*float64(gross)-float64(gross-net)) < 1)
}
