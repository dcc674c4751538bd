package datasync

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"timepoint/server/api"
)

// pushResponse shadows the generated Records, as pullResponse does.
type pushResponse struct {
	api.PushResponse
	Records []record `json:"records"`
}

// push merges request's records in one transaction, and returns the other changes after its cursor.
func (s *Service) push(ctx context.Context, accountID string, request api.PushRequest) (pushResponse, error) {
	pushed, invalid := parseRecords(request.Records)
	var response pushResponse
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		response, err = s.applyPush(repository{db: tx, accountID: accountID}, request.Since, pushed)
		return err
	})
	response.Rejected = append(invalid, response.Rejected...)
	return response, err
}

func (s *Service) applyPush(repo repository, since string, pushed []pushedRecord) (pushResponse, error) {
	// The lock makes versions commit in order. With a sequence, a pull could skip a slower push.
	account, err := repo.lockAccount()
	if err != nil {
		return pushResponse{}, err
	}
	start, err := resolveCursor(since, account)
	if err != nil {
		return pushResponse{}, err
	}
	now := s.now()
	edits, deferred, err := prepareEdits(repo, pushed, now)
	if err != nil {
		return pushResponse{}, err
	}
	result := mergeEdits(edits, account.StoredBytes, s.quotaBytes)

	// Conflict records take the lower versions, so that all that the client lacks is one range.
	lastUnseenVersion := account.LastVersion + int64(len(result.conflicts))
	account, err = repo.saveRecords(account, slices.Concat(result.conflicts, result.winners), result.storedBytes, now)
	if err != nil {
		return pushResponse{}, err
	}
	changes, err := repo.readPage(start.Version, lastUnseenVersion)
	if err != nil {
		return pushResponse{}, err
	}
	response := pushResponse{Records: joinRecords(changes.records, result.returned)}
	response.Rejected = append(deferred, result.rejected...)
	response.Cursor, response.HasMore = getCursorAfter(changes, start, account).encode(), changes.hasMore
	return response, nil
}

// prepareEdits loads all that mergeEdits needs, with a fixed number of statements.
func prepareEdits(repo repository, pushed []pushedRecord, now time.Time) ([]edit, []api.Rejection, error) {
	keys := make([]recordKey, len(pushed))
	for index, p := range pushed {
		keys[index] = p.getKey()
	}
	stored, err := repo.findRecords(keys, envelopeColumns)
	if err != nil {
		return nil, nil, err
	}
	edits := make([]edit, len(pushed))
	for index, p := range pushed {
		edits[index] = edit{pushed: p, stored: stored[p.getKey()]}
	}
	edits, deferred := deferExcessEdits(edits)
	if err := loadStoredData(repo, edits); err != nil {
		return nil, nil, err
	}
	return edits, deferred, attachNewConflicts(repo, edits, now)
}

func loadStoredData(repo repository, edits []edit) error {
	var keys []recordKey
	for _, e := range edits {
		if e.needsStoredData() {
			keys = append(keys, e.pushed.getKey())
		}
	}
	loaded, err := repo.findRecords(keys, allColumns)
	for index, e := range edits {
		if stored, ok := loaded[e.pushed.getKey()]; ok {
			edits[index].stored = stored
		}
	}
	return err
}

// attachNewConflicts sets each edit's conflict record, unless an earlier push stored it.
func attachNewConflicts(repo repository, edits []edit, now time.Time) error {
	var keys []recordKey
	for index, e := range edits {
		conflict, err := e.buildConflict(now)
		if err != nil {
			return err
		}
		if conflict != nil {
			edits[index].conflict = conflict
			keys = append(keys, conflict.getKey())
		}
	}
	existing, err := repo.findRecords(keys, envelopeColumns)
	for index, e := range edits {
		if e.conflict != nil && existing[e.conflict.getKey()] != nil {
			edits[index].conflict = nil
		}
	}
	return err
}

// joinRecords returns changes, followed by each record of returned that is not among them.
func joinRecords(changes, returned []record) []record {
	isChange := make(map[recordKey]bool, len(changes))
	for _, r := range changes {
		isChange[r.getKey()] = true
	}
	return append(changes, slices.DeleteFunc(returned, func(r record) bool { return isChange[r.getKey()] })...)
}
