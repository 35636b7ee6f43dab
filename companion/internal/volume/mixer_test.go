package volume

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

// fakeDevice has no volume while its status is nil.
type fakeDevice struct {
	status atomic.Pointer[Status]
}

func (d *fakeDevice) ReadVolume(context.Context) (Status, error) {
	if status := d.status.Load(); status != nil {
		return *status, nil
	}
	return Status{}, errors.New("no output device")
}

func (d *fakeDevice) SetLevel(_ context.Context, level int) error {
	d.status.Store(&Status{Level: level, IsMuted: d.status.Load().IsMuted})
	return nil
}

func (d *fakeDevice) SetMuted(_ context.Context, isMuted bool) error {
	d.status.Store(&Status{Level: d.status.Load().Level, IsMuted: isMuted})
	return nil
}

func connectDeck(t *testing.T, initial Status) (*linktest.Deck, *fakeDevice) {
	device, engine, hub := &fakeDevice{}, action.NewEngine(), linktest.NewHub()
	device.status.Store(&initial)
	mixer := NewMixer(device, state.NewStore(hub))
	mixer.RegisterActions(engine)
	hub.OnConnect(engine.Attach)
	hub.RunWhileConnected(mixer.PollStatus)
	deck := linktest.StartServer(t, hub).ConnectDeck(t)
	deck.WaitForState("volume.level", float64(initial.Level))
	return deck, device
}

func TestActionsChangeAndReportTheVolume(t *testing.T) {
	for name, test := range map[string]struct {
		command, input    string
		initial, expected Status
	}{
		"up":                  {"up", `"delta":0`, Status{40, false}, Status{46, false}},
		"down stops at 0":     {"down", `"delta":0`, Status{4, false}, Status{0, false}},
		"mute toggles":        {"mute", `"delta":0`, Status{40, true}, Status{40, false}},
		"a delta is 2":        {"level", `"delta":-3`, Status{40, false}, Status{34, false}},
		"deltas stop at 100":  {"level", `"delta":9`, Status{90, false}, Status{100, false}},
		"a value is rounded":  {"level", `"value":69.6`, Status{40, false}, Status{70, false}},
		"raising unmutes":     {"level", `"value":50`, Status{40, true}, Status{50, false}},
		"lowering stays mute": {"level", `"value":30`, Status{40, true}, Status{30, true}},
	} {
		t.Run(name, func(t *testing.T) {
			deck, _ := connectDeck(t, test.initial)
			require.True(t, deck.TryAction("volume", `{"command":"`+test.command+`"}`, test.input).OK)
			require.Equal(t, test.expected.IsMuted, deck.WaitForState("volume.level", float64(test.expected.Level))["volume.muted"])
		})
	}
}

func TestMalformedActionChangesNothing(t *testing.T) {
	deck, device := connectDeck(t, Status{Level: 40})
	require.Equal(t, protocol.CodeInvalid, deck.TryAction("volume", `{"command":"level"}`, `"value":101`).Error)
	require.Equal(t, protocol.CodeInvalid, deck.TryAction("volume", `{"command":"mute"}`, `"delta":1`).Error)
	require.Equal(t, protocol.CodeInvalid, deck.RunAction("volume", `{"command":"level"}`).Error)
	require.Equal(t, Status{Level: 40}, *device.status.Load())
}

func TestChangeOnTheComputerReachesTheDeck(t *testing.T) {
	deck, device := connectDeck(t, Status{Level: 40})
	device.status.Store(&Status{Level: 15, IsMuted: true})
	require.JSONEq(t, `{"t":"state","values":{"volume.level":15,"volume.muted":true}}`, deck.WaitForMessage("state"))
}

func TestUnreadableVolumeBecomesUnknown(t *testing.T) {
	deck, device := connectDeck(t, Status{Level: 40})
	device.status.Store(nil)
	require.JSONEq(t, `{"t":"state","values":{}}`, deck.WaitForMessage("state"))
}
