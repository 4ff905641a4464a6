package namematch

import (
	"maps"
	"math/bits"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

// Costs of the ways in which printed letters differ from a word.
const (
	// listedAbbreviationCost is divided by the abbreviation's length.
	listedAbbreviationCost = 2.4
	// shorteningCost applies once to a word with any letter dropped.
	shorteningCost       = 1.0
	droppedVowelCost     = 0.25
	droppedConsonantCost = 1.2
	// vowelAfterDropCost applies to a vowel that is kept although the letter before it is dropped.
	vowelAfterDropCost  = 0.5
	truncationCost      = 0.5
	truncatedLetterCost = 0.2
	contractionCost     = 2.5
	// confusedStrokeCost applies between "i" and "l" or "t", which many fonts print alike.
	confusedStrokeCost = 1.4
	confusedLetterCost = 3.0
	misspellingCost    = 5.0
	// reinterpretationCost applies to reading a token that is a known word or a listed abbreviation as another word.
	reinterpretationCost = 2.5
	missingSpaceCost     = 1.2
	spuriousSpaceCost    = 2.0
	maxWordCost          = 6.0
	// maxJoinedWordCost applies to a word that is only part of a token.
	maxJoinedWordCost = 4.0
	// maxUnsplitCost is the cost up to which a token that reads as one word is not searched for joined words.
	maxUnsplitCost = 2.0

	// Shorter tokens fit too many words once their first letter, or any letter, may be wrong.
	minConfusedLength   = 3
	minMisspelledLength = 5
	maxInitialsLength   = 2
	// minPluralLength keeps "cos" and "eos" whole.
	minPluralLength = 4
)

// shortFormCosts[n] is the extra cost of reading a longer word from n letters.
var shortFormCosts = [...]float64{1: 2.5, 2: 1.8, 3: 1.0, 4: 0.3}

// wordReading says that the letters from some start index up to end spell word.
type wordReading struct {
	word string
	end  int
	cost float64
}

// speller finds the known words that a run of printed letters can stand for.
type speller struct {
	root                letterNode
	spellingsByLength   map[int][]*spelling
	isSpelling          map[string]bool
	wordsByAbbreviation map[string][]string
	distinctPlurals     []string
}

func newSpeller(abbreviationsByWord map[string][]string, distinctPlurals []string) *speller {
	s := &speller{
		spellingsByLength:   map[int][]*spelling{},
		isSpelling:          map[string]bool{},
		wordsByAbbreviation: map[string][]string{},
		distinctPlurals:     distinctPlurals,
	}
	for _, word := range slices.Sorted(maps.Keys(abbreviationsByWord)) {
		for _, abbreviation := range abbreviationsByWord[word] {
			s.wordsByAbbreviation[abbreviation] = append(s.wordsByAbbreviation[abbreviation], word)
		}
	}
	return s
}

// findWord returns the form under which the lexicon stores a written word: its singular, as a rule.
func (s *speller) findWord(written string) string {
	if len(written) < minPluralLength || slices.Contains(s.distinctPlurals, written) {
		return written
	}
	return ingredient.Singularize(written)
}

// addWord registers the spellings of a written word and returns its stored form.
func (s *speller) addWord(written string) string {
	word := s.findWord(written)
	forms := []string{word, written}
	if len(word) > 3 && !slices.Contains(s.distinctPlurals, word+"s") {
		forms = append(forms, pluralizeWord(word))
	}
	for _, letters := range forms {
		if !s.isSpelling[letters] && letters != word+"s" {
			entry := &spelling{
				letters:       letters,
				word:          word,
				acceptsPlural: !slices.Contains(s.distinctPlurals, letters+"s"),
				letterSet:     computeLetterSet(letters),
			}
			s.root.insertSpelling(entry)
			s.spellingsByLength[len(letters)] = append(s.spellingsByLength[len(letters)], entry)
		}
		s.isSpelling[letters] = true
	}
	return word
}

func pluralizeWord(word string) string {
	for _, ending := range []string{"o", "ch", "sh", "x"} {
		if strings.HasSuffix(word, ending) {
			return word + "es"
		}
	}
	if stem, ok := strings.CutSuffix(word, "ry"); ok {
		return stem + "ries"
	}
	return word + "s"
}

// listReadings returns, for each index of text.letters, the words that can start there.
func (s *speller) listReadings(text line) [][]wordReading {
	readings := make([][]wordReading, len(text.letters)+1)
	for tokenStart := 0; tokenStart < len(text.letters); {
		tokenEnd := text.findTokenEnd(tokenStart)
		token := text.letters[tokenStart:tokenEnd]
		isKnownToken := s.isSpelling[token] || s.wordsByAbbreviation[token] != nil
		readings[tokenStart] = s.alignWords(newAlignment(text, tokenStart, isKnownToken))
		isOneWord := isKnownToken || slices.ContainsFunc(readings[tokenStart], func(reading wordReading) bool {
			return reading.end == tokenEnd && reading.cost <= maxUnsplitCost
		})
		for start := tokenStart + 1; start < tokenEnd && !isOneWord; start++ {
			readings[start] = s.alignWords(newAlignment(text, start, false))
		}
		if isKnownToken {
			s.penalizeReinterpretations(token, tokenEnd, readings[tokenStart])
		} else {
			readings[tokenStart] = append(readings[tokenStart], s.listMisspelledWords(token, tokenEnd)...)
		}
		readings[tokenStart] = append(readings[tokenStart], s.listContractedWords(text, token, tokenEnd)...)
		tokenStart = tokenEnd
	}
	return readings
}

// penalizeReinterpretations keeps "bag" from reading as "bagel". Initials are exempt,
// and so is a word that continues past the token ("chick peas").
func (s *speller) penalizeReinterpretations(token string, tokenEnd int, readings []wordReading) {
	for index, reading := range readings {
		if len(token) > maxInitialsLength && reading.cost > 0 && reading.end <= tokenEnd &&
			!slices.Contains(s.wordsByAbbreviation[token], reading.word) {
			readings[index].cost += reinterpretationCost
		}
	}
}

func (s *speller) alignWords(search *alignment) []wordReading {
	search.alignInitials(&s.root)
	for end := search.start + 1; end <= search.tokenEnd; end++ {
		for _, word := range s.wordsByAbbreviation[search.text.letters[search.start:end]] {
			search.addReading(word, end, listedAbbreviationCost/float64(end-search.start))
		}
	}
	return search.readings
}

// listContractedWords returns the words that initials and the next token contract, as in "c/nut" and "st/berry".
func (s *speller) listContractedWords(text line, initials string, tailStart int) []wordReading {
	if len(initials) > maxInitialsLength || tailStart == len(text.letters) {
		return nil
	}
	tailEnd := text.findTokenEnd(tailStart)
	tail := ingredient.Singularize(text.letters[tailStart:tailEnd])
	// "D&W" holds two initials, and contracts no word that ends in "and".
	if tail == "and" {
		return nil
	}
	var readings []wordReading
	for _, candidate := range s.root.listSpellingsByInitial(initials[0]) {
		rest, hasInitials := strings.CutPrefix(candidate.letters, initials)
		if hasInitials && len(tail) > 2 && len(rest) > len(tail)+1 && strings.HasSuffix(rest, tail) {
			readings = append(readings, wordReading{candidate.word, tailEnd, contractionCost})
		}
	}
	return readings
}

// listMisspelledWords returns the words that are one insertion, deletion, replacement or transposition away from token.
func (s *speller) listMisspelledWords(token string, tokenEnd int) []wordReading {
	if len(token) < minMisspelledLength {
		return nil
	}
	var readings []wordReading
	singular, letterSet := strings.TrimSuffix(token, "s"), computeLetterSet(token)
	for length := max(minMisspelledLength, len(singular)-1); length <= len(token)+1; length++ {
		for _, candidate := range s.spellingsByLength[length] {
			// One edit changes at most two letters of the set, and the plural a third.
			if bits.OnesCount32(letterSet^candidate.letterSet) > 3 {
				continue
			}
			if isOneEditApart(token, candidate.letters) || singular != token && isOneEditApart(singular, candidate.letters) {
				readings = append(readings, wordReading{candidate.word, tokenEnd, misspellingCost})
			}
		}
	}
	return readings
}

func isOneEditApart(a, b string) bool {
	if len(a) < len(b) {
		a, b = b, a
	}
	if len(a)-len(b) > 1 {
		return false
	}
	index := 0
	for index < len(b) && a[index] == b[index] {
		index++
	}
	if len(a) > len(b) {
		return a[index+1:] == b[index:]
	}
	isTransposed := index+1 < len(a) && a[index] == b[index+1] && a[index+1] == b[index] && a[index+2:] == b[index+2:]
	return isTransposed || index < len(a) && a[index+1:] == b[index+1:]
}
