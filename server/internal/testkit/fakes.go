package testkit

import (
	"context"
	"strings"
	"sync"
	"sync/atomic"
	"time"
)

// Clock starts at 2027-01-12T08:00:00Z and moves only by Advance.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Date(2027, time.January, 12, 8, 0, 0, 0, time.UTC).Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}

// Inbox returns the last sign-in code that was sent to an address.
type Inbox interface {
	GetCode(email string) string
}

// Mailer records sign-in codes.
type Mailer struct {
	mutex sync.Mutex
	codes map[string]string
	err   error
}

// SendCode records code, or returns the error of SetError.
func (m *Mailer) SendCode(_ context.Context, email, code string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.err == nil {
		m.codes[email] = code
	}
	return m.err
}

// GetCode implements Inbox.
func (m *Mailer) GetCode(email string) string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.codes[email]
}

// SetError makes SendCode fail with err, or succeed if err is nil.
func (m *Mailer) SetError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.err = err
}

// LogBuffer collects output from several goroutines.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
