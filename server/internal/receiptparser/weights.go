package receiptparser

import (
	"regexp"
	"slices"
	"strings"

	"github.com/shopspring/decimal"
)

var (
	// weightPattern allows a gross weight in brackets, and the usual misreadings of "kg" and "lb".
	weightPattern     = regexp.MustCompile(`(?i)(\d*[.,]\d{1,3}?|\d+?) *(?:\([\d., ]+\) *)?(k[g9qas]s?|[l1i|] ?bs?|oz|g(?:ms?)?\b)|(\d*[.,]\d{2,3})( +[1l]6\b| ?#)`)
	weightUnitPattern = regexp.MustCompile(`^(?:kgs?|[l1]bs?|gms?|g)$`)
	// codeBeforeWeight splits an item code from the weight that is joined to it.
	codeBeforeWeight = regexp.MustCompile(`^(\d{4,})(\d[.,]\d{2,3})$`)
	// weightColumn matches a weight that is apart from its rate, and has one decimal more than a price.
	weightColumn = regexp.MustCompile(`  (\d{1,2}[.,]\d{3})$|^(\d[.,]\d{3})(?: ?[Kk][Gg])? +`)
	// rateBeforeWeight matches the unit price in "1.99/kg x 0.456 kg".
	rateBeforeWeight = regexp.MustCompile(`(?i)@? *` + currencySign + `?(\d*[.,]\d\d) *\S{0,3} ?/ *(?:kg|[l1i]b)[ x*@]*$`)
	// rateInMinorUnits matches the unit price in "@ 79p/kg".
	rateInMinorUnits = regexp.MustCompile(`(?i)(?:^|[^\d.,])(\d{1,2}) ?[pc] ?(?:/|per)`)
	// ratePer100Grams matches the end of "@ 1.20/100g".
	ratePer100Grams = regexp.MustCompile(`(?i)(?:/|per) ?100 ?g`)
	rateMarker      = regexp.MustCompile(`(?i)@|/|^ *(?:net *)?(?:[x×*]|at) |\bper\b`)
	// rateSuffix matches the text after a weight that is its rate, whatever other words are misread in it.
	rateSuffix = regexp.MustCompile(`(?i)@|/ ?(?:kg|[l1i]b)`)
	tareLabel  = regexp.MustCompile(`(?i)tare|\(t\) *$`)
)

// splitWeight finds a weight that stands alone or has a unit price. Any other is a pack size.
func (f moneyFormat) splitWeight(body string) (description string, found *measure) {
	for _, match := range weightPattern.FindAllStringSubmatchIndex(body, -1) {
		numberGroup := 2
		if match[numberGroup] < 0 {
			numberGroup = 6
		}
		number, unit := body[match[numberGroup]:match[numberGroup+1]], body[match[numberGroup+2]:match[numberGroup+3]]
		before, after := body[:match[0]], body[match[1]:]
		isFractional := parseDecimal(number).Exponent() <= -2
		if joined := codeBeforeWeight.FindStringSubmatch(number); joined != nil {
			before, number = before+joined[1], joined[2]
		}
		unitPrice := f.findRate(after)
		// With a description before it and no "@" or "/", a weight is a pack size before a price column.
		hasRate := unitPrice > 0 && (rateMarker.MatchString(after) || (isFractional && !hasDescription(before)))
		if rate := rateBeforeWeight.FindStringSubmatch(before); rate != nil && !hasRate {
			before, unitPrice, hasRate = strings.TrimSuffix(before, rate[0]), float64(f.parseNumber(rate[1])), true
		}
		isAlone := isFractional && !hasDescription(before) && !tareLabel.MatchString(before)
		if (hasDescription(after) && !rateSuffix.MatchString(after)) || (!hasRate && !isAlone) {
			continue
		}
		found = &measure{}
		found.setWeight(parseDecimal(number), unit)
		if hasRate {
			found.unitPrices = []float64{unitPrice}
		}
		return before, found
	}
	return f.splitWeightColumn(body)
}

