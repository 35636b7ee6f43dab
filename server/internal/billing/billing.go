// Package billing defines what the server needs from an app store.
package billing

import "context"

// The prefixes of receipts, which are also the values of the column purchases.store.
const (
	AppStore   = "appStore"
	GooglePlay = "googlePlay"
)

// Status is what a recheck learned about a purchase.
type Status int

const (
	// StatusUnchanged means that the store's answer proves neither a refund nor its reversal.
	StatusUnchanged Status = iota
	// StatusPaid reverses an earlier refund.
	StatusPaid
	// StatusRefunded stops the purchase from granting Pro.
	StatusRefunded
)

// Store validates purchases of Pro.
type Store interface {
	// ValidateReceipt returns the store's unique reference to the purchase. A refusal is
	// failure.ErrReceiptInvalid, ErrPurchaseRefunded or ErrPurchasePending. Any other error is an outage.
	ValidateReceipt(ctx context.Context, receipt string) (reference string, err error)
	// RecheckPurchase returns an error when the check must be repeated soon.
	RecheckPurchase(ctx context.Context, reference string) (Status, error)
}

// RefundLister is a Store that also publishes a list of its recent refunds.
type RefundLister interface {
	ListRefunds(ctx context.Context) (references []string, err error)
}
