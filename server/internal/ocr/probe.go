package ocr

import (
	"context"
	"slices"
)

const (
	// probeRegionCount regions, each cut to probeAspectRatio, are read to tell which way up the text is.
	probeRegionCount = 6
	probeAspectRatio = 4
	// Text that is upside down or blurred does not give this number and share of confident characters.
	decisiveConfidentCount = 25
	decisiveConfidentShare = 0.6
	// minPitchConfidence is the confidence from which a transcript has lost too few characters to bias the pitch.
	minPitchConfidence = 0.8
)

// probe is the result of reading a sample of a page.
type probe struct {
	// page has the character pitch of the sample.
	page                           page
	characterCount, confidentCount int
}

func (p probe) isDecisive() bool {
	return p.confidentCount >= decisiveConfidentCount && float64(p.confidentCount) >= decisiveConfidentShare*float64(p.characterCount)
}

// chooseBetterProbe returns the probe with more confident characters, or first when they are equal.
func chooseBetterProbe(first, second probe) probe {
	if second.confidentCount > first.confidentCount {
		return second
	}
	return first
}

// chooseDirection returns the probe of candidate, or of its 180° turn when that reads better.
func (e *Engine) chooseDirection(ctx context.Context, candidate page) (probe, error) {
	forward, err := e.probeText(ctx, candidate)
	if err != nil || forward.isDecisive() {
		return forward, err
	}
	inverted, err := e.probeText(ctx, candidate.turnClockwise().turnClockwise())
	return chooseBetterProbe(forward, inverted), err
}

// probeText reads the middle of some of the wide regions.
func (e *Engine) probeText(ctx context.Context, candidate page) (probe, error) {
	wideRegions := slices.DeleteFunc(slices.Clone(candidate.regions), func(r region) bool { return !r.isWide() })
	step := (len(wideRegions) + probeRegionCount - 1) / probeRegionCount
	sample := page{pixels: candidate.pixels, excessHeight: candidate.excessHeight}
	for index := step / 2; index < len(wideRegions); index += step {
		r := wideRegions[index]
		sample.regions = append(sample.regions, region{
			center: r.locatePoint(point{0, r.interpolateBend(0.5)}), angle: r.angle,
			width: min(r.width, probeAspectRatio*r.height), height: r.height,
		})
	}
	transcripts, err := e.recognizer.readRegions(ctx, sample, probeFormat)
	if err != nil {
		return probe{}, err
	}
	result := probe{page: candidate}
	var pitches []float64
	for index, t := range transcripts {
		result.characterCount += len(t)
		result.confidentCount += t.countConfidentCharacters()
		if t.computeConfidence() > minPitchConfidence {
			area := sample.regions[index]
			stepWidth := recognizerStride * area.width / float64(probeFormat.chooseWidth(sample, area))
			pitches = append(pitches, t.measurePitch()*stepWidth)
		}
	}
	result.page.characterPitch = computeBodyPitch(pitches)
	return result, nil
}

// computeBodyPitch returns the median of pitches, leaving out those of headings.
func computeBodyPitch(pitches []float64) float64 {
	const minHeadingRatio = 1.5
	pitches = slices.DeleteFunc(pitches, func(pitch float64) bool { return pitch == 0 })
	if len(pitches) == 0 {
		return 0
	}
	headingPitch := minHeadingRatio * slices.Min(pitches)
	return computeMedian(slices.DeleteFunc(pitches, func(pitch float64) bool { return pitch >= headingPitch }))
}
