package auth

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"timepoint/server/internal/apierror"
)

// rateLimit allows maxCount hits for each subject in a window that starts with the first hit.
type rateLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

type rateLimits struct {
	codesPerEmail          rateLimit
	failuresPerEmail       rateLimit
	requestsPerClient      rateLimit
	verificationsPerClient rateLimit
}

func newRateLimits(policy Policy) rateLimits {
	return rateLimits{
		codesPerEmail:          rateLimit{"codes for this email address", policy.CodesPerEmailPerHour, time.Hour},
		failuresPerEmail:       rateLimit{"failed attempts for this email address", policy.FailuresPerEmailPerDay, 24 * time.Hour},
		requestsPerClient:      rateLimit{"code requests from this IP address", policy.RequestsPerClientPerHour, time.Hour},
		verificationsPerClient: rateLimit{"code attempts from this IP address", policy.RequestsPerClientPerHour, time.Hour},
	}
}

// countHit counts one hit by subject, and returns a 429 if that exceeds limit.
func (s *Service) countHit(ctx context.Context, limit rateLimit, subject string) error {
	now := s.now()
	counter, err := s.repository.incrementCounter(ctx, s.hashKey(limit.name, subject), now, now.Add(limit.window))
	if err != nil {
		return err
	}
	if counter.HitCount > limit.maxCount {
		return apierror.NewRateLimited(limit.name, counter.ExpiresAt.Sub(now))
	}
	return nil
}

// refundHit reverses one countHit.
func (s *Service) refundHit(ctx context.Context, limit rateLimit, subject string) error {
	return s.repository.decrementCounter(ctx, s.hashKey(limit.name, subject))
}

// hashKey returns a row key from which subject cannot be recovered without the secret.
func (s *Service) hashKey(namespace, subject string) string {
	mac := hmac.New(sha256.New, s.secret)
	mac.Write([]byte(namespace + "\x00" + subject))
	return hex.EncodeToString(mac.Sum(nil))
}
