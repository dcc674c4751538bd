// Package config reads and validates the settings.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes = 32
	// publishedSecret is the JWT_SECRET of .env.example, which anyone can read.
	publishedSecret = "development-only-secret-do-not-use-in-production"
)

// The values of SMTP_TLS.
const (
	TLSStartTLS = "starttls"
	TLSImplicit = "tls"
	TLSNone     = "none"
)

// Database holds the settings that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of the HTTP server.
type Server struct {
	Database
	Port            int            `env:"PORT" envDefault:"8080"`
	JWTSecret       string         `env:"JWT_SECRET,notEmpty"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	PlacesRateLimit int            `env:"PLACES_RATE_LIMIT" envDefault:"600"`
}

// SMTP holds the settings of the mail server.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT,notEmpty"`
	From     string `env:"SMTP_FROM,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	TLS      string `env:"SMTP_TLS" envDefault:"starttls"`
}

// Release holds the settings of `timepoint-server serve`.
type Release struct {
	Server Server
	SMTP   SMTP
}

// LoadDatabase reads DATABASE_URL from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return parseSettings[Database](environment)
}

// LoadServer reads the HTTP server's settings from environment. The error names each bad setting.
func LoadServer(environment map[string]string) (Server, error) {
	server, err := parseSettings[Server](environment)
	if err != nil {
		return Server{}, err
	}
	errs := []error{validatePort("PORT", server.Port)}
	if len(server.JWTSecret) < minSecretBytes {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes", minSecretBytes))
	}
	if server.PlacesRateLimit < 1 {
		errs = append(errs, errors.New("PLACES_RATE_LIMIT must be at least 1"))
	}
	return server, errors.Join(errs...)
}

// LoadRelease reads every production setting from environment. The error names each bad setting.
func LoadRelease(environment map[string]string) (Release, error) {
	server, serverErr := LoadServer(environment)
	smtp, smtpErr := loadSMTP(environment)
	errs := []error{serverErr, smtpErr}
	if server.JWTSecret == publishedSecret {
		errs = append(errs, errors.New("JWT_SECRET is the published development value; generate one with `openssl rand -base64 48`"))
	}
	return Release{Server: server, SMTP: smtp}, errors.Join(errs...)
}

func loadSMTP(environment map[string]string) (SMTP, error) {
	smtp, err := parseSettings[SMTP](environment)
	if err != nil {
		return SMTP{}, err
	}
	errs := []error{validatePort("SMTP_PORT", smtp.Port)}
	if _, err := mail.ParseAddress(smtp.From); err != nil {
		errs = append(errs, fmt.Errorf("SMTP_FROM must be an email address: %w", err))
	}
	if smtp.TLS != TLSStartTLS && smtp.TLS != TLSImplicit && smtp.TLS != TLSNone {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, tls or none, got %q", smtp.TLS))
	}
	if (smtp.Username == "") != (smtp.Password == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	return smtp, errors.Join(errs...)
}

func parseSettings[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[[]netip.Prefix](): parseProxies},
	})
	// The library reports a value of the wrong type by its Go field name.
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseErr.Name)
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return settings, fmt.Errorf("%s is invalid: %w", name, parseErr.Err)
	}
	return settings, err
}

// parseProxies parses comma-separated IP addresses and CIDR ranges.
func parseProxies(value string) (any, error) {
	var proxies []netip.Prefix
	for entry := range strings.SplitSeq(value, ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = netip.PrefixFrom(address, address.BitLen()).String()
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return nil, fmt.Errorf("%q is not an IP address or CIDR range", entry)
		}
		proxies = append(proxies, prefix)
	}
	return proxies, nil
}

func validatePort(name string, port int) error {
	if port < 1 || port > 65535 {
		return fmt.Errorf("%s must be between 1 and 65535, got %d", name, port)
	}
	return nil
}
