// Package database holds the PostgreSQL pool, the migration runner and the sqlc queries.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"

	"larderly/server/internal/problem"
)

// DB runs queries on a connection pool.
type DB struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open creates a pool of at most maxConnections connections to databaseURL.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.MaxConns = maxConnections
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		// decimal.Decimal scans text, so the binary format would be decoded and then formatted again.
		connection.TypeMap().RegisterType(&pgtype.Type{
			Name: "numeric", OID: pgtype.NumericOID, Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.NumericCodec{}},
		})
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	return &DB{Queries: New(pool), Pool: pool}, nil
}

// IsNoRows reports whether a :one query found no row.
func IsNoRows(err error) bool {
	return errors.Is(err, pgx.ErrNoRows)
}

// MapNoRows converts a missing row to a not_found problem, and returns any other err unchanged.
func MapNoRows(err error, resourceName string, id fmt.Stringer) error {
	if IsNoRows(err) {
		return problem.New(problem.NotFound, "%s %s was not found", resourceName, id)
	}
	return err
}

// IsUniqueViolation reports whether err violates the unique constraint constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.Code == pgerrcode.UniqueViolation && pgError.ConstraintName == constraintName
}

// IsInvalidText reports whether PostgreSQL refused a text value, which it does for a NUL character.
func IsInvalidText(err error) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError &&
		(pgError.Code == pgerrcode.CharacterNotInRepertoire || pgError.Code == pgerrcode.UntranslatableCharacter)
}
