package receiptparser

import (
	"regexp"
	"slices"
)

// grocerWords matches a header that says that the shop sells food.
var grocerWords = regexp.MustCompile(`(?i)super ?m[ae]r[kc]|hyper ?mar|grocer|mini ?mar|cash ?(?:&|and|n) ?carry|\bfoods?\b|\bmarket\b|butcher`)

// hasReceiptLayout tells a receipt from a flyer or a label. A receipt has totals, or is a section of one
// in which most amounts end a row and little else is printed between them.
func (f moneyFormat) hasReceiptLayout(parts sections) bool {
	if slices.ContainsFunc(parts.summary, func(e entry) bool { return e.kind.isSummary() && e.amount != 0 }) {
		return true
	}
	amountCount, strayAmountCount, textCount := 0, 0, 0
	for _, e := range parts.purchases {
		switch {
		case e.amount != 0:
			amountCount++
		case e.kind == kindText && amountCount > 0:
			textCount++
		}
		if e.kind == kindText && f.number.MatchString(e.body) {
			strayAmountCount++
		}
	}
	return amountCount >= 2 && amountCount > 2*strayAmountCount && 3*amountCount >= 2*textCount
}

// hasGroceries reports whether the shop is a grocer or enough lines name foods.
// Among many unknown names, a few resemble a food
// by chance. Lines that are known not to be food are left out, because a grocer sells those too.
func hasGroceries(header []entry, lines []Line) bool {
	const minFoodShare, sufficientFoodScore, uncertainFoodScore = 0.2, 4, 0.4
	if slices.ContainsFunc(header, func(e entry) bool { return grocerWords.MatchString(e.text) }) {
		return len(lines) > 0
	}
	foodScore, candidateCount := 0.0, 0
	for _, line := range lines {
		if line.Match.IsFood || line.Match.NeedsReview {
			candidateCount++
		}
		if line.Match.Food != nil && line.Match.NeedsReview {
			foodScore += uncertainFoodScore
		} else if line.Match.Food != nil {
			foodScore++
		}
	}
	return foodScore > 0 && foodScore >= min(minFoodShare*float64(candidateCount), sufficientFoodScore)
}
