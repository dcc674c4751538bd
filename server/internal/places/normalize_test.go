package places

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"timepoint/server/internal/testkit/property"
)

func TestNormalizeName(t *testing.T) {
	for name, expected := range map[string]string{
		"Zürich":                "zurich",
		"  St. John’s–Wood ":    "st johns wood",
		"Łódź Tromsø Đà Gießen": "lodz tromso da giessen",
		"İSTANBUL Diyarbakır":   "istanbul diyarbakir",
		"Ｔｏｋｙｏ":                 "tokyo",
		"Βόλος ΒΌΛΟΣ":           "βολοσ βολοσ",
		"Орёл":                  "орел",
		"เชียงใหม่":             "เชียงใหม่",
		"दिल्ली":                "दिल्ली",
		"ぎふ":                    "き\u3099ふ",
		`100%_'"\:*&|!`:         "100",
	} {
		assert.Equal(t, expected, NormalizeName(name), name)
	}
}

func TestNormalizeNameIsIdempotent(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		normalized := NormalizeName(rapid.String().Draw(t, "name"))

		assert.Equal(t, normalized, NormalizeName(normalized))
	})
}

func TestWordsHoldNoQuerySyntaxOrMarks(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		words := listSearchableWords(rapid.String().Draw(t, "text"))

		assert.False(t, strings.ContainsAny(strings.Join(words, ""), "'\\ \x00:&|!()"+wholeWordMark+localityMark))
	})
}
