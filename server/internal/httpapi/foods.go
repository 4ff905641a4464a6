package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// ListIngredients implements GET /ingredients.
func (s *Server) ListIngredients(context.Context, api.ListIngredientsRequestObject) (api.ListIngredientsResponseObject, error) {
	return api.ListIngredients200JSONResponse(s.Cookbook.ListIngredients()), nil
}

// ListFoodConflicts implements GET /household/food-conflicts.
func (s *Server) ListFoodConflicts(ctx context.Context, _ api.ListFoodConflictsRequestObject) (api.ListFoodConflictsResponseObject, error) {
	conflicts, err := s.Cookbook.ListFoodConflicts(ctx, getCaller(ctx))
	return api.ListFoodConflicts200JSONResponse(conflicts), err
}

// MatchCustomFlag implements GET /custom-flag-matches.
func (s *Server) MatchCustomFlag(_ context.Context, request api.MatchCustomFlagRequestObject) (api.MatchCustomFlagResponseObject, error) {
	matches, err := s.Cookbook.MatchCustomFlag(request.Params.Flag)
	return api.MatchCustomFlag200JSONResponse(matches), err
}
