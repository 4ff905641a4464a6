// Package auth manages passwords and revocable session tokens.
package auth

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"larderly/server/internal/api"
	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
	"larderly/server/internal/usertext"
)

// Service signs users up, in and out.
type Service struct {
	DB         *database.DB
	Jobs       *river.Client[pgx.Tx]
	Clock      calendar.Clock
	SigningKey []byte
	BcryptCost int
}

// SignUp creates an account and its first session.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest) (session api.Session, err error) {
	email, err := usertext.ParseEmail(request.Email)
	if err != nil {
		return session, err
	}
	displayName, err := usertext.ParseLine("displayName", request.DisplayName)
	if err != nil {
		return session, err
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return session, err
	}
	err = s.DB.RunTx(ctx, func(tx database.Tx) error {
		user, err := tx.CreateUser(ctx, database.CreateUserParams{
			ID: uuid.New(), Email: email, PasswordHash: passwordHash, DisplayName: displayName, CreatedAt: s.Clock(),
		})
		if database.IsUniqueViolation(err, "users_email_key") {
			return problem.New(problem.EmailTaken, "email already has an account")
		}
		if err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx.Queries, user)
		return err
	})
	return session, err
}

// LogIn starts a session. An unknown address and a wrong password get the same error in the same time.
func (s *Service) LogIn(ctx context.Context, request api.LogInRequest) (api.Session, error) {
	invalidCredentials := problem.New(problem.InvalidCredentials, "email or password is incorrect")
	email, err := usertext.ParseEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	user, err := s.DB.GetUserByEmail(ctx, email)
	if database.IsNoRows(err) {
		_, _ = s.hashPassword(request.Password) // Takes as long as the comparison below.
		return api.Session{}, invalidCredentials
	}
	if err != nil {
		return api.Session{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, request.Password) {
		return api.Session{}, invalidCredentials
	}
	return s.createSession(ctx, s.DB.Queries, user)
}

// LogOut revokes the caller's token.
func (s *Service) LogOut(ctx context.Context, caller Caller) error {
	return s.DB.DeleteSession(ctx, caller.SessionID)
}
