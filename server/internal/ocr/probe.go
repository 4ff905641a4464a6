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

// chooseDirection probes candidate or its 180° turn, whichever reads with more confident characters.
func (e *Engine) chooseDirection(ctx context.Context, candidate page) (probe, error) {
	forward, err := e.probeText(ctx, candidate)
	if err != nil || forward.isDecisive() {
		return forward, err
	}
	inverted, err := e.probeText(ctx, candidate.turnClockwise().turnClockwise())
	if inverted.confidentCount > forward.confidentCount {
		return inverted, err
	}
	return forward, err
}

// probeText reads the middle of some of the wide regions.
func (e *Engine) probeText(ctx context.Context, candidate page) (probe, error) {
	wideRegions := slices.DeleteFunc(slices.Clone(candidate.regions), func(r region) bool { return !r.isWide() })
	step := (len(wideRegions) + probeRegionCount - 1) / probeRegionCount
	var samples []region
	for index := step / 2; index < len(wideRegions); index += step {
		r := wideRegions[index]
		samples = append(samples, region{
			center: r.locatePoint(point{0, r.interpolateBend(0.5)}), angle: r.angle,
			width: min(r.width, probeAspectRatio*r.height), height: r.height,
		})
	}
	transcripts, err := e.recognizer.readRegions(ctx, page{pixels: candidate.pixels, regions: samples}, probeFormat)
	if err != nil {
		return probe{}, err
	}
	result := probe{page: candidate}
	var pitches []float64
	for index, t := range transcripts {
		result.characterCount += len(t)
		result.confidentCount += t.countConfidentCharacters()
		if t.computeConfidence() > minPitchConfidence {
			stepWidth := recognizerStride * samples[index].width / float64(probeFormat.chooseWidth(samples[index], 0))
			pitches = append(pitches, t.measurePitch()*stepWidth)
		}
	}
	result.page.characterPitch = computeMedian(pitches)
	return result, nil
}
