package namematch

import (
	"regexp"

	"larderly/server/internal/ingredient"
)

// fruitCategory is the catalogue category of fresh fruit.
const fruitCategory = "Fruit"

// impliedProducts lists the marks that fresh fruit never has, with the product that each one implies.
// A till that runs out of columns often prints only the flavour: "PEACH 0% 4PK".
var impliedProducts = []struct {
	mark *regexp.Regexp
	noun string
}{
	{regexp.MustCompile(`(?i)\b(?:nas|no added sugar|dbl conc)\b`), "fruit squash"},
	{regexp.MustCompile(`(?i)(?:^|[^\d.])[0-5O] ?%|\b(?:non ?fat|low ?fat|fat free)\b`), "yogurt"},
	// Litres and pints are absent because baskets of fruit are sold in them.
	{regexp.MustCompile(`(?i)\d ?(?:ml|cl|fl ?oz)\b`), "juice"},
}

// findImpliedProduct returns the noun of the product that food only flavours in description, or "".
func findImpliedProduct(food *ingredient.Food, description string) string {
	if food == nil || food.Category != fruitCategory {
		return ""
	}
	for _, product := range impliedProducts {
		if product.mark.MatchString(description) {
			return product.noun
		}
	}
	return ""
}
