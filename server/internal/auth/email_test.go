package auth

import (
	"net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"timepoint/server/internal/testkit/property"
)

func TestNormalizeEmailTrimsAndLowerCases(t *testing.T) {
	email, err := normalizeEmail("  Ada.O'Neil+Bus@Example.COM\n")

	require.NoError(t, err)
	assert.Equal(t, "ada.o'neil+bus@example.com", email)
}

func TestNormalizeEmailRefusesAllButABareAddress(t *testing.T) {
	for _, input := range []string{
		"", "ada", "ada@", "@example.com", "ada@example", "ada@example.com.", "a..b@example.com",
		"Ada <ada@example.com>", "<ada@example.com>", `"ada"@example.com`, "ada(x)@example.com", "ada@[192.0.2.1]",
		"ada@example.com,bob@example.com", "ada@example.com\r\nBcc: bob@example.com", "ada\x00@example.com",
		"=?utf-8?q?ada?=@example.com", "äda@example.com", "\u212Aim@example.com", strings.Repeat("a", 243) + "@example.com",
	} {
		_, err := normalizeEmail(input)

		assert.ErrorIs(t, err, errInvalidEmail, "input %q", input)
	}
}

func TestNormalizedEmailIsTheAddressThatMailIsSentTo(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		input := rapid.StringMatching(` ?[a-cA-C+'.<"(]{1,4}@[a-cA-C-]{1,2}\.[a-c>]{2}`).Draw(t, "input")
		email, err := normalizeEmail(input)
		if err != nil {
			t.Skip("refused")
		}

		parsed, err := mail.ParseAddress(email)

		require.NoError(t, err)
		assert.Equal(t, mail.Address{Address: email}, *parsed)
	})
}
