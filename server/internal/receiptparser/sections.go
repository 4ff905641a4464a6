package receiptparser

import "slices"

// sections divides the entries of a receipt by their role.
type sections struct {
	// header runs to the first priced row, so its last rows can also be among the purchases.
	header    []entry
	purchases []entry
	// summary runs from the first total after the last purchase to the end of the receipt.
	summary []entry
}

// foodPredicate reports whether a description certainly names a food.
type foodPredicate func(description string) bool

// splitSections finds the purchases. A receipt can have other blocks of amounts before and after them,
// such as a card slip or a tax table, so the block with the most foods and items is taken.
func splitSections(entries []entry, isFood foodPredicate) sections {
	const foodWeight = 5
	best, bestScore := sections{header: entries}, 0
	for offset := 0; slices.ContainsFunc(entries[offset:], isPurchase); {
		firstPriced := offset + slices.IndexFunc(entries[offset:], isPurchase)
		if isInHeader(entries[firstPriced:], isFood) {
			offset = firstPriced + 1
			continue
		}
		start, end := findFirstPurchaseRow(entries, firstPriced), findPurchasesEnd(entries, firstPriced, isFood)
		if score := foodWeight*countFoods(entries[start:end], isFood) + countPurchases(entries[start:end]); score > bestScore {
			best, bestScore = sections{header: entries[:firstPriced], purchases: entries[start:end], summary: entries[end:]}, score
		}
		offset = end
	}
	reclassifyBySize(best.summary, sumPurchases(best.purchases))
	return best
}

// isInHeader reports whether the first of entries, which has an amount, is an advertisement or a
// reference number: it names no food, and several rows with a note among them precede the next amount.
func isInHeader(entries []entry, isFood foodPredicate) bool {
	const minRowCount = 4
	rowCount := slices.IndexFunc(entries[1:], func(e entry) bool { return e.amount != 0 })
	return rowCount >= minRowCount && isPurchase(entries[1+rowCount]) && !isFood(entries[0].description) &&
		slices.ContainsFunc(entries[1:1+rowCount], func(e entry) bool { return e.kind == kindNote })
}

// findPurchasesEnd returns the index after the last purchase of the block that starts at firstPriced.
// Where purchases continue after a summary row, that row is reclassified.
func findPurchasesEnd(entries []entry, firstPriced int, isFood foodPredicate) int {
	markUnlabelledTotal(entries[firstPriced:], isFood)
	end := findSummary(entries, firstPriced)
	markListedDiscounts(entries[end:])
	for hasResumed := false; ; hasResumed = true {
		resumed := findResumedPurchase(entries, end, hasResumed, isFood)
		if resumed < 0 {
			return end
		}
		for index := end; index < resumed; index++ {
			// A payment or a rate before any real total is a product with such a name: "Card" or "Total 0%".
			e := &entries[index]
			if (isTender(*e) || (isTotal(*e) && taxRate.MatchString(e.body))) && e.amount > 0 && e.amount < sumPurchases(entries[firstPriced:resumed]) {
				e.kind = kindItem
			} else if e.kind.isSummary() || e.kind == kindDiscount {
				e.kind = kindNote
			}
		}
		end = findSummary(entries, resumed)
	}
}

func isPurchase(e entry) bool {
	return e.kind == kindItem || isDetachedAmount(e)
}

func isDiscount(e entry) bool {
	return e.kind == kindDiscount
}

func isTender(e entry) bool {
	return e.kind == kindPayment || e.kind == kindChange
}

// findFirstPurchaseRow steps back from the first priced row over the rows that can belong to its product.
func findFirstPurchaseRow(entries []entry, firstPriced int) int {
	const maxRowCount = 4
	start := firstPriced
	for start > 0 && firstPriced-start < maxRowCount {
		previous := entries[start-1]
		if (previous.kind != kindText && previous.kind != kindHeader && !isAnnotation(previous)) || containsDateOrTime(previous.text) {
			break
		}
		start--
		if previous.kind == kindHeader {
			break
		}
	}
	return start
}

// findSummary returns the index of the first summary row from start on, or len(entries).
func findSummary(entries []entry, start int) int {
	for index := start; index < len(entries); index++ {
		e := entries[index]
		isTotal := e.kind == kindTotal || e.kind == kindSubtotal
		// A total with no amount near it is a column heading or a stray word.
		hasAmountBelow := index+1 < len(entries) && entries[index+1].kind != kindItem && entries[index+1].amount != 0
		if e.kind.isSummary() && (e.amount != 0 || (isTotal && hasAmountBelow)) {
			return index
		}
	}
	return len(entries)
}

// findResumedPurchase returns the index of the first purchase after the summary rows at start, or -1.
// A run of items resumes the purchases when it raises one total to the next, names a food, or follows
// another interim total. Nothing resumes them once a total has been paid.
func findResumedPurchase(entries []entry, start int, hasResumed bool, isFood foodPredicate) int {
	hasTotal := false
	for index := start; index < len(entries); index++ {
		e := entries[index]
		hasTotal = hasTotal || e.kind == kindTotal || e.kind == kindSubtotal
		if hasTotal && isTender(e) {
			break
		}
		if !isPurchase(e) {
			continue
		}
		end := findSummary(entries, index)
		first := max(start+1, findFirstPurchaseRow(entries, index))
		repeatsTotal := slices.ContainsFunc(entries[start:index], func(total entry) bool { return total.amount == e.amount })
		raisesTotal := end < len(entries) && slices.ContainsFunc(entries[start:index], func(total entry) bool {
			return total.kind == entries[end].kind && total.amount > 0 && total.amount+sumPurchases(entries[first:end]) == entries[end].amount
		})
		isTax := taxRate.MatchString(e.body) && !isFood(e.description)
		if !isTax && (raisesTotal || (!repeatsTotal && (hasResumed || countFoods(entries[first:end], isFood) > 0))) {
			return first
		}
		index = end - 1
	}
	return -1
}

func countPurchases(entries []entry) int {
	return countMatches(entries, isPurchase)
}

// countFoods counts the rows that name a food and are priced, on the row itself or on one of the next two.
func countFoods(entries []entry, isFood foodPredicate) int {
	count := 0
	for index, e := range entries {
		isPricedBelow := e.kind == kindText && slices.ContainsFunc(entries[index+1:min(index+3, len(entries))], isDetachedAmount)
		if (e.kind == kindItem || isPricedBelow) && isFood(e.description) {
			count++
		}
	}
	return count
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
