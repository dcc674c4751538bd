package datasync

import (
	"encoding/base64"
	"encoding/binary"
	"net/http"

	"github.com/google/uuid"

	"timepoint/server/api"
	"timepoint/server/internal/apierror"
)

var (
	errCursorInvalid = apierror.New(http.StatusConflict, api.ErrorCodeCursorInvalid, "since is not a cursor of this account's current history")
	errCursorExpired = apierror.New(http.StatusGone, api.ErrorCodeCursorExpired, "deletions after since were purged; pull everything")
)

// cursor is a client's position in an account's history.
type cursor struct {
	Epoch uuid.UUID
	// Version is the last version delivered.
	Version int64
	// StartVersion is the account's last version when a full pull began. That client never held the
	// records deleted until then, so purging their tombstones does not expire its cursor.
	StartVersion int64
}

func (c cursor) encode() string {
	encoded := binary.BigEndian.AppendUint64(c.Epoch[:], uint64(c.Version))
	encoded = binary.BigEndian.AppendUint64(encoded, uint64(c.StartVersion))
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// resolveCursor checks since against account. An empty since starts a full pull.
func resolveCursor(since string, account accountState) (cursor, error) {
	if since == "" {
		return cursor{Epoch: account.SyncEpoch, StartVersion: account.LastVersion}, nil
	}
	var c cursor
	encoded, err := base64.RawURLEncoding.DecodeString(since)
	if err == nil {
		_, err = binary.Decode(encoded, binary.BigEndian, &c)
	}
	if err != nil || c.encode() != since {
		return cursor{}, errCursorInvalid
	}
	lowest, highest := min(c.Version, c.StartVersion), max(c.Version, c.StartVersion)
	if c.Epoch != account.SyncEpoch || lowest < 0 || highest > account.LastVersion {
		return cursor{}, errCursorInvalid
	}
	if highest < account.PurgedVersion {
		return cursor{}, errCursorExpired
	}
	return c, nil
}

// getCursorAfter returns the cursor that follows p, a page read from start.
func getCursorAfter(p page, start cursor, account accountState) cursor {
	if !p.hasMore {
		return cursor{Epoch: account.SyncEpoch, Version: account.LastVersion}
	}
	start.Version = p.records[len(p.records)-1].Version
	return start
}
