package receiptparser

import (
	"strings"
	"unicode"
)

// cellSeparator stands between the texts of two boxes in a row.
const cellSeparator = "  "

// listWords returns the runs of letters in text, in lower case.
func listWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(r rune) bool { return !unicode.IsLetter(r) })
}

func countLetters(text string) int {
	return countMatches([]rune(text), unicode.IsLetter)
}

func collapseSpaces(text string) string {
	return strings.Join(strings.Fields(text), " ")
}

// keepAlphanumerics returns the letters and digits of text, in lower case.
func keepAlphanumerics(text string) string {
	return strings.Map(func(r rune) rune {
		if unicode.IsLetter(r) || unicode.IsDigit(r) {
			return unicode.ToLower(r)
		}
		return -1
	}, text)
}

// computeSimilarity returns the Dice coefficient of the texts' character pairs, from 0 to 1. It ignores
// case, spaces and punctuation.
func computeSimilarity(first, second string) float64 {
	first, second = keepAlphanumerics(first), keepAlphanumerics(second)
	if first == second {
		return 1
	}
	if len(first) < 2 || len(second) < 2 {
		return 0
	}
	pairCounts := make(map[string]int, len(first))
	for index := range len(first) - 1 {
		pairCounts[first[index:index+2]]++
	}
	sharedCount := 0
	for index := range len(second) - 1 {
		if pair := second[index : index+2]; pairCounts[pair] > 0 {
			pairCounts[pair]--
			sharedCount++
		}
	}
	return 2 * float64(sharedCount) / float64(len(first)+len(second)-2)
}

// listDifferences returns the indexes at which two strings of equal length differ.
func listDifferences(first, second string) []int {
	var indexes []int
	for index := range len(first) {
		if first[index] != second[index] {
			indexes = append(indexes, index)
		}
	}
	return indexes
}

// createSet returns the space-separated words as a set.
func createSet(words string) map[string]bool {
	set := make(map[string]bool)
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

func countMatches[T any](values []T, isMatch func(T) bool) int {
	count := 0
	for _, value := range values {
		if isMatch(value) {
			count++
		}
	}
	return count
}

func containsDigit(text string) bool {
	return strings.ContainsAny(text, "0123456789")
}
