package datasync_test

import (
	"net/http"
	"testing"

	"github.com/gofiber/contrib/websocket"
	"github.com/stretchr/testify/assert"

	"timepoint/server/api"
	"timepoint/server/internal/testkit"
)

const changedEvent = `{"type":"changed"}`

func TestPushNotifiesASocketOnAnotherReplica(t *testing.T) {
	server, phone := startSignedIn(t)
	tablet := server.StartReplica().SignIn(email)
	socket := tablet.OpenSocket()

	phone.Push("", library)

	assert.JSONEq(t, changedEvent, socket.ReadMessage())
	assert.Equal(t, records{library}, tablet.Pull("").Records)
}

// Notifications arrive in order, so a close frame as the first frame shows that no event preceded it.
func TestOnlyAPushThatStoresInThisAccountNotifies(t *testing.T) {
	server, ada := startSignedIn(t)
	socket := ada.OpenSocket()

	ada.PushText(`{"kind":"invalid"}`)
	server.SignIn("bob@example.com").Push("", school)
	ada.PostText("/auth/logout", "")

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestSignOutLeavesOtherSessionsSocketsOpen(t *testing.T) {
	server, phone := startSignedIn(t)
	tablet := server.SignIn(email)
	socket := tablet.OpenSocket()

	phone.PostText("/auth/logout", "")
	tablet.Push("", library)

	assert.JSONEq(t, changedEvent, socket.ReadMessage())
}

func TestAccountDeletionClosesSocketsOnAnotherReplica(t *testing.T) {
	server, phone := startSignedIn(t)
	socket := server.StartReplica().SignIn(email).OpenSocket()

	phone.Send(http.MethodDelete, "/account", nil)

	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestLostListenConnectionClosesSockets(t *testing.T) {
	server, client := startSignedIn(t)
	socket := client.OpenSocket()

	server.Database.StartOutage()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestEventsResumeAfterAnOutage(t *testing.T) {
	server, client := startSignedIn(t)
	earlierSocket := client.OpenSocket()
	server.Database.StartOutage()
	earlierSocket.ReadCloseCode()
	server.Database.EndOutage()
	var socket *testkit.Socket
	testkit.WaitUntil(t, func() bool {
		socket = client.TryOpenSocket()
		return socket != nil
	})

	client.Push("", library)

	assert.JSONEq(t, changedEvent, socket.ReadMessage())
}

func TestShutdownClosesSockets(t *testing.T) {
	server, client := startSignedIn(t)
	socket := client.OpenSocket()

	server.Stop()

	assert.Equal(t, websocket.CloseServiceRestart, socket.ReadCloseCode())
}

func TestEventsRouteNeedsAnUpgrade(t *testing.T) {
	_, client := startSignedIn(t)

	testkit.AssertError(t, client.Get("/sync/events"), http.StatusUpgradeRequired, api.ErrorCodeUpgradeRequired)
}
