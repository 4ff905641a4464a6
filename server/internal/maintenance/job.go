// Package maintenance holds the periodic job that deletes expired rows and fails stalled receipts.
package maintenance

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
)

const interval = 5 * time.Minute

// Args is the maintenance job.
type Args struct{}

// Kind implements river.JobArgs.
func (Args) Kind() string { return "maintenance" }

// NewPeriodicJob returns the schedule of the job. A failed run is not retried, since the next one follows.
func NewPeriodicJob() *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return Args{}, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
}

// Worker runs Args jobs.
type Worker struct {
	river.WorkerDefaults[Args]
	DB    *database.DB
	Clock calendar.Clock
}

// Work implements river.Worker.
func (w *Worker) Work(ctx context.Context, _ *river.Job[Args]) error {
	now := w.Clock()
	if err := w.DB.FailStalledReceipts(ctx, now); err != nil {
		return err
	}
	return w.DB.DeleteExpiredRows(ctx, now)
}
