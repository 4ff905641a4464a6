package receiptparser

import (
	"regexp"
	"slices"
	"strings"
)

// A label is a row's letters in lower case with no spaces, because the recogniser both splits and joins
// words. A labelPattern reports whether a label has some wording, and allows for misread letters.
type labelPattern func(label string) bool

// The lengths from which a word is still recognised with one misread letter.
const (
	minInexactQualifierLength = 3
	minInexactKeywordLength   = 4
	// A shorter label or phrase differs from many a product's name by one letter, as "time" does from "lime".
	minInexactLength = 6
)

// isLetterMisreading is indexed by a printed letter and a letter that the recogniser returns for it.
var isLetterMisreading = func() (table [256][256]bool) {
	for pair := range strings.FieldsSeq(`ao ar be cg ce do ec ef fe gs gq gc hn hm il it li lt mh mn nm nh oa od ou oc oq ti tl uo uv vu vy wh wn wm wu yv`) {
		table[pair[0]][pair[1]] = true
	}
	return table
}()

// startsWithWord reports whether label starts with word. With canDiffer, one letter may be misread.
func startsWithWord(label, word string, canDiffer bool) bool {
	if len(label) < len(word) {
		return false
	}
	for index := range len(word) {
		if label[index] == word[index] {
			continue
		}
		if !canDiffer || !isLetterMisreading[word[index]][label[index]] {
			return false
		}
		canDiffer = false
	}
	return true
}

// matchWhole matches a label that consists of the space-separated keywords and qualifiers, and has at
// least one keyword. "Total due" is then a total, and "Total yogurt" is not.
func matchWhole(keywords, qualifiers string) labelPattern {
	// A run of the letter x masks a card number.
	keywordList, qualifierList := strings.Fields(keywords), strings.Fields(qualifiers+" x")
	const unreached, afterQualifiers, afterKeyword = 0, 1, 2
	return func(label string) bool {
		// states holds, for each index of label, what the words that end there include.
		states := make([]uint8, len(label)+1)
		states[0] = afterQualifiers
		isLong := len(label) >= minInexactLength
		for index := range len(label) {
			if states[index] == unreached {
				continue
			}
			for _, word := range keywordList {
				if startsWithWord(label[index:], word, isLong && len(word) >= minInexactKeywordLength) {
					states[index+len(word)] = afterKeyword
				}
			}
			for _, word := range qualifierList {
				if startsWithWord(label[index:], word, isLong && len(word) >= minInexactQualifierLength) {
					states[index+len(word)] = max(states[index+len(word)], states[index])
				}
			}
		}
		return states[len(label)] == afterKeyword
	}
}

// matchPart matches a label that contains one of the space-separated phrases. A phrase that starts with
// "^" or ends with "$" must start or end the label, and "a(b|c)" stands for "ab" and "ac".
func matchPart(phrases string) labelPattern {
	var expanded []string
	for phrase := range strings.FieldsSeq(phrases) {
		expanded = append(expanded, expandAlternatives(phrase)...)
	}
	return func(label string) bool {
		return slices.ContainsFunc(expanded, func(phrase string) bool { return containsPhrase(label, phrase) })
	}
}

func expandAlternatives(phrase string) []string {
	before, rest, hasGroup := strings.Cut(phrase, "(")
	if !hasGroup {
		return []string{phrase}
	}
	group, after, _ := strings.Cut(rest, ")")
	var expanded []string
	for alternative := range strings.SplitSeq(group, "|") {
		expanded = append(expanded, expandAlternatives(before+alternative+after)...)
	}
	return expanded
}

func containsPhrase(label, phrase string) bool {
	phrase, isAtStart := strings.CutPrefix(phrase, "^")
	phrase, isAtEnd := strings.CutSuffix(phrase, "$")
	first, last := 0, len(label)-len(phrase)
	if isAtEnd {
		first = max(last, 0)
	}
	if isAtStart {
		last = min(last, 0)
	}
	for index := first; index <= last; index++ {
		if startsWithWord(label[index:], phrase, len(phrase) >= minInexactLength) {
			return true
		}
	}
	return false
}

// correctableWords are long enough that any one wrong letter still identifies them.
var correctableWords = strings.Fields(`total subtotal balance savings saving discount change coupon regular amount promotion promotions payment mastercard`)

// similarWords differ from one of correctableWords by a letter, and are not misread.
var similarWords = createSet("charge chance viscount paving poupon changs")

var letterLookalikes = strings.NewReplacer("0", "o", "1", "l", "5", "s", "8", "b")

// digitInWord matches a digit that stands for a letter.
var digitInWord = regexp.MustCompile(`[A-Za-z][0158][A-Za-z]{2}|[A-Za-z]{2}[0158][A-Za-z]|0[Ff]{2}|[Ff]0[Rr]`)

// createLabel returns the letters of text, with misread keywords corrected.
func createLabel(text string) string {
	if containsDigit(text) {
		text = digitInWord.ReplaceAllStringFunc(text, letterLookalikes.Replace)
	}
	words := listWords(text)
	for index, word := range words {
		words[index] = correctWord(word)
	}
	return correctWord(strings.Join(words, ""))
}

// correctWord returns the keyword that word equals except for one wrong or missing letter.
func correctWord(word string) string {
	if similarWords[word] {
		return word
	}
	for _, keyword := range correctableWords {
		if word == keyword[1:] || lacksOneLetter(word, keyword) || (len(word) == len(keyword) && len(listDifferences(word, keyword)) <= 1) {
			return keyword
		}
	}
	return word
}

// lacksOneLetter reports whether word is keyword without one letter before its last, and is long enough to identify it.
func lacksOneLetter(word, keyword string) bool {
	if len(word) < minInexactLength || len(word) != len(keyword)-1 {
		return false
	}
	differences := listDifferences(word, keyword[:len(word)])
	return len(differences) > 0 && word[differences[0]:] == keyword[differences[0]+1:]
}
