package namematch

import (
	"regexp"
	"strings"

	"larderly/server/internal/ingredient"
)

const (
	digits = "0123456789"
	// maxLineLetters bounds the work of one match. Printed descriptions are far shorter.
	maxLineLetters = 80
)

var (
	sizePattern = regexp.MustCompile(
		`(?i)\d+(?:[.,]\d+)?(?:\s?(?:kg|gm?|gr|grams?|mg|ml|cl|l|ltr?|litres?|liters?|lbs?|oz|z|fl ?oz|` +
			`pk|pack|ct|count|pcs?|ea|pt|pints?|qt|gal|dz|doz|lt|sf|rl|ft|yd|cm|mm|mcg|iu)\b|(?:[sxw]|st|nd|in)\b|x\d+)`)
	camelCasePattern = regexp.MustCompile(`([a-z])([A-Z][a-z])`)
	// misreadDigitPattern finds a digit that OCR returned for a letter: between letters, or at a word's edge.
	misreadDigitPattern = regexp.MustCompile(`[a-z](?:00|[01568])[a-z]|\b[015][a-z]{2}|\b8[a-z]{3}|[a-z]{3}[015]\b|\b0[il1]{2}\b`)
	digitReplacer       = strings.NewReplacer("0", "o", "1", "i", "5", "s", "6", "g", "8", "b")
	letterRunPattern    = regexp.MustCompile(`[a-z]+`)
)

// line is a description reduced to its letters, so that words can be found across missing or spurious spaces.
type line struct {
	letters string
	// isBoundary[index] is true when a printed token starts or ends before letters[index].
	isBoundary []bool
}

func parseLine(description string) line {
	text := sizePattern.ReplaceAllString(description, " ")
	text = ingredient.FoldText(camelCasePattern.ReplaceAllString(text, "$1 $2"))
	// The second pass finds digits whose neighbouring letter the first pass consumed, as in "c0c0a".
	for range 2 {
		text = misreadDigitPattern.ReplaceAllStringFunc(text, digitReplacer.Replace)
	}
	result := line{isBoundary: []bool{true}}
	for _, token := range letterRunPattern.FindAllString(text, -1) {
		if len(result.letters)+len(token) > maxLineLetters {
			break
		}
		result.letters += token
		result.isBoundary = append(result.isBoundary, make([]bool, len(token))...)
		result.isBoundary[len(result.letters)] = true
	}
	return result
}

// findTokenEnd returns the end of the printed token that holds letters[index].
func (l line) findTokenEnd(index int) int {
	end := index + 1
	for !l.isBoundary[end] {
		end++
	}
	return end
}
