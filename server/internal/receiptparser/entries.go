package receiptparser

import (
	"regexp"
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
	// discountedCount matches "2 x 3.00 (Disc: 0.50)" before an amount. The amount is net, so only the count is kept.
	discountedCount = regexp.MustCompile(`(?i)\b(\d{1,2}) *[x@] *\D?[\d.,]+ *\((?:disc|save)[a-z]*[ :.]*\D?[\d.,]+\)( +\D?\d)`)
)

// rowParser builds and parses the rows of one receipt.
type rowParser struct {
	format moneyFormat
	// entries caches parseEntry, because aligning the amounts already parses most rows.
	entries map[row]entry
}

func (p rowParser) parseRow(r row) entry {
	parsed, isCached := p.entries[r]
	if !isCached {
		parsed = p.format.parseEntry(r)
		p.entries[r] = parsed
	}
	return parsed
}

// parseEntries identifies the parts and the kind of each row.
func (p rowParser) parseEntries(rows []row) []entry {
	var entries []entry
	for _, r := range rows {
		if match := taxAndBalance.FindStringSubmatch(r.text); match != nil {
			entries = append(entries, p.parseRow(row{text: match[1], reach: 1, y: r.y}))
			r.text = match[2]
		}
		entries = append(entries, p.parseRow(r))
		reclassifyLastEntry(entries)
	}
	return entries
}

func (f moneyFormat) parseEntry(r row) entry {
	r.text = discountedCount.ReplaceAllString(f.repairNumbers(r.text), "Qty $1$2")
	body, printed, hasAmount := f.splitAmount(r.text)
	parsed := entry{row: r, kind: classifyRow(r.text, body, printed.value, hasAmount), body: body, amount: printed.value, flags: printed.flags}
	garbledCell := ""
	if !hasAmount {
		garbledCell, parsed.garbledAmount = f.findGarbledAmount(r)
	}
	if parsed.kind != kindText {
		parsed.description = cleanDescription(body)
		return parsed
	}

	isUnitPrice := strings.HasSuffix(body, "@") || (unitPriceMarker.MatchString(body) && !hasDescription(body))
	description, found := f.splitPricedMeasure(strings.TrimSuffix(body, garbledCell), parsed.amount)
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

// isWrappedSize reports whether a row with no words is the end of a description, such as "500g".
func isWrappedSize(parsed entry) bool {
	return parsed.amount == 0 && parsed.measure == nil && countLetters(parsed.description) > 0 && findCode(parsed.text) == ""
}
