package datasync

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"timepoint/server/internal/apierror"
	"timepoint/server/internal/database"
)

// ChangedChannel is notified with the account's id when a push that stored something commits.
const ChangedChannel = "records_changed"

const (
	allColumns      = "kind, id, updated_at, deleted, device_id, version, size_bytes, data"
	envelopeColumns = "kind, id, updated_at, deleted, device_id, version, size_bytes, NULL AS data"

	// purgeableCondition matches the records_purgeable index.
	purgeableCondition = "(deleted OR kind = 'conflict') AND stored_at < ?"
)

// accountState holds the sync columns of the accounts table.
type accountState struct {
	SyncEpoch     uuid.UUID
	LastVersion   int64
	PurgedVersion int64
	StoredBytes   int64
}

// page is a run of records in version order.
type page struct {
	records []record
	hasMore bool
}

// repository reads and writes the records of one account.
type repository struct {
	db        *gorm.DB
	accountID string
}

func (r repository) getAccount(clauses ...clause.Expression) (accountState, error) {
	var account accountState
	result := r.db.Table("accounts").Select("sync_epoch", "last_version", "purged_version", "stored_bytes").
		Clauses(clauses...).Find(&account, "id = ?", r.accountID)
	if result.Error == nil && result.RowsAffected == 0 {
		return account, apierror.ErrUnauthorized
	}
	return account, result.Error
}

func (r repository) lockAccount() (accountState, error) {
	return r.getAccount(clause.Locking{Strength: clause.LockingStrengthUpdate})
}

// readPage returns the first page of versions in (afterVersion, lastVersion].
func (r repository) readPage(afterVersion, lastVersion int64) (page, error) {
	if afterVersion >= lastVersion {
		return page{records: []record{}}, nil
	}
	// "version > 0" is the predicate of the records_version index.
	records, err := r.queryRecords(`
		SELECT `+allColumns+` FROM (
			SELECT *, sum(size_bytes) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - size_bytes AS preceding_bytes
			FROM records WHERE account_id = ? AND version > 0 AND version > ? AND version <= ?
			ORDER BY version LIMIT ?
		) AS candidates
		WHERE preceding_bytes < ? ORDER BY version`,
		r.accountID, afterVersion, lastVersion, maxPageRecords, maxPageBytes)
	if err != nil {
		return page{}, err
	}
	var totalBytes int64
	for _, stored := range records {
		totalBytes += stored.SizeBytes
	}
	isFull := len(records) == maxPageRecords || totalBytes >= maxPageBytes
	return page{records: records, hasMore: isFull && records[len(records)-1].Version < lastVersion}, nil
}

// findRecords returns columns of the stored records among keys.
func (r repository) findRecords(keys []recordKey, columns string) (map[recordKey]*record, error) {
	if len(keys) == 0 {
		return nil, nil
	}
	kinds, ids := make([]string, len(keys)), make([]string, len(keys))
	for index, key := range keys {
		kinds[index], ids[index] = key.kind, key.id
	}
	// LIMIT keeps the planner to one primary key lookup for each key, whatever the account's size.
	records, err := r.queryRecords(`
		SELECT stored.* FROM unnest(?::text[], ?::text[]) AS keys (kind, id), LATERAL (
			SELECT `+columns+` FROM records WHERE account_id = ? AND kind = keys.kind AND id = keys.id LIMIT 1
		) AS stored`, database.NewArray(kinds), database.NewArray(ids), r.accountID)
	found := make(map[recordKey]*record, len(records))
	for index := range records {
		found[records[index].getKey()] = &records[index]
	}
	return found, err
}

