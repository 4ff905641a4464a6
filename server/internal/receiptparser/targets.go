package receiptparser

import (
	"math"
	"regexp"
	"slices"
	"strings"
)

// offerWords are the words of an offer that name no product.
var offerWords = createSet("for any buy get price each free inst instant store mfr mfg manufacturer vendor digital special member club sale less with and the more your extra fresh bonus reward rewards value cut drop plus loyalty food foods")

var (
	codeDigits  = regexp.MustCompile(`\d{4,}`)
	percentRate = regexp.MustCompile(`(\d{1,3}(?:\.\d{1,2})?) ?%`)
)

// findDiscountedItem returns the item that the discount e identifies by its code, its name or its rate,
// or nil. above is the item before e, and nil for a discount that is printed apart from the items.
func findDiscountedItem(e entry, items []*item, above *item) *item {
	codes := codeDigits.FindAllString(e.body, -1)
	withCode := slices.DeleteFunc(slices.Clone(items), func(candidate *item) bool {
		return len(codes) == 0 || !slices.ContainsFunc(codeDigits.FindAllString(candidate.rawText, -1), func(code string) bool { return slices.Contains(codes, code) })
	})
	isBelow := func(candidate *item) bool { return above != nil && candidate.first > above.first }
	if len(withCode) > 0 {
		// The nearest item above is preferred to any below.
		return withCode[max(0, len(withCode)-countMatches(withCode, isBelow)-1)]
	}
	if above != nil && (countSharedWords(listProductWords(e.description), above.description) > 0 || isRateOf(e.body, e.amount, above.price)) {
		return above
	}
	earlier := slices.DeleteFunc(slices.Clone(items), isBelow)
	if named := findNamedItems(e.description, earlier); len(named) > 0 {
		return named[len(named)-1]
	}
	if above == nil {
		if mentioned := findMentionedItems(e.description, items); len(mentioned) > 0 {
			return mentioned[len(mentioned)-1]
		}
	}
	if atRate := slices.DeleteFunc(earlier, func(candidate *item) bool { return !isRateOf(e.body, e.amount, candidate.price) }); len(atRate) == 1 {
		return atRate[0]
	}
	return nil
}

// findSchemeWords returns the words that name the shop or its loyalty scheme: those at the top of the
// receipt, and those of discounts under different products. A product with such a word is not named by it.
func findSchemeWords(parts sections, items []*item) map[string]bool {
	const maxHeaderRowCount = 3
	schemeWords := make(map[string]bool)
	for _, e := range parts.header[:min(len(parts.header), maxHeaderRowCount)] {
		for _, word := range listWords(e.text) {
			schemeWords[word] = true
		}
	}
	descriptionsAbove := make(map[string]string)
	for index, e := range parts.purchases {
		above, _ := findNeighbours(items, index)
		if above == nil || (e.kind != kindDiscount && e.kind != kindSavingNotice) {
			continue
		}
		for _, word := range listWords(e.description) {
			if earlier, isSeen := descriptionsAbove[word]; isSeen && earlier != above.description {
				schemeWords[word] = true
			}
			descriptionsAbove[word] = above.description
		}
	}
	return schemeWords
}

// isRateOf reports whether text states a percentage, and amount is that share of price.
func isRateOf(text string, amount, price money) bool {
	match := percentRate.FindStringSubmatch(text)
	return match != nil && amount != 0 && math.Abs(parseDecimal(match[1]).InexactFloat64()*float64(price)/100-float64(amount.abs())) < 1
}

// findNamedItems returns the items that have the most of the product words of text, and more than half.
func findNamedItems(text string, items []*item) []*item {
	words := listProductWords(text)
	return findItemsWithWords(words, items, len(words)/2+1)
}

// findMentionedItems returns the items that have the most of the product words of text, if they are all
// one product. The other words may name the offer.
func findMentionedItems(text string, items []*item) []*item {
	const minWordLength, minSimilarity = 4, 0.7
	words := slices.DeleteFunc(listProductWords(text), func(word string) bool { return len(word) < minWordLength })
	mentioned := findItemsWithWords(words, items, 1)
	if slices.ContainsFunc(mentioned, func(other *item) bool {
		return computeSimilarity(other.description, mentioned[0].description) < minSimilarity
	}) {
		return nil
	}
	return mentioned
}

// findItemsWithWords returns the items that have the most of words, and at least minCount of them.
func findItemsWithWords(words []string, items []*item, minCount int) []*item {
	var named []*item
	bestCount := minCount
	for _, candidate := range items {
		count := countSharedWords(words, candidate.description)
		if count > bestCount {
			named, bestCount = nil, count
		}
		if count == bestCount {
			named = append(named, candidate)
		}
	}
	return named
}

// listProductWords returns the words of a discount's text that can name a product.
func listProductWords(text string) []string {
	return slices.DeleteFunc(listWords(text), func(word string) bool {
		return len(word) < 3 || offerWords[word] || matchLabelRules(correctWord(word)) != kindText
	})
}

// countSharedWords counts the words that description contains, in the singular or the plural.
func countSharedWords(words []string, description string) int {
	letters := keepAlphanumerics(description)
	return countMatches(words, func(word string) bool {
		return containsPhrase(letters, word) || (len(word) > 4 && containsPhrase(letters, strings.TrimSuffix(word, "s")))
	})
}
