package auth

import (
	"net/http"
	"regexp"
	"strings"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
)

const (
	maxEmailLength = 254
	// encodedWordPrefix starts an RFC 2047 encoded word. Some mail servers decode one in an address, and so
	// deliver =?utf-8?q?ada?=@example.com to ada@example.com.
	encodedWordPrefix = "=?"
)

const (
	atomPattern  = "[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+"
	labelPattern = "[A-Za-z0-9](?:[A-Za-z0-9-]*[A-Za-z0-9])?"
)

// bareAddressPattern excludes display names, comments, quoting and address literals. Each would give one
// mailbox many spellings, and so many rate limits.
var bareAddressPattern = regexp.MustCompile(`^` + atomPattern + `(?:\.` + atomPattern + `)*@` + labelPattern + `(?:\.` + labelPattern + `)+$`)

var errInvalidEmail = apierror.New(http.StatusBadRequest, api.ErrorCodeInvalidEmail, "email must be a bare ASCII address of at most %d characters", maxEmailLength)

// normalizeEmail trims, validates and lower-cases an address.
func normalizeEmail(input string) (string, error) {
	email := strings.TrimSpace(input)
	if len(email) > maxEmailLength || !bareAddressPattern.MatchString(email) || strings.Contains(email, encodedWordPrefix) {
		return "", errInvalidEmail
	}
	return strings.ToLower(email), nil
}
