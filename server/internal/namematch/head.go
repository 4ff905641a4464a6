package namematch

import (
	"cmp"
	"math"
	"slices"

	"larderly/server/internal/ingredient"
)

// Scores for choosing the segment that names the product. A food scores its rank, from 1 to 7.
const (
	nonFoodScore     = 8.0
	foodHintScore    = 0.0
	nonFoodHintScore = -1.0
	// maxAliasScore puts a brand above flavours, meat included, and below a named product.
	maxAliasScore = 4.7
	// brandScore puts the main product of a brand above fruit and herbs, and below other foods.
	brandScore = 2.25
	// brandProductScore is added to a food that the line's brand sells.
	brandProductScore = 3.0
	inferredPenalty   = 1.0
	// brandFlavourScore puts a flavour below the main product of its brand.
	brandFlavourScore = 1.0
	// inexactBrandPenalty applies to an inexact reading of a rare brand on a line that plainly names a food.
	inexactBrandPenalty = 2.0
	// extraWordScore favours a longer name, which is less often a flavour.
	extraWordScore = 0.2
	// implausiblePenalty applies to a reading that the rest of the line makes implausible.
	implausiblePenalty = 5.5
	// maxScentScore is the highest score of the foods that scent household products: fruit, herbs, honey, milk.
	maxScentScore = 3.5
	// maxPlainSpellingCost is the cost of a listed abbreviation or of dropped vowels.
	maxPlainSpellingCost = 1.5
	// laterSegmentScore favours the last of equal ranks, since English puts the head noun last.
	laterSegmentScore    = 0.25
	accompanimentPenalty = 5.0
	// The weights penalise an improbable reading and a distant spelling.
	surprisalWeight    = 1.5
	foodDoubtWeight    = 1.0
	aliasDoubtWeight   = 1.3
	nonFoodDoubtWeight = 3.0
	// nonFoodSurprisalWeight adds to surprisalWeight, because most lines are food.
	nonFoodSurprisalWeight = 2.0
)

// Limits on a guessed head, which is not on the cheapest path.
const (
	maxGuessSurprisal = 2.3
	maxGuessDoubt     = 3.5
)

var rawMeatCategories = []string{"Fish and seafood", "Meat", "Poultry"}

// findHead returns the index of the segment that names the product, or -1 when none does.
func (l *lexicon) findHead(path []segment) int {
	headIndex, bestScore, isAccompaniment := -1, math.Inf(-1), false
	for index, candidate := range path {
		if candidate.hasRole(roleConnector) && headIndex >= 0 {
			isAccompaniment = true
		}
		if !candidate.isProduct() || candidate.isChanceMatch() {
			continue
		}
		score := l.scoreHead(candidate) - surprisalWeight*candidate.surprisal
		if candidate.phrase.products != nil {
			// A brand precedes its flavour, so its position counts as the last.
			score += laterSegmentScore * float64(len(path)-1)
		} else {
			score += laterSegmentScore * float64(index)
		}
		if candidate.isBrandProduct {
			score += brandProductScore
		}
		if candidate.isInferred {
			score -= inferredPenalty
		}
		contradictsHead := headIndex >= 0 && (isImplausibleAfter(candidate, bestScore) || isBeefCutOfOtherSpecies(candidate, path[headIndex]))
		if contradictsHead || l.isContradictedAlias(candidate, path) {
			score -= implausiblePenalty
		}
		if isInexactBrandBesideFood(candidate, path) {
			score -= inexactBrandPenalty
		}
		if isAccompaniment {
			score -= accompanimentPenalty
		}
		if score > bestScore {
			headIndex, bestScore = index, score
		}
	}
	return headIndex
}

// isImplausibleAfter reports whether candidate is unlikely to follow a product with precedingScore.
// A brand comes first, and "CRYO" after "PORK LOIN" is no abbreviation of "crayons".
func isImplausibleAfter(candidate segment, precedingScore float64) bool {
	if candidate.hasRole(roleNonFood) {
		return candidate.phrase.isAlias || precedingScore > maxScentScore && candidate.spellingCost > maxPlainSpellingCost
	}
	return candidate.hasRole(roleBrand)
}

// isInexactBrandBesideFood reports whether candidate only resembles a rare one-word food brand,
// on a line that plainly names a food: "Arabic bread" is no Arabica coffee.
func isInexactBrandBesideFood(candidate segment, path []segment) bool {
	isRareFoodBrand := candidate.getFood() != nil && candidate.phrase.isRareBrand() && len(candidate.phrase.words) == 1
	return isRareFoodBrand && candidate.spellingCost > 0 && slices.ContainsFunc(path, segment.isPlainFood)
}

// isBeefCutOfOtherSpecies reports whether cut is beef only by default, and preceding names another meat: "pork sirloin".
func isBeefCutOfOtherSpecies(cut, preceding segment) bool {
	if !cut.hasRole(roleFood) || preceding.getFood() == nil || !preceding.isConfident() || slices.Contains(cut.phrase.words, "beef") {
		return false
	}
	isRawMeat := func(food *ingredient.Food) bool { return slices.Contains(rawMeatCategories, food.Category) }
	isBeef := func(food *ingredient.Food) bool { return slices.Contains(food.Groups, "beef") }
	return isRawMeat(cut.getFood()) && isBeef(cut.getFood()) && isRawMeat(preceding.getFood()) && !isBeef(preceding.getFood())
}

