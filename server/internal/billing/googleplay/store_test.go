package googleplay_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/billing/googleplay"
	"maccontrolpad/server/internal/failure"
)

const (
	purchaseToken  = "abc.AO-J1_x"
	purchasesPath  = "/androidpublisher/v3/applications/com.example.pad/purchases"
	purchasePath   = purchasesPath + "/products/pro/tokens/" + purchaseToken
	unacknowledged = `{"purchaseState": 0, "acknowledgementState": 0, "purchaseTimeMillis": "1799000000000"}`
	acknowledged   = `{"purchaseState": 0, "acknowledgementState": 1}`
)

var generateAccountKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

// playServer is a local token endpoint and Play Developer API with one purchase.
type playServer struct {
	routes                *http.ServeMux
	acknowledgementCount  atomic.Int32
	isAcknowledgementDown atomic.Bool
}

func startStore(t *testing.T, purchaseStatus int, purchaseBody string) (*googleplay.Store, *playServer) {
	play := &playServer{routes: http.NewServeMux()}
	play.routes.HandleFunc("GET "+purchasePath, func(w http.ResponseWriter, _ *http.Request) {
		w.WriteHeader(purchaseStatus)
		io.WriteString(w, purchaseBody)
	})
	play.routes.HandleFunc("POST "+purchasePath+":acknowledge", play.acknowledgePurchase)
	server := httptest.NewServer(play)
	t.Cleanup(server.Close)

	store, err := googleplay.New(googleplay.Config{
		PackageName:    "com.example.pad",
		ProductID:      "pro",
		ServiceAccount: createServiceAccount(t, server.URL+"/token"),
		APIURL:         server.URL,
	}, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	return store, play
}

func createServiceAccount(t *testing.T, tokenURL string) string {
	key, err := generateAccountKey()
	require.NoError(t, err)
	keyDER, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	account, err := json.Marshal(map[string]string{
		"client_email": "server@example.com",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: keyDER})),
		"token_uri":    tokenURL,
	})
	require.NoError(t, err)
	return string(account)
}

func (p *playServer) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	switch {
	case r.URL.Path == "/token" && isValidAssertion(r.FormValue("assertion")):
		io.WriteString(w, `{"access_token": "granted", "token_type": "Bearer", "expires_in": 3600}`)
	case r.Header.Get("Authorization") == "Bearer granted":
		p.routes.ServeHTTP(w, r)
	default:
		w.WriteHeader(http.StatusUnauthorized)
	}
}

func (p *playServer) acknowledgePurchase(w http.ResponseWriter, _ *http.Request) {
	if p.isAcknowledgementDown.Load() {
		w.WriteHeader(http.StatusInternalServerError)
		return
	}
	p.acknowledgementCount.Add(1)
	w.WriteHeader(http.StatusNoContent)
}

func isValidAssertion(assertion string) bool {
	claims := jwt.MapClaims{}
	_, err := jwt.ParseWithClaims(assertion, claims, func(*jwt.Token) (any, error) {
		key, err := generateAccountKey()
		return key.Public(), err
	}, jwt.WithIssuer("server@example.com"))
	return err == nil && claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
}

func TestPurchaseIsAcknowledgedOnlyIfItNeedsIt(t *testing.T) {
	for body, expectedCount := range map[string]int32{unacknowledged: 1, acknowledged: 0} {
		store, play := startStore(t, http.StatusOK, body)

		reference, err := store.ValidateReceipt(t.Context(), purchaseToken)

		require.NoError(t, err)
		require.Equal(t, purchaseToken, reference)
		require.Equal(t, expectedCount, play.acknowledgementCount.Load())
	}
}

