package httpserver

import (
	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/semaphore"

	"timepoint/server/internal/apierror"
)

// Budget is a weighted semaphore that requests share. They wait in FIFO order, until their timeout.
type Budget struct {
	units *semaphore.Weighted
}

// NewBudget returns a Budget of unitCount units.
func NewBudget(unitCount int64) Budget {
	return Budget{units: semaphore.NewWeighted(unitCount)}
}

// Hold runs action while holding unitCount units, or returns a 503 if the request times out first.
func (b Budget) Hold(c *fiber.Ctx, unitCount int64, action func() error) error {
	if b.units.Acquire(c.UserContext(), unitCount) != nil {
		return apierror.NewUnavailable("the server is overloaded")
	}
	defer b.units.Release(unitCount)
	return action()
}

// LimitConcurrency returns middleware that runs at most maxRequests requests at a time.
func LimitConcurrency(maxRequests int64) fiber.Handler {
	slots := NewBudget(maxRequests)
	return func(c *fiber.Ctx) error { return slots.Hold(c, 1, c.Next) }
}
