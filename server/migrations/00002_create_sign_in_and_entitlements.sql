-- +goose Up
ALTER TABLE accounts ADD COLUMN last_sign_in_at timestamptz NOT NULL DEFAULT now();

-- Keyed by address, not by account, so that requesting a code creates and reveals no account.
CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    request_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- One row holds a device's session and its slot, so deleting it ends both at once.
-- The check and the unique constraint on slot_number limit an account to two slots.
CREATE TABLE devices (
    account_id   bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_id    text NOT NULL,
    name         text NOT NULL,
    session_id   uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
    slot_number  smallint CHECK (slot_number IN (1, 2)),
    last_seen_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, device_id),
    UNIQUE (account_id, slot_number)
) WITH (fillfactor = 90); -- Free space lets an update of last_seen_at skip the indexes.

-- A refunded purchase outlives its account, so that its receipt cannot be bound again.
CREATE TABLE purchases (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id      bigint REFERENCES accounts ON DELETE SET NULL,
    store           text NOT NULL,
    store_reference text NOT NULL,
    is_refunded     boolean NOT NULL DEFAULT false,
    next_check_at   timestamptz NOT NULL,
    UNIQUE (store, store_reference)
);
CREATE INDEX purchases_account_id_index ON purchases (account_id);
CREATE INDEX purchases_next_check_index ON purchases (store, next_check_at);

-- +goose StatementBegin
CREATE FUNCTION notify_account_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('account_changed', OLD.account_id::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER devices_notify AFTER DELETE OR UPDATE OF slot_number, session_id ON devices
    FOR EACH ROW EXECUTE FUNCTION notify_account_changed();
CREATE TRIGGER purchases_notify AFTER UPDATE OF is_refunded ON purchases
    FOR EACH ROW WHEN (OLD.is_refunded <> NEW.is_refunded AND OLD.account_id IS NOT NULL)
    EXECUTE FUNCTION notify_account_changed();

-- +goose Down
DROP TABLE purchases, devices, rate_limits, sign_in_codes;
DROP FUNCTION notify_account_changed;
ALTER TABLE accounts DROP COLUMN last_sign_in_at;
