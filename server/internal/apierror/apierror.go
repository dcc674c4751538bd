// Package apierror defines the errors that clients see.
package apierror

import (
	"fmt"
	"net/http"
	"time"

	"timepoint/server/api"
)

// Error is an HTTP status with the contract's code and message.
type Error struct {
	Status     int
	Code       api.ErrorCode
	Message    string
	RetryAfter time.Duration
}

// ErrUnauthorized means that the request has no live session.
var ErrUnauthorized = New(http.StatusUnauthorized, api.ErrorCodeUnauthorized, "the bearer token is missing, invalid, revoked or expired")

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an Error with a formatted message.
func New(status int, code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewInvalidRequest returns a 400 for a malformed request.
func NewInvalidRequest(format string, args ...any) *Error {
	return New(http.StatusBadRequest, api.ErrorCodeInvalidRequest, format, args...)
}

// NewRateLimited returns a 429. limitName describes what was counted.
func NewRateLimited(limitName string, retryAfter time.Duration) *Error {
	err := New(http.StatusTooManyRequests, api.ErrorCodeRateLimited, "too many %s", limitName)
	err.RetryAfter = retryAfter
	return err
}

// NewUnavailable returns a 503.
func NewUnavailable(message string) *Error {
	return &Error{Status: http.StatusServiceUnavailable, Code: api.ErrorCodeServiceUnavailable, Message: message}
}
