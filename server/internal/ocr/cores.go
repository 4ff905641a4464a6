package ocr

import (
	"cmp"
	"math"
	"slices"
)

// Lengths in this file are in core thicknesses, unless stated otherwise.
const (
	// minCorePixels is the least length and thickness of a core, in pixels of the probability map.
	minCorePixels = 2
	// A component this many times thicker than the median may be several rows that touch.
	minStackThickness = 1.6
	// minColumnHeight is the height from which an upright component is a column of characters.
	minColumnHeight = 3
	// segmentLength is the distance between the points at which the bend of a row is measured.
	segmentLength = 5
	// Two cores are one row when their facing ends are within these distances.
	maxJoinGap    = 2.0
	maxJoinOffset = 0.5
	// unclipRatio undoes the shrinking of text regions that the detector was trained to predict.
	unclipRatio = 1.65
	// sideMarginScale widens the left and right margins, to take in a faint minus sign or a leading 1.
	sideMarginScale = 1.6
)

// core is the middle of a row of text, which is what the detector predicts.
type core struct {
	region
	points []point
}

// coreFitter turns the components of one probability map into text regions.
type coreFitter struct {
	// pixelSize is the height of one pixel of the map, in the units of the points.
	pixelSize float64
	// angle and thickness are the medians over the elongated components.
	angle, thickness float64
}

// fitRegions returns a region for each row of text in components.
func fitRegions(components [][]point, pixelSize float64) []region {
	var angles, thicknesses []float64
	for _, component := range components {
		if angle, isElongated := findPrincipalAngle(component); isElongated {
			angles, thicknesses = append(angles, angle), append(thicknesses, enclosePoints(component, angle).height+pixelSize)
		}
	}
	fitter := coreFitter{pixelSize: pixelSize, angle: computeMedian(angles), thickness: max(computeMedian(thicknesses), pixelSize)}
	var rows, columns []core
	for _, component := range components {
		for _, fitted := range fitter.splitComponent(component) {
			if fitted.height > max(minColumnHeight*fitter.thickness, 1.5*fitted.width) {
				columns = append(columns, fitted)
			} else if min(fitted.width, fitted.height) > minCorePixels*pixelSize {
				rows = append(rows, fitted)
			}
		}
	}
	var regions []region
	for _, row := range fitter.joinCores(rows) {
		regions = append(regions, fitter.extendIntoColumns(row, columns).unclip())
	}
	for _, column := range columns {
		regions = append(regions, column.unclip())
	}
	return regions
}

// splitComponent returns one core for each of the rows that touch in component.
func (f coreFitter) splitComponent(component []point) []core {
	whole := f.fitCore(component)
	if enclosePoints(component, whole.angle).height <= minStackThickness*f.thickness {
		return []core{whole}
	}
	var cores []core
	for _, row := range splitRows(component, whole.angle, f.pixelSize, f.thickness) {
		cores = append(cores, f.fitCore(row))
	}
	return cores
}

// fitCore encloses points in a region that follows their bend. Points that are too compact to have an
// angle of their own take the median angle.
func (f coreFitter) fitCore(points []point) core {
	angle, isElongated := findPrincipalAngle(points)
	if !isElongated {
		angle = f.angle
	}
	extent := enclosePoints(points, angle).addMargin(f.pixelSize / 2)
	segmentCount := int(extent.width / (segmentLength * min(extent.height, f.thickness)))
	if segmentCount < 3 {
		return core{extent, points}
	}
	tops, bottoms := slices.Repeat([]float64{math.Inf(1)}, segmentCount), slices.Repeat([]float64{math.Inf(-1)}, segmentCount)
	for _, offset := range extent.measureOffsets(points) {
		segment := min(int((offset.x/extent.width+0.5)*float64(segmentCount)), segmentCount-1)
		tops[segment], bottoms[segment] = min(tops[segment], offset.y), max(bottoms[segment], offset.y)
	}
	var thicknesses []float64
	for segment, top := range tops {
		if bottom := bottoms[segment]; top <= bottom {
			extent.bend, thicknesses = append(extent.bend, (top+bottom)/2), append(thicknesses, bottom-top+f.pixelSize)
		}
	}
	extent.height = computeMedian(thicknesses)
	return core{extent, points}
}

// joinCores merges the cores that continue one another, so that a word or a price is read in one piece.
func (f coreFitter) joinCores(cores []core) []core {
	slices.SortFunc(cores, func(a, b core) int { return cmp.Compare(a.locateEnd(-1).x, b.locateEnd(-1).x) })
	var joined []core
	for _, next := range cores {
		index := slices.IndexFunc(joined, func(previous core) bool {
			thickness := max(previous.height, next.height)
			end, start := previous.locateEnd(1), next.locateEnd(-1)
			gap := point{start.x - end.x, start.y - end.y}.rotate(-previous.angle)
			return math.Abs(gap.x) < maxJoinGap*thickness && math.Abs(gap.y) < maxJoinOffset*thickness &&
				thickness < 1.6*min(previous.height, next.height)
		})
		if index < 0 {
			joined = append(joined, next)
		} else {
			joined[index] = f.fitCore(slices.Concat(joined[index].points, next.points))
		}
	}
	return joined
}

// extendIntoColumns lengthens a row over a column that it ends beside. The detector takes the digits of
// closely stacked prices for vertical text, which cuts them off from their rows.
func (f coreFitter) extendIntoColumns(row core, columns []core) core {
	points := slices.Clip(row.points)
	for _, column := range columns {
		for index, offset := range row.measureOffsets(column.points) {
			if math.Abs(offset.y) < row.height/2 && math.Abs(offset.x) < row.width/2+1.5*maxJoinGap*row.height {
				points = append(points, column.points[index])
			}
		}
	}
	if len(points) == len(row.points) {
		return row
	}
	return f.fitCore(points)
}

// unclip grows the core to the extent of its text.
func (c core) unclip() region {
	margin := unclipRatio * c.width * c.height / (2 * (c.width + c.height))
	c.width += 2 * sideMarginScale * margin
	c.height += 2 * margin
	return c.region
}
