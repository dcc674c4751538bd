package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/config"
	"timepoint/server/internal/mail"
	"timepoint/server/internal/testkit"
)

const email = "ada@example.com"

func sendCode(t *testing.T, settings config.SMTP) error {
	mailer, err := mail.NewSMTPMailer(settings)
	require.NoError(t, err)
	return mailer.SendCode(t.Context(), email, "042917")
}

func TestSendCodeDeliversTheCode(t *testing.T) {
	server := testkit.StartSMTPServer(t, testkit.SMTPOptions{})

	require.NoError(t, sendCode(t, server.Settings))

	assert.Contains(t, server.GetMessage(email), "Your Timepoint code is 042917")
	assert.Contains(t, server.GetMessage(email), `From: "Timepoint" <codes@example.com>`)
}

func TestSendCodeAuthenticates(t *testing.T) {
	server := testkit.StartSMTPServer(t, testkit.SMTPOptions{Password: "secret"})
	settings := server.Settings
	settings.Username, settings.Password = "timepoint", "secret"

	require.NoError(t, sendCode(t, settings))

	assert.Equal(t, "042917", server.GetCode(email))
}

func TestSendCodeRetriesARefusal(t *testing.T) {
	server := testkit.StartSMTPServer(t, testkit.SMTPOptions{RefusalCount: 2})

	require.NoError(t, sendCode(t, server.Settings))

	assert.Equal(t, "042917", server.GetCode(email))
}

func TestSendCodeReportsRepeatedRefusalsWithoutTheAddress(t *testing.T) {
	server := testkit.StartSMTPServer(t, testkit.SMTPOptions{RefusalCount: 3})

	err := sendCode(t, server.Settings)

	require.ErrorContains(t, err, "is busy")
	assert.NotContains(t, err.Error(), email)
}

func TestSendCodeNeverFallsBackFromStartTLSToPlainText(t *testing.T) {
	server := testkit.StartSMTPServer(t, testkit.SMTPOptions{})
	settings := server.Settings
	settings.TLS = config.TLSStartTLS

	require.ErrorContains(t, sendCode(t, settings), "STARTTLS")

	assert.Empty(t, server.GetMessage(email))
}

func TestSendCodeRefusesAnUntrustedCertificate(t *testing.T) {
	tlsConfig, _ := testkit.NewTLSConfig()

	for _, mode := range []string{config.TLSStartTLS, config.TLSImplicit} {
		t.Run(mode, func(t *testing.T) {
			settings := testkit.StartSMTPServer(t, testkit.SMTPOptions{TLSConfig: tlsConfig, IsImplicitTLS: mode == config.TLSImplicit}).Settings
			settings.TLS = mode

			assert.ErrorContains(t, sendCode(t, settings), "certificate")
		})
	}
}
