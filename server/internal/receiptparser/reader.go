package receiptparser

import (
	"slices"
	"time"

	"github.com/shopspring/decimal"

	"larderly/server/internal/namematch"
)

// receiptReader runs the stages that follow the rows, for one receipt.
type receiptReader struct {
	format  moneyFormat
	options Options
	matcher *namematch.Matcher
	// matches caches the matcher's results, which several stages consult.
	matches map[string]namematch.Match
}

func (r receiptReader) readRows(rows []row, entries []entry) Receipt {
	parts := splitSections(entries, r.isCertainFood)
	if !r.format.hasReceiptLayout(parts) {
		return Receipt{}
	}
	resolveFinalLetters(parts.purchases)
	items := removeVoidedItems(parts.purchases, assembleItems(parts.purchases))
	items = slices.DeleteFunc(items, func(candidate *item) bool { return !r.isProduct(candidate, parts.purchases) })
	for _, candidate := range items {
		candidate.match = r.matchItem(candidate)
	}
	discounts := r.format.spreadMultibuys(collectDiscounts(parts, items), items)
	printed := readTotals(parts)
	purchases := reconcileBasket(items, discounts, printed)
	total := printed.chooseTotal(purchases.computeSum())
	netPrices, basketDiscount := applyDiscounts(purchases.items, purchases.discounts)
	purchasedAt, clockTime := findPurchaseDate(rows, r.options)
	storeName := findStoreName(parts.header)

	signature := Signature{
		Store:             keepAlphanumerics(storeName),
		Time:              clockTime,
		TransactionNumber: findTransactionNumber(rows),
		Total:             int64(total),
		IsReconciled:      purchases.isReconciled,
	}
	purchasedOn := r.options.CapturedOn
	if purchasedAt != nil {
		purchasedOn, signature.Date = *purchasedAt, purchasedAt.Format(time.DateOnly)
	}
	var lines []Line
	column := classifyNumberColumn(purchases.items)
	for _, purchased := range purchases.items {
		line := r.createLine(purchased, column, netPrices[purchased], purchasedOn)
		lines = append(lines, line)
		signature.Lines = append(signature.Lines, SignatureLine{Text: keepAlphanumerics(line.Description), Price: int64(purchased.price)})
	}
	if !hasGroceries(parts, lines) {
		return Receipt{}
	}
	markChanceFoods(lines, parts.header)
	markLikelyNonFood(lines, purchases.items, parts.purchases)
	return Receipt{
		StoreName:      spellStoreName(storeName, parts),
		Total:          r.format.convertToDecimal(total),
		Subtotal:       r.format.convertToDecimal(printed.subtotal),
		Tax:            r.format.convertToDecimal(printed.tax),
		BasketDiscount: r.format.convertToDecimal(basketDiscount),
		IsReconciled:   purchases.isReconciled,
		PurchasedAt:    purchasedAt,
		Lines:          lines,
		Signature:      signature,
	}
}

// createLine identifies the food and the quantity of an item.
func (r receiptReader) createLine(purchased *item, column numberColumn, netPrice money, purchasedOn time.Time) Line {
	count := extractCount(purchased, column)
	match := r.matchItem(purchased)
	weight, isWeightCertain := purchased.getWeight(netPrice)
	line := Line{
		RawText:       collapseSpaces(purchased.rawText),
		Description:   purchased.description,
		Match:         match,
		Count:         decimal.NewFromInt(int64(count)),
		PrintedExpiry: findExpiryDate(purchased.expiryText, r.options.Currency, purchasedOn),
		NeedsReview:   match.NeedsReview || purchased.isPriceUncertain || purchased.price == 0 || !isWeightCertain || purchased.isCountUncertain,
	}
	if weight.IsPositive() {
		line.Quantity = convertWeight(weight, purchased.measure.weightUnit, r.options.Currency)
	} else {
		line.Quantity, line.IsQuantityEstimated = computePackQuantity(purchased.description, count, match.Food, r.options.Currency)
	}
	if purchased.price > 0 {
		line.Price = new(decimal.New(int64(netPrice), -r.format.decimalPlaces))
	}
	return line
}

// matchItem matches the description, and adds the produce code when the words alone are not enough.
func (r receiptReader) matchItem(purchased *item) namematch.Match {
	match := r.matchText(purchased.description)
	if isFee(purchased) {
		return namematch.Match{Name: match.Name}
	}
	if code := findProduceCode(purchased.rawText); code != "" && match.NeedsReview {
		return r.matchText(code + " " + purchased.description)
	}
	return match
}

func (r receiptReader) matchText(text string) namematch.Match {
	match, isCached := r.matches[text]
	if !isCached {
		match = r.matcher.MatchReceiptText(text)
		r.matches[text] = match
	}
	return match
}

func (r receiptReader) isCertainFood(description string) bool {
	match := r.matchText(description)
	return match.Food != nil && !match.NeedsReview
}

// isProduct reports whether an item is a purchase and not stray text. One with no legible price must
// have a measure, or stand at the margin among the priced rows and have a food's name, an item code or
// digits in the amount column.
func (r receiptReader) isProduct(candidate *item, purchases []entry) bool {
	const maxIndent = 1.5
	if candidate.price > 0 {
		return true
	}
	if !hasDescription(candidate.description) {
		return false
	}
	firstPriced := slices.IndexFunc(purchases, isPurchase)
	isAmongPriced := candidate.first >= firstPriced-1 && purchases[candidate.first].indent <= maxIndent
	hasCode := candidate.first > firstPriced && findCode(candidate.rawText) != ""
	hasGarbledPrice := candidate.first > firstPriced && candidate.garbledPrice > 0
	return candidate.measure != nil || (isAmongPriced && (hasCode || hasGarbledPrice || r.isCertainFood(candidate.description)))
}
