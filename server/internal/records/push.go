package records

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	json "github.com/go-json-experiment/json/v1"

	"marginbook/server/api"
	"marginbook/server/internal/accounts"
	"marginbook/server/internal/apierror"
)

// upsertRecordsSQL merges a batch and returns the account's new revision. The statement has $n
// placeholders and no "?", so GORM passes the slices to pgx as arrays instead of expanding them.
const upsertRecordsSQL = `
	WITH written AS (
		INSERT INTO records AS stored
			(account_id, revision, table_name, record_id, updated_at, device_id, deleted, fields)
		SELECT $1, $2 + ordinality, table_name, record_id, updated_at, device_id, deleted, fields
		FROM unnest($3::text[], $4::text[], $5::text[], $6::text[], $7::boolean[], $8::text[])
			WITH ORDINALITY AS pushed (table_name, record_id, updated_at, device_id, deleted, fields)
		ON CONFLICT (account_id, table_name, record_id) DO UPDATE
		SET revision = excluded.revision, updated_at = excluded.updated_at,
			device_id = excluded.device_id, deleted = excluded.deleted, fields = excluded.fields
		WHERE (excluded.updated_at, excluded.device_id) > (stored.updated_at, stored.device_id)
		RETURNING revision
	)
	UPDATE accounts SET revision = coalesce((SELECT max(revision) FROM written), revision)
	WHERE id = $1
	RETURNING revision`

// Push merges the valid records in one transaction and reports the invalid ones.
func (s *Store) Push(ctx context.Context, account accounts.Account, cursor Cursor, encodedRecords []json.RawMessage) (api.PushResponse, error) {
	if len(encodedRecords) > MaxBatchSize {
		return api.PushResponse{}, apierror.New(api.ErrorCodeBatchTooLarge,
			"records has %d items; the limit is %d", len(encodedRecords), MaxBatchSize)
	}
	if cursor.isAhead(account) {
		if _, err := s.replaceEpoch(ctx, account); err != nil {
			return api.PushResponse{}, err
		}
	}

	batch, rejected := parseBatch(encodedRecords)
	var locked accounts.Account
	var revision int64
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if locked, err = accounts.Lock(tx, account.ID); err != nil {
			return err
		}
		revision, err = upsertRecords(tx, locked, batch)
		return err
	})
	if err != nil {
		return api.PushResponse{}, fmt.Errorf("push %d records: %w", len(batch), err)
	}
	if revision > locked.Revision {
		s.notifier.Notify(ctx, account.ID)
	}
	return api.PushResponse{Epoch: locked.Epoch, Revision: revision, Rejected: rejected}, nil
}

func upsertRecords(tx *gorm.DB, account accounts.Account, batch []api.SyncRecord) (int64, error) {
	var (
		tables       = make([]string, len(batch))
		ids          = make([]string, len(batch))
		updatedAts   = make([]string, len(batch))
		deviceIDs    = make([]string, len(batch))
		deletedFlags = make([]bool, len(batch))
		fields       = make([][]byte, len(batch))
	)
	for index, record := range batch {
		tables[index] = record.Table
		ids[index] = record.ID
		updatedAts[index] = record.UpdatedAt
		deviceIDs[index] = record.DeviceID
		deletedFlags[index] = record.Deleted
		fields[index] = record.Fields
	}
	var revision int64
	// GORM's own Scan formats every argument for its logger, which takes longer than the statement.
	err := tx.Raw(upsertRecordsSQL, account.ID, account.Revision, tables, ids, updatedAts, deviceIDs, deletedFlags, fields).
		Row().Scan(&revision)
	return revision, err
}
