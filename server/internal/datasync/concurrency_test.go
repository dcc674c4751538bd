package datasync_test

import (
	"fmt"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

func TestReaderMissesNothingOfSixteenWritersOnTwoReplicas(t *testing.T) {
	const writerCount, pushCount = 16, 10
	server, reader := startSignedIn(t)
	replicas := []*testkit.Client{reader.WithoutContract(), server.StartReplica().WithToken(reader.Token).WithoutContract()}
	writersDone := make(chan struct{})
	go func() {
		defer close(writersDone)
		testkit.RunConcurrently(writerCount, func(writer int) (cursor string) {
			for push := range pushCount {
				cursor = replicas[writer%2].Push(cursor, testkit.NewStop(writer*pushCount+push, "Stop")).Cursor
			}
			return cursor
		})
	}()

	var received records
	for cursor, isLastPull := "", false; !isLastPull; {
		select {
		case <-writersDone:
			isLastPull = true
		default:
		}
		page := replicas[0].PullAll(cursor)
		received, cursor = append(received, page.Records...), page.Cursor
	}

	assert.ElementsMatch(t, testkit.NewStops(0, writerCount*pushCount, "Stop"), received)
}

func TestConcurrentEditsKeepTheNewestAndEveryLoser(t *testing.T) {
	_, client := startSignedIn(t)
	edits := make(records, 8)
	for index := range edits {
		edits[index] = testkit.NewStop(1, fmt.Sprint("Name ", index)).WrittenBy(fmt.Sprint("device-", index), index)
	}

	testkit.RunConcurrently(len(edits), func(index int) testkit.Page { return client.Push("", edits[index]) })

	page := client.Pull("")
	assert.Contains(t, page.Records, edits[7])
	assert.ElementsMatch(t, edits[:7], listLosers(t, page))
}

// sendInterruptedPush terminates the push's database connection after it has inserted its records.
func sendInterruptedPush(t *testing.T, server *testkit.Server, client *testkit.Client, pushed ...testkit.Record) testkit.Response {
	// The push inserts its records, then waits to update the account.
	lock := server.LockTable("accounts")
	defer lock.Rollback()
	interrupted := make(chan testkit.Response)
	go func() { interrupted <- client.SendPush("", pushed...) }()
	require.NoError(t, lock.Exec("SELECT pg_terminate_backend(?)", server.WaitForBlockedBackend()).Error)
	return <-interrupted
}

func TestPushInterruptedInTheDatabaseStoresNothing(t *testing.T) {
	server, client := startSignedIn(t)

	response := sendInterruptedPush(t, server, client, library, school)

	testkit.AssertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	assert.Zero(t, server.CountRows("records"))
}

func TestPushInterruptedInTheDatabaseCanBeRepeated(t *testing.T) {
	server, client := startSignedIn(t)
	sendInterruptedPush(t, server, client, library, school)

	client.Push("", library, school)

	assert.Equal(t, records{library, school}, client.Pull("").Records)
}

func TestPushInterruptedDuringUploadStoresNothing(t *testing.T) {
	server, client := startSignedIn(t)
	body := testkit.EncodeJSON(map[string]any{"since": "", "records": testkit.NewStops(1, 100, "Stop")})
	conn, err := net.Dial("tcp", strings.TrimPrefix(server.BaseURL, "http://"))
	require.NoError(t, err)

	// The received part is valid JSON, one byte short of the declared length.
	_, err = fmt.Fprintf(conn, "POST /sync HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\nContent-Length: %d\r\n\r\n%s", client.Token, len(body)+1, body)
	require.NoError(t, err)
	require.NoError(t, conn.Close())

	testkit.WaitUntil(t, func() bool { return strings.Contains(server.Log.String(), "route=/sync") })
	assert.Zero(t, server.CountRows("records"))
}

func TestPushRepeatedAfterALostResponseChangesNothing(t *testing.T) {
	_, client := startSignedIn(t)
	cursor := client.Push("", phoneEdit).Cursor
	client.Push(cursor, tabletEdit, school)
	expected := client.Pull("")

	repeated := client.Push(cursor, tabletEdit, school)

	assert.Equal(t, expected.Cursor, repeated.Cursor)
	assert.Equal(t, expected, client.Pull(""))
}
