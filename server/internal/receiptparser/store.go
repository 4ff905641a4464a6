package receiptparser

import (
	"regexp"
	"strings"
)

var (
	greeting = regexp.MustCompile(`(?i)^\W*welcome to\s+`)
	// notStoreName matches the other things that head a receipt.
	notStoreName = regexp.MustCompile(`(?i)\d{3}|[:?!]|www|\.com|receipt|invoice|^copy$|welcome|thank|member|survey|feedback|served by`)
	// streetAddress matches a house number and a street.
	streetAddress = regexp.MustCompile(`(?i)^\d+[a-z]?[ ,-].*\b(?:street|st|road|rd|avenue|ave|lane|ln|drive|dr|way|row|place|square|parade|blvd|hwy)\b`)
	// transactionNumber captures the number that the till gives to a purchase.
	transactionNumber = regexp.MustCompile(`(?i)\b(?:trans(?:action)?|trn|trs|trx|txn|tr|receipt|rcpt|invoice|inv|bon)\.? ?(?:no|number|id)?[ .#:]+(\d{2,})`)
)

// findStoreName returns the largest print near the top of the header, or "".
func findStoreName(header []entry) string {
	const (
		searchedRowCount = 8
		// Each row down must be this much taller than those above it, in box heights, to be preferred.
		rowPenalty = 0.15
	)
	name, bestScore := "", 0.0
	for index, e := range header[:min(len(header), searchedRowCount)] {
		firstCell, _, _ := strings.Cut(e.text, cellSeparator)
		candidate := cleanDescription(greeting.ReplaceAllString(firstCell, ""))
		score := e.height - rowPenalty*float64(index)
		isName := countLetters(candidate) >= 3 && !notStoreName.MatchString(candidate) && !streetAddress.MatchString(candidate)
		if e.kind == kindText && isName && score > bestScore {
			name, bestScore = candidate, score
		}
	}
	return name
}

// findTransactionNumber returns the first transaction or receipt number, or "".
func findTransactionNumber(rows []row) string {
	for _, r := range rows {
		if match := transactionNumber.FindStringSubmatch(r.text); match != nil && !strings.Contains(strings.ToLower(r.text), "points") {
			return match[1]
		}
	}
	return ""
}
