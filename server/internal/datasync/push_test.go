package datasync_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
	"timepoint/server/internal/app"
	"timepoint/server/internal/testkit"
)

const email = "ada@example.com"

var (
	library = testkit.NewStop(1, "Library")
	school  = testkit.NewStop(2, "School")
	// renamedLibrary is a later edit by the same device.
	renamedLibrary = testkit.NewStop(1, "Old Library").WrittenBy("phone", 10)
)

type records = []testkit.Record

func startSignedIn(t *testing.T, overrides ...func(*app.Options)) (*testkit.Server, *testkit.Client) {
	server := testkit.StartServer(t, overrides...)
	return server, server.SignIn(email)
}

// newLargeStops returns stops whose data has a little over sizeBytes.
func newLargeStops(firstNumber, count, sizeBytes int) records {
	return testkit.NewStops(firstNumber, count, strings.Repeat("x", sizeBytes))
}

// encodeWithData returns the JSON of record with data verbatim, which json.Marshal would escape.
func encodeWithData(record testkit.Record, data string) string {
	record.Data = json.RawMessage("null")
	return strings.Replace(string(testkit.EncodeJSON(record)), `"data":null`, `"data":`+data, 1)
}

func TestEveryKindReachesAnotherDevice(t *testing.T) {
	server, phone := startSignedIn(t)
	route, holiday, favorite := library, library, library
	route.Kind, route.Data = "route", json.RawMessage(`{"route":{"id":"`+route.ID+`","name":"Loop","color":"#1565C0","stopIds":[],`+
		`"createdAt":"`+route.UpdatedAt+`","updatedAt":"`+route.UpdatedAt+`","deleted":false},"schedules":[],"generatorRules":[]}`)
	holiday.Kind, holiday.ID, holiday.Data = "holiday", "2027-12-25", json.RawMessage(`{"date":"2027-12-25"}`)
	favorite.Kind, favorite.Data = "favorite", json.RawMessage(`{}`)

	phone.Push("", library, route, holiday, favorite)

	assert.Equal(t, records{library, route, holiday, favorite}, server.SignIn(email).Pull("").Records)
}

func TestPushReturnsOtherChangesButNotItsOwn(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", library)

	page := client.Push("", school)

	assert.Equal(t, records{library}, page.Records)
	assert.Empty(t, client.Pull(page.Cursor).Records)
}

func TestNewerRecordReplacesTheStoredOne(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", library)

	client.Push("", renamedLibrary)

	assert.Equal(t, records{renamedLibrary}, client.Pull("").Records)
}

func TestRecordThatIsNotNewerIsAnsweredWithTheStoredVersion(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", renamedLibrary).Cursor

	for _, loser := range []testkit.Record{library, library.WrittenBy("phone", 10)} {
		page := client.Push(cursor, loser)

		assert.Equal(t, records{renamedLibrary}, page.Records)
		assert.Equal(t, cursor, page.Cursor)
	}
}

func TestStoredVersionThatIsAlsoAChangeIsReturnedOnce(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", renamedLibrary)

	assert.Equal(t, records{renamedLibrary}, client.Push("", library).Records)
}

func TestNewestDuplicateInOnePushWins(t *testing.T) {
	_, client := startSignedIn(t)

	page := client.Push("", library, renamedLibrary, library.WrittenBy("phone", 10))

	assert.Equal(t, records{renamedLibrary}, page.Records)
	assert.Equal(t, records{renamedLibrary}, client.Pull("").Records)
}

func TestTombstoneKeepsItsData(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", library)

	client.Push("", renamedLibrary.AsTombstone())

	assert.Equal(t, records{renamedLibrary.AsTombstone()}, client.Pull("").Records)
}

func TestDeletedRecordCanBeRestored(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", library.AsTombstone())

	client.Push("", renamedLibrary)

	assert.Equal(t, records{renamedLibrary}, client.Pull("").Records)
}

func TestPullReturnsDataUnchanged(t *testing.T) {
	_, client := startSignedIn(t)
	const data = `{"z":"a\u0000b \ud83d 🚌 \\ \" ' ? % $1 <a&b>","futureField":[12345678901234567890.10,{}],"a":null}`

	client.PushText(encodeWithData(library, data))

	assert.Contains(t, string(client.WithoutContract().SendPull("").Body), data)
}

func TestInvalidRecordsAreRejectedAndTheRestStored(t *testing.T) {
	_, client := startSignedIn(t)

	page := client.PushText(`{"kind":"stop","id":"a\u0000"}, 7, null, ` + string(testkit.EncodeJSON(library)))

	expected := []api.Rejection{{Kind: "stop", ID: "a\x00", Code: "invalid_id"}, {Code: "invalid_record"}, {Code: "invalid_kind"}}
	assert.Equal(t, expected, page.Rejected)
	assert.Equal(t, records{library}, client.Pull("").Records)
}

func TestAccountsWithTheSameIDsAreIsolated(t *testing.T) {
	server, ada := startSignedIn(t)
	bob := server.SignIn("bob@example.com")
	ada.Push("", library, school)

	page := bob.Push("", renamedLibrary.WrittenBy("tablet", 20))

	assert.Empty(t, page.Records)
	assert.Len(t, bob.Pull("").Records, 1)
	assert.Equal(t, records{library, school}, ada.Pull("").Records)
}

func TestLosersBeyondAPageAreRejectedWithRetry(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", newLargeStops(1, 3, 1<<20)...).Cursor

	page := client.Push(cursor, testkit.NewStops(1, 4, "Stale")...)

	assert.Len(t, page.Records, 2)
	assert.Equal(t, []api.Rejection{{Kind: "stop", ID: testkit.FormatID(3), Code: "retry"}}, page.Rejected)
	assert.Equal(t, records{testkit.NewStop(4, "Stale")}, client.Pull(cursor).Records)
}

func limitQuota(options *app.Options) {
	options.QuotaBytes = 25_000
}

func TestRecordBeyondTheQuotaIsRejected(t *testing.T) {
	_, client := startSignedIn(t, limitQuota)
	stops := newLargeStops(1, 3, 10_000)
	client.Push("", stops[0].AsTombstone())

	page := client.Push("", stops[1], stops[2], testkit.NewStop(4, "Small"))

	assert.Equal(t, []api.Rejection{{Kind: "stop", ID: stops[2].ID, Code: "quota_exceeded"}}, page.Rejected)
	assert.Len(t, client.Pull("").Records, 3)
}

func TestSmallerRecordFreesQuota(t *testing.T) {
	_, client := startSignedIn(t, limitQuota)
	stops := newLargeStops(1, 3, 10_000)
	client.Push("", stops[0], stops[1])

	require.Empty(t, client.Push("", renamedLibrary).Rejected)

	assert.Empty(t, client.Push("", stops[2]).Rejected)
}
