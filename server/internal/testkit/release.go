package testkit

import (
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// Release is the release binary, with a new database and an SMTP server.
type Release struct {
	Path     string
	Database Database
	SMTP     *SMTPServer

	t testing.TB
}

// Process is a running `timepoint-server serve`. Its embedded Client is signed out.
type Process struct {
	*Client
	PID int
	// Stop sends SIGTERM and waits for the exit. The end of the test calls it too.
	Stop func() error
}

// BuildRelease compiles the binary as a release does.
func BuildRelease(t testing.TB) Release {
	path := filepath.Join(t.TempDir(), "timepoint-server")
	build := exec.Command("go", "build", "-o", path, "timepoint/server/cmd/timepoint-server")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	output, err := build.CombinedOutput()
	require.NoError(t, err, "%s", output)
	return Release{Path: path, Database: CreateDatabase(t), SMTP: StartSMTPServer(t, SMTPOptions{}), t: t}
}

// NewCommand returns an invocation of the binary with valid settings, apart from PORT.
func (r Release) NewCommand(args ...string) *exec.Cmd {
	smtp := r.SMTP.Settings
	command := exec.Command(r.Path, args...)
	command.Env = append(os.Environ(),
		"DATABASE_URL="+r.Database.URL, "JWT_SECRET="+Secret,
		"SMTP_HOST="+smtp.Host, "SMTP_PORT="+strconv.Itoa(smtp.Port), "SMTP_FROM="+smtp.From, "SMTP_TLS="+smtp.TLS,
		"SMTP_USERNAME=", "SMTP_PASSWORD=",
	)
	return command
}

// Serve starts the server with further NAME=value settings, and waits until it answers.
func (r Release) Serve(settings ...string) Process {
	port := FindFreePort(r.t)
	command := r.NewCommand("serve")
	command.Env = append(append(command.Env, "PORT="+strconv.Itoa(port)), settings...)
	require.NoError(r.t, command.Start())

	process := Process{Client: NewClient(r.t, fmt.Sprintf("http://127.0.0.1:%d", port), r.SMTP), PID: command.Process.Pid}
	process.Stop = sync.OnceValue(func() error {
		process.http.CloseIdleConnections()
		if err := command.Process.Signal(syscall.SIGTERM); err != nil {
			return err
		}
		return command.Wait()
	})
	r.t.Cleanup(func() { require.NoError(r.t, process.Stop()) })
	WaitUntil(r.t, process.IsHealthy)
	return process
}
