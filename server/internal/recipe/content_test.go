package recipe

import (
	"fmt"
	"io/fs"
	"slices"
	"testing"

	"larderly/server/internal/ingredient"
)

// TestRecipeFiles reads each cuisine separately, so that -run can select one
// while the files of another are invalid.
func TestRecipeFiles(t *testing.T) {
	catalogue := loadCatalogue(t)
	for _, cuisine := range Cuisines {
		t.Run(cuisine, func(t *testing.T) {
			filePaths, err := fs.Glob(libraryFiles, "library/"+cuisine+"/*")
			if err != nil {
				t.Fatal(err)
			}
			for _, filePath := range filePaths {
				recipe, err := readRecipe(libraryFiles, filePath, catalogue)
				if err != nil {
					t.Errorf("%s: %v", filePath, err)
					continue
				}
				for _, problem := range findContentProblems(recipe, catalogue) {
					t.Errorf("%s: %s", filePath, problem)
				}
			}
		})
	}
}

func findContentProblems(recipe *Recipe, catalogue *ingredient.Catalogue) []string {
	return slices.Concat(
		findUnusedIngredients(recipe),
		findUnlistedFoods(recipe, catalogue),
		findTimerMismatches(recipe),
		findTimerOverrun(recipe),
		findMissingWeights(recipe),
	)
}

func findUnusedIngredients(recipe *Recipe) []string {
	var problems []string
	for index, item := range recipe.Ingredients {
		isUsed := slices.ContainsFunc(recipe.Steps, func(step Step) bool {
			return slices.Contains(step.IngredientIndexes, index)
		})
		if !isUsed {
			problems = append(problems, fmt.Sprintf("ingredient %q is used in no step", item.Food.Name))
		}
	}
	return problems
}

func findMissingWeights(recipe *Recipe) []string {
	var problems []string
	for _, item := range recipe.Ingredients {
		if _, ok := computeNetCarbGrams(item); !ok {
			problems = append(problems, fmt.Sprintf("the catalogue cannot convert %q from %s to g", item.Food.Name, item.Quantity.Unit))
		}
	}
	return problems
}

func TestUnusedIngredientIsReported(t *testing.T) {
	recipe := &Recipe{
		Ingredients: listIngredients(t, "egg", "butter"),
		Steps:       []Step{{IngredientIndexes: []int{0}}},
	}

	assertEqual(t, []string{`ingredient "butter" is used in no step`}, findUnusedIngredients(recipe))
}

func TestMissingWeightIsReported(t *testing.T) {
	recipe := &Recipe{Ingredients: []Ingredient{newIngredientWithoutWeight()}}

	assertEqual(t, []string{`the catalogue cannot convert "dumpling" from pcs to g`}, findMissingWeights(recipe))
}
