package appstore

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/json"
	"encoding/pem"
	"log/slog"
	"maps"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

var (
	appleLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	unrelatedOID         = asn1.ObjectIdentifier{1, 2, 3}

	// The test certificates were valid around this time, and have expired since.
	signedAt = time.Date(2024, time.March, 1, 0, 0, 0, 0, time.UTC)
)

type signer struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// chain is a leaf, an intermediate and a root.
type chain []signer

func generateKey(t *testing.T) *ecdsa.PrivateKey {
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// issueCertificate returns a self-signed certificate when issuer is nil.
func issueCertificate(t *testing.T, issuer *signer, isCA bool, marker asn1.ObjectIdentifier) signer {
	key := generateKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             signedAt.AddDate(0, -1, 0),
		NotAfter:              signedAt.AddDate(0, 1, 0),
		IsCA:                  isCA,
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: marker, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &signer{template, key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return signer{certificate, key}
}

func issueChain(t *testing.T, root signer, intermediateOID, leafOID asn1.ObjectIdentifier) chain {
	intermediate := issueCertificate(t, &root, true, intermediateOID)
	return chain{issueCertificate(t, &intermediate, false, leafOID), intermediate, root}
}

func createAppleChain(t *testing.T) chain {
	return issueChain(t, issueCertificate(t, nil, true, unrelatedOID), appleIntermediateOID, appleLeafOID)
}

// signTransaction signs a purchase of Pro, with overrides applied to its payload.
func (c chain) signTransaction(t *testing.T, overrides jwt.MapClaims) string {
	payload := jwt.MapClaims{
		"transactionId":         "2000000999",
		"originalTransactionId": "2000000123",
		"bundleId":              "com.example.pad",
		"productId":             "pro",
		"type":                  "Non-Consumable",
		"environment":           "Production",
		"signedDate":            signedAt.UnixMilli(),
	}
	maps.Copy(payload, overrides)
	var certificates [][]byte // JSON encodes these in standard base64.
	for _, member := range c {
		certificates = append(certificates, member.certificate.Raw)
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = certificates
	signed, err := token.SignedString(c[0].key)
	require.NoError(t, err)
	return signed
}

// fixture is a store that trusts chain, and a local App Store Server API without any route yet.
type fixture struct {
	store  *Store
	chain  chain
	api    *http.ServeMux
	apiKey *ecdsa.PrivateKey
}

func createFixture(t *testing.T, overrides ...func(*Config)) fixture {
	created := fixture{chain: createAppleChain(t), api: http.NewServeMux(), apiKey: generateKey(t)}
	server := httptest.NewServer(created.api)
	t.Cleanup(server.Close)
	keyDER, err := x509.MarshalPKCS8PrivateKey(created.apiKey)
	require.NoError(t, err)
	config := Config{
		BundleID:        "com.example.pad",
		ProductID:       "pro",
		RootCertificate: string(created.chain[2].certificate.Raw),
		IssuerID:        "issuer-id",
		KeyID:           "key-id",
		PrivateKey:      string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
		ProductionURL:   server.URL + "/production",
		SandboxURL:      server.URL + "/sandbox",
	}
	for _, override := range overrides {
		override(&config)
	}
	created.store, err = New(config, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return created
}

// serveTransaction answers Get Transaction Info on one host, for a request with a valid API token.
func (f fixture) serveTransaction(host, signedTransaction string) {
	f.api.HandleFunc("GET /"+host+"/inApps/v1/transactions/2000000123", func(w http.ResponseWriter, r *http.Request) {
		claims := jwt.MapClaims{}
		token, err := jwt.ParseWithClaims(strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "), claims,
			func(*jwt.Token) (any, error) { return f.apiKey.Public(), nil },
			jwt.WithIssuer("issuer-id"), jwt.WithAudience("appstoreconnect-v1"), jwt.WithExpirationRequired())
		if err != nil || token.Header["kid"] != "key-id" || claims["bid"] != "com.example.pad" {
			w.WriteHeader(http.StatusUnauthorized)
			return
		}
		json.NewEncoder(w).Encode(map[string]string{"signedTransactionInfo": signedTransaction})
	})
}
