package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

// entryKind is the role of a row on the receipt.
type entryKind int

const (
	// kindText has words and no amount: a wrapped description, a product priced on another row, or prose.
	kindText entryKind = iota
	kindItem
	// kindDetail has no description: a weight, a count, a code, an amount, or several of these.
	kindDetail
	kindDiscount
	// kindSavingNotice is a saving that the price above it usually includes already.
	kindSavingNotice
	kindRegularPrice
	kindNetPrice
	kindVoid
	kindExpiry
	kindHeader
	kindNote
	// kindSavingsTotal is the sum of the savings, which may be printed nowhere else.
	kindSavingsTotal
	kindSubtotal
	kindTotal
	kindTax
	kindRounding
	kindPayment
	kindChange
)

// isSummary reports whether the kind belongs to the block of totals and payments.
func (k entryKind) isSummary() bool {
	return k >= kindSubtotal
}

// minAmountReach is how far across the receipt a row must extend for its last number to be its amount.
const minAmountReach = 0.7

// entry is a row with its parts identified.
type entry struct {
	row
	kind entryKind
	// body is the text before the amount, and description is body without measure, codes and flags.
	body, description string
	// amount is 0 when the row has none.
	amount money
	// garbledAmount is what the digits of an illegible amount suggest, or 0.
	garbledAmount money
	flags         string
	measure       *measure
}

func (e entry) hasUnitPrice() bool {
	return e.measure != nil && len(e.measure.unitPrices) > 0
}

var (
	// unitPriceMarker matches a body whose trailing number is a unit price and not the row's amount.
	unitPriceMarker = regexp.MustCompile(`(?i)(?:[@/]|(?:\d|kg|[l1]b|ea) *(?:[x×*]|for|at))$`)
	// taxAndBalance matches the row "TAX .50 BAL 20.50".
	taxAndBalance = regexp.MustCompile(`(?i)^(.*\bTAX\b.*?)\s+(BAL\b.*\d.*)$`)
	// couponCodes matches a coupon that refers to its item, as in "340761 /662821" and "TPD/BUTTER".
	couponCodes = regexp.MustCompile(`^\D{0,3}(?:\d{5,} *[A-Z]{0,3} */ *\d{4,}$|\d* *[TI]P[DO0] */)`)
	// bracketedRow matches a remark such as "(Disc: 0.50)".
	bracketedRow        = regexp.MustCompile(`^\([A-Za-z][^()-]*\)$`)
	dateInRow           = regexp.MustCompile(`(?:^|[^\d/.-])(?:\d\d?[/-]\d\d?[/-]|\d\d\.\d\d\.)(?:20)?\d\d(?:$|[^\d.,/])`)
	isReducedPriceLabel = matchWhole(`reduced clearance special offer promo`, `price to clear`)
	pointsSuffix        = regexp.MustCompile(`(?i)  \d+ ?(?:pts|points)$`)
	// priceBeforeOffer matches the former price in "15% off $3.00" and "Saved $0.50 off $3.00".
	priceBeforeOffer = regexp.MustCompile(`(?i)(?:%|[.,]\d\d) *[o0a]ff ?[$£€]\d*[.,]\d\d$`)
	// taxOnBase matches a tax row that states its rate and the amount taxed, whatever names the region.
	taxOnBase = regexp.MustCompile(`(?i)(?:` + strings.Join(strings.Fields(taxWords), "|") + `)[ \d.,@]*% *(?:on|of)\b`)
	// discountedCount matches "2 x 3.00 (Disc: 0.50)" before an amount. The amount is net, so only the count is kept.
	discountedCount = regexp.MustCompile(`(?i)\b(\d{1,2}) *[x@] *\D?[\d.,]+ *\((?:disc|save)[a-z]*[ :.]*\D?[\d.,]+\)( +\D?\d)`)
	// taxRate matches the percentage by which a tax row with an unknown label is recognised.
	taxRate = regexp.MustCompile(`\d *%`)
)

