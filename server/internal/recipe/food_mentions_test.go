package recipe

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"testing"

	"larderly/server/internal/ingredient"
)

const maxFoodNameWords = 4

// preparationWords are catalogue names that steps use for something else: what
// the cook makes from the ingredients, a part of a food, a verb or a colour.
var preparationWords = []string{
	"batter", "broth", "cake", "crumb", "curry", "dip", "dough", "dressing", "dumpling", "fat", "gravy", "green", "herb",
	"ice", "juice", "marinade", "mash", "meat", "meatball", "paste", "pastry", "patty", "pickle", "roast", "roll", "salad",
	"salsa", "sandwich", "sauce", "seasoning", "seed", "slaw", "soup", "spice", "spread", "squash", "stew", "stir fry",
	"syrup", "toast", "vegetable", "water", "wrap",
}

var (
	clauseSeparatorPattern = regexp.MustCompile(`[.,;:()]`)
	wordPattern            = regexp.MustCompile(`[\p{L}']+`)
)

// foodMention is a phrase of a step that is a name or synonym in the catalogue.
type foodMention struct {
	phrase string
	food   *ingredient.Food
}

func findUnlistedFoods(recipe *Recipe, catalogue *ingredient.Catalogue) []string {
	listedNames := collectListedNames(recipe)
	var problems []string
	for index, step := range recipe.Steps {
		for _, mention := range findFoodMentions(step.Text, catalogue) {
			isPartOfListedName := slices.ContainsFunc(listedNames, func(name string) bool {
				return strings.Contains(" "+name+" ", " "+mention.phrase+" ")
			})
			isListedVariety := slices.ContainsFunc(recipe.Ingredients, func(item Ingredient) bool {
				return item.Food.Satisfies(mention.food)
			})
			if !isPartOfListedName && !isListedVariety && !slices.Contains(preparationWords, mention.phrase) {
				problems = append(problems, fmt.Sprintf("step %d: text names %q, which is not in ingredients", index+1, mention.phrase))
			}
		}
	}
	return problems
}

// collectListedNames returns the normalised names of the dish and of its ingredients.
func collectListedNames(recipe *Recipe) []string {
	names := append([]string{recipe.Title}, recipe.Aliases...)
	for _, item := range recipe.Ingredients {
		names = append(names, item.Food.Name)
		names = append(names, item.Food.Synonyms...)
	}
	for index, name := range names {
		names[index] = normalizeWords(wordPattern.FindAllString(name, -1))
	}
	return names
}

// findFoodMentions takes the longest name at each position, so that "peanut butter" is not also "butter".
func findFoodMentions(text string, catalogue *ingredient.Catalogue) []foodMention {
	var mentions []foodMention
	for _, clause := range clauseSeparatorPattern.Split(text, -1) {
		words := wordPattern.FindAllString(clause, -1)
		for len(words) > 0 {
			consumedCount := 1
			for wordCount := min(maxFoodNameWords, len(words)); wordCount > 0; wordCount-- {
				if food, ok := catalogue.Find(strings.Join(words[:wordCount], " ")); ok {
					mentions = append(mentions, foodMention{phrase: normalizeWords(words[:wordCount]), food: food})
					consumedCount = wordCount
					break
				}
			}
			words = words[consumedCount:]
		}
	}
	return mentions
}

func normalizeWords(words []string) string {
	normalized := make([]string, len(words))
	for index, word := range words {
		normalized[index] = ingredient.NormalizeName(word)
	}
	return strings.Join(normalized, " ")
}

func TestUnlistedFoodIsReported(t *testing.T) {
	recipe := &Recipe{Ingredients: listIngredients(t, "butter"), Steps: []Step{{Text: "Melt the butter with the peanut butter."}}}

	expected := []string{`step 1: text names "peanut butter", which is not in ingredients`}
	assertEqual(t, expected, findUnlistedFoods(recipe, loadCatalogue(t)))
}

func TestShortNameOfListedFoodIsAccepted(t *testing.T) {
	recipe := &Recipe{
		Ingredients: listIngredients(t, "chicken thigh", "cheddar", "bell pepper"),
		Steps:       []Step{{Text: "Top the chicken with the peppers and cheese."}},
	}

	assertEqual(t, nil, findUnlistedFoods(recipe, loadCatalogue(t)))
}
