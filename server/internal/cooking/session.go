// Package cooking stores cook sessions and deducts their ingredients from the pantry, once.
package cooking

import (
	"context"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/cookbook"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
	"larderly/server/internal/problem"
)

// Service changes cook sessions.
type Service struct {
	DB       *database.DB
	Clock    calendar.Clock
	Cookbook *cookbook.Service
}

// PutSession creates or replaces a cook session, and returns the stored record.
func (s *Service) PutSession(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.CookSessionInput) (api.CookSession, error) {
	if _, err := s.Cookbook.FindRecipe(input.RecipeID); err != nil {
		return api.CookSession{}, err
	}
	var session database.CookSession
	err := s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) (err error) {
		session, err = tx.GetCookSession(ctx, caller.HouseholdID, id)
		isNew := database.IsNoRows(err)
		if err != nil && !isNew {
			return err
		}
		if isNew {
			session = database.CookSession{ID: id, HouseholdID: caller.HouseholdID, UserID: &caller.UserID}
		} else if isConfirmed, err := tx.HasCookDeduction(ctx, id); err != nil || isConfirmed {
			return err
		}
		if input.State == api.CookStateDone {
			return problem.New(problem.InvalidRequest, "state done is set only by confirming the cook session")
		}
		version, isAccepted, err := datasync.ResolveEdit(ctx, tx,
			datasync.Version{UpdatedAt: session.UpdatedAt},
			datasync.Edit{UpdatedAt: input.UpdatedAt, MutationID: input.MutationID},
		)
		if err != nil || !isAccepted && !isNew {
			return err
		}
		session.RecipeID = input.RecipeID
		session.MealPlanEntryID = input.MealPlanEntryID
		session.Servings = input.Servings
		session.State = input.State
		session.StartedAt = input.StartedAt
		session.FinishedAt = input.FinishedAt
		session.UpdatedAt = version.UpdatedAt
		return saveSession(ctx, tx, &session)
	})
	return session.ToAPI(), err
}

func getSession(ctx context.Context, queries *database.Queries, householdID, id uuid.UUID) (database.CookSession, error) {
	session, err := queries.GetCookSession(ctx, householdID, id)
	return session, database.MapNoRows(err, "cook session", id)
}

func saveSession(ctx context.Context, tx *database.HouseholdTx, session *database.CookSession) error {
	session.Revision = tx.AllocateRevision()
	_, err := tx.SaveCookSession(ctx, database.SaveCookSessionParams(*session))
	return database.MapNoRows(err, "cook session", session.ID)
}
