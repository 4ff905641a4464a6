package ocr

import (
	"image"
	"math"
)

const (
	// detectorStride is the number that the detector's input dimensions must be multiples of.
	detectorStride = 32
	// textThreshold is the probability above which a pixel of the detector's output is text.
	textThreshold           = 0.3
	minComponentPixelCount  = 9
	minComponentProbability = 0.5
	minComponentThickness   = 2
	// unclipRatio undoes the shrinking of text regions that the detector was trained to predict.
	unclipRatio = 1.6
)

var detectorNormalization = normalization{
	mean:      [channelCount]float32{0.485, 0.456, 0.406},
	deviation: [channelCount]float32{0.229, 0.224, 0.225},
}

// detector finds the regions of an image that hold text.
type detector struct {
	model *model
}

func newDetector(onnxData []byte, threadCount int) (*detector, error) {
	detectorModel, err := newModel(onnxData, "sigmoid_0.tmp_0", threadCount)
	if err != nil {
		return nil, err
	}
	return &detector{model: detectorModel}, nil
}

// detectRegions runs the model on area, resized by scale.x and scale.y, and returns regions in the
// coordinates of source.
func (d *detector) detectRegions(source *image.NRGBA, area region, scale point) ([]region, error) {
	width, height := roundToMultiple(area.width*scale.x, detectorStride), roundToMultiple(area.height*scale.y, detectorStride)
	var components [][]point
	err := d.model.run(sampleRegion(source, area, width, height, detectorNormalization), func(probabilities []float32) {
		components = findComponents(probabilities, width, height)
	})
	if err != nil {
		return nil, err
	}
	pixelSize := point{area.width / float64(width), area.height / float64(height)}
	for _, component := range components {
		for index, pixel := range component {
			component[index] = point{(pixel.x+0.5)*pixelSize.x - area.width/2, (pixel.y+0.5)*pixelSize.y - area.height/2}
		}
	}
	regions := fitRegions(components, pixelSize.y)
	for index := range regions {
		regions[index].center = area.locatePoint(regions[index].center)
		regions[index].angle += area.angle
	}
	return regions, nil
}

// roundToMultiple returns the positive multiple of step that is nearest to value.
func roundToMultiple(value float64, step int) int {
	return max(1, int(math.Round(value/float64(step)))) * step
}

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

// fitRegions encloses each component in a region. A component that is too short to have an angle of its
// own takes the median angle of the others.
func fitRegions(components [][]point, pixelSize float64) []region {
	var elongatedAngles []float64
	for _, component := range components {
		if angle, isElongated := findPrincipalAngle(component); isElongated {
			elongatedAngles = append(elongatedAngles, angle)
		}
	}
	medianAngle := computeMedian(elongatedAngles)
	var regions []region
	for _, component := range components {
		angle, isElongated := findPrincipalAngle(component)
		if !isElongated {
			angle = medianAngle
		}
		core := enclosePoints(component, angle)
		if min(core.width, core.height) < minComponentThickness*pixelSize {
			continue
		}
		core = core.addMargin(pixelSize / 2)
		regions = append(regions, core.addMargin(unclipRatio*core.width*core.height/(2*(core.width+core.height))))
	}
	return regions
}
