package httpserver

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"os"
	"strings"

	"github.com/gofiber/fiber/v2"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
)

const (
	// SmallBodyBytes limits every body but a push.
	SmallBodyBytes = 4 << 10
	maxDrainBytes  = 64 << 20
)

// GetBodySize returns the declared size of the body, or maxBytes for a chunked body. It returns a 413
// if the declared size exceeds maxBytes.
func GetBodySize(c *fiber.Ctx, maxBytes int) (int, error) {
	const chunkedLength = -1
	length := c.Request().Header.ContentLength()
	switch {
	case length > maxBytes:
		return 0, newPayloadTooLarge(maxBytes)
	case length == chunkedLength:
		return maxBytes, nil
	default:
		return max(length, 0), nil
	}
}

// ReadBody reads a body of at most maxBytes. Unlike c.Body, it is bounded and never decompresses.
func ReadBody(c *fiber.Ctx, maxBytes int) ([]byte, error) {
	size, err := GetBodySize(c, maxBytes)
	stream := c.Request().BodyStream()
	if err != nil || stream == nil {
		return nil, err
	}
	body := bytes.NewBuffer(make([]byte, 0, size+bytes.MinRead))
	_, err = body.ReadFrom(io.LimitReader(stream, int64(maxBytes)+1))
	switch {
	case errors.Is(err, os.ErrDeadlineExceeded):
		return nil, fiber.ErrRequestTimeout
	case err != nil || body.Len() < c.Request().Header.ContentLength():
		return nil, apierror.NewInvalidRequest("the request body is incomplete")
	case body.Len() > maxBytes:
		return nil, newPayloadTooLarge(maxBytes)
	}
	return body.Bytes(), nil
}

// ReadJSON decodes a body of at most SmallBodyBytes into target.
func ReadJSON(c *fiber.Ctx, target any) error {
	body, err := ReadBody(c, SmallBodyBytes)
	if err != nil {
		return err
	}
	return DecodeJSON(body, target)
}

// DecodeJSON decodes a JSON object into target, or returns a 400 that names the cause.
func DecodeJSON(body []byte, target any) error {
	err := json.Unmarshal(body, target)
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		if typeErr.Field == "" {
			return apierror.NewInvalidRequest("the request body must be a JSON object, got %s", typeErr.Value)
		}
		return apierror.NewInvalidRequest("%s has the wrong type: %s", typeErr.Field, typeErr.Value)
	}
	if err != nil {
		return apierror.NewInvalidRequest("the request body is not valid JSON: %v", err)
	}
	return nil
}

func newPayloadTooLarge(maxBytes int) error {
	return apierror.New(fiber.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge, "the request body exceeds %d bytes", maxBytes)
}

func refuseEncodedBody(c *fiber.Ctx) error {
	encoding := c.Get(fiber.HeaderContentEncoding)
	if encoding != "" && !strings.EqualFold(encoding, "identity") {
		return apierror.New(fiber.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedEncoding, "Content-Encoding is not supported; send the body uncompressed")
	}
	return c.Next()
}

// drainBody discards the unread part of a refused body. Otherwise a client that is still sending
// sees a connection reset instead of the error response.
func drainBody(c *fiber.Ctx) error {
	handlerErr := c.Next()
	if stream := c.Request().BodyStream(); stream != nil {
		if _, err := io.CopyN(io.Discard, stream, maxDrainBytes); !errors.Is(err, io.EOF) {
			c.Response().SetConnectionClose()
		}
	}
	return handlerErr
}
