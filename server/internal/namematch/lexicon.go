package namematch

import (
	"larderly/server/internal/ingredient"
)

// role is what a phrase contributes to the reading of a line.
type role int

const (
	roleModifier role = iota
	roleStore
	roleQualifier
	roleConnector
	roleFood
	roleFoodHint
	roleBrand
	roleNonFood
	roleNonFoodHint
)

// Prior costs of phrases. Every cost in this package approximates a negative log probability.
const (
	commonFoodCost   = 5.0
	foodCost         = 7.0
	synonymCost      = 0.5
	descriptorCost   = 5.5
	modifierCost     = 6.3
	storeCost        = 6.0
	commonBrandCost  = 7.0
	brandCost        = 7.5
	aliasCost        = 7.5
	hintCost         = 7.5
	nonFoodCost      = 6.5
	nonFoodBrandCost = 8.0
	// rareNonFoodCost is added under the headings of rareHeadings.
	rareNonFoodCost = 1.5
	nonFoodHintCost = 6.5
)

// phrase is a word sequence with a meaning.
type phrase struct {
	// words are singular.
	words []string
	role  role
	cost  float64
	// text is the readable form.
	text string
	// food is set for roleFood and roleFoodHint, and for a roleBrand that has a main product.
	food *ingredient.Food
	// products is set for roleBrand and for an alias with roleFood.
	products *productRange
	// isAlias is true when text is a brand or shop term, not the name of a product.
	isAlias bool
	// isCommonBrand is true for a brand that is in many baskets.
	isCommonBrand bool
	// isFlavour is true for a food name that products of other kinds often carry as their flavour.
	isFlavour bool
	// isInverted is true when words has the last word of text first.
	isInverted bool
}

func (p *phrase) isRareBrand() bool {
	return p.isAlias && !p.isCommonBrand
}

// phraseNode is a node of a trie whose edges are words.
type phraseNode struct {
	children map[string]*phraseNode
	phrase   *phrase
	// completions are the food names that have one more word, at either end.
	completions []*phrase
}

// lexicon indexes every known phrase and word.
type lexicon struct {
	root        phraseNode
	speller     *speller
	numerals    *numeralSpeller
	foodsByCode map[string]*ingredient.Food
	ranks       map[*ingredient.Food]int
	// No food of savouryCategories flavours one of sweetCategories.
	sweetCategories, savouryCategories []string
}

// findPhraseByText returns the phrase that text spells exactly, or nil.
func (l *lexicon) findPhraseByText(text string) *phrase {
	words := ingredient.SplitWords(text)
	for index, written := range words {
		words[index] = l.speller.findWord(written)
	}
	return l.findPhrase(words)
}

// findPhrase returns the phrase with exactly the given singular words, or nil.
func (l *lexicon) findPhrase(words []string) *phrase {
	node := &l.root
	for _, word := range words {
		if node = node.children[word]; node == nil {
			return nil
		}
	}
	return node.phrase
}
