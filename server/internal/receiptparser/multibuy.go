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

// isMealDealLabel matches an offer on a main, a side and a drink or dessert.
var isMealDealLabel = matchPart(`mealdeal`)

const mealDealSetSize = 3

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
		setPrice := f.parseNumber(f.number.FindString(text))
		return multibuy{setSize: mealDealSetSize, setPrice: setPrice}, setPrice > 0 && isMealDealLabel(createLabel(text))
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

// isEarnedBy reports whether set holds the packs of one offer, which saves exactly amount on them. A free
// pack shows little about the others, so those must cost nearly as much as it does.
func (m multibuy) isEarnedBy(set []*item, amount money) bool {
	var sum money
	var unitPrices []money
	for _, member := range set {
		sum += member.price
		unitPrices = append(unitPrices, slices.Repeat([]money{member.computePackPrice()}, member.countPacks())...)
	}
	if len(unitPrices) != m.setSize || slices.Min(unitPrices) == 0 {
		return false
	}
	slices.Sort(unitPrices)
	hasSimilarPrices := 2*slices.Max(unitPrices) <= 3*unitPrices[0]
	return sum == m.setPrice+amount || (m.paidCount > 0 && hasSimilarPrices && sumAmounts(unitPrices[:m.setSize-m.paidCount]) == amount)
}

// spreadMultibuys divides each saving among the items that earned it, or that it names when it is printed
// apart from them. The last items take the remainder of the division.
func (f moneyFormat) spreadMultibuys(discounts []discount, items []*item) []discount {
	var spread []discount
	for _, d := range discounts {
		var qualifying []*item
		if offer, isMultibuy := f.parseMultibuy(d.text); isMultibuy && d.amount > 0 {
			qualifying = findOfferItems(offer, d, items)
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
			spread = append(spread, discount{amount: (d.amount + money(index)) / count, class: d.class, target: target, isShare: count > 1})
		}
	}
	return spread
}

// findOfferItems returns the items on which offer gives the saving d, or nil. A saving among the items
// follows the last of its set. One under the last item can also be for any others.
func findOfferItems(offer multibuy, d discount, items []*item) []*item {
	if !d.isDetached {
		earlier := slices.DeleteFunc(slices.Clone(items), func(candidate *item) bool { return candidate.first > d.rowIndex })
		for count := 1; count <= min(offer.setSize, len(earlier)); count++ {
			if run := earlier[len(earlier)-count:]; offer.isEarnedBy(run, d.amount) && d.canBelongTo(run) {
				return run
			}
		}
		if set := findQualifyingItems(offer, d, earlier); set != nil || len(earlier) < len(items) || len(items) == 0 {
			return set
		}
		if last := items[len(items)-1]; d.target == last && last.price < d.amount {
			d.target = nil
		}
	}
	for _, find := range []func(multibuy, discount, []*item) []*item{findQualifyingItems, findMixedSet, findAdjacentSet} {
		if set := find(offer, d, items); set != nil {
			return set
		}
	}
	return nil
}

// findAdjacentSet returns the only run of adjacent items on which offer gives the saving d, or nil.
func findAdjacentSet(offer multibuy, d discount, items []*item) []*item {
	var runs [][]*item
	for start := range items {
		for end := start + 1; end <= min(start+offer.setSize, len(items)); end++ {
			if run := items[start:end]; offer.isEarnedBy(run, d.amount) && d.canBelongTo(run) {
				runs = append(runs, run)
			}
		}
	}
	if len(runs) != 1 {
		return nil
	}
	return runs[0]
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
			return offer.countPacks(price, d.amount) != len(set) || !d.canBelongTo(set)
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
	// A pack in an offer costs more than its share of the set's price, and at most as much as the set.
	candidates := slices.DeleteFunc(slices.Clone(items), func(candidate *item) bool {
		unitPrice := candidate.computePackPrice()
		return !candidate.match.IsFood || unitPrice*money(offer.setSize) <= offer.setPrice || unitPrice > offer.setPrice
	})
	if offer.setSize > maxSetSize || len(candidates) > maxCandidateCount {
		return nil
	}
	var sets [][]*item
	var extend func(chosen, remaining []*item, packCount int, sum money)
	extend = func(chosen, remaining []*item, packCount int, sum money) {
		if packCount == offer.setSize && sum == offer.setPrice+d.amount && d.canBelongTo(chosen) {
			sets = append(sets, slices.Clone(chosen))
		}
		for index := 0; index < len(remaining) && packCount < offer.setSize && len(sets) < 2; index++ {
			next := remaining[index]
			extend(append(chosen, next), remaining[index+1:], packCount+next.countPacks(), sum+next.price)
		}
	}
	extend(make([]*item, 0, maxSetSize), candidates, 0, 0)
	if len(sets) != 1 {
		return nil
	}
	return sets[0]
}
