package mail

import (
	"context"

	"github.com/riverqueue/river"
)

// SendArgs is the job that sends one message.
type SendArgs struct {
	Message Message `json:"message"`
}

// Kind implements river.JobArgs.
func (SendArgs) Kind() string { return "send_mail" }

// InsertOpts retries for about four hours.
func (SendArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 10} }

// SendWorker runs SendArgs jobs.
type SendWorker struct {
	river.WorkerDefaults[SendArgs]
	Sender Sender
}

// Work implements river.Worker.
func (w *SendWorker) Work(ctx context.Context, job *river.Job[SendArgs]) error {
	return w.Sender.Send(ctx, job.Args.Message)
}
