package datasync

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"timepoint/server/api"
	"timepoint/server/internal/testkit/property"
)

const stopID = "0f1d1eaa-4079-51ef-a219-f529ce2f5ada"

// buildEnvelope returns a valid stop, with field set to the JSON text value, or removed if value is empty.
func buildEnvelope(field, value string) api.PushedRecord {
	fields := map[string]string{
		"kind": `"stop"`, "id": `"` + stopID + `"`, "updatedAt": `"2027-01-12T08:06:00.100Z"`,
		"deleted": "false", "deviceId": `"phone"`, "data": "{}",
	}
	fields[field] = value
	var members []string
	for name, text := range fields {
		if text != "" {
			members = append(members, `"`+name+`": `+text)
		}
	}
	return []byte("{" + strings.Join(members, ",") + "}")
}

func nestObjects(depth int) string {
	return strings.Repeat(`{"a":`, depth) + "1" + strings.Repeat("}", depth)
}

func TestParseRecordNamesTheInvalidField(t *testing.T) {
	for _, test := range []struct {
		field    string
		expected api.RejectionCode
		values   []string
	}{
		{"kind", "invalid_kind", []string{"", `"conflict"`, `"reminder"`, "7", "null"}},
		{"id", "invalid_id", []string{"", `"1"`, `"2027-01-12"`, `"{` + stopID + `}"`, `"\u0000"`, "[]"}},
		{"updatedAt", "invalid_updated_at", []string{
			"", "1799741160100", `"2027-01-12T08:06:00Z"`, `"2027-01-12T8:06:00.100Z"`,
			`"2027-02-30T08:06:00.100Z"`, `"2027-01-12T08:06:00.100+02:00"`,
		}},
		{"baseUpdatedAt", "invalid_base_updated_at", []string{`""`, `"yesterday"`, "0"}},
		{"deleted", "invalid_deleted", []string{"", `"false"`, "0", "null"}},
		{"deviceId", "invalid_device_id", []string{"", `""`, `"a\u0000"`, `"\ud83d"`, `"` + strings.Repeat("é", 33) + `"`, "{}"}},
		{"data", "invalid_data", []string{"", "null", "[]", `"text"`, "{\"a\":\"\xff\"}", nestObjects(65)}},
	} {
		for _, value := range test.values {
			_, code := parseRecord(buildEnvelope(test.field, value))

			assert.Equal(t, test.expected, code, "%s = %.40s", test.field, value)
		}
	}
}

func TestParseRecordAcceptsValuesAtTheLimits(t *testing.T) {
	for _, member := range [][2]string{
		{"data", nestObjects(64)},
		{"deviceId", `"` + strings.Repeat("a", 64) + `"`},
		{"id", `"` + strings.ToUpper(stopID) + `"`},
		{"baseUpdatedAt", "null"},
		{"unknownField", "[1]"},
	} {
		_, code := parseRecord(buildEnvelope(member[0], member[1]))

		assert.Empty(t, code, member[0])
	}
}

func TestHolidayIDIsACalendarDate(t *testing.T) {
	assert.True(t, isValidID(kindHoliday, "2028-02-29"))
	assert.False(t, isValidID(kindHoliday, "2027-02-29"))
	assert.False(t, isValidID(kindHoliday, stopID))
}

func TestMeasureDepthIgnoresBracketsInStrings(t *testing.T) {
	property.Check(t, func(t *rapid.T) {
		text := rapid.StringOf(rapid.SampledFrom([]rune(`{}[]"\a`)))
		var value any = text.Draw(t, "leaf")
		depth := rapid.IntRange(0, 70).Draw(t, "depth")
		for range depth {
			if rapid.Bool().Draw(t, "isArray") {
				value = []any{text.Draw(t, "sibling"), value}
			} else {
				value = map[string]any{text.Draw(t, "key"): value}
			}
		}
		encoded, err := json.Marshal(value)
		require.NoError(t, err)

		assert.Equal(t, depth, measureDepth(encoded))
	})
}
