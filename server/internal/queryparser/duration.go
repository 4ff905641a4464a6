package queryparser

import (
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

const (
	minutesPerHour = 60
	// A number without a unit is a duration only in this range.
	minUnitlessMinutes = 5
	maxUnitlessMinutes = 120
	// MaxMinutes is the longest time limit of a query.
	MaxMinutes = 24 * minutesPerHour
)

var wordsAfterUnitlessDuration = []string{"and", "or", "but", "please", "pls", "tops", "max", "with", "no"}

func (l *lexicon) isTimeWord(word string) bool {
	_, numberWordCount := l.parseNumber([]string{word})
	return numberWordCount > 0 || l.vocabulary.TimeUnits[word] > 0
}

// parseDuration reads "20 minutes" or "1 h 15" at the start of words, and returns a wordCount of 0 for anything else.
// With isUnitOptional, a number that ends its clause is in minutes: "under 20".
func (l *lexicon) parseDuration(words []string, isUnitOptional bool) (minutes, wordCount int) {
	amount, wordCount := l.parseNumber(words)
	if wordCount == 0 {
		return 0, 0
	}
	if getWord(words, wordCount) == "ish" {
		wordCount++
	}
	nextWord := getWord(words, wordCount)
	unitMinutes := l.vocabulary.TimeUnits[nextWord]
	switch {
	case unitMinutes == minutesPerHour:
		extraMinutes, extraWordCount := l.parseMinutesAfterHours(words[wordCount+1:])
		amount, wordCount = amount*minutesPerHour+extraMinutes, wordCount+1+extraWordCount
	case unitMinutes > 0:
		wordCount++
	case !isUnitOptional || amount < minUnitlessMinutes || amount > maxUnitlessMinutes || nextWord != "" && !slices.Contains(wordsAfterUnitlessDuration, nextWord) && punctuationRoles[nextWord] == "":
		return 0, 0
	}
	return int(min(max(math.Round(amount), 1), MaxMinutes)), wordCount
}

// parseMinutesAfterHours reads the "30" of "1 h 30" or the "and 15 minutes" of "1 hour and 15 minutes".
func (l *lexicon) parseMinutesAfterHours(words []string) (minutes float64, wordCount int) {
	if getWord(words, 0) == "and" {
		wordCount++
	}
	minutes, numberWordCount := l.parseNumber(words[wordCount:])
	if numberWordCount == 0 || minutes >= minutesPerHour {
		return 0, 0
	}
	wordCount += numberWordCount
	if l.vocabulary.TimeUnits[getWord(words, wordCount)] == 1 {
		wordCount++
	}
	return minutes, wordCount
}

// parseNumber reads "25", "1,5" or "twenty five" at the start of words, and returns a wordCount of 0 for anything else.
func (l *lexicon) parseNumber(words []string) (number float64, wordCount int) {
	first := getWord(words, 0)
	if first != "" && unicode.IsDigit(rune(first[0])) {
		if parsed, err := strconv.ParseFloat(strings.Replace(first, ",", ".", 1), 64); err == nil {
			return parsed, 1
		}
	}
	value, units := l.vocabulary.Numbers[first], l.vocabulary.Numbers[getWord(words, 1)]
	switch {
	case value >= 20 && units > 0 && units < 10:
		return float64(value + units), 2
	case value > 0:
		return float64(value), 1
	default:
		return 0, 0
	}
}

func getWord(words []string, index int) string {
	if index >= len(words) {
		return ""
	}
	return words[index]
}
