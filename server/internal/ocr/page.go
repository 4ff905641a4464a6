package ocr

import (
	"cmp"
	"context"
	"image"
	"math"
	"slices"
)

const (
	// The second detection scales characters to a pitch of detailPitch pixels, and then narrows them by
	// detailWidthScale, which keeps the digits of a price in one region.
	detailPitch         = 11
	detailWidthScale    = 0.75
	maxDetailPixelCount = 2_000_000
	// usualPitchShare is the usual character pitch relative to the height of a survey's regions.
	usualPitchShare  = 0.375
	minBoxConfidence = 0.5
)

// page is an image with its text regions, in the image's coordinates.
type page struct {
	pixels  *image.Gray
	regions []region
	// quarterTurnCount is the number of clockwise quarter turns of the text within pixels.
	quarterTurnCount int
	// characterPitch is the usual distance between characters in pixels, or 0 when it is not known.
	characterPitch float64
}

// turnClockwise returns the page with its reading direction turned by 90°.
func (p page) turnClockwise() page {
	turned := page{pixels: p.pixels, quarterTurnCount: p.quarterTurnCount + 1}
	for _, r := range p.regions {
		turned.regions = append(turned.regions, r.turnClockwise())
	}
	return turned
}

// getExtent returns the region of the whole image, turned to the reading direction.
func (p page) getExtent() region {
	width, height := float64(p.pixels.Rect.Dx()), float64(p.pixels.Rect.Dy())
	extent := region{center: point{width / 2, height / 2}, width: width, height: height}
	for range p.quarterTurnCount {
		extent = extent.turnClockwise()
	}
	return extent
}

// detectDetail repeats the detection on the deskewed extent of the text, at the scale that suits the model.
func (e *Engine) detectDetail(upright page) ([]region, error) {
	textHeight, textAngle := measureText(upright.regions)
	if textHeight == 0 {
		return upright.regions, nil
	}
	var corners []point
	for _, r := range upright.regions {
		corners = append(corners, r.listCorners()...)
	}
	area := enclosePoints(corners, textAngle).addMargin(2 * textHeight)
	pitch := cmp.Or(upright.characterPitch, usualPitchShare*textHeight)
	scale := min(detailPitch/pitch, math.Sqrt(maxDetailPixelCount/(area.width*area.height*detailWidthScale)))
	return e.detector.detectRegions(upright.pixels, area, point{scale * detailWidthScale, scale})
}

func (e *Engine) readPage(ctx context.Context, upright page) (_ []TextBox, err error) {
	if upright.regions, err = e.detectDetail(upright); err != nil {
		return nil, err
	}
	// With the widest regions first, the recogniser's workers finish together.
	slices.SortStableFunc(upright.regions, func(a, b region) int { return cmp.Compare(b.width, a.width) })
	transcripts, err := e.recognizer.readRegions(ctx, upright, textFormat)
	if err != nil {
		return nil, err
	}
	if err := e.rereadNumbers(ctx, upright, transcripts); err != nil {
		return nil, err
	}
	extent := upright.getExtent()
	var boxes []TextBox
	for index, t := range transcripts {
		if r, confidence := upright.regions[index], t.computeConfidence(); confidence >= minBoxConfidence {
			offset := extent.measureOffset(r.center)
			boxes = append(boxes, TextBox{
				Text: t.formatText(), CenterX: extent.width/2 + offset.x, CenterY: extent.height/2 + offset.y,
				Width: r.width, Height: r.height, Angle: r.angle - extent.angle, Confidence: confidence,
			})
		}
	}
	return boxes, nil
}
