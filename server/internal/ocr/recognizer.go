package ocr

import (
	"context"
	"image"
	"strings"
	"unicode"

	"golang.org/x/sync/errgroup"
)

const (
	cropHeight = 48
	// recognizerStride is the number of input columns for each step of the recogniser's output.
	recognizerStride = 8
	minCropWidth     = 16
	maxCropWidth     = 2400
	blankClass       = 0
	// spaceThreshold is low because the model, trained mostly on Chinese text, seldom ranks a space first.
	spaceThreshold = 0.05
	// confidentProbability is the probability above which a character counts as certain.
	confidentProbability = 0.9
)

var recognizerNormalization = normalization{
	mean:      [channelCount]float32{0.5, 0.5, 0.5},
	deviation: [channelCount]float32{0.5, 0.5, 0.5},
}

// transcript is the recogniser's output for one region. The counts exclude spaces.
type transcript struct {
	text           string
	confidence     float64
	characterCount int
	confidentCount int
}

// alphabet maps the recogniser's output classes to characters.
type alphabet struct {
	// characters starts with the CTC blank and ends with the space.
	characters []string
	// allowedClasses lists the Latin characters and currency signs, which are the only ones decoded.
	allowedClasses []int
}

func newAlphabet(dictionary string) alphabet {
	characters := append(append([]string{""}, strings.Split(dictionary, "\n")...), " ")
	var allowedClasses []int
	for class, character := range characters {
		if !strings.ContainsFunc(character, func(r rune) bool { return r > unicode.MaxLatin1 && r != '￥' }) {
			allowedClasses = append(allowedClasses, class)
		}
	}
	return alphabet{characters: characters, allowedClasses: allowedClasses}
}

// decodeSteps applies greedy CTC decoding to the class probabilities of consecutive steps.
func (a alphabet) decodeSteps(probabilities []float32) transcript {
	classCount := len(a.characters)
	spaceClass := classCount - 1
	var result transcript
	var text strings.Builder
	previousClass, hasPendingSpace := blankClass, false
	for ; len(probabilities) >= classCount; probabilities = probabilities[classCount:] {
		bestClass := blankClass
		for _, class := range a.allowedClasses {
			if probabilities[class] > probabilities[bestClass] {
				bestClass = class
			}
		}
		if bestClass == blankClass || bestClass == spaceClass || bestClass == previousClass {
			hasPendingSpace = hasPendingSpace || bestClass == spaceClass || probabilities[spaceClass] >= spaceThreshold
		} else {
			if hasPendingSpace && text.Len() > 0 {
				text.WriteByte(' ')
			}
			hasPendingSpace = false
			text.WriteString(a.characters[bestClass])
			result.characterCount++
			result.confidence += float64(probabilities[bestClass])
			if probabilities[bestClass] > confidentProbability {
				result.confidentCount++
			}
		}
		previousClass = bestClass
	}
	result.text = text.String()
	result.confidence /= float64(max(result.characterCount, 1))
	return result
}

// recognizer reads the text in regions of an image.
type recognizer struct {
	model       *model
	alphabet    alphabet
	workerCount int
}

func newRecognizer(onnxData []byte, dictionary string, workerCount int) (*recognizer, error) {
	// One crop is too small to share among threads, so the workers each take whole crops.
	recognizerModel, err := newModel(onnxData, "softmax_11.tmp_0", 1)
	if err != nil {
		return nil, err
	}
	return &recognizer{model: recognizerModel, alphabet: newAlphabet(dictionary), workerCount: workerCount}, nil
}

// readRegions returns one transcript for each region, in the same order.
func (r *recognizer) readRegions(ctx context.Context, source *image.NRGBA, regions []region) ([]transcript, error) {
	transcripts := make([]transcript, len(regions))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(r.workerCount)
	for index, area := range regions {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			width := min(max(roundToMultiple(cropHeight*area.width/area.height, recognizerStride), minCropWidth), maxCropWidth)
			return r.model.run(sampleRegion(source, area, width, cropHeight, recognizerNormalization), func(probabilities []float32) {
				transcripts[index] = r.alphabet.decodeSteps(probabilities)
			})
		})
	}
	return transcripts, group.Wait()
}
