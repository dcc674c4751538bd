package datasync

import (
	"time"

	"timepoint/server/api"
)

const (
	// maxComparedBytes bounds the stored data that one push reads for its winners' conflict checks.
	maxComparedBytes = 2 * maxPushBytes
	// conflictHeadroomDivisor lets conflict records exceed the quota by a tenth, so that a full
	// account still accepts concurrent edits.
	conflictHeadroomDivisor = 10
)

// edit pairs a pushed record with the stored one of the same key.
type edit struct {
	pushed pushedRecord
	// stored is nil for a new key. Its Data is loaded only if needsStoredData.
	stored *record
	// conflict is the conflict record to store, or nil.
	conflict *record
}

func (e edit) isWinner() bool {
	return e.stored == nil || e.pushed.isNewerThan(*e.stored)
}

// isConcurrent reports whether another device changed the route or stop after the edit began.
func (e edit) isConcurrent() bool {
	return e.stored != nil && (e.pushed.Kind == kindRoute || e.pushed.Kind == kindStop) &&
		e.stored.DeviceID != e.pushed.DeviceID && e.stored.UpdatedAt != e.pushed.baseUpdatedAt
}

func (e edit) needsStoredData() bool {
	return !e.isWinner() || e.isConcurrent()
}

// buildConflict returns the conflict record for the losing side, or nil if no content is lost.
func (e edit) buildConflict(now time.Time) (*record, error) {
	if !e.isConcurrent() {
		return nil, nil
	}
	loser := e.pushed.record
	if e.isWinner() {
		loser = *e.stored
	}
	if loser.Deleted || e.pushed.hasSameContent(*e.stored) {
		return nil, nil
	}
	conflict, err := newConflictRecord(loser, now)
	return &conflict, err
}

// getGrowthBytes returns the change in the account's size, without the conflict record.
func (e edit) getGrowthBytes() int64 {
	switch {
	case e.stored == nil:
		return e.pushed.SizeBytes
	case e.isWinner():
		return e.pushed.SizeBytes - e.stored.SizeBytes
	default:
		return 0
	}
}

// fitsQuota is false also when only the conflict record does not fit. Rejecting that edit keeps both
// versions: the stored one here, and the pushed one on its device.
func (e edit) fitsQuota(storedBytes, quotaBytes int64) bool {
	growthBytes := e.getGrowthBytes()
	if growthBytes > 0 && storedBytes+growthBytes > quotaBytes {
		return false
	}
	return e.conflict == nil || storedBytes+growthBytes+e.conflict.SizeBytes <= quotaBytes+quotaBytes/conflictHeadroomDivisor
}

// deferExcessEdits bounds the stored data that a push loads, and so its memory and its response.
func deferExcessEdits(edits []edit) (accepted []edit, deferred []api.Rejection) {
	var returnedBytes, comparedBytes int64
	for _, e := range edits {
		switch {
		case !e.needsStoredData():
		case !e.isWinner() && returnedBytes < maxPageBytes:
			returnedBytes += e.stored.SizeBytes
		case e.isWinner() && comparedBytes < maxComparedBytes:
			comparedBytes += e.stored.SizeBytes
		default:
			deferred = append(deferred, newRejection(e.pushed.record, api.RejectionCodeRetry))
			continue
		}
		accepted = append(accepted, e)
	}
	return accepted, deferred
}

// mergeResult is what a push stores and reports.
type mergeResult struct {
	winners   []record
	conflicts []record
	// returned holds the stored version of each pushed record that did not win.
	returned    []record
	rejected    []api.Rejection
	storedBytes int64
}

// mergeEdits decides each edit, for an account that holds storedBytes of quotaBytes.
func mergeEdits(edits []edit, storedBytes, quotaBytes int64) mergeResult {
	result := mergeResult{storedBytes: storedBytes}
	for _, e := range edits {
		if e.fitsQuota(result.storedBytes, quotaBytes) {
			result.addEdit(e)
		} else {
			result.rejected = append(result.rejected, newRejection(e.pushed.record, api.RejectionCodeQuotaExceeded))
		}
	}
	return result
}

func (result *mergeResult) addEdit(e edit) {
	result.storedBytes += e.getGrowthBytes()
	if e.conflict != nil {
		result.storedBytes += e.conflict.SizeBytes
		result.conflicts = append(result.conflicts, *e.conflict)
	}
	if !e.isWinner() {
		result.returned = append(result.returned, *e.stored)
		return
	}
	result.winners = append(result.winners, e.pushed.record)
	if e.pushed.hasDuplicate {
		result.returned = append(result.returned, e.pushed.record)
	}
}
