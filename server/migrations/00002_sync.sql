-- +goose Up
ALTER TABLE accounts
    -- Ties a cursor to this account and to this database history. A restore rotates it.
    ADD COLUMN sync_epoch     uuid NOT NULL DEFAULT gen_random_uuid(),
    ADD COLUMN last_version   bigint NOT NULL DEFAULT 0,
    ADD COLUMN purged_version bigint NOT NULL DEFAULT 0,
    ADD COLUMN stored_bytes   bigint NOT NULL DEFAULT 0;

CREATE TABLE records (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kind       text COLLATE "C" NOT NULL,
    id         text COLLATE "C" NOT NULL,
    version    bigint NOT NULL,
    -- The client's fixed-width UTC timestamp, exactly as sent.
    updated_at text NOT NULL,
    deleted    boolean NOT NULL,
    device_id  text NOT NULL,
    -- Not jsonb, which refuses \u0000 and unpaired surrogates.
    data       text NOT NULL,
    size_bytes integer NOT NULL,
    stored_at  timestamptz NOT NULL,
    PRIMARY KEY (account_id, kind, id)
);
-- The predicate is always true. It keeps lookups by key off this index: for an account that the statistics
-- have not seen, the planner would prefer it to the primary key, and scan the account once for each key.
CREATE UNIQUE INDEX records_version ON records (account_id, version) WHERE version > 0;
CREATE INDEX records_purgeable ON records (account_id, stored_at) WHERE deleted OR kind = 'conflict';

-- +goose Down
DROP TABLE records;
ALTER TABLE accounts
    DROP COLUMN sync_epoch,
    DROP COLUMN last_version,
    DROP COLUMN purged_version,
    DROP COLUMN stored_bytes;
