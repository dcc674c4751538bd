// Package datasync copies records between one account's devices.
package datasync

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"timepoint/server/api"
)

const (
	// DefaultQuotaBytes is the production limit of one account's records.
	DefaultQuotaBytes = 200 << 20

	maxPushBytes   = 6 << 20
	maxPushRecords = 2000
	maxPageBytes   = 2 << 20
	maxPageRecords = 2000
	retentionTime  = 30 * 24 * time.Hour
)

// Service merges pushes and answers pulls.
type Service struct {
	db         *gorm.DB
	quotaBytes int64
	now        func() time.Time
}

// NewService returns a Service that allows each account quotaBytes of records.
func NewService(db *gorm.DB, quotaBytes int64, now func() time.Time) *Service {
	return &Service{db: db, quotaBytes: quotaBytes, now: now}
}

// pullResponse shadows the generated Records, whose raw JSON would be encoded twice.
type pullResponse struct {
	api.PullResponse
	Records []record `json:"records"`
}

// pull returns one page of the changes after since, from one snapshot.
func (s *Service) pull(ctx context.Context, accountID, since string) (pullResponse, error) {
	var response pullResponse
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		repo := repository{db: tx, accountID: accountID}
		account, err := repo.getAccount()
		if err != nil {
			return err
		}
		start, err := resolveCursor(since, account)
		if err != nil {
			return err
		}
		changes, err := repo.readPage(start.Version, account.LastVersion)
		response.Records, response.HasMore = changes.records, changes.hasMore
		response.Cursor = getCursorAfter(changes, start, account).encode()
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return response, err
}

// PurgeExpired deletes the tombstones and conflict records that were stored over retentionTime ago.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db, cutoff := s.db.WithContext(ctx), s.now().Add(-retentionTime)
	accountIDs, err := findPurgeableAccounts(db, cutoff)
	if err != nil {
		return err
	}
	for _, accountID := range accountIDs {
		err := db.Transaction(func(tx *gorm.DB) error {
			return repository{db: tx, accountID: accountID}.purge(cutoff)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// ResetAfterRestore invalidates every cursor and session. A restored database reuses version numbers
// and contains sessions that were revoked after the backup.
func ResetAfterRestore(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("UPDATE accounts SET sync_epoch = gen_random_uuid()").Error; err != nil {
			return err
		}
		return tx.Exec("DELETE FROM sessions").Error
	})
}

func (s *Service) getLastVersion(ctx context.Context, accountID string) (int64, error) {
	account, err := repository{db: s.db.WithContext(ctx), accountID: accountID}.getAccount()
	return account.LastVersion, err
}
