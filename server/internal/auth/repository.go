package auth

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

type account struct {
	ID    string
	Email string
}

type signInCode struct {
	Key          string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

type rateCounter struct {
	Key       string `gorm:"primaryKey"`
	HitCount  int
	ExpiresAt time.Time
}

type repository struct {
	db *gorm.DB
}

// incrementCounter adds one hit. A missing or expired counter restarts with expiresAt.
func (r repository) incrementCounter(ctx context.Context, key string, now, expiresAt time.Time) (rateCounter, error) {
	var counter rateCounter
	err := r.db.WithContext(ctx).Raw(`
		INSERT INTO rate_counters AS counter (key, hit_count, expires_at) VALUES (?, 1, ?)
		ON CONFLICT (key) DO UPDATE SET
			hit_count = CASE WHEN counter.expires_at > ? THEN counter.hit_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > ? THEN counter.expires_at ELSE excluded.expires_at END
		RETURNING *`, key, expiresAt, now, now).Scan(&counter).Error
	return counter, err
}

func (r repository) decrementCounter(ctx context.Context, key string) error {
	return r.db.WithContext(ctx).Model(&rateCounter{}).
		Where("key = ? AND hit_count > 0", key).
		Update("hit_count", gorm.Expr("hit_count - 1")).Error
}

func (r repository) saveCode(ctx context.Context, code signInCode) error {
	return r.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&code).Error
}

// countCodeAttempt counts one attempt, and returns the code if it is unexpired and had an attempt left.
func (r repository) countCodeAttempt(ctx context.Context, key string, now time.Time) (code signInCode, isFound bool, err error) {
	result := r.db.WithContext(ctx).Model(&code).Clauses(clause.Returning{}).
		Where("key = ? AND attempt_count < ? AND expires_at > ?", key, maxCodeAttempts, now).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	return code, result.RowsAffected == 1, result.Error
}

// deleteCode returns false if a concurrent request used or replaced code.
func (r repository) deleteCode(ctx context.Context, code signInCode) (bool, error) {
	result := r.db.WithContext(ctx).Delete(&signInCode{}, "key = ? AND code_hash = ?", code.Key, code.CodeHash)
	return result.RowsAffected == 1, result.Error
}

// createSession also creates the account of email if there is none.
func (r repository) createSession(ctx context.Context, email string, now time.Time) (Session, error) {
	var session Session
	// DO NOTHING would return no row for an existing account.
	err := r.db.WithContext(ctx).Raw(`
		WITH account AS (
			INSERT INTO accounts (email, created_at) VALUES (?, ?)
			ON CONFLICT (email) DO UPDATE SET email = excluded.email
			RETURNING id
		)
		INSERT INTO sessions (account_id, last_used_at) SELECT id, ? FROM account
		RETURNING *`, email, now, now).Scan(&session).Error
	return session, err
}

func (r repository) findSession(ctx context.Context, id string, usedAfter time.Time) (session Session, isFound bool, err error) {
	result := r.db.WithContext(ctx).Find(&session, "id = ? AND last_used_at > ?", id, usedAfter)
	return session, result.RowsAffected == 1, result.Error
}

func (r repository) touchSession(ctx context.Context, id string, now time.Time) error {
	return r.db.WithContext(ctx).Model(&Session{}).Where("id = ?", id).Update("last_used_at", now).Error
}

func (r repository) deleteSession(ctx context.Context, id string) error {
	return r.db.WithContext(ctx).Delete(&Session{}, "id = ?", id).Error
}

func (r repository) deleteAccountByID(ctx context.Context, id string) error {
	return r.db.WithContext(ctx).Delete(&account{}, "id = ?", id).Error
}

func (r repository) deleteAccountByEmail(ctx context.Context, email string) error {
	return r.db.WithContext(ctx).Delete(&account{}, "email = ?", email).Error
}

func (r repository) deleteExpired(ctx context.Context, now, idleSince time.Time) error {
	db := r.db.WithContext(ctx)
	return errors.Join(
		db.Delete(&signInCode{}, "expires_at <= ?", now).Error,
		db.Delete(&rateCounter{}, "expires_at <= ?", now).Error,
		db.Delete(&Session{}, "last_used_at <= ?", idleSince).Error,
	)
}
