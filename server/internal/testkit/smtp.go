package testkit

import (
	"crypto/tls"
	"encoding/pem"
	"errors"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"regexp"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"timepoint/server/internal/config"
)

var codePattern = regexp.MustCompile(`code is (\d{6})`)

// SMTPOptions selects the behaviour of an SMTPServer.
type SMTPOptions struct {
	// TLSConfig enables STARTTLS, or implicit TLS if IsImplicitTLS.
	TLSConfig     *tls.Config
	IsImplicitTLS bool
	// Password, if set, is required of the user "timepoint".
	Password string
	// RefusalCount is the number of recipients to refuse before accepting any.
	RefusalCount int
}

// SMTPServer receives mail on a loopback port.
type SMTPServer struct {
	// Settings reach the server without TLS or credentials.
	Settings config.SMTP

	mutex    sync.Mutex
	options  SMTPOptions
	messages map[string]string
}

// NewTLSConfig returns a server configuration with a self-signed certificate for 127.0.0.1, and that certificate.
func NewTLSConfig() (tlsConfig *tls.Config, certificatePEM []byte) {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	return &tls.Config{Certificates: source.TLS.Certificates}, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: source.Certificate().Raw})
}

// StartSMTPServer starts a server that stops when the test ends.
func StartSMTPServer(t testing.TB, options SMTPOptions) *SMTPServer {
	listener := listenOnLoopback(t)
	port := listener.Addr().(*net.TCPAddr).Port
	inbox := &SMTPServer{
		Settings: config.SMTP{Host: "127.0.0.1", Port: port, From: "Timepoint <codes@example.com>", TLS: config.TLSNone},
		options:  options,
		messages: map[string]string{},
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{inbox: inbox}, nil }))
	server.TLSConfig = options.TLSConfig
	server.AllowInsecureAuth = options.TLSConfig == nil
	server.ErrorLog = log.New(io.Discard, "", 0)
	if options.IsImplicitTLS {
		listener = tls.NewListener(listener, options.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return inbox
}

// GetMessage returns the last message to email, with its headers.
func (s *SMTPServer) GetMessage(email string) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.messages[email]
}

// GetCode implements Inbox.
func (s *SMTPServer) GetCode(email string) string {
	if match := codePattern.FindStringSubmatch(s.GetMessage(email)); match != nil {
		return match[1]
	}
	return ""
}

type smtpSession struct {
	inbox           *SMTPServer
	recipient       string
	isAuthenticated bool
}

func (s *smtpSession) AuthMechanisms() []string {
	return []string{sasl.Plain}
}

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == "timepoint" && password == s.inbox.options.Password; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.inbox.options.Password != "" && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	if s.inbox.options.RefusalCount > 0 {
		s.inbox.options.RefusalCount--
		return errors.New("mailbox " + recipient + " is busy")
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	message, err := io.ReadAll(reader)
	s.inbox.mutex.Lock()
	defer s.inbox.mutex.Unlock()
	s.inbox.messages[s.recipient] = string(message)
	return err
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error {
	return nil
}
