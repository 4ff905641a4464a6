package receiptparser

import "slices"

// reinterpretation returns the correction that gives the item at index another meaning, if it can have it.
type reinterpretation func(b *basket, index int) (found correction, isPossible bool)

// listReinterpretations applies reinterpret to each item, and to each group of unknown items that share a
// label, because a till prints the same label under every product on offer.
func listReinterpretations(b *basket, reinterpret reinterpretation) []correction {
	var corrections []correction
	var groups [][]correction
	var groupLabels []string
	for index, current := range b.items {
		if isUnpriced(current) || current.hasProvenMeasure() {
			continue
		}
		found, isPossible := reinterpret(b, index)
		if !isPossible {
			continue
		}
		corrections = append(corrections, found)
		label := createLabel(current.description)
		groupIndex := slices.IndexFunc(groupLabels, func(other string) bool { return areSimilarLabels(other, label) })
		if groupIndex >= 0 {
			groups[groupIndex] = append(groups[groupIndex], found)
		} else if isDoubtful(current) {
			groups, groupLabels = append(groups, []correction{found}), append(groupLabels, label)
		}
	}
	for _, group := range groups {
		if len(group) > 1 {
			corrections = append(corrections, combineCorrections(group))
		}
	}
	return corrections
}

func combineCorrections(group []correction) correction {
	combined := correction{cost: reinterpretationCost, isExclusive: true, apply: func() {
		for _, member := range group {
			member.apply()
		}
	}}
	for _, member := range group {
		combined.change += member.change
	}
	return combined
}

// isDoubtful reports whether candidate has neither an item code nor a name that is certainly a product's.
func isDoubtful(candidate *item) bool {
	return candidate.match.NeedsReview && findCode(candidate.rawText) == ""
}

// createRemoval takes an unknown item for a notice, such as a former price, under a label that no rule knows.
func createRemoval(b *basket, index int) (found correction, isPossible bool) {
	current := b.items[index]
	return createPriceCorrection(current, 0, reinterpretationCost), isDoubtful(current) && current.match.Food == nil && current.match.IsFood
}

// createConversion takes an item for a discount whose minus sign was not read. It belongs to the dearer
// item that it names, or else to the last dearer item.
func createConversion(b *basket, index int) (found correction, isPossible bool) {
	current := b.items[index]
	dearer := slices.DeleteFunc(slices.Clone(b.items[:index]), func(other *item) bool { return other.price <= current.price })
	if len(dearer) == 0 {
		return correction{}, false
	}
	target, cost := dearer[len(dearer)-1], supportedCost
	if named := findNamedItems(current.description, dearer); len(named) > 0 && !isDoubtful(named[len(named)-1]) {
		target = named[len(named)-1]
	} else if !resemblesDiscount(current, target) {
		cost = reinterpretationCost
	}
	apply := func() {
		for index := range b.discounts {
			if b.discounts[index].target == current {
				b.discounts[index].target = target
			}
		}
		b.discounts = append(b.discounts, discount{amount: current.price, target: target})
		current.price, target.isPriceUncertain = 0, target.isPriceUncertain || cost > supportedCost
	}
	return correction{change: -2 * current.price, cost: cost, subject: current, apply: apply}, cost == supportedCost || isDoubtful(current)
}

// resemblesDiscount reports whether current is indented under target, or states the rate or the price
// that it would leave if it were subtracted from target.
func resemblesDiscount(current, target *item) bool {
	return (current.indent >= target.indent+minIndent && current.match.NeedsReview) ||
		isRateOf(current.rawText, current.price, target.price) || current.regularPrice == target.price-current.price
}
