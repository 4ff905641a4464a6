package receiptparser

import (
	"cmp"
	"math"
	"regexp"
	"slices"
)

// A fold or a curl moves the amounts up or down against their descriptions, by an offset that changes
// slowly down the page. The amounts are therefore aligned with the rows as one sequence. Offsets are in
// median box heights, and costs are comparable to negative log-likelihoods.
const (
	maxAmountOffset = 1.4
	// offsetPersistence is the share of one amount's offset that the amount on the next row keeps.
	offsetPersistence = 0.93
	// offsetDeviation is the standard deviation of the offset, and offsetNoise that of its measurement.
	offsetDeviation = 0.4
	offsetNoise     = 0.14
	// offsetWeight favours the nearest row when nothing else decides.
	offsetWeight = 0.7
	// unpairedAmountCost is the cost of leaving an amount on a row of its own.
	unpairedAmountCost  = 3
	unlikelyContentCost = 3.0
	// minColumnReach is how far across the receipt a box must extend to be in the amount column.
	minColumnReach = 0.85
)

var amountSuffix = regexp.MustCompile(`^(?:-|-? ?[A-Z]{1,2})$`)

// pairing is one amount on one row.
type pairing struct {
	amountIndex, groupIndex int
	// y is that of the amount, and offset its distance below the row.
	y, offset float64
	// contentCost is 0 until hasContentCost is set, because it is slow to compute.
	contentCost    float64
	hasContentCost bool
	// cost is that of the cheapest path that ends with this pairing, and previous its predecessor there.
	cost     float64
	previous *pairing
}

// alignAmounts returns the groups with each box of the amount column moved to the row that it belongs to.
func (p rowParser) alignAmounts(groups [][]box, pageMargins margins) [][]box {
	boxes := slices.Concat(groups...)
	groups, amounts := p.format.detachAmounts(groups, pageMargins)
	pairings := listPairings(boxes, groups, amounts)
	// A content cost is never negative, so a path that is still the cheapest with all of its own is the best.
	var path []*pairing
	for isFinal := false; !isFinal; {
		path, isFinal = findCheapestPath(pairings, len(amounts)), true
		for _, current := range path {
			if !current.hasContentCost {
				group, amount := groups[current.groupIndex], amounts[current.amountIndex]
				current.contentCost = p.computeContentCost(pageMargins.createRow(group), pageMargins.createRow(slices.Concat(group, amount)))
				current.hasContentCost = true
				isFinal = isFinal && current.contentCost == 0
			}
		}
	}
	for _, current := range path {
		groups[current.groupIndex] = append(groups[current.groupIndex], amounts[current.amountIndex]...)
		amounts[current.amountIndex] = nil
	}
	return sortGroups(slices.Concat(groups, amounts))
}

// listPairings returns each amount with each row that is near enough, in the order of amounts.
func listPairings(boxes []box, groups, amounts [][]box) []*pairing {
	var pairings []*pairing
	for amountIndex, amount := range amounts {
		for groupIndex, group := range groups {
			if offset, isCandidate := measureOffset(boxes, group, amount[0]); isCandidate {
				pairings = append(pairings, &pairing{amountIndex: amountIndex, groupIndex: groupIndex, y: amount[0].y, offset: offset})
			}
		}
	}
	return pairings
}

