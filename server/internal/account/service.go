// Package account reads, exports and deletes a user's data.
package account

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/household"
	"larderly/server/internal/problem"
	"larderly/server/internal/receipt"
	"larderly/server/internal/storage"
	"larderly/server/internal/usertext"
)

// Service manages accounts.
type Service struct {
	DB         *database.DB
	Jobs       *river.Client[pgx.Tx]
	Clock      calendar.Clock
	Auth       *auth.Service
	Households *household.Service
	Receipts   *receipt.Service
}

// Get returns the caller and their household.
func (s *Service) Get(ctx context.Context, caller auth.Caller) (api.Account, error) {
	user, err := s.DB.GetUser(ctx, caller.UserID)
	if err != nil || user.HouseholdID == nil {
		return api.Account{User: user.ToAPI()}, err
	}
	householdRow, err := s.DB.GetHousehold(ctx, *user.HouseholdID)
	if err != nil {
		return api.Account{}, err
	}
	description, err := household.Describe(ctx, s.DB.Queries, householdRow, user.ID)
	return api.Account{User: user.ToAPI(), Household: &description}, err
}

// SetDisplayName renames the caller, also in the member list of every device.
func (s *Service) SetDisplayName(ctx context.Context, caller auth.Caller, typedName string) (api.User, error) {
	displayName, err := usertext.ParseLine("displayName", typedName)
	if err != nil {
		return api.User{}, err
	}
	user, err := s.DB.SetDisplayName(ctx, caller.UserID, displayName)
	if err != nil || user.HouseholdID == nil {
		return user.ToAPI(), err
	}
	return user.ToAPI(), s.DB.RunHouseholdTx(ctx, *user.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		return household.Save(ctx, tx)
	})
}

// Delete removes the caller from their household, and deletes the account and the photos that it uploaded.
func (s *Service) Delete(ctx context.Context, caller auth.Caller, password string) error {
	if err := s.Auth.VerifyPassword(ctx, caller.UserID, password); err != nil {
		return err
	}
	if caller.HouseholdID == uuid.Nil {
		return s.DB.RunTx(ctx, func(tx database.Tx) error { return s.deleteUser(ctx, tx, caller.UserID) })
	}
	return s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		if err := s.Households.LeaveTx(ctx, tx, caller.UserID); err != nil {
			return err
		}
		return s.deleteUser(ctx, tx.Tx, caller.UserID)
	})
}

func (s *Service) deleteUser(ctx context.Context, tx database.Tx, userID uuid.UUID) error {
	receipts, err := tx.ListUploadedReceipts(ctx, userID)
	if err != nil {
		return err
	}
	for _, uploaded := range receipts {
		job := storage.DeleteArgs{Prefix: storage.FormatReceiptPrefix(uploaded.HouseholdID, uploaded.ID)}
		if _, err := s.Jobs.InsertTx(ctx, tx.Driver, job, nil); err != nil {
			return err
		}
	}
	_, err = tx.DeleteUserWithoutHousehold(ctx, userID)
	if database.IsNoRows(err) {
		return problem.New(problem.StateConflict, "the account joined a household during its deletion")
	}
	return err
}
