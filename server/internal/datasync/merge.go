package datasync

import (
	"time"

	"timepoint/server/api"
)

const (
	// maxComparedBytes bounds the stored data that one push reads for its winners' conflict checks.
	maxComparedBytes = 2 * maxPushBytes
	// conflictHeadroomDivisor lets conflict records exceed the quota by a tenth, so that an edit
	// to a full account does not discard the concurrent one.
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
		if e.isWinner() {
			result.addWinner(e, quotaBytes)
		} else {
			result.addLoser(e, quotaBytes)
		}
	}
	return result
}

func (result *mergeResult) addWinner(e edit, quotaBytes int64) {
	addedBytes := e.pushed.SizeBytes
	if e.stored != nil {
		addedBytes -= e.stored.SizeBytes
	}
	if addedBytes > 0 && result.storedBytes+addedBytes > quotaBytes {
		result.rejected = append(result.rejected, newRejection(e.pushed.record, api.RejectionCodeQuotaExceeded))
		return
	}
	result.storedBytes += addedBytes
	result.winners = append(result.winners, e.pushed.record)
	if e.pushed.hasDuplicate {
		result.returned = append(result.returned, e.pushed.record)
	}
	if e.conflict != nil {
		result.addConflict(*e.conflict, quotaBytes)
	}
}

func (result *mergeResult) addLoser(e edit, quotaBytes int64) {
	// A rejected record stays on its device, so the edit survives without a conflict record.
	if e.conflict != nil && !result.addConflict(*e.conflict, quotaBytes) {
		result.rejected = append(result.rejected, newRejection(e.pushed.record, api.RejectionCodeQuotaExceeded))
		return
	}
	result.returned = append(result.returned, *e.stored)
}

// addConflict adds conflict if the account has space, and reports whether it did.
func (result *mergeResult) addConflict(conflict record, quotaBytes int64) bool {
	if result.storedBytes+conflict.SizeBytes > quotaBytes+quotaBytes/conflictHeadroomDivisor {
		return false
	}
	result.storedBytes += conflict.SizeBytes
	result.conflicts = append(result.conflicts, conflict)
	return true
}
