// Package googleplay validates and acknowledges purchase tokens through the Google Play Developer API.
package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/jwt"

	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/failure"
)

const requestTimeout = 5 * time.Second

// Config identifies the app and its service account.
type Config struct {
	PackageName string `env:"GOOGLE_PLAY_PACKAGE_NAME,notEmpty"`
	ProductID   string `env:"GOOGLE_PLAY_PRODUCT_ID,notEmpty"`
	// ServiceAccount is the JSON key that Google Cloud issues.
	ServiceAccount string `env:"GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,file,notEmpty"`
	APIURL         string `env:"GOOGLE_PLAY_API_URL" envDefault:"https://androidpublisher.googleapis.com"`
}

// Store implements billing.Store and billing.RefundLister. A reference is the purchase token.
type Store struct {
	purchasesURL string
	productID    string
	client       *http.Client
	logger       *slog.Logger
}

// New parses the service account in config.
func New(config Config, logger *slog.Logger) (*Store, error) {
	client, err := createAuthorizedClient(config.ServiceAccount)
	if err != nil {
		return nil, fmt.Errorf("parse GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: %w", err)
	}
	return &Store{
		purchasesURL: config.APIURL + "/androidpublisher/v3/applications/" + url.PathEscape(config.PackageName) + "/purchases",
		productID:    config.ProductID,
		client:       client,
		logger:       logger,
	}, nil
}

// ValidateReceipt also acknowledges the purchase, which Google would otherwise refund after 3 days.
// A failed acknowledgement does not delay Pro, because RecheckPurchase repeats it.
func (s *Store) ValidateReceipt(ctx context.Context, purchaseToken string) (string, error) {
	purchase, err := s.fetchPaidPurchase(ctx, purchaseToken)
	if err != nil {
		return "", err
	}
	if err := s.acknowledgePurchase(ctx, purchaseToken, purchase); err != nil {
		s.logger.WarnContext(ctx, "Google Play acknowledgement failed; the recheck job repeats it", "error", err)
	}
	return purchaseToken, nil
}

// RecheckPurchase never returns StatusPaid, because a voided purchase can still read as purchased.
func (s *Store) RecheckPurchase(ctx context.Context, purchaseToken string) (billing.Status, error) {
	purchase, err := s.fetchPaidPurchase(ctx, purchaseToken)
	switch {
	case errors.Is(err, failure.ErrPurchaseRefunded):
		return billing.StatusRefunded, nil
	case errors.Is(err, failure.ErrReceiptInvalid): // A token that Google no longer knows is no proof of a refund.
		return billing.StatusUnchanged, nil
	case err != nil:
		return billing.StatusUnchanged, err
	}
	return billing.StatusUnchanged, s.acknowledgePurchase(ctx, purchaseToken, purchase)
}

func createAuthorizedClient(serviceAccountJSON string) (*http.Client, error) {
	var account struct {
		ClientEmail  string `json:"client_email"`
		PrivateKey   string `json:"private_key"`
		PrivateKeyID string `json:"private_key_id"`
		TokenURI     string `json:"token_uri"`
	}
	if err := json.Unmarshal([]byte(serviceAccountJSON), &account); err != nil {
		return nil, err
	}
	if account.ClientEmail == "" || account.PrivateKey == "" || account.TokenURI == "" {
		return nil, errors.New("client_email, private_key and token_uri are required")
	}
	credentials := jwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		TokenURL:     account.TokenURI,
		Scopes:       []string{"https://www.googleapis.com/auth/androidpublisher"},
	}
	// oauth2 takes the client for its token requests from the context.
	tokenContext := context.WithValue(context.Background(), oauth2.HTTPClient, &http.Client{Timeout: requestTimeout})
	client := credentials.Client(tokenContext)
	client.Timeout = requestTimeout
	return client, nil
}
