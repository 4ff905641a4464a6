package namematch

// minJoinedLength is the shortest truncation that may share a token with another word, except at the end of the line.
const minJoinedLength = 3

// alignment searches for the words that the letters from start can stand for.
type alignment struct {
	text     line
	start    int
	readings []wordReading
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

// alignInitials aligns the spellings whose first letter is the one at start, or one that OCR mistakes for it.
func (a *alignment) alignInitials(root *letterNode) {
	printed := a.text.letters[a.start]
	allowsConfusion := a.text.findTokenEnd(a.start)-a.start >= minConfusedLength
	for _, node := range root.children {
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
	a.matchLetter(node, state, false)
}

// matchLetter matches the printed letter at state.textIndex with a descendant of node, dropping the letters in between.
// followsDrop is true when the letter of node was dropped.
func (a *alignment) matchLetter(node *letterNode, state alignmentState, followsDrop bool) {
	if state.cost > a.getMaxCost() {
		return
	}
	printed := a.text.letters[state.textIndex]
	state.wordIndex++
	for _, child := range node.children {
		matched := state
		matched.textIndex++
		if child.letter == printed {
			if followsDrop && isVowel(printed) {
				matched.cost += vowelAfterDropCost
			}
			a.advance(child, matched)
			continue
		}
		if isConfusable(printed, child.letter) && !(state.isShortened && state.isConfused) {
			matched.cost += computeConfusionCost(printed, child.letter)
			matched.isConfused = true
			a.advance(child, matched)
		}
		if !state.crossesSpace && child.descendantLetters&(1<<(printed-'a')|confusableLetterSets[printed]) != 0 {
			dropped := state
			dropped.cost += child.dropCost
			if !state.isShortened {
				dropped.cost += shorteningCost
				dropped.isShortened = true
			}
			a.matchLetter(child, dropped, true)
		}
	}
}

// endWords records each spelling of node as ending at state, with the rest of it truncated.
func (a *alignment) endWords(node *letterNode, state alignmentState) {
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
		if cost > a.getMaxCost() {
			return
		}
		a.addReading(candidate.word, state.textIndex, cost)
		if precedesPlural && candidate.acceptsPlural {
			a.addReading(candidate.word, state.textIndex+1, cost)
		}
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
