// Command dev runs the server for development, with an on-disk S3 stand-in and a mail directory.
package main

import (
	"cmp"
	"context"
	"log/slog"
	"os"
	"path/filepath"

	"larderly/server/dev/devenv"
	"larderly/server/internal/app"
)

func main() {
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	if err := run(logger); err != nil {
		logger.Error("dev server failed", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	databaseURL := devenv.GetDatabaseURL()
	if err := devenv.CreateDatabaseIfMissing(context.Background(), databaseURL); err != nil {
		return err
	}
	dataDirectory, err := filepath.Abs(cmp.Or(os.Getenv("DEV_DATA_DIRECTORY"), "dev/.data"))
	if err != nil {
		return err
	}
	bucket, err := devenv.StartBucket(filepath.Join(dataDirectory, "s3"))
	if err != nil {
		return err
	}
	defer bucket.Close()
	config, err := devenv.LoadConfig(databaseURL, bucket)
	if err != nil {
		return err
	}
	mailDirectory := devenv.MailDirectory(filepath.Join(dataDirectory, "mail"))
	logger.Info("mail is written to files", "directory", mailDirectory)
	return app.Run(config, mailDirectory, logger)
}
