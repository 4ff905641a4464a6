package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

// A till that wraps descriptions, rather than truncating them, wraps at a length in this range or above.
const minWrapLength, maxWrapLength = 22, 28

// illegiblePrice matches what remains of the price on a row that has no amount.
var illegiblePrice = regexp.MustCompile(`  \D?\d*[.,]?\d\d`)

// joinWrappedText adds each unpriced row to the description that it continues or begins.
func (a assembly) joinWrappedText() {
	wrapLength := a.estimateWrapLength()
	if a.arePricesOnLastRow(wrapLength) {
		for index := range slices.Backward(a.entries) {
			if a.canBeginName(index) {
				a.prependText(index)
			}
		}
	}
	for index, e := range a.entries {
		above := a.getOwner(index - 1)
		if !a.isFreeText(index) || above == nil || findCode(e.text) != "" {
			continue
		}
		if hasWrapped(a.entries[index-1], e, wrapLength) {
			above.appendText(e)
			above.last, a.owners[index] = index, above
		} else if a.getOwner(index+1) != nil && len(e.description) >= minWrapLength && hasWrapped(e, a.entries[index+1], wrapLength) {
			a.prependText(index)
		}
	}
}

// hasWrapped reports whether the first word of lower would have made upper at least wrapLength long.
func hasWrapped(upper, lower entry, wrapLength int) bool {
	nextWord, _, _ := strings.Cut(lower.description, " ")
	return upper.kind != kindDetail && len(upper.description)+1+len(nextWord) >= wrapLength
}

// prependText makes the text at index the first row of the item below it.
func (a assembly) prependText(index int) {
	e, below := a.entries[index], a.owners[index+1]
	below.description, below.rawText = e.description+" "+below.description, e.text+cellSeparator+below.rawText
	below.first, below.indent, a.owners[index] = index, e.indent, below
}

// canBeginName reports whether the row at index is unpriced text that is long enough to wrap onto the item
// below it. A row that starts with a count or a code is the first of its product.
func (a assembly) canBeginName(index int) bool {
	if !a.isFreeText(index) || a.getOwner(index+1) == nil || illegiblePrice.MatchString(a.entries[index].text) {
		return false
	}
	e, below := a.entries[index], a.entries[index+1]
	startsProduct := strings.HasPrefix(below.description, "1 ") || findCode(below.text) != ""
	isHeader := !slices.ContainsFunc(a.entries[:index], isPurchase) && !leadingNumber.MatchString(e.description) && !a.isNextRowIndented(index)
	return !startsProduct && !isHeader && below.kind != kindDetail && hasWrapped(e, below, minWrapLength)
}

// isNextRowIndented reports whether the row below index is indented from it and from the next name. The
// margin alone is no guide on a photo in perspective.
func (a assembly) isNextRowIndented(index int) bool {
	margin := a.entries[index].indent
	later := a.entries[index+2:]
	if next := slices.IndexFunc(later, func(e entry) bool { return e.kind == kindItem || e.kind == kindText }); next >= 0 {
		margin = max(margin, later[next].indent)
	}
	return a.entries[index+1].indent >= max(margin, 0)+minIndent
}

// arePricesOnLastRow reports whether more of the unpriced rows begin the name below them than continue the
// one above. A row begins a name when it has the count, or the name is indented under it, or nothing above
// it has wrapped.
func (a assembly) arePricesOnLastRow(wrapLength int) bool {
	hasCounts := countMatches(a.entries, func(e entry) bool { return strings.HasPrefix(e.description, "1 ") }) >= 2
	lastRowExcess := 0
	for index, e := range a.entries {
		if !a.isFreeText(index) {
			continue
		}
		continuesAbove := a.getOwner(index-1) != nil && hasWrapped(a.entries[index-1], e, wrapLength)
		switch {
		case !a.canBeginName(index):
			if continuesAbove {
				lastRowExcess--
			}
		case hasCounts && leadingNumber.MatchString(e.description) && !leadingNumber.MatchString(a.entries[index+1].description),
			a.isNextRowIndented(index),
			!continuesAbove && len(e.description) >= minWrapLength && hasWrapped(e, a.entries[index+1], wrapLength):
			lastRowExcess++
		}
	}
	return lastRowExcess > 0
}

// estimateWrapLength returns a little less than the longest priced row, to allow for misread characters.
func (a assembly) estimateWrapLength() int {
	const slack = 4
	longest, pricedCount, continuationCount := 0, 0, 0
	for index, e := range a.entries {
		if a.owners[index] != nil {
			longest = max(longest, len(e.description))
			pricedCount++
		} else if a.isFreeText(index) && a.getOwner(index-1) != nil && findCode(e.text) == "" {
			continuationCount++
		}
	}
	// Many unpriced rows under priced ones are wrapped names even when the column is narrow.
	if continuationCount >= 3 && 4*continuationCount >= pricedCount {
		return min(longest-slack, maxWrapLength)
	}
	return min(max(longest-slack, minWrapLength), maxWrapLength)
}
