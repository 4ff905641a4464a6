package assistant

import (
	"slices"

	"larderly/server/internal/cookbook"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
	"larderly/server/internal/recipesearch"
)

// nameMatch grades how well a recipe's title or alias agrees with the requested dish. A higher value is better.
type nameMatch int

const (
	nameMatchNone nameMatch = iota
	// nameMatchKind has the last word of the request: any curry for "prawn curry".
	nameMatchKind
	// nameMatchDescription also has the other words, as its cuisine, tags or ingredients.
	nameMatchDescription
	nameMatchAllWords
	nameMatchExactAlias
	nameMatchExactTitle
)

// dishName is the requested dish. It has no words when the query names none.
type dishName struct {
	words     []string
	relevance recipesearch.Relevance
}

func newDishName(name string, book *cookbook.Service) dishName {
	return dishName{words: ingredient.SplitSingularWords(name), relevance: book.Index.Search(name)}
}

func (d dishName) gradeRecipe(candidate *recipe.Recipe) nameMatch {
	isSameName := func(name string) bool { return slices.Equal(ingredient.SplitSingularWords(name), d.words) }
	_, isRelevant := d.relevance[candidate]
	switch {
	case len(d.words) == 0 || !hasNameWithWords(candidate, d.words[len(d.words)-1:]):
		return nameMatchNone
	case isSameName(candidate.Title):
		return nameMatchExactTitle
	case slices.ContainsFunc(candidate.Aliases, isSameName):
		return nameMatchExactAlias
	case hasNameWithWords(candidate, d.words):
		return nameMatchAllWords
	case isRelevant:
		return nameMatchDescription
	default:
		return nameMatchKind
	}
}

// hasNameWithWords reports whether candidate's title, or one of its aliases, holds all of singularWords.
func hasNameWithWords(candidate *recipe.Recipe, singularWords []string) bool {
	return slices.ContainsFunc(append([]string{candidate.Title}, candidate.Aliases...), func(name string) bool {
		nameWords := ingredient.SplitSingularWords(name)
		return !slices.ContainsFunc(singularWords, func(word string) bool { return !slices.Contains(nameWords, word) })
	})
}
