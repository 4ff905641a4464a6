package recipesearch

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

func newRecipe(id, title, cuisine string, foods ...*ingredient.Food) *recipe.Recipe {
	created := &recipe.Recipe{ID: id, Title: title, Cuisine: cuisine, MainIngredient: foods[0]}
	for _, food := range foods {
		created.Ingredients = append(created.Ingredients, recipe.Ingredient{Food: food})
	}
	return created
}

var (
	tomato    = &ingredient.Food{Name: "tomato"}
	courgette = &ingredient.Food{Name: "courgette", Synonyms: []string{"zucchini", "baby marrow"}}
	feta      = &ingredient.Food{Name: "feta", Parent: &ingredient.Food{Name: "cheese"}}

	soup    = newRecipe("soup", "Tomato soup", "british", tomato)
	crepes  = newRecipe("crepes", "Courgette crêpes", "french", courgette, tomato)
	fritter = newRecipe("fritter", "Pan-fried fritters", "middle_eastern", courgette, feta)
	index   = NewIndex([]*recipe.Recipe{soup, crepes, fritter})
)

func TestSearch(t *testing.T) {
	for query, expected := range map[string][]string{
		"":                          {"crepes", "fritter", "soup"},
		"TOMATOES":                  {"crepes", "soup"},
		"crepe":                     {"crepes"},
		"zucchini":                  {"crepes", "fritter"},
		"baby marrows":              {"crepes", "fritter"},
		"baby":                      nil,
		"cheese":                    {"fritter"},
		"middle eastern":            {"fritter"},
		"corgete":                   nil,
		"corgettte":                 {"crepes", "fritter"},
		"panfried":                  {"fritter"},
		"frit":                      {"fritter"},
		"tomtao":                    {"crepes", "soup"},
		"courgette with tomatoes":   {"crepes"},
		"tomato xylophone":          nil,
		"'; DROP TABLE recipes; --": nil,
	} {
		var actual []string
		for found := range index.Search(query) {
			actual = append(actual, found.ID)
		}
		slices.Sort(actual)
		if difference := cmp.Diff(expected, actual); difference != "" {
			t.Errorf("Search(%q) mismatch (-expected +actual):\n%s", query, difference)
		}
	}
}

func TestTitleIsMoreRelevantThanAnIngredient(t *testing.T) {
	if relevance := index.Search("tomato"); relevance[soup] <= relevance[crepes] {
		t.Errorf("title relevance %d is not above ingredient relevance %d", relevance[soup], relevance[crepes])
	}
}
