package namematch

import "strings"

// alignment searches for the words that the letters from start can stand for.
type alignment struct {
	text      line
	start     int
	candidate spelling
	readings  []wordReading
}

// alignmentState counts the consumed letters of the line and of the candidate.
type alignmentState struct {
	textIndex    int
	wordIndex    int
	cost         float64
	isShortened  bool
	crossesSpace bool
}

// alignSpellings aligns each spelling, taking its first letter as matched at initialCost.
func (a *alignment) alignSpellings(spellings []spelling, initialCost float64) {
	for _, a.candidate = range spellings {
		a.advance(alignmentState{textIndex: a.start + 1, wordIndex: 1, cost: initialCost})
	}
}

// advance records the reading that ends at state, then matches the next printed letter
// with a later letter of the candidate, dropping the letters in between.
func (a *alignment) advance(state alignmentState) {
	a.endWord(state)
	if state.textIndex == len(a.text.letters) {
		return
	}
	if a.text.isBoundary[state.textIndex] {
		if state.isShortened {
			return
		}
		state.cost += spuriousSpaceCost
		state.crossesSpace = true
	}
	printed, word := a.text.letters[state.textIndex], a.candidate.letters
	state.textIndex++
	for state.wordIndex < len(word) && state.cost <= maxWordCost {
		letter := word[state.wordIndex]
		state.wordIndex++
		if letter == printed {
			a.advance(state)
			return
		}
		if !state.isShortened && strings.IndexByte(confusableLetters[printed], letter) >= 0 {
			confused := state
			confused.cost += confusedLetterCost
			a.advance(confused)
		}
		if state.crossesSpace {
			return
		}
		state.cost += computeDropCost(word, state.wordIndex-1)
		if !state.isShortened {
			state.cost += shorteningCost
			state.isShortened = true
		}
	}
}

// endWord records the candidate as ending at state, with the rest of it truncated.
func (a *alignment) endWord(state alignmentState) {
	cost, length := state.cost, state.textIndex-a.start
	if remainder := len(a.candidate.letters) - state.wordIndex; remainder > 0 {
		if state.crossesSpace || length < 3 && !a.text.isBoundary[state.textIndex] {
			return
		}
		cost += truncatedLetterCost * float64(remainder)
		if state.textIndex < len(a.text.letters) {
			cost += truncationCost
		}
		if !state.isShortened {
			cost += shorteningCost
		}
	}
	if cost > 0 && length < len(shortFormCosts) {
		cost += shortFormCosts[length]
	}
	a.addReading(a.candidate.word, state.textIndex, cost)
	if a.candidate.acceptsPlural && length > 2 && !a.text.isBoundary[state.textIndex] && a.text.letters[state.textIndex] == 's' {
		a.addReading(a.candidate.word, state.textIndex+1, cost)
	}
}

func (a *alignment) addReading(word string, end int, cost float64) {
	maxCost := maxWordCost
	for _, edge := range [...]int{a.start, end} {
		if !a.text.isBoundary[edge] {
			cost += missingSpaceCost / 2
			maxCost = maxJoinedWordCost
		}
	}
	if cost <= maxCost {
		a.readings = append(a.readings, wordReading{word, end, cost})
	}
}

// computeDropCost returns the cost of omitting word[index]. Vowels and redundant consonants go first.
func computeDropCost(word string, index int) float64 {
	switch letter := word[index]; {
	case letter == 'a', letter == 'e', letter == 'i', letter == 'o', letter == 'u', letter == word[index-1]:
		return droppedVowelCost
	case letter == 'c' && strings.HasPrefix(word[index+1:], "k"):
		return droppedVowelCost
	default:
		return droppedConsonantCost
	}
}
