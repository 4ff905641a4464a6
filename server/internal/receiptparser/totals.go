package receiptparser

import (
	"cmp"
	"slices"
)

// totals holds the amounts of the summary. An amount that is not printed is 0.
type totals struct {
	subtotal, tax, rounding money
	// fees is the sum of the charges after the subtotal, such as delivery.
	fees money
	// laterTax is the tax that is printed only after the total, which some tills add to the prices even so.
	laterTax money
	// savings is the first discount printed between the subtotal and the total.
	savings money
	// labelled lists the amounts labelled as a total, paid those tendered less any change, and unlabelled
	// those whose label is unknown or illegible.
	labelled, paid, unlabelled []money
}

// readTotals reads the summary. Some tills print the total only above the items, on a card slip.
func readTotals(parts sections) totals {
	found := readSummary(parts.summary)
	if len(found.labelled) == 0 && len(found.paid) == 0 {
		found.labelled = readSummary(parts.header).labelled
	}
	return found
}

func readSummary(summary []entry) totals {
	var found totals
	var taxes []money
	var change money
	lastTotalIndex := 0
	isTaxed := false
	for index, e := range summary {
		amount := e.amount
		// Large print can put a label and its amount on separate rows.
		if next := index + 1; amount == 0 && e.kind != kindTax && e.kind.isSummary() && next < len(summary) && summary[next].kind == kindDetail {
			amount = summary[next].amount
		}
		// A total that is adjusted to give another amount is a subtotal.
		isAdjustedTotal := len(found.labelled) == 1 && len(found.paid) == 0 && amount > 0 &&
			isAdjustedBy(amount-found.labelled[0], summary[min(lastTotalIndex+1, index):index])
		switch {
		case amount == 0 && e.kind == kindTotal && e.garbledAmount > 0:
			found.unlabelled = append(found.unlabelled, e.garbledAmount)
		case amount == 0:
		case e.kind == kindTotal && len(found.labelled) > 0 && len(found.paid) > 0 && amount == found.labelled[0]-sumAmounts(found.paid):
			// This is what remains after a part payment.
		case e.kind == kindSubtotal && found.subtotal == 0:
			found.subtotal = amount
		case e.kind == kindTotal || e.kind == kindSubtotal || (e.kind == kindItem && isAdjustedTotal && amount == found.labelled[0]+sumTaxes(taxes)):
			if isAdjustedTotal {
				found.subtotal, found.labelled, isTaxed = cmp.Or(found.subtotal, found.labelled[0]), nil, false
			}
			found.labelled, lastTotalIndex = append(found.labelled, amount.abs()), index
		case e.kind == kindTax || (e.kind == kindItem && taxRate.MatchString(e.body)):
			taxes = append(taxes, amount)
		case e.kind == kindDiscount || (e.kind == kindSavingsTotal && len(found.paid) == 0 && slices.ContainsFunc(summary[index:], isTotal)):
			found.savings = cmp.Or(found.savings, amount.abs())
		case e.kind == kindRounding:
			found.rounding = amount
		case e.kind == kindPayment:
			found.paid = append(found.paid, amount.abs())
		case e.kind == kindChange:
			change = amount.abs()
		case e.kind == kindItem && len(found.labelled)+len(found.paid) == 0 && isFeeLabel(createLabel(e.body)):
			found.fees += amount
		case isPurchase(e):
			found.unlabelled = append(found.unlabelled, amount)
		}
		// The taxes after the total are a breakdown of what it includes.
		if !isTaxed {
			found.tax = sumTaxes(taxes)
			isTaxed = e.kind == kindTotal
		}
	}
	if found.tax == 0 {
		found.laterTax = sumTaxes(taxes)
	}
	for index := range found.paid {
		found.paid[index] -= change
	}
	return found
}

func isTotal(e entry) bool {
	return e.kind == kindTotal
}

// isAdjustedBy reports whether some of the amounts of entries add up to difference, which is not 0. Tax is
// added and savings are subtracted. Any other amount may have lost its sign.
func isAdjustedBy(difference money, entries []entry) bool {
	const maxAmountCount = 6
	sums := []money{0}
	entries = slices.DeleteFunc(slices.Clone(entries), func(e entry) bool { return e.amount == 0 })
	for _, e := range entries[:min(len(entries), maxAmountCount)] {
		for _, sum := range sums {
			if e.kind != kindTax {
				sums = append(sums, sum-e.amount.abs())
			}
			if e.kind != kindDiscount && e.kind != kindSavingsTotal {
				sums = append(sums, sum+e.amount.abs())
			}
		}
	}
	return difference != 0 && slices.Contains(sums, difference)
}

func sumAmounts(amounts []money) money {
	var sum money
	for _, amount := range amounts {
		sum += amount
	}
	return sum
}

// sumTaxes adds the tax rows, except one that is itself the sum of those before it.
func sumTaxes(taxes []money) money {
	var sum money
	for _, tax := range taxes {
		if tax != sum {
			sum += tax
		}
	}
	return sum
}

// listFinalSums returns the values that the lines can add up to after all savings, the most reliable
// first. Tax is added to the prices in some countries and included in them in others.
func (t totals) listFinalSums() []money {
	var sums []money
	// A subtotal that is reduced further says less than the total.
	if len(t.labelled) == 0 || (t.savings == 0 && t.labelled[0] >= t.subtotal+t.rounding) {
		sums = append(sums, t.subtotal-t.savings)
	}
	finalAmounts := t.labelled[:min(len(t.labelled), 2)]
	// Payments that differ are each a part of the total.
	if len(t.paid) > 0 && slices.Min(t.paid) == slices.Max(t.paid) {
		finalAmounts = slices.Concat(finalAmounts, t.paid[:1])
	}
	for _, total := range finalAmounts {
		sums = append(sums, total-t.tax, total, total-t.tax-t.fees-t.rounding)
	}
	if len(t.labelled) > 0 && t.subtotal == 0 {
		sums = append(sums, t.labelled[0]-t.laterTax)
	}
	return slices.DeleteFunc(sums, func(sum money) bool { return sum <= 0 })
}

// chooseTotal returns the amount due that has the most evidence, or 0. lineSum is the net sum of the lines.
func (t totals) chooseTotal(lineSum money) money {
	votes := make(map[money]int)
	for index, total := range t.labelled {
		votes[total] += 2
		if index == 0 {
			votes[total]++
		}
	}
	for _, paid := range t.paid {
		votes[paid] += 2
	}
	if len(t.paid) > 1 {
		votes[sumAmounts(t.paid)]++
	}
	for _, amount := range t.unlabelled {
		votes[amount]++
	}
	additions := t.tax + t.fees + t.rounding
	computed := t.subtotal + additions
	// The savings are either a recap or a further deduction. A printed amount shows which.
	if slices.Contains(slices.Concat(t.labelled, t.paid), computed-t.savings) {
		computed -= t.savings
	}
	// A sum that is printed nowhere omits any unknown charge, so it can only correct a misread total.
	isPrinted := votes[computed] > 0
	if t.subtotal > 0 && (isPrinted || len(t.labelled) == 0 || slices.Contains(listMisreadNumbers(t.labelled[0]), computed)) {
		votes[computed]++
	}
	var best money
	bestScore := 0
	for _, candidate := range slices.Concat(t.labelled, t.paid, []money{computed}, t.unlabelled) {
		score := votes[candidate]
		if candidate == lineSum+additions || candidate == lineSum+additions-t.rounding || (candidate == lineSum+t.rounding && t.subtotal == 0) {
			score += 3
		}
		if candidate > 0 && votes[candidate] > 0 && score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}