func TestRecheckRepeatsAFailedAcknowledgement(t *testing.T) {
	store, play := startStore(t, http.StatusOK, unacknowledged)
	play.isAcknowledgementDown.Store(true)
	reference, err := store.ValidateReceipt(t.Context(), purchaseToken)
	require.NoError(t, err)
	play.isAcknowledgementDown.Store(false)

	_, err = store.RecheckPurchase(t.Context(), reference)

	require.NoError(t, err)
	require.EqualValues(t, 1, play.acknowledgementCount.Load())
}

func TestUnpaidPurchaseIsRefusedAndNotAcknowledged(t *testing.T) {
	for body, expected := range map[string]error{
		`{"purchaseState": 1}`: failure.ErrPurchaseRefunded,
		`{"purchaseState": 2}`: failure.ErrPurchasePending,
	} {
		store, play := startStore(t, http.StatusOK, body)

		_, err := store.ValidateReceipt(t.Context(), purchaseToken)

		require.ErrorIs(t, err, expected)
		require.Zero(t, play.acknowledgementCount.Load())
	}
}

func TestUnknownTokenIsAnInvalidReceipt(t *testing.T) {
	for _, status := range []int{http.StatusBadRequest, http.StatusNotFound, http.StatusGone} {
		store, _ := startStore(t, status, "")

		_, err := store.ValidateReceipt(t.Context(), purchaseToken)

		require.ErrorIs(t, err, failure.ErrReceiptInvalid, status)
	}
}

func TestMalformedTokenIsInvalidWithoutARequest(t *testing.T) {
	store, play := startStore(t, http.StatusOK, acknowledged)
	play.routes.HandleFunc("/", func(w http.ResponseWriter, _ *http.Request) { io.WriteString(w, acknowledged) })

	for _, token := range []string{"", "..", "a/b", purchaseToken + "?a", purchaseToken + ":consume"} {
		_, err := store.ValidateReceipt(t.Context(), token)

		require.ErrorIs(t, err, failure.ErrReceiptInvalid, token)
	}
}

func TestOutageMisconfigurationAndMissingStateAreNotRefusals(t *testing.T) {
	for _, status := range []int{http.StatusOK, http.StatusUnauthorized, http.StatusForbidden, http.StatusTooManyRequests, http.StatusInternalServerError} {
		store, _ := startStore(t, status, "{}")

		_, err := store.ValidateReceipt(t.Context(), purchaseToken)

		_, isRefusal := errors.AsType[*failure.Error](err)
		require.Error(t, err, status)
		require.False(t, isRefusal, status)
	}
}

func TestRecheckReportsACanceledPurchase(t *testing.T) {
	store, _ := startStore(t, http.StatusOK, `{"purchaseState": 1}`)

	actual, err := store.RecheckPurchase(t.Context(), purchaseToken)

	require.NoError(t, err)
	require.Equal(t, billing.StatusRefunded, actual)
}

func TestRecheckDoesNotTreatAnExpiredTokenAsARefund(t *testing.T) {
	store, _ := startStore(t, http.StatusGone, "")

	actual, err := store.RecheckPurchase(t.Context(), purchaseToken)

	require.NoError(t, err)
	require.Equal(t, billing.StatusUnchanged, actual)
}

func TestListRefundsReadsEveryPage(t *testing.T) {
	store, play := startStore(t, http.StatusOK, acknowledged)
	pagesByToken := map[string]string{
		"":       `{"voidedPurchases": [{"purchaseToken": "first"}], "tokenPagination": {"nextPageToken": "page+2"}}`,
		"page+2": `{"voidedPurchases": [{"purchaseToken": "second"}], "tokenPagination": {"nextPageToken": "page+3"}}`,
		"page+3": `{}`,
	}
	play.routes.HandleFunc("GET "+purchasesPath+"/voidedpurchases", func(w http.ResponseWriter, r *http.Request) {
		io.WriteString(w, pagesByToken[r.URL.Query().Get("token")])
	})

	actual, err := store.ListRefunds(t.Context())

	require.NoError(t, err)
	require.Equal(t, []string{"first", "second"}, actual)
}
