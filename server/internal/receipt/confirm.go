package receipt

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/database"
	"larderly/server/internal/ingredient"
	"larderly/server/internal/pantry"
	"larderly/server/internal/problem"
	"larderly/server/internal/receiptparser"
)

// Confirm adds the receipt's food lines to the pantry in one transaction. A retry changes nothing.
func (s *Service) Confirm(ctx context.Context, caller auth.Caller, id uuid.UUID, confirmation api.ReceiptConfirmation) (result api.Receipt, err error) {
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		row, err := getReceipt(ctx, tx.Queries, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		if row.Receipt.Status != api.ReceiptStatusConfirmed {
			if err := checkConfirmable(ctx, tx, row.Receipt, confirmation); err != nil {
				return err
			}
			if err := s.confirmReceipt(ctx, tx, caller.UserID, row.Receipt, confirmation); err != nil {
				return err
			}
		}
		result, err = s.describeReceipt(ctx, tx.Queries, caller.HouseholdID, id)
		return err
	})
	return result, err
}

func checkConfirmable(ctx context.Context, tx *database.HouseholdTx, receipt database.Receipt, confirmation api.ReceiptConfirmation) error {
	if receipt.Status == api.ReceiptStatusQueued || receipt.Status == api.ReceiptStatusParsing {
		return problem.New(problem.StateConflict, "receipt %s is still being parsed", receipt.ID)
	}
	duplicateStatus, duplicateOf, err := findDuplicate(ctx, tx.Queries, receipt)
	isDifferentPurchase := confirmation.IsDifferentPurchase != nil && *confirmation.IsDifferentPurchase
	switch {
	case duplicateStatus == receiptparser.DuplicateCertain:
		return problem.New(problem.DuplicateReceipt, "the purchase was already added by receipt %s", duplicateOf.ID)
	case duplicateStatus == receiptparser.DuplicatePossible && !isDifferentPurchase:
		return problem.New(problem.PossibleDuplicateReceipt,
			"the purchase resembles receipt %s; set isDifferentPurchase to add it", duplicateOf.ID)
	default:
		return err
	}
}

func (s *Service) confirmReceipt(
	ctx context.Context, tx *database.HouseholdTx, userID uuid.UUID, receipt database.Receipt, confirmation api.ReceiptConfirmation,
) error {
	storedLines, err := tx.ListReceiptLines(ctx, receipt.ID)
	if err != nil {
		return err
	}
	lines, corrections, err := s.mergeReviewedLines(receipt.ID, storedLines, confirmation.Lines)
	if err != nil {
		return err
	}
	if confirmation.PurchasedAt != nil {
		receipt.PurchasedOn = *confirmation.PurchasedAt
	}
	err = tx.ConfirmReceipt(ctx, database.ConfirmReceiptParams{
		ID:            receipt.ID,
		HouseholdID:   receipt.HouseholdID,
		PurchasedOn:   receipt.PurchasedOn,
		FoodLineCount: countFoodLines(lines),
		ConfirmedBy:   userID,
		Now:           tx.Now,
	})
	if database.IsUniqueViolation(err, "receipts_confirmed_fingerprint") {
		return problem.New(problem.DuplicateReceipt, "a confirmed receipt has the same fingerprint")
	}
	if err != nil {
		return err
	}
	if err := saveLines(ctx, tx.Tx, lines); err != nil {
		return err
	}
	if err := saveCorrections(ctx, tx, corrections); err != nil {
		return err
	}
	return s.addPantryItems(ctx, tx, receipt, lines)
}

// addPantryItems creates an item for each food line that has none. After an undo, some lines still have theirs.
func (s *Service) addPantryItems(ctx context.Context, tx *database.HouseholdTx, receipt database.Receipt, lines []database.ReceiptLine) error {
	keptItems, err := tx.ListReceiptPantryItems(ctx, receipt.HouseholdID, receipt.ID)
	if err != nil {
		return err
	}
	newLines := slices.DeleteFunc(slices.Clone(lines), func(line database.ReceiptLine) bool {
		return !line.IsFood || slices.ContainsFunc(keptItems, func(item database.PantryItem) bool { return *item.SourceLineID == line.ID })
	})
	if err := pantry.CheckCapacity(ctx, tx, len(newLines)); err != nil {
		return err
	}
	purchasedFoods := make([]*ingredient.Food, len(newLines))
	for index, line := range newLines {
		item := newPantryItem(receipt, line)
		item.UpdatedAt = tx.Now
		if err := pantry.AddItem(ctx, tx, &item); err != nil {
			return err
		}
		purchasedFoods[index] = s.Foods.FindFood(line.CanonicalName)
	}
	return s.Shopping.CheckPurchasedItems(ctx, tx, purchasedFoods)
}

func newPantryItem(receipt database.Receipt, line database.ReceiptLine) database.PantryItem {
	item := database.PantryItem{
		ID:                  uuid.New(),
		HouseholdID:         receipt.HouseholdID,
		SourceLineID:        &line.ID,
		Name:                line.Name,
		CanonicalName:       line.CanonicalName,
		PurchasedQuantity:   line.Quantity,
		IsQuantityEstimated: line.IsQuantityEstimated,
		Unit:                line.Unit,
		Location:            line.Location,
		ExpiryDate:          line.ExpiryDate,
		IsExpiryEstimated:   line.IsExpiryEstimated,
		Price:               line.Price,
		StoreName:           receipt.StoreName,
		PurchasedOn:         receipt.PurchasedOn,
	}
	if line.Price != nil {
		item.UnitPrice = new(line.Price.Div(line.Quantity))
	}
	return item
}

// Undo deletes the receipt's untouched items and returns it to review. A retry changes nothing.
func (s *Service) Undo(ctx context.Context, caller auth.Caller, id uuid.UUID) (result api.ReceiptUndoResult, err error) {
	err = s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		row, err := getReceipt(ctx, tx.Queries, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		if row.Receipt.ConfirmedAt == nil {
			return problem.New(problem.StateConflict, "receipt %s has not been confirmed", id)
		}
		items, err := tx.ListReceiptPantryItems(ctx, caller.HouseholdID, id)
		if err != nil {
			return err
		}
		for _, item := range items {
			if item.DeletedAt != nil {
				continue // It keeps its line, so the next confirmation does not add it again.
			}
			if item.IsEdited || !item.Quantity.Equal(item.PurchasedQuantity) {
				result.KeptCount++
				continue
			}
			// Releasing the line lets the next confirmation create its item again.
			item.SourceLineID, item.DeletedAt, item.UpdatedAt = nil, &tx.Now, tx.Now
			if err := pantry.SaveItem(ctx, tx, &item); err != nil {
				return err
			}
			result.RemovedCount++
		}
		return tx.ReturnReceiptToReview(ctx, caller.HouseholdID, id)
	})
	return result, err
}
