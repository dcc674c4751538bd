package main

import (
	"os"
	"path/filepath"
	"runtime"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

const email = "ada@example.com"

func writeFile(t *testing.T, name string, content []byte) string {
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}

// The subtests share one build and one database.
func TestReleaseBinary(t *testing.T) {
	release := testkit.BuildRelease(t)

	t.Run("signs in by SMTP and syncs between two clients on a new database", func(t *testing.T) {
		server := release.Serve()
		stops := testkit.NewStops(1, 3, "Library")

		server.SignIn(email).Push("", stops...)

		assert.Equal(t, stops, server.SignIn(email).Pull("").Records)
	})

	t.Run("finds imported places", func(t *testing.T) {
		dump := writeFile(t, "dump.txt", []byte("7\tÄlderwick\t\t\t47.5\t8.25\tP\tPPL\tCH\t\t\t\t\t\t100\t\t\t\t\n"))

		output, err := release.NewCommand("import-places", dump).Output()

		require.NoError(t, err)
		assert.Contains(t, string(output), "Imported 1 places")
		assert.Equal(t, []api.Place{{Name: "Älderwick", Lat: 47.5, Lng: 8.25, Locality: "Switzerland"}}, release.Serve().SearchPlaces("alder"))
	})

	t.Run("exits cleanly on SIGTERM", func(t *testing.T) {
		assert.NoError(t, release.Serve().Stop())
	})

	t.Run("refuses the published secret", func(t *testing.T) {
		command := release.NewCommand("serve")
		command.Env = append(command.Env, "JWT_SECRET=development-only-secret-do-not-use-in-production")

		output, _ := command.CombinedOutput()

		assert.Equal(t, 1, command.ProcessState.ExitCode())
		assert.Contains(t, string(output), "JWT_SECRET")
	})

	t.Run("prints usage for an unknown command", func(t *testing.T) {
		command := release.NewCommand("start")

		output, _ := command.CombinedOutput()

		assert.Equal(t, 2, command.ProcessState.ExitCode())
		assert.Contains(t, string(output), "Usage: timepoint-server")
	})

	t.Run("contains no stand-ins", func(t *testing.T) {
		binary, err := os.ReadFile(release.Path)
		require.NoError(t, err)

		for _, text := range []string{"@example.test", "Alderwick", "Sign-in code for"} {
			assert.NotContains(t, string(binary), text)
		}
	})

	for _, mode := range []string{"starttls", "tls"} {
		t.Run("sends authenticated mail with SMTP_TLS="+mode, func(t *testing.T) {
			if runtime.GOOS != "linux" {
				t.Skip("SSL_CERT_FILE adds a trusted certificate only on Linux")
			}
			tlsConfig, certificate := testkit.NewTLSConfig()
			smtp := testkit.StartSMTPServer(t, testkit.SMTPOptions{TLSConfig: tlsConfig, IsImplicitTLS: mode == "tls", Password: "secret"})
			server := release.Serve(
				"SMTP_TLS="+mode, "SMTP_PORT="+strconv.Itoa(smtp.Settings.Port), "SMTP_USERNAME=timepoint", "SMTP_PASSWORD=secret",
				"SSL_CERT_FILE="+writeFile(t, "certificate.pem", certificate),
			)

			server.RequestCode(email)

			assert.Regexp(t, `^\d{6}$`, smtp.GetCode(email))
		})
	}
}
