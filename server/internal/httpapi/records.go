package httpapi

import (
	"context"

	"larderly/server/internal/api"
)

// GetChanges implements GET /sync.
func (s *Server) GetChanges(ctx context.Context, request api.GetChangesRequestObject) (api.GetChangesResponseObject, error) {
	page, err := s.Sync.GetChanges(ctx, getCaller(ctx), request.Params.Since)
	return api.GetChanges200JSONResponse(page), err
}

// PutPantryItem implements PUT /records/pantry_item/{id}.
func (s *Server) PutPantryItem(ctx context.Context, request api.PutPantryItemRequestObject) (api.PutPantryItemResponseObject, error) {
	item, err := s.Pantry.PutItem(ctx, getCaller(ctx), request.RecordID, *request.Body)
	return api.PutPantryItem200JSONResponse(item), err
}

// PutPantryEvent implements PUT /records/pantry_event/{id}.
func (s *Server) PutPantryEvent(ctx context.Context, request api.PutPantryEventRequestObject) (api.PutPantryEventResponseObject, error) {
	event, err := s.Pantry.PutEvent(ctx, getCaller(ctx), request.RecordID, *request.Body)
	return api.PutPantryEvent200JSONResponse(event), err
}

// PutShoppingItem implements PUT /records/shopping_item/{id}.
func (s *Server) PutShoppingItem(ctx context.Context, request api.PutShoppingItemRequestObject) (api.PutShoppingItemResponseObject, error) {
	item, err := s.Shopping.PutItem(ctx, getCaller(ctx), request.RecordID, *request.Body)
	return api.PutShoppingItem200JSONResponse(item), err
}

// PutMealPlanEntry implements PUT /records/meal_plan_entry/{id}.
func (s *Server) PutMealPlanEntry(ctx context.Context, request api.PutMealPlanEntryRequestObject) (api.PutMealPlanEntryResponseObject, error) {
	entry, err := s.MealPlan.PutEntry(ctx, getCaller(ctx), request.RecordID, *request.Body)
	return api.PutMealPlanEntry200JSONResponse(entry), err
}

// PutCookSession implements PUT /records/cook_session/{id}.
func (s *Server) PutCookSession(ctx context.Context, request api.PutCookSessionRequestObject) (api.PutCookSessionResponseObject, error) {
	session, err := s.Cooking.PutSession(ctx, getCaller(ctx), request.RecordID, *request.Body)
	return api.PutCookSession200JSONResponse(session), err
}
