-- The test logins. They sign in like any address, with a random code from the dev inbox.
-- An account that exists is left as it is; delete it in the app and restart to reset it.
WITH new_accounts AS (
    INSERT INTO accounts (email) VALUES ('pro@example.com'), ('full@example.com')
    ON CONFLICT DO NOTHING
    RETURNING id, email
), new_purchases AS (
    INSERT INTO purchases (account_id, store, store_reference, next_check_at)
    SELECT id, 'dev', gen_random_uuid(), now() FROM new_accounts
)
INSERT INTO devices (account_id, device_id, name, slot_number, last_seen_at)
SELECT id, gen_random_uuid(), name, slot_number, now() - idle_duration
FROM new_accounts, (
    VALUES ('Studio iPad', 1, interval '3 hours'), ('Old phone', 2, interval '19 days')
) AS sample_devices (name, slot_number, idle_duration)
WHERE email = 'full@example.com';
