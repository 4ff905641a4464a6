package ocr

import (
	"image"
	"math"
)

const (
	detectorOutputName = "sigmoid_0.tmp_0"
	// detectorStride is the number that the detector's input dimensions must be multiples of.
	detectorStride = 32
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
	detectorModel, err := newRewrittenModel(onnxData, detectorOutputName, threadCount, fuseBlocks)
	if err != nil {
		return nil, err
	}
	return &detector{model: detectorModel}, nil
}

// detectRegions runs the model on area, resized by scale.x and scale.y, and returns regions in the
// coordinates of source.
func (d *detector) detectRegions(source *image.Gray, area region, scale point) ([]region, error) {
	width, height := roundToMultiple(area.width*scale.x, detectorStride), roundToMultiple(area.height*scale.y, detectorStride)
	var components [][]point
	err := d.model.run(detectorNormalization.apply(sampleRegion(source, area, width, height)), func(probabilities []float32) {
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
