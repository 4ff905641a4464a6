package receiptparser

import (
	"math"
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
)

// packUnit matches the units that tills print between a count and its unit price.
const packUnit = `(?:ea\.?|each|pcs?|stk?|units?|un|pkt|pck|pack|btl|tin|can|box|ctn|bag)`

// maxCount is the largest number of packs that one line is taken to hold.
const maxCount = 99

// measure is a printed weight or count with its unit price, such as "0.300 kg @ £2.00/kg" or "2 @ 1.50".
type measure struct {
	// weight is zero for a count. weightUnit is "" when the till prints none.
	weight     decimal.Decimal
	weightUnit string
	// count is the number before a legible "@" or "x", or 0.
	count int
	// leadingDigits are the digits that the measure starts with. A misread "@" can be among them.
	leadingDigits string
	// unitPrices holds the possible readings of the unit price, likeliest first.
	unitPrices []float64
}

var (
	// countPattern matches "2 @", "2 x", "3EA @" and "Qty 2".
	countPattern = regexp.MustCompile(`(?i)(?:^|[\s(])(?:[qo0]ty:? *(\d{1,2})\b|(\d{1,2})(?:[.,]0+)? *` + packUnit + `? *(?:[@x×*]|at\b))`)
	// bareWeightPattern matches a fractional quantity with no unit, before a unit price.
	bareWeightPattern = regexp.MustCompile(`^\D*(\d*[.,]\d{2,3}) *[@xX×* ] *\D{0,3}\d*[.,]?\d`)
	// bundlePattern matches the "2/" or "2 for" before the price of several packs.
	bundlePattern = regexp.MustCompile(`(?i)(\d) *(?:/|for) *\D?$`)
	// inlineCountPattern matches the count column, if any, at the end of a description.
	inlineCountPattern = regexp.MustCompile(`(?i)(?:\s+(?:qty:? *)?\d{1,2}(?:[.,]\d{1,3})? *` + packUnit + `? *[@x×*]? *(?:\d *(?:/|for))?|\s*@)?\s*` + currencySign + `?$`)
	// unitPriceSuffix matches what may follow a unit price: "each", "/ea" or a count, as in "1,29 x 2".
	unitPriceSuffix = regexp.MustCompile(`(?i)^(?: */? *(?:each|ea\.?)| *(?:€|eur)? *[x*] *\d{1,2}| +\d{1,2})? *=?$`)
	// countRowPattern matches a row that starts with a count and a unit price, whatever follows them.
	countRowPattern = regexp.MustCompile(`(?i)^\W*\d{1,2}(?:[.,]\d{1,3})? *(?:` + packUnit + ` *[@x×*]?|[@×*]|x ) *(?:\d+ *(?:/|for) *)?` + currencySign + `? *\d*[.,]\d\d(?:$|[^\dlLgGkK])`)
	// countColumnPattern matches a count with no unit price at the end of a description.
	countColumnPattern = regexp.MustCompile(`(?i)(?:\s+qty:? *|  x ?)(\d{1,2})$`)
	leadingDigits      = regexp.MustCompile(`^\D*(\d+)`)

	// isMeasureWord matches the words of a measure, also when they are joined or misread.
	isMeasureWord = matchWhole(`kg kgs kq lb lbs ib ibs oz net nei nel nft met het each ea qty oty quantity at for per tare wt weight manual man gross pc pcs stk unit units lmt limit or min
		scale scl weighed wgt kilo nos pkt barcode sku upc plu ean hsn`+currencyWords, "")
)

// hasDescription reports whether text has words other than flags and those of a measure.
func hasDescription(text string) bool {
	if containsDigit(text) {
		text = digitsInWord.ReplaceAllStringFunc(text, lowerCaseLookalikes.Replace)
	}
	letterCount := 0
	for _, word := range listWords(text) {
		if len(word) > 1 && !isMeasureWord(word) {
			letterCount += len(word)
		}
	}
	return letterCount >= 3
}

// splitPricedMeasure is splitMeasure for a row whose amount can show which numbers are the measure.
func (f moneyFormat) splitPricedMeasure(body string, amount money) (description string, found *measure) {
	if !containsDigit(body) {
		return body, nil
	}
	description, found = f.splitMeasure(body)
	name, inColumns := f.splitNumberColumns(body, amount)
	if inColumns == nil {
		return description, found
	}
	isComplete := found != nil && found.explainsAmount(amount) && !f.number.MatchString(description)
	if isComplete && (found.isWeight() || !inColumns.isWeight()) {
		return description, found
	}
	return name, inColumns
}

