package receiptparser

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
)

// discountClass groups the discounts that a till treats alike: it subtracts all of a class or none.
type discountClass int

const (
	// classSigned has a minus sign.
	classSigned discountClass = iota
	// classCoupon has no sign and the label of a deduction, such as "coupon" or "offer".
	classCoupon
	// classSaving has no sign and the label "saving", which many tills print for information.
	classSaving
	// classNotice says "you saved", or has a label that the receipt shows to be for information.
	classNotice
	// classSummary stands among the totals, where it may only repeat the discounts above.
	classSummary
	// classRemainder is what the summary's savings exceed the signed discounts by, when one is illegible.
	classRemainder
	discountClassCount
)

// discount is an amount that may have to be subtracted.
type discount struct {
	// amount is 0 when it is not legible.
	amount money
	class  discountClass
	// target is nil for a discount on the whole basket.
	target *item
	// text is the row without its amount.
	text string
	// isDetached is true when the discount's position says nothing about its items.
	isDetached bool
	// isShare is true for a part of a printed saving, which the total cannot correct on its own.
	isShare bool
	// rowIndex is its index among the purchase entries, unless it is detached.
	rowIndex int
}

// canBelongTo reports whether set includes the discount's target, if it has one.
func (d discount) canBelongTo(set []*item) bool {
	return d.target == nil || slices.Contains(set, d.target)
}

var (
	// isBasketLabel matches a discount that is shared by several different products.
	isBasketLabel = matchPart(`mealdeal basket order spend staff colleague employee senior voucher transaction entire
		bag(refund|credit|reuse) (own|reusable)bag deposit (bottle|container|can)(return|refund) redeem redemption`)
	// minSpendTerms matches "$5 off $25".
	minSpendTerms = regexp.MustCompile(`(?i)(?:^|[^\d.])\d{1,2} ?off ?\D?\d{2,3}(?:$|[^\d.a-z])`)
	isSavingLabel = matchPart(`saving save`)
)

// collectDiscounts returns the discounts among the purchases and those before the payment.
func collectDiscounts(parts sections, items []*item) []discount {
	products := slices.DeleteFunc(slices.Clone(items), isFee)
	itemDiscounts, summaryDiscounts := collectItemDiscounts(parts, products), collectSummaryDiscounts(parts.summary, products)
	markIncludedSavings(itemDiscounts)
	discounts := slices.Concat(itemDiscounts, summaryDiscounts)
	signedSum := sumDiscounts(slices.DeleteFunc(itemDiscounts, func(d discount) bool { return d.class != classSigned }))
	savings := sumDiscounts(summaryDiscounts)
	if index := slices.IndexFunc(parts.purchases, func(e entry) bool { return e.kind == kindSavingsTotal }); index >= 0 && savings == 0 {
		savings = parts.purchases[index].amount.abs()
	} else if signedSum == 0 {
		return discounts
	}
	if remainder := savings - signedSum; remainder > 0 {
		discounts = append(discounts, discount{amount: remainder, class: classRemainder})
	}
	return discounts
}

func sumDiscounts(discounts []discount) money {
	var sum money
	for _, d := range discounts {
		sum += d.amount
	}
	return sum
}

func collectItemDiscounts(parts sections, items []*item) []discount {
	purchases, schemeWords := parts.purchases, findSchemeWords(parts, items)
	listStart := findDiscountList(purchases, items)
	var discounts []discount
	for index, e := range purchases {
		above, _ := findNeighbours(items, index)
		if e.kind == kindNetPrice && above != nil && e.amount > 0 && e.amount < above.price {
			// The restated price replaces the item's discount rows, one of which may be misread.
			discounts = slices.DeleteFunc(discounts, func(d discount) bool { return d.target == above })
			discounts = append(discounts, discount{amount: above.price - e.amount, class: classSigned, target: above})
		}
		if (e.kind != kindDiscount && e.kind != kindSavingNotice) || (above == nil && e.amount >= 0) {
			continue
		}
		found := discount{amount: e.amount.abs(), text: e.body, isDetached: index >= listStart, rowIndex: index}
		if found.isDetached {
			above = nil
		}
		if !isForBasket(purchases, index) {
			e.description = strings.Join(slices.DeleteFunc(listWords(e.description), func(word string) bool { return schemeWords[word] }), " ")
			found.target = cmp.Or(findDiscountedItem(e, items, above), above)
		}
		found.class = classifyDiscount(e, found.target, purchases)
		if found.isDetached && slices.ContainsFunc(discounts, func(d discount) bool { return !d.isDetached && d.amount > 0 }) && found.target == nil {
			found.class = classSummary
		}
		discounts = append(discounts, found)
	}
	return discounts
}

