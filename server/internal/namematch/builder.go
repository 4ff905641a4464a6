package namematch

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
)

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
