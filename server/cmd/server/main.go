// Command server runs the Larderly API and its workers. It refuses to start on a missing setting.
package main

import (
	"flag"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"

	"larderly/server/internal/app"
	"larderly/server/internal/mail"
)

type settings struct {
	App  app.Config
	SMTP mail.SMTPConfig `envPrefix:"SMTP_"`
}

func main() {
	isCheckOnly := flag.Bool("check-ocr", false, "load the OCR library, verify the models' hashes, and exit")
	flag.Parse()
	command := run
	if *isCheckOnly {
		command = checkOCR
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := command(logger); err != nil {
		logger.Error("server failed", "error", err)
		os.Exit(1)
	}
}

func run(logger *slog.Logger) error {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(config.SMTP)
	if err != nil {
		return err
	}
	return app.Run(config.App, sender, logger)
}

func checkOCR(logger *slog.Logger) error {
	config, err := env.ParseAs[app.OCRConfig]()
	if err != nil {
		return err
	}
	engine, err := config.NewEngine()
	if err != nil {
		return err
	}
	logger.Info("OCR library and models verified")
	return engine.Close()
}
