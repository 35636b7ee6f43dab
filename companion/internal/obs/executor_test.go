package obs

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

func (f *fixture) runScene(payload string) {
	f.t.Helper()
	require.Equal(f.t, linktest.Result{OK: true}, f.RunAction("scene", payload))
}

func TestSceneNameIgnoresCaseAndSpacing(t *testing.T) {
	f := startConnectedFixture(t)
	f.runScene(`{"scene":" be  right BACK"}`)
	f.requireScenes("Be right back", defaultScenes)
}

func TestExactNameSelectsAmongScenesThatDifferInCase(t *testing.T) {
	require.Equal(t, "BRB", resolveName([]string{"brb", "BRB"}, "BRB"))
}

func TestSceneIsLiveOnlyOnceOBSConfirmsIt(t *testing.T) {
	f := startConnectedFixture(t)
	f.obs.SetConfirmationDelay(time.Hour)
	f.runScene(`{"scene":"Screen"}`)
	require.NoError(t, f.obs.SetLiveScene("Starting"))
	f.requireScenes("Starting", defaultScenes)
}

func TestScenesThatArriveTogetherGoLiveInOrder(t *testing.T) {
	f := startConnectedFixture(t)
	for _, name := range defaultScenes[1:] {
		f.StartRequest(`{"t":"action","action":{"kind":"scene","payload":{"scene":"` + name + `"}}}`)
	}
	for _, name := range defaultScenes[1:] {
		f.requireScenes(name, defaultScenes)
	}
}

func TestAdjacentScenesWrapAround(t *testing.T) {
	f := startConnectedFixture(t)
	f.runScene(`{"command":"previousScene"}`)
	f.requireScenes("Be right back", defaultScenes)
	f.runScene(`{"command":"nextScene"}`)
	f.requireScenes("Camera", defaultScenes)
}

func TestStudioModePutsASceneOnAirOnlyByTransition(t *testing.T) {
	f := startConnectedFixture(t)
	for _, payload := range []string{`{"command":"toggleStudioMode"}`, `{"scene":"Screen"}`, `{"command":"nextScene"}`, `{"command":"transition"}`} {
		f.runScene(payload)
	}
	f.requireScenes("Starting", defaultScenes)
}

func TestTogglesReportTheirRealState(t *testing.T) {
	f := startConnectedFixture(t)
	for payload, stateKey := range map[string]string{
		`{"command":"toggleStream"}`:                     "obs.streaming",
		`{"command":"toggleRecord"}`:                     "obs.recording",
		`{"command":"toggleVirtualCamera"}`:              "obs.virtualCamera",
		`{"command":"toggleReplayBuffer"}`:               "obs.replayBuffer",
		`{"command":"toggleStudioMode"}`:                 "obs.studioMode",
		`{"command":"toggleMute","input":"mic"}`:         "obs.muted.mic",
		`{"command":"toggleMute","input":"desktop"}`:     "obs.muted.input:Desktop Audio",
		`{"command":"toggleMute","input":"input:music"}`: "obs.muted.input:Music",
	} {
		for _, expected := range []bool{true, false} {
			f.runScene(payload)
			f.WaitForState(stateKey, expected)
		}
	}
}

func TestRepeatedStartOrStopDoesNotToggleTheOutput(t *testing.T) {
	f := startConnectedFixture(t)
	for outputName, stateKey := range map[string]string{"Stream": "obs.streaming", "Record": "obs.recording"} {
		for _, verb := range []string{"start", "stop"} {
			expected := verb == "start"
			f.runScene(`{"command":"` + verb + outputName + `"}`)
			f.runScene(`{"command":"` + verb + outputName + `"}`)
			f.WaitForState(stateKey, expected)

			// Events arrive in order, so the state after this one includes every change of the output.
			f.runScene(`{"command":"toggleVirtualCamera"}`)
			require.Equal(t, expected, f.WaitForState("obs.virtualCamera", expected)[stateKey])
		}
	}
}

func TestFaderTakesValuesAndDeltas(t *testing.T) {
	f := startConnectedFixture(t)
	for _, step := range []struct {
		input    string
		expected float64
	}{{`"value":30`, 30}, {`"delta":4`, 38}, {`"delta":-100`, 0}, {`"delta":100`, 100}} {
		require.True(t, f.TryAction("scene", `{"command":"volume","input":"mic"}`, step.input).OK)
		f.WaitForState("obs.volume.mic", step.expected)
	}
}

func TestMissingSceneOrInputIsNamed(t *testing.T) {
	f := startConnectedFixture(t)
	for _, payload := range []string{`{"scene":"Outro"}`, `{"command":"toggleMute","input":"input:Outro"}`} {
		require.Equal(t, linktest.Result{Error: protocol.CodeNotFound, Detail: "Outro"}, f.RunAction("scene", payload))
	}
}

func TestRefusedRequestFails(t *testing.T) {
	require.Equal(t, protocol.CodeFailed, startConnectedFixture(t).RunAction("scene", `{"command":"saveReplay"}`).Error)
}

func TestMalformedPayloadIsInvalid(t *testing.T) {
	f := startConnectedFixture(t)
	require.Equal(t, protocol.CodeInvalid, f.RunAction("scene", `{"sceneIndex":0}`).Error)
	require.Equal(t, protocol.CodeInvalid, f.RunAction("scene", `{"command":"toggleMute","input":"Music"}`).Error)
	require.Equal(t, protocol.CodeInvalid, f.TryAction("scene", `{"command":"volume","input":"mic"}`, `"value":101`).Error)
	require.Equal(t, protocol.CodeInvalid, f.TryAction("scene", `{"command":"toggleStream"}`, `"delta":1`).Error)
}

func TestScenesQueryFollowsTheOrderOfOBSWindow(t *testing.T) {
	actual := startConnectedFixture(t).Request(`{"t":"query","kind":"scenes"}`).Data
	require.JSONEq(t, `["Camera","Screen","Starting","Be right back"]`, string(actual))
}

func TestAudioInputsQueryListsEachInputWithAudioOnce(t *testing.T) {
	actual := startConnectedFixture(t).Request(`{"t":"query","kind":"audioInputs"}`).Data
	expected := `[{"input":"mic","name":"Mic/Aux"},{"input":"desktop","name":"Desktop Audio"},{"input":"input:Music","name":"Music"}]`
	require.JSONEq(t, expected, string(actual))
}
