package receiptparser

import "math"

const (
	// maxFragmentLetterCount is the length up to which a row can be the remains of another script.
	maxFragmentLetterCount = 6
	// sameRowDistance is the vertical distance, in box heights, within which two rows are one printed line.
	sameRowDistance = 0.75
)

// assembly joins the rows of the products that are printed on more than one.
type assembly struct {
	entries []entry
	// owners holds the item that each entry belongs to, or nil.
	owners []*item
}

// getOwner returns nil for an index that is out of range.
func (a assembly) getOwner(index int) *item {
	if index < 0 || index >= len(a.owners) {
		return nil
	}
	return a.owners[index]
}

func (a assembly) isFreeText(index int) bool {
	return index >= 0 && index < len(a.entries) && a.entries[index].kind == kindText && a.owners[index] == nil
}

func isDetachedAmount(e entry) bool {
	return e.kind == kindDetail && e.amount > 0
}

func isDetachedCount(e entry) bool {
	return isDetachedAmount(e) && (e.measure == nil || !e.measure.isWeight())
}

// isAnnotation reports whether e can stand between a description and its amount.
func isAnnotation(e entry) bool {
	isUnpriced := e.amount == 0 && (e.kind == kindDetail || e.kind == kindDiscount)
	return isUnpriced || e.kind == kindRegularPrice || e.kind == kindSavingNotice || e.kind == kindExpiry
}

// joinDetachedAmounts gives each amount that has no description to the unpriced text above or below it.
func (a assembly) joinDetachedAmounts() {
	areNamesBelow := a.areNamesBelowAmounts()
	for index, e := range a.entries {
		if !isDetachedAmount(e) {
			continue
		}
		above, below := a.findTextAbove(index), index+1
		isBesideText := a.isFreeText(below) && e.measure == nil && math.Abs(a.entries[below].y-e.y) < sameRowDistance
		continuesItem := e.measure != nil && a.getOwner(index-1) != nil
		switch {
		case continuesItem && e.measure.count > 0 && isDetachedCount(a.entries[index-1]) && !areNamesBelow:
			a.addPacks(index)
		case continuesItem && a.entries[index-1].amount == e.amount:
			// The row restates the price above it, and is attached later as a measure.
		case a.isFreeText(below) && (areNamesBelow || isBesideText || (!a.isFreeText(above) && !a.isPricedBelow(below))):
			a.joinAmount(index, below)
		case a.isFreeText(above):
			a.joinAmount(index, above)
		case e.measure == nil && countLetters(e.description) > 0 && len(keepAlphanumerics(e.description)) >= 2:
			// A name as short as "OJ" or "A1" looks like a flag until nothing else claims its amount.
			a.owners[index] = newItem(e, index)
		}
	}
}

// isPricedBelow reports whether the text at index has an amount of its own on the next row.
func (a assembly) isPricedBelow(index int) bool {
	return index+1 < len(a.entries) && isDetachedAmount(a.entries[index+1])
}

// areNamesBelowAmounts reports whether more detached amounts have unpriced text below them than above.
func (a assembly) areNamesBelowAmounts() bool {
	belowExcess := 0
	for index, e := range a.entries {
		// A row such as "0.5 kg @ 2.00" follows its name, which the top of the photo may have cut off.
		if isDetachedAmount(e) && a.isFreeText(index+1) && !rateSuffix.MatchString(e.body) {
			belowExcess++
		}
		if isDetachedAmount(e) && a.isFreeText(a.findTextAbove(index)) {
			belowExcess--
		}
	}
	return belowExcess > 0
}

// findTextAbove returns the index of the row that would name the amount at index, or -1. It passes over
// annotations, a pack size, and a short row under a long one, which is a wrapped word or another script.
func (a assembly) findTextAbove(index int) int {
	index--
	for index >= 0 && isAnnotation(a.entries[index]) {
		index--
	}
	if !a.isFreeText(index) || !a.isFreeText(index-1) {
		return index
	}
	text := a.entries[index].description
	if !hasDescription(text) || (countLetters(text) <= maxFragmentLetterCount && len(a.entries[index-1].description) >= minWrapLength) {
		return index - 1
	}
	return index
}

// joinAmount makes one item of the amount at amountIndex, the text at textIndex and the rows between them.
func (a assembly) joinAmount(amountIndex, textIndex int) {
	priced := a.entries[amountIndex]
	joined := newItem(a.entries[textIndex], textIndex)
	joined.first, joined.last = min(amountIndex, textIndex), max(amountIndex, textIndex)
	joined.price, joined.flags = priced.amount, priced.flags
	for index := joined.first; index <= joined.last; index++ {
		a.owners[index] = joined
		joined.measure = combineMeasures(joined.measure, a.entries[index].measure)
		if e := a.entries[index]; e.kind == kindText && index != textIndex {
			joined.appendText(e)
		}
	}
	if priced.measure == nil && textIndex < amountIndex && sizePattern.MatchString(priced.description) {
		joined.description += " " + priced.description
	}
	joined.rawText += cellSeparator + priced.text
}

// combineMeasures returns the later of two measures of one item, unless it is only the rate of an earlier
// weight. Either may be nil.
func combineMeasures(earlier, later *measure) *measure {
	switch {
	case later == nil:
		return earlier
	case earlier == nil || !earlier.isWeight() || later.isWeight():
		return later
	case len(earlier.unitPrices) == 0:
		return &measure{weight: earlier.weight, weightUnit: earlier.weightUnit, unitPrices: later.unitPrices}
	default:
		return earlier
	}
}

// addPacks adds the row at index to the item above. Packs beyond the limit of an offer have such a row.
func (a assembly) addPacks(index int) {
	owner, e := a.owners[index-1], a.entries[index]
	count := 1
	if owner.measure != nil {
		count = max(owner.measure.count, 1)
	}
	owner.last, owner.price, owner.measure = index, owner.price+e.amount, &measure{count: count + e.measure.count}
	a.owners[index] = owner
}

func (i *item) appendText(e entry) {
	i.description += " " + e.description
	i.rawText += cellSeparator + e.text
}
