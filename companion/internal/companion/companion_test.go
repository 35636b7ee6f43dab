package companion_test

import (
	"context"
	"net"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/companion"
	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/inputtest"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/volume"
)

// emptyDesktop has no apps and a fixed volume.
type emptyDesktop struct{}

func (emptyDesktop) WatchFrontApp(context.Context, func(apps.App)) error   { return nil }
func (emptyDesktop) ReadAppIcon(string) ([]byte, error)                    { return nil, nil }
func (emptyDesktop) ListInstalledApps(context.Context) ([]apps.App, error) { return nil, nil }
func (emptyDesktop) ListRunningApps(context.Context) ([]apps.App, error)   { return nil, nil }
func (emptyDesktop) LaunchApp(context.Context, string) error               { return nil }
func (emptyDesktop) ActivateApp(context.Context, string) error             { return nil }
func (emptyDesktop) OpenURL(context.Context, string) error                 { return nil }
func (emptyDesktop) ReadVolume(context.Context) (volume.Status, error)     { return volume.Status{}, nil }
func (emptyDesktop) SetLevel(context.Context, int) error                   { return nil }
func (emptyDesktop) SetMuted(context.Context, bool) error                  { return nil }

// computer is a running companion with one paired deck.
type computer struct {
	inputtest.Recorder
	server      *linktest.Server
	credentials channel.Credentials
	isLocked    atomic.Bool
	// closures receives a value after each session's clean-up.
	closures chan struct{}
}

func startComputer(t testing.TB) *computer {
	c, prompt := &computer{closures: make(chan struct{}, 1)}, &linktest.Prompt{}
	program, err := companion.New(linktest.OpenDirectory(t), companion.Platform{
		ComputerName:    "Studio Mac",
		OSVersion:       "macOS 26.1",
		PairingPrompt:   prompt,
		ReadPermissions: func() map[protocol.Permission]bool { return map[protocol.Permission]bool{"accessibility": true} },
		InputPlatform: companion.InputPlatform{
			Keyboard: c, Pointer: c, Volume: emptyDesktop{}, FrontApp: emptyDesktop{}, Apps: emptyDesktop{},
			IsScreenLocked: c.isLocked.Load, CanPostInput: func() bool { return true }, OBSSettingsDirectory: t.TempDir(),
		},
		PluginPlatform: companion.PluginPlatform{PluginImportDirectory: t.TempDir()},
	})
	require.NoError(t, err)
	program.Hub.OnConnect(func(session *link.Session) { session.OnClose(func() { c.closures <- struct{}{} }) })
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	runErrors := make(chan error, 1)
	go func(ctx context.Context) { runErrors <- program.Run(ctx, listener) }(t.Context())
	t.Cleanup(func() { require.NoError(t, <-runErrors) })
	c.server = &linktest.Server{Address: listener.Addr().String(), Registry: program.Registry, Prompt: prompt}
	c.credentials = c.server.PairDeck(t)
	return c
}

func (c *computer) connectDeck(t testing.TB) *linktest.Deck {
	return linktest.Connect(t, c.server.Address, c.credentials)
}

// sendInNewSession returns after the companion has accepted the session, and reads nothing further.
func (c *computer) sendInNewSession(t testing.TB, messages ...string) *deckclient.Connection {
	connection, err := deckclient.Connect(c.server.Address, c.credentials)
	require.NoError(t, err)
	require.NoError(t, connection.Send([]byte(`{"t":"hello"}`)))
	_, err = connection.Receive()
	require.NoError(t, err)
	for _, message := range messages {
		require.NoError(t, connection.Send([]byte(message)))
	}
	return connection
}

func (c *computer) waitUntilSessionEnds(t testing.TB) {
	select {
	case <-c.closures:
	case <-time.After(linktest.Timeout):
		t.Fatalf("session not cleaned up within %v", linktest.Timeout)
	}
}

// requireBalancedTransitions fails unless each key and button alternates between down and up, and ends up.
func requireBalancedTransitions(t testing.TB, events []string) {
	t.Helper()
	isDown := map[string]bool{}
	for _, event := range events {
		if transition, _, _ := strings.Cut(event, " "); event[0] == '+' || event[0] == '-' {
			name := transition[1:]
			require.Equal(t, event[0] == '-', isDown[name], "%s in %v", event, events)
			isDown[name] = !isDown[name]
		}
	}
	for name := range isDown {
		require.False(t, isDown[name], "%s is still down after %v", name, events)
	}
}

func TestWelcomeDescribesTheComputer(t *testing.T) {
	require.JSONEq(t, `{
		"t": "welcome", "name": "Studio Mac", "os": "macOS 26.1", "permissions": {"accessibility": true},
		"actionKinds": ["launch", "macro", "plugin", "pointer", "scene", "scroll", "shortcut", "volume"]
	}`, startComputer(t).connectDeck(t).WaitForMessage("welcome"))
}

func TestLockedComputerRunsNoKeyTextOrClickThenOrLater(t *testing.T) {
	c := startComputer(t)
	deck := c.connectDeck(t)
	c.isLocked.Store(true)
	for kind, payload := range map[string]string{
		"shortcut": `{"keys":"return"}`,
		"macro":    `{"steps":[{"type":"text","value":"secret"}]}`,
		"pointer":  `{"command":"click","button":"left"}`,
		"scroll":   `{"direction":"up"}`,
	} {
		require.Equal(t, protocol.CodeLocked, deck.RunAction(kind, payload).Error, kind)
	}
	c.isLocked.Store(false)
	require.True(t, deck.RunAction("shortcut", `{"keys":"a"}`).OK)
	require.Equal(t, []string{"+a", "-a"}, c.TakeEvents())
}

func TestUnpairRevokesTheDeck(t *testing.T) {
	c := startComputer(t)
	deck := c.connectDeck(t)
	deck.StartRequest(`{"t":"unpair"}`)
	deck.WaitUntilClosed()
	require.Empty(t, c.server.Registry.ListDevices())
}
