package namematch

import (
	"math"
	"slices"

	"larderly/server/internal/ingredient"
)

// Scores for choosing the segment that names the product. A food scores its rank, from 1 to 7.
const (
	nonFoodScore     = 8.0
	foodHintScore    = 0.0
	nonFoodHintScore = -1.0
	// laterSegmentScore favours the last of equal ranks, since English puts the head noun last.
	laterSegmentScore     = 0.15
	accompanimentPenalty  = 5.0
	toleratedSpellingCost = 1.5
	foodSpellingWeight    = 1.0
	nonFoodSpellingWeight = 2.5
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
	doubt := max(0, candidate.spellingCost-toleratedSpellingCost)
	switch {
	case candidate.hasRole(roleFood):
		return float64(l.ranks[candidate.phrase.food]) - foodSpellingWeight*doubt
	case candidate.hasRole(roleFoodHint):
		return foodHintScore - foodSpellingWeight*doubt
	case candidate.hasRole(roleNonFood):
		return nonFoodScore - nonFoodSpellingWeight*doubt
	case candidate.hasRole(roleNonFoodHint):
		return nonFoodHintScore - nonFoodSpellingWeight*doubt
	default:
		return math.Inf(-1)
	}
}

// refineHead returns the more specific phrase that the head forms with another segment of the line,
// as "almond" does in "almond unsweetened milk", or else the head's own phrase.
func (l *lexicon) refineHead(path []segment, headIndex int) *phrase {
	head := path[headIndex].phrase
	headWords := head.words
	if head.isAlias {
		headWords = ingredient.SplitSingularWords(head.food.Name)
	}
	refined := head
	for index, other := range path {
		if index == headIndex || other.phrase == nil || other.spellingCost > maxConfidentSpellingCost {
			continue
		}
		for _, words := range [][]string{slices.Concat(other.phrase.words, headWords), slices.Concat(headWords, other.phrase.words)} {
			combined := l.findPhrase(words)
			// A combination that only restates the head's food must not hide one that changes it.
			if combined != nil && combined.role == roleFood && refined.food == head.food {
				refined = combined
			}
		}
	}
	return refined
}
