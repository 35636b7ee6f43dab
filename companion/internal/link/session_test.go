package link_test

import (
	"context"
	"crypto/rand"
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

const echoQuery = `{"t":"query","kind":"echo"}`

// fixture serves the queries "echo", "huge" and "endless", and the messages "press" and "stall".
type fixture struct {
	*linktest.Server
	hub     *link.Hub
	presses chan struct{}
}

func startFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{hub: linktest.NewHub(), presses: make(chan struct{}, 1)}
	f.hub.OnConnect(func(session *link.Session) {
		session.Handle("press", func(link.Message) { f.presses <- struct{}{} })
		session.Handle("stall", func(link.Message) { time.Sleep(3100 * time.Millisecond) })
		session.HandleQuery("echo", func(_ context.Context, parameters json.RawMessage) (any, error) { return parameters, nil })
		session.HandleQuery("huge", func(context.Context, json.RawMessage) (any, error) {
			return strings.Repeat("a", channel.MaxMessageSize), nil
		})
		session.HandleQuery("endless", func(ctx context.Context, _ json.RawMessage) (any, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})
	})
	f.Server = linktest.StartServer(t, f.hub)
	return f
}

// connectWithoutHeartbeat opens a session and sends only a hello and messages.
func (f *fixture) connectWithoutHeartbeat(t *testing.T, messages ...string) *deckclient.Connection {
	connection, err := deckclient.Connect(f.Address, f.PairDeck(t))
	require.NoError(t, err)
	t.Cleanup(func() { connection.Socket.Close() })
	for _, message := range append([]string{`{"t":"hello"}`}, messages...) {
		require.NoError(t, connection.Send([]byte(message)))
	}
	return connection
}

type recordingSocket struct {
	*websocket.Conn
	frames [][]byte
}

func (s *recordingSocket) WriteMessage(messageType int, frame []byte) error {
	s.frames = append(s.frames, frame)
	return s.Conn.WriteMessage(messageType, frame)
}

func TestReplayedConnectionRunsNothingAndKeepsTheRealDeck(t *testing.T) {
	f := startFixture(t)
	credentials := f.PairDeck(t)
	opening := protocol.Handshake{Type: "connect", Version: 1, PairingID: credentials.PairingID}
	recorded := &recordingSocket{Conn: dialServer(t, f.Server)}
	require.NoError(t, recorded.WriteJSON(opening))
	secureChannel, err := channel.Initiate(recorded, credentials, rand.Reader)
	require.NoError(t, err)
	require.NoError(t, secureChannel.Send([]byte(`{"t":"hello"}`)))
	require.NoError(t, secureChannel.Send([]byte(`{"t":"press"}`)))
	<-f.presses
	deck := linktest.Connect(t, f.Address, credentials)

	replay := dialServer(t, f.Server)
	require.NoError(t, replay.WriteJSON(opening))
	for _, frame := range recorded.frames {
		replay.WriteMessage(websocket.BinaryMessage, frame) // The server may close before the last frame.
	}
	readUntilClosed(t, replay.NetConn())
	require.Empty(t, f.presses)
	require.True(t, deck.Request(echoQuery).OK)
}

func TestWrongPairTokenIsRefused(t *testing.T) {
	f := startFixture(t)
	credentials := f.PairDeck(t)
	credentials.PairToken[0] ^= 1
	_, err := deckclient.Connect(f.Address, credentials)
	require.Error(t, err)
}

func TestSilentDeckIsDisconnected(t *testing.T) {
	f := startFixture(t)
	readUntilClosed(t, f.connectWithoutHeartbeat(t).Socket.NetConn())
	require.Eventually(t, func() bool { return len(f.hub.ListSessions()) == 0 }, linktest.Timeout, linktest.PollInterval)
}

func TestPressBufferedWhileTheComputerStalledNeverRuns(t *testing.T) {
	f := startFixture(t)
	readUntilClosed(t, f.connectWithoutHeartbeat(t, `{"t":"stall"}`, `{"t":"press"}`).Socket.NetConn())
	require.Empty(t, f.presses)
}

func TestUnknownAndMalformedMessagesAreIgnored(t *testing.T) {
	deck := startFixture(t).ConnectDeck(t)
	for _, message := range []string{`{"t":"future"}`, `{"t":7}`, `not JSON`, ``} {
		deck.Send(message)
	}
	require.True(t, deck.Request(echoQuery).OK)
}

func TestBroadcastReachesEveryDeck(t *testing.T) {
	f := startFixture(t)
	decks := []*linktest.Deck{f.ConnectDeck(t), f.ConnectDeck(t), f.ConnectDeck(t)}
	f.hub.Broadcast(json.RawMessage(`{"t":"news"}`))
	for _, deck := range decks {
		require.JSONEq(t, `{"t":"news"}`, deck.WaitForMessage("news"))
	}
}

func TestSecondConnectionOfADeckReplacesItsFirst(t *testing.T) {
	f := startFixture(t)
	first := f.ConnectDeck(t)
	second := linktest.Connect(t, f.Address, first.Credentials)
	first.WaitUntilClosed()
	require.True(t, second.Request(echoQuery).OK)
	require.Len(t, f.hub.ListSessions(), 1)
}

func TestRemovingADeviceDisconnectsOnlyThatDeck(t *testing.T) {
	f := startFixture(t)
	removed, kept := f.ConnectDeck(t), f.ConnectDeck(t)
	require.NoError(t, f.Registry.RemoveDevice(removed.Credentials.PairingID))
	removed.WaitUntilClosed()
	_, err := deckclient.Connect(f.Address, removed.Credentials)
	require.Error(t, err)
	require.True(t, kept.Request(echoQuery).OK)
}

func TestHelloNamesTheDevice(t *testing.T) {
	f := startFixture(t)
	f.ConnectDeck(t)
	require.Equal(t, "Test deck", f.Registry.ListDevices()[0].Name)
}

func TestUnknownQueryIsUnsupported(t *testing.T) {
	require.Equal(t, protocol.CodeUnsupported, startFixture(t).ConnectDeck(t).Request(`{"t":"query","kind":"menus"}`).Error)
}

func TestOversizedResultFailsOnlyItsRequest(t *testing.T) {
	deck := startFixture(t).ConnectDeck(t)
	require.Equal(t, protocol.CodeFailed, deck.Request(`{"t":"query","kind":"huge"}`).Error)
	require.True(t, deck.Request(echoQuery).OK)
}

func TestRequestsAboveTheLimitAreRefused(t *testing.T) {
	deck := startFixture(t).ConnectDeck(t)
	for range 32 {
		deck.StartRequest(`{"t":"query","kind":"endless"}`)
	}
	require.Equal(t, "more than 32 requests are running", deck.Request(echoQuery).Detail)
}
