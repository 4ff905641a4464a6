// Package queryparser turns a cooking wish in English into recipe search parameters. It has no side effects.
package queryparser

import (
	"slices"
	"strings"

	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
)

// Parser reads messages. It is safe for concurrent use.
type Parser struct {
	lexicon   *lexicon
	catalogue *ingredient.Catalogue
	library   *recipe.Library
}

// New builds a Parser from the embedded vocabulary, the foods of catalogue and the dishes of library.
func New(catalogue *ingredient.Catalogue, library *recipe.Library) (*Parser, error) {
	source, err := loadVocabulary()
	if err != nil {
		return nil, err
	}
	return &Parser{lexicon: newLexicon(source, catalogue, library.Recipes()), catalogue: catalogue, library: library}, nil
}

// Parse reads text as the next message of a conversation. previous is nil at the start of one.
func (p *Parser) Parse(text string, previous *Query) Result {
	tokens := p.lexicon.tokenize(text)
	tokens.markNegations()
	var result Result
	if previous != nil {
		result.Query = *previous
	}
	dishName := p.lexicon.findDishName(tokens)
	isFollowUp := previous != nil && tokens.isFollowUp()
	if !isFollowUp && !tokens.asksForRecipes(dishName) {
		if tokens.hasRole(roleThanks) {
			result.Intent = IntentThanks
		}
		return result
	}

	query := p.buildQuery(tokens)
	query.Dish = joinTexts(dishName)
	if isFollowUp {
		query = p.refineQuery(*previous, query, tokens)
	}
	query.Allergies = Union(result.Query.Allergies, query.Allergies)
	query.ExcludedFoods = Union(query.ExcludedFoods, query.Allergies)
	query.IncludedFoods = subtract(query.IncludedFoods, query.ExcludedFoods)
	return Result{Intent: IntentFindRecipes, Query: query, UnavailableCuisine: tokens.findUnavailableCuisine()}
}

func (p *Parser) buildQuery(tokens message) Query {
	query := Query{IsPantryOnly: tokens.hasRole(rolePantryCue)}
	for index, current := range tokens {
		switch {
		case current.isNegated:
			p.addNegatedToken(&query, current)
		case current.role != roleDuration:
			query.addToken(current)
		case tokens.getToken(index-1).role != roleLowerBound || tokens[:index].hasRole(roleNegator):
			query.MaxReadyMinutes = current.minutes
		}
	}
	// "Spicy, but not too spicy" still asks for heat.
	if slices.Contains(query.Tags, recipe.TagSpicy) && slices.Contains(query.Tags, recipe.TagMild) {
		query.Tags = subtract(query.Tags, []string{recipe.TagMild})
	}
	if len(query.AnyOfCuisines) == 1 && tokens.hasRole(roleCuisine) {
		query.Cuisine, query.AnyOfCuisines = query.AnyOfCuisines[0], nil
	}
	// "Use up the spinach" names its food, so it needs no other expiring one.
	query.UsesExpiringFood = tokens.hasRole(roleExpiryCue) && len(query.IncludedFoods) == 0
	return query
}

func (q *Query) addToken(current token) {
	switch current.role {
	case roleFood:
		q.IncludedFoods = Union(q.IncludedFoods, []string{current.value})
	case roleTag:
		q.Tags = Union(q.Tags, []string{current.value})
	case roleCuisine:
		q.AnyOfCuisines = Union(q.AnyOfCuisines, []string{current.value})
	case roleRegion:
		q.AnyOfCuisines = Union(q.AnyOfCuisines, current.region.Cuisines)
	case roleExclusion:
		q.excludeFoods(true, current.value)
	case roleDish:
		if words := strings.Fields(current.text); slices.Contains(dishNounTags, words[len(words)-1]) {
			q.Tags = Union(q.Tags, words[len(words)-1:])
		}
	}
}

func (p *Parser) addNegatedToken(query *Query, current token) {
	source := p.lexicon.vocabulary
	switch {
	case current.role == roleUnknown:
		query.excludeFoods(current.isAllergy, current.text)
	case current.role == roleFood && current.value == "meat" && !current.isAllergy:
		query.Tags = Union(query.Tags, []string{string(ingredient.Vegetarian)})
	case current.role == roleFood && source.FoodFamilies[current.value] != nil:
		query.excludeFoods(current.isAllergy, source.FoodFamilies[current.value]...)
	case current.role == roleFood:
		query.excludeFoods(current.isAllergy, current.value)
	case current.role == roleCuisine:
		query.ExcludedKinds = Union(query.ExcludedKinds, []string{current.value})
	case current.role == roleRegion && !current.region.IsApproximate:
		query.ExcludedKinds = Union(query.ExcludedKinds, current.region.Cuisines)
	case current.isDishNoun():
		query.ExcludedKinds = Union(query.ExcludedKinds, []string{current.text})
	case current.role == roleTag && source.NegatedTags[current.value] != "":
		query.Tags = Union(query.Tags, []string{source.NegatedTags[current.value]})
	}
}

func (q *Query) excludeFoods(isAllergy bool, names ...string) {
	q.ExcludedFoods = Union(q.ExcludedFoods, names)
	if isAllergy {
		q.Allergies = Union(q.Allergies, names)
	}
}

func (m message) findUnavailableCuisine() string {
	for _, current := range m {
		if current.role == roleRegion && current.region.IsApproximate && !current.isNegated {
			return current.text
		}
	}
	return ""
}
