package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// GetCookDeductions implements GET /cook-sessions/{id}/deductions.
func (s *Server) GetCookDeductions(ctx context.Context, request api.GetCookDeductionsRequestObject) (api.GetCookDeductionsResponseObject, error) {
	proposal, err := s.Cooking.ProposeForSession(ctx, getCaller(ctx), request.RecordID)
	return api.GetCookDeductions200JSONResponse(proposal), err
}

// GetRecipeDeductions implements GET /recipes/{recipeId}/deductions.
func (s *Server) GetRecipeDeductions(ctx context.Context, request api.GetRecipeDeductionsRequestObject) (api.GetRecipeDeductionsResponseObject, error) {
	proposal, err := s.Cooking.ProposeForRecipe(ctx, getCaller(ctx), request.RecipeID, request.Params.Servings)
	return api.GetRecipeDeductions200JSONResponse(proposal), err
}

// ConfirmCookSession implements POST /cook-sessions/{id}/confirm.
func (s *Server) ConfirmCookSession(ctx context.Context, request api.ConfirmCookSessionRequestObject) (api.ConfirmCookSessionResponseObject, error) {
	var confirmation api.CookConfirmation
	if request.Body != nil {
		confirmation = *request.Body
	}
	result, err := s.Cooking.Confirm(ctx, getCaller(ctx), request.RecordID, confirmation)
	return api.ConfirmCookSession200JSONResponse(result), err
}

// UndoCookSession implements POST /cook-sessions/{id}/undo.
func (s *Server) UndoCookSession(ctx context.Context, request api.UndoCookSessionRequestObject) (api.UndoCookSessionResponseObject, error) {
	result, err := s.Cooking.Undo(ctx, getCaller(ctx), request.RecordID)
	return api.UndoCookSession200JSONResponse(result), err
}

// GetSavings implements GET /savings.
func (s *Server) GetSavings(ctx context.Context, _ api.GetSavingsRequestObject) (api.GetSavingsResponseObject, error) {
	savings, err := s.Pantry.GetSavings(ctx, getCaller(ctx))
	return api.GetSavings200JSONResponse(savings), err
}
