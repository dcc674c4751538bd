package auth

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"time"

	"golang.org/x/crypto/bcrypt"
)

const (
	codeLifetime       = 10 * time.Minute
	maxCodeAttempts    = 5
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionTouchInterval keeps most requests from writing to their session's row.
	sessionTouchInterval = time.Hour
)

// Policy holds the sign-in rules that an entry point chooses.
type Policy struct {
	GenerateCode             func(email string) (string, error)
	BcryptCost               int
	CodesPerEmailPerHour     int
	FailuresPerEmailPerDay   int
	RequestsPerClientPerHour int
}

// NewPolicy returns the production rules.
func NewPolicy() Policy {
	return Policy{
		GenerateCode:             generateRandomCode,
		BcryptCost:               bcrypt.DefaultCost,
		CodesPerEmailPerHour:     5,
		FailuresPerEmailPerDay:   20,
		RequestsPerClientPerHour: 100,
	}
}

func generateRandomCode(string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%06d", number), nil
}