// isForBasket reports whether the discount at index belongs to no single product. One that has no words
// takes those of the row above it.
func isForBasket(purchases []entry, index int) bool {
	label := purchases[index].body
	if !hasDescription(label) && index > 0 && purchases[index-1].amount == 0 {
		label = purchases[index-1].body
	}
	return isBasketLabel(createLabel(label)) || minSpendTerms.MatchString(label)
}

// findDiscountList returns the index from which discounts are listed together after the last item, where
// their position says nothing about the item that they belong to, or len(purchases). Such a list has a
// heading, or holds all the discounts of the receipt, or repeats the sum of the others.
func findDiscountList(purchases []entry, items []*item) int {
	const minItemCount, minRowCount = 3, 2
	if len(items) < minItemCount {
		return len(purchases)
	}
	end := items[len(items)-1].last + 1
	var sum money
	count := 0
	for index, e := range purchases {
		if !isDiscount(e) {
			continue
		}
		isHeading := e.amount == 0 && slices.ContainsFunc(purchases[index+1:], isDiscount)
		isWholeList := count == 0 && countMatches(purchases[index:], isDiscount) >= minRowCount
		if index >= end && (isHeading || isWholeList || (count >= minRowCount && e.amount.abs() == sum)) {
			return index
		}
		sum, count = sum+e.amount.abs(), count+1
	}
	return len(purchases)
}

func collectSummaryDiscounts(summary []entry, items []*item) []discount {
	var discounts []discount
	if tenderIndex := slices.IndexFunc(summary, isTender); tenderIndex >= 0 {
		summary = summary[:tenderIndex]
	}
	for index, e := range summary {
		precedesTotal := slices.ContainsFunc(summary[index:], isTotal)
		// An unsigned coupon after the final total is a means of payment.
		if e.amount == 0 || (e.amount > 0 && slices.ContainsFunc(summary[:index], isTotal) && !precedesTotal) {
			continue
		}
		found := discount{amount: e.amount.abs(), class: classSummary, text: e.body, isDetached: true}
		isRepeated := slices.ContainsFunc(discounts, func(d discount) bool { return d.target == nil && d.amount == found.amount })
		if e.kind == kindDiscount {
			found.target = findDiscountedItem(e, items, nil)
		}
		if (e.kind == kindDiscount && (!isRepeated || found.target != nil)) || (e.kind == kindSavingsTotal && precedesTotal && len(discounts) == 0) {
			discounts = append(discounts, found)
		}
	}
	return discounts
}

// classifyDiscount treats an unsigned discount as signed when a row with the same label has a sign,
// because a minus is the character that the recogniser misses most. target may be nil.
func classifyDiscount(e entry, target *item, entries []entry) discountClass {
	hasSignedTwin := slices.ContainsFunc(entries, func(other entry) bool { return other.amount < 0 && haveSameLabel(other.body, e.body) })
	switch {
	case e.kind == kindSavingNotice:
		return classNotice
	case hasSignedTwin || couponCodes.MatchString(e.body):
		return classSigned
	case isSavingLabel(createLabel(e.body)) || (target != nil && e.amount > target.price):
		return classSaving
	default:
		return classCoupon
	}
}

func haveSameLabel(first, second string) bool {
	return first == second || areSimilarLabels(createLabel(first), createLabel(second))
}

func areSimilarLabels(first, second string) bool {
	const minSimilarity = 0.75
	return computeSimilarity(first, second) >= minSimilarity
}

// markIncludedSavings finds the discounts that lead from an item's regular price to its printed price.
// They are for information, and so are those with the same label under an item with no regular price.
func markIncludedSavings(discounts []discount) {
	sums := make(map[*item]money)
	for _, d := range discounts {
		sums[d.target] += d.amount
	}
	isIncluded := func(d discount) bool {
		if d.target == nil || d.amount == 0 {
			return false
		}
		reduction := d.target.regularPrice - d.target.price
		return reduction == d.amount || reduction == sums[d.target]
	}
	for index, d := range discounts {
		if isIncluded(d) || slices.ContainsFunc(discounts, func(other discount) bool { return isIncluded(other) && haveSameLabel(other.text, d.text) }) {
			discounts[index].class = classNotice
		}
	}
}

// applyDiscounts returns the net price of each item, and the sum of the discounts that no item can take.
func applyDiscounts(items []*item, discounts []discount) (netPrices map[*item]money, basketDiscount money) {
	netPrices = make(map[*item]money, len(items))
	for _, current := range items {
		netPrices[current] = current.price
	}
	for _, d := range discounts {
		if netPrices[d.target] >= d.amount {
			netPrices[d.target] -= d.amount
		} else {
			basketDiscount += d.amount
		}
	}
	return netPrices, basketDiscount
}
