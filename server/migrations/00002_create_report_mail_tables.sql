-- +goose Up
-- A row stays when the seller selects another address, so its confirmation or stop is remembered.
CREATE TABLE recipients (
    id                  uuid        PRIMARY KEY,
    account_id          bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    address             text        NOT NULL,
    status              text        NOT NULL,
    is_selected         boolean     NOT NULL,
    is_confirmation_due boolean     NOT NULL,
    confirm_token       text        NOT NULL UNIQUE,
    confirm_expires_at  timestamptz NOT NULL,
    stop_token          text        NOT NULL UNIQUE,
    UNIQUE (account_id, address)
);
CREATE UNIQUE INDEX recipients_selected_idx ON recipients (account_id) WHERE is_selected;
CREATE INDEX recipients_confirmation_due_idx ON recipients (id) WHERE is_confirmation_due;

CREATE TABLE deliveries (
    id           uuid        PRIMARY KEY,
    account_id   bigint      NOT NULL REFERENCES accounts ON DELETE CASCADE,
    recipient_id uuid        NOT NULL REFERENCES recipients ON DELETE CASCADE,
    month        text        NOT NULL,
    format       text        NOT NULL,
    trigger      text        NOT NULL,
    status       text        NOT NULL,
    request_id   text,
    created_at   timestamptz NOT NULL,
    updated_at   timestamptz NOT NULL,
    UNIQUE (account_id, request_id)
);
CREATE UNIQUE INDEX deliveries_automatic_month_idx ON deliveries (account_id, month)
    WHERE trigger = 'automatic';
CREATE INDEX deliveries_recipient_id_idx ON deliveries (recipient_id);

-- One row for each object that the bucket may hold. It has no foreign keys because it must outlive
-- a deleted account until the object is deleted too.
CREATE TABLE report_files (
    delivery_id uuid        PRIMARY KEY,
    account_id  bigint      NOT NULL,
    created_at  timestamptz NOT NULL
);

-- Keyed by hash and kept for 24 hours, so that deleting an account does not reset its limits.
CREATE TABLE quota_usages (
    key_hash   bytea       NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX quota_usages_key_hash_idx ON quota_usages (key_hash, created_at);

-- +goose Down
DROP TABLE quota_usages, report_files, deliveries, recipients;
