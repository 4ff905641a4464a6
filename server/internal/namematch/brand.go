package namematch

import (
	"slices"

	"larderly/server/internal/ingredient"
)

const (
	// brandProductDiscount is subtracted from the cost of a food that the line's brand sells.
	brandProductDiscount = 2.0
	// omittedWordCost applies to a food's name of which the line prints all but one word.
	omittedWordCost = 1.5
	// mainProductDiscount is subtracted from omittedWordCost for the brand's main product.
	mainProductDiscount = 1.5
	// otherProductCost applies to an inexact reading of a food that the brand does not sell.
	otherProductCost = 1.0
)

// productRange is what a brand sells.
type productRange struct {
	// foods include their varieties.
	foods      []*ingredient.Food
	categories []string
}

func (r *productRange) includesFood(food *ingredient.Food) bool {
	return slices.Contains(r.categories, food.Category) || slices.ContainsFunc(r.foods, food.IsKindOf)
}

// findBrand returns the first segment of path that is a confident reading of a brand with a known range.
func findBrand(path []segment) (segment, bool) {
	for _, candidate := range path {
		if candidate.phrase != nil && candidate.phrase.products != nil && candidate.isConfident() {
			return candidate, true
		}
	}
	return segment{}, false
}

// applyBrand favours the readings that name a product of brand, and adds those that lack one word of
// a product's name: "Twinings peppermint" is peppermint tea. isFlavoured is true when brand's main product has flavours.
func (l *lattice) applyBrand(brand segment, isFlavoured bool) {
	products := brand.phrase.products
	overlapsBrand := func(other segment) bool { return other.start < brand.end && other.end > brand.start }
	for _, candidates := range l.segments {
		for index, candidate := range candidates {
			food := candidate.getFood()
			switch {
			case food == nil || candidate.hasRole(roleBrand) || overlapsBrand(candidate):
			case products.includesFood(food) && (!candidate.phrase.isAlias || candidate.spellingCost <= maxPlainSpellingCost):
				candidates[index].cost -= brandProductDiscount
				candidates[index].isBrandProduct = true
			case isFlavoured && candidate.phrase.isFlavour && candidate.start >= brand.end:
				candidates[index].isBrandFlavour = true
			case candidate.spellingCost > 0:
				candidates[index].cost += otherProductCost
			}
		}
	}
	for _, partial := range l.partialNames {
		for _, completion := range partial.node.completions {
			if !products.includesFood(completion.food) {
				continue
			}
			completed := newSegment(l.text, completion, partial.start, partial.end, partial.spellingCost)
			isMainProduct := completion.food.IsKindOf(brand.getFood())
			// A modifier alone ("golden", "light") starts too many names to choose among them.
			isModifier := partial.node.phrase != nil && partial.node.phrase.role == roleModifier
			if overlapsBrand(completed) || isModifier && !isMainProduct {
				continue
			}
			completed.cost += omittedWordCost - brandProductDiscount
			if isMainProduct {
				completed.cost -= mainProductDiscount
			}
			completed.isBrandProduct = true
			// Only a brand of one food leaves no doubt about the omitted word.
			completed.isInferred = !brand.hasRole(roleFood)
			l.segments[completed.start] = append(l.segments[completed.start], completed)
		}
	}
	assignSurprisals(l.segments)
}

// contradictsBrand reports whether the line's brand is not known to sell food. A dairy-free brand's "ricotta" is no ricotta.
func contradictsBrand(path []segment, food *ingredient.Food) bool {
	brand, ok := findBrand(path)
	return ok && brand.hasRole(roleBrand) && !brand.phrase.products.includesFood(food)
}
