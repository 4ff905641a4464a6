package ocr

import (
	"context"
	"image"
	"math"
	"slices"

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
	chosen, err := e.probeText(ctx, candidate, 0)
	if err != nil {
		return page{}, 0, err
	}
	if !chosen.isDecisive() {
		inverted, err := e.probeText(ctx, candidate, math.Pi)
		if err != nil {
			return page{}, 0, err
		}
		if inverted.confidentCount > chosen.confidentCount {
			candidate, chosen = candidate.turnClockwise().turnClockwise(), inverted
		}
	}
	candidate.characterPitch = chosen.characterPitch
	return candidate, chosen.confidentCount, nil
}

// probe is the result of reading a sample of a page.
type probe struct {
	characterCount, confidentCount int
	// characterPitch is the median distance between characters, in pixels of the page.
	characterPitch float64
}

func (p probe) isDecisive() bool {
	return p.characterCount >= decisiveCharacterCount && float64(p.confidentCount) >= decisiveConfidentShare*float64(p.characterCount)
}

// probeText reads the middle of some of the wide regions, turned by angle.
func (e *Engine) probeText(ctx context.Context, candidate page, angle float64) (probe, error) {
	wideRegions := slices.DeleteFunc(slices.Clone(candidate.regions), func(r region) bool { return !r.isWide() })
	step := (len(wideRegions) + probeRegionCount - 1) / probeRegionCount
	var samples []region
	for index := step / 2; index < len(wideRegions); index += step {
		r := wideRegions[index]
		samples = append(samples, region{
			center: r.locatePoint(point{0, r.interpolateBend(0.5)}), angle: r.angle + angle,
			width: min(r.width, probeAspectRatio*r.height), height: r.height,
		})
	}
	transcripts, err := e.recognizer.readRegions(ctx, candidate.pixels, samples, 0)
	if err != nil {
		return probe{}, err
	}
	var result probe
	var pitches []float64
	for index, t := range transcripts {
		result.characterCount += len(t)
		result.confidentCount += t.countConfidentCharacters()
		if t.computeConfidence() > decisiveConfidentShare {
			pitches = append(pitches, t.measurePitch()*recognizerStride*samples[index].height/cropHeight)
		}
	}
	result.characterPitch = computeMedian(pitches)
	return result, nil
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
