package cooking

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/database"
	"larderly/server/internal/pantry"
	"larderly/server/internal/problem"
	"larderly/server/internal/quantity"
)

// Confirm deducts the session's ingredients in one transaction. A repeated call changes nothing.
func (s *Service) Confirm(ctx context.Context, caller auth.Caller, id uuid.UUID, confirmation api.CookConfirmation) (api.CookResult, error) {
	return s.changeSession(ctx, caller, id, func(tx *database.HouseholdTx, session *database.CookSession) error {
		insertedCount, err := tx.CreateCookDeduction(ctx, id)
		if err != nil || insertedCount == 0 {
			return err
		}
		if session.State == api.CookStateAbandoned {
			return problem.New(problem.StateConflict, "cook session %s was abandoned", id)
		}
		deductions := confirmation.Deductions
		if deductions == nil {
			if deductions, err = s.listDefaultDeductions(ctx, tx, *session); err != nil {
				return err
			}
		}
		finishedAt := tx.Now
		if confirmation.At != nil {
			finishedAt = *confirmation.At
		}
		for _, deduction := range deductions {
			if err := applyDeduction(ctx, tx, id, deduction, finishedAt); err != nil {
				return err
			}
		}
		session.State, session.FinishedAt, session.UpdatedAt = api.CookStateDone, &finishedAt, tx.Now
		return saveSession(ctx, tx, session)
	})
}

// Undo reverses the session's deductions and marks it abandoned. A repeated call changes nothing.
func (s *Service) Undo(ctx context.Context, caller auth.Caller, id uuid.UUID) (api.CookResult, error) {
	return s.changeSession(ctx, caller, id, func(tx *database.HouseholdTx, session *database.CookSession) error {
		if session.State == api.CookStateAbandoned {
			return nil
		}
		if session.State != api.CookStateDone {
			return problem.New(problem.StateConflict, "cook session %s has state %s, expected done", id, session.State)
		}
		events, err := tx.ListCookSessionEvents(ctx, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		for _, event := range events {
			if event.ReversesEventID != nil {
				continue
			}
			if _, err := pantry.ReverseEvent(ctx, tx, event, uuid.New()); ignoreUnitMismatch(err) != nil {
				return err
			}
		}
		session.State, session.UpdatedAt = api.CookStateAbandoned, tx.Now
		return saveSession(ctx, tx, session)
	})
}

// changeSession runs edit under the household lock, and reports the session's effect on the pantry.
func (s *Service) changeSession(
	ctx context.Context, caller auth.Caller, id uuid.UUID, edit func(*database.HouseholdTx, *database.CookSession) error,
) (result api.CookResult, err error) {
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		session, err := getSession(ctx, tx.Queries, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		if err := edit(tx, &session); err != nil {
			return err
		}
		items, err := tx.ListCookSessionPantryItems(ctx, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		events, err := tx.ListCookSessionEvents(ctx, caller.HouseholdID, id)
		result = api.CookResult{CookSession: session.ToAPI(), PantryItems: database.ConvertRows(items)}
		for _, event := range events {
			result.ValueRescued = result.ValueRescued.Add(event.ValueRescued)
		}
		return err
	})
	return result, err
}

func (s *Service) listDefaultDeductions(ctx context.Context, tx *database.HouseholdTx, session database.CookSession) ([]api.Deduction, error) {
	proposal, err := s.proposeDeductions(ctx, tx.Queries, tx.Household, session.RecipeID, session.Servings)
	deductions := make([]api.Deduction, len(proposal))
	for index, row := range proposal {
		deductions[index] = api.Deduction{PantryItemID: row.PantryItemID, Quantity: row.Quantity, Unit: row.Unit}
	}
	return deductions, err
}

func applyDeduction(ctx context.Context, tx *database.HouseholdTx, sessionID uuid.UUID, deduction api.Deduction, at time.Time) error {
	item, err := tx.GetPantryItem(ctx, tx.Household.ID, deduction.PantryItemID)
	if err != nil {
		return database.MapNoRows(err, "pantry item", deduction.PantryItemID)
	}
	if deduction.Quantity.IsZero() || item.DeletedAt != nil {
		return nil
	}
	_, err = pantry.ApplyChange(ctx, tx, &item, pantry.Change{
		EventID:       uuid.New(),
		Kind:          api.PantryEventKindCookDeduct,
		Delta:         quantity.Quantity{Amount: deduction.Quantity.Neg(), Unit: deduction.Unit},
		At:            at,
		CookSessionID: &sessionID,
	})
	return ignoreUnitMismatch(err)
}

// ignoreUnitMismatch drops the error for an item whose unit family has changed, so that the session's
// other items still apply. That item keeps its quantity, because no exact conversion exists.
func ignoreUnitMismatch(err error) error {
	if refusal, isProblem := errors.AsType[*problem.Error](err); isProblem && refusal.Code == problem.UnitMismatch {
		return nil
	}
	return err
}
