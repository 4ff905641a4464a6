package account

import (
	"context"
	"math"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
)

// Export returns the caller's own data and all records of their household.
func (s *Service) Export(ctx context.Context, caller auth.Caller) (api.AccountExport, error) {
	account, err := s.Get(ctx, caller)
	if err != nil {
		return api.AccountExport{}, err
	}
	// Without a household, HouseholdID is uuid.Nil and matches no record.
	records, err := datasync.ListRecords(ctx, s.DB.Queries, datasync.Query{
		HouseholdID: caller.HouseholdID, IncludeHistory: true, RowLimit: math.MaxInt64,
	})
	if err != nil {
		return api.AccountExport{}, err
	}
	receipts, err := s.listReceipts(ctx, caller)
	if err != nil {
		return api.AccountExport{}, err
	}
	messages, err := s.DB.ListChatMessages(ctx, caller.UserID, math.MaxInt64)
	if err != nil {
		return api.AccountExport{}, err
	}
	favouriteIDs, err := s.DB.ListFavouriteRecipeIDs(ctx, caller.UserID)
	return api.AccountExport{
		ExportedAt:         s.Clock(),
		User:               account.User,
		Household:          account.Household,
		PantryItems:        records.PantryItems,
		PantryEvents:       records.PantryEvents,
		ShoppingItems:      records.ShoppingItems,
		MealPlanEntries:    records.MealPlanEntries,
		CookSessions:       records.CookSessions,
		Receipts:           receipts,
		ChatMessages:       database.ConvertRows(messages),
		FavouriteRecipeIds: favouriteIDs,
	}, err
}

func (s *Service) listReceipts(ctx context.Context, caller auth.Caller) ([]api.Receipt, error) {
	rows, err := s.DB.ListReceipts(ctx, caller.HouseholdID, 0, math.MaxInt64)
	if err != nil {
		return nil, err
	}
	receipts := make([]api.Receipt, len(rows))
	for index, row := range rows {
		if receipts[index], err = s.Receipts.Get(ctx, caller, row.Receipt.ID); err != nil {
			return nil, err
		}
	}
	return receipts, nil
}
