package namematch

import (
	"math"
	"slices"
)

// Scores for choosing the segment that names the product. A food scores its rank, from 1 to 7.
const (
	nonFoodScore     = 8.0
	foodHintScore    = 0.0
	nonFoodHintScore = -1.0
	// maxAliasScore puts a brand above flavours, meat included, and below a named product.
	maxAliasScore = 4.7
	// laterSegmentScore favours the last of equal ranks, since English puts the head noun last.
	laterSegmentScore     = 0.15
	accompanimentPenalty  = 5.0
	foodSpellingWeight    = 1.3
	nonFoodSpellingWeight = 4.0
)

// Limits on a guessed head: its doubt, and the cost that it adds to the best path.
const (
	maxGuessDoubt     = 2.7
	maxGuessExtraCost = 2.0
)

// findHead returns the index of the segment that names the product, or -1 when none does.
func (l *lexicon) findHead(path []segment) int {
	headIndex, bestScore, isAccompaniment := -1, math.Inf(-1), false
	for index, candidate := range path {
		if candidate.hasRole(roleConnector) && headIndex >= 0 {
			isAccompaniment = true
		}
		score := l.scoreHead(candidate) + laterSegmentScore*float64(index)
		if isAccompaniment {
			score -= accompanimentPenalty
		}
		if score > bestScore {
			headIndex, bestScore = index, score
		}
	}
	return headIndex
}

func (l *lexicon) scoreHead(candidate segment) float64 {
	doubt := candidate.computeDoubt()
	switch {
	case candidate.hasRole(roleFood) && candidate.phrase.isAlias:
		return min(float64(l.ranks[candidate.phrase.food]), maxAliasScore) - foodSpellingWeight*doubt
	case candidate.hasRole(roleFood):
		return float64(l.ranks[candidate.phrase.food]) - foodSpellingWeight*doubt
	case candidate.hasRole(roleFoodHint):
		return foodHintScore - foodSpellingWeight*doubt
	case candidate.hasRole(roleNonFood):
		// Skipping a food is worse than listing a non-food, so even a usual abbreviation counts against it.
		return nonFoodScore - candidate.spellingCost - nonFoodSpellingWeight*doubt
	case candidate.hasRole(roleNonFoodHint):
		return nonFoodHintScore - nonFoodSpellingWeight*doubt
	default:
		return math.Inf(-1)
	}
}

// guessHead returns a path with a head for a line whose best path has none, by rereading the stretch of path
// that costs least to reread as a product. It returns nil when every such reading is implausible.
func (l *lexicon) guessHead(segments [][]segment, path []segment) []segment {
	var bestPath []segment
	lowestExtraCost := maxGuessExtraCost
	for first := range path {
		replacedCost := 0.0
		for last := first; last < len(path); last++ {
			replacedCost += path[last].cost
			for _, candidate := range segments[path[first].start] {
				isProduct := candidate.getFood() != nil || candidate.hasRole(roleNonFood)
				if isProduct && candidate.computeDoubt() <= maxGuessDoubt && candidate.end == path[last].end && candidate.cost-replacedCost < lowestExtraCost {
					lowestExtraCost = candidate.cost - replacedCost
					bestPath = slices.Concat(path[:first], []segment{candidate}, path[last+1:])
				}
			}
		}
	}
	return bestPath
}

// refineHead returns the more specific phrase that the head forms with another segment of the line,
// as "almond" does in "almond unsweetened milk", or else the head's own phrase.
func (l *lexicon) refineHead(path []segment, headIndex int) *phrase {
	head := path[headIndex].phrase
	for index, other := range path {
		if other.hasRole(roleConnector) && index > headIndex {
			break
		}
		if index == headIndex || other.phrase == nil || !other.isConfident() {
			continue
		}
		if combined := l.combinePhrases(head, other.phrase); combined != nil {
			return combined
		}
	}
	return head
}

// combinePhrases returns the phrase for another food that head and other form in either order, or nil.
// The name of head's food stands in for a brand, so that "Tropicana" and "orange" form "orange juice".
func (l *lexicon) combinePhrases(head, other *phrase) *phrase {
	candidates := []*phrase{
		l.findPhrase(slices.Concat(other.words, head.words)),
		l.findPhrase(slices.Concat(head.words, other.words)),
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
