package datasync

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"
	"golang.org/x/sync/semaphore"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
	"timepoint/server/internal/auth"
	"timepoint/server/internal/database"
)

const (
	maxSockets         = 50_000
	maxIncomingBytes   = 1 << 10
	socketPingInterval = 30 * time.Second
	socketReadTimeout  = 2*socketPingInterval + socketWriteTimeout
	socketWriteTimeout = 5 * time.Second
	recheckTimeout     = 5 * time.Second

	handshakeLocal = "handshake"
)

// handshake is the state before the upgrade. The client may push or sign out as soon as it has the
// response, which is before the socket subscribes.
type handshake struct {
	session      auth.Session
	lastVersion  int64
	disconnected <-chan struct{}
}

// Events sends change events over WebSockets.
type Events struct {
	service  *Service
	sessions *auth.Service
	listener *database.Listener
	sockets  *semaphore.Weighted
}

// NewEvents returns an Events. listener must listen on ChangedChannel and auth.SessionRevokedChannel.
func NewEvents(service *Service, sessions *auth.Service, listener *database.Listener) *Events {
	return &Events{service: service, sessions: sessions, listener: listener, sockets: semaphore.NewWeighted(maxSockets)}
}

// RegisterRoutes adds the WebSocket route.
func (e *Events) RegisterRoutes(router fiber.Router, requireSession fiber.Handler) {
	router.Get("/sync/events", requireSession, e.prepareUpgrade, websocket.New(e.serveSocket))
}

// Wait returns when every socket has closed, which they do once the listener stops.
func (e *Events) Wait(ctx context.Context) error {
	return e.sockets.Acquire(ctx, maxSockets)
}

func (e *Events) prepareUpgrade(c *fiber.Ctx) error {
	if !websocket.IsWebSocketUpgrade(c) {
		return fiber.ErrUpgradeRequired
	}
	state := handshake{session: auth.GetSession(c), disconnected: e.listener.Disconnected()}
	select {
	case <-state.disconnected:
		return apierror.NewUnavailable("the database's change notifications are unavailable")
	default:
	}
	var err error
	if state.lastVersion, err = e.service.getLastVersion(c.UserContext(), state.session.AccountID); err != nil {
		return err
	}
	c.Locals(handshakeLocal, state)
	return c.Next()
}

func (e *Events) serveSocket(conn *websocket.Conn) {
	if !e.sockets.TryAcquire(1) {
		sendClose(conn, websocket.CloseTryAgainLater)
		return
	}
	defer e.sockets.Release(1)

	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(socketReadTimeout)) }
	conn.SetReadLimit(maxIncomingBytes)
	conn.SetPongHandler(extendDeadline)
	if extendDeadline("") != nil {
		return
	}
	readDone := make(chan struct{})
	go func() {
		defer close(readDone)
		discardMessages(conn)
	}()
	sendClose(conn, e.sendEvents(conn, conn.Locals(handshakeLocal).(handshake), readDone))
	// Fiber reuses conn after this function returns, so the reader must end first.
	_ = conn.NetConn().SetReadDeadline(time.Now())
	<-readDone
}

// sendEvents runs until the socket must close, and returns the close code.
func (e *Events) sendEvents(conn *websocket.Conn, state handshake, readDone <-chan struct{}) int {
	changed, unsubscribeChanged := e.listener.Subscribe(ChangedChannel, state.session.AccountID)
	defer unsubscribeChanged()
	revoked, unsubscribeRevoked := e.listener.Subscribe(auth.SessionRevokedChannel, state.session.ID)
	defer unsubscribeRevoked()
	pings := time.NewTicker(socketPingInterval)
	defer pings.Stop()

	err := e.recheckHandshake(conn, state)
	for err == nil {
		select {
		case <-changed:
			err = sendChanged(conn)
		case <-pings.C:
			err = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case <-revoked:
			err = apierror.ErrUnauthorized
		case <-state.disconnected:
			return websocket.CloseServiceRestart
		case <-readDone:
			return websocket.CloseNormalClosure
		}
	}
	if errors.Is(err, apierror.ErrUnauthorized) {
		return websocket.ClosePolicyViolation
	}
	return websocket.CloseServiceRestart
}

// recheckHandshake detects a revocation or a push between the handshake and the subscriptions.
func (e *Events) recheckHandshake(conn *websocket.Conn, state handshake) error {
	ctx, cancel := context.WithTimeout(context.Background(), recheckTimeout)
	defer cancel()
	if _, err := e.sessions.UseSession(ctx, state.session.ID); err != nil {
		return err
	}
	lastVersion, err := e.service.getLastVersion(ctx, state.session.AccountID)
	if err != nil || lastVersion == state.lastVersion {
		return err
	}
	return sendChanged(conn)
}

// discardMessages reads, which processes pongs and close frames, until the connection fails.
func discardMessages(conn *websocket.Conn) {
	for {
		if _, _, err := conn.NextReader(); err != nil {
			return
		}
	}
}

func sendChanged(conn *websocket.Conn) error {
	if err := conn.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(api.SyncEvent{Type: api.SyncEventTypeChanged})
}

// sendClose ignores a failure, since the client may have disconnected.
func sendClose(conn *websocket.Conn, closeCode int) {
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
}
