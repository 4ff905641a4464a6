package ocr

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
	// widthScale is the natural width of the crop, relative to the one that keeps the aspect ratio.
	widthScale float64
}

var (
	// Without the excess height of a region, 40 rows resolve its letters as well as 48 do with it.
	textFormat  = cropFormat{height: 40, widthScale: 1}
	probeFormat = cropFormat{height: 40, widthScale: 0.8}
	// rereadFormat has the model's published height, and gives doubtful text a different second view.
	rereadFormat = cropFormat{height: 48, widthScale: 1}
)

// cropRegion returns one region of source at full contrast.
func (f cropFormat) cropRegion(source page, area region) bitmap {
	width := f.chooseWidth(source, area)
	area.height = source.trimHeight(area)
	crop := sampleRegion(source.pixels, area, width, f.height)
	stretchContrast(crop.values)
	return crop
}

func (f cropFormat) chooseWidth(source page, area region) int {
	width := f.widthScale * float64(f.height) * area.width / source.trimHeight(area)
	if source.characterPitch > 0 {
		width = min(width, max(cropPitch*area.width/source.characterPitch, minWidthScale*width))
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
