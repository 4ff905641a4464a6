// Package ratelimit counts requests in PostgreSQL, so that a limit holds across server processes.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"time"

	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
)

const window = time.Hour

// Limits holds the number of requests that one subject may make in an hour.
type Limits struct {
	SignUp        int `env:"SIGN_UP" envDefault:"20"`
	SignIn        int `env:"SIGN_IN" envDefault:"30"`
	PasswordReset int `env:"PASSWORD_RESET" envDefault:"10"`
	InviteCode    int `env:"INVITE_CODE" envDefault:"20"`
	InviteMail    int `env:"INVITE_MAIL" envDefault:"10"`
	Upload        int `env:"UPLOAD" envDefault:"60"`
	Assistant     int `env:"ASSISTANT" envDefault:"240"`
}

// Limiter counts requests in fixed windows.
type Limiter struct {
	DB    *database.DB
	Clock calendar.Clock
}

// CountRequest counts one request for action by each subject (an address, an e-mail address or a user id).
// It returns a rate_limited problem when a subject has exceeded limit.
func (l *Limiter) CountRequest(ctx context.Context, action string, limit int, subjects ...string) error {
	now := l.Clock()
	for _, subject := range subjects {
		keyHash := sha256.Sum256([]byte(action + "\n" + subject))
		requestCount, err := l.DB.CountRequest(ctx, keyHash[:], now.Add(window), now)
		if err != nil {
			return err
		}
		if requestCount > limit {
			return problem.New(problem.RateLimited, "%s is limited to %d requests an hour", action, limit)
		}
	}
	return nil
}
