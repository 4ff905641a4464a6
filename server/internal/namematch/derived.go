package namematch

import (
	"slices"
	"strings"
)

const (
	invertedOrderCost = 1.5
	loneWordCost      = 8.5
	// phrasePrefixCost is about the cost of two common words, so that a prefix never hides their own meaning.
	phrasePrefixCost = 11.0
	// minHintLength excludes short fragments, which are as likely to be abbreviations of something else.
	minHintLength = 6
)

// preservationWords are the leading words of a food's name that its brand implies: "Schwartz basil" is dried basil.
var preservationWords = []string{"canned", "dried", "ground", "pickled", "vegan", "vegetarian"}

// addReorderedPhrases adds the forms that tills print: without "and" and "of", and with the noun first ("onions red").
func (b *lexiconBuilder) addReorderedPhrases() {
	for _, listed := range slices.Clone(b.phrases) {
		shortened := *listed
		shortened.words = slices.DeleteFunc(slices.Clone(listed.words), func(word string) bool { return word == "and" || word == "of" })
		if len(shortened.words) < 2 {
			continue
		}
		b.insertPhrase(shortened)
		if listed.role == roleFood && !listed.isAlias {
			inverted, lastIndex := shortened, len(shortened.words)-1
			inverted.words = slices.Concat(shortened.words[lastIndex:], shortened.words[:lastIndex])
			inverted.cost += invertedOrderCost
			inverted.isInverted = true
			b.insertPhrase(inverted)
		}
	}
}

// addCompoundWords gives a word the meaning of the food name that it spells without spaces, as "beansprout" does.
// Such a word comes from another phrase, and the speller does not split a known word.
func (b *lexiconBuilder) addCompoundWords() {
	for _, name := range slices.Clone(b.phrases) {
		if compound := strings.Join(name.words, ""); name.role == roleFood && !name.isInverted && b.speller.isSpelling[compound] {
			joined := *name
			joined.words = []string{compound}
			b.insertPhrase(joined)
		}
	}
}

// addFragments adds the parts of phrases that have no meaning yet: each word, and each phrase less its last word.
// A fragment hints at a food when all of its phrases name that food, as "alfredo" and "cream of tomato" do.
func (b *lexiconBuilder) addFragments() {
	phrasesByFragment := map[string][]*phrase{}
	for _, listed := range b.phrases {
		fragments := slices.Clone(listed.words)
		if len(listed.words) > 2 && !listed.isInverted {
			fragments = append(fragments, strings.Join(listed.words[:len(listed.words)-1], " "))
		}
		for _, fragment := range fragments {
			phrasesByFragment[fragment] = append(phrasesByFragment[fragment], listed)
		}
	}
	for fragment, phrases := range phrasesByFragment {
		entry := phrase{words: strings.Fields(fragment), text: fragment, role: roleModifier, cost: loneWordCost}
		if len(entry.words) > 1 {
			entry.cost = phrasePrefixCost
		}
		food := phrases[0].food
		namesOtherFood := func(other *phrase) bool { return other.food == nil || other.isAlias || !other.food.IsKindOf(food) }
		if len(fragment) >= minHintLength && !slices.ContainsFunc(phrases, namesOtherFood) {
			entry.role, entry.food, entry.isAlias = roleFoodHint, food, true
		}
		if entry.food != nil || len(entry.words) == 1 {
			b.insertPhrase(entry)
		}
	}
}

// addCompletions indexes each food name under its words less the last, and less a leading preservation word.
func (b *lexiconBuilder) addCompletions() {
	for _, name := range b.phrases {
		if name.role != roleFood || name.isAlias || name.isInverted || len(name.words) < 2 {
			continue
		}
		withoutLast := b.ensureNode(name.words[:len(name.words)-1])
		withoutLast.completions = append(withoutLast.completions, name)
		if slices.Contains(preservationWords, name.words[0]) {
			withoutFirst := b.ensureNode(name.words[1:])
			withoutFirst.completions = append(withoutFirst.completions, name)
		}
	}
}
