// Package cookbook serves the recipe library and the ingredient catalogue, compared with a household's state.
package cookbook

import (
	"context"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/problem"
	"larderly/server/internal/recipe"
	"larderly/server/internal/recipesearch"
	"larderly/server/internal/suggestion"
)

// Service reads recipes and foods.
type Service struct {
	DB      *database.DB
	Clock   calendar.Clock
	Foods   *foodlookup.Lookup
	Library *recipe.Library
	Engine  *suggestion.Engine
	Index   *recipesearch.Index
}

// FindRecipe returns a library recipe, or a not_found problem.
func (s *Service) FindRecipe(recipeID string) (*recipe.Recipe, error) {
	found, isFound := s.Library.Find(recipeID)
	if !isFound {
		return nil, problem.New(problem.NotFound, "recipe %q was not found", recipeID)
	}
	return found, nil
}

// GetRecipe returns a recipe with its ingredients marked as present or missing.
func (s *Service) GetRecipe(ctx context.Context, caller auth.Caller, recipeID string) (api.Recipe, error) {
	found, err := s.FindRecipe(recipeID)
	if err != nil {
		return api.Recipe{}, err
	}
	snapshot, err := s.LoadSnapshot(ctx, caller)
	if err != nil {
		return api.Recipe{}, err
	}
	return snapshot.describeRecipe(found), nil
}

// GetSuggestions returns the dinners for the Home screen.
func (s *Service) GetSuggestions(ctx context.Context, caller auth.Caller) (api.Suggestions, error) {
	snapshot, err := s.LoadSnapshot(ctx, caller)
	if err != nil {
		return api.Suggestions{}, err
	}
	dinners := s.Engine.SuggestDinners(snapshot.Stock, snapshot.Profile)
	return api.Suggestions{
		CookTonight:     snapshot.SummarizeMatches(dinners.CookTonight),
		ForExpiringFood: snapshot.SummarizeMatches(dinners.ForExpiringFood),
		ClosestMatches:  snapshot.SummarizeMatches(dinners.ClosestMatches),
	}, nil
}

// SetFavourite marks or unmarks a recipe for the caller.
func (s *Service) SetFavourite(ctx context.Context, caller auth.Caller, recipeID string, isFavourite bool) error {
	if _, err := s.FindRecipe(recipeID); err != nil {
		return err
	}
	if isFavourite {
		return s.DB.AddFavouriteRecipe(ctx, caller.UserID, recipeID)
	}
	return s.DB.RemoveFavouriteRecipe(ctx, caller.UserID, recipeID)
}
