package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

var (
	// couponCodes matches a coupon that refers to its item, as in "340761 /662821" and "TPD/BUTTER".
	couponCodes = regexp.MustCompile(`^\D{0,3}(?:\d{5,} *[A-Z]{0,3} */ *\d{4,}$|\d* *[TI]P[DO0] */)`)
	// bracketedRow matches a remark such as "(Disc: 0.50)".
	bracketedRow = regexp.MustCompile(`^\([A-Za-z][^()-]*\)$`)
	// dateInRow matches a date, beside which a time or a till's number can look like an amount.
	dateInRow    = regexp.MustCompile(`(?:^|[^\d/.-])(?:\d\d?[/-]\d\d?[/-]|\d\d\.\d\d\.)(?:20)?\d\d(?:$|[^\d.,/])`)
	pointsSuffix = regexp.MustCompile(`(?i)  \d+ ?(?:pts|points)$`)
	// priceBeforeOffer matches the former price in "15% off $3.00" and "Saved $0.50 off $3.00".
	priceBeforeOffer = regexp.MustCompile(`(?i)(?:%|[.,]\d\d) *[o0a]ff ?[$£€]\d*[.,]\d\d$`)
	// taxOnBase matches a tax row that states its rate and the amount taxed, whatever names the region.
	taxOnBase = regexp.MustCompile(`(?i)(?:` + strings.Join(strings.Fields(taxWords), "|") + `)[ \d.,@]*% *(?:on|of)\b`)
	// regionalTax matches a sales tax under the abbreviation of its state or province.
	regionalTax = regexp.MustCompile(`(?i)^[a-z]{2} [\d.% ]*(?:sales|state) ?tax\b`)
	// maskedNumber matches the number of a loyalty card that shows only its last digits.
	maskedNumber = regexp.MustCompile(`(?:[*×#]{3}|[xX]{4}) ?\d{2,6}$`)
	// isCustomerLabel matches the greeting of a loyalty scheme's member, whatever names the scheme.
	isCustomerLabel = matchPart(`(reward|rewards|loyalty|plus|club|card|value|valued|preferred|advantage)(customer|member)$`)
	// taxRate matches the percentage by which a tax row with an unknown label is recognised.
	taxRate = regexp.MustCompile(`\d *%`)
	// isReducedPriceLabel matches a label that some tills give to a reduction and others to the price after it.
	isReducedPriceLabel = matchWhole(`reduced clearance special offer promo`, `price to clear`)
)

// classifyRow returns the kind that a row's label or shape announces, or kindText when it may be a product.
func classifyRow(text, body string, amount money, hasAmount bool) entryKind {
	switch {
	case !hasAmount && expiryLabel.MatchString(text):
		return kindExpiry
	case pointsSuffix.MatchString(text):
		return kindNote
	case hasAmount && priceBeforeOffer.MatchString(text):
		return kindRegularPrice
	case hasAmount && (regionalTax.MatchString(body) || (strings.Contains(body, "%") && taxOnBase.MatchString(body))):
		return kindTax
	case hasAmount && couponCodes.MatchString(body):
		return kindDiscount
	}
	switch kind := classifyLabel(body); {
	case kind == kindText && dateInRow.MatchString(text) && !expiryLabel.MatchString(text):
		return kindNote
	case kind == kindText && (maskedNumber.MatchString(text) || (!hasAmount && isCustomerLabel(createLabel(text)))):
		return kindNote
	case kind == kindDiscount && bracketedRow.MatchString(text):
		return kindSavingNotice
	case kind == kindDiscount && hasAmount && amount == 0:
		return kindNote
	case amount < 0 && (kind == kindNetPrice || kind == kindRegularPrice || kind == kindNote):
		// The label describes the offer, as in "Sale price 2.99  1.50-".
		return kindDiscount
	case kind == kindHeader && hasAmount:
		// A till that has no name for a product prints its department.
		return kindText
	case kind == kindNote && strings.HasPrefix(createLabel(body), "qty") && countPattern.MatchString(body) && (hasAmount || !hasDescription(body)):
		// "Qty 2" is a count, although "Qty" alone is a column heading.
		return kindText
	default:
		return kind
	}
}

// reclassifyLastEntry changes the kinds that depend on the rows above the last of entries.
func reclassifyLastEntry(entries []entry) {
	earlier, e := entries[:len(entries)-1], &entries[len(entries)-1]
	if len(earlier) == 0 {
		return
	}
	above := &earlier[len(earlier)-1]
	isReducedPrice := e.kind == kindDiscount && e.amount > 0 && isReducedPriceLabel(createLabel(e.body))
	switch {
	case (e.kind == kindNetPrice || isReducedPrice) && endsWithUnpricedName(earlier):
		// "Was 3.00 now 2.00" under a name with no price is that product's only price.
		e.kind = kindDetail
	case e.kind == kindText && e.hasUnitPrice() && e.measure.isWeight() && e.measure.explainsAmount(above.amount):
		// A weight that gives the price above it belongs to that product, whatever other words its row has.
		e.kind = kindDetail
	case e.kind == kindDiscount && e.amount < 0 && repeatsName(earlier, *above):
		// A name with no price, repeated over a deduction, is the first row of that discount.
		above.kind, e.description = kindNote, above.description+" "+e.description
	}
}

// endsWithUnpricedName reports whether the last entry, apart from annotations, is a name with no price and
// not the end of a wrapped one.
func endsWithUnpricedName(entries []entry) bool {
	for index, e := range slices.Backward(entries) {
		if !isAnnotation(e) {
			isWrapped := index > 0 && entries[index-1].kind == kindItem && len(entries[index-1].description) >= minWrapLength
			return e.kind == kindText && !isWrapped
		}
	}
	return false
}

// repeatsName reports whether e is unpriced text that repeats the description of an earlier item.
func repeatsName(earlier []entry, e entry) bool {
	const minSimilarity = 0.7
	return e.kind == kindText && slices.ContainsFunc(earlier, func(other entry) bool {
		return other.kind == kindItem && computeSimilarity(other.description, e.description) >= minSimilarity
	})
}
