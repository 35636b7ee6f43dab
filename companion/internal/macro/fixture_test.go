package macro

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

// failingKey is the key whose key-down the fake desktop refuses.
const failingKey = "f20"

// fakeDesktop records key transitions, typed text and launches in order.
type fakeDesktop struct {
	isLocked atomic.Bool

	mutex    sync.Mutex
	events   []string
	frontApp apps.App
}

func (d *fakeDesktop) recordEvent(event string) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.events = append(d.events, event)
}

func (d *fakeDesktop) listEvents() []string {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return slices.Clone(d.events)
}

func (d *fakeDesktop) ReadLayout() (keyboard.Layout, error) {
	return keyboard.Layout{}, nil
}

func (d *fakeDesktop) PostKey(event keyboard.Event) error {
	switch {
	case !event.IsDown:
		d.recordEvent("up " + event.Key.Name)
	case event.Key.Name == failingKey:
		return errors.New("key event refused")
	default:
		d.recordEvent("down " + event.Key.Name)
	}
	return nil
}

func (d *fakeDesktop) PostText(text string) error {
	d.recordEvent(text)
	return nil
}

func (d *fakeDesktop) launchApp(_ context.Context, app apps.App) error {
	d.recordEvent("launch " + app.BundleID)
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.frontApp = app
	return nil
}

func (d *fakeDesktop) readFrontApp() apps.App {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return d.frontApp
}

func newTestRunner(desktop *fakeDesktop) *Runner {
	runner := &Runner{Engine: action.NewEngine(), Keyboard: keyboard.New(desktop), ReadFrontApp: desktop.readFrontApp}
	runner.Engine.SetDesktop(action.Desktop{IsScreenLocked: desktop.isLocked.Load, CanPostInput: func() bool { return true }})
	runner.Keyboard.RegisterActions(runner.Engine)
	action.Register(runner.Engine, "launch", action.Executor[apps.App]{Run: desktop.launchApp})
	runner.RegisterActions()
	return runner
}

// fixture is a deck that is connected to a runner through a real link.
type fixture struct {
	t       testing.TB
	desktop *fakeDesktop
	runner  *Runner
	deck    *linktest.Deck
}

func startFixture(t testing.TB) *fixture {
	desktop := &fakeDesktop{}
	runner := newTestRunner(desktop)
	return &fixture{t: t, desktop: desktop, runner: runner, deck: connectDeck(t, runner)}
}

func connectDeck(t testing.TB, runner *Runner) *linktest.Deck {
	hub := linktest.NewHub()
	hub.OnConnect(runner.Engine.Attach)
	return linktest.StartServer(t, hub).ConnectDeck(t)
}

// startMacro sends the JSON array steps as the macro macroID, and returns the id of the request.
func (f *fixture) startMacro(macroID, steps string) string {
	return f.deck.StartRequest(fmt.Sprintf(
		`{"t":"action","action":{"kind":"macro","payload":{"macroId":%q,"steps":%s,"activeToggles":["On air"]}}}`,
		macroID, steps))
}

func (f *fixture) runMacro(macroID, steps string) linktest.Result {
	return f.deck.WaitForResult(f.startMacro(macroID, steps))
}

// waitForSteps returns the stepIndex of each of the next stepCount macroStep messages.
func (f *fixture) waitForSteps(stepCount int) []int {
	indexes := make([]int, stepCount)
	for position := range indexes {
		message, err := protocol.Decode[stepMessage]([]byte(f.deck.WaitForMessage("macroStep")))
		require.NoError(f.t, err)
		indexes[position] = message.StepIndex
	}
	return indexes
}
