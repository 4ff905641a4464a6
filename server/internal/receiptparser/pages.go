package receiptparser

import "slices"

const (
	minRowSimilarity = 0.7
	// An alignment of two pages gains matchScore for each row that both show, and loses one point for
	// each other row in the overlap. The rows at the edge of a photo are often cut and do not match.
	matchScore = 3
)

// mergePages joins the rows of consecutive photos, and keeps one copy of the rows that two of them show.
func (f moneyFormat) mergePages(pages [][]row) []row {
	var merged []row
	for _, page := range pages {
		upperIndex, lowerIndex, hasOverlap := f.findOverlap(merged, page)
		switch {
		case !hasOverlap:
			merged = slices.Concat(merged, page)
		case len(page)-lowerIndex >= len(merged)-upperIndex:
			merged = slices.Concat(merged[:upperIndex], page[lowerIndex:])
		}
	}
	return merged
}

// alignment is the best way to align the rows of two pages up to some row of each.
type alignment struct {
	score int
	// matches lists the index in the upper and in the lower page of each shared row.
	matches [][2]int
}

// findOverlap aligns the end of upper with the start of lower. It returns the indexes of the shared row
// in the middle of the overlap, which is away from the edges of both photos.
func (f moneyFormat) findOverlap(upper, lower []row) (upperIndex, lowerIndex int, hasOverlap bool) {
	previous := make([]alignment, len(lower)+1)
	for column := range previous {
		previous[column].score = -column
	}
	var best alignment
	keepBest := func(candidate alignment) {
		if candidate.score > best.score {
			best = candidate
		}
	}
	for index, upperRow := range upper {
		current := make([]alignment, len(lower)+1)
		for column, lowerRow := range lower {
			step := slices.MaxFunc([]alignment{previous[column], previous[column+1], current[column]},
				func(a, b alignment) int { return a.score - b.score })
			step.score--
			if diagonal := previous[column]; diagonal.score+matchScore > step.score && f.isSameRow(upperRow, lowerRow) {
				step = alignment{diagonal.score + matchScore, append(slices.Clip(diagonal.matches), [2]int{index, column})}
			}
			current[column+1] = step
		}
		// The lower page may end inside the upper one.
		keepBest(current[len(lower)])
		previous = current
	}
	for _, candidate := range previous {
		keepBest(candidate)
	}
	if len(best.matches) == 0 {
		return 0, 0, false
	}
	middle := best.matches[len(best.matches)/2]
	return middle[0], middle[1], true
}

func (f moneyFormat) isSameRow(first, second row) bool {
	if computeSimilarity(first.text, second.text) < minRowSimilarity {
		return false
	}
	_, firstAmount, _ := f.splitAmount(f.repairNumbers(first.text))
	_, secondAmount, _ := f.splitAmount(f.repairNumbers(second.text))
	return firstAmount.value == secondAmount.value
}
