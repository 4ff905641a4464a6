package namematch

import (
	"maps"
	"regexp"
	"slices"
	"strings"
)

// numeralSpeller spells out the names that hold digits ("7UP", "5 spice"), because lines are matched without their numbers.
type numeralSpeller struct {
	pattern *regexp.Regexp
	// wordsByKey is keyed by the name without spaces.
	wordsByKey map[string]string
}

// newNumeralSpeller takes lower-case names, in which each space is optional.
func newNumeralSpeller(wordsByName map[string]string) *numeralSpeller {
	wordsByKey := map[string]string{}
	var alternatives []string
	for _, name := range slices.Sorted(maps.Keys(wordsByName)) {
		wordsByKey[removeSpaces(name)] = wordsByName[name]
		alternatives = append(alternatives, strings.ReplaceAll(regexp.QuoteMeta(name), " ", " ?"))
	}
	return &numeralSpeller{regexp.MustCompile(`(?i)\b(?:` + strings.Join(alternatives, "|") + `)\b`), wordsByKey}
}

func (s *numeralSpeller) spellNumerals(description string) string {
	return s.pattern.ReplaceAllStringFunc(description, func(name string) string {
		return s.wordsByKey[removeSpaces(strings.ToLower(name))]
	})
}

func removeSpaces(text string) string {
	return strings.ReplaceAll(text, " ", "")
}
