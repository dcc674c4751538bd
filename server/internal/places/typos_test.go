package places

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"timepoint/server/internal/testkit/property"
)

func TestSingleEditsOfATypoIncludeTheWord(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		word := rapid.StringMatching(`[a-z]{4,12}`).Draw(t, "word")
		index := rapid.IntRange(0, len(word)-2).Draw(t, "index")
		letter := rapid.StringMatching(`[a-z]`).Draw(t, "letter")
		head, tail := word[:index], word[index:]
		typos := []string{head + tail[1:], head + letter + tail, head + letter + tail[1:], head + tail[1:2] + tail[:1] + tail[2:]}
		typo := rapid.SampledFrom(typos).Filter(func(typo string) bool { return typo != word }).Draw(t, "typo")

		assert.Contains(t, listSingleEdits(typo), word)
	})
}
