// Package appstore validates StoreKit 2 signed transactions, and rechecks them through the App Store Server API.
package appstore

import (
	"context"
	"crypto/ecdsa"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/outbound"
)

const (
	requestTimeout   = 5 * time.Second
	apiTokenLifetime = 5 * time.Minute
)

// Config identifies the app and its In-App Purchase key.
type Config struct {
	BundleID  string `env:"APP_STORE_BUNDLE_ID,notEmpty"`
	ProductID string `env:"APP_STORE_PRODUCT_ID,notEmpty"`
	// RootCertificate is the trust anchor, in DER or PEM.
	RootCertificate string `env:"APP_STORE_ROOT_CERTIFICATE_FILE,file,notEmpty"`
	IssuerID        string `env:"APP_STORE_ISSUER_ID,notEmpty"`
	KeyID           string `env:"APP_STORE_KEY_ID,notEmpty"`
	PrivateKey      string `env:"APP_STORE_PRIVATE_KEY_FILE,file,notEmpty"`
	// AcceptsSandbox admits the free purchases of TestFlight and App Review.
	AcceptsSandbox bool   `env:"APP_STORE_ACCEPT_SANDBOX"`
	ProductionURL  string `env:"APP_STORE_API_URL" envDefault:"https://api.storekit.apple.com"`
	SandboxURL     string `env:"APP_STORE_SANDBOX_API_URL" envDefault:"https://api.storekit-sandbox.apple.com"`
}

// Store implements billing.Store. A reference is "<environment>/<originalTransactionId>".
type Store struct {
	config     Config
	roots      *x509.CertPool
	privateKey *ecdsa.PrivateKey
	// apiURLs has an entry for each accepted environment.
	apiURLs map[string]string
	client  *http.Client
	logger  *slog.Logger
}

// New parses the certificate and the key in config.
func New(config Config, logger *slog.Logger) (*Store, error) {
	roots, err := parseRootCertificate([]byte(config.RootCertificate))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_ROOT_CERTIFICATE_FILE: %w", err)
	}
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(config.PrivateKey))
	if err != nil {
		return nil, fmt.Errorf("parse APP_STORE_PRIVATE_KEY_FILE: %w", err)
	}
	apiURLs := map[string]string{"Production": config.ProductionURL}
	if config.AcceptsSandbox {
		apiURLs["Sandbox"] = config.SandboxURL
	}
	return &Store{
		config:     config,
		roots:      roots,
		privateKey: privateKey,
		apiURLs:    apiURLs,
		client:     &http.Client{Timeout: requestTimeout},
		logger:     logger,
	}, nil
}

// ValidateReceipt verifies a signed transaction. One that was signed before a refund still verifies,
// so it also asks for the current state. If that request fails, the signature suffices until the first recheck.
func (s *Store) ValidateReceipt(ctx context.Context, receipt string) (string, error) {
	verified, err := s.verifyTransaction(receipt)
	if err != nil {
		return "", fmt.Errorf("%w: %w", failure.ErrReceiptInvalid, err)
	}
	reference := verified.formatReference()
	status, err := s.RecheckPurchase(ctx, reference)
	if err != nil {
		s.logger.WarnContext(ctx, "App Store lookup failed; using the signed transaction", "error", err)
		status = verified.getStatus()
	}
	if status == billing.StatusRefunded {
		return "", failure.ErrPurchaseRefunded
	}
	return reference, nil
}

// RecheckPurchase calls Get Transaction Info.
func (s *Store) RecheckPurchase(ctx context.Context, reference string) (billing.Status, error) {
	environment, transactionID, _ := strings.Cut(reference, "/")
	apiURL, isAccepted := s.apiURLs[environment]
	if !isAccepted { // AcceptsSandbox was turned off, which withdraws sandbox purchases.
		return billing.StatusRefunded, nil
	}
	current, err := s.fetchTransaction(ctx, apiURL, transactionID)
	if err != nil {
		return billing.StatusUnchanged, fmt.Errorf("get App Store transaction: %w", err)
	}
	return current.getStatus(), nil
}

func (s *Store) fetchTransaction(ctx context.Context, apiURL, transactionID string) (*transaction, error) {
	apiToken, err := s.signAPIToken()
	if err != nil {
		return nil, err
	}
	var reply struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
	}
	request := outbound.Request{URL: apiURL + "/inApps/v1/transactions/" + url.PathEscape(transactionID), BearerToken: apiToken}
	if err := outbound.SendRequest(ctx, s.client, request, &reply); err != nil {
		return nil, err
	}
	return s.verifyTransaction(reply.SignedTransactionInfo)
}

func (s *Store) signAPIToken() (string, error) {
	now := time.Now()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.MapClaims{
		"iss": s.config.IssuerID,
		"aud": "appstoreconnect-v1",
		"bid": s.config.BundleID,
		"iat": now.Unix(),
		"exp": now.Add(apiTokenLifetime).Unix(),
	})
	token.Header["kid"] = s.config.KeyID
	return token.SignedString(s.privateKey)
}

func parseRootCertificate(encoded []byte) (*x509.CertPool, error) {
	if block, _ := pem.Decode(encoded); block != nil {
		encoded = block.Bytes
	}
	root, err := x509.ParseCertificate(encoded)
	if err != nil {
		return nil, err
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return roots, nil
}
