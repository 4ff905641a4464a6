package recipe

import (
	"strings"
	"testing"
	"testing/fstest"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/quantity"
)

const validFileContent = `
title: Fried eggs
description: Eggs with crisp edges.
aliases: [sunny side up]
course: main
servings: 2
readyMinutes: 5
mainIngredient: egg
tags: [mild]
ingredients:
  - { food: butter, amount: 10 g }
  - { food: egg, amount: 4, note: cold }
steps:
  - text: Fry the eggs in the butter for 3 minutes.
    uses: [egg, butter]
    timer: 3m
`

func loadFiles(t *testing.T, contentByPath map[string]string) (*Library, error) {
	t.Helper()
	files := fstest.MapFS{}
	for filePath, content := range contentByPath {
		files["library/"+filePath] = &fstest.MapFile{Data: []byte(content)}
	}
	return loadLibrary(files, loadCatalogue(t))
}

func TestLoadParsesARecipeFile(t *testing.T) {
	library, err := loadFiles(t, map[string]string{"british/fried-eggs.yaml": validFileContent})
	if err != nil {
		t.Fatal(err)
	}

	butter, _ := loadCatalogue(t).Find("butter")
	egg, _ := loadCatalogue(t).Find("egg")
	expected := &Recipe{
		ID: "fried-eggs", Title: "Fried eggs", Description: "Eggs with crisp edges.", Cuisine: "british", Course: CourseMain,
		Aliases: []string{"sunny side up"}, Servings: 2, ReadyMinutes: 5, MainIngredient: egg,
		Tags:      []string{"mild", "quick", "halal", "vegetarian", "low_carb"},
		Diets:     []ingredient.Diet{"halal", "vegetarian", "low_carb"},
		Allergens: []ingredient.Allergen{"egg", "milk"},
		Ingredients: []Ingredient{
			{Food: butter, Quantity: newQuantity("10", quantity.Grams)},
			{Food: egg, Quantity: newQuantity("4", quantity.Pieces), Note: "cold"},
		},
		Steps: []Step{{Text: "Fry the eggs in the butter for 3 minutes.", TimerSeconds: 180, IngredientIndexes: []int{1, 0}}},
	}
	actual, _ := library.Find("fried-eggs")
	assertEqual(t, expected, actual)
}

func TestRecipesAreSortedByID(t *testing.T) {
	library, err := loadFiles(t, map[string]string{"british/b.yaml": validFileContent, "thai/a.yaml": validFileContent})
	if err != nil {
		t.Fatal(err)
	}

	assertEqual(t, []string{"a", "b"}, []string{library.Recipes()[0].ID, library.Recipes()[1].ID})
}

func TestLoadRejectsInvalidContent(t *testing.T) {
	testCases := []struct{ original, replacement, expectedError string }{
		{"food: butter", "food: moon rock", `unknown ingredient "moon rock"`},
		{"food: butter", "food: eggs", `lists the food "egg" a second time`},
		{"amount: 10 g", "amount: 1 knob", `ingredient "butter": amount`},
		{"uses: [egg, butter]", "uses: [egg, milk]", `step 1: uses "milk"`},
		{"mainIngredient: egg", "mainIngredient: milk", `mainIngredient "milk"`},
		{"tags: [mild]", "tags: [vegan]", `tag "vegan"`},
		{"tags: [mild]", "allergens: [egg]", "field allergens not found"},
		{"course: main", "course: supper", `course "supper"`},
		{"servings: 2", "servings: 0", "servings must be positive"},
		{"readyMinutes: 5", "", "readyMinutes must be positive"},
		{"title: Fried eggs", "", "title is empty"},
		{"timer: 3m", "timer: 3", "time.Duration"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.expectedError, func(t *testing.T) {
			content := strings.Replace(validFileContent, testCase.original, testCase.replacement, 1)
			_, err := loadFiles(t, map[string]string{"british/fried-eggs.yaml": content})
			assertErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestLoadRejectsADuplicateID(t *testing.T) {
	_, err := loadFiles(t, map[string]string{"british/eggs.yaml": validFileContent, "thai/eggs.yaml": validFileContent})

	assertErrorContains(t, err, `id "eggs" already exists in cuisine "british"`)
}

func TestLoadReportsEveryInvalidFile(t *testing.T) {
	_, err := loadFiles(t, map[string]string{"british/Fried_Eggs.yaml": validFileContent, "lunar/eggs.yaml": validFileContent})

	assertErrorContains(t, err, "library/british/Fried_Eggs.yaml: file name")
	assertErrorContains(t, err, `library/lunar/eggs.yaml: unknown cuisine "lunar"`)
}
