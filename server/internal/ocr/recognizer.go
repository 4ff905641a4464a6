package ocr

import (
	"context"

	"golang.org/x/sync/errgroup"
)

const recognizerOutputName = "softmax_11.tmp_0"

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
	latin := newAlphabet(dictionary)
	// One crop is too small to share among threads, so the workers each take whole crops.
	recognizerModel, err := newRewrittenModel(onnxData, recognizerOutputName, 1, func(nodes []node) []node {
		return restrictClasses(fuseBlocks(nodes), latin.modelClasses)
	})
	if err != nil {
		return nil, err
	}
	return &recognizer{model: recognizerModel, alphabet: latin, workerCount: workerCount}, nil
}

// readRegions returns one transcript for each of the regions of source, in the same order.
func (r *recognizer) readRegions(ctx context.Context, source page, format cropFormat) ([]transcript, error) {
	transcripts := make([]transcript, len(source.regions))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(r.workerCount)
	for index, area := range source.regions {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			crop := format.cropRegion(source, area)
			return r.model.run(recognizerNormalization.apply(crop), func(probabilities []float32) {
				transcripts[index] = r.alphabet.decodeSteps(probabilities)
			})
		})
	}
	return transcripts, group.Wait()
}
