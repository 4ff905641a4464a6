package cookbook

import (
	"cmp"
	"context"
	"slices"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/recipe"
	"larderly/server/internal/suggestion"
)

const pageSize = 20

// SearchRecipes returns one page of the recipes that pass every filter. Conflicting recipes are
// marked, and follow the other recipes of equal relevance.
func (s *Service) SearchRecipes(ctx context.Context, caller auth.Caller, params api.SearchRecipesParams) (api.RecipePage, error) {
	snapshot, err := s.LoadSnapshot(ctx, caller)
	if err != nil {
		return api.RecipePage{}, err
	}
	relevance := s.Index.Search(getOrZero(params.Query))
	var usedFood *ingredient.Food
	if params.Ingredient != nil {
		usedFood = s.Foods.FindFood(*params.Ingredient)
	}

	var matches []*suggestion.Match
	for _, candidate := range s.Library.Recipes() {
		if _, isRelevant := relevance[candidate]; !isRelevant || !passesFilters(candidate, params) {
			continue
		}
		if usedFood != nil && !canUseFood(candidate, usedFood) || getOrZero(params.FavouritesOnly) && !snapshot.isFavourite(candidate) {
			continue
		}
		match := snapshot.MatchRecipe(candidate)
		if !getOrZero(params.PantryOnly) || len(match.MissingFoods) == 0 {
			matches = append(matches, match)
		}
	}
	slices.SortFunc(matches, func(a, b *suggestion.Match) int {
		return cmp.Or(
			cmp.Compare(relevance[b.Recipe], relevance[a.Recipe]),
			cmp.Compare(min(len(a.Conflicts), 1), min(len(b.Conflicts), 1)),
			suggestion.CompareMatches(a, b),
		)
	})

	start := min((cmp.Or(getOrZero(params.Page), 1)-1)*pageSize, len(matches))
	end := min(start+pageSize, len(matches))
	return api.RecipePage{Recipes: snapshot.SummarizeMatches(matches[start:end]), TotalCount: len(matches)}, nil
}

func passesFilters(candidate *recipe.Recipe, params api.SearchRecipesParams) bool {
	return (params.Cuisine == nil || candidate.Cuisine == string(*params.Cuisine)) &&
		(params.MaxReadyTime == nil || candidate.ReadyMinutes <= *params.MaxReadyTime) &&
		(params.Diet == nil || slices.Contains(candidate.Diets, *params.Diet))
}

func canUseFood(candidate *recipe.Recipe, food *ingredient.Food) bool {
	return slices.ContainsFunc(candidate.Ingredients, func(required recipe.Ingredient) bool { return food.Satisfies(required.Food) })
}

func getOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
