package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
)

func TestAccountWithoutAPurchaseHasNoProAndNoSlots(t *testing.T) {
	actual := startServer(t).signIn(anaEmail, "phone").getEntitlement()

	require.False(t, actual.Pro)
	require.Empty(t, actual.Slots)
}

func TestReceiptGrantsProOnTheDevice(t *testing.T) {
	server := startServer(t)

	actual := decodeBody[api.Entitlement](server, server.signIn(anaEmail, "phone").verifyReceipt("dev:order-1"))

	require.True(t, actual.Pro)
	require.Equal(t, queryValue[string](server, `SELECT id FROM purchases`), actual.PurchaseID)
	require.Equal(t, []string{"phone"}, listDeviceIDs(actual.Slots))
}

func TestPurchaseBindsToOneOfSeveralAddresses(t *testing.T) {
	server := startServer(t)
	var devices []device
	for index := range 6 {
		devices = append(devices, server.signIn(fmt.Sprintf("user%d@example.com", index), "phone"))
	}

	actual := sendConcurrently(6, func(index int) reply { return devices[index].verifyReceipt("dev:order-1") })

	require.Equal(t, map[api.ErrorCode]int{succeeded: 1, api.ErrorCodePurchaseBound: 5}, actual)
}

func TestInvalidReceiptIsRefused(t *testing.T) {
	phone := startServer(t).signIn(anaEmail, "phone")

	for _, receipt := range []string{"dev:", "order-1", "otherStore:order-1"} {
		require.Equal(t, api.ErrorCodeReceiptInvalid, phone.verifyReceipt(receipt).failure.Code, receipt)
	}
	require.False(t, phone.getEntitlement().Pro)
}

func TestStoreOutageIsNotARefusal(t *testing.T) {
	server := startServer(t)
	server.store.IsDown.Store(true)

	actual := server.signIn(anaEmail, "phone").verifyReceipt("dev:order-1")

	require.Equal(t, http.StatusServiceUnavailable, actual.status)
	require.Equal(t, api.ErrorCodeStoreUnavailable, actual.failure.Code)
}

func TestStoreWithoutSettingsIsNotARefusal(t *testing.T) {
	actual := startServer(t).signIn(anaEmail, "phone").verifyReceipt("googlePlay:token")

	require.Equal(t, api.ErrorCodeStoreUnavailable, actual.failure.Code)
}

func TestDeletingTheAccountEndsEverySessionAndErasesTheAddress(t *testing.T) {
	server := startServer(t)
	devices := server.signInWithPro("phone", "tablet")
	server.receiveCode(anaEmail)

	devices[0].deleteAccount()

	require.Equal(t, api.ErrorCodeSessionEnded, devices[1].verifyEntitlement().failure.Code)
	allRows := queryValue[string](server, `SELECT concat(
		(SELECT json_agg(accounts) FROM accounts), (SELECT json_agg(devices) FROM devices),
		(SELECT json_agg(sign_in_codes) FROM sign_in_codes))`)
	require.Empty(t, allRows)
}

func TestPurchaseOfADeletedAccountBindsToAnotherAddress(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone")[0].deleteAccount()

	actual := server.signIn(benEmail, "phone").verifyReceipt("dev:order-1")

	require.True(t, decodeBody[api.Entitlement](server, actual).Pro)
}
