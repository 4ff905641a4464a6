// Package receiptparser turns the text boxes of a photographed grocery receipt into purchased lines.
//
// Parsing runs in stages: boxes are grouped into rows, each row becomes an entry of some kind, the
// entries between the header and the totals are folded into items, and the printed totals choose among
// the possible readings of prices and discounts.
package receiptparser

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"larderly/server/internal/namematch"
	"larderly/server/internal/ocr"
	"larderly/server/internal/quantity"
)

// Options holds what the household and the upload tell about a receipt.
type Options struct {
	// Currency is the household's ISO 4217 code. It selects the decimal places and the date order.
	Currency string
	// CapturedOn is the date of the photo, at midnight UTC.
	CapturedOn time.Time
}

// Receipt is the result of parsing. A field that is not printed or not legible is empty or nil.
type Receipt struct {
	StoreName            string
	Total, Subtotal, Tax *decimal.Decimal
	// BasketDiscount is the sum of the discounts that belong to no single line, such as a meal deal.
	BasketDiscount *decimal.Decimal
	// IsReconciled is true when the lines, less BasketDiscount, add up to the printed subtotal or total.
	IsReconciled bool
	// PurchasedAt is the printed purchase date, at midnight UTC.
	PurchasedAt *time.Time
	Lines       []Line
	Signature   Signature
}

// Line is one purchased product, with its weight, count and discount rows folded in.
type Line struct {
	// RawText is the printed text of the product's own rows.
	RawText string
	// Description is RawText without codes, prices and flags.
	Description string
	Match       namematch.Match
	// Count is the number of packs bought.
	Count    decimal.Decimal
	Quantity quantity.Quantity
	// IsQuantityEstimated is true when Quantity comes from the catalogue's usual pack.
	IsQuantityEstimated bool
	// Price is the amount paid for the whole line, after discounts.
	Price         *decimal.Decimal
	PrintedExpiry *time.Time
	// NeedsReview is true when the food, the price, the weight or the count is uncertain.
	NeedsReview bool
}

// Parser parses receipts. It is safe for concurrent use.
type Parser struct {
	matcher *namematch.Matcher
}

// New returns a Parser that identifies foods with matcher.
func New(matcher *namematch.Matcher) *Parser {
	return &Parser{matcher: matcher}
}

// Parse reads one receipt from its photos, given in order from top to bottom. The result has no lines
// when the photos show no grocery receipt.
func (p *Parser) Parse(pages [][]ocr.TextBox, options Options) Receipt {
	var texts []string
	for _, textBox := range slices.Concat(pages...) {
		texts = append(texts, textBox.Text)
	}
	format := chooseMoneyFormat(options.Currency, texts)
	rows := rowParser{format: format, entries: make(map[row]entry)}
	pageRows := make([][]row, len(pages))
	for index, page := range pages {
		pageRows[index] = rows.buildRows(page)
	}
	reader := receiptReader{format: format, options: options, matcher: p.matcher, matches: make(map[string]namematch.Match)}
	merged := format.mergePages(pageRows)
	receipt := reader.readRows(merged, rows.parseEntries(merged))
	// Equal rows on both sides of a join are either an overlap or a repeat purchase. The total decides.
	if joined := slices.Concat(pageRows...); !receipt.IsReconciled && len(joined) > len(merged) {
		if alternative := reader.readRows(joined, rows.parseEntries(joined)); alternative.IsReconciled {
			return alternative
		}
	}
	return receipt
}
