package app

import (
	"context"
	"fmt"
	"log/slog"
	"os/signal"
	"runtime/debug"
	"syscall"
	"time"

	"larderly/server/internal/mail"
)

const (
	shutdownTimeout = 25 * time.Second
	// The live heap is small, so Go's default would collect many times a second under load.
	// The soft limit keeps the heap and ONNX Runtime together below 600 MB.
	gcPercent        = 400
	heapLimitInBytes = 150 << 20
)

// Run serves with the real clock and OCR engine until SIGINT or SIGTERM, and then shuts down gracefully.
func Run(config Config, sender mail.Sender, logger *slog.Logger) error {
	ctx, stopSignals := signal.NotifyContext(context.Background(), syscall.SIGINT, syscall.SIGTERM)
	defer stopSignals()

	debug.SetGCPercent(gcPercent)
	debug.SetMemoryLimit(heapLimitInBytes)
	adapters := Adapters{Mail: sender, Clock: time.Now, Logger: logger}
	if config.Role != RoleAPI {
		engine, err := config.OCR.NewEngine()
		if err != nil {
			return fmt.Errorf("start OCR engine: %w", err)
		}
		defer engine.Close()
		adapters.Recognizer = engine
	}
	application, err := Start(ctx, config, adapters)
	if err != nil {
		return err
	}
	logger.Info("server started", "role", config.Role, "url", application.URL)

	<-ctx.Done()
	logger.Info("server stopping")
	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	return application.Stop(shutdownCtx)
}
