package namematch

// confusableLetters lists, for a letter that OCR returned, the letters that it mistakes for it.
var confusableLetters = map[byte]string{
	'a': "r", 'b': "dr", 'c': "goe", 'd': "ob", 'e': "bfc", 'f': "ep", 'g': "c", 'h': "kmnw", 'i': "lt", 'j': "i", 'k': "x",
	'l': "iu", 'm': "hnw", 'n': "mhw", 'o': "dqcu", 'p': "fr", 'q': "o", 'r': "pa", 's': "g", 't': "i", 'u': "ovw", 'v': "uyw",
	'w': "mh", 'x': "k", 'y': "v",
}

// confusableLetterSets holds confusableLetters as bit sets.
var confusableLetterSets = buildConfusableLetterSets()

func buildConfusableLetterSets() (sets [256]uint32) {
	for printed, letters := range confusableLetters {
		sets[printed] = computeLetterSet(letters)
	}
	return sets
}

func isConfusable(printed, letter byte) bool {
	return confusableLetterSets[printed]&(1<<(letter-'a')) != 0
}

func computeConfusionCost(printed, letter byte) float64 {
	if printed == 'i' && (letter == 'l' || letter == 't') || printed == 'l' && letter == 'i' {
		return confusedStrokeCost
	}
	return confusedLetterCost
}

// computeMinConfusionCost returns the lowest cost of reading printed as another letter.
func computeMinConfusionCost(printed byte) float64 {
	if printed == 'i' || printed == 'l' {
		return confusedStrokeCost
	}
	return confusedLetterCost
}