// splitMeasure separates a measure from the description before it. The measure is nil when body has none.
func (f moneyFormat) splitMeasure(body string) (description string, found *measure) {
	if description, found = f.splitWeight(body); found != nil {
		return description, found
	}
	if withoutCodes := removeCodes(body); !hasDescription(body) || countRowPattern.MatchString(withoutCodes) {
		if found = f.parseCount(withoutCodes); found != nil {
			return "", found
		}
		return body, nil
	}
	if match := countColumnPattern.FindStringSubmatch(body); match != nil {
		return strings.TrimSuffix(body, match[0]), &measure{count: parseInteger(match[1])}
	}
	numbers := f.number.FindAllStringIndex(body, -1)
	if len(numbers) == 0 {
		return body, nil
	}
	start, end := numbers[len(numbers)-1][0], numbers[len(numbers)-1][1]
	countStart := inlineCountPattern.FindStringIndex(body[:start])[0]
	isSeparate := countStart < start && (f.decimalPlaces > 0 || countPattern.MatchString(body[countStart:]) || strings.HasPrefix(body[countStart:], cellSeparator))
	if !isSeparate || !unitPriceSuffix.MatchString(body[end:]) {
		return body, nil
	}
	return body[:countStart], f.parseCount(body[countStart:])
}

// parseCount reads text, which has no description, as a count or a weight with no unit. It returns nil
// when text holds neither a count nor a unit price.
func (f moneyFormat) parseCount(text string) *measure {
	// What follows "=" is the product, not the unit price.
	if before, _, _ := strings.Cut(text, "="); f.number.MatchString(before) {
		text = before
	}
	var found measure
	if match := countPattern.FindStringSubmatch(text); match != nil {
		found.count = parseInteger(match[1] + match[2])
	}
	numbers := f.number.FindAllStringIndex(text, -1)
	if len(numbers) == 0 {
		if found.count == 0 || sizePattern.MatchString(text) {
			return nil
		}
		return &found
	}
	start, end := numbers[len(numbers)-1][0], numbers[len(numbers)-1][1]
	if match := bareWeightPattern.FindStringSubmatch(text); match != nil && len(numbers) > 1 {
		if weight := parseDecimal(match[1]); !weight.IsInteger() {
			found.weight = weight
		}
	}
	unitPrice := float64(f.parseNumber(text[start:end]))
	if match := bundlePattern.FindStringSubmatch(text[:start]); match != nil && match[1] != "0" {
		found.unitPrices = append(found.unitPrices, unitPrice/float64(match[1][0]-'0'))
	}
	found.unitPrices = append(found.unitPrices, unitPrice)
	// "2 @ 0.33" can be read as "200.33", so each shorter ending of the number is a possible unit price.
	for index := start + 1; index < end-int(f.decimalPlaces)-1 && found.count == 0; index++ {
		found.unitPrices = append(found.unitPrices, float64(f.parseNumber(text[index:end])))
	}
	if match := leadingDigits.FindStringSubmatch(text); match != nil && (found.count > 0 || containsDigit(text[:start])) {
		found.leadingDigits = strings.TrimLeft(match[1], "0")
	}
	return &found
}

// parseDecimal converts digits with at most one decimal point or comma, and returns zero for other text.
func parseDecimal(number string) decimal.Decimal {
	value, _ := decimal.NewFromString(strings.Replace(number, ",", ".", 1))
	return value
}

func (m *measure) isWeight() bool {
	return m.weight.IsPositive()
}

// findCount returns the number of packs for which the unit price gives amount, or 0 when there is none.
func (m *measure) findCount(amount money) int {
	for _, unitPrice := range m.unitPrices {
		if unitPrice == 0 {
			continue
		}
		count := math.Round(float64(amount) / unitPrice)
		isExact := count >= 1 && count <= maxCount && math.Abs(count*unitPrice-float64(amount)) < 1
		if isExact && (m.leadingDigits == "" || strings.HasPrefix(m.leadingDigits, strconv.Itoa(int(count)))) {
			return int(count)
		}
	}
	return 0
}

// computeAmount returns the weight or count times the unit price, or 0 when either is not legible.
func (m *measure) computeAmount() money {
	if len(m.unitPrices) == 0 {
		return 0
	}
	if m.isWeight() {
		return money(math.Round(m.weight.InexactFloat64() * m.unitPrices[0]))
	}
	return money(math.Round(float64(m.count) * m.unitPrices[0]))
}

// explainsAmount reports whether the measure multiplies out to amount.
func (m *measure) explainsAmount(amount money) bool {
	if m.isWeight() {
		// A weight is rounded for print, and the amount may have been computed before that.
		const maxRelativeError = 0.002
		return amount > 0 && (m.computeAmount()-amount).abs() <= max(1, money(maxRelativeError*float64(amount)))
	}
	return m.findCount(amount) > 0
}
