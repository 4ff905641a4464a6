package ocr

import "image"

const (
	// recognizerStride is the number of input columns for each step of the recogniser's output.
	recognizerStride = 8
	minCropWidth     = 16
	maxCropWidth     = 2400
	// Time grows with the width of a crop, so each is narrowed until a character has cropPitch columns,
	// but to no less than minWidthScale of its natural width.
	cropPitch     = 16
	minWidthScale = 0.6
	// maxContrastGain keeps the noise of blank paper from becoming text.
	maxContrastGain = 4
)

// cropFormat says how a region becomes the recogniser's input.
type cropFormat struct {
	// height is the number of rows. The model's last pooling layer accepts 33 to 48.
	height int
	// heightShare is the middle part of the region's height that the rows cover.
	heightShare float64
	// widthScale is the natural width of the crop, relative to the one that keeps the aspect ratio.
	widthScale float64
}

var (
	// textFormat leaves out most of a region's margin, so that 40 rows resolve the letters as well as 48.
	textFormat = cropFormat{height: 40, heightShare: 0.76, widthScale: 1}
	// probeFormat suits the regions of a survey, whose low resolution makes them too tall.
	probeFormat = cropFormat{height: 40, heightShare: 0.62, widthScale: 0.8}
	// numberFormat has the model's published height, and gives a doubtful number a different second view.
	numberFormat = cropFormat{height: 48, heightShare: 1, widthScale: 1}
)

// cropRegion returns area at full contrast. characterPitch is the distance between characters in source,
// or 0 when it is not known.
func (f cropFormat) cropRegion(source *image.Gray, area region, characterPitch float64) bitmap {
	width := f.chooseWidth(area, characterPitch)
	area.height *= f.heightShare
	crop := sampleRegion(source, area, width, f.height)
	stretchContrast(crop.values)
	return crop
}

func (f cropFormat) chooseWidth(area region, characterPitch float64) int {
	width := f.widthScale * float64(f.height) * area.width / (f.heightShare * area.height)
	if characterPitch > 0 {
		width = min(width, max(cropPitch*area.width/characterPitch, minWidthScale*width))
	}
	return min(max(roundToMultiple(width, recognizerStride), minCropWidth), maxCropWidth)
}

// stretchContrast spreads the values of a dark or faded crop over the range from 0 to 1.
func stretchContrast(values []float32) {
	darkest, lightest := float32(1), float32(0)
	for _, value := range values {
		if value < darkest {
			darkest = value
		}
		if value > lightest {
			lightest = value
		}
	}
	gain := min(1/(lightest-darkest), maxContrastGain)
	for index, value := range values {
		values[index] = 1 - (lightest-value)*gain
	}
}
