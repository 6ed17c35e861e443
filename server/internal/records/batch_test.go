package records

import (
	"strings"
	"testing"

	json "github.com/go-json-experiment/json/v1"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// encodeRecord returns a valid record whose property name has the JSON text value, or is missing
// if value is empty.
func encodeRecord(name, value string) json.RawMessage {
	properties := map[string]string{
		"table": `"sales"`, "id": `"sale"`, "updatedAt": `"2026-03-14T09:00:00.000Z"`,
		"deviceId": `"phone"`, "deleted": "false", "fields": "{}",
	}
	properties[name] = value
	var members []string
	for name, value := range properties {
		if value != "" {
			members = append(members, `"`+name+`": `+value)
		}
	}
	return json.RawMessage("{" + strings.Join(members, ",") + "}")
}

func TestParseRecordRejects(t *testing.T) {
	for name, testCase := range map[string]struct{ property, value, reason string }{
		"missing table":          {"table", "", "table must have"},
		"empty id":               {"id", `""`, "id must have"},
		"long id":                {"id", `"` + strings.Repeat("x", 513) + `"`, "id must have"},
		"numeric id":             {"id", "7", "wrong type"},
		"NUL in id":              {"id", `"a\u0000"`, "U+0000"},
		"surrogate in deviceId":  {"deviceId", `"\ufffd\ud83d"`, "unpaired surrogate"},
		"missing deleted":        {"deleted", "", "deleted must be"},
		"numeric deleted":        {"deleted", "1", "wrong type"},
		"null fields":            {"fields", "null", "fields must be an object"},
		"array fields":           {"fields", "[]", "fields must be an object"},
		"large fields":           {"fields", `{"a":"` + strings.Repeat("x", maxFieldsBytes) + `"}`, "fields must have at most"},
		"invalid UTF-8":          {"fields", "{\"a\":\"\xff\"}", "UTF-8"},
		"no milliseconds":        {"updatedAt", `"2026-03-14T09:00:00Z"`, "updatedAt"},
		"zone offset":            {"updatedAt", `"2026-03-14T09:00:00.000+01:00"`, "updatedAt"},
		"one-digit hour":         {"updatedAt", `"2026-03-14T9:00:00.000Z"`, "updatedAt"},
		"day that doesn't exist": {"updatedAt", `"2026-02-30T09:00:00.000Z"`, "updatedAt"},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseRecord(encodeRecord(testCase.property, testCase.value))
			assert.ErrorContains(t, err, testCase.reason)
		})
	}
}

func TestParseRecordAccepts(t *testing.T) {
	for name, testCase := range map[string]struct{ property, value string }{
		"first year":              {"updatedAt", `"0000-01-01T00:00:00.000Z"`},
		"last year":               {"updatedAt", `"9999-12-31T23:59:59.999Z"`},
		"escaped U+FFFD in id":    {"id", `"\uFFFD"`},
		"surrogate pair in id":    {"id", `"\ud83d\ude00"`},
		"unknown envelope member": {"origin", `"import"`},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := parseRecord(encodeRecord(testCase.property, testCase.value))
			assert.NoError(t, err)
		})
	}
}

func TestRejectionNamesARecordWithAWrongType(t *testing.T) {
	_, rejected := parseBatch([]json.RawMessage{encodeRecord("deleted", `"no"`)})

	require.Len(t, rejected, 1)
	assert.Equal(t, "sale", rejected[0].ID)
}

func FuzzAcceptedRecordSurvivesEncoding(f *testing.F) {
	for _, seed := range []string{"null", "7", string(encodeRecord("fields", `{"a":"\ud83d\u0000"}`))} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, encoded []byte) {
		record, err := parseRecord(encoded)
		if err != nil {
			return
		}
		reencoded, err := json.Marshal(record)
		require.NoError(t, err)
		reparsed, err := parseRecord(reencoded)
		require.NoError(t, err)
		// Marshal compacts and escapes fields, so only the envelope is compared.
		record.Fields, reparsed.Fields = nil, nil
		assert.Equal(t, record, reparsed)
	})
}
