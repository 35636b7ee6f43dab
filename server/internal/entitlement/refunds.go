package entitlement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"maccontrolpad/server/internal/billing"
)

const (
	recheckInterval   = 7 * 24 * time.Hour
	recheckRetryDelay = time.Hour
	// A run stops after this many failures for one store, which is then presumed to be down.
	maxRecheckFailures = 20
)

// RecheckPurchases asks the stores about every purchase that is due. Instances that run it at the
// same time divide the purchases between them. A failed check changes no entitlement.
func (s *Service) RecheckPurchases(ctx context.Context) error {
	var errs []error
	for storeName := range s.Stores {
		errs = append(errs, s.recheckStore(ctx, storeName))
	}
	return errors.Join(errs...)
}

// ImportRefunds marks the purchases on each store's refund list as refunded.
func (s *Service) ImportRefunds(ctx context.Context) error {
	for storeName, store := range s.Stores {
		lister, hasRefundList := store.(billing.RefundLister)
		if !hasRefundList {
			continue
		}
		references, err := lister.ListRefunds(ctx)
		if err != nil {
			return err
		}
		_, err = s.Pool.Exec(ctx, `UPDATE purchases SET is_refunded = true WHERE store = $1 AND store_reference = ANY($2)`, storeName, references)
		if err != nil {
			return fmt.Errorf("mark refunds of store %s: %w", storeName, err)
		}
	}
	return nil
}

func (s *Service) recheckStore(ctx context.Context, storeName string) error {
	var errs []error
	for len(errs) < maxRecheckFailures {
		purchaseID, reference, err := s.claimDuePurchase(ctx, storeName)
		if errors.Is(err, pgx.ErrNoRows) {
			break
		}
		if err != nil {
			return fmt.Errorf("claim purchase of store %s: %w", storeName, err)
		}
		if err := s.recheckPurchase(ctx, s.Stores[storeName], purchaseID, reference); err != nil {
			errs = append(errs, fmt.Errorf("recheck purchase %s: %w", purchaseID, err))
		}
	}
	return errors.Join(errs...)
}

// claimDuePurchase postpones one due purchase by recheckRetryDelay. That hides it from other
// instances, and schedules the retry if this check fails or the process exits.
func (s *Service) claimDuePurchase(ctx context.Context, storeName string) (purchaseID, reference string, err error) {
	err = s.Pool.QueryRow(ctx, `
		UPDATE purchases SET next_check_at = now() + $2::interval
		WHERE id = (
			SELECT id FROM purchases WHERE store = $1 AND next_check_at <= now()
			ORDER BY next_check_at LIMIT 1 FOR UPDATE SKIP LOCKED
		)
		RETURNING id, store_reference`,
		storeName, recheckRetryDelay,
	).Scan(&purchaseID, &reference)
	return purchaseID, reference, err
}

func (s *Service) recheckPurchase(ctx context.Context, store billing.Store, purchaseID, reference string) error {
	status, err := store.RecheckPurchase(ctx, reference)
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, `
		UPDATE purchases SET
			is_refunded = CASE WHEN @is_unchanged THEN is_refunded ELSE @is_refunded END,
			next_check_at = now() + @recheck_interval::interval
		WHERE id = @id`,
		pgx.NamedArgs{
			"id":               purchaseID,
			"is_unchanged":     status == billing.StatusUnchanged,
			"is_refunded":      status == billing.StatusRefunded,
			"recheck_interval": recheckInterval,
		})
	return err
}
