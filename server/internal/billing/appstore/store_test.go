package appstore

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/failure"
)

var refund = jwt.MapClaims{"revocationDate": signedAt.UnixMilli(), "revocationReason": 0}

func TestValidReceiptGivesItsOriginalTransaction(t *testing.T) {
	f := createFixture(t)
	receipt := f.chain.signTransaction(t, nil)
	f.serveTransaction("production", receipt)

	actual, err := f.store.ValidateReceipt(t.Context(), receipt)

	require.NoError(t, err)
	require.Equal(t, "Production/2000000123", actual)
}

func TestReceiptFromAnUntrustedSignerIsInvalid(t *testing.T) {
	f := createFixture(t)
	leaf, intermediate, root := f.chain[0], f.chain[1], f.chain[2]
	chainsByExpectedCause := map[string]chain{
		"unknown authority":                   createAppleChain(t),
		"leaf certificate: extension":         issueChain(t, root, appleIntermediateOID, unrelatedOID),
		"intermediate certificate: extension": issueChain(t, root, unrelatedOID, appleLeafOID),
		"verification failure":                {issueCertificate(t, &root, false, appleLeafOID), intermediate, root},
		"signature is invalid":                {signer{leaf.certificate, generateKey(t)}, intermediate, root},
		"x5c has 2 certificates":              {leaf, intermediate},
	}

	for expected, untrusted := range chainsByExpectedCause {
		_, err := f.store.ValidateReceipt(t.Context(), untrusted.signTransaction(t, nil))

		require.ErrorIs(t, err, failure.ErrReceiptInvalid, expected)
		require.ErrorContains(t, err, expected)
	}
}

func TestReceiptForAnythingButProIsInvalid(t *testing.T) {
	f := createFixture(t)
	for _, overrides := range []jwt.MapClaims{
		{"bundleId": "com.example.other"},
		{"productId": "tip"},
		{"type": "Consumable"},
		{"environment": "Sandbox"},
		{"environment": "Xcode"},
		{"originalTransactionId": ""},
		{"signedDate": signedAt.AddDate(1, 0, 0).UnixMilli()},
	} {
		_, err := f.store.ValidateReceipt(t.Context(), f.chain.signTransaction(t, overrides))

		require.ErrorIs(t, err, failure.ErrReceiptInvalid, overrides)
	}
}

func TestUnsignedReceiptIsInvalid(t *testing.T) {
	f := createFixture(t)
	unsigned, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	for _, receipt := range []string{"", "a.b.c", unsigned} {
		_, err := f.store.ValidateReceipt(t.Context(), receipt)

		require.ErrorIs(t, err, failure.ErrReceiptInvalid, receipt)
	}
}

func TestReceiptSignedBeforeItsRefundIsRefused(t *testing.T) {
	f := createFixture(t)
	f.serveTransaction("production", f.chain.signTransaction(t, refund))

	_, err := f.store.ValidateReceipt(t.Context(), f.chain.signTransaction(t, nil))

	require.ErrorIs(t, err, failure.ErrPurchaseRefunded)
}

func TestReceiptDecidesWhileTheLookupFails(t *testing.T) {
	f := createFixture(t)

	_, paidErr := f.store.ValidateReceipt(t.Context(), f.chain.signTransaction(t, nil))
	_, refundedErr := f.store.ValidateReceipt(t.Context(), f.chain.signTransaction(t, refund))

	require.NoError(t, paidErr)
	require.ErrorIs(t, refundedErr, failure.ErrPurchaseRefunded)
}

func TestRecheckDoesNotTrustAnUnverifiedReply(t *testing.T) {
	f := createFixture(t)
	f.serveTransaction("production", createAppleChain(t).signTransaction(t, refund))

	actual, err := f.store.RecheckPurchase(t.Context(), "Production/2000000123")

	require.Error(t, err)
	require.Equal(t, billing.StatusUnchanged, actual)
}

func TestSandboxPurchaseIsRecheckedOnTheSandboxHost(t *testing.T) {
	f := createFixture(t, func(config *Config) { config.AcceptsSandbox = true })
	receipt := f.chain.signTransaction(t, jwt.MapClaims{"environment": "Sandbox"})
	f.serveTransaction("sandbox", receipt)
	reference, err := f.store.ValidateReceipt(t.Context(), receipt)
	require.NoError(t, err)

	actual, err := f.store.RecheckPurchase(t.Context(), reference)

	require.NoError(t, err)
	require.Equal(t, billing.StatusPaid, actual)
}

func TestSandboxPurchaseIsWithdrawnOnceTheSandboxIsNotAccepted(t *testing.T) {
	actual, err := createFixture(t).store.RecheckPurchase(t.Context(), "Sandbox/2000000123")

	require.NoError(t, err)
	require.Equal(t, billing.StatusRefunded, actual)
}
