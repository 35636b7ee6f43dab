// Package linktest runs a real link on loopback, so that a feature is tested as a deck uses it.
package linktest

import (
	"net"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

// Server is a link server that stops when its test ends.
type Server struct {
	Address  string
	Registry *pairing.Registry
	Prompt   *Prompt
}

// NewHub returns a hub with an empty welcome message.
func NewHub() *link.Hub {
	return link.NewHub(func() any { return protocol.Welcome{Type: "welcome"} })
}

// OpenDirectory returns an empty data directory that is removed when the test ends.
func OpenDirectory(t testing.TB) *storage.Directory {
	t.Helper()
	directory, err := storage.Open(t.TempDir())
	require.NoError(t, err)
	return directory
}

// StartServer serves hub, whose OnConnect listeners must already be registered.
func StartServer(t testing.TB, hub *link.Hub) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return serveListener(t, hub, listener)
}

func serveListener(t testing.TB, hub *link.Hub, listener net.Listener) *Server {
	t.Helper()
	registry, err := pairing.OpenRegistry(OpenDirectory(t))
	require.NoError(t, err)
	prompt := &Prompt{}
	server := &link.Server{Registry: registry, Pairing: pairing.NewManager(registry, prompt), Hub: hub}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(t.Context(), listener) }()
	t.Cleanup(func() { require.NoError(t, <-serveErrors) })
	return &Server{Address: listener.Addr().String(), Registry: registry, Prompt: prompt}
}

// StartPairing makes the server display a code.
func (s *Server) StartPairing(t testing.TB) *deckclient.Pairing {
	t.Helper()
	started, err := deckclient.StartPairing(s.Address)
	require.NoError(t, err)
	t.Cleanup(func() { started.Socket.Close() })
	return started
}

// PairDeck pairs a new deck with the displayed code.
func (s *Server) PairDeck(t testing.TB) channel.Credentials {
	t.Helper()
	return s.completePairing(t, s.StartPairing(t))
}

func (s *Server) completePairing(t testing.TB, started *deckclient.Pairing) channel.Credentials {
	t.Helper()
	credentials, err := started.SubmitCode(s.Prompt.Code())
	require.NoError(t, err)
	_, _, err = started.Socket.ReadMessage()
	require.Error(t, err, "the server must close the socket once it admits the next pairing")
	return credentials
}

// ConnectDeck pairs and connects a new deck.
func (s *Server) ConnectDeck(t testing.TB) *Deck {
	t.Helper()
	return Connect(t, s.Address, s.PairDeck(t))
}
