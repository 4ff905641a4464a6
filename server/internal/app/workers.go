package app

import (
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"larderly/server/internal/auth"
	"larderly/server/internal/httpapi"
	"larderly/server/internal/mail"
	"larderly/server/internal/maintenance"
	"larderly/server/internal/receipt"
	"larderly/server/internal/receiptparser"
	"larderly/server/internal/storage"
)

const (
	// jobTimeout is also the time after which the job of a crashed process is retried.
	jobTimeout = 45 * time.Second
	// River's default cooldown of 100 ms would delay an upload that closely follows another.
	jobFetchCooldown = 5 * time.Millisecond
	// A job is kept only briefly after it ends, because its arguments may hold an e-mail address.
	finishedJobRetention = time.Hour
	defaultQueueWorkers  = 4
)

func newWorkerClient(services *httpapi.Server, adapters Adapters) (*river.Client[pgx.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &receipt.ParseWorker{
		Service:    services.Receipts,
		Recognizer: adapters.Recognizer,
		Parser:     receiptparser.New(services.Receipts.Foods.Matcher),
	})
	river.AddWorker(workers, &auth.PasswordResetWorker{Service: services.Auth, Sender: adapters.Mail})
	river.AddWorker(workers, &mail.SendWorker{Sender: adapters.Mail})
	river.AddWorker(workers, &storage.DeleteWorker{Photos: services.Receipts.Photos})
	river.AddWorker(workers, &maintenance.Worker{DB: services.DB, Clock: adapters.Clock})

	return river.NewClient(riverpgxv5.New(services.DB.Pool), &river.Config{
		Logger:  adapters.Logger,
		Workers: workers,
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: defaultQueueWorkers},
			receipt.ParseQueue: {MaxWorkers: 1},
		},
		PeriodicJobs:                []*river.PeriodicJob{maintenance.NewPeriodicJob()},
		FetchCooldown:               jobFetchCooldown,
		JobTimeout:                  jobTimeout,
		RescueStuckJobsAfter:        jobTimeout,
		SoftStopTimeout:             shutdownTimeout / 2,
		CompletedJobRetentionPeriod: finishedJobRetention,
	})
}
