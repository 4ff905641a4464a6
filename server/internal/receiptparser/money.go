package receiptparser

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/shopspring/decimal"
	"golang.org/x/text/currency"
)

// money is an amount in units of the last digit that the receipt prints: pence, cents or yen.
type money int64

func (m money) abs() money {
	return max(m, -m)
}

const (
	// currencySign includes the letters that the recogniser returns for £ and €, which it does not know.
	currencySign = `(?:(?:\b(?:NZ|AU|US|CA|HK|[ACSR]))?[$£€¥￥₹₩]|\b(?:RM|R[ps]\.?|GBP|EUR|USD|CHF)|\b[EfFCLSs])`
	// amountFlags matches the tax and promotion marks after an amount, and a currency that follows it.
	amountFlags = `(?:\s*(?:[A-Za-z]{1,4}|[*×#^&<>+€$.,:;'"|_~]{1,2})|\s+\d[A-Z]{0,2}){0,3}-?`
)

// moneyFormat is the way that one receipt prints amounts.
type moneyFormat struct {
	decimalPlaces int32
	// number matches an unsigned amount anywhere in a text.
	number *regexp.Regexp
	// trailingAmount splits a row into body, leading sign, number, trailing sign and flags.
	trailingAmount *regexp.Regexp
}

func newMoneyFormat(decimalPlaces int32, number string) moneyFormat {
	return moneyFormat{
		decimalPlaces: decimalPlaces,
		number:        regexp.MustCompile(number),
		trailingAmount: regexp.MustCompile(`^(|.*?[^\d.,]|.*?[^\d][.,]+)??((?:(?:^|  )- {1,2}|[-~(])?(?:` + currencySign + ` {0,2})?-?)(` +
			number + `)(0?(?: {0,2}[-~]0?|\)| ?CR\b)?)(` + amountFlags + `)$`),
	}
}

var (
	wholeFormat        = newMoneyFormat(0, `\d{1,3}(?:[.,]\d{3}){1,2}|\d{1,7}`)
	twoDecimalFormat   = newMoneyFormat(2, `\d{1,2},\d{3}\.\d\d|\d{1,2}\.\d{3},\d\d|\d{0,5}[.,]\d\d`)
	threeDecimalFormat = newMoneyFormat(3, `\d{0,4}[.,]\d{3}`)

	// unitSuffix matches flags that show the number before them to be a size or a rate.
	unitSuffix = regexp.MustCompile(`(?i)^(?:\s*(?:kg|lbs?|1b|ltr?|litres?|liters?|ml|cl|oz|each|ea|pts?|[ap]m)\b|l\b|(?-i: ?m?g)$)`)
	// signBeforeSymbol matches a minus sign before a currency sign that was read as any other character.
	signBeforeSymbol = regexp.MustCompile(`(?:^| )-[^\d\s] ?$`)
	// spacedNumber matches a decimal separator that the recogniser has surrounded with spaces.
	spacedNumber = regexp.MustCompile(`(\d) {0,2}([.,]) {0,2}(\d{2,3}(?:$|[^\d.,]))`)
	// lettersInNumber matches an amount in which a zero may have been read as a letter.
	lettersInNumber = regexp.MustCompile(`(?:^|[^A-Za-z]|\b[EfFC])[\dOo]{1,3}[.,][\dOo]{2}`)
	// letterForOne matches an amount whose only whole digit, a 1, was read as a letter.
	letterForOne = regexp.MustCompile(`([ $£])[IlT]([.,]\d\d\b)`)
	// missingSeparator matches a last cell that is an amount whose decimal point is too faint to read.
	missingSeparator = regexp.MustCompile(`(  [-$£]{0,2}\d{1,3})(?: {1,2}|['·:;-])(\d\d-?(?: {0,2}[A-Z*]{1,2})?)$`)
	zeroLookalikes   = strings.NewReplacer("O", "0", "o", "0")
)

// chooseMoneyFormat returns the format of currencyCode. Shops print some currencies, such as the forint
// and the krona, either with or without decimals; for those the rows decide.
func chooseMoneyFormat(currencyCode string, texts []string) moneyFormat {
	unit, err := currency.ParseISO(currencyCode)
	if err != nil {
		return twoDecimalFormat
	}
	switch cashDecimalPlaces, _ := currency.Cash.Rounding(unit); cashDecimalPlaces {
	case 3:
		return threeDecimalFormat
	case 0:
		decimalAmountCount := 0
		for _, text := range texts {
			if _, printed, hasAmount := twoDecimalFormat.splitAmount(text); hasAmount && !printed.hasExtraZero {
				decimalAmountCount++
			}
		}
		if decimalAmountCount < 2 {
			return wholeFormat
		}
	}
	return twoDecimalFormat
}

// printedAmount is the amount at the end of a row.
type printedAmount struct {
	value money
	// flags are the letters after the amount, which usually give its tax class.
	flags string
	// hasExtraZero is true when a zero follows the decimals, as it does when the flag O or D is misread.
	hasExtraZero bool
}

// repairNumbers corrects the recogniser's usual faults in amounts and weights.
func (f moneyFormat) repairNumbers(text string) string {
	text = lettersInNumber.ReplaceAllStringFunc(text, func(number string) string {
		if !strings.ContainsAny(number, "0123456789") {
			return number
		}
		return zeroLookalikes.Replace(number)
	})
	text = letterForOne.ReplaceAllString(text, "${1}1$2")
	text = spacedNumber.ReplaceAllString(text, "$1$2$3")
	if f.decimalPlaces == 2 {
		text = missingSeparator.ReplaceAllString(text, "$1.$2")
	}
	return text
}

// splitAmount separates the amount at the end of text from the body before it.
func (f moneyFormat) splitAmount(text string) (body string, amount printedAmount, hasAmount bool) {
	match := f.trailingAmount.FindStringSubmatch(text)
	if match == nil || unitSuffix.MatchString(match[5]) {
		return text, printedAmount{}, false
	}
	body, prefix, number, suffix, flags := match[1], match[2], match[3], match[4], match[5]
	amount = printedAmount{value: f.parseNumber(number), flags: strings.Join(listWords(flags), ""), hasExtraZero: strings.HasPrefix(suffix, "0")}
	isParenthesised := strings.Contains(prefix, "(") && strings.Contains(suffix, ")")
	if sign := signBeforeSymbol.FindString(body + prefix); sign != "" {
		body, prefix = strings.TrimSuffix(body+prefix, sign), sign
	}
	if isParenthesised || strings.ContainsAny(prefix, "-~") || strings.ContainsAny(suffix, "-~C") || strings.HasSuffix(flags, "-") {
		amount.value = -amount.value
	}
	return strings.TrimSpace(body), amount, true
}

// parseNumber converts a match of f.number, which has too few digits to overflow.
func (moneyFormat) parseNumber(number string) money {
	value, _ := strconv.ParseInt(keepAlphanumerics(number), 10, 64)
	return money(value)
}

// convertToDecimal returns nil for 0, which stands for an amount that is not printed.
func (f moneyFormat) convertToDecimal(amount money) *decimal.Decimal {
	if amount == 0 {
		return nil
	}
	return new(decimal.New(int64(amount), -f.decimalPlaces))
}
