// Package fakestore stands in for an app store. It accepts the receipts of the app's fake billing.
package fakestore

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"

	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/failure"
)

// Name is the prefix of the store's receipts.
const Name = "dev"

// Store implements billing.Store. Every receipt but an empty one is a purchase, and is its own reference.
type Store struct {
	IsDown atomic.Bool

	statuses sync.Map
}

// SetStatus refunds a purchase, or reverses its refund.
func (s *Store) SetStatus(reference string, status billing.Status) {
	s.statuses.Store(reference, status)
}

// ValidateReceipt implements billing.Store.
func (s *Store) ValidateReceipt(ctx context.Context, receipt string) (string, error) {
	status, err := s.RecheckPurchase(ctx, receipt)
	switch {
	case err != nil:
		return "", err
	case receipt == "":
		return "", failure.ErrReceiptInvalid
	case status == billing.StatusRefunded:
		return "", failure.ErrPurchaseRefunded
	}
	return receipt, nil
}

// RecheckPurchase implements billing.Store.
func (s *Store) RecheckPurchase(_ context.Context, reference string) (billing.Status, error) {
	if s.IsDown.Load() {
		return billing.StatusUnchanged, errors.New("the fake store is down")
	}
	if status, isSet := s.statuses.Load(reference); isSet {
		return status.(billing.Status), nil
	}
	return billing.StatusPaid, nil
}
