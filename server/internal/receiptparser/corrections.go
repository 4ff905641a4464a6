package receiptparser

import "slices"

// The cost of a correction rises with the chance that it fits a sum by coincidence. maxCorrectionCost
// admits at most one correction for which the sum is the only evidence.
const (
	// supportedCost is for a correction that other print on the receipt suggests.
	supportedCost      = 3
	unusualReadingCost = 2
	// completionCost is for an illegible amount, which any plausible shortfall fits.
	completionCost = 7
	// reinterpretationCost is for a row whose whole amount is taken in another sense.
	reinterpretationCost = 6
	misreadDigitCost     = 8
	maxCorrectionCost    = 11
)

// correction is one way in which a basket may have been misread.
type correction struct {
	// change is what the correction adds to the basket's sum.
	change money
	cost   int
	// subject is the item whose price the correction decides, or nil.
	subject *item
	// isExclusive is true for a correction that is never combined with another.
	isExclusive bool
	apply       func()
}

func (c correction) conflictsWith(other correction) bool {
	return c.isExclusive || other.isExclusive || (c.subject != nil && c.subject == other.subject)
}

// listCorrections returns the corrections that are possible for b, whatever it should add up to.
func listCorrections(b *basket) []correction {
	corrections := slices.Concat(listReinterpretations(b, createRemoval), listReinterpretations(b, createConversion))
	for _, current := range b.items {
		corrections = append(corrections, listPriceCorrections(current, b.items)...)
	}
	for _, d := range b.ignored {
		if d.class != classRemainder && d.class != classSigned && d.amount > 0 && !d.isShare {
			corrections = append(corrections, correction{change: -d.amount, cost: supportedCost, apply: func() { b.discounts = append(b.discounts, d) }})
		}
	}
	for index := range b.discounts {
		corrections = append(corrections, listDiscountCorrections(b, index)...)
	}
	// Some set of many corrections fits almost any sum, so their support no longer counts.
	const maxSupportedCount = 8
	isSupported := func(c correction) bool { return c.cost == supportedCost }
	if countMatches(corrections, isSupported) > maxSupportedCount {
		for index := range corrections {
			corrections[index].cost = max(corrections[index].cost, reinterpretationCost)
		}
	}
	return corrections
}

func createPriceCorrection(current *item, price money, cost int) correction {
	return correction{change: price - current.price, cost: cost, subject: current, apply: func() {
		current.price = price
		current.isPriceUncertain = !current.hasProvenMeasure()
	}}
}

// listPriceCorrections returns the prices that current can have instead of the one that was read.
func listPriceCorrections(current *item, items []*item) []correction {
	if current.hasProvenMeasure() {
		return nil
	}
	var corrections []correction
	estimate := estimatePrice(current, items)
	misread := listMisreadNumbers(current.price)
	// A repeat purchase can have another price, so it counts only where it differs by a misreading.
	if estimate > 0 && (isUnpriced(current) || current.measure != nil || slices.Contains(misread, estimate)) {
		corrections = append(corrections, createPriceCorrection(current, estimate, supportedCost))
	}
	for _, price := range misread {
		corrections = append(corrections, createPriceCorrection(current, price, misreadDigitCost))
	}
	return corrections
}

// listDiscountCorrections returns the other amounts that the discount at index can have, with 0 for one
// that is not to be subtracted.
func listDiscountCorrections(b *basket, index int) []correction {
	d := b.discounts[index]
	if d.amount == 0 || d.isShare {
		return nil
	}
	createCorrection := func(amount money, cost int) correction {
		return correction{change: d.amount - amount, cost: cost, subject: d.target, apply: func() {
			b.discounts[index].amount = amount
			if d.target != nil && cost > supportedCost {
				d.target.isPriceUncertain = true
			}
		}}
	}
	removal := createCorrection(0, supportedCost)
	if d.class == classSigned {
		removal = createCorrection(0, reinterpretationCost)
		removal.isExclusive = true
	}
	corrections := []correction{removal}
	for _, amount := range listMisreadNumbers(d.amount) {
		if d.target != nil && amount <= d.target.price && d.target.price < d.amount {
			corrections = append(corrections, createCorrection(amount, reinterpretationCost))
		} else if d.target != nil && amount <= d.target.price {
			corrections = append(corrections, createCorrection(amount, misreadDigitCost))
		}
	}
	return corrections
}

// estimatePrice returns the price that current's measure, its garbled amount or a repeat purchase gives, or 0.
func estimatePrice(current *item, items []*item) money {
	switch {
	case current.measure != nil:
		return current.measure.computeAmount()
	case current.garbledPrice > 0 && isPlausiblePrice(current.garbledPrice, items):
		return current.garbledPrice
	}
	for _, other := range items {
		if other.description == current.description && other.measure == nil && other.price > 0 && other.price != current.price {
			return other.price
		}
	}
	return 0
}

// isPlausiblePrice reports whether price is positive and at most three times the dearest of items.
func isPlausiblePrice(price money, items []*item) bool {
	return price > 0 && slices.ContainsFunc(items, func(other *item) bool { return price <= 3*other.price })
}

// listCompletions returns the corrections that give shortfall to an illegible price or discount.
func listCompletions(b *basket, shortfall money) []correction {
	var corrections []correction
	if index := slices.IndexFunc(b.items, isUnpriced); countMatches(b.items, isUnpriced) == 1 && isPlausiblePrice(shortfall, b.items) {
		if m := b.items[index].measure; m == nil || m.computeAmount() == 0 {
			corrections = append(corrections, createPriceCorrection(b.items[index], shortfall, completionCost))
		}
	}
	for index, d := range b.discounts {
		if d.amount == 0 && d.target != nil && shortfall < 0 && -shortfall <= d.target.price {
			corrections = append(corrections, correction{change: shortfall, cost: completionCost, apply: func() {
				b.discounts[index].amount, d.target.isPriceUncertain = -shortfall, true
			}})
		}
	}
	for index := range corrections {
		corrections[index].isExclusive = true
	}
	return corrections
}
