package googleplay

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/outbound"
)

const (
	statePurchased    = 0
	stateCanceled     = 1
	statePending      = 2
	stateAcknowledged = 1
)

var (
	// The token is a path segment, so it must not be ".." or end in a method such as ":consume".
	purchaseTokenPattern = regexp.MustCompile(`^[\w-][\w.=-]*$`)
	// Any other status, such as 401 or 403, is a fault of the server's configuration or of Google.
	unknownTokenStatuses = []outbound.StatusError{http.StatusBadRequest, http.StatusNotFound, http.StatusGone}
)

type productPurchase struct {
	// A pointer, because the zero value would turn a missing field into statePurchased.
	PurchaseState        *int `json:"purchaseState"`
	AcknowledgementState int  `json:"acknowledgementState"`
}

type voidedPurchasePage struct {
	VoidedPurchases []struct {
		PurchaseToken string `json:"purchaseToken"`
	} `json:"voidedPurchases"`
	TokenPagination struct {
		NextPageToken string `json:"nextPageToken"`
	} `json:"tokenPagination"`
}

// ListRefunds returns the tokens of the purchases that Google voided in the last 30 days.
func (s *Store) ListRefunds(ctx context.Context) ([]string, error) {
	var purchaseTokens []string
	query := url.Values{}
	for {
		var page voidedPurchasePage
		request := outbound.Request{URL: s.purchasesURL + "/voidedpurchases?" + query.Encode()}
		if err := outbound.SendRequest(ctx, s.client, request, &page); err != nil {
			return nil, fmt.Errorf("list Google Play voided purchases: %w", err)
		}
		for _, voided := range page.VoidedPurchases {
			purchaseTokens = append(purchaseTokens, voided.PurchaseToken)
		}
		if page.TokenPagination.NextPageToken == "" {
			return purchaseTokens, nil
		}
		query.Set("token", page.TokenPagination.NextPageToken)
	}
}

func (s *Store) fetchPaidPurchase(ctx context.Context, purchaseToken string) (productPurchase, error) {
	var purchase productPurchase
	if !purchaseTokenPattern.MatchString(purchaseToken) {
		return purchase, failure.ErrReceiptInvalid
	}
	err := outbound.SendRequest(ctx, s.client, outbound.Request{URL: s.formatPurchaseURL(purchaseToken)}, &purchase)
	if status, _ := errors.AsType[outbound.StatusError](err); slices.Contains(unknownTokenStatuses, status) {
		return purchase, fmt.Errorf("%w: %w", failure.ErrReceiptInvalid, err)
	}
	if err != nil {
		return purchase, fmt.Errorf("get Google Play purchase: %w", err)
	}
	return purchase, checkPurchaseState(purchase.PurchaseState)
}

func checkPurchaseState(state *int) error {
	if state == nil {
		return errors.New("purchaseState is missing")
	}
	switch *state {
	case statePurchased:
		return nil
	case stateCanceled:
		return failure.ErrPurchaseRefunded
	case statePending:
		return failure.ErrPurchasePending
	default:
		return fmt.Errorf("purchaseState %d is unknown", *state)
	}
}

func (s *Store) acknowledgePurchase(ctx context.Context, purchaseToken string, purchase productPurchase) error {
	if purchase.AcknowledgementState == stateAcknowledged {
		return nil
	}
	request := outbound.Request{Method: http.MethodPost, URL: s.formatPurchaseURL(purchaseToken) + ":acknowledge", JSONBody: "{}"}
	if err := outbound.SendRequest(ctx, s.client, request, nil); err != nil {
		return fmt.Errorf("acknowledge Google Play purchase: %w", err)
	}
	return nil
}

func (s *Store) formatPurchaseURL(purchaseToken string) string {
	return s.purchasesURL + "/products/" + url.PathEscape(s.productID) + "/tokens/" + url.PathEscape(purchaseToken)
}
