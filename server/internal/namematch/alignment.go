package namematch

import "strings"

// minJoinedLength is the shortest truncation that may share a token with another word, except at the end of the line.
const minJoinedLength = 3

// alignment searches for the words that the letters from start can stand for.
type alignment struct {
	text     line
	start    int
	tokenEnd int
	// stemEnd is tokenEnd less a final "s", which a spelling need not hold.
	stemEnd int
	// maxCost bounds a reading that reaches tokenEnd, and maxPartialCost one that ends inside the token.
	maxCost, maxPartialCost float64
	readings                []wordReading
}

// alignmentState counts the consumed letters of the line and of the spelling.
type alignmentState struct {
	textIndex    int
	wordIndex    int
	cost         float64
	isShortened  bool
	isConfused   bool
	crossesSpace bool
}

func newAlignment(text line, start int, isKnownToken bool) *alignment {
	a := &alignment{text: text, start: start, tokenEnd: text.findTokenEnd(start)}
	a.maxCost, a.maxPartialCost = maxWordCost, maxJoinedWordCost-missingSpaceCost/2
	a.stemEnd = len(strings.TrimSuffix(text.letters[:a.tokenEnd], "s"))
	switch {
	case !text.isBoundary[start]:
		a.maxCost, a.maxPartialCost = maxJoinedWordCost-missingSpaceCost/2, maxJoinedWordCost-missingSpaceCost
	case isKnownToken && a.tokenEnd-start > maxInitialsLength:
		// A known token is never split, and another reading of it pays reinterpretationCost.
		a.maxCost, a.maxPartialCost = maxWordCost-reinterpretationCost, -1
	}
	return a
}

// alignInitials aligns the spellings whose first letter is the one at start, or one that OCR mistakes for it.
func (a *alignment) alignInitials(root *letterNode) {
	printed := a.text.letters[a.start]
	allowsConfusion := a.tokenEnd-a.start >= minConfusedLength
	for index := range root.children {
		node := &root.children[index]
		state := alignmentState{textIndex: a.start + 1, wordIndex: 1}
		if node.letter == printed {
			a.advance(node, state)
		} else if allowsConfusion && isConfusable(printed, node.letter) {
			state.cost, state.isConfused = computeConfusionCost(printed, node.letter), true
			a.advance(node, state)
		}
	}
}

// advance records the readings that end at node, then consumes the next printed letter.
func (a *alignment) advance(node *letterNode, state alignmentState) {
	if state.cost > a.maxCost {
		return
	}
	a.endWords(node, state)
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
	if a.canContinue(node, state.textIndex, state.cost) {
		a.matchLetter(node, state, false)
	}
}

// canContinue reports whether the descendants of node may match the letters from textIndex within the cost limits.
func (a *alignment) canContinue(node *letterNode, textIndex int, cost float64) bool {
	end := textIndex + 1
	if cost > a.maxPartialCost {
		end = max(end, a.stemEnd)
	}
	for index := textIndex; index < end && cost <= a.maxCost; index++ {
		printed := a.text.letters[index]
		if node.descendantLetters&(1<<(printed-'a')) != 0 {
			continue
		}
		if node.descendantLetters&confusableLetterSets[printed] == 0 {
			return false
		}
		cost += computeMinConfusionCost(printed)
	}
	return cost <= a.maxCost
}

// matchLetter matches the printed letter at state.textIndex with a descendant of node, dropping the letters in between.
// followsDrop is true when the letter of node was dropped.
func (a *alignment) matchLetter(node *letterNode, state alignmentState, followsDrop bool) {
	printed := a.text.letters[state.textIndex]
	state.wordIndex++
	for index := range node.children {
		child := &node.children[index]
		matched := state
		matched.textIndex++
		if child.letter == printed {
			if followsDrop && isVowel(printed) {
				matched.cost += vowelAfterDropCost
			}
			a.advance(child, matched)
			continue
		}
		if isConfusable(printed, child.letter) && (!state.isShortened || !state.isConfused) {
			matched.cost += computeConfusionCost(printed, child.letter)
			matched.isConfused = true
			a.advance(child, matched)
		}
		if state.crossesSpace {
			continue
		}
		dropped := state
		dropped.cost += child.dropCost
		if !state.isShortened {
			dropped.cost += shorteningCost
			dropped.isShortened = true
		}
		if a.canContinue(child, dropped.textIndex, dropped.cost) {
			a.matchLetter(child, dropped, true)
		}
	}
}

// endWords records each spelling of node as ending at state, with the rest of it truncated.
func (a *alignment) endWords(node *letterNode, state alignmentState) {
	maxCost := a.maxCost
	if !a.text.isBoundary[state.textIndex] && a.text.letters[state.textIndex] != 's' {
		maxCost = a.maxPartialCost
	}
	if state.cost > maxCost {
		return
	}
	length := state.textIndex - a.start
	isLineEnd := state.textIndex == len(a.text.letters)
	isWholeToken := a.text.isBoundary[a.start] && a.text.isBoundary[state.textIndex]
	allowsTruncation := !state.crossesSpace && (length >= minJoinedLength || isWholeToken || isLineEnd)
	precedesPlural := length > 2 && !a.text.isBoundary[state.textIndex] && a.text.letters[state.textIndex] == 's'
	for _, candidate := range node.spellings {
		cost := state.cost
		if remainder := len(candidate.letters) - state.wordIndex; remainder > 0 {
			if !allowsTruncation {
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
		// The remaining spellings are longer, so they cost more.
		if cost > maxCost {
			return
		}
		a.addReading(candidate.word, state.textIndex, cost)
		if precedesPlural && candidate.acceptsPlural {
			a.addReading(candidate.word, state.textIndex+1, cost)
		}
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
