package namematch

import "strings"

// minJoinedLength is the shortest truncation that may share a token with another word, except at the end of the line.
const minJoinedLength = 3

// alignment searches for the words that the letters from start can stand for.
type alignment struct {
	text      line
	start     int
	candidate *spelling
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
	// Unless the first letter ends its token, a candidate must also hold the second.
	requiredLetters := ^uint32(0)
	if second := a.start + 1; !a.text.isBoundary[second] {
		requiredLetters = computeLetterSet(a.text.letters[second : second+1])
		if initialCost == 0 {
			requiredLetters |= computeLetterSet(confusableLetters[a.text.letters[second]])
		}
	}
	for index := range spellings {
		if a.candidate = &spellings[index]; a.candidate.letterSet&requiredLetters != 0 || len(a.candidate.letters) == 1 {
			a.advance(alignmentState{textIndex: a.start + 1, wordIndex: 1, cost: initialCost})
		}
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
	for state.wordIndex < len(word) && state.cost <= a.getMaxCost() {
		letter := word[state.wordIndex]
		state.wordIndex++
		if letter == printed {
			a.advance(state)
			return
		}
		if !state.isShortened && strings.IndexByte(confusableLetters[printed], letter) >= 0 {
			confused := state
			confused.cost += computeConfusionCost(printed, letter)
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
		isLineEnd := state.textIndex == len(a.text.letters)
		isWholeToken := a.text.isBoundary[a.start] && a.text.isBoundary[state.textIndex]
		if state.crossesSpace || length < minJoinedLength && !isWholeToken && !isLineEnd {
			return
		}
		cost += truncatedLetterCost * float64(remainder)
		if !isLineEnd {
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

func (a *alignment) getMaxCost() float64 {
	if a.text.isBoundary[a.start] {
		return maxWordCost
	}
	return maxJoinedWordCost
}

func (a *alignment) addReading(word string, end int, cost float64) {
	maxCost := a.getMaxCost()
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

func computeLetterSet(letters string) uint32 {
	var set uint32
	for _, letter := range []byte(letters) {
		set |= 1 << (letter - 'a')
	}
	return set
}

func computeConfusionCost(printed, letter byte) float64 {
	if printed == 'i' && letter == 'l' || printed == 'l' && letter == 'i' {
		return confusedStrokeCost
	}
	return confusedLetterCost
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
