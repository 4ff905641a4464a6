package receiptparser

import (
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"slices"
)

// DuplicateStatus says how likely two receipts are to record the same purchase.
type DuplicateStatus string

// The values of DuplicateStatus.
const (
	DuplicateNone     DuplicateStatus = "none"
	DuplicatePossible DuplicateStatus = "possible"
	DuplicateCertain  DuplicateStatus = "certain"
)

// Signature holds the printed facts that identify a purchase. It is stored as JSON. A fact that is not
// legible has its zero value, and amounts are in units of the last printed digit.
type Signature struct {
	Store             string `json:"store,omitempty"`
	Date              string `json:"date,omitempty"`
	Time              string `json:"time,omitempty"`
	TransactionNumber string `json:"transactionNumber,omitempty"`
	Total             int64  `json:"total,omitempty"`
	// IsReconciled is true when the lines add up to Total, which is then not a misreading.
	IsReconciled bool            `json:"isReconciled,omitempty"`
	Lines        []SignatureLine `json:"lines,omitempty"`
}

// SignatureLine is a line's letters and digits, and its price before discounts.
type SignatureLine struct {
	Text  string `json:"text"`
	Price int64  `json:"price"`
}

// ComputeFingerprint returns a hash of the store, date, time, total and lines, or "" when there are no lines.
func (s Signature) ComputeFingerprint() string {
	if len(s.Lines) == 0 {
		return ""
	}
	facts := fmt.Appendf(nil, "%s\n%s\n%s\n%d\n", s.Store, s.Date, s.Time, s.Total)
	for _, line := range s.Lines {
		facts = fmt.Appendf(facts, "%s %d\n", line.Text, line.Price)
	}
	digest := sha256.Sum256(facts)
	return hex.EncodeToString(digest[:])
}

// CompareSignatures reports whether a and b record the same purchase. The order of the arguments does
// not matter.
func CompareSignatures(a, b Signature) DuplicateStatus {
	hasSameTotal := areKnownAndEqual(a.Total, b.Total)
	isSameTransaction := hasSameTotal && areKnownAndEqual(a.Time, b.Time) && areKnownAndEqual(a.TransactionNumber, b.TransactionNumber)
	hasOtherDate := a.Date != "" && b.Date != "" && a.Date != b.Date && (!isSameTransaction || !differsByOneMisreading(a.Date, b.Date))
	if len(a.Lines) == 0 || len(b.Lines) == 0 || hasOtherDate {
		return DuplicateNone
	}
	hasSameMoment := areKnownAndEqual(a.Date, b.Date) &&
		(areKnownAndEqual(a.Time, b.Time) || areKnownAndEqual(a.TransactionNumber, b.TransactionNumber))
	if (hasSameTotal && hasSameMoment) || a.ComputeFingerprint() == b.ComputeFingerprint() {
		return DuplicateCertain
	}

	// minPartialLineCount keeps a small top-up shop from matching a large shop that has the same staples.
	const minPartialLineCount = 4
	sharedCount := min(countSharedLines(a.Lines, b.Lines), countSharedLines(b.Lines, a.Lines))
	shareOfShorter := float64(sharedCount) / float64(min(len(a.Lines), len(b.Lines)))
	shareOfLonger := float64(sharedCount) / float64(max(len(a.Lines), len(b.Lines)))
	isPossible := false
	switch {
	case hasSameTotal || hasSameMoment:
		isPossible = shareOfShorter >= 0.3
	case a.IsReconciled && b.IsReconciled:
		// Both totals are right and they differ, so these are two shops unless no line differs.
		isPossible = shareOfLonger == 1
	default:
		isPossible = shareOfLonger >= 0.6 || (shareOfShorter >= 0.6 && sharedCount >= minPartialLineCount)
	}
	if isPossible {
		return DuplicatePossible
	}
	return DuplicateNone
}

func areKnownAndEqual[T comparable](a, b T) bool {
	var unknown T
	return a != unknown && a == b
}

// countSharedLines pairs each line of first with at most one line of second that has its price and
// nearly its text.
func countSharedLines(first, second []SignatureLine) int {
	const minTextSimilarity = 0.5
	unpaired := slices.Clone(second)
	for _, line := range first {
		index := slices.IndexFunc(unpaired, func(other SignatureLine) bool {
			return other.Price == line.Price && computeSimilarity(other.Text, line.Text) >= minTextSimilarity
		})
		if index >= 0 {
			unpaired = slices.Delete(unpaired, index, index+1)
		}
	}
	return len(second) - len(unpaired)
}
