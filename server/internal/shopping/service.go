// Package shopping stores the shopping list.
package shopping

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/pantry"
	"larderly/server/internal/problem"
	"larderly/server/internal/usertext"
)

const maxItems = 2000

// Service changes shopping list items.
type Service struct {
	DB    *database.DB
	Clock calendar.Clock
	Foods *foodlookup.Lookup
}

// PutItem creates or replaces an item, and returns the stored record.
func (s *Service) PutItem(ctx context.Context, caller auth.Caller, id uuid.UUID, input api.ShoppingItemInput) (api.ShoppingItem, error) {
	name, err := usertext.ParseLine("name", input.Name)
	if err != nil {
		return api.ShoppingItem{}, err
	}
	if input.Quantity != nil {
		input.Quantity = new(input.Quantity.Round(pantry.DecimalPlaces))
	}
	var item database.ShoppingItem
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		item, err = tx.GetShoppingItem(ctx, caller.HouseholdID, id)
		isNew := database.IsNoRows(err)
		if err != nil && !isNew {
			return err
		}
		version, isAccepted, err := datasync.ResolveEdit(ctx, tx,
			datasync.Version{UpdatedAt: item.UpdatedAt, DeletedAt: item.DeletedAt},
			datasync.Edit{UpdatedAt: input.UpdatedAt, DeletedAt: input.DeletedAt, IsRestore: input.IsRestore, MutationID: input.MutationID},
		)
		if err != nil || !isAccepted && !isNew {
			return err
		}
		if version.DeletedAt == nil && (isNew || item.DeletedAt != nil) {
			if err := checkCapacity(ctx, tx); err != nil {
				return err
			}
		}
		item = database.ShoppingItem{
			ID:            id,
			HouseholdID:   caller.HouseholdID,
			Name:          name,
			CanonicalName: s.Foods.CanonicalizeName(name),
			Quantity:      input.Quantity,
			Unit:          input.Unit,
			Note:          input.Note,
			Checked:       input.Checked,
			Source:        input.Source,
			UpdatedAt:     version.UpdatedAt,
			DeletedAt:     version.DeletedAt,
		}
		return saveItem(ctx, tx, &item)
	})
	return item.ToAPI(), err
}

// CheckPurchasedItems ticks the items that one of purchasedFoods satisfies.
func (s *Service) CheckPurchasedItems(ctx context.Context, tx *database.HouseholdTx, purchasedFoods []*ingredient.Food) error {
	items, err := tx.ListUncheckedShoppingItems(ctx, tx.Household.ID)
	if err != nil {
		return err
	}
	for _, item := range items {
		listedFood := s.Foods.FindFood(item.CanonicalName)
		isPurchased := slices.ContainsFunc(purchasedFoods, func(food *ingredient.Food) bool {
			return food.Name == listedFood.Name || food.Satisfies(listedFood)
		})
		if !isPurchased {
			continue
		}
		item.Checked, item.UpdatedAt = true, tx.Now
		if err := saveItem(ctx, tx, &item); err != nil {
			return err
		}
	}
	return nil
}

func checkCapacity(ctx context.Context, tx *database.HouseholdTx) error {
	itemCount, err := tx.CountShoppingItems(ctx, tx.Household.ID)
	if err == nil && itemCount >= maxItems {
		return problem.New(problem.LimitExceeded, "the shopping list holds at most %d items", maxItems)
	}
	return err
}

func saveItem(ctx context.Context, tx *database.HouseholdTx, item *database.ShoppingItem) error {
	item.Revision = tx.AllocateRevision()
	_, err := tx.SaveShoppingItem(ctx, database.SaveShoppingItemParams(*item))
	return database.MapNoRows(err, "shopping item", item.ID)
}
