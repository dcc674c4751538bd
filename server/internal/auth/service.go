// Package auth implements sign-in by email code, sessions and account deletion.
package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
)

const refundTimeout = 2 * time.Second

var (
	codePattern = regexp.MustCompile(`^[0-9]{6}$`)

	errInvalidCode     = apierror.New(http.StatusUnauthorized, api.ErrorCodeInvalidCode, "code is wrong, used or expired")
	errMailUnavailable = apierror.New(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable, "the mail server did not accept the message")
)

// Mailer delivers sign-in codes.
type Mailer interface {
	SendCode(ctx context.Context, email, code string) error
}

// Service holds the sign-in rules.
type Service struct {
	repository repository
	mailer     Mailer
	secret     []byte
	policy     Policy
	limits     rateLimits
	now        func() time.Time
}

// NewService returns a Service. secret signs tokens and keys the hashes of addresses.
func NewService(db *gorm.DB, mailer Mailer, secret string, policy Policy, now func() time.Time) *Service {
	return &Service{
		repository: repository{db: db},
		mailer:     mailer,
		secret:     []byte(secret),
		policy:     policy,
		limits:     newRateLimits(policy),
		now:        now,
	}
}

// RequestCode mails a new code to an address, invalidating any earlier one.
func (s *Service) RequestCode(ctx context.Context, emailInput, clientAddress string) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.countHit(ctx, s.limits.requestsPerClient, clientAddress); err != nil {
		return err
	}
	if err := s.countHit(ctx, s.limits.codesPerEmail, email); err != nil {
		return err
	}
	code, err := s.createCode(ctx, email)
	if err != nil {
		return err
	}
	if err := s.mailer.SendCode(ctx, email, code); err != nil {
		// A mail outage must not exhaust the address's quota, even if it outlasted ctx.
		refundCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refundTimeout)
		defer cancel()
		return errors.Join(errMailUnavailable, err, s.refundHit(refundCtx, s.limits.codesPerEmail, email))
	}
	return nil
}

// SignIn exchanges a code for a new session, creating the account if needed.
func (s *Service) SignIn(ctx context.Context, emailInput, code, clientAddress string) (api.VerifyResponse, error) {
	email, err := s.consumeCode(ctx, emailInput, code, clientAddress)
	if err != nil {
		return api.VerifyResponse{}, err
	}
	session, err := s.repository.createSession(ctx, email, s.now())
	if err != nil {
		return api.VerifyResponse{}, err
	}
	token, err := s.signToken(session)
	return api.VerifyResponse{Token: token, AccountID: session.AccountID}, err
}

// DeleteAccount erases an account with its records and sessions.
func (s *Service) DeleteAccount(ctx context.Context, accountID string) error {
	return s.repository.deleteAccountByID(ctx, accountID)
}

// DeleteAccountByCode erases the account of an address, if it has one.
func (s *Service) DeleteAccountByCode(ctx context.Context, emailInput, code, clientAddress string) error {
	email, err := s.consumeCode(ctx, emailInput, code, clientAddress)
	if err != nil {
		return err
	}
	return s.repository.deleteAccountByEmail(ctx, email)
}

// DeleteExpired deletes expired codes, rate counters and sessions.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.now()
	return s.repository.deleteExpired(ctx, now, now.Add(-sessionIdleTimeout))
}

func (s *Service) createCode(ctx context.Context, email string) (string, error) {
	code, err := s.policy.GenerateCode(email)
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), s.policy.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}
	return code, s.repository.saveCode(ctx, signInCode{
		Key:       s.getCodeKey(email),
		CodeHash:  string(codeHash),
		ExpiresAt: s.now().Add(codeLifetime),
	})
}

// consumeCode checks and deletes the address's code, and returns the normalised address.
func (s *Service) consumeCode(ctx context.Context, emailInput, code, clientAddress string) (string, error) {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return "", err
	}
	if err := s.countHit(ctx, s.limits.verificationsPerClient, clientAddress); err != nil {
		return "", err
	}
	// Both attempt counters increase before the comparison, so concurrent guesses cannot exceed them.
	if err := s.countHit(ctx, s.limits.failuresPerEmail, email); err != nil {
		return "", err
	}
	stored, isFound, err := s.repository.countCodeAttempt(ctx, s.getCodeKey(email), s.now())
	if err != nil {
		return "", err
	}
	if !isFound || !matchesCode(stored.CodeHash, code) {
		return "", errInvalidCode
	}
	isDeleted, err := s.repository.deleteCode(ctx, stored)
	if err != nil {
		return "", err
	}
	if !isDeleted {
		return "", errInvalidCode
	}
	return email, s.refundHit(ctx, s.limits.failuresPerEmail, email)
}

func (s *Service) getCodeKey(email string) string {
	return s.hashKey("sign-in code", email)
}

func matchesCode(codeHash, code string) bool {
	return codePattern.MatchString(code) && bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)) == nil
}
