package ocr

import (
	"context"
	"regexp"
)

const (
	// minDigitProbability is the probability below which a digit is read again.
	minDigitProbability = 0.8
	// minRereadGain is the least gain in score for which the second reading replaces the first.
	minRereadGain = 0.2
	// rereadHeightScale keeps the rows above and below out of the second crop.
	rereadHeightScale = 0.9
)

var (
	// numberFragment matches a region that holds only a number, with at most a sign and a flag.
	numberFragment = regexp.MustCompile(`^\D{0,2}\d{0,3}\D{0,2}\d{2,3}\D{0,3}$`)
	wholeAmount    = regexp.MustCompile(`\d ?[.,] ?\d\d`)
)

// rereadSmallPrint reads again, at full width, each region that the page's pitch has narrowed too much.
func (e *Engine) rereadSmallPrint(ctx context.Context, upright page, transcripts []transcript) error {
	var indexes []int
	smallPrint := page{pixels: upright.pixels, excessHeight: upright.excessHeight}
	for index, t := range transcripts {
		if isUndersampled(t) {
			indexes, smallPrint.regions = append(indexes, index), append(smallPrint.regions, upright.regions[index])
		}
	}
	alternatives, err := e.recognizer.readRegions(ctx, smallPrint, rereadFormat)
	if err != nil {
		return err
	}
	for position, index := range indexes {
		transcripts[index] = alternatives[position]
	}
	return nil
}

// isUndersampled reports whether so many characters of t start on consecutive steps that the recogniser
// has had no step left for a repeated letter or a space.
func isUndersampled(t transcript) bool {
	const minConsecutiveCount, minConsecutiveShare = 3, 0.3
	consecutiveCount := 0
	for index := 1; index < len(t); index++ {
		if t[index].step == t[index-1].step+1 {
			consecutiveCount++
		}
	}
	return consecutiveCount >= minConsecutiveCount && float64(consecutiveCount) >= minConsecutiveShare*float64(len(t))
}

// rereadNumbers reads each incomplete or doubtful number a second time, and keeps the better transcript.
// The detector fits a short region less well than a row of words, so the second crop has the usual text
// height and reaches further left.
func (e *Engine) rereadNumbers(ctx context.Context, upright page, transcripts []transcript) error {
	textHeight, _ := measureText(upright.regions)
	var indexes []int
	var crops []region
	for index, t := range transcripts {
		r := upright.regions[index]
		if textHeight == 0 || r.height > 1.5*textHeight || !numberFragment.MatchString(t.formatText()) || scoreNumber(t) >= 1+minDigitProbability {
			continue
		}
		indexes = append(indexes, index)
		crops = append(crops, region{
			center: r.locatePoint(point{-textHeight / 3, 0}), angle: r.angle,
			width: r.width + textHeight, height: rereadHeightScale * textHeight,
		})
	}
	alternatives, err := e.recognizer.readRegions(ctx, page{pixels: upright.pixels, regions: crops}, rereadFormat)
	if err != nil {
		return err
	}
	for position, index := range indexes {
		if alternative := alternatives[position]; scoreNumber(alternative) > max(scoreNumber(transcripts[index])+minRereadGain, 1) {
			transcripts[index] = alternative
		}
	}
	return nil
}

// scoreNumber returns the probability of the least certain digit, plus 1 when the text is a whole amount.
func scoreNumber(t transcript) float64 {
	score := 1.0
	for _, c := range t {
		if c.text >= "0" && c.text <= "9" {
			score = min(score, c.probability)
		}
	}
	if wholeAmount.MatchString(t.formatText()) {
		score++
	}
	return score
}
