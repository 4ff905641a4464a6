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
// the cook makes from the ingredients, a part of a food, a verb or a utensil.
var preparationWords = []string{
	"batter", "broth", "cake", "casserole", "crisp", "crumb", "crumble", "curry", "dip", "dough", "dressing",
	"dumpling", "fat", "fruit", "fry", "gravy", "green", "herb", "ice", "juice", "marinade", "mash", "meat",
	"meatball", "omelette", "paste", "pastry", "patty", "pickle", "relish", "rib", "roast", "roll", "salad",
	"salsa", "sandwich", "sauce", "seasoning", "seed", "slaw", "soup", "spice", "spread", "sprinkle", "stew",
	"stir fry", "syrup", "tea", "toast", "vegetable", "wedge", "white sauce", "wrap",
}

var clauseSeparatorPattern = regexp.MustCompile(`[.,;:()]`)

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
				return item.Food.IsKindOf(mention.food) || item.Food.Satisfies(mention.food)
			})
			isExempt := mention.food.Name == "water" || slices.Contains(preparationWords, mention.phrase)
			if !isPartOfListedName && !isListedVariety && !isExempt {
				problems = append(problems, fmt.Sprintf("step %d: text names %q, which is not in ingredients", index+1, mention.phrase))
			}
		}
	}
	return problems
}

// collectListedNames returns the normalised names of the dish, its ingredients and their juices.
func collectListedNames(recipe *Recipe) []string {
	names := append([]string{recipe.Title}, recipe.Aliases...)
	for _, item := range recipe.Ingredients {
		names = append(names, item.Food.ListNames()...)
		names = append(names, item.Food.Name+" juice")
	}
	for index, name := range names {
		names[index] = strings.Join(ingredient.SplitSingularWords(name), " ")
	}
	return names
}

// findFoodMentions takes the longest name at each position, so that "peanut butter" is not also "butter".
func findFoodMentions(text string, catalogue *ingredient.Catalogue) []foodMention {
	var mentions []foodMention
	for _, clause := range clauseSeparatorPattern.Split(text, -1) {
		words := ingredient.SplitSingularWords(clause)
		for len(words) > 0 {
			consumedCount := 1
			for wordCount := min(maxFoodNameWords, len(words)); wordCount > 0; wordCount-- {
				phrase := strings.Join(words[:wordCount], " ")
				if food, ok := catalogue.Find(phrase); ok {
					mentions = append(mentions, foodMention{phrase: phrase, food: food})
					consumedCount = wordCount
					break
				}
			}
			words = words[consumedCount:]
		}
	}
	return mentions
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
