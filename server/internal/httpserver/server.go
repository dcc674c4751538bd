// Package httpserver configures Fiber, and holds the request handling that all features share.
package httpserver

import (
	"context"
	"log/slog"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/helmet"
	"github.com/gofiber/fiber/v2/middleware/recover"
)

const (
	// handlerTimeout is below the app's 15 s, so that the app receives the 503.
	handlerTimeout = 12 * time.Second
	readTimeout    = 30 * time.Second
	writeTimeout   = 30 * time.Second
	idleTimeout    = 2 * time.Minute
	maxHeaderBytes = 8 << 10

	contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

// New returns a Fiber app with the shared middleware and no routes.
func New(trustedProxies []netip.Prefix, log *slog.Logger) *fiber.App {
	app := fiber.New(fiber.Config{
		DisableStartupMessage: true,
		Immutable:             true,
		ErrorHandler:          sendError,
		JSONEncoder:           EncodeJSON,
		ReadTimeout:           readTimeout,
		WriteTimeout:          writeTimeout,
		IdleTimeout:           idleTimeout,
		ReadBufferSize:        maxHeaderBytes,
		// Handlers read bodies with ReadBody, which enforces each route's limit.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
	})
	app.Use(
		logRequests(log),
		recover.New(recover.Config{EnableStackTrace: true}),
		helmet.New(helmet.Config{ContentSecurityPolicy: contentSecurityPolicy}),
		disableCaching,
		drainBody,
		refuseEncodedBody,
		resolveClientAddress(trustedProxies),
		StartTimeout,
	)
	return app
}

// StartTimeout gives the following handlers a new handlerTimeout in c.UserContext.
func StartTimeout(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(context.Background(), handlerTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	return c.Next()
}

func disableCaching(c *fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Next()
}

// logRequests logs the route pattern and never the URL, which holds search text.
func logRequests(log *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		start := time.Now()
		handlerErr := c.Next()
		if handlerErr != nil {
			if err := sendError(c, handlerErr); err != nil {
				return err
			}
		}
		status := c.Response().StatusCode()
		attributes := []any{"method", c.Method(), "route", c.Route().Path, "status", status, "duration", time.Since(start)}
		if status >= fiber.StatusInternalServerError {
			log.Error("request failed", append(attributes, "error", handlerErr)...)
		} else {
			log.Info("request", attributes...)
		}
		return nil
	}
}
