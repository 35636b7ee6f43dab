package auth

import (
	"context"
	"fmt"
)

// DeleteAccount deletes the account of session with all its devices, and unbinds its purchases.
func (s *Service) DeleteAccount(ctx context.Context, session Session) error {
	_, err := s.Pool.Exec(ctx, `
		WITH deleted_code AS (DELETE FROM sign_in_codes WHERE email = $1)
		DELETE FROM accounts WHERE id = $2`,
		session.Email, session.AccountID)
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	return nil
}

// DeleteUnusedAccounts deletes the accounts that have neither a device nor a purchase.
func (s *Service) DeleteUnusedAccounts(ctx context.Context) error {
	// The condition on last_sign_in_at protects a sign-in whose device this statement cannot see yet.
	_, err := s.Pool.Exec(ctx, `
		DELETE FROM accounts
		WHERE last_sign_in_at < now() - interval '1 day'
			AND NOT EXISTS (SELECT FROM devices WHERE account_id = accounts.id)
			AND NOT EXISTS (SELECT FROM purchases WHERE account_id = accounts.id)`)
	return err
}
