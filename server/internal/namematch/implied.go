package namematch

import (
	"regexp"
	"slices"
	"strings"
)

// fruitCategory is the catalogue category of fresh fruit.
const fruitCategory = "Fruit"

var (
	// fatPercentageMark also finds "0%" that OCR read as "OX".
	fatPercentageMark = regexp.MustCompile(`(?i)(?:^|[^\d.])[0-5O](?:\.\d+)? ?%|\b[0O]X\b|\b(?:non ?fat|low ?fat|fat free)\b`)
	leanRatioMark     = regexp.MustCompile(`\b(?:7[035]/(?:30|27|25)|80/20|81/19|85/15|88/12|90/10|92/8|93/0?7|96/0?4|97/0?3)\b`)
	prawnCountMark    = regexp.MustCompile(`\b(?:16[/-]20|21[/-]25|26[/-]30|31[/-]40|41[/-]50|51[/-]60|61[/-]70|71[/-]90)\b`)
	canSizeMark       = regexp.MustCompile(`(?i)\b(?:(?:398|540|796) ?ml|(?:14\.5|15\.25|28) ?o?z)\b`)
	millilitreMark    = regexp.MustCompile(`(?i)\d ?(?:ml|cl|fl ?oz)\b`)
	litreMark         = regexp.MustCompile(`(?i)\d ?(?:l|lt|ltr|litre|liter)\b`)
	// nonFoodMark finds doses, wattages, lengths and sheet counts.
	nonFoodMark = regexp.MustCompile(`(?i)\d ?(?:mg|mcg|iu|mm|cm|ft|sq ?ft|yd|shts?|watts?|mah|gb)\b|\b\d+w(?:\d0)?\b`)
	// juicedFruits are sold by the litre only as drinks. Berries and stone fruit also come in baskets of that size.
	juicedFruits = []string{"apple", "cranberry", "grapefruit", "lemon", "lime", "mango", "orange", "passion fruit", "pineapple"}
)

// foodPlaceholder stands for the matched food's name in an implied product.
const foodPlaceholder = "{food}"

// impliedProducts lists the marks that imply a product which the words omit. The first rule that applies stands.
// A till that runs out of columns often prints only the flavour: "PEACH 0% 4PK".
var impliedProducts = []struct {
	mark      *regexp.Regexp
	appliesTo func(Match) bool
	product   string
}{
	{regexp.MustCompile(`(?i)\b(?:nas|no added sugar|dbl conc)\b`), isFruit, "fruit squash"},
	{fatPercentageMark, isFlavour, "{food} yogurt"},
	{regexp.MustCompile(`(?i)\b(?:zero|diet|fizzy)\b`), isFruit, "soft drink"},
	{canSizeMark, isFoodNamed("apricot", "mandarin", "peach", "pear", "pineapple", "tomato"), "canned {food}"},
	{millilitreMark, isFruit, "{food} juice"},
	{litreMark, isFoodNamed(juicedFruits...), "{food} juice"},
	{millilitreMark, isFoodNamed("milk chocolate"), "chocolate milk"},
	{litreMark, isFoodNamed("milk chocolate"), "chocolate milk"},
	{regexp.MustCompile(`(?i)\bchips\b.*(?:\d ?kg|\b[7-9]\d\d ?g)`), isFoodNamed("crisp"), "oven chips"},
	{leanRatioMark, isFoodNamed("beef", "chicken", "pork", "turkey"), "{food} mince"},
	{leanRatioMark, isUnknown, "beef mince"},
	{prawnCountMark, isUnknown, "prawns"},
	{regexp.MustCompile(`(?:^|[^\d.])(?:[12]|3\.25) ?%`), isUnknown, "milk"},
	{regexp.MustCompile(`(?i)\b[246] ?(?:pts?|pints?)\b|\b(?:1\.13|2\.27|3\.4)\d* ?l`), isUnknown, "milk"},
	{regexp.MustCompile(`(?i)\b(?:32|35|40) ?pk\b|\b16\.9 ?(?:fl ?)?o?z`), isUnknown, "water"},
	{regexp.MustCompile(`(?i)\b(?:750 ?ml|75 ?cl)\b`), isUnknown, "wine"},
}

// findImpliedProduct returns the name of the product that a mark in description makes of match, or "".
func findImpliedProduct(match Match, description string) string {
	for _, rule := range impliedProducts {
		if rule.appliesTo(match) && rule.mark.MatchString(description) {
			return strings.Replace(rule.product, foodPlaceholder, match.Name, 1)
		}
	}
	return ""
}

func isUnknown(match Match) bool {
	return match.IsFood && match.Food == nil
}

func isFruit(match Match) bool {
	return match.Food != nil && match.Food.Category == fruitCategory
}

func isFlavour(match Match) bool {
	return isFruit(match) || isFoodNamed("vanilla extract")(match)
}

func isFoodNamed(names ...string) func(Match) bool {
	return func(match Match) bool { return match.Food != nil && slices.Contains(names, match.Food.Name) }
}
