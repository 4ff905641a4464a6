package receiptparser

import (
	"slices"
	"strings"
)

var isItemCountLabel = matchPart(`item qty`)

// startsLikeTotal matches a label that no rule knows in full, and some products' names.
var startsLikeTotal = matchPart(`^(|sub|grand|net|item|items)total ^balance`)

// markUnlabelledTotal recognises a total whose label is illegible, unusual or in an unknown language. It
// equals the sum of the rows above it, or is near that sum and starts like a total. Unless it is the exact
// sum of many rows, neither a food nor a much larger total may follow it.
func markUnlabelledTotal(entries []entry, isFood foodPredicate) {
	const minPurchaseCount, minCertainCount, maxLaterAmountCount = 2, 5, 6
	end := findSummary(entries, 0)
	for index, e := range entries[:end] {
		if (!isPurchase(e) && e.kind != kindNote) || e.hasUnitPrice() || countPurchases(entries[:index]) < minPurchaseCount {
			continue
		}
		sum := sumPurchases(entries[:index])
		isNearSum := e.kind == kindItem && 4*(e.amount-sum).abs() <= sum && startsLikeTotal(createLabel(e.body))
		// A subtotal can precede the savings that the items already show.
		isExactSum := e.amount == sum || e.amount == sumPurchases(slices.DeleteFunc(slices.Clone(entries[:index]), isDiscount))
		if !isExactSum && !isNearSum {
			continue
		}
		hasLargerTotal := slices.ContainsFunc(entries[end:], func(later entry) bool {
			return (later.kind == kindTotal || later.kind == kindSubtotal) && 2*later.amount >= 3*e.amount
		})
		// A later amount above the total is cash tendered, whatever its label resembles.
		later := slices.DeleteFunc(slices.Clone(entries[index:end]), func(other entry) bool { return other.amount > e.amount })
		isInterim := isExactSum && countPurchases(entries[:index]) >= minCertainCount && !isFood(e.description)
		if isInterim || (!hasLargerTotal && countPurchases(entries[index+1:end]) <= maxLaterAmountCount && countFoods(later, isFood) == 0) {
			entries[index].kind = kindTotal
			return
		}
	}
}

// markListedDiscounts restores the minus sign of each row that stands in a list of discounts before the total.
func markListedDiscounts(summary []entry) {
	for index := 1; index+1 < len(summary) && summary[index].kind != kindTotal; index++ {
		e, next := &summary[index], summary[index+1].kind
		isListed := summary[index-1].kind == kindDiscount && (next == kindDiscount || next == kindSavingsTotal || (next == kindTotal && summary[index-1].amount == 0))
		if e.kind == kindItem && isListed {
			e.kind, e.amount = kindDiscount, -e.amount
		}
	}
}

// reclassifyBySize changes the kind of each summary row whose amount is too large or too small for it.
// "Total incl. GST" is the total on one receipt and the tax on another, "Taxable" can give the amount that
// is taxed, and "Total items" can give either their price or their number.
func reclassifyBySize(summary []entry, purchaseSum money) {
	for index, e := range summary {
		isTooLarge := (e.kind == kindTax || e.kind == kindRounding) && 2*e.amount > purchaseSum
		isItemCount := e.kind == kindTotal && 4*e.amount < purchaseSum && isItemCountLabel(createLabel(e.body)) && !strings.ContainsAny(e.body, "123456789")
		switch {
		case isTooLarge && (e.kind == kindRounding || startsLikeTotal(createLabel(e.body))):
			summary[index].kind = kindTotal
		case isTooLarge || isItemCount:
			summary[index].kind = kindNote
		}
	}
}
