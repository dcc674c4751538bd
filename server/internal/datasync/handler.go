package datasync

import (
	"slices"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/compress"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
	"timepoint/server/internal/auth"
	"timepoint/server/internal/httpserver"
)

// These limits bound a replica's memory.
const (
	maxConcurrentSyncs = 8
	bodyBudgetBytes    = 24 << 20
	// unbudgetedBodyBytes keeps small pushes from waiting behind slow, large uploads.
	unbudgetedBodyBytes = 64 << 10
)

type bodyKey struct{}

type handler struct {
	service    *Service
	bodyBudget httpserver.Budget
}

// RegisterRoutes adds the pull and push routes.
func RegisterRoutes(router fiber.Router, service *Service, requireSession fiber.Handler) {
	h := handler{service: service, bodyBudget: httpserver.NewBudget(bodyBudgetBytes)}
	limitSyncs, compressResponse := httpserver.LimitConcurrency(maxConcurrentSyncs), compress.New()
	router.Get("/sync", requireSession, limitSyncs, compressResponse, h.pull)
	// The timeout restarts after the upload, whose duration depends on the client's network.
	router.Post("/sync", requireSession, h.reserveBody, readBody, httpserver.StartTimeout, limitSyncs, compressResponse, h.push)
}

func (h handler) reserveBody(c *fiber.Ctx) error {
	size, err := httpserver.GetBodySize(c, maxPushBytes)
	if err != nil {
		return err
	}
	if size <= unbudgetedBodyBytes {
		return c.Next()
	}
	return h.bodyBudget.Hold(c, int64(size), c.Next)
}

func readBody(c *fiber.Ctx) error {
	body, err := httpserver.ReadBody(c, maxPushBytes)
	if err != nil {
		return err
	}
	c.Locals(bodyKey{}, body)
	// The body must not outlive its reservation while a slow client reads the response.
	defer c.Locals(bodyKey{}, nil)
	return c.Next()
}

func (h handler) pull(c *fiber.Ctx) error {
	response, err := h.service.pull(c.UserContext(), auth.GetSession(c).AccountID, c.Query("since"))
	if err != nil {
		return err
	}
	return c.JSON(response)
}

func (h handler) push(c *fiber.Ctx) error {
	request, err := decodePushRequest(c.Locals(bodyKey{}).([]byte))
	if err != nil {
		return err
	}
	response, err := h.service.push(c.UserContext(), auth.GetSession(c).AccountID, request)
	if err != nil {
		return err
	}
	return c.JSON(response)
}

func decodePushRequest(body []byte) (api.PushRequest, error) {
	// The decoder discards what exceeds an array. A slice would allocate for millions of tiny elements.
	var request struct {
		Since   string                                `json:"since"`
		Records *[maxPushRecords + 1]api.PushedRecord `json:"records"`
	}
	if err := httpserver.DecodeJSON(body, &request); err != nil {
		return api.PushRequest{}, err
	}
	if request.Records == nil {
		return api.PushRequest{}, apierror.NewInvalidRequest("records is required")
	}
	recordCount := slices.IndexFunc(request.Records[:], func(raw api.PushedRecord) bool { return raw == nil })
	if recordCount < 0 {
		return api.PushRequest{}, apierror.New(fiber.StatusRequestEntityTooLarge, api.ErrorCodeTooManyRecords, "records has more than %d elements", maxPushRecords)
	}
	return api.PushRequest{Since: request.Since, Records: request.Records[:recordCount]}, nil
}
