package ocr

import "slices"

const (
	// textThreshold is the probability above which a pixel of the detector's output is text.
	textThreshold           = 0.3
	minComponentPixelCount  = 9
	minComponentProbability = 0.5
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
