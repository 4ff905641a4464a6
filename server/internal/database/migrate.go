package database

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"larderly/server"
)

// migrationLockID is an arbitrary advisory lock key. River's migrator takes no lock of its own.
const migrationLockID = 7_201_001

// Migrate applies the pending migrations. Processes that start together take turns.
func (db *DB) Migrate(ctx context.Context, logger *slog.Logger) error {
	lockConnection, err := pgx.ConnectConfig(ctx, db.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	defer lockConnection.Close(ctx) // Closing releases the lock.
	if _, err := lockConnection.Exec(ctx, "SELECT pg_advisory_lock($1)", migrationLockID); err != nil {
		return fmt.Errorf("acquire migration lock: %w", err)
	}
	if err := db.migrateApplicationSchema(); err != nil {
		return fmt.Errorf("migrate application schema: %w", err)
	}
	if err := db.migrateJobSchema(ctx, logger); err != nil {
		return fmt.Errorf("migrate job schema: %w", err)
	}
	return nil
}

func (db *DB) migrateApplicationSchema() error {
	source, err := iofs.New(server.Migrations, "migrations")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(db.Pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return err
	}
	defer migrator.Close()
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func (db *DB) migrateJobSchema(ctx context.Context, logger *slog.Logger) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(db.Pool), &rivermigrate.Config{Logger: logger})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
