package test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"maccontrolpad/server/dev/fakestore"
	"maccontrolpad/server/dev/fakeweather"
	"maccontrolpad/server/dev/inbox"
	"maccontrolpad/server/dev/localdb"
	"maccontrolpad/server/internal/app"
	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/jobs"
	"maccontrolpad/server/internal/postgres"
)

const (
	anaEmail = "ana@example.com"
	benEmail = "ben@example.com"
)

// testServer is one running instance, with the stand-ins around it.
type testServer struct {
	t       testing.TB
	options app.Options
	inbox   *inbox.Inbox
	store   *fakestore.Store
	weather *fakeweather.Server
	logPath string

	address string
	client  *http.Client
	jobs    []jobs.Job
	stop    func() error
}

// startServer starts an instance on a new database. Each override can change its options first.
func startServer(t testing.TB, overrides ...func(*app.Options)) *testServer {
	t.Helper()
	mailInbox, err := inbox.Start(func(inbox.Message) {})
	require.NoError(t, err)
	t.Cleanup(mailInbox.Close)
	weatherServer := fakeweather.Start()
	t.Cleanup(weatherServer.Close)
	weatherSource, err := weatherServer.CreateSource()
	require.NoError(t, err)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { logFile.Close() })

	server := &testServer{t: t, inbox: mailInbox, store: &fakestore.Store{}, weather: weatherServer, logPath: logFile.Name()}
	server.options = app.Options{
		Pool:          openPool(t, createDatabase(t)),
		Mailer:        mailInbox.Mailer,
		Stores:        map[string]billing.Store{fakestore.Name: server.store},
		WeatherSource: weatherSource,
		Logger:        slog.New(slog.NewJSONHandler(logFile, nil)),
		SessionSecret: []byte("the session secret of these tests"),
		CodeHashCost:  bcrypt.MinCost,
	}
	for _, override := range overrides {
		override(&server.options)
	}
	return server.startInstance()
}

// startInstance starts an instance that shares the database and the stand-ins of s.
func (s *testServer) startInstance() *testServer {
	application, err := app.New(s.options)
	require.NoError(s.t, err)
	instance := *s
	instance.jobs, application.Jobs = application.Jobs, nil // Tests run the jobs, and the scheduler does not.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()

	instance.address = listener.Addr().String()
	instance.client = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}}
	instance.stop = sync.OnceValue(func() error {
		instance.client.CloseIdleConnections() // Shutdown waits 5 s for a connection that never sent a request.
		cancel()
		return <-serveResult
	})
	s.t.Cleanup(func() { require.NoError(s.t, instance.stop()) })
	return &instance
}

func createDatabase(t testing.TB) *pgxpool.Config {
	database, err := localdb.CreateTemporary()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop()) })
	return database.Config
}

func openPool(t testing.TB, config *pgxpool.Config) *pgxpool.Pool {
	pool, err := postgres.Open(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

func (s *testServer) executeSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.options.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

func queryValue[Value any](s *testServer, query string) Value {
	s.t.Helper()
	var value Value
	require.NoError(s.t, s.options.Pool.QueryRow(s.t.Context(), query).Scan(&value))
	return value
}

func (s *testServer) runJob(name string) error {
	index := slices.IndexFunc(s.jobs, func(job jobs.Job) bool { return job.Name == name })
	return s.jobs[index].Run(s.t.Context())
}

func (s *testServer) readLog() string {
	log, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(log)
}
