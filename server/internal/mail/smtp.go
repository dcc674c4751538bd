// Package mail sends sign-in codes by SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"timepoint/server/internal/config"
)

const (
	// sendTimeout bounds each SMTP exchange, since go-mail applies the context only to dialling.
	sendTimeout = 4 * time.Second
	retryDelay  = 250 * time.Millisecond
	maxAttempts = 3

	bodyFormat = `Your Timepoint code is %s

It works once, for the next 10 minutes.
If you did not ask for it, you can ignore this email.
`
)

// SMTPMailer sends mail through one SMTP server.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer. It does not connect until it sends.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch settings.TLS {
	case config.TLSImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authType = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendCode mails code to email, retrying briefly. The error contains neither value, so it can be logged.
func (m *SMTPMailer) SendCode(ctx context.Context, email, code string) error {
	message := gomail.NewMsg()
	message.Subject("Your Timepoint code")
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(bodyFormat, code))
	err := errors.Join(message.From(m.from), message.To(email))
	if err == nil {
		err = m.sendWithRetries(ctx, message)
	}
	if err != nil {
		return errors.New(strings.NewReplacer(email, "[email]", code, "[code]").Replace(err.Error()))
	}
	return nil
}

func (m *SMTPMailer) sendWithRetries(ctx context.Context, message *gomail.Msg) error {
	for attempt := 1; ; attempt++ {
		err := m.client.DialAndSendWithContext(ctx, message)
		if message.IsDelivered() {
			return nil
		}
		if attempt == maxAttempts {
			return err
		}
		select {
		case <-ctx.Done():
			return err
		case <-time.After(retryDelay):
		}
	}
}
