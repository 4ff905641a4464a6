package receiptparser

import (
	"math"
	"slices"
)

const (
	// minWrapLength is the shortest description column that a till wraps rather than truncates.
	minWrapLength = 22
	// sameRowDistance is the vertical distance, in box heights, within which two rows are one printed line.
	sameRowDistance = 0.75
)

// item is one product while the receipt is being assembled.
type item struct {
	// first and last are the indexes of its rows among the purchase entries.
	first, last          int
	rawText, description string
	// price is the printed amount before discounts, or 0 when it is not legible.
	price   money
	flags   string
	measure *measure
	// regularPrice is the price before a saving that price already includes, or 0.
	regularPrice money
	// expiryText is the row that holds the product's use-by date.
	expiryText string
	// isPriceUncertain is true when price was computed or corrected rather than read.
	isPriceUncertain bool
}

// assembleItems folds the purchase entries into products. A row of text that belongs to no priced product
// becomes an item with no price, which reconciliation keeps or drops.
func assembleItems(entries []entry) []*item {
	owners := make([]*item, len(entries))
	for index, e := range entries {
		if e.kind == kindItem {
			owners[index] = newItem(e, index)
		}
	}
	joinDetachedAmounts(entries, owners)
	joinWrappedText(entries, owners)
	for index, e := range entries {
		if e.kind == kindText && owners[index] == nil {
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
	// Two amounts that do not multiply out are the columns "price" and "you pay".
	if m := e.measure; m != nil && !m.isWeight() && m.count == 0 && len(m.unitPrices) > 0 && !m.explainsAmount(e.amount) {
		created.regularPrice = money(m.unitPrices[0])
	}
	return created
}

// addPacks adds the count and the amount of e to the item.
func (i *item) addPacks(e entry) {
	count := 1
	if i.measure != nil {
		count = max(i.measure.count, 1)
	}
	i.last++
	i.price += e.amount
	i.measure = &measure{count: count + e.measure.count}
}

// joinDetachedAmounts gives each amount that has no description to the unpriced text above or below it.
func joinDetachedAmounts(entries []entry, owners []*item) {
	isFreeText := func(index int) bool {
		return index >= 0 && index < len(entries) && entries[index].kind == kindText && owners[index] == nil
	}
	isDetached := func(e entry) bool { return e.kind == kindDetail && e.amount > 0 }
	belowExcess := 0
	for index, e := range entries {
		if isDetached(e) && isFreeText(index+1) {
			belowExcess++
		}
		if isDetached(e) && isFreeText(findTextAbove(entries, index)) {
			belowExcess--
		}
	}
	for index, e := range entries {
		if !isDetached(e) {
			continue
		}
		above, below := findTextAbove(entries, index), index+1
		textIndex := above
		isBesideText := isFreeText(below) && e.measure == nil && math.Abs(entries[below].y-e.y) < sameRowDistance
		restatesItem := index > 0 && owners[index-1] != nil && entries[index-1].amount == e.amount && e.measure != nil
		if isFreeText(below) && !restatesItem && (belowExcess > 0 || isBesideText || !isFreeText(above)) {
			textIndex = below
		}
		if !isFreeText(textIndex) {
			// Packs beyond the limit of an offer are priced on a second count row.
			if index > 0 && owners[index-1] != nil && isDetached(entries[index-1]) && e.measure != nil && e.measure.count > 0 {
				owners[index] = owners[index-1]
				owners[index].addPacks(e)
			} else if e.measure == nil && countLetters(e.description) >= 2 {
				// A name as short as "OJ" looks like a flag until nothing else claims its amount.
				owners[index] = newItem(e, index)
			}
			continue
		}
		joined := newItem(entries[textIndex], textIndex)
		joined.first, joined.last = min(index, textIndex), max(index, textIndex)
		joined.price, joined.flags = e.amount, e.flags
		joined.rawText += cellSeparator + e.text
		if e.measure != nil {
			joined.measure = e.measure
		}
		for between := joined.first; between <= joined.last; between++ {
			if between != textIndex && entries[between].kind == kindText {
				joined.description += " " + entries[between].description
				joined.rawText += cellSeparator + entries[between].text
			}
			if joined.measure == nil {
				joined.measure = entries[between].measure
			}
			owners[between] = joined
		}
	}
}

// findTextAbove returns the index of the row that would name the amount at index, or -1. It passes over
// codes and measures, and over a short row under a long one, which is a wrapped word or another script.
func findTextAbove(entries []entry, index int) int {
	index--
	for index >= 0 && isAnnotation(entries[index]) {
		index--
	}
	if index > 0 && entries[index].kind == kindText && entries[index-1].kind == kindText {
		const maxFragmentLetterCount = 6
		if letterCount := countLetters(entries[index].description); letterCount <= maxFragmentLetterCount &&
			len(entries[index-1].description) >= minWrapLength {
			return index - 1
		}
	}
	return index
}

// isAnnotation reports whether e can stand between a description and its amount.
func isAnnotation(e entry) bool {
	isUnpriced := e.amount == 0 && (e.kind == kindDetail || e.kind == kindDiscount)
	return isUnpriced || e.kind == kindRegularPrice || e.kind == kindSavingNotice || e.kind == kindExpiry
}

// joinWrappedText appends each unpriced row to the description that it continues.
func joinWrappedText(entries []entry, owners []*item) {
	columnLength := 0
	for index, e := range entries {
		if owners[index] != nil {
			columnLength = max(columnLength, len(e.description))
		}
	}
	// A row has wrapped when the next word would not have fitted. The slack allows for misread characters.
	hasWrapped := func(upper, lower entry) bool {
		const slack = 4
		nextWordLength := slices.Index([]byte(lower.description+" "), ' ')
		return len(upper.description)+1+nextWordLength >= max(columnLength-slack, minWrapLength)
	}
	for index, e := range entries {
		if e.kind != kindText || owners[index] != nil || findCode(e.text) != "" {
			continue
		}
		if index > 0 && owners[index-1] != nil && entries[index-1].kind != kindDetail && hasWrapped(entries[index-1], e) {
			owner := owners[index-1]
			owner.last, owner.description, owner.rawText = index, owner.description+" "+e.description, owner.rawText+cellSeparator+e.text
			owners[index] = owner
		} else if next := index + 1; index > 0 && owners[index-1] != nil && next < len(entries) && owners[next] != nil &&
			len(e.description) >= minWrapLength && hasWrapped(e, entries[next]) {
			owner := owners[next]
			owner.first, owner.description, owner.rawText = index, e.description+" "+owner.description, e.text+cellSeparator+owner.rawText
			owners[index] = owner
		}
	}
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
		return candidate != nil && candidate.measure == nil && e.measure.explainsAmount(candidate.price)
	}
	var indexes []int
	belowExcess := 0
	for index, e := range entries {
		if e.kind != kindDetail || e.measure == nil || owners[index] != nil {
			continue
		}
		indexes = append(indexes, index)
		above, below := findNeighbours(items, index)
		if explains(e, below) {
			belowExcess++
		}
		if explains(e, above) {
			belowExcess--
		}
	}
	for _, index := range indexes {
		e := entries[index]
		owner, other := findNeighbours(items, index)
		if belowExcess > 0 || owner == nil || (other != nil && weighedMark.MatchString(other.rawText) && e.measure.isWeight()) {
			owner, other = other, owner
		}
		if !explains(e, owner) && explains(e, other) {
			owner = other
		}
		if owner != nil && (owner.measure == nil || !owner.measure.isWeight() && e.measure.isWeight()) {
			owner.measure = e.measure
		}
	}
}

// attachAnnotations gives regular prices, use-by dates and produce codes to the item above them.
func attachAnnotations(entries []entry, items []*item) {
	for index, e := range entries {
		above, _ := findNeighbours(items, index)
		switch {
		case above == nil:
		case e.kind == kindRegularPrice:
			above.regularPrice = e.amount
		case expiryLabel.MatchString(e.text):
			above.expiryText = e.text
		case index == above.last+1 && e.kind != kindDiscount && e.amount == 0 && e.measure == nil && findProduceCode(e.text) != "":
			above.rawText += cellSeparator + e.text
		}
	}
}
