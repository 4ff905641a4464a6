package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"larderly/server/internal/api"
	"larderly/server/internal/database"
	"larderly/server/internal/mail"
	"larderly/server/internal/problem"
	"larderly/server/internal/usertext"
)

const (
	resetCodeLifetime = 30 * time.Minute
	maxResetAttempts  = 5
)

const resetMessageFormat = `Hello %s,

Your code to reset your Larderly password is:

%s

It works once, within %.0f minutes. If you didn't ask for it, you can ignore this message.
`

// PasswordResetArgs is the job that creates and mails a reset code. The job looks up the account,
// so the request takes the same time for every address, and the code never enters the job table.
type PasswordResetArgs struct {
	Email string `json:"email"`
}

// Kind implements river.JobArgs.
func (PasswordResetArgs) Kind() string { return "send_password_reset" }

// InsertOpts retries for about six minutes, after which the user has asked again or given up.
func (PasswordResetArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 5} }

// PasswordResetWorker runs PasswordResetArgs jobs.
type PasswordResetWorker struct {
	river.WorkerDefaults[PasswordResetArgs]
	Service *Service
	Sender  mail.Sender
}

// Work implements river.Worker.
func (w *PasswordResetWorker) Work(ctx context.Context, job *river.Job[PasswordResetArgs]) error {
	service := w.Service
	user, err := service.DB.GetUserByEmail(ctx, job.Args.Email)
	if database.IsNoRows(err) {
		return nil
	}
	if err != nil {
		return err
	}
	code := usertext.GenerateCode()
	expiresAt := service.Clock().Add(resetCodeLifetime)
	if err := service.DB.SavePasswordReset(ctx, user.ID, service.hashResetCode(code), expiresAt); err != nil {
		return err
	}
	return w.Sender.Send(ctx, mail.Message{
		To:      user.Email,
		Subject: "Reset your Larderly password",
		Body:    fmt.Sprintf(resetMessageFormat, user.DisplayName, code, resetCodeLifetime.Minutes()),
	})
}

// RequestPasswordReset mails a reset code if typedEmail has an account.
func (s *Service) RequestPasswordReset(ctx context.Context, typedEmail string) error {
	email, err := usertext.ParseEmail(typedEmail)
	if err != nil {
		return err
	}
	_, err = s.Jobs.Insert(ctx, PasswordResetArgs{Email: email}, nil)
	return err
}

// ConfirmPasswordReset sets a new password, revokes all tokens and starts a session.
func (s *Service) ConfirmPasswordReset(
	ctx context.Context, confirmation api.PasswordResetConfirmation,
) (session api.Session, err error) {
	passwordHash, err := s.hashPassword(confirmation.Password)
	if err != nil {
		return session, err
	}
	userID, err := s.verifyResetCode(ctx, confirmation)
	if err != nil {
		return session, err
	}
	err = s.DB.RunTx(ctx, func(tx database.Tx) error {
		deletedCount, err := tx.DeletePasswordReset(ctx, userID)
		if err != nil {
			return err
		}
		if deletedCount == 0 {
			return errInvalidResetCode
		}
		if err := tx.SetPasswordHash(ctx, userID, passwordHash); err != nil {
			return err
		}
		if err := tx.DeleteOtherSessions(ctx, userID, uuid.Nil); err != nil {
			return err
		}
		user, err := tx.GetUser(ctx, userID)
		if err != nil {
			return err
		}
		session, err = s.createSession(ctx, tx.Queries, user)
		return err
	})
	return session, err
}

var errInvalidResetCode = problem.New(problem.InvalidResetCode, "code is incorrect, expired or already used")

// verifyResetCode runs outside a transaction, so that a wrong attempt stays counted.
func (s *Service) verifyResetCode(ctx context.Context, confirmation api.PasswordResetConfirmation) (uuid.UUID, error) {
	email, err := usertext.ParseEmail(confirmation.Email)
	if err != nil {
		return uuid.Nil, err
	}
	reset, err := s.DB.CountPasswordResetAttempt(ctx, email)
	if database.IsNoRows(err) {
		return uuid.Nil, errInvalidResetCode
	}
	if err != nil {
		return uuid.Nil, err
	}
	isCorrect := hmac.Equal(reset.CodeHash, s.hashResetCode(usertext.NormalizeCode(confirmation.Code)))
	if !isCorrect || reset.AttemptCount > maxResetAttempts || s.Clock().After(reset.ExpiresAt) {
		return uuid.Nil, errInvalidResetCode
	}
	return reset.UserID, nil
}

// hashResetCode is keyed, because a code is short enough to be recovered from a plain hash.
func (s *Service) hashResetCode(code string) []byte {
	mac := hmac.New(sha256.New, s.SigningKey)
	mac.Write([]byte("password reset:" + code))
	return mac.Sum(nil)
}
