package receiptparser

import (
	"slices"

	"github.com/shopspring/decimal"

	"larderly/server/internal/namematch"
)

// item is one product while the receipt is being assembled.
type item struct {
	// first and last are the indexes of its rows among the purchase entries.
	first, last          int
	rawText, description string
	// price is the printed amount before discounts, or 0 when it is not legible.
	price money
	// garbledPrice is what the digits of an illegible price suggest, or 0.
	garbledPrice money
	// indent is that of the row with the description.
	indent  float64
	flags   string
	measure *measure
	// regularPrice is the price before a saving that price already includes, or 0.
	regularPrice money
	// expiryText is the row that holds the product's use-by date.
	expiryText string
	// isPriceUncertain is true when price was computed or corrected rather than read.
	isPriceUncertain bool
	// isCountUncertain is true when the number of packs was computed rather than read.
	isCountUncertain bool
	// match is what the description names, before the context of the line is considered.
	match namematch.Match
}

// getWeight returns zero for an item that was not weighed. isCertain is false when the weight does not
// multiply out to its printed price, its regular price or netPrice.
func (i *item) getWeight(netPrice money) (weight decimal.Decimal, isCertain bool) {
	if i.measure == nil || !i.measure.isWeight() {
		return decimal.Zero, true
	}
	weight, isCertain = i.measure.correctWeight(i.price, i.regularPrice, netPrice)
	if i.measure.weightUnit == "" && !isCertain {
		return decimal.Zero, true
	}
	return weight, isCertain
}

// hasProvenMeasure reports whether the item's weight or count multiplies out to its price.
func (i *item) hasProvenMeasure() bool {
	return i.measure != nil && i.measure.explainsAmount(i.price)
}

// countPacks returns the count that multiplies out to the item's price, or 1.
func (i *item) countPacks() int {
	if i.hasProvenMeasure() && !i.measure.isWeight() {
		return i.measure.findCount(i.price)
	}
	return 1
}

func (i *item) computePackPrice() money {
	return i.price / money(i.countPacks())
}

// assembleItems folds the purchase entries into products. A row of text that belongs to no priced product
// becomes an item with no price, which reconciliation keeps or drops.
func assembleItems(entries []entry) []*item {
	owners := make([]*item, len(entries))
	rows := assembly{entries: entries, owners: owners}
	for index, e := range entries {
		if e.kind == kindItem {
			owners[index] = newItem(e, index)
		}
	}
	rows.joinDetachedAmounts()
	rows.joinWrappedText()
	for index, e := range entries {
		if rows.isFreeText(index) {
			owners[index] = newItem(e, index)
		}
	}
	items := slices.Compact(slices.DeleteFunc(slices.Clone(owners), func(owner *item) bool { return owner == nil }))
	attachMeasures(entries, owners, items)
	attachAnnotations(entries, items)
	return items
}

func newItem(e entry, index int) *item {
	created := &item{first: index, last: index, rawText: e.text, description: e.description, price: e.amount, flags: e.flags, measure: e.measure}
	created.garbledPrice, created.indent = e.garbledAmount, e.indent
	// Two amounts that do not multiply out are the columns "price" and "you pay".
	if m := e.measure; m != nil && !m.isWeight() && m.count == 0 && len(m.unitPrices) > 0 && !m.explainsAmount(e.amount) {
		created.regularPrice = money(m.unitPrices[0])
	}
	return created
}

// findNeighbours returns the last item that starts before index and the first that starts after it.
// Either may be nil.
func findNeighbours(items []*item, index int) (above, below *item) {
	for _, candidate := range items {
		if candidate.first > index {
			return above, candidate
		}
		above = candidate
	}
	return above, nil
}

// attachMeasures gives each weight or count row to the neighbouring item whose price it explains. Where
// it explains neither or both, it follows the direction of the other measures on the receipt.
func attachMeasures(entries []entry, owners, items []*item) {
	explains := func(e entry, candidate *item) bool {
		return candidate != nil && !candidate.hasProvenMeasure() &&
			(e.measure.explainsAmount(candidate.price) || e.measure.explainsAmount(candidate.regularPrice))
	}
	priced := slices.DeleteFunc(slices.Clone(items), isUnpriced)
	var indexes []int
	belowExcess := 0
	for index, e := range entries {
		if e.kind != kindDetail || e.measure == nil || owners[index] != nil {
			continue
		}
		above, below := findNeighbours(priced, index)
		if !explains(e, above) && measuresNextDiscount(entries, index) {
			continue
		}
		indexes = append(indexes, index)
		if explains(e, below) {
			belowExcess++
		}
		if explains(e, above) {
			belowExcess--
		}
	}
	for _, index := range indexes {
		e := entries[index]
		// Stray text can stand between a measure and the price that it explains.
		owner, other := findNeighbours(priced, index)
		if !explains(e, owner) && !explains(e, other) {
			owner, other = findNeighbours(items, index)
		}
		if belowExcess > 0 || owner == nil || (other != nil && weighedMark.MatchString(other.rawText) && e.measure.isWeight()) {
			owner, other = other, owner
		}
		if !explains(e, owner) && explains(e, other) {
			owner = other
		}
		if owner != nil && (owner.measure == nil || explains(e, owner) || (!owner.measure.isWeight() && e.measure.isWeight())) {
			owner.measure = e.measure
		}
	}
}

// measuresNextDiscount reports whether the measure at index multiplies out to a discount on the next row.
func measuresNextDiscount(entries []entry, index int) bool {
	next := index + 1
	return next < len(entries) && entries[next].kind == kindDiscount && entries[index].measure.explainsAmount(entries[next].amount.abs())
}

// attachAnnotations gives regular prices, use-by dates and produce codes to the item above them.
func attachAnnotations(entries []entry, items []*item) {
	for index, e := range entries {
		above, _ := findNeighbours(items, index)
		switch {
		case above == nil:
		case e.kind == kindRegularPrice && above.price == 0 && index == above.last+1 && index+1 < len(entries) && entries[index+1].amount < 0:
			// The name is followed by its full price and a reduction.
			above.price = e.amount
		case e.kind == kindRegularPrice:
			above.regularPrice = e.amount
		case expiryLabel.MatchString(e.text):
			above.expiryText = e.text
		case index == above.last+1 && e.kind != kindDiscount && e.amount == 0 && e.measure == nil && findProduceCode(e.text) != "":
			above.rawText += cellSeparator + e.text
		}
	}
}
