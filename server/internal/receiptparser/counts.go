package receiptparser

import (
	"cmp"
	"math"
	"regexp"
	"strings"
)

// leadingNumber splits a description into a number, an optional multiplication sign and the rest.
var leadingNumber = regexp.MustCompile(`^(\d{1,2})(?:[.,]0+)?( ?[xX×*@])? +(\S.*)$`)

// numberColumn is the meaning of the numbers that start the descriptions of one receipt.
type numberColumn int

const (
	// columnAbsent means that a leading number is part of the name, as in "12 Eggs".
	columnAbsent numberColumn = iota
	columnCounts
	columnLineNumbers
)

// classifyNumberColumn tells counts, which are mostly 1, from line numbers, which rise by one.
func classifyNumberColumn(items []*item) numberColumn {
	numberedCount, oneCount, stepCount, previous := 0, 0, 0, 0
	for _, current := range items {
		match := leadingNumber.FindStringSubmatch(current.description)
		if match == nil {
			continue
		}
		number := parseInteger(match[1])
		numberedCount++
		if number == 1 {
			oneCount++
		}
		if previous > 0 && number == previous+1 {
			stepCount++
		}
		previous = number
	}
	switch {
	case stepCount >= 2 && oneCount <= 1 && 2*stepCount >= numberedCount:
		return columnLineNumbers
	case oneCount >= 2 || (oneCount == 1 && 2*numberedCount > len(items)):
		return columnCounts
	default:
		return columnAbsent
	}
}

// extractCount returns the number of packs, and removes a count or a line number from the description.
func extractCount(purchased *item, column numberColumn) int {
	count := 0
	if m := purchased.measure; m != nil && !m.isWeight() {
		if count = m.findCount(purchased.price); count == 0 {
			count = m.count
		}
		// A stray digit before the count, as in "82 @ 1.00" for 2.00, multiplies out to far more than the price.
		if count >= 10 && purchased.price > 0 && m.computeAmount() > 3*purchased.price {
			count, purchased.isCountUncertain = int(math.Round(float64(purchased.price)/m.unitPrices[0])), true
		}
	}
	if match := bracketedCount.FindStringSubmatch(purchased.rawText); match != nil {
		count = cmp.Or(count, parseInteger(match[1]))
		purchased.description = strings.TrimPrefix(purchased.description, "("+match[1]+") ")
	}
	match := leadingNumber.FindStringSubmatch(purchased.description)
	if match == nil {
		return max(count, 1)
	}
	number, hasMultiplicationSign := parseInteger(match[1]), match[2] != ""
	size := sizePattern.FindStringIndex(purchased.description)
	startsWithSize := size != nil && size[0] == 0
	isCount := number == count || (column == columnCounts && number < 10) || (!startsWithSize && (hasMultiplicationSign || number == 1))
	switch {
	case column == columnLineNumbers:
		purchased.description = match[3]
	case isCount && number > 0:
		purchased.description = match[3]
		if count == 0 {
			count = number
		}
	}
	return max(count, 1)
}
