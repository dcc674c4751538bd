package testkit

import (
	"context"
	"log/slog"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"timepoint/server/internal/app"
	"timepoint/server/internal/config"
	"timepoint/server/internal/database"
)

const (
	// Secret is the JWT_SECRET of every test server.
	Secret = "test-secret-0123456789-0123456789"
	// Timeout only ends a test that hangs.
	Timeout = 30 * time.Second
	// Day is 24 hours.
	Day = 24 * time.Hour

	pollInterval = 20 * time.Millisecond
)

// Server is an in-process replica on a loopback port. Its embedded Client is signed out.
type Server struct {
	*Client
	Database Database
	Pool     *database.Database
	Clock    *Clock
	Mailer   *Mailer
	Log      *LogBuffer
	// Stop shuts the replica down and waits for it. The end of the test calls it too.
	Stop func()

	app *app.App
}

// StartServer starts a replica on a new database. Each of overrides may change its options.
func StartServer(t testing.TB, overrides ...func(*app.Options)) *Server {
	return startReplica(t, CreateDatabase(t), &Clock{}, overrides)
}

// StartReplica starts another replica on the same database.
func (s *Server) StartReplica() *Server {
	return startReplica(s.t, s.Database, s.Clock, nil)
}

func startReplica(t testing.TB, db Database, clock *Clock, overrides []func(*app.Options)) *Server {
	server := &Server{Database: db, Pool: db.Open(), Clock: clock, Mailer: &Mailer{codes: map[string]string{}}, Log: &LogBuffer{}}
	settings := config.Server{JWTSecret: Secret, PlacesRateLimit: 600}
	options := app.NewOptions(settings, server.Pool, server.Mailer, slog.New(slog.NewTextHandler(server.Log, nil)))
	options.Now = clock.Now
	options.AuthPolicy.BcryptCost = bcrypt.MinCost
	for _, override := range overrides {
		override(&options)
	}
	server.app = app.New(options)

	listener := listenOnLoopback(t)
	ctx, cancel := context.WithCancel(context.Background())
	served := make(chan error, 1)
	go func() { served <- server.app.Serve(ctx, listener) }()
	server.Client = NewClient(t, "http://"+listener.Addr().String(), server.Mailer)
	server.Stop = sync.OnceFunc(func() {
		server.http.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-served)
	})
	t.Cleanup(server.Stop)
	WaitUntil(t, server.IsHealthy)
	return server
}

// RunJobs runs each periodic job once.
func (s *Server) RunJobs() {
	for _, job := range s.app.ListJobs() {
		require.NoError(s.t, job.Run(s.t.Context()), job.Name)
	}
}

// CountRows returns the row count of table.
func (s *Server) CountRows(table string) int64 {
	var rowCount int64
	require.NoError(s.t, s.Pool.ORM.Table(table).Count(&rowCount).Error)
	return rowCount
}

// LockTable blocks writes to table until the returned transaction ends.
func (s *Server) LockTable(table string) *gorm.DB {
	tx := s.Pool.ORM.Begin()
	s.t.Cleanup(func() { tx.Rollback() })
	require.NoError(s.t, tx.Exec("LOCK TABLE "+table+" IN SHARE MODE").Error)
	return tx
}

// WaitForBlockedBackend returns the process id of a connection that waits for a lock.
func (s *Server) WaitForBlockedBackend() (pid int) {
	WaitUntil(s.t, func() bool {
		const query = "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		return s.Pool.ORM.Raw(query).Scan(&pid).RowsAffected > 0
	})
	return pid
}

// WaitUntil polls condition, and fails the test after Timeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, Timeout, pollInterval)
}

// RunConcurrently calls action with each index below count, each in a goroutine, and returns the results.
func RunConcurrently[T any](count int, action func(index int) T) []T {
	results := make([]T, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { results[index] = action(index) })
	}
	group.Wait()
	return results
}

// FindFreePort returns a loopback port on which nothing listens.
func FindFreePort(t testing.TB) int {
	listener := listenOnLoopback(t)
	defer listener.Close()
	return listener.Addr().(*net.TCPAddr).Port
}

func listenOnLoopback(t testing.TB) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}
