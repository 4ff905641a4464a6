// Package app wires the services together, and starts and stops the HTTP server and the job workers.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"larderly/server/internal/calendar"
	"larderly/server/internal/database"
	"larderly/server/internal/httpapi"
	"larderly/server/internal/mail"
	"larderly/server/internal/receipt"
)

// Adapters holds what an entry point or a test may substitute.
type Adapters struct {
	Mail mail.Sender
	// Recognizer may be nil when the role is RoleAPI.
	Recognizer receipt.Recognizer
	Clock      calendar.Clock
	Logger     *slog.Logger
}

// App is a running server process.
type App struct {
	// URL is the address of the API. It is empty when the role is RoleWorker.
	URL string

	db         *database.DB
	httpServer *http.Server
	workers    *river.Client[pgx.Tx]
}

// Start migrates the database and starts the parts that config.Role selects.
func Start(ctx context.Context, config Config, adapters Adapters) (*App, error) {
	if err := config.validate(); err != nil {
		return nil, err
	}
	db, err := database.Open(ctx, config.DatabaseURL, config.MaxDatabaseConnections)
	if err != nil {
		return nil, err
	}
	application := &App{db: db}
	if err := application.start(ctx, config, adapters); err != nil {
		return nil, errors.Join(err, application.Stop(ctx))
	}
	return application, nil
}

func (a *App) start(ctx context.Context, config Config, adapters Adapters) error {
	if err := a.db.Migrate(ctx, adapters.Logger); err != nil {
		return err
	}
	services, err := newServices(a.db, config, adapters)
	if err != nil {
		return err
	}
	if config.Role != RoleAPI {
		workers, err := newWorkerClient(services, adapters)
		if err != nil {
			return err
		}
		// Cancelling the start context would abort running jobs, which Stop drains instead.
		if err := workers.Start(context.WithoutCancel(ctx)); err != nil {
			return fmt.Errorf("start workers: %w", err)
		}
		a.workers = workers
	}
	if config.Role != RoleWorker {
		return a.serveHTTP(ctx, net.JoinHostPort(config.Host, strconv.Itoa(config.Port)), services)
	}
	return nil
}

func (a *App) serveHTTP(ctx context.Context, address string, services *httpapi.Server) error {
	handler, err := services.NewHandler()
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return err
	}
	a.URL = "http://" + listener.Addr().String()
	a.httpServer = &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       2 * time.Minute, // An upload on a weak signal.
		WriteTimeout:      3 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		ErrorLog:          slog.NewLogLogger(services.Logger.Handler(), slog.LevelError),
	}
	go func() {
		if err := a.httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			services.Logger.Error("HTTP server failed", "error", err)
		}
	}()
	return nil
}

// Stop finishes the open requests, then the running jobs, and closes the database pool.
func (a *App) Stop(ctx context.Context) error {
	var httpErr, workerErr error
	if a.httpServer != nil {
		httpErr = a.httpServer.Shutdown(ctx)
	}
	if a.workers != nil {
		workerErr = a.workers.Stop(ctx)
	}
	a.db.Pool.Close()
	return errors.Join(httpErr, workerErr)
}
