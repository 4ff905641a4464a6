package receiptparser

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"larderly/server/internal/ocr"
)

// Lengths in this file are in median box heights.
const (
	wideAspectRatio = 2.5
	// maxRowResidual is how far a box may lie above or below the line through its neighbour.
	maxRowResidual = 0.6
	// gapCost makes near boxes link before distant ones.
	gapCost = 0.02
	// The slope at a point is the mean slope of the wide boxes within about these distances.
	slopeRadiusX = 10
	slopeRadiusY = 3
	// flatSlopeWeight pulls the slope towards zero where few wide boxes are near.
	flatSlopeWeight = 5
	maxLocalAngle   = 0.2
)

// box is a text box in the deskewed frame of its page.
type box struct {
	text                       string
	x, y, width, height, angle float64
}

func (b box) left() float64  { return b.x - b.width/2 }
func (b box) right() float64 { return b.x + b.width/2 }

// overlapsHorizontally reports whether b and other share too many columns to be in one row.
func (b box) overlapsHorizontally(other box) bool {
	overlap := min(b.right(), other.right()) - max(b.left(), other.left())
	return overlap > min(1.2, 0.7*min(b.width, other.width))
}

// link is a candidate pair of boxes in one row.
type link struct {
	leftIndex, rightIndex int
	cost                  float64
}

// groupIntoRows returns the boxes of each printed row, from top to bottom and from left to right.
func groupIntoRows(textBoxes []ocr.TextBox) [][]box {
	boxes := deskewBoxes(textBoxes)
	return sortGroups(groupBoxes(boxes, findLinks(boxes)))
}

// sortGroups removes the empty groups and puts the others, and their boxes, in reading order.
func sortGroups(groups [][]box) [][]box {
	groups = slices.DeleteFunc(groups, func(group []box) bool { return len(group) == 0 })
	for _, group := range groups {
		slices.SortStableFunc(group, func(a, b box) int { return cmp.Compare(a.x, b.x) })
	}
	slices.SortStableFunc(groups, func(a, b []box) int { return cmp.Compare(computeMeanY(a), computeMeanY(b)) })
	return groups
}

// deskewBoxes removes the page's overall tilt and scales the median box height to 1.
func deskewBoxes(textBoxes []ocr.TextBox) []box {
	textBoxes = slices.DeleteFunc(slices.Clone(textBoxes), func(textBox ocr.TextBox) bool {
		return strings.TrimSpace(textBox.Text) == "" || textBox.Width <= 0 || textBox.Height <= 0
	})
	var heights, angles []float64
	for _, textBox := range textBoxes {
		heights = append(heights, textBox.Height)
		if textBox.Width > wideAspectRatio*textBox.Height {
			angles = append(angles, textBox.Angle)
		}
	}
	unit, angle := max(computeMedian(heights), 1), computeMedian(angles)
	sine, cosine := math.Sincos(angle)
	boxes := make([]box, len(textBoxes))
	for index, textBox := range textBoxes {
		boxes[index] = box{
			text:   textBox.Text,
			x:      (textBox.CenterX*cosine + textBox.CenterY*sine) / unit,
			y:      (textBox.CenterY*cosine - textBox.CenterX*sine) / unit,
			width:  textBox.Width / unit,
			height: textBox.Height / unit,
			angle:  textBox.Angle - angle,
		}
	}
	return boxes
}

// findLinks returns the pairs of boxes that lie on one line along the local slope, best first.
func findLinks(boxes []box) []link {
	var links []link
	for leftIndex, left := range boxes {
		for rightIndex, right := range boxes {
			dx, dy := right.x-left.x, right.y-left.y
			if dx <= 0 || math.Abs(dy) > 1+maxLocalAngle*dx || left.overlapsHorizontally(right) {
				continue
			}
			residual := math.Abs(measureResidual(boxes, left, right)) / min((left.height+right.height)/2, 1.3)
			if residual <= maxRowResidual {
				links = append(links, link{leftIndex, rightIndex, residual + gapCost*max(0, right.left()-left.right())})
			}
		}
	}
	slices.SortStableFunc(links, func(a, b link) int { return cmp.Compare(a.cost, b.cost) })
	return links
}

// measureResidual returns how far right lies below the line that leaves left along the local slope.
func measureResidual(boxes []box, left, right box) float64 {
	return right.y - left.y - (right.x-left.x)*estimateSlope(boxes, (left.x+right.x)/2, (left.y+right.y)/2)
}

// estimateSlope returns the slope of the print at a point, which follows the curl of the paper.
func estimateSlope(boxes []box, x, y float64) float64 {
	slopeSum, weightSum := 0.0, float64(flatSlopeWeight)
	for _, b := range boxes {
		dx, dy := (b.x-x)/slopeRadiusX, (b.y-y)/slopeRadiusY
		if math.Abs(dy) < 4 && b.width > wideAspectRatio*b.height && math.Abs(b.angle) < maxLocalAngle {
			weight := b.width * b.width * math.Exp(-(dx*dx+dy*dy)/2)
			slopeSum += weight * math.Tan(b.angle)
			weightSum += weight
		}
	}
	return slopeSum / weightSum
}

// groupBoxes applies the links in order, except those that would put overlapping boxes in one group.
func groupBoxes(boxes []box, links []link) [][]box {
	groups := make([][]box, len(boxes))
	groupIndexes := make([]int, len(boxes))
	for index, b := range boxes {
		groups[index], groupIndexes[index] = []box{b}, index
	}
	for _, candidate := range links {
		target, source := groupIndexes[candidate.leftIndex], groupIndexes[candidate.rightIndex]
		if target == source || haveOverlap(groups[target], groups[source]) {
			continue
		}
		groups[target], groups[source] = append(groups[target], groups[source]...), nil
		for index, groupIndex := range groupIndexes {
			if groupIndex == source {
				groupIndexes[index] = target
			}
		}
	}
	return groups
}

func haveOverlap(first, second []box) bool {
	return slices.ContainsFunc(first, func(b box) bool { return slices.ContainsFunc(second, b.overlapsHorizontally) })
}

// computeMeanY weights each box by its width, so that a displaced amount or flag has little effect.
func computeMeanY(group []box) float64 {
	sum, widthSum := 0.0, 0.0
	for _, b := range group {
		sum += b.y * b.width
		widthSum += b.width
	}
	return sum / widthSum
}

// computeMedian returns 0 for no values.
func computeMedian(values []float64) float64 {
	if len(values) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(values))[len(values)/2]
}
