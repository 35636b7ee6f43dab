//go:build desktop && linux

package desktop

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

func (d *desktop) startOBS(deck *linktest.Deck) *process {
	obs := d.startProgram("obs", "--multi", "--disable-missing-files-check", "--disable-shutdown-check")
	require.Eventually(d.t, func() bool { return deck.RunAction("scene", `{"scene":"Camera"}`).OK }, timeout, 10*pollInterval)
	return obs
}

// startDesktopWithOBS is not parallel, because each OBS listens on the same port.
func startDesktopWithOBS(t *testing.T) (*desktop, *linktest.Deck, *process) {
	d := startDesktop(t)
	require.NoError(t, os.CopyFS(d.getPath(".config/obs-studio"), os.DirFS("testdata/obs-studio")))
	deck := d.startCompanion(loopbackAddress).connectDeck(t)
	obs := d.startOBS(deck)
	waitForMessageWith(deck, "scene", `"live":"Camera","scenes":["Camera","Screen","Break"]`)
	return d, deck, obs
}

func TestRealOBSSwitchesScenes(t *testing.T) {
	_, deck, _ := startDesktopWithOBS(t)
	requireSuccess(t, deck.RunAction("scene", `{"command":"nextScene"}`))
	waitForMessageWith(deck, "scene", `"live":"Screen"`)
	for _, payload := range []string{`{"command":"toggleStudioMode"}`, `{"scene":"break"}`, `{"command":"transition"}`} {
		requireSuccess(t, deck.RunAction("scene", payload))
	}
	waitForMessageWith(deck, "scene", `"live":"Break"`)
	require.Equal(t, linktest.Result{Error: protocol.CodeNotFound, Detail: "Outro"}, deck.RunAction("scene", `{"scene":"Outro"}`))
}

func TestRealOBSMutesAndFadesItsAudioInputs(t *testing.T) {
	_, deck, _ := startDesktopWithOBS(t)
	inputs := deck.Request(`{"t":"query","kind":"audioInputs"}`).Data
	require.JSONEq(t, `[{"input":"mic","name":"Headset"},{"input":"input:Music","name":"Music"}]`, string(inputs))
	requireSuccess(t, deck.RunAction("scene", `{"command":"toggleMute","input":"mic"}`))
	deck.WaitForState("obs.muted.mic", true)
	requireSuccess(t, deck.TryAction("scene", `{"command":"volume","input":"input:Music"}`, `"value":35`))
	deck.WaitForState("obs.volume.input:Music", 35.0)
}

func TestRealOBSReportsItsRecording(t *testing.T) {
	_, deck, _ := startDesktopWithOBS(t)
	for _, expected := range []bool{true, false} {
		requireSuccess(t, deck.RunAction("scene", `{"command":"toggleRecord"}`))
		deck.WaitForState("obs.recording", expected)
	}
}

func TestRealOBSIsFoundAgainAfterARestart(t *testing.T) {
	d, deck, obs := startDesktopWithOBS(t)
	obs.stop()
	waitForMessageWith(deck, "scene", `"live":null,"scenes":[]`)
	d.startOBS(deck)
	waitForMessageWith(deck, "scene", `"live":"Camera"`)
}
