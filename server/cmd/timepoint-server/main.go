// Command timepoint-server runs and maintains the Timepoint API.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"timepoint/server/internal/app"
	"timepoint/server/internal/config"
	"timepoint/server/internal/database"
	"timepoint/server/internal/datasync"
	"timepoint/server/internal/mail"
)

const usage = `Usage: timepoint-server COMMAND

Commands:
  serve               Apply pending migrations, then serve the API
  migrate             Apply pending migrations
  import-places FILE  Load a GeoNames dump (.zip, .txt) or an OpenStreetMap extract (.osm.pbf)
  finish-restore      Invalidate all sessions and sync cursors, after restoring a backup

Settings come from the environment. Every command needs DATABASE_URL.
`

var errUsage = errors.New("unknown command or wrong arguments")

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// Restoring the default handlers lets a second signal end a slow shutdown.
	context.AfterFunc(ctx, stop)

	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if errors.Is(err, errUsage) {
		fmt.Fprint(os.Stderr, usage)
		os.Exit(2)
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "timepoint-server:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, log *slog.Logger) error {
	isCommand := func(name string, argumentCount int) bool { return len(args) == argumentCount+1 && args[0] == name }
	switch {
	case isCommand("serve", 0):
		return serve(ctx, environment, log)
	case isCommand("migrate", 0):
		return runWithDatabase(ctx, environment, log, func(*database.Database) error { return nil })
	case isCommand("import-places", 1):
		return runWithDatabase(ctx, environment, log, func(db *database.Database) error { return importPlaces(ctx, db, args[1]) })
	case isCommand("finish-restore", 0):
		return runWithDatabase(ctx, environment, log, func(db *database.Database) error { return datasync.ResetAfterRestore(ctx, db.ORM) })
	case isCommand("help", 0), isCommand("--help", 0), isCommand("-h", 0):
		fmt.Print(usage)
		return nil
	default:
		return errUsage
	}
}

func serve(ctx context.Context, environment map[string]string, log *slog.Logger) error {
	settings, err := config.LoadRelease(environment)
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	return runWithDatabase(ctx, environment, log, func(db *database.Database) error {
		return app.New(app.NewOptions(settings.Server, db, mailer, log)).ListenAndServe(ctx)
	})
}

// runWithDatabase opens and migrates DATABASE_URL, and closes it after action.
func runWithDatabase(ctx context.Context, environment map[string]string, log *slog.Logger, action func(*database.Database) error) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.OpenAndMigrate(ctx, settings.DatabaseURL, log)
	if err != nil {
		return err
	}
	defer db.Close()
	return action(db)
}
