package ocr

import (
	"context"
	"image"

	"golang.org/x/sync/errgroup"
)

const (
	recognizerOutputName = "softmax_11.tmp_0"
	cropHeight           = 48
	// recognizerStride is the number of input columns for each step of the recogniser's output.
	recognizerStride = 8
	minCropWidth     = 16
	maxCropWidth     = 2400
	// Time grows with the width of a crop, so each is narrowed until a character has cropPitch columns,
	// but to no less than minWidthScale of its natural width.
	cropPitch     = 16
	minWidthScale = 0.65
	// maxContrastGain keeps the noise of blank paper from becoming text.
	maxContrastGain = 4
)

var recognizerNormalization = normalization{
	mean:      [channelCount]float32{0.5, 0.5, 0.5},
	deviation: [channelCount]float32{0.5, 0.5, 0.5},
}

// recognizer reads the text in regions of an image.
type recognizer struct {
	model       *model
	alphabet    alphabet
	workerCount int
}

func newRecognizer(onnxData []byte, dictionary string, workerCount int) (*recognizer, error) {
	// One crop is too small to share among threads, so the workers each take whole crops.
	recognizerModel, err := newFusedModel(onnxData, recognizerOutputName, 1)
	if err != nil {
		return nil, err
	}
	return &recognizer{model: recognizerModel, alphabet: newAlphabet(dictionary), workerCount: workerCount}, nil
}

// readRegions returns one transcript for each region, in the same order. characterPitch is the
// distance between characters in source, or 0 when it is not known.
func (r *recognizer) readRegions(ctx context.Context, source *image.NRGBA, regions []region, characterPitch float64) ([]transcript, error) {
	transcripts := make([]transcript, len(regions))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(r.workerCount)
	for index, area := range regions {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			width := chooseCropWidth(area, characterPitch)
			crop := sampleRegion(source, area, width, cropHeight, recognizerNormalization)
			stretchContrast(crop.values)
			return r.model.run(crop, func(probabilities []float32) {
				transcripts[index] = r.alphabet.decodeSteps(probabilities)
			})
		})
	}
	return transcripts, group.Wait()
}

func chooseCropWidth(area region, characterPitch float64) int {
	width := cropHeight * area.width / area.height
	if characterPitch > 0 {
		width = min(width, max(cropPitch*area.width/characterPitch, minWidthScale*width))
	}
	return min(max(roundToMultiple(width, recognizerStride), minCropWidth), maxCropWidth)
}

// stretchContrast spreads the values of a dark or faded crop over the model's input range, -1 to 1.
func stretchContrast(values []float32) {
	darkest, lightest := float32(1), float32(-1)
	for _, value := range values {
		if value < darkest {
			darkest = value
		}
		if value > lightest {
			lightest = value
		}
	}
	gain := min(2/(lightest-darkest), maxContrastGain)
	for index, value := range values {
		values[index] = 1 - (lightest-value)*gain
	}
}
