package household

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/database"
	"larderly/server/internal/mail"
	"larderly/server/internal/problem"
	"larderly/server/internal/storage"
	"larderly/server/internal/usertext"
)

const invitationFormat = `%s has invited you to join %s on Larderly, to share one pantry, meal plan and shopping list.

Open Larderly, create an account, choose "Join with a code" and enter:

%s
`

var errInvalidInviteCode = problem.New(problem.InvalidInviteCode, "inviteCode matches no household")

// Join adds the caller to the household that has the invite code.
func (s *Service) Join(ctx context.Context, caller auth.Caller, typedCode string) (api.Household, error) {
	inviteCode := usertext.NormalizeCode(typedCode)
	householdID, err := s.DB.GetHouseholdIDByInviteCode(ctx, inviteCode)
	if database.IsNoRows(err) {
		return api.Household{}, errInvalidInviteCode
	}
	if err != nil {
		return api.Household{}, err
	}
	return s.change(ctx, householdID, caller.UserID, func(tx *database.HouseholdTx) error {
		if tx.Household.InviteCode != inviteCode {
			return errInvalidInviteCode // It was rotated while this request waited for the lock.
		}
		if caller.HouseholdID == householdID {
			return nil // A retry.
		}
		return addMember(ctx, tx.Tx, householdID, caller.UserID, api.RoleMember)
	})
}

// RotateInviteCode replaces the invite code.
func (s *Service) RotateInviteCode(ctx context.Context, caller auth.Caller) (api.Household, error) {
	return s.changeAsOwner(ctx, caller, func(tx *database.HouseholdTx) error {
		tx.Household.InviteCode = usertext.GenerateCode()
		return nil
	})
}

// SendInvitation mails the invite code to typedEmail.
func (s *Service) SendInvitation(ctx context.Context, caller auth.Caller, typedEmail string) error {
	email, err := usertext.ParseEmail(typedEmail)
	if err != nil {
		return err
	}
	owner, err := s.DB.GetUser(ctx, caller.UserID)
	if err != nil {
		return err
	}
	household, err := s.DB.GetHousehold(ctx, caller.HouseholdID)
	if err != nil {
		return err
	}
	_, err = s.Jobs.Insert(ctx, mail.SendArgs{Message: mail.Message{
		To:      email,
		Subject: "You're invited to a household on Larderly",
		Body:    fmt.Sprintf(invitationFormat, owner.DisplayName, household.Name, household.InviteCode),
	}}, nil)
	return err
}

// RemoveMember removes another member, and rotates the invite code so that they cannot rejoin with it.
func (s *Service) RemoveMember(ctx context.Context, caller auth.Caller, memberID uuid.UUID) (api.Household, error) {
	if memberID == caller.UserID {
		return api.Household{}, problem.New(problem.OwnerCannotLeave, "the owner cannot be removed")
	}
	return s.changeAsOwner(ctx, caller, func(tx *database.HouseholdTx) error {
		tx.Household.InviteCode = usertext.GenerateCode()
		removedCount, err := tx.RemoveMember(ctx, caller.HouseholdID, memberID)
		if err == nil && removedCount == 0 {
			return newMemberNotFound(memberID)
		}
		return err
	})
}

// TransferOwnership makes memberID the owner and the caller a member.
func (s *Service) TransferOwnership(ctx context.Context, caller auth.Caller, memberID uuid.UUID) (api.Household, error) {
	return s.changeAsOwner(ctx, caller, func(tx *database.HouseholdTx) error {
		if _, err := tx.SetMemberRole(ctx, new(api.RoleMember), caller.HouseholdID, caller.UserID); err != nil {
			return err
		}
		promotedCount, err := tx.SetMemberRole(ctx, new(api.RoleOwner), caller.HouseholdID, memberID)
		if err == nil && promotedCount == 0 {
			return newMemberNotFound(memberID)
		}
		return err
	})
}

// Leave removes the caller from their household.
func (s *Service) Leave(ctx context.Context, caller auth.Caller) error {
	return s.DB.RunHouseholdTx(ctx, caller.HouseholdID, s.Clock, func(tx *database.HouseholdTx) error {
		return s.LeaveTx(ctx, tx, caller.UserID)
	})
}

// LeaveTx removes userID from the household, which is deleted, photos included, with its last member.
func (s *Service) LeaveTx(ctx context.Context, tx *database.HouseholdTx, userID uuid.UUID) error {
	householdID := tx.Household.ID
	if _, err := tx.RemoveMember(ctx, householdID, userID); err != nil {
		return err
	}
	remainingMembers, err := tx.ListMembers(ctx, householdID)
	if err != nil {
		return err
	}
	if len(remainingMembers) == 0 {
		if err := tx.DeleteHousehold(ctx, householdID); err != nil {
			return err
		}
		_, err := s.Jobs.InsertTx(ctx, tx.Driver, storage.DeleteArgs{Prefix: storage.FormatHouseholdPrefix(householdID)}, nil)
		return err
	}
	if !remainingMembers[0].IsOwner { // ListMembers returns the owner first.
		return problem.New(problem.OwnerCannotLeave,
			"the owner must transfer ownership first: %d other members remain", len(remainingMembers))
	}
	return Save(ctx, tx)
}

func addMember(ctx context.Context, tx database.Tx, householdID, userID uuid.UUID, role api.Role) error {
	addedCount, err := tx.AddMember(ctx, householdID, &role, userID)
	if err == nil && addedCount == 0 {
		return problem.New(problem.AlreadyInHousehold, "the caller must leave their household first")
	}
	return err
}

func newMemberNotFound(memberID uuid.UUID) error {
	return problem.New(problem.NotFound, "member %s was not found", memberID)
}
