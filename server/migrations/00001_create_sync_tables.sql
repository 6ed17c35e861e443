-- +goose Up
CREATE TABLE accounts (
    id                 bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    dropbox_account_id text   NOT NULL UNIQUE,
    epoch              uuid   NOT NULL DEFAULT gen_random_uuid(),
    revision           bigint NOT NULL DEFAULT 0
);

-- A session outlives its account with a null account_id, so that a device that was offline still
-- learns of the deletion.
CREATE TABLE sessions (
    id                 uuid        PRIMARY KEY,
    account_id         bigint      REFERENCES accounts ON DELETE SET NULL,
    refresh_token_hash bytea       NOT NULL UNIQUE,
    expires_at         timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_idx ON sessions (account_id);

-- The "C" collation compares bytes, as the merge rule requires, whatever the database's locale.
-- fields is text because jsonb refuses \u0000 and unpaired surrogates.
-- account_id has no foreign key, whose check for each row would slow a push. Records are written
-- and deleted only under their account's row lock.
CREATE TABLE records (
    account_id bigint  NOT NULL,
    revision   bigint  NOT NULL,
    table_name text    COLLATE "C" NOT NULL,
    record_id  text    COLLATE "C" NOT NULL,
    updated_at text    COLLATE "C" NOT NULL,
    device_id  text    COLLATE "C" NOT NULL,
    deleted    boolean NOT NULL,
    fields     text    NOT NULL,
    PRIMARY KEY (account_id, table_name, record_id)
);
CREATE INDEX records_account_id_revision_idx ON records (account_id, revision);

-- +goose Down
DROP TABLE records, sessions, accounts;
