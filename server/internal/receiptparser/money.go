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
	amountFlags = `(?:\s*(?:[A-Za-z]{1,4}|[*×#^&<>+€$.,:;'"|_~]{1,2})|\s+\d[A-Z]{0,2}){0,3}(?:-| ?/[-=])?`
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
	twoDecimalFormat   = newMoneyFormat(2, `\d{1,3},\d{3}\.\d\d|\d{1,3}\.\d{3},\d\d|\d{0,5}[.,]\d\d`)
	threeDecimalFormat = newMoneyFormat(3, `\d{0,4}[.,]\d{3}`)

	// unitSuffix matches flags that show the number before them to be a size or a rate.
	unitSuffix = regexp.MustCompile(`(?i)^(?:\s*(?:kg|lbs?|1b|ltr?|litres?|liters?|ml|cl|oz|each|ea|cups?|tb?sp|pts?|[ap]m)\b|l\b|(?-i: ?m?g)$)`)
	// signBeforeSymbol matches a minus sign before a currency sign that was read as any other character.
	signBeforeSymbol = regexp.MustCompile(`(?:^| )-[^\d\s] ?$`)

	// wholeAmountCurrencies have coins below 1, which many shops neither use nor print.
	wholeAmountCurrencies = createSet("INR THB PHP LKR NPR BDT KES NGN")
)

// chooseMoneyFormat returns the format of currencyCode. Shops print some currencies, such as the forint
// and the krona, either with or without decimals; for those the rows decide.
func chooseMoneyFormat(currencyCode string, texts []string) moneyFormat {
	unit, err := currency.ParseISO(currencyCode)
	if err != nil {
		return twoDecimalFormat
	}
	switch cashDecimalPlaces, _ := currency.Cash.Rounding(unit); {
	case cashDecimalPlaces == 3:
		return threeDecimalFormat
	case cashDecimalPlaces == 0 || wholeAmountCurrencies[currencyCode]:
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

// splitAmount separates the amount at the end of text from the body before it.
func (f moneyFormat) splitAmount(text string) (body string, amount printedAmount, hasAmount bool) {
	if !containsDigit(text) {
		return text, printedAmount{}, false
	}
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
	if isParenthesised || strings.ContainsAny(prefix, "-~") || strings.ContainsAny(suffix, "-~C") || (strings.HasSuffix(flags, "-") && !strings.HasSuffix(flags, "/-")) {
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
