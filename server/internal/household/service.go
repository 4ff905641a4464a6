// Package household manages a household's settings, dietary profile and members.
package household

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/foodlookup"
	"larderly/server/internal/problem"
	"larderly/server/internal/usertext"
)

const defaultReminderHour = 17

// Service changes households.
type Service struct {
	DB    *database.DB
	Jobs  *river.Client[pgx.Tx]
	Clock calendar.Clock
	Foods *foodlookup.Lookup
}

// Describe returns household with its members, as the member viewerID may see it.
func Describe(
	ctx context.Context, queries *database.Queries, household database.Household, viewerID uuid.UUID,
) (api.Household, error) {
	members, err := queries.ListMembers(ctx, household.ID)
	if err != nil {
		return api.Household{}, err
	}
	description := api.Household{
		ID:           household.ID,
		Name:         household.Name,
		Currency:     household.Currency,
		TimeZone:     household.TimeZone,
		Allergens:    household.Allergens,
		CustomFlags:  household.CustomFlags,
		Diets:        household.Diets,
		Staples:      household.Staples,
		ReminderHour: household.ReminderHour,
		Version:      household.Version,
		Members:      database.ConvertRows(members),
	}
	if isOwner(members, viewerID) {
		description.InviteCode = &household.InviteCode
	}
	return description, nil
}

// Create creates a household that the caller owns.
func (s *Service) Create(ctx context.Context, caller auth.Caller, creation api.HouseholdCreation) (result api.Household, err error) {
	settings := api.HouseholdUpdate{
		Name:         creation.Name,
		Currency:     creation.Currency,
		TimeZone:     creation.TimeZone,
		Allergens:    creation.Allergens,
		CustomFlags:  creation.CustomFlags,
		Diets:        creation.Diets,
		ReminderHour: defaultReminderHour,
	}
	if creation.ReminderHour != nil {
		settings.ReminderHour = *creation.ReminderHour
	}
	draft, err := applySettings(database.Household{}, settings)
	if err != nil {
		return result, err
	}
	staples, err := s.parseStaples(creation.Staples)
	if err != nil {
		return result, err
	}
	err = s.DB.RunTx(ctx, func(tx database.Tx) error {
		household, err := tx.CreateHousehold(ctx, database.CreateHouseholdParams{
			ID:           uuid.New(),
			Name:         draft.Name,
			Currency:     draft.Currency,
			TimeZone:     draft.TimeZone,
			InviteCode:   usertext.GenerateCode(),
			Allergens:    draft.Allergens,
			CustomFlags:  draft.CustomFlags,
			Diets:        draft.Diets,
			Staples:      staples,
			ReminderHour: draft.ReminderHour,
		})
		if err != nil {
			return err
		}
		if err := addMember(ctx, tx, household.ID, caller.UserID, api.RoleOwner); err != nil {
			return err
		}
		result, err = Describe(ctx, tx.Queries, household, caller.UserID)
		return err
	})
	return result, err
}

// UpdateSettings replaces the settings and the dietary profile, if update.Version is current.
func (s *Service) UpdateSettings(ctx context.Context, caller auth.Caller, update api.HouseholdUpdate) (api.Household, error) {
	return s.changeAsOwner(ctx, caller, func(tx *database.HouseholdTx) (err error) {
		if update.Version != tx.Household.Version {
			return problem.New(problem.VersionConflict, "version is %d, expected %d", update.Version, tx.Household.Version)
		}
		tx.Household.Version++
		tx.Household, err = applySettings(tx.Household, update)
		return err
	})
}

// UpdateStaples replaces the household's own staples. Any member may do so.
func (s *Service) UpdateStaples(ctx context.Context, caller auth.Caller, typedNames []string) (api.Household, error) {
	return s.change(ctx, caller.HouseholdID, caller.UserID, func(tx *database.HouseholdTx) (err error) {
		tx.Household.Staples, err = s.parseStaples(typedNames)
		return err
	})
}

// change runs edit under the household lock, saves tx.Household, and describes it to viewerID.
func (s *Service) change(
	ctx context.Context, householdID, viewerID uuid.UUID, edit func(tx *database.HouseholdTx) error,
) (result api.Household, err error) {
	err = s.DB.RunHouseholdTx(ctx, householdID, s.Clock, func(tx *database.HouseholdTx) error {
		if err := edit(tx); err != nil {
			return err
		}
		if err := Save(ctx, tx); err != nil {
			return err
		}
		result, err = Describe(ctx, tx.Queries, tx.Household, viewerID)
		return err
	})
	return result, err
}

// changeAsOwner checks the role again under the lock, since ownership may just have been transferred.
func (s *Service) changeAsOwner(
	ctx context.Context, caller auth.Caller, edit func(tx *database.HouseholdTx) error,
) (api.Household, error) {
	return s.change(ctx, caller.HouseholdID, caller.UserID, func(tx *database.HouseholdTx) error {
		members, err := tx.ListMembers(ctx, caller.HouseholdID)
		if err != nil {
			return err
		}
		if !isOwner(members, caller.UserID) {
			return problem.New(problem.OwnerRequired, "the caller is no longer the household's owner")
		}
		return edit(tx)
	})
}

// Save writes tx.Household and includes it, with its members, in every device's next sync.
func Save(ctx context.Context, tx *database.HouseholdTx) error {
	household := tx.Household
	return tx.UpdateHouseholdSettings(ctx, database.UpdateHouseholdSettingsParams{
		ID:               household.ID,
		Name:             household.Name,
		Currency:         household.Currency,
		TimeZone:         household.TimeZone,
		InviteCode:       household.InviteCode,
		Allergens:        household.Allergens,
		CustomFlags:      household.CustomFlags,
		Diets:            household.Diets,
		Staples:          household.Staples,
		ReminderHour:     household.ReminderHour,
		Version:          household.Version,
		SettingsRevision: tx.AllocateRevision(),
	})
}

func isOwner(members []database.ListMembersRow, userID uuid.UUID) bool {
	return slices.ContainsFunc(members, func(member database.ListMembersRow) bool {
		return member.ID == userID && member.IsOwner
	})
}
