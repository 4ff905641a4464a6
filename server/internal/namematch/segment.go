package namematch

import (
	"math"
	"slices"

	"larderly/server/internal/ingredient"
)

// Costs of letters that spell no known phrase.
const (
	unknownTokenCost    = 2.5
	unknownLetterCost   = 2.1
	unknownFragmentCost = 3.5
	// misplacedStoreCost applies to a store or maker that does not start the line.
	misplacedStoreCost = 2.0
)

const (
	toleratedCostPerLetter = 0.3
	maxConfidentDoubt      = 1.4
)

// segment reads letters[start:end] of a line as one phrase.
type segment struct {
	start, end int
	// phrase is nil for unknown letters.
	phrase *phrase
	// spellingCost measures how far the printed letters are from the phrase.
	spellingCost float64
	cost         float64
}

// listSegments returns every reading of every run of letters, indexed by its start.
func (l *lexicon) listSegments(text line) [][]segment {
	readings := l.speller.listReadings(text)
	segments := make([][]segment, len(text.letters))
	for start := range segments {
		var extend func(node *phraseNode, index int, spellingCost float64)
		extend = func(node *phraseNode, index int, spellingCost float64) {
			for _, reading := range readings[index] {
				child := node.children[reading.word]
				if child == nil {
					continue
				}
				totalCost := spellingCost + reading.cost
				if child.phrase != nil {
					segments[start] = append(segments[start], newSegment(child.phrase, start, reading.end, totalCost))
				}
				if child.children != nil {
					extend(child, reading.end, totalCost)
				}
			}
		}
		extend(&l.root, start, 0)
		segments[start] = append(segments[start], listUnknownSegments(text, start)...)
	}
	return segments
}

func newSegment(matched *phrase, start, end int, spellingCost float64) segment {
	cost := matched.cost + spellingCost
	if matched.role == roleStore && start > 0 {
		cost += misplacedStoreCost
	}
	return segment{start: start, end: end, phrase: matched, spellingCost: spellingCost, cost: cost}
}

func listUnknownSegments(text line, start int) []segment {
	var segments []segment
	tokenEnd := text.findTokenEnd(start)
	for end := start + 1; end <= tokenEnd; end++ {
		cost := unknownTokenCost + unknownLetterCost*float64(end-start)
		if !text.isBoundary[start] || !text.isBoundary[end] {
			cost += unknownFragmentCost
		}
		segments = append(segments, segment{start: start, end: end, cost: cost})
	}
	return segments
}

// findBestPath returns the sequence of segments that covers the line at the lowest total cost.
func findBestPath(segments [][]segment) []segment {
	totalCosts := slices.Repeat([]float64{math.Inf(1)}, len(segments)+1)
	totalCosts[0] = 0
	lastSegments := make([]segment, len(segments)+1)
	for start, candidates := range segments {
		for _, candidate := range candidates {
			if total := totalCosts[start] + candidate.cost; total < totalCosts[candidate.end] {
				totalCosts[candidate.end], lastSegments[candidate.end] = total, candidate
			}
		}
	}
	var path []segment
	for end := len(segments); end > 0; end = lastSegments[end].start {
		path = append(path, lastSegments[end])
	}
	slices.Reverse(path)
	return path
}

// computeDoubt returns the spelling cost beyond what is usual for an abbreviation of s's length.
// More printed letters fit fewer phrases by chance, so they tolerate more.
func (s segment) computeDoubt() float64 {
	return max(0, s.spellingCost-toleratedCostPerLetter*float64(s.end-s.start))
}

func (s segment) isConfident() bool {
	return s.computeDoubt() <= maxConfidentDoubt
}

func (s segment) hasRole(expected role) bool {
	return s.phrase != nil && s.phrase.role == expected
}

// getFood returns the food that s names, or nil.
func (s segment) getFood() *ingredient.Food {
	if s.phrase == nil {
		return nil
	}
	return s.phrase.food
}
