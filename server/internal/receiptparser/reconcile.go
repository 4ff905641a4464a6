package receiptparser

import (
	"cmp"
	"math/bits"
	"slices"
	"strconv"
	"strings"
)

// basket is one reading of the purchases.
type basket struct {
	items []*item
	// discounts lists only those to subtract.
	discounts []discount
	// isReconciled is true when the basket adds up to a printed subtotal or total.
	isReconciled bool
}

func (b basket) computeSum() money {
	var sum money
	for _, current := range b.items {
		sum += current.price
	}
	return sum - sumDiscounts(b.discounts)
}

// reconcileBasket chooses the reading of items and discounts that adds up to the printed totals. It
// decides which discounts are subtracted, corrects at most one price, and drops the unpriced items when
// the sum is complete without them.
func reconcileBasket(items []*item, discounts []discount, printed totals) basket {
	readings := listDiscountReadings(items, discounts)
	for _, repair := range []repairFunc{acceptExactSum, useMeasuredPrices, fillMissingPrice, correctOnePrice, removeStrayAmount} {
		for index, reading := range readings {
			// A subtotal before savings must not count as evidence that the savings are to be left out.
			expectedSums := printed.listFinalSums()
			if index == 0 {
				expectedSums = append(expectedSums, printed.subtotal)
			}
			for _, expectedSum := range expectedSums {
				if expectedSum > 0 && repair(reading.items, expectedSum-reading.computeSum()) {
					reading.items = slices.DeleteFunc(reading.items, isUnpriced)
					reading.isReconciled = true
					return reading
				}
			}
		}
	}
	for _, current := range items {
		if current.price == 0 && current.measure != nil {
			current.price, current.isPriceUncertain = current.measure.computeAmount(), true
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

// chooseNearestReading returns the usual reading, unless another comes far nearer to a printed sum.
func chooseNearestReading(readings []basket, expectedSums []money) basket {
	const minImprovement = 4
	measureError := func(reading basket) money {
		sum := reading.computeSum()
		return (slices.MinFunc(expectedSums, func(a, b money) int { return cmp.Compare((a - sum).abs(), (b - sum).abs()) }) - sum).abs()
	}
	nearest := slices.MinFunc(readings, func(a, b basket) int { return cmp.Compare(measureError(a), measureError(b)) })
	if minImprovement*measureError(nearest) < measureError(readings[0]) {
		return nearest
	}
	return readings[0]
}

// listDiscountReadings returns a basket for each choice of discount classes to subtract, the most usual
// first. A summary discount usually counts only when there is no signed one that it could repeat.
func listDiscountReadings(items []*item, discounts []discount) []basket {
	var presentClasses uint
	for _, d := range discounts {
		presentClasses |= 1 << d.class
	}
	usualClasses := uint(1 << classSigned)
	if presentClasses&usualClasses == 0 {
		usualClasses = 1 << classSummary
	}
	var changes []uint
	for change := range uint(1 << discountClassCount) {
		// The summary's savings never replace the discounts on the items.
		dropsSigned := change&presentClasses&(1<<classSigned) != 0
		if change&^presentClasses == 0 && (!dropsSigned || change&(1<<classSummary|1<<classRemainder) == 0) {
			changes = append(changes, change)
		}
	}
	slices.SortStableFunc(changes, func(a, b uint) int { return bits.OnesCount(a) - bits.OnesCount(b) })
	readings := make([]basket, len(changes))
	for index, change := range changes {
		readings[index] = basket{items: items, discounts: slices.DeleteFunc(slices.Clone(discounts), func(d discount) bool {
			return (usualClasses^change)&(1<<d.class) == 0
		})}
	}
	return readings
}

// repairFunc changes prices so that their sum grows by shortfall, or changes nothing and returns false.
type repairFunc func(items []*item, shortfall money) bool

func acceptExactSum(_ []*item, shortfall money) bool {
	return shortfall == 0
}

// useMeasuredPrices replaces the prices that disagree with their weight or count.
func useMeasuredPrices(items []*item, shortfall money) bool {
	var disagreeing []*item
	for _, current := range items {
		if m := current.measure; m != nil && m.computeAmount() > 0 && !m.explainsAmount(current.price) {
			if m.computeAmount()-current.price == shortfall {
				current.price = m.computeAmount()
				return true
			}
			disagreeing = append(disagreeing, current)
		}
	}
	for _, current := range disagreeing {
		shortfall -= current.measure.computeAmount() - current.price
	}
	if shortfall != 0 {
		return false
	}
	for _, current := range disagreeing {
		current.price = current.measure.computeAmount()
	}
	return true
}

// fillMissingPrice gives the shortfall to the only item that has no price, if it is a plausible price.
func fillMissingPrice(items []*item, shortfall money) bool {
	var unpriced []*item
	var maxPrice money
	for _, current := range items {
		if current.price == 0 {
			unpriced = append(unpriced, current)
		}
		maxPrice = max(maxPrice, current.price)
	}
	if len(unpriced) != 1 || shortfall <= 0 || shortfall > 3*maxPrice {
		return false
	}
	unpriced[0].price, unpriced[0].isPriceUncertain = shortfall, true
	return true
}

// correctOnePrice changes the only price for which a known misreading accounts for the shortfall.
func correctOnePrice(items []*item, shortfall money) bool {
	var candidates []*item
	for _, current := range items {
		isConfirmed := current.measure != nil && current.measure.explainsAmount(current.price)
		if current.price > 0 && !isConfirmed && isMisreading(current.price, current.price+shortfall) {
			candidates = append(candidates, current)
		}
	}
	if len(candidates) > 1 {
		// A repeat purchase shows what the price should be.
		candidates = slices.DeleteFunc(candidates, func(current *item) bool {
			return !slices.ContainsFunc(items, func(twin *item) bool {
				return twin.description == current.description && twin.price == current.price+shortfall
			})
		})
	}
	if len(candidates) != 1 {
		return false
	}
	candidates[0].price += shortfall
	candidates[0].isPriceUncertain = true
	return true
}

// removeStrayAmount removes the only unknown item whose price is the whole excess. It is a notice, such as
// a former price, under a label that no rule knows.
func removeStrayAmount(items []*item, shortfall money) bool {
	candidates := slices.DeleteFunc(slices.Clone(items), func(current *item) bool { return current.price != -shortfall })
	if len(candidates) != 1 || !candidates[0].isUnknown || candidates[0].measure != nil || findCode(candidates[0].rawText) != "" {
		return false
	}
	candidates[0].price = 0
	return true
}

// confusableDigits lists the pairs of digits that differ by a few dots of a till's print.
var confusableDigits = createSet(`08 80 06 60 09 90 68 86 89 98 38 83 56 65 59 95 58 85 17 71 39 93`)

// isMisreading reports whether the recogniser could return read for a printed actual: by one confusable
// digit, by losing the first digit, or by taking the currency sign for a digit.
func isMisreading(read, actual money) bool {
	if actual <= 0 {
		return false
	}
	// The padding restores the zero before the decimal point of a price below 1.
	formatDigits := func(amount money) string {
		digits := strconv.FormatInt(int64(amount), 10)
		return strings.Repeat("0", max(0, 3-len(digits))) + digits
	}
	readDigits, actualDigits := formatDigits(read), formatDigits(actual)
	if len(readDigits) != len(actualDigits) {
		return readDigits[1:] == actualDigits || "1"+readDigits == actualDigits
	}
	differences := listDifferences(readDigits, actualDigits)
	return len(differences) == 1 && confusableDigits[string([]byte{readDigits[differences[0]], actualDigits[differences[0]]})]
}
