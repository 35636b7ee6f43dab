package entitlement

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/auth"
)

// ReleaseDevice frees the slot of one of the account's devices, ends that device's session, and
// returns the remaining slots. It succeeds for an unknown deviceID, so that a retry is safe.
func (s *Service) ReleaseDevice(ctx context.Context, session auth.Session, deviceID string) ([]api.Slot, error) {
	_, err := s.Pool.Exec(ctx, `DELETE FROM devices WHERE account_id = $1 AND device_id = $2`, session.AccountID, deviceID)
	if err != nil {
		return nil, fmt.Errorf("release device: %w", err)
	}
	return s.listSlots(ctx, session.AccountID)
}

// ensureSlot returns the account's slots, after giving the device one if it had none and one was free.
func (s *Service) ensureSlot(ctx context.Context, session auth.Session) ([]api.Slot, error) {
	slots, err := s.listSlots(ctx, session.AccountID)
	if err != nil || hasSlot(slots, session.DeviceID) {
		return slots, err
	}
	if err := s.claimFreeSlot(ctx, session); err != nil {
		return nil, fmt.Errorf("claim slot: %w", err)
	}
	return s.listSlots(ctx, session.AccountID)
}

// claimFreeSlot locks the account so that concurrent claims see each other. Without the lock, the
// table's constraints would still hold the limit, but by failing the later claims.
func (s *Service) claimFreeSlot(ctx context.Context, session auth.Session) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, session.AccountID); err != nil {
			return err
		}
		_, err := tx.Exec(ctx, `
			WITH free_slot (slot_number) AS (
				VALUES (1), (2) EXCEPT SELECT slot_number FROM devices WHERE account_id = $1
				ORDER BY 1 LIMIT 1
			)
			UPDATE devices SET slot_number = free_slot.slot_number FROM free_slot
			WHERE session_id = $2 AND devices.slot_number IS NULL`,
			session.AccountID, session.ID)
		return err
	})
}

func (s *Service) listSlots(ctx context.Context, accountID int64) ([]api.Slot, error) {
	rows, err := s.Pool.Query(ctx, `
		SELECT device_id, name, last_seen_at AS last_seen FROM devices
		WHERE account_id = $1 AND slot_number IS NOT NULL ORDER BY slot_number`,
		accountID)
	if err != nil {
		return nil, fmt.Errorf("list slots: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowToStructByName[api.Slot])
}
