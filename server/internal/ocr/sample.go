package ocr

import "image"

const channelCount = 3

// planarImage is a model's input: the blue, green and red planes, one after another.
type planarImage struct {
	values        []float32
	width, height int
}

// normalization maps an 8-bit channel value v to (v/255 - mean) / deviation, in plane order.
type normalization struct {
	mean, deviation [channelCount]float32
}

// sampleRegion resamples area to width x height pixels with bilinear interpolation. Coordinates outside
// the source take the value of the nearest edge pixel.
func sampleRegion(source *image.NRGBA, area region, width, height int, norm normalization) planarImage {
	planeSize := width * height
	values := make([]float32, channelCount*planeSize)
	maxX, maxY := source.Rect.Dx()-1, source.Rect.Dy()-1
	pixelHeight := area.height / float64(height)
	step := point{0, pixelHeight}.rotate(area.angle)
	columnTops := make([]point, width)
	for column := range columnTops {
		position := (float64(column) + 0.5) / float64(width)
		columnTops[column] = area.locatePoint(point{(position - 0.5) * area.width, area.interpolateBend(position) + (pixelHeight-area.height)/2})
	}
	var scale, bias [channelCount]float32
	for plane := range channelCount {
		scale[plane], bias[plane] = 1/(255*norm.deviation[plane]), -norm.mean[plane]/norm.deviation[plane]
	}
	for row := range height {
		for column, start := range columnTops {
			x := clampCoordinate(start.x+float64(row)*step.x-0.5, maxX)
			y := clampCoordinate(start.y+float64(row)*step.y-0.5, maxY)
			left, top := int(x), int(y)
			right, bottom := min(left+1, maxX), min(top+1, maxY)
			fractionX, fractionY := float32(x-float64(left)), float32(y-float64(top))
			upperRow, lowerRow := source.Pix[top*source.Stride:], source.Pix[bottom*source.Stride:]
			for plane := range channelCount {
				channel := channelCount - 1 - plane
				upper := interpolate(float32(upperRow[4*left+channel]), float32(upperRow[4*right+channel]), fractionX)
				lower := interpolate(float32(lowerRow[4*left+channel]), float32(lowerRow[4*right+channel]), fractionX)
				values[plane*planeSize+row*width+column] = interpolate(upper, lower, fractionY)*scale[plane] + bias[plane]
			}
		}
	}
	return planarImage{values: values, width: width, height: height}
}

// clampCoordinate avoids the built-in min and max, whose handling of NaN is slow in this inner loop.
func clampCoordinate(value float64, limit int) float64 {
	if value < 0 {
		return 0
	}
	if value > float64(limit) {
		return float64(limit)
	}
	return value
}

func interpolate(from, to, fraction float32) float32 {
	return from + (to-from)*fraction
}
