package queryparser

import (
	"cmp"
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

const (
	// CardCount is the largest number of recipes in one answer.
	CardCount = 3
	// timeLimitStep is the number of minutes to which "quicker" rounds its limit.
	timeLimitStep = 5
)

// isFollowUp reports whether the message refines the previous query instead of starting a topic.
func (m message) isFollowUp() bool {
	constraintCount := m.countTokens(token.isConstraint)
	if m.hasRole(roleRestartCue, roleOtherTask) || m.countRoles(roleUnknown) > constraintCount {
		return false
	}
	namesSubject := m.countTokens(token.isSubject) > 0
	opensRequest := m.hasRole(roleOpenRequestCue, roleRequestCue, roleRecipeCue, roleDishCue, roleMealCue, roleExpiryCue)
	switch {
	case m.hasRole(roleReplacementCue, roleRefinementCue) && constraintCount > 0:
		return !namesSubject || !opensRequest || slices.ContainsFunc(m, func(current token) bool { return current.text == "instead" })
	case namesSubject:
		return !opensRequest && (m[0].hasRole(roleConjunction, roleBoundary) || slices.Contains([]string{"with", "add", "plus"}, m[0].text))
	case m.hasRole(roleAlternativeCue), slices.ContainsFunc(m, func(current token) bool { return current.isComparative }):
		return true
	case constraintCount == 0:
		return m.hasRole(rolePantryCue) && !opensRequest
	default:
		return !opensRequest && m.asksForRecipes(nil) || m.countTokens(func(current token) bool { return current.isNegated }) == constraintCount
	}
}

// isSubject reports whether the token says what to cook, rather than how it should be.
func (t token) isSubject() bool {
	isCourse := t.role == roleTag && (t.value == recipe.CourseBreakfast || t.value == recipe.CourseDessert)
	return !t.isNegated && (t.isDishNoun() || isCourse || t.hasRole(roleFood, roleCuisine, roleRegion))
}

// refineQuery applies changes, the query of the follow-up tokens, to previous.
func (p *Parser) refineQuery(previous, changes Query, tokens message) Query {
	query := previous
	if changes.Cuisine != "" || len(changes.AnyOfCuisines) > 0 {
		query.Cuisine, query.AnyOfCuisines, query.Dish = changes.Cuisine, changes.AnyOfCuisines, ""
	}
	if tokens.hasRole(roleReplacementCue) && (len(changes.IncludedFoods) > 0 || changes.Dish != "") {
		query.IncludedFoods, query.Dish = nil, p.removeFoods(query.Dish, previous.IncludedFoods)
	}
	query.Dish = cmp.Or(changes.Dish, p.removeFoods(query.Dish, changes.ExcludedFoods))
	query.IncludedFoods = Union(query.IncludedFoods, changes.IncludedFoods)
	query.ExcludedFoods = Union(subtract(query.ExcludedFoods, changes.IncludedFoods), changes.ExcludedFoods)
	query.Allergies = changes.Allergies
	if unsuitable := p.listFoodsOutsideDiets(query.IncludedFoods, changes.Tags); len(unsuitable) > 0 {
		query.IncludedFoods, query.Dish = subtract(query.IncludedFoods, unsuitable), p.removeFoods(query.Dish, unsuitable)
	}
	query.Tags = refineTags(query.Tags, changes.Tags, tokens)
	query.excludeKinds(changes.ExcludedKinds)
	query.UsesExpiringFood = query.UsesExpiringFood || changes.UsesExpiringFood
	query.IsPantryOnly = query.IsPantryOnly || changes.IsPantryOnly

	query.MaxReadyMinutes = cmp.Or(changes.MaxReadyMinutes, query.MaxReadyMinutes)
	isQuicker := func(current token) bool { return current.isComparative && current.value == recipe.TagQuick }
	if changes.MaxReadyMinutes == 0 && slices.ContainsFunc(tokens, isQuicker) {
		query.MaxReadyMinutes = p.computeQuickerLimit(previous)
	}
	if !tokens.hasRole(roleAlternativeCue) {
		query.ShownRecipeIDs = nil
	}
	return query
}

// listFoodsOutsideDiets returns the names that "make it vegetarian" or "make it vegan" withdraws.
func (p *Parser) listFoodsOutsideDiets(names, tags []string) []string {
	return slices.DeleteFunc(slices.Clone(names), func(name string) bool {
		food, isKnown := p.catalogue.Find(name)
		return !isKnown || (food.IsVegetarian || !slices.Contains(tags, string(ingredient.Vegetarian))) &&
			(food.IsVegan || !slices.Contains(tags, string(ingredient.Vegan)))
	})
}

func refineTags(tags, addedTags []string, tokens message) []string {
	for _, tag := range addedTags {
		tags = subtract(tags, conflictingTags[tag])
	}
	for _, current := range tokens {
		if current.role == roleTag && current.isNegated {
			tags = subtract(tags, []string{current.value})
		}
	}
	return Union(tags, addedTags)
}

func (q *Query) excludeKinds(kinds []string) {
	q.ExcludedKinds = Union(q.ExcludedKinds, kinds)
	q.AnyOfCuisines = subtract(q.AnyOfCuisines, kinds)
	for _, kind := range kinds {
		if q.Cuisine == kind {
			q.Cuisine = ""
		}
		if strings.Contains(q.Dish, ingredient.Singularize(kind)) {
			q.Dish = ""
		}
	}
}

// removeFoods returns dish without the words that name foods: "chicken curry" less chicken is "curry".
func (p *Parser) removeFoods(dish string, foods []string) string {
	tokens := slices.DeleteFunc(p.lexicon.matchPhrases(strings.Fields(dish)), func(current token) bool {
		return current.role == roleFood && slices.Contains(foods, current.value)
	})
	if !tokens.hasRole(roleDish, roleFood, roleUnknown) {
		return ""
	}
	return joinTexts(tokens)
}

// computeQuickerLimit returns a limit below the mean time of the last recipes shown, or the previous limit when none was.
func (p *Parser) computeQuickerLimit(previous Query) int {
	totalMinutes, recipeCount := 0, 0
	for _, id := range previous.ShownRecipeIDs[max(len(previous.ShownRecipeIDs)-CardCount, 0):] {
		if shown, isFound := p.library.Find(id); isFound {
			totalMinutes += shown.ReadyMinutes
			recipeCount++
		}
	}
	if recipeCount == 0 {
		return previous.MaxReadyMinutes
	}
	return max((totalMinutes/recipeCount-1)/timeLimitStep, 1) * timeLimitStep
}
