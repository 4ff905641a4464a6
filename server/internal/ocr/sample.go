package ocr

import "image"

// channelCount is the number of colour planes in a model's input.
const channelCount = 3

// bitmap holds a brightness from 0 to 1 for each pixel, row by row.
type bitmap struct {
	values        []float32
	width, height int
}

// planarImage is a model's input: the blue, green and red planes, one after another.
type planarImage struct {
	values        []float32
	width, height int
}

// normalization maps a brightness v to (v - mean) / deviation, in plane order.
type normalization struct {
	mean, deviation [channelCount]float32
}

func (n normalization) apply(source bitmap) planarImage {
	values := make([]float32, channelCount*len(source.values))
	for channel := range channelCount {
		plane, mean, scale := values[channel*len(source.values):], n.mean[channel], 1/n.deviation[channel]
		for index, value := range source.values {
			plane[index] = (value - mean) * scale
		}
	}
	return planarImage{values: values, width: source.width, height: source.height}
}

// sampleRegion resamples area to width x height pixels with bilinear interpolation. Coordinates outside
// the source take the value of the nearest edge pixel.
func sampleRegion(source *image.Gray, area region, width, height int) bitmap {
	values := make([]float32, width*height)
	maxX, maxY := source.Rect.Dx()-1, source.Rect.Dy()-1
	pixelHeight := area.height / float64(height)
	step := point{0, pixelHeight}.rotate(area.angle)
	columnTops := make([]point, width)
	for column := range columnTops {
		position := (float64(column) + 0.5) / float64(width)
		columnTops[column] = area.locatePoint(point{(position - 0.5) * area.width, area.interpolateBend(position) + (pixelHeight-area.height)/2})
	}
	for row := range height {
		for column, start := range columnTops {
			x := clampCoordinate(start.x+float64(row)*step.x-0.5, maxX)
			y := clampCoordinate(start.y+float64(row)*step.y-0.5, maxY)
			left, top := int(x), int(y)
			right, bottom := min(left+1, maxX), min(top+1, maxY)
			fractionX, fractionY := float32(x-float64(left)), float32(y-float64(top))
			upperRow, lowerRow := source.Pix[top*source.Stride:], source.Pix[bottom*source.Stride:]
			upper := interpolate(float32(upperRow[left]), float32(upperRow[right]), fractionX)
			lower := interpolate(float32(lowerRow[left]), float32(lowerRow[right]), fractionX)
			values[row*width+column] = interpolate(upper, lower, fractionY) * (1.0 / 255)
		}
	}
	return bitmap{values: values, width: width, height: height}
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
