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

// pairing is the cheapest way to pair one amount with one row, given all amounts above it.
type pairing struct {
	amountIndex, groupIndex int
	offset, cost            float64
	previous                *pairing
}

// alignAmounts returns the groups with each box of the amount column moved to the row that it belongs to.
func (f moneyFormat) alignAmounts(groups [][]box, pageMargins margins) [][]box {
	boxes := slices.Concat(groups...)
	groups, amounts := f.detachAmounts(groups, pageMargins)
	start := &pairing{amountIndex: -1, groupIndex: -1}
	pairings := []*pairing{start}
	for amountIndex, amount := range amounts {
		earlier := pairings
		for groupIndex, group := range groups {
			offset, isCandidate := measureOffset(boxes, group, amount[0])
			if !isCandidate {
				continue
			}
			best := &pairing{amountIndex: amountIndex, groupIndex: groupIndex, offset: offset, cost: math.Inf(1)}
			for _, previous := range earlier {
				distance := math.Inf(1)
				if previous != start {
					distance = amount[0].y - amounts[previous.amountIndex][0].y
				}
				cost := previous.computeCostBefore(amountIndex) + computeOffsetCost(offset, previous.offset, distance)
				if previous.groupIndex < groupIndex && cost < best.cost {
					best.cost, best.previous = cost, previous
				}
			}
			best.cost += f.computeContentCost(pageMargins.createRow(group), pageMargins.createRow(slices.Concat(group, amount)))
			pairings = append(pairings, best)
		}
	}
	last := slices.MinFunc(pairings, func(a, b *pairing) int {
		return cmp.Compare(a.computeCostBefore(len(amounts)), b.computeCostBefore(len(amounts)))
	})
	for current := last; current != start; current = current.previous {
		groups[current.groupIndex] = append(groups[current.groupIndex], amounts[current.amountIndex]...)
		amounts[current.amountIndex] = nil
	}
	return sortGroups(slices.Concat(groups, amounts))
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
			body, _, hasAmount := f.splitAmount(f.repairNumbers(b.text))
			if !hasAmount || len(body) > 2 || pageMargins.measureReach(b) < minColumnReach {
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
func (f moneyFormat) computeContentCost(alone, paired row) float64 {
	with := f.parseEntry(paired)
	switch without := f.parseEntry(alone); {
	case with.kind == kindDetail && with.measure != nil && with.measure.explainsAmount(with.amount):
		return 0
	case with.kind == kindDetail && with.measure != nil && with.measure.computeAmount() > 0:
		return unlikelyContentCost
	case without.kind == kindHeader || without.kind == kindNote || with.kind == kindDetail:
		return unlikelyContentCost / 2
	case with.amount < 0 && without.kind == kindText:
		return unlikelyContentCost / 4
	default:
		return 0
	}
}
