package records

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"

	json "github.com/go-json-experiment/json/v1"

	"marginbook/server/api"
)

const (
	maxIdentifierBytes = 512
	maxFieldsBytes     = 256 << 10
	// updatedAtLayout is the format of JavaScript's toISOString. It sorts by time as text.
	updatedAtLayout = "2006-01-02T15:04:05.000Z"
)

type recordKey struct {
	table, id string
}

// parseBatch returns the winning version of each valid record, and the invalid records.
func parseBatch(encodedRecords []json.RawMessage) ([]api.SyncRecord, []api.RejectedRecord) {
	winners := make([]api.SyncRecord, 0, len(encodedRecords))
	winnerIndexes := make(map[recordKey]int, len(encodedRecords))
	rejected := []api.RejectedRecord{}
	for index, encoded := range encodedRecords {
		record, err := parseRecord(encoded)
		if err != nil {
			rejected = append(rejected, api.RejectedRecord{Index: index, Table: record.Table, ID: record.ID, Reason: err.Error()})
			continue
		}
		key := recordKey{record.Table, record.ID}
		winnerIndex, isRepeated := winnerIndexes[key]
		switch {
		case !isRepeated:
			winnerIndexes[key] = len(winners)
			winners = append(winners, record)
		case compareVersions(record, winners[winnerIndex]) > 0:
			winners[winnerIndex] = record
		}
	}
	return winners, rejected
}

// compareVersions is the merge rule. upsertRecordsSQL applies the same rule to stored records.
func compareVersions(a, b api.SyncRecord) int {
	return cmp.Or(cmp.Compare(a.UpdatedAt, b.UpdatedAt), cmp.Compare(a.DeviceID, b.DeviceID))
}

// parseRecord returns the readable properties even with an error, so that a rejection can name them.
func parseRecord(encoded json.RawMessage) (api.SyncRecord, error) {
	var decoded struct {
		api.SyncRecord
		// Deleted shadows the embedded field to tell a missing value from false.
		Deleted *bool `json:"deleted"`
	}
	err := json.Unmarshal(encoded, &decoded)
	record := decoded.SyncRecord
	switch {
	case err != nil:
		return record, errors.New("the record is not an object or has a property of the wrong type")
	case !utf8.Valid(encoded):
		return record, errors.New("the record is not valid UTF-8")
	case decoded.Deleted == nil:
		return record, errors.New("deleted must be a boolean")
	case !bytes.HasPrefix(record.Fields, []byte("{")):
		return record, errors.New("fields must be an object")
	case len(record.Fields) > maxFieldsBytes:
		return record, fmt.Errorf("fields must have at most %d bytes", maxFieldsBytes)
	case !isISOInstant(record.UpdatedAt):
		return record, errors.New("updatedAt must have the format YYYY-MM-DDTHH:mm:ss.sssZ")
	}
	record.Deleted = *decoded.Deleted
	return record, cmp.Or(
		validateIdentifier("table", record.Table, encoded),
		validateIdentifier("id", record.ID, encoded),
		validateIdentifier("deviceId", record.DeviceID, encoded),
	)
}

func isISOInstant(value string) bool {
	instant, err := time.Parse(updatedAtLayout, value)
	return err == nil && instant.Format(updatedAtLayout) == value
}

// validateIdentifier refuses a value that could not be stored and returned unchanged.
func validateIdentifier(name, value string, encodedRecord []byte) error {
	if value == "" || len(value) > maxIdentifierBytes {
		return fmt.Errorf("%s must have 1 to %d bytes", name, maxIdentifierBytes)
	}
	if strings.ContainsRune(value, 0) || hasUnpairedSurrogate(name, value, encodedRecord) {
		return fmt.Errorf("%s must not contain U+0000 or an unpaired surrogate", name)
	}
	return nil
}

// hasUnpairedSurrogate reports whether value has more U+FFFD than the source of the property name,
// which is how encoding/json decodes an unpaired surrogate.
func hasUnpairedSurrogate(name, value string, encodedRecord []byte) bool {
	const replacement = string(utf8.RuneError)
	var properties map[string]json.RawMessage
	if !strings.Contains(value, replacement) || json.Unmarshal(encodedRecord, &properties) != nil {
		return false
	}
	source := strings.ToLower(string(properties[name]))
	return strings.Count(value, replacement) > strings.Count(source, replacement)+strings.Count(source, `\ufffd`)
}