// isContradictedAlias reports whether candidate is an alias of a sweet food or a drink on a line that names
// a savoury food, which cannot be its flavour: "Gallo salami" is no wine.
func (l *lexicon) isContradictedAlias(candidate segment, path []segment) bool {
	if !candidate.hasRole(roleFood) || !candidate.phrase.isAlias || !slices.Contains(l.sweetCategories, candidate.phrase.food.Category) {
		return false
	}
	return slices.ContainsFunc(path, func(other segment) bool {
		return other.hasRole(roleFood) && other.spellingCost <= maxPlainSpellingCost &&
			slices.Contains(l.savouryCategories, other.phrase.food.Category)
	})
}

// findProductPath returns the cheapest path. When that names no product, it returns the cheapest path
// through the most probable product instead, unless every such reading is implausible.
func findProductPath(segments [][]segment) []segment {
	path := findBestPath(segments, 0, len(segments))
	if slices.ContainsFunc(path, segment.isProduct) {
		return path
	}
	guesses := slices.DeleteFunc(slices.Concat(segments...), func(s segment) bool {
		return !s.isProduct() || s.hasRole(roleNonFoodHint) || s.surprisal > maxGuessSurprisal || s.computeDoubt() > maxGuessDoubt
	})
	if len(guesses) == 0 {
		return path
	}
	guess := slices.MinFunc(guesses, func(a, b segment) int {
		return cmp.Or(cmp.Compare(a.surprisal, b.surprisal), cmp.Compare(a.cost, b.cost))
	})
	return slices.Concat(findBestPath(segments, 0, guess.start), []segment{guess}, findBestPath(segments, guess.end, len(segments)))
}

func (l *lexicon) scoreHead(candidate segment) float64 {
	doubt, rank := candidate.computeDoubt(), float64(l.ranks[candidate.phrase.food])
	switch {
	case candidate.hasRole(roleNonFood):
		return nonFoodScore - nonFoodSurprisalWeight*candidate.surprisal - nonFoodDoubtWeight*doubt
	case candidate.hasRole(roleNonFoodHint):
		return nonFoodHintScore - nonFoodDoubtWeight*doubt
	case candidate.hasRole(roleFoodHint):
		return foodHintScore - aliasDoubtWeight*doubt
	case candidate.isBrandFlavour:
		return brandFlavourScore - foodDoubtWeight*doubt
	case candidate.hasRole(roleBrand):
		return brandScore - aliasDoubtWeight*doubt
	case candidate.phrase.isAlias:
		return min(rank, maxAliasScore) - aliasDoubtWeight*doubt
	default:
		return rank + extraWordScore*float64(len(candidate.phrase.words)-1) - foodDoubtWeight*doubt
	}
}

// refineHead returns the more specific phrase that the head forms with another segment of the line,
// as "almond" does in "almond unsweetened milk", or the variety that the line names, or else the head's own phrase.
func (l *lexicon) refineHead(path []segment, headIndex int) *phrase {
	head := path[headIndex].phrase
	for index, other := range path {
		if other.hasRole(roleConnector) && index > headIndex {
			break
		}
		if index == headIndex || other.phrase == nil || !other.isConfident() {
			continue
		}
		if isBeefCutOfOtherSpecies(other, path[headIndex]) {
			// The cut's noun may still apply: "pork lean mince" is pork mince.
			noun := other.phrase.words[len(other.phrase.words)-1:]
			if cut := l.findPhrase(slices.Concat(head.words, noun)); cut != nil && cut.role == roleFood {
				return cut
			}
		}
		if combined := l.combinePhrases(head, other.phrase, index < headIndex); combined != nil {
			return combined
		}
		if variety := other.getFood(); variety != nil && !other.hasRole(roleBrand) && variety != head.food && variety.IsKindOf(head.food) {
			return other.phrase
		}
	}
	return head
}

// combinePhrases returns the phrase for another food that head and other form in either order, or nil.
// The name of head's food stands in for a brand, so that "Tropicana" and "orange" form "orange juice".
// An alias counts only in the printed order: "stuffing chicken" is no "chicken and stuffing" sandwich.
func (l *lexicon) combinePhrases(head, other *phrase, isOtherFirst bool) *phrase {
	first, second := head, other
	if isOtherFirst {
		first, second = other, head
	}
	candidates := []*phrase{l.findPhrase(slices.Concat(first.words, second.words))}
	if reversed := l.findPhrase(slices.Concat(second.words, first.words)); reversed != nil && (!reversed.isAlias || head.isAlias) {
		candidates = append(candidates, reversed)
	}
	if byFoodName := l.findPhraseByText(other.text + " " + head.food.Name); byFoodName != nil && !byFoodName.isAlias {
		candidates = append(candidates, byFoodName)
	}
	for _, combined := range candidates {
		if combined != nil && combined.role == roleFood && !head.food.IsKindOf(combined.food) {
			return combined
		}
	}
	return nil
}
