package test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/api"
)

func TestThirdDeviceIsRefusedWithTheSlots(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone", "tablet")

	actual := server.signIn(anaEmail, "spare").verifyEntitlement()

	require.Equal(t, http.StatusConflict, actual.status)
	require.Equal(t, "Release a device", actual.failure.Message)
	require.Equal(t, []string{"phone", "tablet"}, listDeviceIDs(actual.failure.Slots))
	require.Equal(t, "Name of phone", actual.failure.Slots[0].Name)
}

func TestFiftyDevicesThatVerifyAtOnceGetExactlyTwoSlots(t *testing.T) {
	first := startServer(t)
	instances := []*testServer{first, first.startInstance()}
	first.signInWithPro("buyer")[0].releaseDevice("buyer")
	var devices []device
	for index := range 50 {
		first.expireRateLimits()
		devices = append(devices, instances[index%2].signIn(anaEmail, fmt.Sprintf("device-%d", index)))
	}

	actual := sendConcurrently(50, func(index int) reply { return devices[index].verifyEntitlement() })

	require.Equal(t, map[api.ErrorCode]int{succeeded: 2, api.ErrorCodeDeviceLimit: 48}, actual)
}

func TestDatabaseRefusesAThirdSlot(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone", "tablet")
	server.signIn(anaEmail, "spare")

	for slotNumber := range 4 {
		_, err := server.options.Pool.Exec(t.Context(), `UPDATE devices SET slot_number = $1 WHERE device_id = 'spare'`, slotNumber)

		require.ErrorContains(t, err, "constraint")
	}
}

func TestDeviceThatSignsInAgainKeepsItsSlot(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone", "tablet")

	actual := server.signIn(anaEmail, "phone").getEntitlement()

	require.Equal(t, []string{"phone", "tablet"}, listDeviceIDs(actual.Slots))
}

func TestThirdDeviceTakesTheSlotThatItReleases(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone", "tablet")
	spare := server.signIn(anaEmail, "spare")

	remaining := decodeBody[api.SlotList](server, spare.releaseDevice("phone"))

	require.Equal(t, []string{"tablet"}, listDeviceIDs(remaining.Slots))
	require.Equal(t, []string{"spare", "tablet"}, listDeviceIDs(spare.getEntitlement().Slots))
}

func TestReleasedDeviceCannotRetakeItsSlot(t *testing.T) {
	devices := startServer(t).signInWithPro("phone", "tablet")

	devices[0].releaseDevice("tablet")

	require.Equal(t, api.ErrorCodeSessionEnded, devices[1].verifyEntitlement().failure.Code)
}

func TestReleaseDoesNotAffectAnotherAccount(t *testing.T) {
	server := startServer(t)
	phone := server.signInWithPro("phone")[0]

	actual := decodeBody[api.SlotList](server, server.signIn(benEmail, "other").releaseDevice("phone"))

	require.Empty(t, actual.Slots)
	require.True(t, phone.getEntitlement().Pro)
}

func TestSessionCannotVerifyAnotherAddress(t *testing.T) {
	server := startServer(t)
	server.signInWithPro("phone")
	other := server.signIn(benEmail, "other")

	other.email = anaEmail

	require.Equal(t, api.ErrorCodeSessionMismatch, other.verifyEntitlement().failure.Code)
}

func TestSessionCannotVerifyAnotherDevice(t *testing.T) {
	phone := startServer(t).signInWithPro("phone")[0]

	phone.id = "tablet"

	require.Equal(t, api.ErrorCodeSessionMismatch, phone.verifyEntitlement().failure.Code)
}
