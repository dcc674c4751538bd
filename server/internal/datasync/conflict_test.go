package datasync_test

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

var (
	phoneEdit  = testkit.NewStop(1, "Phone's name").WrittenBy("phone", 10).BasedOn(library)
	tabletEdit = testkit.NewStop(1, "Tablet's name").WrittenBy("tablet", 20).BasedOn(library)
)

// listLosers returns the record inside each conflict record of page.
func listLosers(t *testing.T, page testkit.Page) (losers records) {
	for _, record := range page.Records {
		if record.Kind == "conflict" {
			var loser testkit.Record
			require.NoError(t, json.Unmarshal(record.Data, &loser))
			losers = append(losers, loser)
		}
	}
	return losers
}

func TestStoredLoserBecomesAConflictRecord(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", phoneEdit).Cursor

	page := client.Push(cursor, tabletEdit)

	require.Len(t, page.Records, 1)
	assert.Equal(t, records{phoneEdit.AsStored()}, listLosers(t, page))
	assert.Equal(t, records{page.Records[0], tabletEdit.AsStored()}, client.Pull(cursor).Records)
}

func TestConflictRecordHasTheServersTime(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", phoneEdit).Cursor

	page := client.Push(cursor, tabletEdit)

	require.Len(t, page.Records, 1)
	assert.Equal(t, "2027-01-12T08:00:00.000Z", page.Records[0].UpdatedAt)
}

func TestPushedLoserBecomesAConflictRecord(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", tabletEdit).Cursor

	page := client.Push(cursor, phoneEdit)

	assert.Equal(t, records{phoneEdit.AsStored()}, listLosers(t, page))
	assert.Contains(t, page.Records, tabletEdit.AsStored())
}

func TestRepeatedLoserIsStoredOnce(t *testing.T) {
	server, client := startSignedIn(t)
	client.Push("", tabletEdit)
	first := client.Push("", phoneEdit)
	server.Clock.Advance(testkit.Day)

	assert.Equal(t, first, client.Push("", phoneEdit))
}

func TestEditsThatLoseNothingMakeNoConflictRecord(t *testing.T) {
	server := testkit.StartServer(t)
	reordered := phoneEdit.WrittenBy("tablet", 20)
	reordered.Data = json.RawMessage(`{"updatedAt":"` + library.UpdatedAt + `","name":"Phone\u0027s name","lng":24.940,"lat":60.17,"id":"` + library.ID + `","deleted":false}`)
	asFavorite := func(record testkit.Record) testkit.Record {
		record.Kind = "favorite"
		return record
	}

	for name, edits := range map[string][2]testkit.Record{
		"same-device":             {phoneEdit, tabletEdit.WrittenBy("phone", 20)},
		"based-on-stored-version": {phoneEdit, tabletEdit.BasedOn(phoneEdit)},
		"same-parsed-data":        {phoneEdit, reordered},
		"stored-tombstone-loses":  {phoneEdit.AsTombstone(), tabletEdit},
		"pushed-tombstone-loses":  {tabletEdit, phoneEdit.AsTombstone()},
		"favorite":                {asFavorite(phoneEdit), asFavorite(tabletEdit)},
	} {
		t.Run(name, func(t *testing.T) {
			client := server.SignIn(name + "@example.com")
			client.Push("", edits[0])

			client.Push("", edits[1])

			assert.Len(t, client.Pull("").Records, 1)
		})
	}
}

func TestEditThatLosesToADeletionIsKept(t *testing.T) {
	_, client := startSignedIn(t)
	client.Push("", phoneEdit)

	page := client.Push("", phoneEdit.WrittenBy("tablet", 20).AsTombstone())

	assert.Equal(t, records{phoneEdit.AsStored()}, listLosers(t, page))
}

func TestConflictRecordHoldsTheLosersDataUnchanged(t *testing.T) {
	_, client := startSignedIn(t)
	client = client.WithoutContract()
	const data = `{"name":"<Q&A> \ud83d"}`
	client.PushText(encodeWithData(phoneEdit, data))

	losers := listLosers(t, client.Push("", tabletEdit))

	require.Len(t, losers, 1)
	assert.Contains(t, string(losers[0].Data), data)
}

func TestWinnerIsRejectedWhenTheStoredLoserCannotBeCopied(t *testing.T) {
	_, client := startSignedIn(t, limitQuota)
	stops := newLargeStops(1, 2, 12_000)
	client.Push("", stops...)

	page := client.Push("", stops[0].WrittenBy("tablet", 20).AsTombstone())

	assert.Equal(t, []api.Rejection{{Kind: "stop", ID: stops[0].ID, Code: "quota_exceeded"}}, page.Rejected)
	assert.Equal(t, stops, client.Pull("").Records)
}
