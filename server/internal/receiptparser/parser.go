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
	// NeedsReview is true when the food or the price is uncertain.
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
	pageRows := make([][]row, len(pages))
	for index, page := range pages {
		pageRows[index] = format.buildRows(page)
	}
	merged := format.mergePages(pageRows)
	receipt := p.parseRows(merged, format, options)
	// Equal rows on both sides of a join are either an overlap or a repeat purchase. The total decides.
	if joined := slices.Concat(pageRows...); !receipt.IsReconciled && len(joined) > len(merged) {
		if alternative := p.parseRows(joined, format, options); alternative.IsReconciled {
			return alternative
		}
	}
	return receipt
}

func (p *Parser) parseRows(rows []row, format moneyFormat, options Options) Receipt {
	parts := splitSections(format.parseEntries(rows), p.isCertainFood)
	items := removeVoidedItems(parts.purchases, assembleItems(parts.purchases))
	printed := readTotals(parts)
	purchases := reconcileBasket(items, collectDiscounts(parts, items), printed, p.createProductTest(parts.purchases))
	total := printed.chooseTotal(purchases.computeSum())
	netPrices, basketDiscount := applyDiscounts(purchases.items, purchases.discounts)
	purchasedAt, clockTime := findPurchaseDate(rows, options)

	receipt := Receipt{
		StoreName:      findStoreName(parts.header),
		Total:          format.convertToDecimal(total),
		Subtotal:       format.convertToDecimal(printed.subtotal),
		Tax:            format.convertToDecimal(printed.tax),
		BasketDiscount: format.convertToDecimal(basketDiscount),
		IsReconciled:   purchases.isReconciled,
		PurchasedAt:    purchasedAt,
	}
	receipt.Signature = Signature{
		Store:             keepAlphanumerics(receipt.StoreName),
		Time:              clockTime,
		TransactionNumber: findTransactionNumber(rows),
		Total:             int64(total),
		IsReconciled:      purchases.isReconciled,
	}
	purchasedOn := options.CapturedOn
	if purchasedAt != nil {
		purchasedOn, receipt.Signature.Date = *purchasedAt, purchasedAt.Format(time.DateOnly)
	}
	column := classifyNumberColumn(purchases.items)
	for _, purchased := range purchases.items {
		line := p.createLine(purchased, column, options.Currency)
		if purchased.price > 0 {
			line.Price = new(decimal.New(int64(netPrices[purchased]), -format.decimalPlaces))
		}
		line.PrintedExpiry = findExpiryDate(purchased.expiryText, options.Currency, purchasedOn)
		receipt.Lines = append(receipt.Lines, line)
		receipt.Signature.Lines = append(receipt.Signature.Lines, SignatureLine{keepAlphanumerics(line.Description), int64(purchased.price)})
	}
	if !hasReceiptLayout(parts, purchases.isReconciled) || !hasGroceries(parts.header, receipt.Lines) {
		return Receipt{}
	}
	return receipt
}

// createLine identifies the food and the quantity of an item.
func (p *Parser) createLine(purchased *item, column numberColumn, currencyCode string) Line {
	count := extractCount(purchased, column)
	match := p.matchItem(purchased)
	amount, isEstimated := computeQuantity(purchased, count, match.Food, currencyCode)
	return Line{
		RawText:             collapseSpaces(purchased.rawText),
		Description:         purchased.description,
		Match:               match,
		Count:               decimal.NewFromInt(int64(count)),
		Quantity:            amount,
		IsQuantityEstimated: isEstimated,
		NeedsReview:         match.NeedsReview || purchased.isPriceUncertain || purchased.price == 0,
	}
}

// matchItem matches the description, and adds the produce code when the words alone are not enough.
func (p *Parser) matchItem(purchased *item) namematch.Match {
	match := p.matcher.MatchReceiptText(purchased.description)
	if feeLabel.MatchString(createLabel(purchased.description)) {
		return namematch.Match{Name: match.Name}
	}
	if code := findProduceCode(purchased.rawText); code != "" && match.NeedsReview {
		return p.matcher.MatchReceiptText(code + " " + purchased.description)
	}
	return match
}

func (p *Parser) isCertainFood(description string) bool {
	match := p.matcher.MatchReceiptText(description)
	return match.Food != nil && !match.NeedsReview
}

// createProductTest returns a test of whether a row with no legible price is a product: it has an item
// code or names a food, and stands among the priced rows.
func (p *Parser) createProductTest(entries []entry) func(*item) bool {
	const maxIndent = 1.5
	firstPriced := slices.IndexFunc(entries, isPurchase)
	return func(unpriced *item) bool {
		if unpriced.first < firstPriced-1 || entries[unpriced.first].indent > maxIndent {
			return false
		}
		return p.isCertainFood(unpriced.description) || (unpriced.first > firstPriced && findCode(unpriced.rawText) != "")
	}
}
