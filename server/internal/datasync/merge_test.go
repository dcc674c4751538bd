package datasync

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"timepoint/server/api"
	"timepoint/server/internal/testkit/property"
)

func buildRecord(deviceID string, second int, data string) record {
	updatedAt := fmt.Sprintf("2027-01-12T08:00:%02d.000Z", second)
	return record{Kind: kindStop, ID: stopID, UpdatedAt: updatedAt, DeviceID: deviceID, Data: []byte(data), SizeBytes: getSizeBytes([]byte(data))}
}

func buildEdit(t require.TestingT, stored, pushed record) edit {
	e := edit{stored: &stored, pushed: pushedRecord{record: pushed}}
	var err error
	e.conflict, err = e.buildConflict(time.Time{})
	require.NoError(t, err)
	return e
}

func TestConcurrentEditsMergeAlikeInEitherOrder(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		seconds := rapid.SliceOfNDistinct(rapid.IntRange(0, 59), 2, 2, rapid.ID).Draw(t, "seconds")
		data := rapid.SampledFrom([]string{`{"a":1}`, `{ "a": 1.0 }`, `{"a":2}`})
		phone := buildRecord("phone", seconds[0], data.Draw(t, "phoneData"))
		tablet := buildRecord("tablet", seconds[1], data.Draw(t, "tabletData"))
		phone.Deleted, tablet.Deleted = rapid.Bool().Draw(t, "phoneDeleted"), rapid.Bool().Draw(t, "tabletDeleted")

		phoneFirst := mergeEdits([]edit{buildEdit(t, phone, tablet)}, phone.SizeBytes, DefaultQuotaBytes)
		tabletFirst := mergeEdits([]edit{buildEdit(t, tablet, phone)}, tablet.SizeBytes, DefaultQuotaBytes)

		assert.Equal(t, append(phoneFirst.winners, phoneFirst.returned...), append(tabletFirst.winners, tabletFirst.returned...))
		assert.Equal(t, phoneFirst.conflicts, tabletFirst.conflicts)
		assert.Equal(t, phoneFirst.storedBytes, tabletFirst.storedBytes)
	})
}

func TestFullAccountKeepsAConflictRecordWithinTheHeadroom(t *testing.T) {
	e := buildEdit(t, buildRecord("phone", 1, `{"a":1}`), buildRecord("tablet", 2, `{"a":2}`))

	result := mergeEdits([]edit{e}, 10_000, 10_000)

	assert.Len(t, result.conflicts, 1)
}

func TestSameSizeWinnerWithoutAConflictPassesBeyondTheHeadroom(t *testing.T) {
	e := buildEdit(t, buildRecord("phone", 1, `{"a":1}`), buildRecord("phone", 2, `{"a":2}`))

	result := mergeEdits([]edit{e}, 11_000, 10_000)

	assert.Equal(t, mergeResult{winners: []record{e.pushed.record}, storedBytes: 11_000}, result)
}

func TestLoserWhoseConflictRecordExceedsTheHeadroomIsRejected(t *testing.T) {
	e := buildEdit(t, buildRecord("phone", 2, `{"a":1}`), buildRecord("tablet", 1, `{"a":2}`))

	result := mergeEdits([]edit{e}, 11_000, 10_000)

	assert.Equal(t, []api.Rejection{{Kind: "stop", ID: stopID, Code: "quota_exceeded"}}, result.rejected)
}

func TestConcurrentWinnersAreDeferredOnceTwelveMegabytesAreCompared(t *testing.T) {
	stored := buildRecord("phone", 1, `{"a":1}`)
	stored.SizeBytes = 6 << 20
	e := buildEdit(t, stored, buildRecord("tablet", 2, `{"a":2}`))

	accepted, deferred := deferExcessEdits([]edit{e, e, e})

	assert.Len(t, accepted, 2)
	assert.Equal(t, []api.Rejection{{Kind: "stop", ID: stopID, Code: "retry"}}, deferred)
}
