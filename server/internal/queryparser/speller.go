package queryparser

import (
	"math/bits"
	"strings"

	"github.com/hbollon/go-edlib"

	"larderly/server/internal/ingredient"
)

const (
	minTypoWordLength = 5
	// maxShortWordLength is the length up to which one changed consonant usually makes another real word.
	maxShortWordLength = 6
	// minTwoTypoWordLength is the length from which a word may have two typos.
	minTwoTypoWordLength = 8
)

// correctableRoles are the roles, besides the constraints, whose words a typo is corrected to.
var correctableRoles = []role{
	roleNegator, roleAllergyNegator, roleTrailingAllergyNegator, roleRecipeCue, roleMealCue, roleOpenRequestCue, roleRequestCue,
}

// speller corrects a word to the nearest word of the lexicon that has the same first letter.
type speller struct {
	// isTargetBySingular holds every word of the lexicon.
	isTargetBySingular map[string]bool
	targetsByInitial   map[byte][]string
}

func newSpeller() *speller {
	return &speller{isTargetBySingular: map[string]bool{}, targetsByInitial: map[byte][]string{}}
}

func (s *speller) addWord(word string, isTarget bool) {
	singular := ingredient.Singularize(word)
	wasTarget := s.isTargetBySingular[singular]
	s.isTargetBySingular[singular] = wasTarget || isTarget
	if isTarget && !wasTarget {
		s.targetsByInitial[word[0]] = append(s.targetsByInitial[word[0]], word)
	}
}

func (s *speller) isKnownWord(word string) bool {
	_, isKnown := s.isTargetBySingular[ingredient.Singularize(word)]
	return isKnown
}

// correctWord returns word itself when it is short or far from every target.
func (s *speller) correctWord(word string) string {
	singular := ingredient.Singularize(word)
	if len(singular) < minTypoWordLength {
		return word
	}
	maxDistance := 1
	if len(word) >= minTwoTypoWordLength {
		maxDistance = 2
	}
	correction := word
	for _, target := range s.targetsByInitial[word[0]] {
		for _, typed := range []string{word, singular} {
			if !canBeWithinDistance(typed, target, maxDistance) || isLikelyAnotherWord(typed, target) {
				continue
			}
			if distance := edlib.OSADamerauLevenshteinDistance(typed, target); distance <= maxDistance {
				correction, maxDistance = target, distance-1
			}
		}
	}
	return correction
}

// canBeWithinDistance is a cheap filter: one edit changes the length by at most one, and the set of letters by at most two.
func canBeWithinDistance(a, b string, distance int) bool {
	return max(len(a)-len(b), len(b)-len(a)) <= distance && bits.OnesCount32(computeLetterSet(a)^computeLetterSet(b)) <= 2*distance
}

func computeLetterSet(word string) (letters uint32) {
	for index := range len(word) {
		letters |= 1 << (word[index] % 32)
	}
	return letters
}

// isLikelyAnotherWord is true for "baton" and "bacon", and false for "lemun" and "lemon".
func isLikelyAnotherWord(typed, target string) bool {
	if len(typed) != len(target) || len(typed) > maxShortWordLength {
		return false
	}
	var typedLetters, targetLetters string
	for index := range len(typed) {
		if typed[index] != target[index] {
			typedLetters, targetLetters = typedLetters+typed[index:index+1], targetLetters+target[index:index+1]
		}
	}
	return len(typedLetters) == 1 && strings.Trim(typedLetters+targetLetters, "aeiouy") != ""
}
