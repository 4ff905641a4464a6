package ocr

import (
	"context"
	"image"
	"math"
)

// A survey is a low-resolution detection that finds the extent, direction, tilt and size of the text.
const (
	coarseSurveyPixelCount = 250_000
	fineSurveyPixelCount   = 800_000
	// A coarse survey with fewer than minCoarseRegionCount regions may have found only the headings.
	minCoarseRegionCount = 25
	// maxPageAspectRatio bounds the detector's input, whose short side cannot be less than its stride.
	maxPageAspectRatio = 100
	// minConfidentCount is the number of confident characters below which the other axis is tried.
	minConfidentCount = 20
)

// findUprightPage surveys source, and repeats the survey at a higher resolution when the print is too
// small for the first.
func (e *Engine) findUprightPage(ctx context.Context, source *image.Gray) (page, error) {
	width, height := source.Rect.Dx(), source.Rect.Dy()
	if max(width, height) > maxPageAspectRatio*min(width, height) {
		return page{pixels: source}, nil
	}
	coarse, err := e.surveyPage(ctx, page{pixels: source}, coarseSurveyPixelCount)
	if err != nil || (coarse.isDecisive() && len(coarse.page.regions) >= minCoarseRegionCount) {
		return coarse.page, err
	}
	fine, err := e.surveyPage(ctx, page{pixels: source}, fineSurveyPixelCount)
	if err != nil || len(fine.page.regions) == 0 || fine.confidentCount >= minConfidentCount {
		return fine.page, err
	}
	crosswise, err := e.detectWholePage(fine.page.turnClockwise(), fineSurveyPixelCount)
	if err != nil {
		return page{}, err
	}
	alternative, err := e.chooseDirection(ctx, crosswise)
	return chooseBetterProbe(fine, alternative).page, err
}

func (e *Engine) surveyPage(ctx context.Context, source page, pixelCount float64) (_ probe, err error) {
	if source, err = e.detectWholePage(source, pixelCount); err != nil {
		return probe{}, err
	}
	if isMostlyVertical(source.regions) {
		source = source.turnClockwise()
	}
	return e.chooseDirection(ctx, source)
}

func (e *Engine) detectWholePage(source page, pixelCount float64) (page, error) {
	extent := source.getExtent()
	scale := math.Sqrt(pixelCount / (extent.width * extent.height))
	return e.detectArea(source, extent, point{scale, scale})
}

// isMostlyVertical reports whether tall regions outweigh wide ones by summed length.
func isMostlyVertical(regions []region) bool {
	const minAspectRatio = 1.5
	verticalExcess := 0.0
	for _, r := range regions {
		if r.height > minAspectRatio*r.width {
			verticalExcess += r.height
		} else if r.width > minAspectRatio*r.height {
			verticalExcess -= r.width
		}
	}
	return verticalExcess > 0
}
