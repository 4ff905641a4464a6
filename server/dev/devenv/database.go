package devenv

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/larderly?sslmode=disable"

// GetDatabaseURL returns DATABASE_URL or the development default.
func GetDatabaseURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

// CreateDatabaseIfMissing creates the database that databaseURL names.
func CreateDatabaseIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); !isPgError || pgError.Code != pgerrcode.InvalidCatalogName {
		return fmt.Errorf("connect to PostgreSQL (is it running at DATABASE_URL?): %w", err)
	}
	return executeDatabaseStatement(ctx, databaseURL, "CREATE DATABASE %s")
}

// DropDatabase drops the database that databaseURL names.
func DropDatabase(ctx context.Context, databaseURL string) error {
	return executeDatabaseStatement(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// executeDatabaseStatement runs statementFormat, with the database's quoted name, from the maintenance database.
func executeDatabaseStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