// splitWeightColumn finds a weight in kilograms in a column before or after the description.
func (f moneyFormat) splitWeightColumn(body string) (description string, found *measure) {
	if match := weightColumn.FindStringSubmatch(body); match != nil && f.decimalPlaces == 2 && hasDescription(body) {
		if weight := parseDecimal(match[1] + match[2]); !weight.IsInteger() {
			description, _ = f.splitMeasure(strings.Replace(body, match[0], "", 1))
			return description, &measure{weight: weight, weightUnit: "kg"}
		}
	}
	return body, nil
}

// findRate returns the price of one kilogram, pound or ounce in the text after a weight, or 0.
func (f moneyFormat) findRate(text string) float64 {
	rate := float64(f.parseNumber(f.number.FindString(text)))
	if match := rateInMinorUnits.FindStringSubmatch(text); match != nil {
		rate = float64(parseInteger(match[1]))
	}
	if ratePer100Grams.MatchString(text) {
		rate *= 10
	}
	return rate
}

// setWeight stores a weight in kilograms, pounds or ounces. unit is as printed.
func (m *measure) setWeight(weight decimal.Decimal, unit string) {
	switch strings.ToLower(unit)[0] {
	case 'k':
		m.weight, m.weightUnit = weight, "kg"
	case 'g':
		m.weight, m.weightUnit = weight.Shift(-3), "kg"
	case 'o':
		m.weight, m.weightUnit = weight, "oz"
	default:
		m.weight, m.weightUnit = weight, "lb"
	}
}

// correctWeight returns the weight that was bought for one of amounts, and whether it can be trusted. It
// restores a decimal point, or changes one confusable digit, when only that makes the weight multiply out.
func (m *measure) correctWeight(amounts ...money) (weight decimal.Decimal, isCertain bool) {
	explainsAmount := func(weight decimal.Decimal, unitPrices ...float64) bool {
		return slices.ContainsFunc(amounts, (&measure{weight: weight, unitPrices: unitPrices}).explainsAmount)
	}
	// A turkey or a sack can exceed the usual limit, when its price confirms the weight.
	const maxProvenWeight = 60
	if explainsAmount(m.weight, m.unitPrices...) && (m.isPlausibleWeight() || m.weight.InexactFloat64() <= maxProvenWeight) {
		return m.weight, true
	}
	alternatives := []decimal.Decimal{m.weight.Shift(-2), m.weight.Shift(-3)}
	if exponent := m.weight.Exponent(); exponent < 0 && len(m.unitPrices) > 0 && m.isPlausibleWeight() {
		isActualRate := func(rate money) bool { return explainsAmount(m.weight, float64(rate)) }
		if slices.ContainsFunc(listMisreadNumbers(money(m.unitPrices[0])), isActualRate) {
			return m.weight, true
		}
		alternatives = nil
		for _, digits := range listMisreadNumbers(m.weight.CoefficientInt64()) {
			alternatives = append(alternatives, decimal.New(digits, exponent))
		}
	}
	for _, alternative := range alternatives {
		if explainsAmount(alternative, m.unitPrices...) {
			return alternative, true
		}
	}
	if !m.isPlausibleWeight() {
		return m.estimateWeight(amounts[0]), false
	}
	return m.weight, len(m.unitPrices) == 0
}

func (m *measure) isPlausibleWeight() bool {
	const maxWeight, ouncesPerPound = 25, 16
	return m.weight.InexactFloat64() <= maxWeight || (m.weightUnit == "oz" && m.weight.InexactFloat64() <= maxWeight*ouncesPerPound)
}

// estimateWeight replaces an implausible weight. It restores the decimal point, or else divides amount by
// the rate, and returns zero when neither gives a plausible weight.
func (m *measure) estimateWeight(amount money) decimal.Decimal {
	// Scales print two decimals for pounds and three for kilograms.
	decimalPlaces := int32(3)
	if m.weightUnit == "lb" {
		decimalPlaces = 2
	}
	var estimates []decimal.Decimal
	if m.weight.IsInteger() {
		estimates = append(estimates, m.weight.Shift(-decimalPlaces))
	}
	if len(m.unitPrices) > 0 && m.unitPrices[0] > 0 {
		estimates = append(estimates, decimal.NewFromFloat(float64(amount)/m.unitPrices[0]).Round(decimalPlaces))
	}
	for _, estimate := range estimates {
		if (&measure{weight: estimate, weightUnit: m.weightUnit}).isPlausibleWeight() {
			return estimate
		}
	}
	return decimal.Zero
}
