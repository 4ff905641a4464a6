package queryparser

import (
	"slices"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

// Query holds the search parameters of a conversation. The zero value matches every recipe.
type Query struct {
	Cuisine string
	// AnyOfCuisines is set, in place of Cuisine, by a region or a choice: "Asian", "Thai or Indian".
	AnyOfCuisines []string
	// MaxReadyMinutes is 0 when there is no limit.
	MaxReadyMinutes int
	// Dish is the name of the requested dish, in the user's words.
	Dish          string
	IncludedFoods []string
	ExcludedFoods []string
	// Allergies are the ExcludedFoods that also apply after a change of topic.
	Allergies []string
	// ExcludedKinds holds dishes, cuisines and the tags soup and salad.
	ExcludedKinds    []string
	Tags             []string
	UsesExpiringFood bool
	IsPantryOnly     bool
	// ShownRecipeIDs lists the recipes that are not offered again, oldest first.
	ShownRecipeIDs []string
}

// Intent classifies a message.
type Intent int

// The intents.
const (
	IntentOffTopic Intent = iota
	IntentThanks
	IntentFindRecipes
)

// Result is the reading of one message.
type Result struct {
	Intent Intent
	// Query is the previous query, unchanged, unless Intent is IntentFindRecipes.
	Query Query
	// UnavailableCuisine is a requested cuisine or country that the library lacks.
	UnavailableCuisine string
}

// Diets lists the diets that are also tags.
var Diets = []ingredient.Diet{ingredient.Halal, ingredient.Vegan, ingredient.Vegetarian, ingredient.LowCarb}

// IsDietTag reports whether tag names a diet.
func IsDietTag(tag string) bool {
	return slices.Contains(Diets, ingredient.Diet(tag))
}

// conflictingTags maps a tag to the tags that it replaces.
var conflictingTags = map[string][]string{
	recipe.TagSpicy:        {recipe.TagMild},
	recipe.TagMild:         {recipe.TagSpicy},
	recipe.TagLight:        {recipe.TagHearty},
	recipe.TagHearty:       {recipe.TagLight},
	recipe.TagSoup:         {recipe.TagSalad},
	recipe.TagSalad:        {recipe.TagSoup},
	recipe.CourseBreakfast: {recipe.CourseDessert},
	recipe.CourseDessert:   {recipe.CourseBreakfast},
}

// Union returns the distinct values of lists, in order of first appearance.
func Union[Value comparable](lists ...[]Value) []Value {
	var distinct []Value
	for _, value := range slices.Concat(lists...) {
		if !slices.Contains(distinct, value) {
			distinct = append(distinct, value)
		}
	}
	return distinct
}

func subtract(values, removed []string) []string {
	return slices.DeleteFunc(slices.Clone(values), func(value string) bool { return slices.Contains(removed, value) })
}
