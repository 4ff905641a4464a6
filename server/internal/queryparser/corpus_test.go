package queryparser

import (
	"bytes"
	"encoding/json"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"pgregory.net/rapid"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

const minCorpusAccuracy = 0.98

type labelledRequest struct {
	Text     string
	Expected struct {
		OffTopic                                     bool
		Dish, Cuisine                                string
		MaxReadyTime                                 int
		IncludeIngredients, ExcludeIngredients, Tags []string
	}
}

func readCorpus(t testing.TB) (requests []labelledRequest) {
	paths, _ := filepath.Glob("testdata/requests-*.jsonl")
	for _, path := range paths {
		data, err := os.ReadFile(path)
		if err != nil {
			t.Fatal(err)
		}
		for line := range bytes.Lines(data) {
			var request labelledRequest
			if err := json.Unmarshal(line, &request); err != nil {
				t.Fatalf("%s: %v", path, err)
			}
			requests = append(requests, request)
		}
	}
	if len(requests) == 0 {
		t.Fatal("testdata has no requests")
	}
	return requests
}

func containsFoods(names, expectedNames []string) bool {
	catalogue, _ := loadCatalogue()
	return !slices.ContainsFunc(expectedNames, func(expectedName string) bool {
		food, isKnown := catalogue.Find(expectedName)
		return !slices.Contains(names, expectedName) && (!isKnown || !slices.Contains(names, food.Name))
	})
}

// matchesLabel allows a named dish to add its own foods, cuisine and tags, and any request to add the tag quick.
func (r labelledRequest) matchesLabel(result Result) bool {
	expected, query := r.Expected, result.Query
	if expected.OffTopic || result.Intent != IntentFindRecipes {
		return expected.OffTopic == (result.Intent != IntentFindRecipes)
	}
	hasConstraints := query.MaxReadyMinutes == expected.MaxReadyTime && len(subtract(expected.Tags, query.Tags)) == 0 &&
		containsFoods(query.IncludedFoods, expected.IncludeIngredients) &&
		containsFoods(query.ExcludedFoods, expected.ExcludeIngredients) && len(query.ExcludedFoods) == len(expected.ExcludeIngredients)
	if words := ingredient.SplitSingularWords(expected.Dish); len(words) > 0 {
		searchText := strings.Join(slices.Concat(list(query.Dish), query.IncludedFoods, query.Tags), " ")
		return hasConstraints && strings.Contains(searchText, words[len(words)-1]) && (expected.Cuisine == "" || query.Cuisine == expected.Cuisine)
	}
	return hasConstraints && query.Cuisine == expected.Cuisine && len(query.IncludedFoods) == len(expected.IncludeIngredients) &&
		len(subtract(query.Tags, append(expected.Tags, recipe.TagQuick))) == 0
}

func TestCorpusAccuracy(t *testing.T) {
	requests := readCorpus(t)
	correctCount := 0
	for _, request := range requests {
		if result := getParser(t).Parse(request.Text, nil); request.matchesLabel(result) {
			correctCount++
		} else {
			t.Logf("%q: expected %+v, got %+v", request.Text, request.Expected, result)
		}
	}

	if accuracy := float64(correctCount) / float64(len(requests)); accuracy < minCorpusAccuracy {
		t.Errorf("accuracy = %.3f, expected at least %.2f", accuracy, minCorpusAccuracy)
	}
}

func TestStatedAllergyIsExcludedAfterAnyRequest(t *testing.T) {
	parser, requests := getParser(t), readCorpus(t)
	rapid.Check(t, func(t *rapid.T) {
		allergen := rapid.SampledFrom(list("egg", "fish", "shellfish", "peanut", "wheat", "soy", "sesame")).Draw(t, "allergen")
		statement := rapid.SampledFrom(list("I'm allergic to %", "we have a % allergy", "% intolerant")).Draw(t, "statement")
		text := rapid.SampledFrom(requests).Draw(t, "request").Text + ". " + strings.Replace(statement, "%", allergen, 1)

		if query := parser.Parse(text, nil).Query; !slices.Contains(query.ExcludedFoods, allergen) {
			t.Fatalf("%q excludes %v, expected %q among them", text, query.ExcludedFoods, allergen)
		}
	})
}

func FuzzParse(f *testing.F) {
	parser, requests := getParser(f), readCorpus(f)
	for index := 1; index < len(requests); index += 5 {
		f.Add(requests[index-1].Text, requests[index].Text)
	}
	f.Fuzz(func(t *testing.T, firstText, secondText string) {
		first := parser.Parse(firstText, nil).Query
		second := parser.Parse(secondText, &first).Query

		if second.MaxReadyMinutes < 0 || second.MaxReadyMinutes > MaxMinutes {
			t.Errorf("MaxReadyMinutes = %d, expected 0 to %d", second.MaxReadyMinutes, MaxMinutes)
		}
		if second.Cuisine != "" && !slices.Contains(recipe.Cuisines, second.Cuisine) {
			t.Errorf("Cuisine = %q is not in the library", second.Cuisine)
		}
		if lost := subtract(first.Allergies, second.ExcludedFoods); len(lost) > 0 {
			t.Errorf("the allergies %v are no longer excluded", lost)
		}
		if len(subtract(second.IncludedFoods, second.ExcludedFoods)) != len(second.IncludedFoods) {
			t.Errorf("IncludedFoods %v overlaps ExcludedFoods %v", second.IncludedFoods, second.ExcludedFoods)
		}
		if len(second.Dish) > maxDishNameLength {
			t.Errorf("Dish has %d bytes, expected at most %d", len(second.Dish), maxDishNameLength)
		}
	})
}

func BenchmarkParse(b *testing.B) {
	parser := getParser(b)
	for name, text := range map[string]string{
		"typical":      "somthing spicy with chikcen in half an hour, no onions or garlic",
		"longest":      strings.Repeat("no chicken or rice, ", 25),
		"unknownWords": strings.Repeat("schnargle ", 50),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				parser.Parse(text, nil)
			}
		})
	}
}
