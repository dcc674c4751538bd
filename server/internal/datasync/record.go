package datasync

import (
	"bytes"
	"encoding/json"
	"reflect"
	"time"

	"github.com/google/uuid"

	"timepoint/server/api"
	"timepoint/server/internal/httpserver"
)

const (
	kindRoute    = "route"
	kindStop     = "stop"
	kindHoliday  = "holiday"
	kindFavorite = "favorite"
	kindConflict = "conflict"

	// timestampLayout has a fixed width, so comparing two timestamps as strings compares their times.
	timestampLayout = "2006-01-02T15:04:05.000Z"

	// envelopeBytes is what a record counts beyond its data, towards the quota and the page size.
	envelopeBytes = 200
)

var conflictNamespace = uuid.NewSHA1(uuid.NameSpaceOID, []byte("timepoint conflict record"))

type recordKey struct {
	kind, id string
}

// record is both a row of the records table and the contract's SyncRecord.
type record struct {
	Kind      string          `json:"kind"`
	ID        string          `json:"id"`
	UpdatedAt string          `json:"updatedAt"`
	Deleted   bool            `json:"deleted"`
	DeviceID  string          `json:"deviceId"`
	Data      json.RawMessage `json:"data"`
	Version   int64           `json:"-"`
	SizeBytes int64           `json:"-"`
}

func (r record) getKey() recordKey {
	return recordKey{r.Kind, r.ID}
}

func (r record) isNewerThan(other record) bool {
	return r.UpdatedAt > other.UpdatedAt
}

// hasSameContent ignores differences of key order, spacing and escaping in data.
func (r record) hasSameContent(other record) bool {
	if r.Deleted != other.Deleted {
		return false
	}
	if bytes.Equal(r.Data, other.Data) {
		return true
	}
	var parsed, otherParsed any
	return json.Unmarshal(r.Data, &parsed) == nil && json.Unmarshal(other.Data, &otherParsed) == nil &&
		reflect.DeepEqual(parsed, otherParsed)
}

// newConflictRecord wraps loser. The id depends only on loser, so a repeated push yields the same record.
func newConflictRecord(loser record, now time.Time) (record, error) {
	data, err := httpserver.EncodeJSON(loser)
	if err != nil {
		return record{}, err
	}
	return record{
		Kind:      kindConflict,
		ID:        uuid.NewSHA1(conflictNamespace, data).String(),
		UpdatedAt: now.UTC().Format(timestampLayout),
		DeviceID:  loser.DeviceID,
		Data:      data,
		SizeBytes: getSizeBytes(data),
	}, nil
}

func getSizeBytes(data []byte) int64 {
	return int64(len(data)) + envelopeBytes
}

func newRejection(r record, code api.RejectionCode) api.Rejection {
	return api.Rejection{Kind: r.Kind, ID: r.ID, Code: code}
}
