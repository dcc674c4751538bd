package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"timepoint/server/internal/config"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres://localhost/timepoint",
		"JWT_SECRET":   "0123456789abcdef0123456789abcdef",
		"SMTP_HOST":    "smtp.example.com",
		"SMTP_PORT":    "587",
		"SMTP_FROM":    "Timepoint <codes@example.com>",
	}
}

func TestLoadReleaseAppliesDefaultsToEmptySettings(t *testing.T) {
	environment := buildEnvironment()
	environment["TRUSTED_PROXIES"], environment["SMTP_TLS"] = "", ""

	settings, err := config.LoadRelease(environment)

	require.NoError(t, err)
	assert.Equal(t, 8080, settings.Server.Port)
	assert.Equal(t, 600, settings.Server.PlacesRateLimit)
	assert.Equal(t, "starttls", settings.SMTP.TLS)
	assert.Empty(t, settings.Server.TrustedProxies)
}

func TestLoadReleaseNamesTheBadSetting(t *testing.T) {
	for _, setting := range []struct{ name, value string }{
		{"DATABASE_URL", ""},
		{"JWT_SECRET", ""},
		{"JWT_SECRET", "0123456789abcdef0123456789abcde"},
		{"JWT_SECRET", "development-only-secret-do-not-use-in-production"},
		{"PORT", "http"},
		{"PORT", "70000"},
		{"PLACES_RATE_LIMIT", "0"},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy.example.com"},
		{"SMTP_HOST", ""},
		{"SMTP_PORT", "smtp"},
		{"SMTP_FROM", "nobody"},
		{"SMTP_TLS", "optional"},
		{"SMTP_USERNAME", "without-password"},
	} {
		t.Run(setting.name+"="+setting.value, func(t *testing.T) {
			environment := buildEnvironment()
			environment[setting.name] = setting.value

			_, err := config.LoadRelease(environment)

			assert.ErrorContains(t, err, setting.name)
		})
	}
}

func TestLoadServerParsesProxyAddressesAndRanges(t *testing.T) {
	environment := buildEnvironment()
	environment["TRUSTED_PROXIES"] = "10.0.0.0/8, 192.0.2.7,::1"

	settings, err := config.LoadServer(environment)

	require.NoError(t, err)
	expected := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8"), netip.MustParsePrefix("192.0.2.7/32"), netip.MustParsePrefix("::1/128")}
	assert.Equal(t, expected, settings.TrustedProxies)
}

func TestLoadDatabaseNeedsOnlyDatabaseURL(t *testing.T) {
	settings, err := config.LoadDatabase(map[string]string{"DATABASE_URL": "postgres://localhost/timepoint"})

	require.NoError(t, err)
	assert.Equal(t, "postgres://localhost/timepoint", settings.DatabaseURL)
}
