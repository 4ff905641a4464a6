package ocr

import (
	"math"
	"slices"
	"testing"
)

// fillRectangle returns the pixels of a rectangle.
func fillRectangle(left, top, width, height int) []point {
	var pixels []point
	for y := top; y < top+height; y++ {
		for x := left; x < left+width; x++ {
			pixels = append(pixels, point{float64(x), float64(y)})
		}
	}
	return pixels
}

// fitBesideRows fits components on a page that has three ordinary rows, and returns only their regions.
func fitBesideRows(components ...[]point) []region {
	const ordinaryTop = 1000
	for index := range 3 {
		components = append(components, fillRectangle(0, ordinaryTop+40*index, 200, 10))
	}
	return slices.DeleteFunc(fitRegions(components, 1), func(r region) bool { return r.center.y > ordinaryTop })
}

func TestFitRegionsSplitsRowsThatTouch(t *testing.T) {
	regions := fitBesideRows(slices.Concat(fillRectangle(0, 0, 200, 10), fillRectangle(90, 10, 20, 8), fillRectangle(0, 18, 200, 10)))

	if len(regions) != 2 || math.Abs(regions[0].center.y-4.5) > 1 || math.Abs(regions[1].center.y-22.5) > 1 {
		t.Errorf("regions = %+v, expected two, centred at y = 4.5 and 22.5", regions)
	}
}

func TestFitRegionsJoinsOnlyNearPiecesOfARow(t *testing.T) {
	regions := fitBesideRows(fillRectangle(0, 0, 60, 10), fillRectangle(70, 0, 60, 10), fillRectangle(300, 0, 60, 10))

	if len(regions) != 2 || regions[0].width < 130 {
		t.Errorf("regions = %+v, expected two, the first at least 130 wide", regions)
	}
}

func TestFitRegionsFollowsABentRow(t *testing.T) {
	computeSag := func(x float64) float64 { return 8 * math.Sin(math.Pi*x/400) }
	pixels := fillRectangle(0, 0, 400, 10)
	for index := range pixels {
		pixels[index].y += math.Round(computeSag(pixels[index].x))
	}

	regions := fitBesideRows(pixels)

	if len(regions) != 1 {
		t.Fatalf("region count = %d, expected 1", len(regions))
	}
	if sag := regions[0].interpolateBend(0.5) - regions[0].interpolateBend(0); math.Abs(sag-computeSag(200)) > 2 {
		t.Errorf("sag = %.1f, expected about %.1f", sag, computeSag(200))
	}
}

func TestFindComponentsIgnoresSpecks(t *testing.T) {
	const width, height = 20, 10
	probabilities := make([]float32, width*height)
	for _, pixel := range slices.Concat(fillRectangle(1, 1, 8, 3), fillRectangle(15, 6, 2, 2)) {
		probabilities[int(pixel.y)*width+int(pixel.x)] = 0.9
	}

	if components := findComponents(probabilities, width, height); len(components) != 1 || len(components[0]) != 24 {
		t.Errorf("components = %v, expected one of 24 pixels", components)
	}
}
