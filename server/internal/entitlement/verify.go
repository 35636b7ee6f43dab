// Package entitlement binds purchases to accounts, and gives each account with Pro two device slots.
package entitlement

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/auth"
	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/ratelimit"
)

// Service decides which devices have Pro.
type Service struct {
	Pool    *pgxpool.Pool
	Limiter *ratelimit.Limiter
	// Stores holds the configured stores by their receipt prefix.
	Stores map[string]billing.Store
}

// VerifyDevice binds the request's receipt, if any, and gives the device a slot if the account has Pro.
// The receipt stays bound when the result is a deviceLimit failure.
func (s *Service) VerifyDevice(ctx context.Context, session auth.Session, request api.EntitlementRequest) (api.Entitlement, error) {
	if err := checkIdentity(session, request); err != nil {
		return api.Entitlement{}, err
	}
	if request.PurchaseReceipt != "" {
		if err := s.bindReceipt(ctx, session, request.PurchaseReceipt); err != nil {
			return api.Entitlement{}, err
		}
	}

	entitlement, err := s.recordVerification(ctx, session)
	if err != nil || !entitlement.Pro {
		return entitlement, err
	}
	if entitlement.Slots, err = s.ensureSlot(ctx, session); err != nil {
		return api.Entitlement{}, err
	}
	if !hasSlot(entitlement.Slots, session.DeviceID) {
		return api.Entitlement{}, failure.NewDeviceLimit(entitlement.Slots)
	}
	return entitlement, nil
}

func checkIdentity(session auth.Session, request api.EntitlementRequest) error {
	email, err := auth.NormalizeEmail(request.Email)
	if err != nil {
		return err
	}
	if email != session.Email || request.DeviceID != session.DeviceID {
		return failure.ErrSessionMismatch
	}
	return nil
}

// recordVerification extends the session, and returns the account's entitlement without its slots.
func (s *Service) recordVerification(ctx context.Context, session auth.Session) (api.Entitlement, error) {
	entitlement := api.Entitlement{Slots: []api.Slot{}}
	err := s.Pool.QueryRow(ctx, `
		UPDATE devices SET last_seen_at = now() WHERE session_id = $1
		RETURNING last_seen_at, (
			SELECT coalesce(min(id::text), '') FROM purchases
			WHERE account_id = devices.account_id AND NOT is_refunded
		)`,
		session.ID,
	).Scan(&entitlement.LastVerified, &entitlement.PurchaseID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Entitlement{}, failure.ErrSessionEnded
	}
	if err != nil {
		return api.Entitlement{}, fmt.Errorf("record verification: %w", err)
	}
	entitlement.Pro = entitlement.PurchaseID != ""
	return entitlement, nil
}

func hasSlot(slots []api.Slot, deviceID string) bool {
	return slices.ContainsFunc(slots, func(slot api.Slot) bool { return slot.DeviceID == deviceID })
}
