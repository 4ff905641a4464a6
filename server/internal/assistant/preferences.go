package assistant

import (
	"slices"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/queryparser"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

// preference is a constraint that is relaxed when no recipe meets it.
type preference struct {
	// description completes the sentence "I couldn't find a recipe that …".
	description string
	isMetBy     func(*suggestion.Match) bool
}

// tagDescriptions completes "a recipe that is …".
var tagDescriptions = map[string]string{
	recipe.TagSpicy: "spicy", recipe.TagMild: "mild", recipe.TagLight: "light", recipe.TagHearty: "hearty",
	recipe.TagQuick: "quick", recipe.TagSoup: "a soup", recipe.TagSalad: "a salad", recipe.TagKidFriendly: "good for children",
	recipe.TagOnePot: "made in one pot", recipe.CourseBreakfast: "a breakfast", recipe.CourseDessert: "a dessert",
}

// kindTags say what the dish is, so they take priority over its foods and its cuisine.
var kindTags = []string{recipe.CourseDessert, recipe.CourseBreakfast, recipe.TagSoup, recipe.TagSalad}

// listPreferences returns the relaxable constraints besides the dish, the most important first.
func (s *search) listPreferences() []preference {
	var kinds, foods, moods []preference
	for _, tag := range kindTags {
		if slices.Contains(s.query.Tags, tag) {
			kinds = append(kinds, newTagPreference(tag))
		}
	}
	for _, tag := range s.listMoodTags() {
		moods = append(moods, newTagPreference(tag))
	}
	for _, included := range s.includedFoods {
		foods = append(foods, preference{"uses " + included.getDisplayName(), func(match *suggestion.Match) bool {
			return included.findIn(match.Recipe) != nil || s.isPartOfDishName(included, match.Recipe)
		}})
	}
	return slices.Concat(kinds, foods, s.listCuisinePreferences(), moods, s.listPantryPreferences())
}

// listMoodTags returns the tags that say how the dish should be. A stated time limit replaces "quick".
func (s *search) listMoodTags() []string {
	return slices.DeleteFunc(slices.Clone(s.query.Tags), func(tag string) bool {
		return queryparser.IsDietTag(tag) || slices.Contains(kindTags, tag) || tag == recipe.TagQuick && s.query.MaxReadyMinutes > 0
	})
}

// isPartOfDishName is true for the chilli of "chilli con carne", whichever form of it the recipe lists.
func (s *search) isPartOfDishName(included includedFood, candidate *recipe.Recipe) bool {
	return s.dish.gradeRecipe(candidate) >= nameMatchAllWords && hasNameWithWords(candidate, ingredient.SplitSingularWords(included.name))
}

func newTagPreference(tag string) preference {
	return preference{"is " + tagDescriptions[tag], func(match *suggestion.Match) bool { return slices.Contains(match.Recipe.Tags, tag) }}
}

func (s *search) listCuisinePreferences() []preference {
	cuisines := s.query.AnyOfCuisines
	if s.query.Cuisine != "" {
		cuisines = []string{s.query.Cuisine}
	}
	if len(cuisines) == 0 {
		return nil
	}
	labels := make([]string, len(cuisines))
	for index, cuisine := range cuisines {
		labels[index] = formatCuisine(cuisine)
	}
	return []preference{{"is " + joinWords(labels, "or"), func(match *suggestion.Match) bool {
		return slices.Contains(cuisines, match.Recipe.Cuisine)
	}}}
}

func (s *search) listPantryPreferences() (preferences []preference) {
	if s.query.UsesExpiringFood {
		preferences = append(preferences, preference{"uses food that’s about to go off", func(match *suggestion.Match) bool {
			return len(match.ExpiringItems) > 0
		}})
	}
	if s.query.IsPantryOnly {
		preferences = append(preferences, preference{"needs no shopping", func(match *suggestion.Match) bool {
			return len(match.MissingFoods) == 0
		}})
	}
	return preferences
}
