package httpserver

import (
	"errors"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
	"timepoint/server/internal/database"
)

var codesByStatus = map[int]api.ErrorCode{
	fiber.StatusNotFound:         api.ErrorCodeNotFound,
	fiber.StatusMethodNotAllowed: api.ErrorCodeMethodNotAllowed,
	fiber.StatusRequestTimeout:   api.ErrorCodeRequestTimeout,
	fiber.StatusUpgradeRequired:  api.ErrorCodeUpgradeRequired,
}

// SetErrorStatus sets the response's status and headers for err, and returns what the client may see of it.
func SetErrorStatus(c *fiber.Ctx, err error) *apierror.Error {
	apiErr := toAPIError(err)
	c.Status(apiErr.Status)
	if apiErr.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(apiErr.RetryAfter.Seconds()))))
	}
	return apiErr
}

func sendError(c *fiber.Ctx, err error) error {
	apiErr := SetErrorStatus(c, err)
	return c.JSON(api.Error{Code: apiErr.Code, Message: apiErr.Message})
}

func toAPIError(err error) *apierror.Error {
	if apiErr, ok := errors.AsType[*apierror.Error](err); ok {
		return apiErr
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok && fiberErr.Code < fiber.StatusInternalServerError {
		code, isKnown := codesByStatus[fiberErr.Code]
		if !isKnown {
			code = api.ErrorCodeInvalidRequest
		}
		return apierror.New(fiberErr.Code, code, "%s", fiberErr.Message)
	}
	if database.IsUnavailable(err) {
		return apierror.NewUnavailable("the database is unavailable or the server is overloaded")
	}
	return apierror.New(fiber.StatusInternalServerError, api.ErrorCodeInternalError, "internal error")
}
