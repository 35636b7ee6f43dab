package appcommand

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

type photoshopFixture struct {
	photoshop  *Photoshop
	isRunning  bool
	isGranted  bool
	frontApp   apps.App
	reply      string
	scriptRuns [][]string
	published  state.Values
}

func newPhotoshopFixture() *photoshopFixture {
	f := &photoshopFixture{isRunning: true, isGranted: true, reply: `{"missing":"","values":{"layerOpacity":72}}`}
	f.photoshop = NewPhotoshop(f, func(_ string, values state.Values) { f.published = values }, func() apps.App { return f.frontApp })
	return f
}

func (f *photoshopFixture) IsRunning() bool {
	return f.isRunning
}

func (f *photoshopFixture) IsScriptingGranted(context.Context) bool {
	return f.isGranted
}

func (f *photoshopFixture) RunScript(_ context.Context, _ string, arguments []string) (string, error) {
	f.scriptRuns = append(f.scriptRuns, arguments)
	return f.reply, nil
}

func (f *photoshopFixture) pollWhileBound(t *testing.T, pollCount int) {
	f.photoshop.boundSessionCount.Store(1)
	for range pollCount {
		f.photoshop.refreshValues(t.Context())
	}
}

func (f *photoshopFixture) connectDeck(t *testing.T) *linktest.Deck {
	engine, hub := action.NewEngine(), linktest.NewHub()
	f.photoshop.publishValues = state.NewStore(hub).Replace
	Register(engine, f.photoshop, newZoomFixture().zoom)
	hub.OnConnect(engine.Attach)
	hub.OnConnect(f.photoshop.Attach)
	hub.RunWhileConnected(f.photoshop.PollValues)
	return linktest.StartServer(t, hub).ConnectDeck(t)
}

func TestValueIsRoundedAndClampedToItsRange(t *testing.T) {
	for value, expected := range map[float64]string{119.6: "120", -3: "1", 1e300: "5000"} {
		f := newPhotoshopFixture()

		require.NoError(t, f.photoshop.setValue(t.Context(), payload{appPhotoshop, "brushSize"}, value))

		require.Equal(t, [][]string{{"brushSize", "set", expected, "1", "5000"}}, f.scriptRuns)
	}
}

func TestDeltaOfSeveralStepsIsOneScriptRun(t *testing.T) {
	for command, expected := range map[string][]string{
		"layerOpacity": {"layerOpacity", "adjust", "-7", "0", "100"},
		"selectLayer":  {"selectLayer", "repeat", "-7", "0", "0"},
	} {
		f := newPhotoshopFixture()

		require.NoError(t, f.photoshop.adjustValue(t.Context(), payload{appPhotoshop, command}, -7))

		require.Equal(t, [][]string{expected}, f.scriptRuns)
	}
}

func TestPublishedValueIsTheOneThatPhotoshopReports(t *testing.T) {
	f := newPhotoshopFixture()

	require.NoError(t, f.photoshop.setValue(t.Context(), payload{appPhotoshop, "layerOpacity"}, 10))

	require.Equal(t, state.Values{"photoshop.layerOpacity": 72}, f.published)
}

func TestUnknownCommandNeverReachesTheScript(t *testing.T) {
	f := newPhotoshopFixture()
	deck := f.connectDeck(t)
	for _, request := range []string{
		`{"app":"photoshop","command":"app.quit()"}`,
		`{"app":"photoshop","command":"brushSize"}`,
		`{"app":"zoom","command":"newLayer"}`,
		`{"app":"other","command":"newLayer"}`,
	} {
		require.Equal(t, protocol.CodeInvalid, deck.RunAction("appCommand", request).Error, request)
	}
	require.Empty(t, f.scriptRuns)
}

func TestCommandDoesNotLaunchPhotoshop(t *testing.T) {
	f := newPhotoshopFixture()
	f.isRunning = false

	err := f.photoshop.runCommand(t.Context(), payload{appPhotoshop, "newLayer"})

	require.Equal(t, &protocol.Error{Code: protocol.CodeNotRunning, Detail: "Photoshop"}, err)
	require.Empty(t, f.scriptRuns)
}

func TestValuesAreReportedOnlyWhileAControlIsBound(t *testing.T) {
	deck := newPhotoshopFixture().connectDeck(t)

	deck.Send(`{"t":"bind","controls":[{"id":"a","action":{"kind":"appCommand","payload":{"app":"photoshop","command":"layerOpacity"}}}]}`)
	require.JSONEq(t, `{"t":"state","values":{"photoshop.layerOpacity":72}}`, deck.WaitForMessage("state"))

	deck.Send(`{"t":"bind","controls":[]}`)
	require.JSONEq(t, `{"t":"state","values":{}}`, deck.WaitForMessage("state"))
}

func TestPollRunsNoScriptThatCouldPrompt(t *testing.T) {
	f := newPhotoshopFixture()
	f.isGranted = false

	f.pollWhileBound(t, 1)

	require.Empty(t, f.scriptRuns)
}

func TestPhotoshopInTheBackgroundIsReadOnce(t *testing.T) {
	f := newPhotoshopFixture()

	f.pollWhileBound(t, 3)

	require.Len(t, f.scriptRuns, 1)
}

func TestPhotoshopInFrontIsReadAtEachPoll(t *testing.T) {
	f := newPhotoshopFixture()
	f.frontApp.BundleID = PhotoshopBundleID

	f.pollWhileBound(t, 3)

	require.Len(t, f.scriptRuns, 3)
}

func TestValuesBecomeUnknownWhenPhotoshopQuits(t *testing.T) {
	f := newPhotoshopFixture()
	f.pollWhileBound(t, 1)
	require.NotEmpty(t, f.published)

	f.isRunning = false
	f.pollWhileBound(t, 1)

	require.Empty(t, f.published)
}
