// Package pantry stores pantry items. Every change of a quantity goes through one event ledger.
package pantry

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/problem"
	"larderly/server/internal/quantity"
	"larderly/server/internal/usertext"
)

const maxActiveItems = 5000

// Service changes pantry items and reports their value.
type Service struct {
	DB    *database.DB
	Clock calendar.Clock
	Foods *foodlookup.Lookup
}

// PutItem creates or replaces an item, and returns the stored record.
func (s *Service) PutItem(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.PantryItemInput) (_ api.PantryItem, err error) {
	if input.Name, err = usertext.ParseLine("name", input.Name); err != nil {
		return api.PantryItem{}, err
	}
	var item database.PantryItem
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		stored, err := tx.GetPantryItem(ctx, caller.HouseholdID, id)
		isNew := database.IsNoRows(err)
		if err != nil && !isNew {
			return err
		}
		item = stored
		version, isAccepted, err := datasync.ResolveEdit(ctx, tx,
			datasync.Version{UpdatedAt: stored.UpdatedAt, DeletedAt: stored.DeletedAt},
			datasync.Edit{UpdatedAt: input.UpdatedAt, DeletedAt: input.DeletedAt, IsRestore: input.IsRestore, MutationID: input.MutationID},
		)
		if err != nil || !isAccepted && !isNew {
			return err
		}
		if version.DeletedAt == nil && (isNew || stored.DeletedAt != nil) {
			if err := CheckCapacity(ctx, tx, 1); err != nil {
				return err
			}
		}
		item.ID, item.HouseholdID = id, caller.HouseholdID
		item.UpdatedAt, item.DeletedAt = version.UpdatedAt, version.DeletedAt
		if !isNew && item.DeletedAt != nil {
			// A deletion also beats later edits, so its other fields may be stale.
			return SaveItem(ctx, tx, &item)
		}
		s.applyDescription(&item, input)
		if isNew {
			return createTypedItem(ctx, tx, &item, input)
		}
		return updateItem(ctx, tx, &item, input)
	})
	return item.ToAPI(), err
}

// CheckCapacity returns a limit_exceeded problem unless addedCount more active items fit.
func CheckCapacity(ctx context.Context, tx *database.HouseholdTx, addedCount int) error {
	activeCount, err := tx.CountActivePantryItems(ctx, tx.Household.ID)
	if err == nil && int(activeCount)+addedCount > maxActiveItems {
		return problem.New(problem.LimitExceeded, "the pantry holds at most %d active items", maxActiveItems)
	}
	return err
}

// AddItem stores a new item, with the event that adds its PurchasedQuantity.
func AddItem(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem) error {
	event := newEvent(item, api.PantryEventKindAdd, item.PurchasedQuantity, tx.Now)
	return appendEvent(ctx, tx, item, &event)
}

// SaveItem writes item under a new revision.
func SaveItem(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem) error {
	item.Revision, item.WrittenAt = tx.AllocateRevision(), tx.Now
	_, err := tx.SavePantryItem(ctx, database.SavePantryItemParams(*item))
	return database.MapNoRows(err, "pantry item", item.ID)
}

// applyDescription copies the fields that do not affect the ledger.
func (s *Service) applyDescription(item *database.PantryItem, input api.PantryItemInput) {
	if input.Name != item.Name {
		item.Name, item.CanonicalName = input.Name, s.Foods.CanonicalizeName(input.Name)
	}
	item.Location = input.Location
	item.ExpiryDate = input.ExpiryDate
	item.IsExpiryEstimated = input.IsExpiryEstimated != nil && *input.IsExpiryEstimated
	item.OpenedOn = input.OpenedOn
}

