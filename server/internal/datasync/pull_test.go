package datasync_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
	"timepoint/server/internal/datasync"
	"timepoint/server/internal/testkit"
)

func TestPullReturnsChangesAfterTheCursorInStoredOrder(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", library, testkit.NewStop(3, "Harbour")).Cursor
	client.Push("", school)
	client.Push("", renamedLibrary)

	assert.Equal(t, records{school, renamedLibrary}, client.Pull(cursor).Records)
}

func TestPullWithNothingNewKeepsItsCursor(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", library).Cursor

	assert.Equal(t, testkit.Page{Records: records{}, Cursor: cursor}, client.Pull(cursor))
}

func TestPageHoldsTwoThousandRecords(t *testing.T) {
	_, client := startSignedIn(t)
	client = client.WithoutContract()
	stops := testkit.NewStops(1, 2001, "Stop")
	client.Push(client.Push("", stops[:2000]...).Cursor, stops[2000])

	first := client.Pull("")
	second := client.Pull(first.Cursor)

	assert.Len(t, first.Records, 2000)
	assert.True(t, first.HasMore)
	assert.Equal(t, stops[2000:], second.Records)
	assert.False(t, second.HasMore)
}

func TestPageEndsAfterTwoMegabytes(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", newLargeStops(1, 3, 1<<20)...)

	assert.Len(t, client.Pull("").Records, 2)
}

func TestPushCursorNeverPassesAnUndeliveredChange(t *testing.T) {
	_, client := startSignedIn(t)
	large := newLargeStops(10, 3, 1<<20)
	client.Push("", large...)

	first := client.Push("", library)

	require.True(t, first.HasMore)
	assert.Equal(t, records{large[2], library}, client.Pull(first.Cursor).Records)
}

func TestPullIsCompressed(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", library, school)

	response := client.WithoutContract().WithHeader("Accept-Encoding", "gzip").SendPull("")

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestInvalidCursorIsRefusedBeforeAnythingIsStored(t *testing.T) {
	server, client := startSignedIn(t)
	otherAccountsCursor := server.SignIn("bob@example.com").Pull("").Cursor

	for _, cursor := range []string{"2027-01-12T08:00:00.000Z", "0", "\x00'", otherAccountsCursor} {
		testkit.AssertError(t, client.SendPull(cursor), http.StatusConflict, api.ErrorCodeCursorInvalid)
		testkit.AssertError(t, client.SendPush(cursor, library), http.StatusConflict, api.ErrorCodeCursorInvalid)
	}
	assert.Zero(t, server.CountRows("records"))
}

func TestRestoreInvalidatesSessions(t *testing.T) {
	server, client := startSignedIn(t)

	require.NoError(t, datasync.ResetAfterRestore(t.Context(), server.Pool.ORM))

	testkit.AssertError(t, client.SendPull(""), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRestoreInvalidatesCursors(t *testing.T) {
	server, client := startSignedIn(t)
	cursor := client.Push("", library).Cursor

	require.NoError(t, datasync.ResetAfterRestore(t.Context(), server.Pool.ORM))

	testkit.AssertError(t, server.SignIn(email).SendPull(cursor), http.StatusConflict, api.ErrorCodeCursorInvalid)
}
