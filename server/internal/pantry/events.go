package pantry

import (
	"context"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
	"larderly/server/internal/quantity"
)

// PutEvent applies a device's event once, and returns the stored event.
func (s *Service) PutEvent(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.PantryEventInput) (_ api.PantryEvent, err error) {
	var event database.PantryEvent
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		event, err = tx.GetPantryEvent(ctx, caller.HouseholdID, id)
		if !database.IsNoRows(err) {
			return err
		}
		if input.ReversesEventID != nil {
			event, err = applyReversalInput(ctx, tx, id, input)
		} else {
			event, err = applyEventInput(ctx, tx, id, input)
		}
		return err
	})
	return event.ToAPI(), err
}

func applyEventInput(ctx context.Context, tx *database.HouseholdTx, id uuid.UUID, input api.PantryEventInput) (database.PantryEvent, error) {
	if input.Kind == api.PantryEventKindAdd || input.Kind == api.PantryEventKindCookDeduct {
		return database.PantryEvent{}, problem.New(problem.InvalidRequest, "kind %s is written only by the server", input.Kind)
	}
	if isConsumption(input.Kind) && !input.QuantityDelta.IsNegative() {
		return database.PantryEvent{}, problem.New(problem.InvalidRequest, "quantityDelta must be negative for kind %s", input.Kind)
	}
	item, err := tx.GetPantryItem(ctx, tx.Household.ID, input.PantryItemID)
	if err != nil {
		return database.PantryEvent{}, database.MapNoRows(err, "pantry item", input.PantryItemID)
	}
	delta := quantity.Quantity{Amount: input.QuantityDelta, Unit: item.Unit}
	if input.Unit != nil {
		delta.Unit = *input.Unit
	}
	return ApplyChange(ctx, tx, &item, Change{EventID: id, Kind: input.Kind, Delta: delta, At: input.At})
}

func applyReversalInput(ctx context.Context, tx *database.HouseholdTx, id uuid.UUID, input api.PantryEventInput) (database.PantryEvent, error) {
	original, err := tx.GetPantryEvent(ctx, tx.Household.ID, *input.ReversesEventID)
	if err != nil {
		return database.PantryEvent{}, database.MapNoRows(err, "pantry event", input.ReversesEventID)
	}
	if original.PantryItemID != input.PantryItemID {
		return database.PantryEvent{}, problem.New(problem.InvalidRequest,
			"event %s does not belong to pantry item %s", original.ID, input.PantryItemID)
	}
	return ReverseEvent(ctx, tx, original, id)
}
