package assistant

import (
	"slices"
	"strings"

	"larderly/server/internal/cookbook"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/queryparser"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

// search is one query against one household's state.
type search struct {
	cookbook *cookbook.Service
	snapshot *cookbook.Snapshot
	query    queryparser.Query
	dish     dishName
	// exclusions holds the excluded foods and the diets of the query.
	exclusions suggestion.Profile
	// includedFoods is parallel to query.IncludedFoods.
	includedFoods []includedFood
}

func newSearch(book *cookbook.Service, snapshot *cookbook.Snapshot, query queryparser.Query) *search {
	s := &search{cookbook: book, snapshot: snapshot, query: query, dish: newDishName(query.Dish, book)}
	restrictions := suggestion.Restrictions{CustomFlags: query.ExcludedFoods}
	for _, tag := range query.Tags {
		if queryparser.IsDietTag(tag) {
			restrictions.Diets = append(restrictions.Diets, ingredient.Diet(tag))
		}
	}
	s.exclusions = book.Engine.NewProfile(restrictions)
	for _, name := range query.IncludedFoods {
		s.includedFoods = append(s.includedFoods, newIncludedFood(name, book))
	}
	return s
}

// isPermitted applies the constraints that are never relaxed, apart from the time limit.
func (s *search) isPermitted(match *suggestion.Match) bool {
	isExcludedKind := func(kind string) bool {
		return match.Recipe.Cuisine == kind || slices.Contains(match.Recipe.Tags, kind) || hasNameWithWords(match.Recipe, ingredient.SplitSingularWords(kind))
	}
	return len(match.Conflicts) == 0 && len(s.exclusions.FindRecipeConflicts(match.Recipe)) == 0 &&
		!slices.ContainsFunc(s.query.ExcludedKinds, isExcludedKind)
}

func (s *search) isWithinTimeLimit(match *suggestion.Match) bool {
	return s.query.MaxReadyMinutes == 0 || match.Recipe.ReadyMinutes <= s.query.MaxReadyMinutes
}

var mainFoodAisles = []string{"Fruit & veg", "Meat & fish", "Dairy & eggs", "Chilled", "Frozen"}

// includedFood is a food, a category ("vegetable") or a group ("seafood") that the user asked for.
type includedFood struct {
	name string
	// food is nil when the catalogue lacks name.
	food *ingredient.Food
	// group is empty when name is a canonical name.
	group suggestion.Profile
}

func newIncludedFood(name string, book *cookbook.Service) includedFood {
	food, isKnown := book.Foods.Catalogue.Find(name)
	included := includedFood{name: name, food: food}
	if !isKnown || food.Name != name {
		included.group = book.Engine.NewProfile(suggestion.Restrictions{CustomFlags: []string{name}})
	}
	return included
}

// findIn returns the ingredient of candidate that is the requested food, or nil.
func (f includedFood) findIn(candidate *recipe.Recipe) *ingredient.Food {
	if f.covers(candidate.MainIngredient) {
		return candidate.MainIngredient
	}
	for _, used := range candidate.Ingredients {
		if f.covers(used.Food) {
			return used.Food
		}
	}
	return nil
}

func (f includedFood) covers(used *ingredient.Food) bool {
	switch {
	case ingredient.Singularize(strings.ToLower(used.Category)) == f.name:
		return true
	case f.food != nil && (used.IsKindOf(f.food) || f.food.Satisfies(used)):
		return true
	default:
		// Fish sauce and chicken stock belong to groups, but nobody who asks for seafood or meat means them.
		return slices.Contains(mainFoodAisles, used.Aisle) && len(f.group.FindFoodConflicts(used)) > 0
	}
}

func (f includedFood) getDisplayName() string {
	if f.food == nil || f.food.Name != f.name {
		return f.name
	}
	return formatFood(f.food)
}