// parseEntries identifies the parts and the kind of each row.
func (f moneyFormat) parseEntries(rows []row) []entry {
	var entries []entry
	for _, r := range rows {
		if match := taxAndBalance.FindStringSubmatch(r.text); match != nil {
			entries = append(entries, f.parseEntry(row{text: match[1], reach: 1, y: r.y}))
			r.text = match[2]
		}
		parsed := f.parseEntry(r)
		// "Was 3.00 now 2.00" under a name with no price is that product's only price.
		isReducedPrice := parsed.kind == kindDiscount && parsed.amount > 0 && isReducedPriceLabel(createLabel(parsed.body))
		if (parsed.kind == kindNetPrice || isReducedPrice) && endsWithUnpricedName(entries) {
			parsed.kind = kindDetail
		}
		// A weight that gives the price above it belongs to that product, whatever other words its row has.
		if last := len(entries) - 1; parsed.kind == kindText && last >= 0 && parsed.hasUnitPrice() && parsed.measure.isWeight() && parsed.measure.explainsAmount(entries[last].amount) {
			parsed.kind = kindDetail
		}
		// A name with no price, repeated over a deduction, is the first row of that discount.
		if last := len(entries) - 1; parsed.kind == kindDiscount && parsed.amount < 0 && last > 0 && repeatsName(entries[:last], entries[last]) {
			entries[last].kind = kindNote
			parsed.description = entries[last].description + " " + parsed.description
		}
		entries = append(entries, parsed)
	}
	return entries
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

func (f moneyFormat) parseEntry(r row) entry {
	r.text = discountedCount.ReplaceAllString(f.repairNumbers(r.text), "Qty $1$2")
	body, printed, hasAmount := f.splitAmount(r.text)
	parsed := entry{row: r, kind: classifyRow(r.text, body, hasAmount), body: body, amount: printed.value, flags: printed.flags}
	switch {
	case parsed.kind == kindDiscount && hasAmount && parsed.amount == 0:
		parsed.kind = kindNote
	case parsed.amount < 0 && slices.Contains([]entryKind{kindNetPrice, kindRegularPrice, kindNote}, parsed.kind):
		// The label describes the offer, as in "Sale price 2.99  1.50-".
		parsed.kind = kindDiscount
	}
	garbledCell := ""
	if !hasAmount {
		garbledCell, parsed.garbledAmount = f.findGarbledAmount(r)
	}
	if parsed.kind != kindText {
		parsed.description = cleanDescription(body)
		return parsed
	}

	isUnitPrice := strings.HasSuffix(body, "@") || (unitPriceMarker.MatchString(body) && !hasDescription(body))
	description, found := f.splitMeasure(strings.TrimSuffix(body, garbledCell))
	if name, inColumns := f.splitNumberColumns(body, parsed.amount); inColumns != nil {
		if found == nil || !found.explainsAmount(parsed.amount) || f.number.MatchString(description) || (inColumns.isWeight() && !found.isWeight()) {
			description, found = name, inColumns
		}
	}
	isSetApart := strings.HasPrefix(r.text, body+cellSeparator) || (found != nil && found.explainsAmount(parsed.amount))
	isRowAmount := r.reach >= minAmountReach || (hasDescription(description) && isSetApart)
	if hasAmount && parsed.amount >= 0 && (isUnitPrice || !isRowAmount) {
		parsed.body, parsed.amount, hasAmount = r.text, 0, false
		description, found = f.splitMeasure(r.text)
	}
	parsed.description, parsed.measure = cleanDescription(description), found
	switch {
	case parsed.amount < 0:
		parsed.kind = kindDiscount
	case hasAmount && parsed.amount == 0:
		parsed.kind = kindNote
	case !hasDescription(parsed.description) && !isWrappedSize(parsed):
		parsed.kind = kindDetail
	case hasAmount:
		parsed.kind = kindItem
	}
	return parsed
}

// classifyRow returns the kind that a row's label or shape announces, or kindText when it may be a product.
func classifyRow(text, body string, hasAmount bool) entryKind {
	kind := classifyLabel(body)
	switch {
	case !hasAmount && expiryLabel.MatchString(text):
		return kindExpiry
	case pointsSuffix.MatchString(text):
		return kindNote
	case hasAmount && priceBeforeOffer.MatchString(text):
		return kindRegularPrice
	case hasAmount && taxOnBase.MatchString(body):
		return kindTax
	case hasAmount && couponCodes.MatchString(body):
		return kindDiscount
	case kind == kindText && dateInRow.MatchString(text) && !expiryLabel.MatchString(text):
		return kindNote
	case kind == kindDiscount && bracketedRow.MatchString(text):
		return kindSavingNotice
	case hasAmount && kind == kindHeader:
		// A till that has no name for a product prints its department.
		return kindText
	case kind == kindNote && countPattern.MatchString(body) && (hasAmount || !hasDescription(body)) && strings.HasPrefix(createLabel(body), "qty"):
		// "Qty 2" is a count, although "Qty" alone is a column heading.
		return kindText
	default:
		return kind
	}
}

// isWrappedSize reports whether a row with no words is the end of a description, such as "500g".
func isWrappedSize(parsed entry) bool {
	return parsed.amount == 0 && parsed.measure == nil && countLetters(parsed.description) > 0 && findCode(parsed.text) == ""
}
