package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

// chainNames serves only to spell a store's name. No parsing rule depends on it.
var chainNames = []string{
	"AEON", "Albertsons", "Aldi", "Asda", "BJ's", "Booths", "Budgens", "Carrefour", "Centra", "Checkers", "Co-op",
	"Cold Storage", "Coles", "Costco", "Countdown", "DMart", "Dollar General", "Dunnes Stores", "FairPrice",
	"Farm Boy", "Farmfoods", "Food Basics", "Food Lion", "Fortinos", "Four Square", "Fred Meyer", "FreshCo", "Giant",
	"Giant Eagle", "Grocery Outlet", "H Mart", "H-E-B", "Hannaford", "Harris Teeter", "Hy-Vee", "Iceland", "IGA",
	"Jewel-Osco", "King Soopers", "Kroger", "Lidl", "Loblaws", "Longo's", "Market Basket", "Marks & Spencer",
	"Meijer", "Metro", "Morrisons", "New World", "No Frills", "Ocado", "PAK'nSAVE", "Pick n Pay", "Publix", "Ralphs",
	"Safeway", "Sainsbury's", "Sam's Club", "Save-On-Foods", "ShopRite", "Sobeys", "Spar", "Sprouts", "Stop & Shop",
	"SuperValu", "T&T Supermarket", "Target", "Tesco", "Trader Joe's", "Vons", "Waitrose", "Walmart", "Wegmans",
	"Whole Foods Market", "WinCo Foods", "Winn-Dixie", "Woolworths", "Zehrs",
}

// webDomain captures the name in a web address, without the suffix of a survey site.
var webDomain = regexp.MustCompile(`(?i)([a-z-]+?)(?:feedback|views|survey|food)?\.(?:com|co|ca|ie)\b`)

// spellStoreName returns the name of the chain that a logo, a header row or a web address names, or else
// printedName. The recogniser seldom reads a logo's lettering exactly.
func spellStoreName(printedName string, parts sections) string {
	const minLogoSimilarity = 0.75
	var mentions []string
	for _, e := range parts.header {
		mentions = append(mentions, keepAlphanumerics(e.text))
	}
	for _, e := range slices.Concat(parts.header, parts.summary) {
		if match := webDomain.FindStringSubmatch(e.text); match != nil {
			mentions = append(mentions, strings.TrimPrefix(keepAlphanumerics(match[1]), "www"))
		}
	}
	for _, mention := range slices.Insert(mentions, 0, keepAlphanumerics(printedName)) {
		if index := slices.IndexFunc(chainNames, func(name string) bool { return keepAlphanumerics(name) == mention }); index >= 0 {
			return chainNames[index]
		}
	}
	for _, name := range chainNames {
		// A misread logo loses letters. A longer name is another shop's.
		if countLetters(printedName) <= countLetters(name) && computeSimilarity(printedName, name) >= minLogoSimilarity {
			return name
		}
	}
	return printedName
}
