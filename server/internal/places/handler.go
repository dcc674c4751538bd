package places

import (
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/limiter"

	"timepoint/server/internal/apierror"
	"timepoint/server/internal/httpserver"
)

// maxConcurrentSearches keeps searches, which need no sign-in, from taking every database connection.
const maxConcurrentSearches = 6

// RegisterRoutes adds the search route, allowing each client address searchesPerMinute on this replica.
func RegisterRoutes(router fiber.Router, service *Service, searchesPerMinute int) {
	limitSearches := limiter.New(limiter.Config{
		Max:          searchesPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: httpserver.GetClientAddress,
		LimitReached: func(*fiber.Ctx) error {
			// The limiter has already set Retry-After.
			return apierror.NewRateLimited("searches from this IP address", 0)
		},
	})
	router.Get("/places", limitSearches, httpserver.LimitConcurrency(maxConcurrentSearches), func(c *fiber.Ctx) error {
		results, err := service.Search(c.UserContext(), c.Query("q"))
		if err != nil {
			return err
		}
		return c.JSON(results)
	})
}
