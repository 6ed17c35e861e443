package records

import (
	"context"
	"fmt"

	"marginbook/server/api"
	"marginbook/server/internal/accounts"
)

const maxPageBytes = 4 << 20

// selectPageSQL returns records until their running size reaches the byte limit. The last record
// may cross it. The subquery in LIMIT hides its value from the planner, which on stale statistics
// would otherwise read and sort all remaining records for each page.
const selectPageSQL = `
	SELECT revision, running_bytes, table_name, record_id, updated_at, device_id, deleted, fields
	FROM (
		SELECT *, sum(byte_count) OVER (ORDER BY revision ROWS UNBOUNDED PRECEDING) AS running_bytes
		FROM (
			SELECT *, octet_length(table_name) + octet_length(record_id) + octet_length(updated_at)
				+ octet_length(device_id) + octet_length(fields) AS byte_count
			FROM records
			WHERE account_id = ? AND revision > ? AND revision <= ? AND device_id <> ?
			ORDER BY revision
			LIMIT (SELECT ?::integer)
		) AS candidates
	) AS sized
	WHERE running_bytes - byte_count < ?
	ORDER BY revision`

// PageQuery selects one page of records.
type PageQuery struct {
	After Cursor
	// ExcludedDeviceID, if not empty, leaves out the records that this device wrote.
	ExcludedDeviceID string
	Limit            int
}

// Pull returns the records after query.After, up to account.Revision. A record that is replaced
// meanwhile moves past that revision and so into a later pull.
func (s *Store) Pull(ctx context.Context, account accounts.Account, query PageQuery) (api.PullResponse, error) {
	if !query.After.isInEpoch(account) {
		query.After = Cursor{}
	}
	if query.After.isAhead(account) {
		var err error
		if account, err = s.replaceEpoch(ctx, account); err != nil {
			return api.PullResponse{}, err
		}
		query.After = Cursor{}
	}

	page := api.PullResponse{
		Epoch:          account.Epoch,
		Revision:       account.Revision,
		LatestRevision: account.Revision,
		Records:        []api.SyncRecord{},
	}
	if query.After.Revision == account.Revision {
		return page, nil
	}
	if err := s.fillPage(ctx, &page, account, query); err != nil {
		return api.PullResponse{}, fmt.Errorf("pull after revision %d: %w", query.After.Revision, err)
	}
	return page, nil
}

func (s *Store) fillPage(ctx context.Context, page *api.PullResponse, account accounts.Account, query PageQuery) error {
	rows, err := s.db.WithContext(ctx).Raw(selectPageSQL,
		account.ID, query.After.Revision, account.Revision, query.ExcludedDeviceID, query.Limit, maxPageBytes).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	var lastRevision, byteCount int64
	for rows.Next() {
		var record api.SyncRecord
		err := rows.Scan(&lastRevision, &byteCount,
			&record.Table, &record.ID, &record.UpdatedAt, &record.DeviceID, &record.Deleted, (*[]byte)(&record.Fields))
		if err != nil {
			return err
		}
		page.Records = append(page.Records, record)
	}
	if isFull := len(page.Records) == query.Limit || byteCount >= maxPageBytes; isFull {
		page.Revision = lastRevision
		page.HasMore = lastRevision < account.Revision
	}
	return rows.Err()
}
