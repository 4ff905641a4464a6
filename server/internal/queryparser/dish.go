package queryparser

import (
	"slices"
	"strings"

	"larderly/server/internal/recipe"
)

// maxUnknownDishWords is the number of unknown words that a dish's name may have.
const maxUnknownDishWords = 3

// maxDishNameLength is the length in bytes above which a phrase is not a dish's name.
const maxDishNameLength = 80

// dishNounTags are the tags that are also kinds of dish.
var dishNounTags = []string{recipe.TagSoup, recipe.TagSalad}

func (t token) isDishNoun() bool {
	return t.role == roleDish || t.role == roleTag && slices.Contains(dishNounTags, t.value)
}

func (t token) canNameDish() bool {
	return !t.isNegated && (t.isDishNoun() || t.hasRole(roleFood, roleDishModifier, roleUnknown))
}

// findDishName returns the tokens that name the requested dish: the first noun phrase that holds
// a dish, or else the first that is the object of "cook" or "recipe".
func (l *lexicon) findDishName(m message) message {
	var cuedName message
	for start := 0; start < len(m); start++ {
		end := m.findPhraseEnd(start)
		phrase := m[start:end]
		isCued := m.followsDishCue(start) || m.getToken(end).role == roleRecipeCue
		if !isCued || phrase.countRoles(roleUnknown) > maxUnknownDishWords {
			phrase = phrase.trimUnknownWords()
		}
		switch {
		case len(phrase) == 0, len(joinTexts(phrase)) > maxDishNameLength:
		case phrase.hasRole(roleDish), len(phrase) > 1 && l.isComposedDishName(phrase):
			return phrase
		case isCued && cuedName == nil && phrase.hasRole(roleFood, roleUnknown) && !phrase.hasRole(roleConjunction):
			cuedName = phrase
		}
		start = end
	}
	return cuedName
}

// isComposedDishName is true for "leek soup", "fried plantain" and "lemon chicken".
func (l *lexicon) isComposedDishName(phrase message) bool {
	if slices.ContainsFunc(phrase, token.isDishNoun) {
		return true
	}
	isPreparedFood := phrase[0].role == roleDishModifier
	return !phrase.hasRole(roleConjunction) && (isPreparedFood || l.isDishName[joinSingulars(strings.Fields(joinTexts(phrase)))])
}

// findPhraseEnd returns the index after the noun phrase that begins at start.
func (m message) findPhraseEnd(start int) int {
	end := start
	for {
		current, next := m.getToken(end), m.getToken(end+1)
		joinsFoods := current.role == roleConjunction && end > start && next.canNameDish() && next.role != roleUnknown
		if !current.canNameDish() && !joinsFoods {
			return end
		}
		end++
	}
}

// followsDishCue reports whether only a few articles and adjectives separate the token at index from a verb such as "make".
func (m message) followsDishCue(index int) bool {
	const maxSkippedTokens = 4
	for skippedCount := range maxSkippedTokens + 1 {
		previous := m.getToken(index - 1 - skippedCount)
		if previous.hasRole(roleDishCue, roleMakingCue) {
			return true
		}
		isAdjective := previous.hasRole(roleFiller, roleCuisine, roleRegion, roleTag) || previous.text == "homemade"
		if !isAdjective || slices.Contains(objectBoundaries, previous.text) {
			return false
		}
	}
	return false
}

// objectBoundaries are the fillers after which a verb's object is not a dish: "cook for Sam", "make my day".
var objectBoundaries = []string{"my", "your", "for", "from", "in", "on", "at", "to", "after", "before", "when", "while", "if", "that", "tonight", "today"}

func (m message) trimUnknownWords() message {
	isTrimmed := func(current token) bool { return current.hasRole(roleUnknown, roleConjunction) }
	for len(m) > 0 && isTrimmed(m[0]) {
		m = m[1:]
	}
	for len(m) > 0 && isTrimmed(m[len(m)-1]) {
		m = m[:len(m)-1]
	}
	return m
}
