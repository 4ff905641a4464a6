package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

// discountClass groups the discounts that a till treats alike: it subtracts all of a class or none.
type discountClass int

const (
	// classSigned has a minus sign.
	classSigned discountClass = iota
	// classUnsigned has a discount's label and no sign.
	classUnsigned
	// classNotice says "you saved".
	classNotice
	// classSummary stands among the totals, where it may only repeat the discounts above.
	classSummary
	// classRemainder is what the summary's savings exceed the signed discounts by, when one is illegible.
	classRemainder
	discountClassCount
)

// discount is an amount that may have to be subtracted.
type discount struct {
	amount money
	class  discountClass
	// target is nil for a discount on the whole basket.
	target *item
	// detachedText is the text of a discount whose position says nothing about its items, and "" otherwise.
	detachedText string
}

// offerWords are the words of an offer that name no product.
var offerWords = createSet("for any buy get price each")

var codeDigits = regexp.MustCompile(`\d{4,}`)

// basketLabel matches a discount that is shared by several different products.
var basketLabel = regexp.MustCompile(`mealdeal|basket|order|spend|staff|colleague|employee|senior|voucher|transaction|entire`)

// removeVoidedItems removes each item that a later row cancels, and marks that row as a note.
func removeVoidedItems(entries []entry, items []*item) []*item {
	const minSimilarity = 0.75
	for index, e := range entries {
		isAnnounced := e.kind == kindVoid || (index > 0 && entries[index-1].kind == kindVoid && entries[index-1].amount == 0)
		if e.amount == 0 || (!isAnnounced && e.amount > 0) {
			continue
		}
		for _, original := range slices.Backward(items) {
			isSameProduct := computeSimilarity(original.description, e.description) >= minSimilarity
			if original.last < index && original.price == e.amount.abs() && (isSameProduct || (isAnnounced && e.kind != kindItem)) {
				items = slices.DeleteFunc(items, func(candidate *item) bool { return candidate == original || candidate.first == index })
				entries[index].kind = kindNote
				break
			}
		}
	}
	return items
}

// collectDiscounts returns the discounts among the purchases and those before the payment.
func collectDiscounts(parts sections, items []*item) []discount {
	priced := slices.DeleteFunc(slices.Clone(items), func(candidate *item) bool { return isUnpriced(candidate) || isFee(candidate) })
	itemDiscounts, summaryDiscounts := collectItemDiscounts(parts.purchases, priced), collectSummaryDiscounts(parts.summary, priced)
	discounts := slices.Concat(itemDiscounts, summaryDiscounts)
	signedSum := sumDiscounts(slices.DeleteFunc(itemDiscounts, func(d discount) bool { return d.class != classSigned }))
	if remainder := sumDiscounts(summaryDiscounts) - signedSum; signedSum > 0 && remainder > 0 {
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

func collectItemDiscounts(purchases []entry, priced []*item) []discount {
	areListedAtEnd := areDiscountsListedAtEnd(purchases, priced)
	var discounts []discount
	for index, e := range purchases {
		above, _ := findNeighbours(priced, index)
		if e.kind == kindNetPrice && above != nil && e.amount > 0 && e.amount < above.price {
			// The restated price replaces the item's discount rows, one of which may be misread.
			discounts = slices.DeleteFunc(discounts, func(d discount) bool { return d.target == above })
			discounts = append(discounts, discount{amount: above.price - e.amount, class: classSigned, target: above})
		}
		if (e.kind != kindDiscount && e.kind != kindSavingNotice) || e.amount == 0 {
			continue
		}
		if above != nil && above.regularPrice-e.amount.abs() == above.price {
			continue
		}
		found := discount{amount: e.amount.abs(), class: classifyDiscount(e, purchases), target: findNamedItem(e, priced, above)}
		if areListedAtEnd {
			found.detachedText = e.body
		} else if found.target == nil && !basketLabel.MatchString(createLabel(e.body)) {
			found.target = above
		}
		discounts = append(discounts, found)
	}
	return discounts
}

// areDiscountsListedAtEnd reports whether the till prints its discounts together after the last item,
// where their position says nothing about the item that they belong to.
func areDiscountsListedAtEnd(purchases []entry, priced []*item) bool {
	const minItemCount, minRowCount = 3, 2
	if len(priced) < minItemCount {
		return false
	}
	rowCount := 0
	for index, e := range purchases {
		if e.kind == kindDiscount && index < priced[len(priced)-1].first {
			return false
		}
		if e.kind == kindDiscount {
			rowCount++
		}
	}
	return rowCount >= minRowCount
}

func collectSummaryDiscounts(summary []entry, priced []*item) []discount {
	var discounts []discount
	if tenderIndex := slices.IndexFunc(summary, isTender); tenderIndex >= 0 {
		summary = summary[:tenderIndex]
	}
	isTotal := func(e entry) bool { return e.kind == kindTotal }
	for index, e := range summary {
		// An unsigned coupon after the final total is a means of payment.
		if e.amount > 0 && slices.ContainsFunc(summary[:index], isTotal) && !slices.ContainsFunc(summary[index:], isTotal) {
			continue
		}
		isRepeated := slices.ContainsFunc(discounts, func(d discount) bool { return d.target == nil && d.amount == e.amount.abs() })
		if e.kind == kindDiscount && e.amount != 0 && !isRepeated {
			discounts = append(discounts, discount{amount: e.amount.abs(), class: classSummary, target: findNamedItem(e, priced, nil), detachedText: e.body})
		}
	}
	return discounts
}

// classifyDiscount treats an unsigned discount as signed when a row with the same label has a sign,
// because a minus is the character that the recogniser misses most.
func classifyDiscount(e entry, entries []entry) discountClass {
	if e.kind == kindSavingNotice {
		return classNotice
	}
	label := createLabel(e.body)
	if couponCodes.MatchString(e.body) || slices.ContainsFunc(entries, func(other entry) bool { return other.amount < 0 && createLabel(other.body) == label }) {
		return classSigned
	}
	return classUnsigned
}

// findNamedItem returns the item whose code or name the discount repeats, or nil. A tie goes to above.
func findNamedItem(e entry, items []*item, above *item) *item {
	words := listProductWords(e.description)
	codes := codeDigits.FindAllString(e.body, -1)
	var best *item
	bestScore := 0
	for _, candidate := range items {
		isBelow := above != nil && candidate.first > above.first
		score := countSharedWords(words, candidate.description)
		if 2*score <= len(words) || isBelow {
			score = 0
		}
		if slices.ContainsFunc(codeDigits.FindAllString(candidate.rawText, -1), func(code string) bool { return slices.Contains(codes, code) }) {
			score = len(words) + 1
		}
		if score > bestScore || (score > 0 && score == bestScore && !isBelow) {
			best, bestScore = candidate, score
		}
	}
	if above != nil && bestScore <= len(words) && countSharedWords(words, above.description) > 0 {
		return above
	}
	return best
}

// listProductWords returns the words of a discount's text that can name a product.
func listProductWords(text string) []string {
	return slices.DeleteFunc(listWords(text), func(word string) bool {
		return len(word) < 3 || offerWords[word] || matchLabelRules(correctWord(word)) != kindText
	})
}

func countSharedWords(words []string, description string) int {
	letters := keepAlphanumerics(description)
	count := 0
	for _, word := range words {
		if strings.Contains(letters, word) {
			count++
		}
	}
	return count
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
