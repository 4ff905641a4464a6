package auth

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"larderly/server/internal/api"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
)

// maxPasswordBytes is bcrypt's limit. Its comparison would ignore any further bytes.
const maxPasswordBytes = 72

// VerifyPassword returns a wrong_password problem unless password is the user's.
func (s *Service) VerifyPassword(ctx context.Context, userID uuid.UUID, password string) error {
	user, err := s.DB.GetUser(ctx, userID)
	if err != nil {
		return err
	}
	if !isPasswordCorrect(user.PasswordHash, password) {
		return problem.New(problem.WrongPassword, "the current password is incorrect")
	}
	return nil
}

// ChangePassword sets a new password and revokes every token but the caller's.
func (s *Service) ChangePassword(ctx context.Context, caller Caller, change api.PasswordChange) error {
	if err := s.VerifyPassword(ctx, caller.UserID, change.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword(change.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.RunTx(ctx, func(tx database.Tx) error {
		if err := tx.SetPasswordHash(ctx, caller.UserID, passwordHash); err != nil {
			return err
		}
		return tx.DeleteOtherSessions(ctx, caller.UserID, caller.SessionID)
	})
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if len(password) > maxPasswordBytes {
		return nil, problem.New(problem.PasswordTooLong, "password must be at most %d bytes", maxPasswordBytes)
	}
	return bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
}

func isPasswordCorrect(passwordHash []byte, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(passwordHash, []byte(password)) == nil
}
