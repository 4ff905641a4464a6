package receiptparser

import "slices"

// totals holds the amounts of the summary. An amount that is not printed is 0.
type totals struct {
	subtotal, tax, rounding money
	// labelled lists the amounts labelled as a total, and paid those tendered less any change.
	labelled, paid []money
}

func readTotals(summary []entry) totals {
	var found totals
	var taxes []money
	var change money
	for index, e := range summary {
		amount := e.amount
		// Large print can put a label and its amount on separate rows.
		if next := index + 1; amount == 0 && e.kind != kindTax && next < len(summary) && summary[next].kind == kindDetail {
			amount = summary[next].amount
		}
		isTax := e.kind == kindTax || (e.kind == kindItem && taxRate.MatchString(e.body))
		switch {
		case amount == 0:
		case e.kind == kindSubtotal && found.subtotal == 0:
			found.subtotal = amount
		case e.kind == kindTotal || e.kind == kindSubtotal:
			found.labelled = append(found.labelled, amount.abs())
		case isTax && len(found.labelled) == 0:
			taxes = append(taxes, amount)
		case e.kind == kindRounding:
			found.rounding = amount
		case e.kind == kindPayment:
			found.paid = append(found.paid, amount.abs())
		case e.kind == kindChange:
			change = amount.abs()
		}
	}
	for index := range found.paid {
		found.paid[index] -= change
	}
	found.tax = sumTaxes(taxes)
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

// listExpectedSums returns the values that the lines can add up to, the most reliable first. Tax is
// added to the prices in some countries and included in them in others.
func (t totals) listExpectedSums() []money {
	sums := []money{t.subtotal}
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
	if t.subtotal > 0 {
		votes[t.subtotal+t.tax+t.rounding]++
	}
	var best money
	bestScore := 0
	for _, candidate := range slices.Concat(t.labelled, t.paid, []money{t.subtotal + t.tax + t.rounding, t.subtotal}) {
		score := votes[candidate]
		if candidate == lineSum+t.tax+t.rounding || (candidate == lineSum+t.rounding && t.subtotal != lineSum) {
			score += 3
		}
		isPrinted := t.subtotal > 0 || slices.Contains(t.labelled, candidate) || slices.Contains(t.paid, candidate)
		if candidate > 0 && isPrinted && score > bestScore {
			best, bestScore = candidate, score
		}
	}
	return best
}
