package namematch

import (
	"fmt"
	"maps"
	"slices"
	"strings"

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

// lexiconBuilder records the first unknown name, so that each step needs no error handling.
type lexiconBuilder struct {
	*lexicon
	catalogue  *ingredient.Catalogue
	vocabulary *vocabulary
	phrases    []*phrase
	err        error
}

// buildLexicon adds phrases in order of precedence: the first meaning of a word sequence stands.
func buildLexicon(catalogue *ingredient.Catalogue, source *vocabulary) (*lexicon, error) {
	b := &lexiconBuilder{
		lexicon: &lexicon{
			speller:           newSpeller(source.Abbreviations, source.DistinctPlurals),
			numerals:          newNumeralSpeller(source.Numerals),
			foodsByCode:       map[string]*ingredient.Food{},
			sweetCategories:   source.SweetCategories,
			savouryCategories: source.SavouryCategories,
		},
		catalogue:  catalogue,
		vocabulary: source,
	}
	b.addFoodNames()
	b.addAliases()
	b.addBrands()
	b.addHints()
	b.addNonFoods()
	b.addPhrases(source.NonFoodHints, roleNonFoodHint, nonFoodHintCost)
	b.addPhrases(source.Qualifiers, roleQualifier, descriptorCost)
	b.addPhrases(source.Connectors, roleConnector, descriptorCost)
	b.addPhrases(source.Descriptors, roleModifier, descriptorCost)
	b.addPhrases(source.Modifiers, roleModifier, modifierCost)
	b.addPhrases(source.Stores, roleStore, storeCost)
	b.addPhrases(source.Makers, roleStore, brandCost)
	b.markCommonBrands()
	b.markFlavours()
	b.addReorderedPhrases()
	b.addCompoundWords()
	b.addFragments()
	b.addCompletions()
	b.addCodes()
	b.assignRanks()
	return b.lexicon, b.err
}

func (b *lexiconBuilder) findFood(name string) *ingredient.Food {
	food, ok := b.catalogue.Find(name)
	if !ok && b.err == nil {
		b.err = fmt.Errorf("food %q is not in the catalogue", name)
	}
	return food
}

func (b *lexiconBuilder) addFoodNames() {
	isCommon, isCommonName := map[*ingredient.Food]bool{}, map[string]bool{}
	for _, name := range b.vocabulary.CommonFoods {
		isCommon[b.findFood(name)], isCommonName[name] = true, true
	}
	for _, food := range b.catalogue.Foods() {
		cost := foodCost
		if isCommon[food] {
			cost = commonFoodCost
		}
		b.addPhrase(phrase{text: food.DisplayName, role: roleFood, cost: cost, food: food})
		for _, synonym := range food.Synonyms {
			entry := phrase{text: synonym, role: roleFood, cost: (cost+foodCost)/2 + synonymCost, food: food}
			if isCommonName[ingredient.NormalizeName(synonym)] {
				entry.cost = commonFoodCost
			}
			b.addPhrase(entry)
		}
	}
	for _, name := range b.vocabulary.AmbiguousNames {
		if ambiguous := b.findPhraseByText(name); ambiguous != nil {
			ambiguous.role = roleFoodHint
		}
	}
}

func (b *lexiconBuilder) addAliases() {
	for _, name := range slices.Sorted(maps.Keys(b.vocabulary.Aliases)) {
		food := b.findFood(name)
		products := &productRange{foods: []*ingredient.Food{food}}
		for _, alias := range b.vocabulary.Aliases[name] {
			b.addPhrase(phrase{text: alias, role: roleFood, cost: aliasCost, food: food, products: products, isAlias: true})
		}
	}
}

func (b *lexiconBuilder) addBrands() {
	isCategory := map[string]bool{}
	for _, food := range b.catalogue.Foods() {
		isCategory[food.Category] = true
	}
	for _, group := range b.vocabulary.Ranges {
		entry := phrase{role: roleBrand, cost: brandCost, products: &productRange{}, isAlias: true}
		for _, name := range group.Sells {
			if isCategory[name] {
				entry.products.categories = append(entry.products.categories, name)
			} else {
				entry.products.foods = append(entry.products.foods, b.findFood(name))
			}
		}
		if group.Main != "" {
			entry.food = b.findFood(group.Main)
			entry.products.foods = append(entry.products.foods, entry.food)
		}
		for _, brand := range group.Brands {
			entry.text = brand
			b.addPhrase(entry)
		}
	}
}

func (b *lexiconBuilder) addHints() {
	for _, name := range slices.Sorted(maps.Keys(b.vocabulary.Hints)) {
		for _, hint := range b.vocabulary.Hints[name] {
			b.addPhrase(phrase{text: hint, role: roleFoodHint, cost: hintCost, food: b.findFood(name), isAlias: true})
		}
	}
}

func (b *lexiconBuilder) addNonFoods() {
	for _, heading := range slices.Sorted(maps.Keys(b.vocabulary.NonFoods)) {
		b.addPhrases(b.vocabulary.NonFoods[heading], roleNonFood, nonFoodCost+b.getRarityCost(heading))
	}
	for _, heading := range slices.Sorted(maps.Keys(b.vocabulary.NonFoodBrands)) {
		for _, brand := range b.vocabulary.NonFoodBrands[heading] {
			b.addPhrase(phrase{text: brand, role: roleNonFood, cost: nonFoodBrandCost + b.getRarityCost(heading), isAlias: true})
		}
	}
}

func (b *lexiconBuilder) markCommonBrands() {
	for _, brand := range b.listPhrases(b.vocabulary.CommonBrands) {
		brand.cost, brand.isCommonBrand = commonBrandCost, true
	}
}

func (b *lexiconBuilder) markFlavours() {
	for _, flavour := range b.listPhrases(b.vocabulary.Flavours) {
		flavour.isFlavour = true
	}
}

// listPhrases returns the phrase of each text, and records an error for a text that has none.
func (b *lexiconBuilder) listPhrases(texts []string) []*phrase {
	var phrases []*phrase
	for _, text := range texts {
		if listed := b.findPhraseByText(text); listed != nil {
			phrases = append(phrases, listed)
		} else if b.err == nil {
			b.err = fmt.Errorf("phrase %q is not in the vocabulary", text)
		}
	}
	return phrases
}

func (b *lexiconBuilder) getRarityCost(heading string) float64 {
	if slices.Contains(b.vocabulary.RareHeadings, heading) {
		return rareNonFoodCost
	}
	return 0
}

func (b *lexiconBuilder) addPhrases(texts []string, phraseRole role, cost float64) {
	for _, text := range texts {
		b.addPhrase(phrase{text: text, role: phraseRole, cost: cost})
	}
}

// addPhrase ignores a text with digits, because lines are matched without their numbers.
func (b *lexiconBuilder) addPhrase(entry phrase) {
	if strings.ContainsAny(entry.text, digits) {
		return
	}
	for _, spelling := range ingredient.SplitWords(entry.text) {
		entry.words = append(entry.words, b.speller.addWord(spelling))
	}
	b.insertPhrase(entry)
}

func (b *lexiconBuilder) insertPhrase(entry phrase) {
	if node := b.ensureNode(entry.words); node.phrase == nil {
		node.phrase = &entry
		b.phrases = append(b.phrases, &entry)
	}
}

// ensureNode returns the trie node of words, creating it when it is absent.
func (b *lexiconBuilder) ensureNode(words []string) *phraseNode {
	node := &b.root
	for _, word := range words {
		if node.children == nil {
			node.children = map[string]*phraseNode{}
		}
		if node.children[word] == nil {
			node.children[word] = &phraseNode{}
		}
		node = node.children[word]
	}
	return node
}

func (b *lexiconBuilder) addCodes() {
	for name, codes := range b.vocabulary.Codes {
		for _, code := range codes {
			b.foodsByCode[code] = b.findFood(name)
		}
	}
}

// assignRanks gives each food the rank of its nearest listed ancestor, or else of its category.
func (b *lexiconBuilder) assignRanks() {
	ranksByName := map[string]int{}
	for rank, names := range b.vocabulary.Ranks {
		for _, name := range names {
			ranksByName[name] = rank
		}
	}
	b.ranks = map[*ingredient.Food]int{}
	for _, food := range b.catalogue.Foods() {
		b.ranks[food] = ranksByName[food.Category]
		for ancestor := food; ancestor != nil; ancestor = ancestor.Parent {
			if rank, ok := ranksByName[ancestor.Name]; ok {
				b.ranks[food] = rank
				break
			}
		}
	}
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
