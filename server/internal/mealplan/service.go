// Package mealplan stores planned meals.
package mealplan

import (
	"context"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/cookbook"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
)

// Service changes planned meals.
type Service struct {
	DB       *database.DB
	Clock    calendar.Clock
	Cookbook *cookbook.Service
}

// PutEntry creates or replaces a planned meal, and returns the stored record.
func (s *Service) PutEntry(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.MealPlanEntryInput) (api.MealPlanEntry, error) {
	plannedRecipe, err := s.Cookbook.FindRecipe(input.RecipeID)
	if err != nil {
		return api.MealPlanEntry{}, err
	}
	servings := plannedRecipe.Servings
	if input.Servings != nil {
		servings = *input.Servings
	}
	var entry database.MealPlanEntry
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		entry, err = tx.GetMealPlanEntry(ctx, caller.HouseholdID, id)
		isNew := database.IsNoRows(err)
		if err != nil && !isNew {
			return err
		}
		version, isAccepted, err := datasync.ResolveEdit(ctx, tx,
			datasync.Version{UpdatedAt: entry.UpdatedAt, DeletedAt: entry.DeletedAt},
			datasync.Edit{UpdatedAt: input.UpdatedAt, DeletedAt: input.DeletedAt, IsRestore: input.IsRestore, MutationID: input.MutationID},
		)
		if err != nil || !isAccepted && !isNew {
			return err
		}
		entry = database.MealPlanEntry{
			ID:          id,
			HouseholdID: caller.HouseholdID,
			RecipeID:    input.RecipeID,
			Date:        input.Date,
			Slot:        input.Slot,
			Servings:    servings,
			UpdatedAt:   version.UpdatedAt,
			DeletedAt:   version.DeletedAt,
			Revision:    tx.AllocateRevision(),
		}
		_, err = tx.SaveMealPlanEntry(ctx, database.SaveMealPlanEntryParams(entry))
		return database.MapNoRows(err, "meal plan entry", id)
	})
	return entry.ToAPI(), err
}
