package apitest

import (
	"context"
	"crypto/rand"
	"log"
	"log/slog"
	"net/url"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/jackc/pgx/v5"
	"github.com/shopspring/decimal"
	"golang.org/x/crypto/bcrypt"

	"larderly/server/dev/devenv"
	"larderly/server/internal/app"
	"larderly/server/internal/calendar"
	"larderly/server/internal/mail"
)

const waitTimeout = 90 * time.Second

// startTime is a Tuesday.
var startTime = time.Date(2027, time.January, 12, 12, 0, 0, 0, time.UTC)

var today = calendar.DateOf(startTime)

var testDatabaseURL *url.URL

func TestMain(m *testing.M) {
	ctx := context.Background()
	var err error
	if testDatabaseURL, err = url.Parse(devenv.GetDatabaseURL()); err != nil {
		log.Fatal(err)
	}
	testDatabaseURL.Path = "/larderly_test_" + strings.ToLower(rand.Text())
	if err := devenv.CreateDatabaseIfMissing(ctx, testDatabaseURL.String()); err != nil {
		log.Fatal(err)
	}
	m.Run()
	if err := devenv.DropDatabase(ctx, testDatabaseURL.String()); err != nil {
		log.Fatal(err)
	}
}

type testServer struct {
	t               *testing.T
	url             string
	databaseURL     string
	bucketDirectory string
	bucket          *devenv.Bucket
	clock           *testClock
	mailbox         testMailbox
	recognizer      *testRecognizer
}

type serverOption func(*app.Config, *app.Adapters)

// startServer marks t as parallel.
func startServer(t *testing.T, options ...serverOption) *testServer {
	t.Parallel()
	return startSerialServer(t, options...)
}

func startSerialServer(t *testing.T, options ...serverOption) *testServer {
	server := &testServer{
		t:               t,
		databaseURL:     createSchema(t),
		bucketDirectory: t.TempDir(),
		clock:           &testClock{now: startTime},
		mailbox:         make(testMailbox, 10),
		recognizer:      &testRecognizer{},
	}
	var err error
	server.bucket, err = devenv.StartBucket(server.bucketDirectory)
	requireNoError(t, err)
	t.Cleanup(server.bucket.Close)

	config, err := devenv.LoadConfig(server.databaseURL, server.bucket)
	requireNoError(t, err)
	config.Host, config.Port, config.BcryptCost, config.MaxDatabaseConnections = "127.0.0.1", 0, bcrypt.MinCost, 5
	adapters := app.Adapters{
		Mail:       server.mailbox,
		Recognizer: server.recognizer,
		Clock:      server.clock.read,
		Logger:     slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, applyOption := range options {
		applyOption(&config, &adapters)
	}
	application, err := app.Start(t.Context(), config, adapters)
	requireNoError(t, err)
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		requireNoError(t, application.Stop(context.Background()))
	})
	server.url = application.URL
	return server
}

// createSchema returns a database URL whose search path is a new, empty schema.
func createSchema(t *testing.T) string {
	schemaName := "test_" + strings.ToLower(rand.Text())
	executeSQL(t, testDatabaseURL.String(), "CREATE SCHEMA "+schemaName)
	schemaURL := *testDatabaseURL
	query := schemaURL.Query()
	query.Set("search_path", schemaName)
	schemaURL.RawQuery = query.Encode()
	return schemaURL.String()
}

func executeSQL(t *testing.T, databaseURL, statement string, arguments ...any) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), databaseURL)
	requireNoError(t, err)
	defer connection.Close(t.Context())
	_, err = connection.Exec(t.Context(), statement, arguments...)
	requireNoError(t, err)
}

// testClock advances by one millisecond on each reading, so that consecutive edits have distinct times.
type testClock struct {
	mutex sync.Mutex
	now   time.Time
}

func (c *testClock) read() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = c.now.Add(time.Millisecond)
	return c.now
}

func (c *testClock) set(now time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = now
}

type testMailbox chan mail.Message

func (m testMailbox) Send(_ context.Context, message mail.Message) error {
	m <- message
	return nil
}

func (s *testServer) waitForMail() mail.Message {
	s.t.Helper()
	select {
	case message := <-s.mailbox:
		return message
	case <-time.After(waitTimeout):
		s.t.Fatalf("no mail was sent within %s", waitTimeout)
		return mail.Message{}
	}
}

// failer is the part of testing.T that rapid.T shares.
type failer interface {
	Helper()
	Fatalf(format string, arguments ...any)
}

func waitUntil(t failer, description string, isDone func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isDone(); time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			t.Fatalf("timed out after %s waiting until %s", waitTimeout, description)
		}
	}
}

func runConcurrently(count int, work func(index int)) {
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { work(index) })
	}
	group.Wait()
}

func requireNoError(t failer, err error) {
	t.Helper()
	if err != nil {
		t.Fatalf("unexpected error: %v", err)
	}
}

func requireEqual[Value any](t failer, expected, actual Value) {
	t.Helper()
	if difference := cmp.Diff(expected, actual, cmp.AllowUnexported(calendar.Date{})); difference != "" {
		t.Fatalf("mismatch (-expected +actual):\n%s", difference)
	}
}

func requireDecimal(t failer, expected string, actual decimal.Decimal) {
	t.Helper()
	requireEqual(t, expected, actual.String())
}
