-- +goose Up
CREATE TABLE accounts (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id   uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id ON sessions (account_id);

-- Sign-out, account deletion and expiry all delete the row, so one trigger tells every replica to
-- close the session's WebSockets.
-- +goose StatementBegin
CREATE FUNCTION notify_session_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('session_revoked', OLD.id::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER session_revoked AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_session_revoked();

-- In both tables, key is an HMAC, so that they hold no email or IP address.
CREATE TABLE sign_in_codes (
    key           text PRIMARY KEY,
    code_hash     text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_counters (
    key        text PRIMARY KEY,
    hit_count  integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE rate_counters, sign_in_codes, sessions, accounts;
DROP FUNCTION notify_session_revoked;
