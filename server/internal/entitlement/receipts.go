package entitlement

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"maccontrolpad/server/internal/auth"
	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/ratelimit"
)

// Keeps one account from using up the stores' quotas.
var receiptsPerAccount = ratelimit.Limit{Name: "receiptsPerAccount", MaxCount: 60, Window: time.Hour}

// bindReceipt gives the purchase to the session's account, unless it already has an owner.
func (s *Service) bindReceipt(ctx context.Context, session auth.Session, prefixedReceipt string) error {
	if err := s.Limiter.CountRequest(ctx, session.Email, receiptsPerAccount); err != nil {
		return err
	}
	storeName, receipt, _ := strings.Cut(prefixedReceipt, ":")
	reference, err := s.validateReceipt(ctx, storeName, receipt)
	if err != nil {
		return err
	}

	// The first recheck comes early, to repeat a lookup or an acknowledgement that just failed.
	var ownerID int64
	var isRefunded bool
	err = s.Pool.QueryRow(ctx, `
		INSERT INTO purchases (account_id, store, store_reference, next_check_at)
		VALUES ($1, $2, $3, now() + $4::interval)
		ON CONFLICT (store, store_reference) DO UPDATE
		SET account_id = coalesce(purchases.account_id, excluded.account_id)
		RETURNING account_id, is_refunded`,
		session.AccountID, storeName, reference, recheckRetryDelay,
	).Scan(&ownerID, &isRefunded)
	switch {
	case err != nil:
		return fmt.Errorf("bind purchase: %w", err)
	case isRefunded:
		return failure.ErrPurchaseRefunded
	case ownerID != session.AccountID:
		return failure.ErrPurchaseBound
	}
	return nil
}

func (s *Service) validateReceipt(ctx context.Context, storeName, receipt string) (string, error) {
	store, isConfigured := s.Stores[storeName]
	if !isConfigured {
		if storeName == billing.AppStore || storeName == billing.GooglePlay {
			return "", fmt.Errorf("%w: store %s is not configured", failure.ErrStoreUnavailable, storeName)
		}
		return "", failure.ErrReceiptInvalid
	}
	reference, err := store.ValidateReceipt(ctx, receipt)
	if _, isRefusal := errors.AsType[*failure.Error](err); err != nil && !isRefusal {
		return "", fmt.Errorf("%w: %w", failure.ErrStoreUnavailable, err)
	}
	return reference, err
}

// DeleteUnboundPurchases deletes the purchases of deleted accounts, except refunded ones.
func (s *Service) DeleteUnboundPurchases(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `DELETE FROM purchases WHERE account_id IS NULL AND NOT is_refunded`)
	return err
}
