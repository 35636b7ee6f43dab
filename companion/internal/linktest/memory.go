package linktest

import (
	"net"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/link"
)

// ConnectInMemory serves hub and connects one deck through pipes. Unlike a TCP socket, a pipe lets the
// fake clock of testing/synctest advance.
func ConnectInMemory(t testing.TB, hub *link.Hub) *Deck {
	t.Helper()
	listener := make(pipeListener)
	server := serveListener(t, hub, listener)
	started, err := deckclient.StartPairingOnSocket(listener.dialSocket(t))
	require.NoError(t, err)
	credentials := server.completePairing(t, started)
	connection, err := deckclient.ConnectOnSocket(listener.dialSocket(t), credentials)
	require.NoError(t, err)
	return startDeck(t, connection, credentials)
}

// pipeListener is a net.Listener that accepts the pipes of dialSocket.
type pipeListener chan net.Conn

func (l pipeListener) Accept() (net.Conn, error) {
	if connection, isOpen := <-l; isOpen {
		return connection, nil
	}
	return nil, net.ErrClosed
}

func (l pipeListener) Close() error {
	close(l)
	return nil
}

func (l pipeListener) Addr() net.Addr {
	return &net.UnixAddr{}
}

func (l pipeListener) dialSocket(t testing.TB) *websocket.Conn {
	t.Helper()
	deckEnd, serverEnd := net.Pipe()
	l <- serverEnd
	dialer := websocket.Dialer{NetDial: func(_, _ string) (net.Conn, error) { return deckEnd, nil }}
	socket, _, err := dialer.Dial("ws://localhost/", nil)
	require.NoError(t, err)
	return socket
}
