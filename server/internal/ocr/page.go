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
	usualPitchShare = 0.375
	// A detected region is about excessDetectorRows too tall at any scale, but keeps minHeightShare of its height.
	excessDetectorRows = 6
	minHeightShare     = 0.6
	minBoxConfidence   = 0.5
)

// page is an image with its text regions, in the image's coordinates.
type page struct {
	pixels  *image.Gray
	regions []region
	// excessHeight is how much the limited resolution of the detection has added to each region, in pixels.
	excessHeight float64
	// quarterTurnCount is the number of clockwise quarter turns of the text within pixels.
	quarterTurnCount int
	// characterPitch is the usual distance between characters in pixels, or 0 when it is not known.
	characterPitch float64
}

// turnClockwise returns the page with its reading direction turned by 90°.
func (p page) turnClockwise() page {
	turned := page{pixels: p.pixels, excessHeight: p.excessHeight, quarterTurnCount: p.quarterTurnCount + 1}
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

// trimHeight returns the height of area without the page's excess.
func (p page) trimHeight(area region) float64 {
	return max(area.height-p.excessHeight, minHeightShare*area.height)
}

// detectArea returns source with the regions that a detection of area at the given scale finds.
func (e *Engine) detectArea(source page, area region, scale point) (_ page, err error) {
	source.excessHeight = excessDetectorRows / scale.y
	source.regions, err = e.detector.detectRegions(source.pixels, area, scale)
	return source, err
}

// detectDetail repeats the detection on the deskewed extent of the text, at the scale that suits the model.
func (e *Engine) detectDetail(upright page) (page, error) {
	textHeight, textAngle := measureText(upright.regions)
	if textHeight == 0 {
		return upright, nil
	}
	var corners []point
	for _, r := range upright.regions {
		corners = append(corners, r.listCorners()...)
	}
	area := enclosePoints(corners, textAngle).addMargin(2 * textHeight)
	// The survey can miss a logo above the text or a faint row below it.
	area.height += 4 * textHeight
	pitch := cmp.Or(upright.characterPitch, usualPitchShare*textHeight)
	scale := min(detailPitch/pitch, math.Sqrt(maxDetailPixelCount/(area.width*area.height*detailWidthScale)))
	return e.detectArea(upright, area, point{scale * detailWidthScale, scale})
}

func (e *Engine) readPage(ctx context.Context, surveyed page) ([]TextBox, error) {
	upright, err := e.detectDetail(surveyed)
	if err != nil {
		return nil, err
	}
	// With the widest regions first, the recogniser's workers finish together.
	slices.SortStableFunc(upright.regions, func(a, b region) int { return cmp.Compare(b.width, a.width) })
	transcripts, err := e.recognizer.readRegions(ctx, upright, textFormat)
	if err != nil {
		return nil, err
	}
	if err := e.rereadSmallPrint(ctx, upright, transcripts); err != nil {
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
