package httpapi

import (
	"bytes"
	"context"
	"io/fs"

	"larderly/server/internal/api"
	"larderly/server/internal/problem"
	"larderly/server/internal/recipeimage"
)

// SearchRecipes implements GET /recipes.
func (s *Server) SearchRecipes(ctx context.Context, request api.SearchRecipesRequestObject) (api.SearchRecipesResponseObject, error) {
	page, err := s.Cookbook.SearchRecipes(ctx, getCaller(ctx), request.Params)
	return api.SearchRecipes200JSONResponse(page), err
}

// GetRecipe implements GET /recipes/{recipeId}.
func (s *Server) GetRecipe(ctx context.Context, request api.GetRecipeRequestObject) (api.GetRecipeResponseObject, error) {
	recipe, err := s.Cookbook.GetRecipe(ctx, getCaller(ctx), request.RecipeID)
	return api.GetRecipe200JSONResponse(recipe), err
}

// GetRecipeImage implements GET /recipes/{recipeId}/image.
func (s *Server) GetRecipeImage(_ context.Context, request api.GetRecipeImageRequestObject) (api.GetRecipeImageResponseObject, error) {
	image, err := fs.ReadFile(recipeimage.Files, request.RecipeID+".jpg")
	if err != nil {
		return nil, problem.New(problem.NotFound, "recipe %q has no image", request.RecipeID)
	}
	return api.GetRecipeImage200ImageJpegResponse{
		Body:          bytes.NewReader(image),
		ContentLength: int64(len(image)),
		Headers:       api.GetRecipeImage200ResponseHeaders{CacheControl: "public, max-age=2592000"},
	}, nil
}

// SetFavourite implements PUT /recipes/{recipeId}/favourite.
func (s *Server) SetFavourite(ctx context.Context, request api.SetFavouriteRequestObject) (api.SetFavouriteResponseObject, error) {
	return api.SetFavourite204Response{}, s.Cookbook.SetFavourite(ctx, getCaller(ctx), request.RecipeID, request.Body.IsFavourite)
}

// GetSuggestions implements GET /suggestions.
func (s *Server) GetSuggestions(ctx context.Context, _ api.GetSuggestionsRequestObject) (api.GetSuggestionsResponseObject, error) {
	suggestions, err := s.Cookbook.GetSuggestions(ctx, getCaller(ctx))
	return api.GetSuggestions200JSONResponse(suggestions), err
}

// GetSmartPlan implements GET /smart-plan.
func (s *Server) GetSmartPlan(ctx context.Context, _ api.GetSmartPlanRequestObject) (api.GetSmartPlanResponseObject, error) {
	plan, err := s.Cookbook.GetSmartPlan(ctx, getCaller(ctx))
	return api.GetSmartPlan200JSONResponse(plan), err
}