// queryRecords runs a query of allColumns or envelopeColumns. It scans by hand, since GORM's reflection slows a pull.
func (r repository) queryRecords(query string, args ...any) ([]record, error) {
	rows, err := r.db.Raw(query, args...).Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	records := []record{}
	var row record
	for rows.Next() {
		err := rows.Scan(&row.Kind, &row.ID, &row.UpdatedAt, &row.Deleted, &row.DeviceID, &row.Version, &row.SizeBytes, (*[]byte)(&row.Data))
		if err != nil {
			return nil, err
		}
		records = append(records, row)
	}
	return records, rows.Err()
}

// saveRecords stores records under the next versions of the locked account, and returns its new state.
func (r repository) saveRecords(account accountState, records []record, storedBytes int64, now time.Time) (accountState, error) {
	if len(records) == 0 {
		return account, nil
	}
	if err := r.upsertRecords(records, account.LastVersion, now); err != nil {
		return account, err
	}
	account.LastVersion += int64(len(records))
	account.StoredBytes = storedBytes
	return account, r.db.Exec(`
		UPDATE accounts SET last_version = ?, stored_bytes = ? WHERE id = ? RETURNING pg_notify(?, id::text)`,
		account.LastVersion, account.StoredBytes, r.accountID, ChangedChannel).Error
}

func (r repository) upsertRecords(records []record, lastVersion int64, now time.Time) error {
	var kinds, ids, updatedAts, deviceIDs, data []string
	var deletedFlags []bool
	var sizes []int64
	for _, saved := range records {
		kinds = append(kinds, saved.Kind)
		ids = append(ids, saved.ID)
		updatedAts = append(updatedAts, saved.UpdatedAt)
		deletedFlags = append(deletedFlags, saved.Deleted)
		deviceIDs = append(deviceIDs, saved.DeviceID)
		data = append(data, string(saved.Data))
		sizes = append(sizes, saved.SizeBytes)
	}
	return r.db.Exec(`
		INSERT INTO records (account_id, stored_at, version, kind, id, updated_at, deleted, device_id, data, size_bytes)
		SELECT ?::uuid, ?::timestamptz, ?::bigint + ordinal, kind, id, updated_at, deleted, device_id, data, size_bytes
		FROM unnest(?::text[], ?::text[], ?::text[], ?::boolean[], ?::text[], ?::text[], ?::bigint[])
			WITH ORDINALITY AS saved (kind, id, updated_at, deleted, device_id, data, size_bytes, ordinal)
		ON CONFLICT (account_id, kind, id) DO UPDATE SET
			stored_at = excluded.stored_at, version = excluded.version, updated_at = excluded.updated_at,
			deleted = excluded.deleted, device_id = excluded.device_id, data = excluded.data,
			size_bytes = excluded.size_bytes`,
		r.accountID, now, lastVersion,
		database.NewArray(kinds), database.NewArray(ids), database.NewArray(updatedAts), database.NewArray(deletedFlags),
		database.NewArray(deviceIDs), database.NewArray(data), database.NewArray(sizes)).Error
}

// purge deletes the tombstones and conflict records stored before cutoff. It runs in a transaction.
func (r repository) purge(cutoff time.Time) error {
	// A push also locks the account before its records, so the two cannot deadlock.
	if err := r.db.Exec("SELECT FROM accounts WHERE id = ? FOR UPDATE", r.accountID).Error; err != nil {
		return err
	}
	return r.db.Exec(`
		WITH purged AS (
			DELETE FROM records WHERE account_id = ? AND `+purgeableCondition+` RETURNING version, size_bytes
		)
		UPDATE accounts SET
			purged_version = greatest(purged_version, (SELECT max(version) FROM purged)),
			stored_bytes = stored_bytes - (SELECT coalesce(sum(size_bytes), 0) FROM purged)
		WHERE id = ?`, r.accountID, cutoff, r.accountID).Error
}

func findPurgeableAccounts(db *gorm.DB, cutoff time.Time) ([]string, error) {
	var accountIDs []string
	err := db.Table("records").Where(purgeableCondition, cutoff).Distinct().Pluck("account_id", &accountIDs).Error
	return accountIDs, err
}
