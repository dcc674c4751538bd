package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGenerateRandomCodeKeepsLeadingZeros(t *testing.T) {
	for range 200 {
		code, err := generateRandomCode("")

		require.NoError(t, err)
		assert.Regexp(t, `^\d{6}$`, code)
	}
}
