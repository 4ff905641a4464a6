package ocr

import (
	"context"
	"image"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// probeRegionCount regions, each cut to probeAspectRatio, are read to tell which way up the text is.
	probeRegionCount = 6
	probeAspectRatio = 6
	// A probe with this many characters, of which this share is confident, needs no comparison.
	decisiveCharacterCount = 30
	decisiveConfidentShare = 0.8
	// minConfidentCount is the number of confident characters below which the other axis is tried.
	minConfidentCount = 20
)

// findUprightPage turns source by the multiple of 90° that makes its text read left to right.
func (e *Engine) findUprightPage(ctx context.Context, source *image.NRGBA) (page, error) {
	candidate, err := e.surveyPage(source)
	if err != nil || len(candidate.regions) == 0 {
		return candidate, err
	}
	if isMostlyVertical(candidate.regions) {
		candidate = candidate.turnClockwise()
	}
	best, confidentCount, err := e.chooseDirection(ctx, candidate)
	if err != nil || confidentCount >= minConfidentCount {
		return best, err
	}
	crosswise, err := e.surveyPage(imaging.Rotate270(candidate.pixels))
	if err != nil {
		return page{}, err
	}
	crosswise, crosswiseCount, err := e.chooseDirection(ctx, crosswise)
	if crosswiseCount > confidentCount {
		best = crosswise
	}
	return best, err
}

// chooseDirection returns candidate or its 180° turn, whichever reads with more confident characters.
func (e *Engine) chooseDirection(ctx context.Context, candidate page) (best page, confidentCount int, err error) {
	upright, err := e.probeText(ctx, candidate, 0)
	if err != nil {
		return page{}, 0, err
	}
	if upright.characterCount >= decisiveCharacterCount &&
		float64(upright.confidentCount) >= decisiveConfidentShare*float64(upright.characterCount) {
		return candidate, upright.confidentCount, nil
	}
	inverted, err := e.probeText(ctx, candidate, math.Pi)
	if err != nil {
		return page{}, 0, err
	}
	if inverted.confidentCount > upright.confidentCount {
		return candidate.turnClockwise().turnClockwise(), inverted.confidentCount, nil
	}
	return candidate, upright.confidentCount, nil
}

// probeText reads a sample of the wide regions, turned by angle, and returns their summed counts.
func (e *Engine) probeText(ctx context.Context, candidate page, angle float64) (transcript, error) {
	var wideRegions, probes []region
	for _, r := range candidate.regions {
		if r.isWide() {
			wideRegions = append(wideRegions, region{r.center, min(r.width, probeAspectRatio*r.height), r.height, r.angle + angle})
		}
	}
	step := (len(wideRegions) + probeRegionCount - 1) / probeRegionCount
	for index := 0; index < len(wideRegions); index += step {
		probes = append(probes, wideRegions[index])
	}
	transcripts, err := e.recognizer.readRegions(ctx, candidate.pixels, probes)
	var sum transcript
	for _, t := range transcripts {
		sum.characterCount += t.characterCount
		sum.confidentCount += t.confidentCount
	}
	return sum, err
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
