package receiptparser

import (
	"maps"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// multibuyTerms matches the terms of an offer: "2 for £3.50", "3 for 2" or "2 for 90p".
var multibuyTerms = regexp.MustCompile(`(?i)(?:^|\D)([2-9]) ?f[o0da]r ?(?:RM|Rs\.?|EUR|GBP|\D)? ?(\d{1,4}(?:[.,]\d\d?)?)([pc]\b)?`)

// multibuy is an offer on setSize packs.
type multibuy struct {
	setSize int
	// setPrice is the price of one set. paidCount is the number of packs charged when the terms
	// can also be read as "3 for the price of 2", and 0 otherwise.
	setPrice  money
	paidCount int
}

func (f moneyFormat) parseMultibuy(text string) (multibuy, bool) {
	match := multibuyTerms.FindStringSubmatch(text)
	if match == nil {
		return multibuy{}, false
	}
	offer := multibuy{setSize: parseInteger(match[1])}
	price, _ := strconv.ParseFloat(strings.Replace(match[2], ",", ".", 1), 64)
	if isInMinorUnits := match[3] != ""; !isInMinorUnits {
		price *= math.Pow10(int(f.decimalPlaces))
	}
	offer.setPrice = money(math.Round(price))
	if paidCount := parseInteger(match[2]); paidCount < offer.setSize {
		offer.paidCount = paidCount
	}
	return offer, true
}

// countPacks returns the number of packs at unitPrice on which the offer saves exactly amount, or 0.
func (m multibuy) countPacks(unitPrice, amount money) int {
	setPrices := []money{m.setPrice}
	if m.paidCount > 0 {
		setPrices = append(setPrices, money(m.paidCount)*unitPrice)
	}
	for _, setPrice := range setPrices {
		if saving := money(m.setSize)*unitPrice - setPrice; saving > 0 && amount%saving == 0 {
			return m.setSize * int(amount/saving)
		}
	}
	return 0
}

// spreadMultibuys divides each saving that is printed apart from its items among those that earned it
// or that it names. The last items take the remainder of the division.
func (f moneyFormat) spreadMultibuys(discounts []discount, items []*item) []discount {
	var spread []discount
	for _, d := range discounts {
		var qualifying []*item
		if offer, isMultibuy := f.parseMultibuy(d.text); isMultibuy && d.isDetached {
			if qualifying = findQualifyingItems(offer, d, items); qualifying == nil {
				qualifying = findMixedSet(offer, d, items)
			}
		}
		if len(qualifying) == 0 && d.isDetached && d.target != nil && !codeDigits.MatchString(d.text) {
			qualifying = findItemsWithWords(listProductWords(d.text), items, 1)
		}
		if len(qualifying) == 0 {
			spread = append(spread, d)
			continue
		}
		count := money(len(qualifying))
		for index, target := range qualifying {
			spread = append(spread, discount{amount: (d.amount + money(index)) / count, class: d.class, target: target})
		}
	}
	return spread
}

// findQualifyingItems returns the only set of equally priced items on which offer gives the saving d, or nil.
// Where too many items have that price, the set is those that d names, or else the foods.
func findQualifyingItems(offer multibuy, d discount, items []*item) []*item {
	words := listProductWords(d.text)
	for _, isExcluded := range []func(*item) bool{
		func(candidate *item) bool { return countSharedWords(words, candidate.description) == 0 },
		func(*item) bool { return false },
		func(candidate *item) bool { return !candidate.match.IsFood },
	} {
		itemsByPrice := make(map[money][]*item)
		for _, candidate := range slices.DeleteFunc(slices.Clone(items), isExcluded) {
			itemsByPrice[candidate.price] = append(itemsByPrice[candidate.price], candidate)
		}
		maps.DeleteFunc(itemsByPrice, func(price money, set []*item) bool {
			return offer.countPacks(price, d.amount) != len(set) || (d.target != nil && !slices.Contains(set, d.target))
		})
		if sets := slices.Collect(maps.Values(itemsByPrice)); len(sets) == 1 {
			return sets[0]
		}
	}
	return nil
}

// findMixedSet returns the only foods, at any prices, that make one set of offer and on which it gives the
// saving d, or nil. A line of several packs counts as that many.
func findMixedSet(offer multibuy, d discount, items []*item) []*item {
	const maxSetSize, maxCandidateCount = 4, 40
	countPacks := func(candidate *item) int {
		if candidate.hasProvenMeasure() && !candidate.measure.isWeight() {
			return candidate.measure.findCount(candidate.price)
		}
		return 1
	}
	// A pack in an offer costs more than its share of the set's price, and at most as much as the set.
	candidates := slices.DeleteFunc(slices.Clone(items), func(candidate *item) bool {
		unitPrice := candidate.price / money(countPacks(candidate))
		return !candidate.match.IsFood || unitPrice*money(offer.setSize) <= offer.setPrice || unitPrice > offer.setPrice
	})
	if offer.setSize > maxSetSize || len(candidates) > maxCandidateCount {
		return nil
	}
	var sets [][]*item
	var extend func(chosen, remaining []*item, packCount int, sum money)
	extend = func(chosen, remaining []*item, packCount int, sum money) {
		if packCount == offer.setSize && sum == offer.setPrice+d.amount && (d.target == nil || slices.Contains(chosen, d.target)) {
			sets = append(sets, slices.Clone(chosen))
		}
		for index := 0; index < len(remaining) && packCount < offer.setSize; index++ {
			next := remaining[index]
			extend(append(chosen, next), remaining[index+1:], packCount+countPacks(next), sum+next.price)
		}
	}
	extend(make([]*item, 0, maxSetSize), candidates, 0, 0)
	if len(sets) != 1 {
		return nil
	}
	return sets[0]
}
