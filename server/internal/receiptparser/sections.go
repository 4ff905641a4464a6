package receiptparser

import "slices"

// sections divides the entries of a receipt by their role.
type sections struct {
	header    []entry
	purchases []entry
	// summary runs from the first total after the last purchase to the end of the receipt.
	summary []entry
}

// foodPredicate reports whether a description certainly names a food.
type foodPredicate func(description string) bool

// splitSections finds the purchases. They can continue after an interim total, but not after a payment.
func splitSections(entries []entry, isFood foodPredicate) sections {
	firstPriced := slices.IndexFunc(entries, isPurchase)
	if firstPriced < 0 {
		return sections{header: entries}
	}
	markUnlabelledTotal(entries[firstPriced:], isFood)
	end := findSummary(entries, firstPriced)
	for {
		resumed := findResumedPurchase(entries, end, isFood)
		if resumed < 0 {
			break
		}
		for index := end; index < resumed; index++ {
			entries[index].kind = kindNote
		}
		end = findSummary(entries, resumed)
	}
	start := findFirstPurchaseRow(entries, firstPriced)
	return sections{header: entries[:start], purchases: entries[start:end], summary: entries[end:]}
}

func isPurchase(e entry) bool {
	return e.kind == kindItem || (e.kind == kindDetail && e.amount > 0)
}

// findFirstPurchaseRow steps back from the first priced row over the rows that can belong to its product.
func findFirstPurchaseRow(entries []entry, firstPriced int) int {
	const maxRowCount = 3
	start := firstPriced
	for start > 0 && firstPriced-start < maxRowCount {
		previous := entries[start-1]
		if (previous.kind != kindText && previous.kind != kindDetail) || containsDateOrTime(previous.text) {
			break
		}
		start--
	}
	return start
}

// findSummary returns the index of the first summary row from start on, or len(entries).
func findSummary(entries []entry, start int) int {
	for index := start; index < len(entries); index++ {
		e := entries[index]
		isTotal := e.kind == kindTotal || e.kind == kindSubtotal
		if isTotal || (e.kind.isSummary() && e.amount != 0) {
			return index
		}
	}
	return len(entries)
}

// findResumedPurchase returns the index of the first purchase after the interim total at start, or -1.
// A run of items resumes the purchases when one is a food or when they raise one total to the next.
func findResumedPurchase(entries []entry, start int, isFood foodPredicate) int {
	for index := start; index < len(entries); index++ {
		e := entries[index]
		if e.kind == kindPayment || e.kind == kindChange {
			break
		}
		if e.kind != kindItem {
			continue
		}
		end := findSummary(entries, index)
		run := entries[index:end]
		repeatsTotal := slices.ContainsFunc(entries[start:index], func(total entry) bool { return total.amount == e.amount })
		raisesTotal := end < len(entries) && slices.ContainsFunc(entries[start:index], func(total entry) bool {
			return total.kind == entries[end].kind && total.amount+sumPurchases(run) == entries[end].amount
		})
		if raisesTotal || (!repeatsTotal && containsFood(run, isFood)) {
			return index
		}
		index = end - 1
	}
	return -1
}

// markUnlabelledTotal recognises a total whose label is illegible or in an unknown language: it equals
// the sum of the rows above it, and no food follows it.
func markUnlabelledTotal(entries []entry, isFood foodPredicate) {
	const minPurchaseCount = 2
	end := findSummary(entries, 0)
	purchaseCount := 0
	for index, e := range entries[:end] {
		if !isPurchase(e) {
			continue
		}
		isSum := purchaseCount >= minPurchaseCount && e.measure == nil && e.amount == sumPurchases(entries[:index])
		isCountedInTotal := end < len(entries) && entries[end].amount == sumPurchases(entries[:end])
		if isSum && !isCountedInTotal && !containsFood(entries[index:end], isFood) {
			entries[index].kind = kindTotal
			return
		}
		purchaseCount++
	}
}

func containsFood(entries []entry, isFood foodPredicate) bool {
	return slices.ContainsFunc(entries, func(e entry) bool { return e.kind == kindItem && isFood(e.description) })
}

// sumPurchases adds the prices and the negative amounts of entries.
func sumPurchases(entries []entry) money {
	var sum money
	for _, e := range entries {
		if isPurchase(e) || (e.kind == kindDiscount && e.amount < 0) {
			sum += e.amount
		}
	}
	return sum
}
