package testkit

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"
)

// Socket is a connection to /sync/events.
type Socket struct {
	t    testing.TB
	conn *websocket.Conn
}

// TryOpenSocket returns nil if the server refuses the handshake.
func (c *Client) TryOpenSocket() *Socket {
	conn, _, err := websocket.DefaultDialer.Dial(strings.Replace(c.BaseURL, "http", "ws", 1)+"/sync/events", c.header)
	if err != nil {
		return nil
	}
	c.t.Cleanup(func() { conn.Close() })
	return &Socket{t: c.t, conn: conn}
}

// OpenSocket expects the handshake to succeed.
func (c *Client) OpenSocket() *Socket {
	c.t.Helper()
	socket := c.TryOpenSocket()
	require.NotNil(c.t, socket, "the WebSocket handshake failed")
	return socket
}

// ReadMessage returns the next message.
func (s *Socket) ReadMessage() string {
	s.t.Helper()
	message, err := s.readFrame()
	require.NoError(s.t, err)
	return string(message)
}

// ReadCloseCode expects a close frame next, and returns its code.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	message, err := s.readFrame()
	closeErr, isClose := errors.AsType[*websocket.CloseError](err)
	require.True(s.t, isClose, "expected a close frame, got message %q and error %v", message, err)
	return closeErr.Code
}

func (s *Socket) readFrame() ([]byte, error) {
	require.NoError(s.t, s.conn.SetReadDeadline(time.Now().Add(Timeout)))
	_, message, err := s.conn.ReadMessage()
	return message, err
}
