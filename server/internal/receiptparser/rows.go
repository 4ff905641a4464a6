package receiptparser

import (
	"slices"
	"strings"

	"larderly/server/internal/ocr"
)

// minIndent is the distance, in box heights, from which one row is indented under another.
const minIndent = 0.6

// row is one printed line.
type row struct {
	// text is the row's cells, joined by cellSeparator.
	text string
	// indent is the distance from the left margin, and y the distance from the top, in box heights.
	indent, y float64
	// reach is where the row ends: 0 at the left margin and 1 at the right edge of the amount column.
	reach float64
	// height is the height of the row's tallest box, in median box heights.
	height float64
}

// margins are the left edge of the descriptions and the right edge of the amounts on one page.
type margins struct {
	left, right float64
}

// buildRows returns the rows of one page, without the text that lies beside the receipt.
func (p rowParser) buildRows(textBoxes []ocr.TextBox) []row {
	groups := groupIntoRows(textBoxes)
	pageMargins, hasAmounts := p.format.findMargins(groups)
	if hasAmounts {
		for index, group := range groups {
			groups[index] = slices.DeleteFunc(group, pageMargins.excludesBox)
		}
		groups = p.alignAmounts(groups, pageMargins)
	}
	rows := make([]row, len(groups))
	for index, group := range groups {
		rows[index] = pageMargins.createRow(group)
	}
	return rows
}

// findMargins takes the median extent of the rows that have a description and an amount.
func (f moneyFormat) findMargins(groups [][]box) (found margins, hasAmounts bool) {
	var lefts, rights []float64
	for _, group := range groups {
		hasWords := false
		right := 0.0
		for _, b := range group {
			body, _, hasAmount := f.splitAmount(f.repairNumbers(b.text))
			hasWords = hasWords || countLetters(body) >= 2 || findCode(body) != ""
			if hasAmount && hasWords {
				right = b.right()
			}
		}
		if right != 0 {
			lefts, rights = append(lefts, group[0].left()), append(rights, right)
		}
	}
	return margins{computeMedian(lefts), computeMedian(rights)}, len(lefts) > 0
}

// excludesBox reports whether b lies well outside the margins.
func (m margins) excludesBox(b box) bool {
	width := m.right - m.left
	return b.right() < m.left-width/2 || b.left() > m.right+width/3
}

func (m margins) measureReach(b box) float64 {
	return (b.right() - m.left) / max(m.right-m.left, 1)
}

func (m margins) createRow(group []box) row {
	created := row{
		indent: group[0].left() - m.left,
		y:      computeMeanY(group),
		reach:  m.measureReach(group[len(group)-1]),
	}
	texts := make([]string, len(group))
	for index, b := range group {
		texts[index] = collapseSpaces(b.text)
		created.height = max(created.height, b.height)
	}
	created.text = strings.Join(texts, cellSeparator)
	return created
}
