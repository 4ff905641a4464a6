package pantry

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"larderly/server/internal/api"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
	"larderly/server/internal/quantity"
	"larderly/server/internal/suggestion"
)

// DecimalPlaces is the precision of stored quantities and values.
const DecimalPlaces = 4

// Change is a request to change an item's quantity.
type Change struct {
	EventID uuid.UUID
	Kind    api.PantryEventKind
	// Delta is negative to consume. Its unit must be of the item's unit family.
	Delta         quantity.Quantity
	At            time.Time
	CookSessionID *uuid.UUID
}

// ApplyChange records change as an event, clamped so that the item's quantity stays at or above zero.
func ApplyChange(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem, change Change) (database.PantryEvent, error) {
	delta, err := convertToItemUnit(change.Delta, item)
	if err != nil {
		return database.PantryEvent{}, err
	}
	event := newEvent(item, change.Kind, decimal.Max(delta, item.Quantity.Neg()), change.At)
	event.ID, event.CookSessionID = change.EventID, change.CookSessionID
	if err := setEventValue(ctx, tx, item, &event); err != nil {
		return event, err
	}
	if event.Kind == api.PantryEventKindEdit {
		item.PurchasedQuantity, item.IsEdited = item.PurchasedQuantity.Add(event.QuantityDelta), true
	}
	err = appendEvent(ctx, tx, item, &event)
	return event, err
}

// ReverseEvent undoes a consumption under the id reversalID. If original has already been
// reversed, it changes nothing and returns that reversal.
func ReverseEvent(ctx context.Context, tx *database.HouseholdTx, original database.PantryEvent, reversalID uuid.UUID) (database.PantryEvent, error) {
	if !isConsumption(original.Kind) || original.ReversesEventID != nil {
		return database.PantryEvent{}, problem.New(problem.InvalidRequest, "event %s is not a consumption", original.ID)
	}
	earlierReversal, err := tx.GetReversalEvent(ctx, tx.Household.ID, original.ID)
	if !database.IsNoRows(err) {
		return earlierReversal, err
	}
	item, err := tx.GetPantryItem(ctx, tx.Household.ID, original.PantryItemID)
	if err != nil {
		return database.PantryEvent{}, err
	}
	delta, err := convertToItemUnit(quantity.Quantity{Amount: original.QuantityDelta.Neg(), Unit: original.Unit}, &item)
	if err != nil {
		return database.PantryEvent{}, err
	}
	reversal := newEvent(&item, original.Kind, delta, tx.Now)
	reversal.ID = reversalID
	reversal.ValueRescued = original.ValueRescued.Neg()
	reversal.ValueDiscarded = original.ValueDiscarded.Neg()
	reversal.CookSessionID = original.CookSessionID
	reversal.ReversesEventID = &original.ID
	err = appendEvent(ctx, tx, &item, &reversal)
	return reversal, err
}

func newEvent(item *database.PantryItem, kind api.PantryEventKind, delta decimal.Decimal, at time.Time) database.PantryEvent {
	return database.PantryEvent{
		ID:            uuid.New(),
		HouseholdID:   item.HouseholdID,
		PantryItemID:  item.ID,
		Kind:          kind,
		QuantityDelta: delta,
		Unit:          item.Unit,
		At:            at,
	}
}

// appendEvent is the only function that changes an item's quantity and state. It saves both records.
func appendEvent(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem, event *database.PantryEvent) error {
	item.Quantity = item.Quantity.Add(event.QuantityDelta)
	switch {
	case item.Quantity.IsPositive():
		item.State = api.PantryItemStateActive
	case event.QuantityDelta.IsZero():
		// The item was already finished, and stays used or discarded.
	case event.Kind == api.PantryEventKindDiscard:
		item.State = api.PantryItemStateDiscarded
	default:
		item.State = api.PantryItemStateUsed
	}
	event.Revision = tx.AllocateRevision()
	if err := SaveItem(ctx, tx, item); err != nil {
		return err
	}
	_, err := tx.CreatePantryEvent(ctx, database.CreatePantryEventParams(*event))
	return database.MapNoRows(err, "pantry event", event.ID)
}

// setEventValue fills the value that event rescues or discards. An item never rescues more than its price.
func setEventValue(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem, event *database.PantryEvent) error {
	if !isConsumption(event.Kind) {
		return nil
	}
	localDate, err := calendar.DateIn(event.At, tx.Household.TimeZone)
	if err != nil {
		return err
	}
	isDiscard := event.Kind == api.PantryEventKindDiscard
	event.IsRescue = !isDiscard && suggestion.IsExpiring(item.ExpiryDate, localDate)
	if item.UnitPrice == nil {
		return nil
	}
	value := item.UnitPrice.Mul(event.QuantityDelta.Neg()).Round(DecimalPlaces)
	if isDiscard {
		event.ValueDiscarded = decimal.Min(value, *item.Price)
	}
	if event.IsRescue {
		alreadyRescued, err := tx.SumItemValueRescued(ctx, item.HouseholdID, item.ID)
		if err != nil {
			return err
		}
		event.ValueRescued = decimal.Min(value, item.Price.Sub(alreadyRescued))
	}
	return nil
}

func isConsumption(kind api.PantryEventKind) bool {
	return kind != api.PantryEventKindAdd && kind != api.PantryEventKindEdit
}

func convertToItemUnit(amount quantity.Quantity, item *database.PantryItem) (decimal.Decimal, error) {
	converted, isConvertible := amount.ConvertTo(item.Unit)
	if !isConvertible {
		return decimal.Zero, problem.New(problem.UnitMismatch,
			"unit %s cannot be converted to %s, the unit of pantry item %s", amount.Unit, item.Unit, item.ID)
	}
	return converted.Amount.Round(DecimalPlaces), nil
}
