package database

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"larderly/server/internal/calendar"
	"larderly/server/internal/problem"
)

// Tx runs queries in one transaction.
type Tx struct {
	*Queries
	// Driver is the underlying transaction, in which jobs are enqueued.
	Driver pgx.Tx
}

// RunTx commits when work returns nil, and rolls back otherwise.
func (db *DB) RunTx(ctx context.Context, work func(tx Tx) error) error {
	return db.runTxWithOptions(ctx, pgx.TxOptions{}, work)
}

// RunSnapshotTx runs work on one consistent, read-only view of the database.
func (db *DB) RunSnapshotTx(ctx context.Context, work func(tx Tx) error) error {
	return db.runTxWithOptions(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, work)
}

func (db *DB) runTxWithOptions(ctx context.Context, options pgx.TxOptions, work func(tx Tx) error) error {
	return pgx.BeginTxFunc(ctx, db.Pool, options, func(driver pgx.Tx) error {
		return work(Tx{Queries: db.WithTx(driver), Driver: driver})
	})
}

// HouseholdTx is a transaction that holds a household's row lock. Writers of one household
// therefore commit in revision order, and a sync cursor never skips a commit.
type HouseholdTx struct {
	Tx
	Household Household
	// Now is the time of every write in the transaction.
	Now time.Time
}

// RunHouseholdTx locks the household, runs work, and stores the revisions that work allocated.
func (db *DB) RunHouseholdTx(
	ctx context.Context, householdID uuid.UUID, clock calendar.Clock, work func(tx *HouseholdTx) error,
) error {
	return db.RunTx(ctx, func(tx Tx) error {
		household, err := tx.LockHousehold(ctx, householdID)
		if IsNoRows(err) {
			return problem.New(problem.NotAMember, "household %s no longer exists", householdID)
		}
		if err != nil {
			return err
		}
		householdTx := &HouseholdTx{Tx: tx, Household: household, Now: clock().Truncate(time.Microsecond)}
		if err := work(householdTx); err != nil {
			return err
		}
		if householdTx.Household.Revision == household.Revision {
			return nil
		}
		return tx.SetHouseholdRevision(ctx, householdID, householdTx.Household.Revision)
	})
}

// AllocateRevision returns the revision for one written record.
func (tx *HouseholdTx) AllocateRevision() int64 {
	tx.Household.Revision++
	return tx.Household.Revision
}
