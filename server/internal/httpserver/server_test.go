package httpserver

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestUnexpectedFailureHidesItsCause(t *testing.T) {
	for name, handler := range map[string]fiber.Handler{
		"error": func(*fiber.Ctx) error { return errors.New("private detail") },
		"panic": func(*fiber.Ctx) error { panic("private detail") },
	} {
		t.Run(name, func(t *testing.T) {
			app := New(nil, slog.New(slog.DiscardHandler))
			app.Get("/", handler)

			response, err := app.Test(httptest.NewRequest(http.MethodGet, "/", nil), -1)

			require.NoError(t, err)
			body, err := io.ReadAll(response.Body)
			require.NoError(t, err)
			assert.Equal(t, http.StatusInternalServerError, response.StatusCode)
			assert.JSONEq(t, `{"code":"internal_error","message":"internal error"}`, string(body))
		})
	}
}

func TestRequestThatTimesOutWaitingForABudgetGetsA503(t *testing.T) {
	app, budget := New(nil, slog.New(slog.DiscardHandler)), NewBudget(10)
	app.Get("/", func(c *fiber.Ctx) error {
		return budget.Hold(c, 6, func() error {
			ctx, cancel := context.WithTimeout(c.UserContext(), time.Millisecond)
			defer cancel()
			c.SetUserContext(ctx)
			return budget.Hold(c, 6, func() error { return c.SendStatus(http.StatusOK) })
		})
	})

	response, err := app.Test(httptest.NewRequest(http.MethodGet, "/", nil), -1)

	require.NoError(t, err)
	assert.Equal(t, http.StatusServiceUnavailable, response.StatusCode)
}
