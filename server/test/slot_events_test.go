package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const eventTimeout = 30 * time.Second

func (d device) dialEvents() (*websocket.Conn, *http.Response, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"session", d.token}}
	return dialer.Dial("ws://"+d.server.address+"/devices/events", nil)
}

func (d device) watchSlots() *websocket.Conn {
	t := d.server.t
	socket, _, err := d.dialEvents()
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(eventTimeout)))
	return socket
}

// waitForChangeFeeds waits until the instances listen, so that a later event is not the one that a feed sends on connecting.
func (s *testServer) waitForChangeFeeds(instanceCount int) {
	query := `SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%' AND state = 'idle'`
	require.Eventually(s.t, func() bool { return queryValue[int](s, query) == instanceCount }, eventTimeout, 10*time.Millisecond)
}

func requireSlotsChanged(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, message, err := socket.ReadMessage()
	require.NoError(t, err)
	require.JSONEq(t, `{"type": "slotsChanged"}`, string(message))
}

func readUntilClosed(socket *websocket.Conn) error {
	for {
		if _, _, err := socket.ReadMessage(); err != nil {
			return err
		}
	}
}

func TestSocketReportsASlotTakenOnAnotherInstance(t *testing.T) {
	first := startServer(t)
	second := first.startInstance()
	first.waitForChangeFeeds(2)
	socket := first.signInWithPro("phone")[0].watchSlots()

	second.signIn(anaEmail, "tablet").verifyEntitlement()

	requireSlotsChanged(t, socket)
}

func TestSocketOfAReleasedDeviceReportsTheChangeAndCloses(t *testing.T) {
	devices := startServer(t).signInWithPro("phone", "tablet")
	socket := devices[1].watchSlots()

	devices[0].releaseDevice("tablet")

	requireSlotsChanged(t, socket)
	require.IsType(t, &websocket.CloseError{}, readUntilClosed(socket))
}

func TestSocketRequiresASession(t *testing.T) {
	_, response, err := device{server: startServer(t), token: "not-a-token"}.dialEvents()

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	require.Equal(t, http.StatusUnauthorized, response.StatusCode)
}

func TestAccountCanOpenEightSockets(t *testing.T) {
	phone := startServer(t).signIn(anaEmail, "phone")
	for range 8 {
		phone.watchSlots()
	}

	_, response, err := phone.dialEvents()

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	require.Equal(t, http.StatusTooManyRequests, response.StatusCode)
}

func TestShutdownClosesSockets(t *testing.T) {
	server := startServer(t)
	socket := server.signIn(anaEmail, "phone").watchSlots()

	require.NoError(t, server.stop())

	require.True(t, websocket.IsCloseError(readUntilClosed(socket), websocket.CloseGoingAway))
}
