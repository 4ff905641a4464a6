package namematch

import (
	"cmp"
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
	laterSegmentScore    = 0.15
	accompanimentPenalty = 5.0
	// The weights penalise an improbable reading and a distant spelling.
	surprisalWeight    = 1.5
	foodDoubtWeight    = 1.0
	aliasDoubtWeight   = 1.3
	nonFoodDoubtWeight = 3.0
)

// Limits on a guessed head, which is not on the cheapest path.
const (
	maxGuessSurprisal = 2.3
	maxGuessDoubt     = 3.5
)

// findHead returns the index of the segment that names the product, or -1 when none does.
func (l *lexicon) findHead(path []segment) int {
	headIndex, bestScore, isAccompaniment := -1, math.Inf(-1), false
	for index, candidate := range path {
		if candidate.hasRole(roleConnector) && headIndex >= 0 {
			isAccompaniment = true
		}
		if !candidate.isProduct() {
			continue
		}
		score := l.scoreHead(candidate) - surprisalWeight*candidate.surprisal + laterSegmentScore*float64(index)
		if isAccompaniment {
			score -= accompanimentPenalty
		}
		if score > bestScore {
			headIndex, bestScore = index, score
		}
	}
	return headIndex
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
		return nonFoodScore - nonFoodDoubtWeight*doubt
	case candidate.hasRole(roleNonFoodHint):
		return nonFoodHintScore - nonFoodDoubtWeight*doubt
	case candidate.hasRole(roleFoodHint):
		return foodHintScore - aliasDoubtWeight*doubt
	case candidate.phrase.isAlias:
		return min(rank, maxAliasScore) - aliasDoubtWeight*doubt
	default:
		return rank - foodDoubtWeight*doubt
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
		if combined := l.combinePhrases(head, other.phrase); combined != nil {
			return combined
		}
		if variety := other.getFood(); variety != nil && variety != head.food && variety.IsKindOf(head.food) {
			return other.phrase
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
