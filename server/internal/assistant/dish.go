package assistant

import (
	"slices"
	"strings"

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

var sweetCategories = []string{"Desserts", "Cakes and pastries", "Biscuits and crackers", "Chocolate and sweets"}

// dishName is the requested dish. It has no words when the query names none.
type dishName struct {
	words   []string
	grades  map[*recipe.Recipe]nameMatch
	isSweet bool
}

func newDishName(name string, book *cookbook.Service) dishName {
	dish := dishName{words: ingredient.SplitSingularWords(name), grades: map[*recipe.Recipe]nameMatch{}}
	if len(dish.words) == 0 {
		return dish
	}
	catalogue := book.Foods.Catalogue
	dish.isSweet = isSweetDish(dish.words, catalogue)
	dish.addGrades(dish.words, book.Index)
	if britishWords := translateFoodWords(dish.words, catalogue); !slices.Equal(britishWords, dish.words) {
		dish.addGrades(britishWords, book.Index)
	}
	return dish
}

// translateFoodWords replaces one-word synonyms by the catalogue's names: "shrimp curry" becomes "prawn curry".
func translateFoodWords(words []string, catalogue *ingredient.Catalogue) []string {
	translated := slices.Clone(words)
	for index, word := range words {
		if food, isFood := catalogue.Find(word); isFood && !strings.Contains(food.Name, " ") {
			translated[index] = food.Name
		}
	}
	return translated
}

// isSweetDish goes by the longest known ending: "crab cake" is savoury, and "walnut cake" is sweet.
func isSweetDish(words []string, catalogue *ingredient.Catalogue) bool {
	for index := range words {
		if food, isFood := catalogue.Find(strings.Join(words[index:], " ")); isFood {
			return slices.Contains(sweetCategories, food.Category)
		}
	}
	return false
}

func (d dishName) addGrades(words []string, index *recipesearch.Index) {
	candidates := index.Search(words[len(words)-1])
	if len(candidates) == 0 {
		return
	}
	relevance := index.Search(strings.Join(words, " "))
	for candidate := range candidates {
		_, hasEveryWord := relevance[candidate]
		d.grades[candidate] = max(d.grades[candidate], gradeName(candidate, words, hasEveryWord))
	}
}

func (d dishName) gradeRecipe(candidate *recipe.Recipe) nameMatch {
	return d.grades[candidate]
}

// gradeName takes hasEveryWord from the search index, which also covers cuisines, tags and ingredients.
func gradeName(candidate *recipe.Recipe, words []string, hasEveryWord bool) nameMatch {
	isSameName := func(name string) bool { return slices.Equal(ingredient.SplitSingularWords(name), words) }
	switch {
	case !hasNameWithWords(candidate, words[len(words)-1:]):
		return nameMatchNone
	case isSameName(candidate.Title):
		return nameMatchExactTitle
	case slices.ContainsFunc(candidate.Aliases, isSameName):
		return nameMatchExactAlias
	case hasNameWithWords(candidate, words):
		return nameMatchAllWords
	case hasEveryWord:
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
