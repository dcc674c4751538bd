// Command dev runs the server for development: it prints sign-in codes instead of mailing them, accepts
// test logins, loads sample places, and allows requests from the browser preview.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net/url"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"

	"timepoint/server/internal/app"
	"timepoint/server/internal/config"
	"timepoint/server/internal/database"
	"timepoint/server/internal/places"
)

// repositoryRoot is relative to server/, the working directory under `go -C server run ./dev`.
const repositoryRoot = ".."

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop)
	if err := runServer(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "The server cannot run:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	environment, err := mergeEnvironment(env.ToMap(os.Environ()), repositoryRoot)
	if err != nil {
		return err
	}
	settings, err := config.LoadServer(environment)
	if err != nil {
		return err
	}
	if err := createDatabaseIfMissing(ctx, settings.DatabaseURL); err != nil {
		return err
	}
	log := slog.New(slog.NewTextHandler(os.Stderr, nil))
	db, err := database.OpenAndMigrate(ctx, settings.DatabaseURL, log)
	if err != nil {
		return err
	}
	defer db.Close()
	if _, err := places.Import(ctx, db, places.NewSource(listSamplePlaces()...)); err != nil {
		return fmt.Errorf("load sample places: %w", err)
	}

	options := app.NewOptions(settings, db, consoleMailer{}, log)
	addStandIns(&options)
	fmt.Printf("Test logins: any address that ends in %s, with the code %s\n", testLoginSuffix, testLoginCode)
	return app.New(options).ListenAndServe(ctx)
}

func addStandIns(options *app.Options) {
	options.AuthPolicy = allowTestLogins(options.AuthPolicy)
	options.Middleware = append(options.Middleware, cors.New(cors.Config{
		AllowOriginsFunc: isLocalOrigin,
		ExposeHeaders:    fiber.HeaderRetryAfter,
	}))
}

func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	return err == nil && slices.Contains([]string{"localhost", "127.0.0.1", "::1"}, parsed.Hostname())
}
