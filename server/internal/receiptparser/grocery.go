package receiptparser

import (
	"regexp"
	"slices"
)

var (
	// grocerWords matches a header that says that the shop sells food.
	grocerWords = regexp.MustCompile(`(?i)super ?m[ae]r[kc]|hyper ?mar|grocer|mini ?mar|cash ?(?:&|and|n) ?carry|\bfoods?\b|\bmarket\b|butcher|` +
		`kirana|provision|fruit|fishmonger|farm ?shop`)
	// priceListWords matches the wording of a menu or an advertisement.
	priceListWords = regexp.MustCompile(`(?i)\bmenu\b|price ?list|\b(?:lunch|dinner|weekly|daily|today'?s|week'?s) (?:specials|deals|offers|ad)\b|` +
		`prices (?:valid|effective|good)|shopping list|while (?:stocks?|supplies) last`)
	// marketAddress matches an address that is named after a market.
	marketAddress = regexp.MustCompile(`(?i)market (?:st|street|place|pl|square|sq|road|rd|way|lane)\b`)
	// otherTradeWords matches the words by which a shop that sells little or no food describes itself.
	// A supermarket prints "pharmacy" too, before that department's telephone number.
	otherTradeWords = regexp.MustCompile(`(?i)hardware|\bdiy\b|home improvement|builders|timber|lumber|garden cent|\bauto(?:motive| parts)|motors?\b|` +
		`fashion|clothing|apparel|outfitters|boutique|footwear|jewel+ery|jewelry|furniture|electronics|stationer|\bbook(?:s|shop|store)?\b|` +
		`pharmacy\D*$|chemist|salon|cosmetics|parking|car park|\bpump\b|pet (?:shop|store|supplies)`)
	// tableServiceWords matches what a restaurant's bill prints and a shop's receipt does not.
	tableServiceWords = regexp.MustCompile(`(?i)\b(?:table|tbl|guests?|covers?|pax|seat)(?: no| count)?[ .:#]*\d{1,3}\b|` +
		`\b(?:server|waiter|waitress|gratuity|dine[ -]?in|eat[ -]in|restaurant|restoran|bistro|service charge|suggested tip|drive[ -]?thru|take[ -]?(?:out|away))\b`)
)

// hasReceiptLayout tells a receipt from a flyer or a label. A receipt has totals, or is a section of one
// in which most amounts end a row and little else is printed between them.
func (f moneyFormat) hasReceiptLayout(parts sections) bool {
	if slices.ContainsFunc(parts.summary, func(e entry) bool { return e.kind.isSummary() && e.amount != 0 }) {
		return true
	}
	if slices.ContainsFunc(slices.Concat(parts.header, parts.purchases), func(e entry) bool { return priceListWords.MatchString(e.text) }) {
		return false
	}
	amountCount, strayAmountCount, textCount := 0, 0, 0
	for _, e := range parts.purchases {
		switch {
		case e.amount != 0 || e.garbledAmount != 0:
			amountCount++
		case e.kind == kindText && amountCount > 0:
			textCount++
		}
		// The prices of products that stand side by side do not multiply out.
		isRowOfPrices := isDetachedAmount(e) && e.hasUnitPrice() && e.measure.weightUnit == "" && !e.measure.explainsAmount(e.amount)
		if isRowOfPrices || (e.kind == kindText && e.garbledAmount == 0 && f.number.MatchString(e.body)) {
			strayAmountCount++
		}
	}
	return amountCount >= 2 && amountCount > 2*strayAmountCount && 3*amountCount >= 2*textCount
}

// hasGroceries reports whether the shop is a grocer or enough lines name foods. Among many unknown names,
// a few resemble a food by chance. Lines that are known not to be food count against it only at a shop
// of another trade, because a grocer sells those too.
func hasGroceries(parts sections, lines []Line) bool {
	const minFoodShare, minFoodShareInOtherTrade, sufficientFoodScore, uncertainFoodScore = 0.2, 0.5, 4, 0.4
	if isRestaurantBill(parts) {
		return false
	}
	if namesGrocer(parts.header) {
		return len(lines) > 0
	}
	foodScore, candidateCount := 0.0, 0
	for _, line := range lines {
		if line.Match.IsFood || line.Match.NeedsReview {
			candidateCount++
		}
		if line.Match.Food != nil && line.Match.NeedsReview {
			foodScore += uncertainFoodScore
		} else if line.Match.Food != nil {
			foodScore++
		}
	}
	minScore := minFoodShare * float64(candidateCount)
	if slices.ContainsFunc(parts.header, func(e entry) bool { return e.kind == kindText && otherTradeWords.MatchString(e.text) }) {
		minScore = minFoodShareInOtherTrade * float64(len(lines))
	}
	return foodScore > 0 && foodScore >= min(minScore, sufficientFoodScore)
}

func namesGrocer(header []entry) bool {
	return slices.ContainsFunc(header, func(e entry) bool { return grocerWords.MatchString(marketAddress.ReplaceAllString(e.text, "")) })
}

// isRestaurantBill reports whether the rows around the purchases have several marks of table service.
func isRestaurantBill(parts sections) bool {
	const minMarkCount = 2
	marks := make(map[string]bool)
	for _, e := range slices.Concat(parts.header, parts.summary) {
		for _, mark := range tableServiceWords.FindAllString(e.text, -1) {
			marks[listWords(mark)[0]] = true
		}
	}
	return len(marks) >= minMarkCount
}