func createTypedItem(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem, input api.PantryItemInput) (err error) {
	if input.Quantity == nil || !input.Quantity.Round(DecimalPlaces).IsPositive() {
		return problem.New(problem.InvalidRequest, "quantity must be greater than 0 to create a pantry item")
	}
	if item.PurchasedOn, err = calendar.DateIn(tx.Now, tx.Household.TimeZone); err != nil {
		return err
	}
	item.Unit, item.PurchasedQuantity = input.Unit, input.Quantity.Round(DecimalPlaces)
	setUnitPrice(item, input.UnitPrice)
	return AddItem(ctx, tx, item)
}

func updateItem(ctx context.Context, tx *database.HouseholdTx, item *database.PantryItem, input api.PantryItemInput) error {
	previous := *item
	remaining, isSameFamily := quantity.Quantity{Amount: item.Quantity, Unit: item.Unit}.ConvertTo(input.Unit)
	if input.Quantity == nil && !isSameFamily {
		return problem.New(problem.UnitMismatch, "quantity is required to change unit from %s to %s", item.Unit, input.Unit)
	}
	newQuantity := remaining.Amount.Round(DecimalPlaces)
	if input.Quantity != nil {
		newQuantity = input.Quantity.Round(DecimalPlaces)
		item.IsQuantityEstimated = item.IsQuantityEstimated && newQuantity.Equal(remaining.Amount)
	}
	// In another unit family the consumed amount is unknown, and ConvertTo returns zero.
	consumed, _ := quantity.Quantity{Amount: item.PurchasedQuantity.Sub(item.Quantity), Unit: item.Unit}.ConvertTo(input.Unit)
	item.Unit, item.PurchasedQuantity, item.IsEdited = input.Unit, newQuantity.Add(consumed.Amount), true

	isPriceEdited := input.Price != nil && !isSamePrice(previous.Price, input.Price)
	if isPriceEdited || item.Unit != previous.Unit || !isSamePrice(previous.UnitPrice, input.UnitPrice) {
		setUnitPrice(item, input.UnitPrice)
		if err := revalueEvents(ctx, tx, previous, *item); err != nil {
			return err
		}
	}
	if newQuantity.Equal(previous.Quantity) {
		return SaveItem(ctx, tx, item)
	}
	// After a change of unit the delta spans two units, so that the deltas still add up to the quantity.
	event := newEvent(item, api.PantryEventKindEdit, newQuantity.Sub(previous.Quantity), item.UpdatedAt)
	return appendEvent(ctx, tx, item, &event)
}

// isSamePrice compares at the precision of a JSON number in a device, which is a float64.
func isSamePrice(stored, received *decimal.Decimal) bool {
	if stored == nil || received == nil {
		return stored == received
	}
	return stored.InexactFloat64() == received.InexactFloat64()
}

func setUnitPrice(item *database.PantryItem, unitPrice *decimal.Decimal) {
	item.UnitPrice, item.Price = nil, nil
	if unitPrice != nil {
		item.UnitPrice = new(unitPrice.Round(unitPriceDecimalPlaces))
		item.Price = new(unitPrice.Mul(item.PurchasedQuantity).Round(DecimalPlaces))
	}
}

// unitPriceDecimalPlaces exceeds the precision of a float64 for any realistic unit price.
const unitPriceDecimalPlaces = 24

// revalueEvents applies a corrected price to what the item has already rescued or discarded.
// Removing the price keeps those values, so that undoing the removal loses nothing.
func revalueEvents(ctx context.Context, tx *database.HouseholdTx, previous, current database.PantryItem) error {
	if current.UnitPrice == nil {
		return nil
	}
	factor := decimal.NewFromInt(1)
	if current.Unit == previous.Unit && previous.UnitPrice != nil && previous.UnitPrice.IsPositive() {
		factor = current.UnitPrice.Div(*previous.UnitPrice)
	}
	rescued, err := tx.SumItemValueRescued(ctx, current.HouseholdID, current.ID)
	if err != nil {
		return err
	}
	if rescued.Mul(factor).GreaterThan(*current.Price) {
		factor = current.Price.Div(rescued)
	}
	return tx.ScaleItemEventValues(ctx, factor, current.HouseholdID, current.ID)
}
