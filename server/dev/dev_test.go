package main

import (
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/places"
	"timepoint/server/internal/testkit"
)

func TestEnvironmentOverridesDotEnvWhichOverridesTheExample(t *testing.T) {
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, ".env.example"), []byte("A=example\nB=example\nC=example\n"), 0o600))
	require.NoError(t, os.WriteFile(filepath.Join(directory, ".env"), []byte("A=dotenv\nB=dotenv\n"), 0o600))

	merged, err := mergeEnvironment(map[string]string{"A": "environment"}, directory)

	require.NoError(t, err)
	assert.Equal(t, map[string]string{"A": "environment", "B": "dotenv", "C": "example"}, merged)
}

func TestMissingDatabaseIsCreated(t *testing.T) {
	db := testkit.ReserveDatabase(t)

	require.NoError(t, createDatabaseIfMissing(t.Context(), db.URL))

	assert.NoError(t, db.Open().Ping(t.Context()))
}

func TestStoppedPostgreSQLIsExplained(t *testing.T) {
	err := createDatabaseIfMissing(t.Context(), fmt.Sprintf("postgres://127.0.0.1:%d/timepoint", testkit.FindFreePort(t)))

	assert.ErrorContains(t, err, "PostgreSQL does not answer at 127.0.0.1")
}

func TestTestLoginWorksBeyondTheProductionQuota(t *testing.T) {
	server := testkit.StartServer(t, addStandIns)
	for range 7 {
		server.RequestCode("rider@example.test")

		assert.Equal(t, http.StatusOK, server.VerifyCode("rider@example.test", "123456").Status)
	}
}

func TestOnlyLocalOriginsAreAllowed(t *testing.T) {
	server := testkit.StartServer(t, addStandIns)
	for origin, expected := range map[string]string{
		"http://localhost:8081":        "http://localhost:8081",
		"http://127.0.0.1:49152":       "http://127.0.0.1:49152",
		"http://localhost.example.com": "",
	} {
		preflight := server.WithHeader("Origin", origin).WithHeader("Access-Control-Request-Method", "POST").Send(http.MethodOptions, "/sync", nil)

		assert.Equal(t, expected, preflight.Header.Get("Access-Control-Allow-Origin"))
	}
}

func TestEverySamplePlaceIsFoundByItsName(t *testing.T) {
	server := testkit.StartServer(t)
	_, err := places.Import(t.Context(), server.Pool, places.NewSource(listSamplePlaces()...))
	require.NoError(t, err)

	for _, sample := range listSamplePlaces() {
		assert.Equal(t, sample.Name, server.SearchPlaces(sample.Name)[0].Name)
	}
}
