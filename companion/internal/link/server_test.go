package link_test

import (
	"io"
	"net"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

func startEmptyServer(t *testing.T) *linktest.Server {
	t.Parallel()
	return linktest.StartServer(t, linktest.NewHub())
}

func dialServer(t *testing.T, server *linktest.Server) *websocket.Conn {
	socket, err := deckclient.Dial(server.Address)
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	return socket
}

// readUntilClosed returns the bytes that the server sends before it closes connection.
func readUntilClosed(t *testing.T, connection net.Conn) []byte {
	t.Helper()
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(2*linktest.Timeout)))
	received, err := io.ReadAll(connection)
	require.NotErrorIs(t, err, os.ErrDeadlineExceeded)
	return received
}

func TestOnlyTheAppsOriginsMayConnect(t *testing.T) {
	server := startEmptyServer(t)
	for origin, expected := range map[string]int{
		"http://studio-mac.local:47810": http.StatusSwitchingProtocols,
		"http://localhost:8081":         http.StatusSwitchingProtocols,
		"http://127.0.0.1:8081":         http.StatusSwitchingProtocols,
		"https://example.com":           http.StatusForbidden,
		"http://localhost.example.com":  http.StatusForbidden,
		"null":                          http.StatusForbidden,
	} {
		socket, response, err := new(websocket.Dialer).Dial("ws://"+server.Address, http.Header{"Origin": {origin}, "Host": {"Studio-Mac.local:47810"}})
		require.Equal(t, expected, response.StatusCode, origin)
		if err == nil {
			socket.Close()
		}
	}
}

func TestPeerThatSendsNoRequestIsDisconnected(t *testing.T) {
	connection, err := net.Dial("tcp", startEmptyServer(t).Address)
	require.NoError(t, err)
	defer connection.Close()
	require.Empty(t, readUntilClosed(t, connection))
}

func TestPeerThatSendsNoHandshakeIsDisconnected(t *testing.T) {
	require.Empty(t, readUntilClosed(t, dialServer(t, startEmptyServer(t)).NetConn()))
}

func TestPlaintextActionGetsNoAnswer(t *testing.T) {
	socket := dialServer(t, startEmptyServer(t))
	require.NoError(t, socket.WriteJSON(map[string]any{"t": "action", "id": "1", "version": 1}))
	require.Empty(t, readUntilClosed(t, socket.NetConn()))
}

func TestOversizedHandshakeIsRefused(t *testing.T) {
	opening := protocol.Handshake{Type: "pairStart", Version: 1, PairingID: strings.Repeat("a", 1024)}
	_, err := deckclient.ExchangeHandshake(dialServer(t, startEmptyServer(t)), opening)
	require.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), err)
}

func TestOtherVersionIsRefusedWithoutAPrompt(t *testing.T) {
	server := startEmptyServer(t)
	_, err := deckclient.ExchangeHandshake(dialServer(t, server), protocol.Handshake{Type: "pairStart", Version: 2, PairingID: uuid.NewString()})
	require.Equal(t, protocol.ErrUnsupportedVersion, err)
	require.Empty(t, server.Prompt.Code())
}

func TestUnknownPairingIsRefused(t *testing.T) {
	opening := protocol.Handshake{Type: "connect", Version: 1, PairingID: uuid.NewString()}
	_, err := deckclient.ExchangeHandshake(dialServer(t, startEmptyServer(t)), opening)
	require.Equal(t, protocol.ErrUnknownPairing, err)
}

func TestHostAboveItsConnectionLimitWaitsForAFreeSlot(t *testing.T) {
	server := startEmptyServer(t)
	var socket *websocket.Conn
	for range 16 {
		socket = dialServer(t, server)
	}
	_, err := deckclient.Dial(server.Address)
	require.Error(t, err)

	socket.Close()
	require.Eventually(t, func() bool {
		_, err := deckclient.Dial(server.Address)
		return err == nil
	}, linktest.Timeout, linktest.PollInterval)
}
