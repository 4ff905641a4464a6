package queryparser

import (
	"github.com/hbollon/go-edlib"

	"larderly/server/internal/ingredient"
)

const (
	minTypoWordLength = 5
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

// correctWord returns word itself when it is known, short or far from every target.
func (s *speller) correctWord(word string) string {
	singular := ingredient.Singularize(word)
	if _, isKnown := s.isTargetBySingular[singular]; isKnown || len(word) < minTypoWordLength {
		return word
	}
	maxDistance := 1
	if len(word) >= minTwoTypoWordLength {
		maxDistance = 2
	}
	correction := word
	for _, target := range s.targetsByInitial[word[0]] {
		for _, typed := range []string{word, singular} {
			if max(len(typed)-len(target), len(target)-len(typed)) > maxDistance {
				continue
			}
			if distance := edlib.OSADamerauLevenshteinDistance(typed, target); distance <= maxDistance {
				correction, maxDistance = target, distance-1
			}
		}
	}
	return correction
}
