// Package recipesearch finds recipes by text. It forgives plurals, accents, an unfinished word and a typo.
package recipesearch

import (
	"slices"
	"strings"

	"github.com/hbollon/go-edlib"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

// The relevance of a word depends on the field in which a recipe has it.
const (
	titleRelevance      = 4
	aliasRelevance      = 3
	mainFieldRelevance  = 2
	ingredientRelevance = 1
)

const (
	// A word may have one typo for each lettersPerTypo letters, up to maxTypoCount.
	lettersPerTypo = 4
	maxTypoCount   = 2
	// maxQueryWords bounds the number of vocabulary scans.
	maxQueryWords = 8
)

var stopWords = []string{"a", "an", "and", "the", "with", "of", "in", "on", "for", "recipe", "dish", "food"}

// Relevance maps each matching recipe to a score. A higher score is a better match.
type Relevance map[*recipe.Recipe]int

// Index is an inverted index of recipes. It is safe for concurrent use.
type Index struct {
	recipes         []*recipe.Recipe
	relevanceByWord map[string]Relevance
	// recipesBySynonym holds the synonyms of several words ("ground beef"), which match only a whole query.
	recipesBySynonym map[string][]*recipe.Recipe
}

// NewIndex indexes the titles, aliases, cuisines, tags and ingredients of recipes.
func NewIndex(recipes []*recipe.Recipe) *Index {
	index := &Index{recipes: recipes, relevanceByWord: map[string]Relevance{}, recipesBySynonym: map[string][]*recipe.Recipe{}}
	for _, indexed := range recipes {
		index.addText(indexed, titleRelevance, indexed.Title, strings.ReplaceAll(indexed.Title, "-", ""))
		index.addText(indexed, aliasRelevance, indexed.Aliases...)
		index.addText(indexed, mainFieldRelevance, indexed.Cuisine, indexed.MainIngredient.Name)
		index.addText(indexed, mainFieldRelevance, indexed.Tags...)
		for _, used := range indexed.Ingredients {
			index.addText(indexed, ingredientRelevance, used.Food.Name)
			for _, synonym := range used.Food.Synonyms {
				index.addSynonym(indexed, synonym)
			}
			for ancestor := used.Food.Parent; ancestor != nil; ancestor = ancestor.Parent {
				index.addText(indexed, ingredientRelevance, ancestor.Name)
			}
		}
	}
	return index
}

func (i *Index) addText(indexed *recipe.Recipe, score int, texts ...string) {
	for _, word := range ingredient.SplitSingularWords(strings.Join(texts, " ")) {
		if i.relevanceByWord[word] == nil {
			i.relevanceByWord[word] = make(Relevance)
		}
		i.relevanceByWord[word][indexed] = max(i.relevanceByWord[word][indexed], score)
	}
}

func (i *Index) addSynonym(indexed *recipe.Recipe, synonym string) {
	if !strings.Contains(synonym, " ") {
		i.addText(indexed, ingredientRelevance, synonym)
		return
	}
	key := strings.Join(splitSearchWords(synonym), " ")
	i.recipesBySynonym[key] = append(i.recipesBySynonym[key], indexed)
}

func splitSearchWords(text string) []string {
	return slices.DeleteFunc(ingredient.SplitSingularWords(text), func(word string) bool {
		return slices.Contains(stopWords, word)
	})
}

// Search returns the recipes that match every word of query, or that use the food of which query is
// a synonym. A blank query matches all recipes.
func (i *Index) Search(query string) Relevance {
	result := make(Relevance, len(i.recipes))
	for _, indexed := range i.recipes {
		result[indexed] = 0
	}
	words := splitSearchWords(query)
	for _, word := range words[:min(len(words), maxQueryWords)] {
		wordRelevance := i.matchWord(word)
		for candidate := range result {
			if score, isMatch := wordRelevance[candidate]; isMatch {
				result[candidate] += score
			} else {
				delete(result, candidate)
			}
		}
	}
	for _, candidate := range i.recipesBySynonym[strings.Join(words, " ")] {
		result[candidate] = max(result[candidate], aliasRelevance*len(words))
	}
	return result
}

// matchWord reads word as an indexed word, or else as the start of one, or else as a typo of one.
func (i *Index) matchWord(word string) Relevance {
	if relevance, isIndexed := i.relevanceByWord[word]; isIndexed {
		return relevance
	}
	if relevance := i.mergeWords(func(indexed string) bool { return strings.HasPrefix(indexed, word) }); len(relevance) > 0 {
		return relevance
	}
	for typoCount := 1; typoCount <= min(len(word)/lettersPerTypo, maxTypoCount); typoCount++ {
		if relevance := i.mergeWords(func(indexed string) bool { return isTypo(word, indexed, typoCount) }); len(relevance) > 0 {
			return relevance
		}
	}
	return nil
}

func (i *Index) mergeWords(isMatch func(indexedWord string) bool) Relevance {
	merged := make(Relevance)
	for word, relevance := range i.relevanceByWord {
		if !isMatch(word) {
			continue
		}
		for candidate, score := range relevance {
			merged[candidate] = max(merged[candidate], score)
		}
	}
	return merged
}

// isTypo reports whether at most typoCount insertions, deletions, substitutions or transpositions turn typed into indexed.
func isTypo(typed, indexed string, typoCount int) bool {
	lengthDifference := max(len(typed)-len(indexed), len(indexed)-len(typed))
	return lengthDifference <= typoCount && edlib.OSADamerauLevenshteinDistance(typed, indexed) <= typoCount
}
