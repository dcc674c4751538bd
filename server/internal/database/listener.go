package database

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = time.Second
	// pingInterval bounds the time to detect a half-open connection.
	pingInterval = 20 * time.Second
)

type topic struct {
	channel, payload string
}

// Listener distributes the notifications of one LISTEN connection to subscribers in this process.
type Listener struct {
	db       *Database
	channels []string
	log      *slog.Logger

	mutex        sync.Mutex
	subscribers  map[topic]map[chan struct{}]bool
	disconnected chan struct{}
}

// StartListener listens on channels until ctx is cancelled, reconnecting after a failure.
func (db *Database) StartListener(ctx context.Context, log *slog.Logger, channels ...string) (*Listener, error) {
	listener := &Listener{db: db, channels: channels, log: log, subscribers: map[topic]map[chan struct{}]bool{}}
	conn, err := listener.connect(ctx)
	if err != nil {
		return nil, err
	}
	go listener.run(ctx, conn)
	return listener, nil
}

// Disconnected returns a channel that is closed once the current connection ends, and so notifications may
// be lost. It is already closed while there is no connection.
func (l *Listener) Disconnected() <-chan struct{} {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.disconnected
}

// Subscribe signals each notification on channel that has payload. Unread signals are merged into one.
func (l *Listener) Subscribe(channel, payload string) (signals <-chan struct{}, unsubscribe func()) {
	key, subscriber := topic{channel, payload}, make(chan struct{}, 1)
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.subscribers[key] == nil {
		l.subscribers[key] = map[chan struct{}]bool{}
	}
	l.subscribers[key][subscriber] = true

	return subscriber, func() {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		delete(l.subscribers[key], subscriber)
		if len(l.subscribers[key]) == 0 {
			delete(l.subscribers, key)
		}
	}
}

func (l *Listener) run(ctx context.Context, conn *pgx.Conn) {
	for conn != nil {
		err := l.receive(ctx, conn)
		close(l.disconnected)
		conn.Close(ctx)
		if ctx.Err() == nil {
			l.log.Warn("LISTEN connection lost", "error", err)
		}
		conn = l.reconnect(ctx)
	}
}

// reconnect returns nil once ctx is cancelled.
func (l *Listener) reconnect(ctx context.Context) *pgx.Conn {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(reconnectDelay):
		}
		if conn, err := l.connect(ctx); err == nil {
			l.log.Info("LISTEN connection restored")
			return conn
		}
	}
}

func (l *Listener) connect(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := l.db.Connect(ctx)
	if err != nil {
		return nil, err
	}
	for _, channel := range l.channels {
		if _, err := conn.Exec(ctx, "LISTEN "+pgx.Identifier{channel}.Sanitize()); err != nil {
			conn.Close(ctx)
			return nil, err
		}
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.disconnected = make(chan struct{})
	return conn, nil
}

// receive publishes notifications until the connection fails or ctx is cancelled.
func (l *Listener) receive(ctx context.Context, conn *pgx.Conn) error {
	for {
		waitCtx, cancelWait := context.WithTimeout(ctx, pingInterval)
		notification, err := conn.WaitForNotification(waitCtx)
		cancelWait()
		if err == nil {
			l.publish(topic{notification.Channel, notification.Payload})
		} else if pgconn.Timeout(err) {
			pingCtx, cancelPing := context.WithTimeout(ctx, connectTimeout)
			err = conn.Ping(pingCtx)
			cancelPing()
		}
		if err != nil {
			return err
		}
	}
}

func (l *Listener) publish(key topic) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	for subscriber := range l.subscribers[key] {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
