package ocr

import (
	"context"
	"image"
	"math"

	"github.com/disintegration/imaging"
)

const (
	// surveyPixelCount is the size of the first detection, which finds the text's extent, size and tilt.
	surveyPixelCount = 600_000
	// The second detection scales rows to detailTextHeight pixels and narrows them by detailWidthScale,
	// which keeps the digits of a price in one region.
	detailTextHeight    = 32
	detailWidthScale    = 0.75
	maxDetailPixelCount = 2_000_000
	// maxPageAspectRatio bounds the detector's input, whose short side cannot be less than its stride.
	maxPageAspectRatio = 100
	minBoxConfidence   = 0.5
)

// page is an image with the text regions of a low-resolution detection.
type page struct {
	pixels  *image.NRGBA
	regions []region
	// characterPitch is the usual distance between characters in pixels, or 0 when it is not known.
	characterPitch float64
}

// turnClockwise returns the page turned by 90°.
func (p page) turnClockwise() page {
	turned := page{pixels: imaging.Rotate270(p.pixels)}
	for _, r := range p.regions {
		center := point{float64(p.pixels.Rect.Dy()) - r.center.y, r.center.x}
		turned.regions = append(turned.regions, region{center: center, width: r.height, height: r.width, angle: r.angle})
	}
	return turned
}

func (e *Engine) surveyPage(pixels *image.NRGBA) (page, error) {
	width, height := float64(pixels.Rect.Dx()), float64(pixels.Rect.Dy())
	if max(width, height) > maxPageAspectRatio*min(width, height) {
		return page{pixels: pixels}, nil
	}
	scale := math.Sqrt(surveyPixelCount / (width * height))
	regions, err := e.detector.detectRegions(pixels, region{center: point{width / 2, height / 2}, width: width, height: height}, point{scale, scale})
	return page{pixels: pixels, regions: regions}, err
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
	scale := min(detailTextHeight/textHeight, math.Sqrt(maxDetailPixelCount/(area.width*area.height*detailWidthScale)))
	return e.detector.detectRegions(upright.pixels, area, point{scale * detailWidthScale, scale})
}

func (e *Engine) readPage(ctx context.Context, upright page) ([]TextBox, error) {
	regions, err := e.detectDetail(upright)
	if err != nil {
		return nil, err
	}
	transcripts, err := e.recognizer.readRegions(ctx, upright.pixels, regions, upright.characterPitch)
	if err != nil {
		return nil, err
	}
	if err := e.rereadNumbers(ctx, upright, regions, transcripts); err != nil {
		return nil, err
	}
	var boxes []TextBox
	for index, t := range transcripts {
		if r, confidence := regions[index], t.computeConfidence(); confidence >= minBoxConfidence {
			boxes = append(boxes, TextBox{
				Text: t.formatText(), CenterX: r.center.x, CenterY: r.center.y,
				Width: r.width, Height: r.height, Angle: r.angle, Confidence: confidence,
			})
		}
	}
	return boxes, nil
}
