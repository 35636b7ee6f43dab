package appstore

import (
	"crypto"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"maccontrolpad/server/internal/billing"
)

// Apple's root also signs certificates that developers hold. These extensions mark the App Store's own.
var (
	leafMarker         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateMarker = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// transaction is the payload of a signed transaction. Dates are Unix milliseconds.
type transaction struct {
	jwt.RegisteredClaims
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	Type                  string `json:"type"`
	Environment           string `json:"environment"`
	SignedDate            int64  `json:"signedDate"`
	RevocationDate        *int64 `json:"revocationDate"`
}

func (t *transaction) formatReference() string {
	return t.Environment + "/" + t.OriginalTransactionID
}

func (t *transaction) getStatus() billing.Status {
	if t.RevocationDate != nil {
		return billing.StatusRefunded
	}
	return billing.StatusPaid
}

// verifyTransaction checks that the App Store signed a purchase of Pro in this app.
func (s *Store) verifyTransaction(signedTransaction string) (*transaction, error) {
	var payload transaction
	findKey := func(token *jwt.Token) (any, error) {
		chain, _ := token.Header["x5c"].([]any)
		return s.verifyChain(chain, time.UnixMilli(payload.SignedDate))
	}
	_, err := jwt.ParseWithClaims(signedTransaction, &payload, findKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	switch {
	case err != nil:
		return nil, err
	case payload.BundleID != s.config.BundleID:
		return nil, fmt.Errorf("bundleId is %q, expected %q", payload.BundleID, s.config.BundleID)
	case payload.ProductID != s.config.ProductID:
		return nil, fmt.Errorf("productId is %q, expected %q", payload.ProductID, s.config.ProductID)
	case payload.Type != "Non-Consumable":
		return nil, fmt.Errorf("type is %q, expected Non-Consumable", payload.Type)
	case s.apiURLs[payload.Environment] == "":
		return nil, fmt.Errorf("environment %q is not accepted", payload.Environment)
	case payload.OriginalTransactionID == "":
		return nil, errors.New("originalTransactionId is missing")
	}
	return &payload, nil
}

// verifyChain returns the leaf's public key. It ignores the chain's own root in favor of the configured one.
func (s *Store) verifyChain(chain []any, signedAt time.Time) (crypto.PublicKey, error) {
	if len(chain) != 3 {
		return nil, fmt.Errorf("x5c has %d certificates, expected 3", len(chain))
	}
	leaf, err := parseMarkedCertificate(chain[0], leafMarker)
	if err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediate, err := parseMarkedCertificate(chain[1], intermediateMarker)
	if err != nil {
		return nil, fmt.Errorf("intermediate certificate: %w", err)
	}
	// Verify alone would also accept a leaf that the root signed directly.
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return nil, fmt.Errorf("leaf certificate: %w", err)
	}
	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	_, err = leaf.Verify(x509.VerifyOptions{
		Roots:         s.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt, // A receipt outlives the certificate that signed it.
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, err
	}
	return leaf.PublicKey, nil
}

func parseMarkedCertificate(entry any, marker asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, _ := entry.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	isMarker := func(extension pkix.Extension) bool { return extension.Id.Equal(marker) }
	if !slices.ContainsFunc(certificate.Extensions, isMarker) {
		return nil, fmt.Errorf("extension %s is missing", marker)
	}
	return certificate, nil
}
