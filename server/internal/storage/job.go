package storage

import (
	"context"

	"github.com/riverqueue/river"
)

// DeleteArgs is the job that deletes the photos under a key prefix. It is enqueued in the
// transaction that deletes their rows, so the photos go even if the bucket is down at that time.
type DeleteArgs struct {
	Prefix string `json:"prefix"`
}

// Kind implements river.JobArgs.
func (DeleteArgs) Kind() string { return "delete_photos" }

// DeleteWorker runs DeleteArgs jobs.
type DeleteWorker struct {
	river.WorkerDefaults[DeleteArgs]
	Photos *PhotoStore
}

// Work implements river.Worker.
func (w *DeleteWorker) Work(ctx context.Context, job *river.Job[DeleteArgs]) error {
	return w.Photos.DeletePhotos(ctx, job.Args.Prefix)
}
