// Package testkit holds the fixtures of tests and benchmarks: throwaway databases, servers and a client.
package testkit

import (
	"cmp"
	"context"
	"crypto/rand"
	"log/slog"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/database"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/timepoint?sslmode=disable"
	// ownBackends excludes autovacuum workers, which only a superuser may terminate.
	ownBackends = "pg_stat_activity WHERE datname = $1 AND usename = current_user AND backend_type = 'client backend'"
)

// Database is a database that is dropped when the test ends.
type Database struct {
	URL  string
	name string
	t    testing.TB
}

// ReserveDatabase names a database on the server of DATABASE_URL, without creating it.
func ReserveDatabase(t testing.TB) Database {
	name := "timepoint_test_" + strings.ToLower(rand.Text())
	db := Database{URL: getDatabaseURL(t, name), name: name, t: t}
	t.Cleanup(func() {
		// WITH (FORCE) would need a superuser whenever an autovacuum worker is in the database.
		db.execAsAdmin("SELECT pg_terminate_backend(pid) FROM "+ownBackends, name)
		db.execAsAdmin("DROP DATABASE IF EXISTS " + name)
	})
	return db
}

// CreateDatabase creates an empty database on the server of DATABASE_URL.
func CreateDatabase(t testing.TB) Database {
	db := ReserveDatabase(t)
	db.execAsAdmin("CREATE DATABASE " + db.name + " TEMPLATE template0 ENCODING 'UTF8'")
	return db
}

// Open returns a new pool on the migrated database.
func (db Database) Open() *database.Database {
	pool, err := database.OpenAndMigrate(db.t.Context(), db.URL, slog.New(slog.DiscardHandler))
	require.NoError(db.t, err)
	db.t.Cleanup(func() { pool.Close() })
	return pool
}

// StartOutage ends the database's connections and refuses new ones.
func (db Database) StartOutage() {
	db.execAsAdmin("ALTER DATABASE " + db.name + " ALLOW_CONNECTIONS false")
	db.execAsAdmin("SELECT pg_terminate_backend(pid, 10000) FROM "+ownBackends, db.name)
}

// EndOutage allows connections again.
func (db Database) EndOutage() {
	db.execAsAdmin("ALTER DATABASE " + db.name + " ALLOW_CONNECTIONS true")
}

func (db Database) execAsAdmin(statement string, args ...any) {
	// t.Context is already cancelled during cleanup.
	ctx := context.Background()
	conn, err := pgx.Connect(ctx, getDatabaseURL(db.t, "postgres"))
	require.NoError(db.t, err, "tests need the PostgreSQL server of DATABASE_URL")
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement, args...)
	require.NoError(db.t, err)
}

func getDatabaseURL(t testing.TB, name string) string {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "DATABASE_URL must be a postgres:// URL")
	databaseURL.Path = "/" + name
	return databaseURL.String()
}
