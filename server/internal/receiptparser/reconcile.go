package receiptparser

import (
	"cmp"
	"math/bits"
	"slices"
)

// basket is one reading of the purchases.
type basket struct {
	items []*item
	// discounts are subtracted. The prices include the ignored ones already.
	discounts, ignored []discount
	// isReconciled is true when the basket adds up to a printed subtotal or total.
	isReconciled bool
}

func (b *basket) computeSum() money {
	var sum money
	for _, current := range b.items {
		sum += current.price
	}
	return sum - sumDiscounts(b.discounts)
}

// reconcileBasket chooses the reading of items and discounts that adds up to the printed totals. It
// decides which discounts are subtracted, corrects the misreadings that the totals prove, and drops the
// unpriced items when the sum is complete without them.
func reconcileBasket(items []*item, discounts []discount, printed totals) *basket {
	readings := listDiscountReadings(items, discounts)
	reconciled := findExactReading(readings, printed)
	if reconciled == nil {
		reconciled = findCorrectedReading(readings, printed)
	}
	if reconciled != nil {
		reconciled.items, reconciled.isReconciled = slices.DeleteFunc(reconciled.items, isUnpriced), true
		return reconciled
	}
	for _, current := range items {
		if isUnpriced(current) {
			current.price, current.isPriceUncertain = estimatePrice(current, items), true
		}
	}
	expectedSums := printed.listFinalSums()
	if len(expectedSums) == 0 {
		return readings[0]
	}
	nearest := chooseNearestReading(readings, expectedSums)
	if nearest.computeSum() >= slices.Max(expectedSums) {
		nearest.items = slices.DeleteFunc(nearest.items, isUnpriced)
	}
	return nearest
}

func isUnpriced(candidate *item) bool {
	return candidate.price == 0
}

// listExpectedSums returns the printed sums that the reading at readingIndex may add up to. A subtotal
// before savings must not count as evidence that the savings are to be left out.
func listExpectedSums(printed totals, readingIndex int) []money {
	if readingIndex == 0 && printed.subtotal > 0 {
		return append(printed.listFinalSums(), printed.subtotal)
	}
	return printed.listFinalSums()
}

// findExactReading returns the first reading that adds up as it was read, or nil.
func findExactReading(readings []*basket, printed totals) *basket {
	for index, reading := range readings {
		if slices.Contains(listExpectedSums(printed, index), reading.computeSum()) {
			return reading
		}
	}
	return nil
}

// findCorrectedReading applies the cheapest corrections with which a reading adds up, and returns that
// reading. It changes nothing and returns nil when there are none.
func findCorrectedReading(readings []*basket, printed totals) *basket {
	var best *basket
	var bestCorrections []correction
	budget := maxCorrectionCost
	for index, reading := range readings {
		readingCost := min(index, 1) * unusualReadingCost
		candidates := listCorrections(reading)
		for _, expectedSum := range listExpectedSums(printed, index) {
			shortfall := expectedSum - reading.computeSum()
			if found := findCorrections(slices.Concat(candidates, listCompletions(reading, shortfall)), shortfall, budget-readingCost); found != nil {
				best, bestCorrections, budget = reading, found, readingCost+sumCosts(found)-1
			}
		}
	}
	for _, chosen := range bestCorrections {
		chosen.apply()
	}
	return best
}

// findCorrections returns the cheapest set of candidates that adds shortfall to a sum and costs at most
// budget. It returns nil when there is none, or when two sets are equally cheap.
func findCorrections(candidates []correction, shortfall money, budget int) []correction {
	const maxCorrectionCount = 3
	slices.SortStableFunc(candidates, func(a, b correction) int { return a.cost - b.cost })
	var best []correction
	isAmbiguous := false
	var extend func(chosen, remaining []correction, shortfall money)
	extend = func(chosen, remaining []correction, shortfall money) {
		for index, next := range remaining {
			cost := sumCosts(chosen) + next.cost
			if cost > budget {
				return
			}
			if slices.ContainsFunc(chosen, next.conflictsWith) {
				continue
			}
			if next.change == shortfall {
				isAmbiguous = best != nil && cost == budget
				best, budget = append(slices.Clone(chosen), next), cost
			} else if len(chosen)+1 < maxCorrectionCount {
				extend(append(chosen, next), remaining[index+1:], shortfall-next.change)
			}
		}
	}
	extend(make([]correction, 0, maxCorrectionCount), candidates, shortfall)
	if isAmbiguous {
		return nil
	}
	return best
}

func sumCosts(corrections []correction) int {
	sum := 0
	for _, current := range corrections {
		sum += current.cost
	}
	return sum
}

// chooseNearestReading returns the usual reading, unless another comes far nearer to a printed sum.
func chooseNearestReading(readings []*basket, expectedSums []money) *basket {
	const minImprovement = 4
	measureError := func(reading *basket) money {
		sum := reading.computeSum()
		return (slices.MinFunc(expectedSums, func(a, b money) int { return cmp.Compare((a - sum).abs(), (b - sum).abs()) }) - sum).abs()
	}
	nearest := slices.MinFunc(readings, func(a, b *basket) int { return cmp.Compare(measureError(a), measureError(b)) })
	if minImprovement*measureError(nearest) < measureError(readings[0]) {
		return nearest
	}
	return readings[0]
}

// listDiscountReadings returns a basket for each choice of discount classes to subtract, the most usual
// first. A summary discount usually counts only when there is none on the items that it could repeat.
func listDiscountReadings(items []*item, discounts []discount) []*basket {
	var presentClasses uint
	for _, d := range discounts {
		presentClasses |= 1 << d.class
	}
	usualClasses := uint(1<<classSigned | 1<<classCoupon)
	if presentClasses&usualClasses == 0 {
		usualClasses = 1 << classSummary
	}
	var changes []uint
	for change := range uint(1 << discountClassCount) {
		// The summary's savings never replace the discounts on the items.
		dropsItemDiscounts := change&(1<<classSigned|1<<classCoupon) != 0
		if change&^presentClasses == 0 && (!dropsItemDiscounts || change&(1<<classSummary|1<<classRemainder) == 0) {
			changes = append(changes, change)
		}
	}
	slices.SortStableFunc(changes, func(a, b uint) int { return bits.OnesCount(a) - bits.OnesCount(b) })
	readings := make([]*basket, len(changes))
	for index, change := range changes {
		reading := &basket{items: items}
		for _, d := range discounts {
			if (usualClasses^change)&(1<<d.class) != 0 {
				reading.discounts = append(reading.discounts, d)
			} else {
				reading.ignored = append(reading.ignored, d)
			}
		}
		readings[index] = reading
	}
	return readings
}