// findCheapestPath returns the cheapest pairings that keep the order of both amounts and rows, last first.
func findCheapestPath(pairings []*pairing, amountCount int) []*pairing {
	start := &pairing{amountIndex: -1, groupIndex: -1, y: math.Inf(-1)}
	pairings = slices.Concat([]*pairing{start}, pairings)
	for index := 1; index < len(pairings); index++ {
		current := pairings[index]
		current.cost = math.Inf(1)
		for _, previous := range slices.Backward(pairings[:index]) {
			cost := previous.computeCostBefore(current.amountIndex)
			if previous.amountIndex == current.amountIndex || previous.groupIndex >= current.groupIndex || cost > current.cost {
				continue
			}
			if cost += computeOffsetCost(current.offset, previous.offset, current.y-previous.y); cost <= current.cost {
				current.cost, current.previous = cost, previous
			}
		}
		current.cost += current.contentCost
	}
	last := slices.MinFunc(pairings, func(a, b *pairing) int {
		return cmp.Compare(a.computeCostBefore(amountCount), b.computeCostBefore(amountCount))
	})
	var path []*pairing
	for current := last; current != nil && current != start; current = current.previous {
		path = append(path, current)
	}
	return path
}

// computeCostBefore adds the cost of leaving unpaired the amounts between this one and amountIndex.
func (p *pairing) computeCostBefore(amountIndex int) float64 {
	return p.cost + unpairedAmountCost*float64(amountIndex-p.amountIndex-1)
}

// detachAmounts takes from each group the box that holds only an amount, with a sign or a flag that
// follows it. The other boxes to its right are marks on the paper, and are discarded.
func (f moneyFormat) detachAmounts(groups [][]box, pageMargins margins) (remaining, amounts [][]box) {
	for _, group := range groups {
		for index, b := range slices.Backward(group) {
			if pageMargins.measureReach(b) < minColumnReach {
				continue
			}
			if body, _, hasAmount := f.splitAmount(f.repairNumbers(b.text)); !hasAmount || len(body) > 2 {
				continue
			}
			amount := []box{b}
			if index+1 < len(group) && amountSuffix.MatchString(group[index+1].text) {
				amount = append(amount, group[index+1])
			}
			group, amounts = slices.Clip(group[:index]), append(amounts, amount)
			break
		}
		remaining = append(remaining, group)
	}
	slices.SortStableFunc(amounts, func(a, b []box) int { return cmp.Compare(a[0].y, b[0].y) })
	return sortGroups(remaining), amounts
}

// measureOffset returns how far amount lies below the line that continues group along the local slope.
func measureOffset(boxes, group []box, amount box) (offset float64, isCandidate bool) {
	anchor := group[len(group)-1]
	if math.Abs(amount.y-anchor.y) > maxAmountOffset+maxLocalAngle*(amount.x-anchor.x) || anchor.overlapsHorizontally(amount) {
		return 0, false
	}
	widthSum := 0.0
	for _, b := range group {
		offset += b.width * measureResidual(boxes, b, amount)
		widthSum += b.width
	}
	offset /= widthSum
	return offset, math.Abs(offset) <= maxAmountOffset
}

// computeOffsetCost is the cost of offset when an amount at distance above it has previousOffset.
func computeOffsetCost(offset, previousOffset, distance float64) float64 {
	persistence := math.Pow(offsetPersistence, distance)
	variance := offsetNoise*offsetNoise + offsetDeviation*offsetDeviation*(1-persistence*persistence)
	change := offset - persistence*previousOffset
	return change*change/(2*variance) + offsetWeight*offset*offset
}

// computeContentCost is the cost of an amount on a row whose text makes one unlikely.
func (p rowParser) computeContentCost(alone, paired row) float64 {
	with := p.parseRow(paired)
	body, printed, hasAmount := p.format.splitAmount(p.format.repairNumbers(alone.text))
	switch kindAlone := classifyRow(alone.text, body, printed.value, hasAmount); {
	case with.kind == kindDetail && with.measure != nil && with.measure.explainsAmount(with.amount):
		return 0
	case with.kind == kindDetail && with.measure != nil && with.measure.computeAmount() > 0:
		return unlikelyContentCost
	case kindAlone == kindHeader || kindAlone == kindNote || with.kind == kindDetail:
		return unlikelyContentCost / 2
	case with.amount < 0 && p.parseRow(alone).kind == kindText:
		return unlikelyContentCost / 4
	default:
		return 0
	}
}
