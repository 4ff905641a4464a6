package ocr

import (
	"math"
	"slices"
)

// wideAspectRatio is the width-to-height ratio from which a region's angle and height are reliable.
const wideAspectRatio = 2.5

type point struct{ x, y float64 }

// rotate turns the point clockwise about the origin, in image coordinates (y grows downwards).
func (p point) rotate(angle float64) point {
	sine, cosine := math.Sincos(angle)
	return point{p.x*cosine - p.y*sine, p.x*sine + p.y*cosine}
}

// region is a rectangle that is turned clockwise about its centre by angle radians.
type region struct {
	center               point
	width, height, angle float64
	// bend holds the downward displacement of equal segments from left to right. It is empty when straight.
	bend []float64
}

// interpolateBend returns the displacement at position, which runs from 0 at the left to 1 at the right.
func (r region) interpolateBend(position float64) float64 {
	if len(r.bend) < 2 {
		return 0
	}
	position = position*float64(len(r.bend)) - 0.5
	segment := min(max(int(position), 0), len(r.bend)-2)
	return r.bend[segment] + (r.bend[segment+1]-r.bend[segment])*(position-float64(segment))
}

// locateEnd returns the middle of the left edge for side -1, and of the right edge for side 1.
func (r region) locateEnd(side float64) point {
	return r.locatePoint(point{side * r.width / 2, r.interpolateBend((side + 1) / 2)})
}

// turnClockwise returns the same rectangle, without its bend, with its own axes turned by 90°.
func (r region) turnClockwise() region {
	return region{center: r.center, width: r.height, height: r.width, angle: r.angle + math.Pi/2}
}

// measureOffset is the inverse of locatePoint.
func (r region) measureOffset(p point) point {
	return r.measureOffsets([]point{p})[0]
}

// measureOffsets applies measureOffset to each of points.
func (r region) measureOffsets(points []point) []point {
	sine, cosine := math.Sincos(r.angle)
	offsets := make([]point, len(points))
	for index, p := range points {
		x, y := p.x-r.center.x, p.y-r.center.y
		offsets[index] = point{x*cosine + y*sine, y*cosine - x*sine}
	}
	return offsets
}

func (r region) isWide() bool {
	return r.width > wideAspectRatio*r.height
}

// locatePoint converts an offset from the centre, along the region's own axes, to image coordinates.
func (r region) locatePoint(offset point) point {
	rotated := offset.rotate(r.angle)
	return point{r.center.x + rotated.x, r.center.y + rotated.y}
}

func (r region) listCorners() []point {
	x, y := r.width/2, r.height/2
	return []point{r.locatePoint(point{-x, -y}), r.locatePoint(point{x, -y}), r.locatePoint(point{x, y}), r.locatePoint(point{-x, y})}
}

// addMargin moves each side outwards by margin.
func (r region) addMargin(margin float64) region {
	r.width += 2 * margin
	r.height += 2 * margin
	return r
}

// enclosePoints returns the smallest region with the given angle that contains all points.
func enclosePoints(points []point, angle float64) region {
	sine, cosine := math.Sincos(angle)
	low, high := point{math.Inf(1), math.Inf(1)}, point{math.Inf(-1), math.Inf(-1)}
	for _, p := range points {
		x, y := p.x*cosine+p.y*sine, p.y*cosine-p.x*sine
		low, high = point{min(low.x, x), min(low.y, y)}, point{max(high.x, x), max(high.y, y)}
	}
	center := point{(low.x + high.x) / 2, (low.y + high.y) / 2}.rotate(angle)
	return region{center: center, width: high.x - low.x, height: high.y - low.y, angle: angle}
}

// findPrincipalAngle returns the angle of the points' principal axis, reduced to [-π/4, π/4]. The angle
// is meaningful only when isElongated is true.
func findPrincipalAngle(points []point) (angle float64, isElongated bool) {
	const minEccentricity = 0.8
	var sum point
	for _, p := range points {
		sum = point{sum.x + p.x, sum.y + p.y}
	}
	mean := point{sum.x / float64(len(points)), sum.y / float64(len(points))}
	var xx, xy, yy float64
	for _, p := range points {
		dx, dy := p.x-mean.x, p.y-mean.y
		xx, xy, yy = xx+dx*dx, xy+dx*dy, yy+dy*dy
	}
	return math.Remainder(math.Atan2(2*xy, xx-yy)/2, math.Pi/2), math.Hypot(xx-yy, 2*xy) > minEccentricity*(xx+yy)
}

// computeMedian returns 0 for no values.
func computeMedian(values []float64) float64 {
	if len(values) == 0 {
		return 0
	}
	return slices.Sorted(slices.Values(values))[len(values)/2]
}

// measureText returns the median height and angle of the wide regions, or zeros when there are none.
func measureText(regions []region) (height, angle float64) {
	var heights, angles []float64
	for _, r := range regions {
		if r.isWide() {
			heights, angles = append(heights, r.height), append(angles, r.angle)
		}
	}
	return computeMedian(heights), computeMedian(angles)
}
