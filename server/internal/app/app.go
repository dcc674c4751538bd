// Package app assembles the features into a server. Each entry point injects its own Options.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"time"

	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/errgroup"

	"timepoint/server/api"
	"timepoint/server/internal/auth"
	"timepoint/server/internal/config"
	"timepoint/server/internal/database"
	"timepoint/server/internal/datasync"
	"timepoint/server/internal/httpserver"
	"timepoint/server/internal/jobs"
	"timepoint/server/internal/places"
)

const shutdownTimeout = 20 * time.Second

// Options holds a server's settings and dependencies.
type Options struct {
	Settings   config.Server
	Database   *database.Database
	Mailer     auth.Mailer
	Log        *slog.Logger
	AuthPolicy auth.Policy
	QuotaBytes int64
	Now        func() time.Time
	// Middleware runs before every route.
	Middleware []fiber.Handler
}

// NewOptions returns the production options.
func NewOptions(settings config.Server, db *database.Database, mailer auth.Mailer, log *slog.Logger) Options {
	return Options{
		Settings:   settings,
		Database:   db,
		Mailer:     mailer,
		Log:        log,
		AuthPolicy: auth.NewPolicy(),
		QuotaBytes: datasync.DefaultQuotaBytes,
		Now:        time.Now,
	}
}

// App is one replica of the server.
type App struct {
	options     Options
	authService *auth.Service
	syncService *datasync.Service
}

// New returns an App.
func New(options Options) *App {
	orm := options.Database.ORM
	return &App{
		options:     options,
		authService: auth.NewService(orm, options.Mailer, options.Settings.JWTSecret, options.AuthPolicy, options.Now),
		syncService: datasync.NewService(orm, options.QuotaBytes, options.Now),
	}
}

// ListJobs returns the periodic jobs that Serve schedules.
func (a *App) ListJobs() []jobs.Job {
	return []jobs.Job{
		{Name: "expire codes and sessions", Schedule: "*/10 * * * *", Run: a.authService.DeleteExpired},
		{Name: "purge tombstones", Schedule: "17 3 * * *", Run: a.syncService.PurgeExpired},
	}
}

// ListenAndServe calls Serve with the configured port, on every interface.
func (a *App) ListenAndServe(ctx context.Context) error {
	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", a.options.Settings.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve answers requests and runs the jobs until ctx is cancelled, then finishes the running requests.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer listener.Close()
	log := a.options.Log
	group, ctx := errgroup.WithContext(ctx)
	notifications, err := a.options.Database.StartListener(ctx, log, datasync.ChangedChannel, auth.SessionRevokedChannel)
	if err != nil {
		return fmt.Errorf("listen for notifications: %w", err)
	}
	events := datasync.NewEvents(a.syncService, a.authService, notifications)
	router := a.buildRouter(events)

	log.Info("listening", "address", listener.Addr().String())
	group.Go(func() error { return router.Listener(listener) })
	group.Go(func() error { return jobs.Run(ctx, log, a.ListJobs()...) })
	group.Go(func() error {
		<-ctx.Done()
		// Shutdown does not close a listener that the router has yet to start on.
		defer listener.Close()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return errors.Join(router.ShutdownWithContext(shutdownCtx), events.Wait(shutdownCtx))
	})
	return group.Wait()
}

func (a *App) buildRouter(events *datasync.Events) *fiber.App {
	settings, log := a.options.Settings, a.options.Log
	router := httpserver.New(settings.TrustedProxies, log)
	for _, middleware := range a.options.Middleware {
		router.Use(middleware)
	}
	requireSession := auth.RequireSession(a.authService)
	router.Get("/healthz", a.checkHealth)
	auth.RegisterRoutes(router, a.authService, log)
	datasync.RegisterRoutes(router, a.syncService, requireSession)
	events.RegisterRoutes(router, requireSession)
	places.RegisterRoutes(router, places.NewService(a.options.Database.ORM), settings.PlacesRateLimit)
	return router
}

func (a *App) checkHealth(c *fiber.Ctx) error {
	if err := a.options.Database.Ping(c.UserContext()); err != nil {
		return err
	}
	return c.JSON(api.Health{Status: api.HealthStatusOk})
}
