package datasync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

func purgeAfterDays(server *testkit.Server, dayCount int) {
	server.Clock.Advance(time.Duration(dayCount) * testkit.Day)
	server.RunJobs()
}

func TestPurgeDeletesTombstonesAndConflictRecordsAfterThirtyDays(t *testing.T) {
	server, client := startSignedIn(t)
	client.Push("", phoneEdit, school.AsTombstone())
	client.Push("", tabletEdit)

	purgeAfterDays(server, 30)
	assert.Len(t, client.Pull("").Records, 3)
	purgeAfterDays(server, 1)
	assert.Equal(t, records{tabletEdit.AsStored()}, client.Pull("").Records)
}

func TestPurgeCountsFromTheTimeOfStoring(t *testing.T) {
	server, client := startSignedIn(t)
	client.Push("", library)
	server.Clock.Advance(40 * testkit.Day)
	client.Push("", renamedLibrary.AsTombstone())

	purgeAfterDays(server, 1)

	assert.Len(t, client.Pull("").Records, 1)
}

func TestCursorOlderThanThePurgeExpires(t *testing.T) {
	server, client := startSignedIn(t)
	cursor := client.Push("", library).Cursor
	client.Push(cursor, renamedLibrary.AsTombstone())

	purgeAfterDays(server, 31)

	testkit.AssertError(t, client.SendPull(cursor), http.StatusGone, api.ErrorCodeCursorExpired)
	testkit.AssertError(t, client.SendPush(cursor, school), http.StatusGone, api.ErrorCodeCursorExpired)
	assert.Zero(t, server.CountRows("records"))
}

func TestCursorThatPassedThePurgedTombstoneStillWorks(t *testing.T) {
	server, client := startSignedIn(t)
	cursor := client.Push("", library.AsTombstone()).Cursor

	purgeAfterDays(server, 31)

	assert.Equal(t, http.StatusOK, client.SendPull(cursor).Status)
}

func TestFullPullOfSeveralPagesCompletesAfterAPurge(t *testing.T) {
	server, client := startSignedIn(t)
	client.Push("", append(newLargeStops(10, 1, 2<<20), school, library.AsTombstone())...)
	purgeAfterDays(server, 31)

	first := client.Pull("")

	assert.Equal(t, records{school}, client.Pull(first.Cursor).Records)
}

func TestPurgeFreesQuota(t *testing.T) {
	server, client := startSignedIn(t, limitQuota)
	stops := newLargeStops(1, 2, 20_000)
	client.Push("", stops[0].AsTombstone())

	purgeAfterDays(server, 31)

	assert.Empty(t, client.Push("", stops[1]).Rejected)
}
