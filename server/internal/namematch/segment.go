package namematch

import (
	"math"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

// Costs of letters that spell no known phrase.
const (
	unknownTokenCost    = 3.0
	unknownLetterCost   = 1.9
	unknownFragmentCost = 3.5
	// maxExcessCost is the most by which a segment may cost more than its letters do as an unknown token.
	maxExcessCost     = 4.0
	exactWordDiscount = 0.8
	singularBrandCost = 1.5
	// rareBrandSpellingWeight is the share by which spelling costs more for a rare brand.
	rareBrandSpellingWeight = 0.2
	// misplacedStoreCost applies to a store or maker that does not start the line.
	misplacedStoreCost = 2.0
	// misplacedBrandCost applies to a brand or an alias that does not start the line.
	misplacedBrandCost = 0.5
)

const (
	toleratedCostPerLetter = 0.3
	maxConfidentDoubt      = 1.4
	maxConfidentSurprisal  = 0.5
	// maxWordUncertainty bounds the sum of doubt and surprisal for a product of one word.
	maxWordUncertainty = 4.0
)

// segment reads letters[start:end] of a line as one phrase.
type segment struct {
	start, end int
	// phrase is nil for unknown letters.
	phrase *phrase
	// spellingCost measures how far the printed letters are from the phrase.
	spellingCost float64
	cost         float64
	// surprisal is the negative log probability, over all paths, that these letters mean this product.
	surprisal float64
	// isBrandProduct is true when the line's brand sells the phrase's food.
	isBrandProduct bool
	// isBrandFlavour is true when the phrase is a flavour that the line's brand does not sell as a food.
	isBrandFlavour bool
	// isInferred is true when a word of the phrase is not printed, and another word would also fit.
	isInferred bool
}

// partialName reads letters[start:end] of a line as the words that lead to node, which has completions.
type partialName struct {
	start, end   int
	node         *phraseNode
	spellingCost float64
}

// lattice holds every reading of every run of letters of a line.
type lattice struct {
	text line
	// segments is indexed by start.
	segments     [][]segment
	partialNames []partialName
}

// listSegments returns every reading of every run of letters, indexed by its start.
func (l *lexicon) listSegments(text line) [][]segment {
	result := l.buildLattice(text)
	if brand, ok := findBrand(findBestPath(result.segments, 0, len(text.letters))); ok {
		// A brand of meat or cheese that is printed beside another food more often sells that food too.
		mainProduct := brand.getFood()
		result.applyBrand(brand, mainProduct != nil && !slices.Contains(l.savouryCategories, mainProduct.Category))
	}
	return result.segments
}

func (l *lexicon) buildLattice(text line) *lattice {
	readings := l.speller.listReadings(text)
	result := &lattice{text: text, segments: make([][]segment, len(text.letters))}
	for start := range result.segments {
		var extend func(node *phraseNode, index int, spellingCost float64)
		extend = func(node *phraseNode, index int, spellingCost float64) {
			for _, reading := range readings[index] {
				child := node.children[reading.word]
				if child == nil {
					continue
				}
				totalCost := spellingCost + reading.cost
				if child.phrase != nil {
					if found := newSegment(text, child.phrase, start, reading.end, totalCost); found.isPlausible() {
						result.segments[start] = append(result.segments[start], found)
					}
				}
				if child.completions != nil {
					result.partialNames = append(result.partialNames, partialName{start, reading.end, child, totalCost})
				}
				if child.children != nil {
					extend(child, reading.end, totalCost)
				}
			}
		}
		extend(&l.root, start, 0)
		result.segments[start] = append(result.segments[start], listUnknownSegments(text, start)...)
	}
	assignSurprisals(result.segments)
	return result
}

func newSegment(text line, matched *phrase, start, end int, spellingCost float64) segment {
	if spellingCost == 0 && isSingularOfBrand(matched, text.letters[end-1]) {
		spellingCost = singularBrandCost
	}
	cost := matched.cost + spellingCost
	if matched.isRareBrand() {
		cost += rareBrandSpellingWeight * spellingCost
	}
	if spellingCost == 0 && matched.role != roleModifier {
		// A known word of one or two letters ("w", "HP") would otherwise cost more than an unknown token.
		cost = min(cost, computeUnknownCost(end-start)-exactWordDiscount)
	}
	if matched.role == roleStore && start > 0 {
		cost += misplacedStoreCost
	} else if matched.isAlias && start > 0 {
		cost += misplacedBrandCost
	}
	return segment{start: start, end: end, phrase: matched, spellingCost: spellingCost, cost: cost}
}

func computeUnknownCost(letterCount int) float64 {
	return unknownTokenCost + unknownLetterCost*float64(letterCount)
}

// isSingularOfBrand reports whether letters that end in lastLetter omit the final "s" of a one-word brand, as "hall" does.
func isSingularOfBrand(matched *phrase, lastLetter byte) bool {
	return matched.isAlias && len(matched.words) == 1 && strings.HasSuffix(matched.text, "s") && lastLetter != 's'
}

func listUnknownSegments(text line, start int) []segment {
	var segments []segment
	tokenEnd := text.findTokenEnd(start)
	for end := start + 1; end <= tokenEnd; end++ {
		cost := computeUnknownCost(end - start)
		if !text.isBoundary[start] || !text.isBoundary[end] {
			cost += unknownFragmentCost
		}
		segments = append(segments, segment{start: start, end: end, cost: cost})
	}
	return segments
}

// assignSurprisals sets each segment's surprisal with the forward-backward algorithm.
func assignSurprisals(segments [][]segment) {
	length := len(segments)
	forward, backward := make([]float64, length+1), make([]float64, length+1)
	forward[0], backward[length] = 1, 1
	for start := range length {
		for _, candidate := range segments[start] {
			forward[candidate.end] += forward[start] * math.Exp(-candidate.cost)
		}
	}
	type meaning struct {
		end  int
		role role
		food *ingredient.Food
	}
	getMeaning := func(s segment) meaning { return meaning{s.end, s.phrase.role, s.phrase.food} }
	for start, candidates := range slices.Backward(segments) {
		weights := map[meaning]float64{}
		for _, candidate := range candidates {
			weight := math.Exp(-candidate.cost) * backward[candidate.end]
			backward[start] += weight
			if candidate.phrase != nil {
				weights[getMeaning(candidate)] += weight
			}
		}
		for index, candidate := range candidates {
			if candidate.phrase != nil {
				candidates[index].surprisal = -math.Log(forward[start] * weights[getMeaning(candidate)] / forward[length])
			}
		}
	}
}

// findBestPath returns the sequence of segments that covers the letters from start to end at the lowest total cost.
func findBestPath(segments [][]segment, start, end int) []segment {
	totalCosts := slices.Repeat([]float64{math.Inf(1)}, len(segments)+1)
	totalCosts[start] = 0
	lastSegments := make([]segment, len(segments)+1)
	for _, candidates := range segments[start:end] {
		for _, candidate := range candidates {
			if total := totalCosts[candidate.start] + candidate.cost; total < totalCosts[candidate.end] {
				totalCosts[candidate.end], lastSegments[candidate.end] = total, candidate
			}
		}
	}
	var path []segment
	for index := end; index > start; index = lastSegments[index].start {
		path = append(path, lastSegments[index])
	}
	slices.Reverse(path)
	return path
}

// isPlausible reports whether s could compete with reading its letters as unknown.
func (s segment) isPlausible() bool {
	return s.cost <= computeUnknownCost(s.end-s.start)+maxExcessCost
}

// computeDoubt returns the spelling cost beyond what is usual for an abbreviation of s's length.
// More printed letters fit fewer phrases by chance, so they tolerate more.
func (s segment) computeDoubt() float64 {
	return max(0, s.spellingCost-toleratedCostPerLetter*float64(s.end-s.start))
}

func (s segment) isConfident() bool {
	return s.computeDoubt() <= maxConfidentDoubt && (s.spellingCost == 0 || s.surprisal <= maxConfidentSurprisal)
}

// isPlainFood reports whether s is a food's own name, printed in full or as a usual abbreviation.
func (s segment) isPlainFood() bool {
	return s.hasRole(roleFood) && !s.phrase.isAlias && s.spellingCost <= maxPlainSpellingCost
}

// isChanceMatch reports whether s is one word that fits no better than it would fit an unknown word by chance.
func (s segment) isChanceMatch() bool {
	return len(s.phrase.words) == 1 && s.computeDoubt()+s.surprisal > maxWordUncertainty
}

func (s segment) hasRole(expected role) bool {
	return s.phrase != nil && s.phrase.role == expected
}

// isProduct reports whether s names or hints at a food or a non-food.
func (s segment) isProduct() bool {
	return s.getFood() != nil || s.hasRole(roleNonFood) || s.hasRole(roleNonFoodHint)
}

// getFood returns the food that s names, or nil.
func (s segment) getFood() *ingredient.Food {
	if s.phrase == nil {
		return nil
	}
	return s.phrase.food
}
