package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"timepoint/server/internal/apierror"
)

// SessionRevokedChannel is notified with the id of each deleted session, by a trigger on the table.
const SessionRevokedChannel = "session_revoked"

// Session is a row of the sessions table. A token is valid only while its row exists.
type Session struct {
	ID         string
	AccountID  string
	LastUsedAt time.Time
}

// Authenticate returns the live session that token names, and records its use.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithStrictDecoding(),
	)
	if err != nil {
		return Session{}, apierror.ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return Session{}, apierror.ErrUnauthorized
	}
	return s.UseSession(ctx, sessionID.String())
}

// UseSession returns the live session with sessionID, and records its use.
func (s *Service) UseSession(ctx context.Context, sessionID string) (Session, error) {
	now := s.now()
	session, isFound, err := s.repository.findSession(ctx, sessionID, now.Add(-sessionIdleTimeout))
	if err != nil {
		return Session{}, err
	}
	if !isFound {
		return Session{}, apierror.ErrUnauthorized
	}
	if now.Sub(session.LastUsedAt) >= sessionTouchInterval {
		err = s.repository.touchSession(ctx, sessionID, now)
	}
	return session, err
}

// SignOut revokes one session.
func (s *Service) SignOut(ctx context.Context, sessionID string) error {
	return s.repository.deleteSession(ctx, sessionID)
}

func (s *Service) signToken(session Session) (string, error) {
	claims := jwt.RegisteredClaims{ID: session.ID, Subject: session.AccountID, IssuedAt: jwt.NewNumericDate(s.now())}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}
