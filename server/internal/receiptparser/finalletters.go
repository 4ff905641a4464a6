package receiptparser

import (
	"regexp"
	"strings"
)

// finalLetter captures the text before a single letter, the spaces between them, and the letter, which is
// the last thing before a row's amount.
var finalLetter = regexp.MustCompile(`(\S+)( +)([A-Z]) +[$£€]?\d*[.,]\d\d(?:\D*|\s*\d)$`)

// resolveFinalLetters decides whether the letter between a name and its amount ends a truncated name, as in
// "PASTA S", or is a flag or a misread currency sign. It is one of the latter when it is set apart from the
// name on some row, or follows many different names.
func resolveFinalLetters(entries []entry) {
	const minNameCount, minNameShare = 3, 0.25
	isSetApart, wordsBefore := make(map[string]bool), make(map[string]map[string]bool)
	matches := make(map[int][]string)
	for index, e := range entries {
		match := finalLetter.FindStringSubmatch(e.text)
		if e.kind != kindItem || match == nil {
			continue
		}
		word, gap, letter := match[1], match[2], match[3]
		if wordsBefore[letter] == nil {
			wordsBefore[letter] = make(map[string]bool)
		}
		wordsBefore[letter][word], matches[index] = true, match
		isSetApart[letter] = isSetApart[letter] || gap == cellSeparator || findCode(word) != ""
	}
	minFlagCount := max(minNameCount, int(minNameShare*float64(countPurchases(entries))))
	for index, match := range matches {
		e, word, letter := &entries[index], match[1], match[3]
		if isSetApart[letter] || len(wordsBefore[letter]) >= minFlagCount {
			e.description = strings.TrimSuffix(e.description, " "+letter)
		} else if strings.HasSuffix(e.description, word) && e.measure == nil && countLetters(word) >= 2 {
			e.description += " " + letter
		}
	}
}
