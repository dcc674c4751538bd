package datasync

import (
	"encoding/json"
	"errors"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"

	"timepoint/server/api"
)

const (
	maxDeviceIDBytes = 64
	maxDataDepth     = 64
	uuidLength       = 36
)

var rejectionCodesByField = map[string]api.RejectionCode{
	"kind":          api.RejectionCodeInvalidKind,
	"id":            api.RejectionCodeInvalidID,
	"updatedAt":     api.RejectionCodeInvalidUpdatedAt,
	"baseUpdatedAt": api.RejectionCodeInvalidBaseUpdatedAt,
	"deleted":       api.RejectionCodeInvalidDeleted,
	"deviceId":      api.RejectionCodeInvalidDeviceID,
}

// envelope is a pushed record before validation.
type envelope struct {
	Kind          string          `json:"kind"`
	ID            string          `json:"id"`
	UpdatedAt     string          `json:"updatedAt"`
	BaseUpdatedAt *string         `json:"baseUpdatedAt"`
	Deleted       *bool           `json:"deleted"`
	DeviceID      string          `json:"deviceId"`
	Data          json.RawMessage `json:"data"`
}

// pushedRecord is a valid record of a push.
type pushedRecord struct {
	record
	// baseUpdatedAt is empty for a new record.
	baseUpdatedAt string
	// hasDuplicate means that the push held another record with this key, which lost to this one.
	hasDuplicate bool
}

// parseRecords validates each record, and keeps the newest of those that share a key.
func parseRecords(rawRecords []api.PushedRecord) (valid []pushedRecord, rejected []api.Rejection) {
	valid, rejected = make([]pushedRecord, 0, len(rawRecords)), []api.Rejection{}
	indexByKey := make(map[recordKey]int, len(rawRecords))
	for _, raw := range rawRecords {
		pushed, code := parseRecord(raw)
		if code != "" {
			rejected = append(rejected, newRejection(pushed.record, code))
			continue
		}
		index, isDuplicate := indexByKey[pushed.getKey()]
		if !isDuplicate {
			indexByKey[pushed.getKey()] = len(valid)
			valid = append(valid, pushed)
			continue
		}
		if pushed.isNewerThan(valid[index].record) {
			valid[index] = pushed
		}
		valid[index].hasDuplicate = true
	}
	return valid, rejected
}

// parseRecord returns an empty code for a valid record. An invalid one keeps what was readable of its key.
func parseRecord(raw api.PushedRecord) (pushedRecord, api.RejectionCode) {
	var parsed envelope
	err := json.Unmarshal(raw, &parsed)
	pushed := pushedRecord{record: record{
		Kind:      parsed.Kind,
		ID:        parsed.ID,
		UpdatedAt: parsed.UpdatedAt,
		Deleted:   parsed.Deleted != nil && *parsed.Deleted,
		DeviceID:  parsed.DeviceID,
		Data:      parsed.Data,
		SizeBytes: getSizeBytes(parsed.Data),
	}}
	if parsed.BaseUpdatedAt != nil {
		pushed.baseUpdatedAt = *parsed.BaseUpdatedAt
	}
	if typeErr, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeErr.Field != "" {
		return pushed, rejectionCodesByField[typeErr.Field]
	}
	if err != nil {
		return pushed, api.RejectionCodeInvalidRecord
	}
	return pushed, parsed.validate()
}

func (e envelope) validate() api.RejectionCode {
	switch {
	case e.Kind != kindRoute && e.Kind != kindStop && e.Kind != kindHoliday && e.Kind != kindFavorite:
		return api.RejectionCodeInvalidKind
	case !isValidID(e.Kind, e.ID):
		return api.RejectionCodeInvalidID
	case !matchesLayout(timestampLayout, e.UpdatedAt):
		return api.RejectionCodeInvalidUpdatedAt
	case e.BaseUpdatedAt != nil && !matchesLayout(timestampLayout, *e.BaseUpdatedAt):
		return api.RejectionCodeInvalidBaseUpdatedAt
	case e.Deleted == nil:
		return api.RejectionCodeInvalidDeleted
	case !isValidDeviceID(e.DeviceID):
		return api.RejectionCodeInvalidDeviceID
	case len(e.Data) == 0 || e.Data[0] != '{' || !utf8.Valid(e.Data) || measureDepth(e.Data) > maxDataDepth:
		return api.RejectionCodeInvalidData
	default:
		return ""
	}
}

func isValidID(kind, id string) bool {
	if kind == kindHoliday {
		return matchesLayout(time.DateOnly, id)
	}
	return len(id) == uuidLength && uuid.Validate(id) == nil
}

// isValidDeviceID refuses U+FFFD too, which the JSON decoder substitutes for invalid text.
func isValidDeviceID(deviceID string) bool {
	return deviceID != "" && len(deviceID) <= maxDeviceIDBytes &&
		!strings.ContainsFunc(deviceID, func(r rune) bool { return unicode.IsControl(r) || r == utf8.RuneError })
}

// matchesLayout is stricter than time.Parse, which also accepts a one-digit hour and a decimal comma.
func matchesLayout(layout, value string) bool {
	parsed, err := time.Parse(layout, value)
	return err == nil && parsed.Format(layout) == value
}

// measureDepth returns the deepest nesting of objects and arrays in validJSON.
func measureDepth(validJSON []byte) int {
	depth, maxDepth, isInString := 0, 0, false
	for index := 0; index < len(validJSON); index++ {
		switch character := validJSON[index]; {
		case character == '\\':
			index++
		case character == '"':
			isInString = !isInString
		case isInString:
		case character == '{' || character == '[':
			depth++
			maxDepth = max(maxDepth, depth)
		case character == '}' || character == ']':
			depth--
		}
	}
	return maxDepth
}
