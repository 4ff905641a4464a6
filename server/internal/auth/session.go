package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
)

const (
	// MinSigningKeyBytes is the size of an HS256 key.
	MinSigningKeyBytes = 32

	sessionLifetime = 180 * 24 * time.Hour
	tokenIssuer     = "larderly"
	tokenAudience   = "larderly"
)

// Caller is the authenticated user of a request.
type Caller struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	// HouseholdID is uuid.Nil, and Role is empty, when the user has no household.
	HouseholdID uuid.UUID
	Role        api.Role
	// HouseholdRevision is the household's sync cursor at the start of the request.
	HouseholdRevision int64
}

// Authenticate verifies token, and checks in one query that its session has not been revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return Caller{}, problem.New(problem.InvalidToken, "bearer token is missing, invalid or expired")
	}
	row, err := s.DB.GetSessionPrincipal(ctx, sessionID)
	if database.IsNoRows(err) {
		return Caller{}, problem.New(problem.InvalidToken, "bearer token has been revoked")
	}
	if err != nil {
		return Caller{}, err
	}
	caller := Caller{UserID: row.ID, SessionID: sessionID}
	if row.HouseholdID != nil {
		caller.HouseholdID, caller.Role, caller.HouseholdRevision = *row.HouseholdID, *row.Role, *row.Revision
	}
	return caller, nil
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.SigningKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.Clock),
	)
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

func (s *Service) createSession(ctx context.Context, queries *database.Queries, user database.User) (api.Session, error) {
	sessionID := uuid.New()
	expiresAt := s.Clock().Add(sessionLifetime)
	if err := queries.CreateSession(ctx, sessionID, user.ID, expiresAt); err != nil {
		return api.Session{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        sessionID.String(),
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(s.SigningKey)
	if err != nil {
		return api.Session{}, fmt.Errorf("sign token: %w", err)
	}
	return api.Session{Token: token, User: user.ToAPI()}, nil
}
