package queryparser

import (
	"regexp"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

// maxSpellingLookups bounds the time that a text of unknown words takes.
const maxSpellingLookups = 25

var (
	wordPattern    = regexp.MustCompile(`\d+(?:[.,]\d+)?|\pL+|[,.]`)
	symbolReplacer = strings.NewReplacer(
		"w/o", " without ", "w/", "w ", "1/4", " quarter ", "1/2", " half ", "½", " half ", "3/4", " three quarters ",
		"/", " or ", "<", " under ", "≤", " under ", "+", " and ",
		" - ", ".", "–", " ", "—", ".", ";", ".", "!", ".", "?", ".", "(", ".", ")", ".", "\n", ".",
	)
	punctuationRoles = map[string]role{",": roleComma, ".": roleBoundary}
)

// tokenize splits text into the longest known phrases, after correcting its typos.
func (l *lexicon) tokenize(text string) message {
	words := wordPattern.FindAllString(symbolReplacer.Replace(ingredient.FoldText(text)), -1)
	var corrections []string
	lookupCount := 0
	for index, word := range words {
		if !l.isUnknownWord(word) || lookupCount == maxSpellingLookups {
			continue
		}
		lookupCount++
		// Short unknown words in a row are more often a foreign name than typos: "gulab jamun".
		if len(word) <= maxShortWordLength && index > 0 && l.isUnknownWord(words[index-1]) {
			continue
		}
		if words[index] = l.speller.correctWord(word); words[index] != word {
			corrections = append(corrections, words[index])
		}
	}
	tokens := l.matchPhrases(words)
	for index, current := range tokens {
		tokens[index].isAmbiguous = current.isAmbiguous || slices.Contains(corrections, current.text)
		if current.role == roleDish && current.value != "" {
			tokens[index].text = current.value
		}
	}
	return tokens
}

func (l *lexicon) isUnknownWord(word string) bool {
	return !l.speller.isKnownWord(word) && !l.isTimeWord(word) && punctuationRoles[word] == ""
}

func (l *lexicon) matchPhrases(words []string) message {
	var tokens message
	for len(words) > 0 {
		meaning, wordCount := l.matchPhrase(words, tokens.getToken(len(tokens)-1))
		tokens = append(tokens, token{entry: meaning, text: strings.Join(words[:wordCount], " ")})
		words = words[wordCount:]
	}
	return tokens
}

// matchPhrase returns the meaning and the length of the longest phrase with which words begins.
func (l *lexicon) matchPhrase(words []string, previous token) (entry, int) {
	if punctuationRole, isPunctuation := punctuationRoles[words[0]]; isPunctuation {
		return entry{role: punctuationRole}, 1
	}
	minutes, durationWordCount := l.parseDuration(words, previous.role == roleUpperBound || previous.text == "in")
	for wordCount := min(len(words), maxPhraseWords); wordCount > durationWordCount; wordCount-- {
		if meaning, isFound := l.findEntry(words[:wordCount]); isFound {
			return meaning, wordCount
		}
	}
	if durationWordCount > 0 {
		return entry{role: roleDuration, minutes: minutes, isAmbiguous: true}, durationWordCount
	}
	if _, numberWordCount := l.parseNumber(words); numberWordCount > 0 {
		return entry{role: roleFiller}, numberWordCount
	}
	return entry{role: roleUnknown}, 1
}
