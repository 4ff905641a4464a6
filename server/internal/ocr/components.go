package ocr

import "slices"

const (
	// textThreshold is the probability above which a pixel of the detector's output is text.
	textThreshold           = 0.3
	minComponentPixelCount  = 9
	minComponentProbability = 0.5
	minComponentThickness   = 2
	// unclipRatio undoes the shrinking of text regions that the detector was trained to predict.
	unclipRatio = 1.6
	// sideMarginScale widens the left and right margins, to take in a faint minus sign or a leading 1.
	sideMarginScale = 1.6
	// A component this many times thicker than the median may be several rows that touch.
	minStackThickness = 1.6
	// maxValleyShare is how much of the width of two rows the pixels that join them may cover.
	maxValleyShare = 0.6
)

// findComponents returns the pixels of each 8-connected text area in a probability map.
func findComponents(probabilities []float32, width, height int) [][]point {
	var components [][]point
	isVisited := make([]bool, len(probabilities))
	for start, probability := range probabilities {
		if isVisited[start] || probability <= textThreshold {
			continue
		}
		isVisited[start] = true
		var pixels []point
		var probabilitySum float32
		for stack := []int{start}; len(stack) > 0; {
			index := stack[len(stack)-1]
			stack = stack[:len(stack)-1]
			x, y := index%width, index/width
			probabilitySum += probabilities[index]
			pixels = append(pixels, point{float64(x), float64(y)})
			for row := max(y-1, 0); row <= min(y+1, height-1); row++ {
				for column := max(x-1, 0); column <= min(x+1, width-1); column++ {
					if neighbour := row*width + column; !isVisited[neighbour] && probabilities[neighbour] > textThreshold {
						isVisited[neighbour] = true
						stack = append(stack, neighbour)
					}
				}
			}
		}
		if len(pixels) >= minComponentPixelCount && probabilitySum/float32(len(pixels)) >= minComponentProbability {
			components = append(components, pixels)
		}
	}
	return components
}

// fitRegions encloses each row of text in a region. pixelSize is the height of one pixel of the
// probability map, in the units of the points.
func fitRegions(components [][]point, pixelSize float64) []region {
	var angles, thicknesses []float64
	for _, component := range components {
		if angle, isElongated := findPrincipalAngle(component); isElongated {
			angles = append(angles, angle)
			thicknesses = append(thicknesses, measureThickness(component, angle, pixelSize))
		}
	}
	medianAngle, medianThickness := computeMedian(angles), computeMedian(thicknesses)
	// A component that is too short to have an angle of its own takes the median angle.
	chooseAngle := func(component []point) float64 {
		if angle, isElongated := findPrincipalAngle(component); isElongated {
			return angle
		}
		return medianAngle
	}
	var regions []region
	for _, component := range components {
		rows := [][]point{component}
		if angle := chooseAngle(component); enclosePoints(component, angle).height > minStackThickness*medianThickness {
			rows = splitRows(component, angle, pixelSize, medianThickness)
		}
		for _, row := range rows {
			core := enclosePoints(row, chooseAngle(row))
			if min(core.width, core.height) >= minComponentThickness*pixelSize {
				regions = append(regions, unclipRegion(core.addMargin(pixelSize/2)))
			}
		}
	}
	return regions
}

// unclipRegion grows the core of a row, which is what the detector predicts, to the extent of its text.
func unclipRegion(core region) region {
	margin := unclipRatio * core.width * core.height / (2 * (core.width + core.height))
	core.width += 2 * sideMarginScale * margin
	core.height += 2 * margin
	return core
}

func measureThickness(component []point, angle, pixelSize float64) float64 {
	return enclosePoints(component, angle).height + pixelSize
}

// splitRows cuts a component wherever it narrows between two wider bands, and discards the narrow part.
func splitRows(component []point, angle, pixelSize, rowThickness float64) [][]point {
	extent := enclosePoints(component, angle)
	top := extent.center.rotate(-angle).y - extent.height/2
	bands := make([][]point, int(extent.height/pixelSize)+2)
	for _, p := range component {
		band := int((p.rotate(-angle).y-top)/pixelSize + 0.5)
		bands[band] = append(bands[band], p)
	}
	countWidest := func(start, end int) int {
		widest := 0
		for _, band := range bands[max(start, 0):min(end, len(bands))] {
			widest = max(widest, len(band))
		}
		return widest
	}
	reach := int(rowThickness/pixelSize) + 1
	rows := [][]point{nil}
	for index, band := range bands {
		if float64(len(band)) < maxValleyShare*float64(min(countWidest(index-reach, index), countWidest(index+1, index+1+reach))) {
			rows = append(rows, nil)
		} else {
			rows[len(rows)-1] = append(rows[len(rows)-1], band...)
		}
	}
	return slices.DeleteFunc(rows, func(row []point) bool { return len(row) < minComponentPixelCount })
}
