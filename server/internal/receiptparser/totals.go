package receiptparser

import (
	"cmp"
	"slices"
)

// totals holds the amounts of the summary. An amount that is not printed is 0.
type totals struct {
	subtotal, tax, rounding money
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
	// adjustment is the sum of the taxes, discounts and rounding since the last total.
	var adjustment, change money
	isTaxed := false
	for index, e := range summary {
		amount := e.amount
		// Large print can put a label and its amount on separate rows.
		if next := index + 1; amount == 0 && e.kind != kindTax && e.kind.isSummary() && next < len(summary) && summary[next].kind == kindDetail {
			amount = summary[next].amount
		}
		switch {
		case amount == 0:
		case e.kind == kindSubtotal && found.subtotal == 0:
			found.subtotal = amount
		case e.kind == kindTotal || e.kind == kindSubtotal:
			// A total that is adjusted to give another is a subtotal.
			if len(found.labelled) == 1 && len(found.paid) == 0 && adjustment != 0 && found.labelled[0]+adjustment == amount {
				found.subtotal, found.labelled, isTaxed = cmp.Or(found.subtotal, found.labelled[0]), nil, false
			}
			found.labelled, adjustment = append(found.labelled, amount.abs()), 0
		case e.kind == kindTax || (e.kind == kindItem && taxRate.MatchString(e.body)):
			taxes, adjustment = append(taxes, amount), adjustment+amount
		case e.kind == kindDiscount:
			found.savings, adjustment = cmp.Or(found.savings, amount.abs()), adjustment-amount.abs()
		case e.kind == kindRounding:
			found.rounding, adjustment = amount, adjustment+amount
		case e.kind == kindPayment:
			found.paid = append(found.paid, amount.abs())
		case e.kind == kindChange:
			change = amount.abs()
		case isPurchase(e):
			found.unlabelled = append(found.unlabelled, amount)
		}
		// The taxes after the total are a breakdown of what it includes.
		if !isTaxed {
			found.tax = sumTaxes(taxes)
			isTaxed = e.kind == kindTotal
		}
	}
	for index := range found.paid {
		found.paid[index] -= change
	}
	return found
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
	sums := []money{t.subtotal - t.savings}
	if len(t.labelled) > 0 && t.labelled[0] < t.subtotal+t.rounding && t.savings == 0 {
		sums = nil
	}
	for _, total := range slices.Concat(t.labelled[:min(len(t.labelled), 2)], t.paid[:min(len(t.paid), 1)]) {
		sums = append(sums, total-t.tax, total, total-t.tax-t.rounding)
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
	for _, amount := range t.unlabelled {
		votes[amount]++
	}
	computed := t.subtotal + t.tax + t.rounding
	// The savings are either a recap or a further deduction. A printed amount shows which.
	if slices.Contains(slices.Concat(t.labelled, t.paid), computed-t.savings) {
		computed -= t.savings
	}
	if t.subtotal > 0 {
		votes[computed]++
	}
	var best money
	bestScore := 0
	for _, candidate := range slices.Concat(t.labelled, t.paid, []money{computed}, t.unlabelled) {
		score := votes[candidate]
		if candidate == lineSum+t.tax+t.rounding || (candidate == lineSum+t.rounding && t.subtotal == 0) {
			score += 3
		}
		if candidate > 0 && votes[candidate] > 0 && score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}
