package datasync

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"timepoint/server/internal/testkit/property"
)

var (
	epoch         = uuid.MustParse(stopID)
	purgedAccount = accountState{SyncEpoch: epoch, LastVersion: 100, PurgedVersion: 50}
)

func TestResolveCursor(t *testing.T) {
	for _, test := range []struct {
		name     string
		cursor   cursor
		expected error
	}{
		{"at the last version", cursor{epoch, 100, 0}, nil},
		{"at the purged version", cursor{epoch, 50, 0}, nil},
		{"below the purged version", cursor{epoch, 49, 0}, errCursorExpired},
		{"full pull begun after the purge", cursor{epoch, 10, 50}, nil},
		{"full pull begun before the purge", cursor{epoch, 10, 49}, errCursorExpired},
		{"ahead of the account", cursor{epoch, 101, 0}, errCursorInvalid},
		{"full pull ahead of the account", cursor{epoch, 10, 101}, errCursorInvalid},
		{"negative", cursor{epoch, -1, 100}, errCursorInvalid},
		{"another epoch and also expired", cursor{uuid.Nil, 1, 0}, errCursorInvalid},
	} {
		t.Run(test.name, func(t *testing.T) {
			_, err := resolveCursor(test.cursor.encode(), purgedAccount)

			assert.Equal(t, test.expected, err)
		})
	}
}

func TestCursorSurvivesEncoding(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		original := cursor{epoch, rapid.Int64Range(0, 1<<62).Draw(t, "version"), rapid.Int64Range(0, 1<<62).Draw(t, "start")}

		resolved, err := resolveCursor(original.encode(), accountState{SyncEpoch: epoch, LastVersion: 1 << 62})

		require.NoError(t, err)
		assert.Equal(t, original, resolved)
	})
}

func TestCursorWithInsertedTextIsInvalid(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		valid := cursor{epoch, 100, 0}.encode()
		index := rapid.IntRange(0, len(valid)).Draw(t, "index")
		inserted := rapid.StringN(1, 8, -1).Draw(t, "inserted")

		_, err := resolveCursor(valid[:index]+inserted+valid[index:], purgedAccount)

		assert.ErrorIs(t, err, errCursorInvalid)
	})
}
