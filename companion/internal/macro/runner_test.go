package macro

import (
	"encoding/json"
	"fmt"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

const (
	longPauseSteps = `[{"type":"text","value":"before"},{"type":"pause","ms":60000},{"type":"text","value":"after"}]`
	textSteps      = `[{"type":"text","value":"hello"}]`
)

func createBranchSteps(toggleName string) string {
	return fmt.Sprintf(`[{"type":"if","condition":{"field":"toggle","equals":%q}},{"type":"text","value":"on"},
		{"type":"else"},{"type":"text","value":"off"},{"type":"end"}]`, toggleName)
}

// startLongPause returns the request id of the macro "paused", once it is in its 60 s pause.
func (f *fixture) startLongPause() string {
	requestID := f.startMacro("paused", longPauseSteps)
	f.waitForSteps(2)
	return requestID
}

func TestStepsRunInOrder(t *testing.T) {
	f := startFixture(t)

	result := f.runMacro("macro-1", `[{"type":"key","value":"cmd+f1"},{"type":"pause","ms":1},{"type":"text","value":"héllo 🎬"},
		{"type":"action","action":{"kind":"launch","payload":{"bundleId":"us.zoom.xos"}}}]`)

	require.True(t, result.OK)
	require.Equal(t, []string{"down cmd", "down f1", "up f1", "up cmd", "héllo 🎬", "launch us.zoom.xos"}, f.desktop.listEvents())
}

func TestProgressCarriesTheRequestID(t *testing.T) {
	f := startFixture(t)

	requestID := f.startMacro("macro-1", textSteps)

	require.JSONEq(t, fmt.Sprintf(`{"t":"macroStep","id":%q,"stepIndex":0}`, requestID), f.deck.WaitForMessage("macroStep"))
}

func TestTrueConditionSkipsTheElseBranch(t *testing.T) {
	f := startFixture(t)

	f.runMacro("macro-1", createBranchSteps("On air"))

	require.Equal(t, []string{"on"}, f.desktop.listEvents())
	require.Equal(t, []int{0, 1, 4}, f.waitForSteps(3))
}

func TestFalseConditionRunsTheElseBranch(t *testing.T) {
	f := startFixture(t)

	f.runMacro("macro-1", createBranchSteps("Recording"))

	require.Equal(t, []string{"off"}, f.desktop.listEvents())
	require.Equal(t, []int{0, 2, 3, 4}, f.waitForSteps(4))
}

func TestToggleNameIgnoresCaseAndExtraSpaces(t *testing.T) {
	f := startFixture(t)

	f.runMacro("macro-1", createBranchSteps(" ON  AIR "))

	require.Equal(t, []string{"on"}, f.desktop.listEvents())
}

func TestFrontAppIsReadAtTheConditionStep(t *testing.T) {
	f := startFixture(t)
	const zoomBlock = `{"type":"if","condition":{"field":"frontApp","equals":"US.ZOOM.XOS"}},{"type":"text","value":"in Zoom"},{"type":"end"}`

	f.runMacro("macro-1", `[`+zoomBlock+`,{"type":"action","action":{"kind":"launch","payload":{"bundleId":"us.zoom.xos"}}},`+zoomBlock+`]`)

	require.Equal(t, []string{"launch us.zoom.xos", "in Zoom"}, f.desktop.listEvents())
}

func TestInvalidMacroRunsNoStep(t *testing.T) {
	f := startFixture(t)

	result := f.runMacro("macro-1", `[{"type":"text","value":"hello"},{"type":"end"}]`)

	require.Equal(t, linktest.Result{Error: protocol.CodeInvalid, Detail: "macro has problem endWithoutIf at step index 1"}, result)
	require.Empty(t, f.desktop.listEvents())
}

func TestFailedStepStopsTheMacroWithEveryKeyReleased(t *testing.T) {
	f := startFixture(t)

	result := f.runMacro("macro-1", `[{"type":"key","value":"shift+cmd+`+failingKey+`"},{"type":"text","value":"after"}]`)

	require.Equal(t, protocol.CodeFailed, result.Error)
	require.Equal(t, []string{"down shift", "down cmd", "up cmd", "up shift"}, f.desktop.listEvents())
}

func TestLockedComputerRefusesKeysAndText(t *testing.T) {
	for _, steps := range []string{textSteps, `[{"type":"key","value":"return"}]`} {
		f := startFixture(t)
		f.desktop.isLocked.Store(true)

		require.Equal(t, protocol.CodeLocked, f.runMacro("macro-1", steps).Error)
		require.Empty(t, f.desktop.listEvents())
	}
}

func TestCancelStopsTheMacroInItsPause(t *testing.T) {
	f := startFixture(t)
	requestID := f.startLongPause()

	f.deck.Send(fmt.Sprintf(`{"t":"cancel","id":%q}`, requestID))

	require.Equal(t, protocol.CodeCancelled, f.deck.WaitForResult(requestID).Error)
	require.Equal(t, []string{"before"}, f.desktop.listEvents())
}

func TestDisconnectionStopsTheMacro(t *testing.T) {
	f := startFixture(t)
	f.startLongPause()

	f.deck.Close()

	require.Eventually(t, func() bool {
		_, isRunning := f.runner.runningMacroIDs.Load("paused")
		return !isRunning
	}, linktest.Timeout, linktest.PollInterval)
	require.Equal(t, []string{"before"}, f.desktop.listEvents())
}

func TestRunningMacroIsNotStartedAgain(t *testing.T) {
	f := startFixture(t)
	f.startLongPause()

	result := f.runMacro("paused", longPauseSteps)

	require.Equal(t, codeAlreadyRunning, result.Error)
	require.Equal(t, []string{"before"}, f.desktop.listEvents())
}

func TestFinishedMacroRunsAgain(t *testing.T) {
	f := startFixture(t)

	f.runMacro("macro-1", textSteps)
	f.runMacro("macro-1", textSteps)

	require.Equal(t, []string{"hello", "hello"}, f.desktop.listEvents())
}

func TestOtherActionsRunDuringAPause(t *testing.T) {
	f := startFixture(t)
	f.startLongPause()

	f.deck.RunAction("shortcut", `{"keys":"tab"}`)
	f.runMacro("other", textSteps)

	require.Equal(t, []string{"before", "down tab", "up tab", "hello"}, f.desktop.listEvents())
}

func TestLongestMacroLastsExactlyTheSumOfItsPauses(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		steps := slices.Repeat([]step{{Type: stepPause, PauseMilliseconds: maxPauseMilliseconds}}, maxStepCount)
		encoded, err := json.Marshal(payload{Steps: steps})
		require.NoError(t, err)
		startedAt := time.Now()

		err = newTestRunner(&fakeDesktop{}).Engine.Run(t.Context(), protocol.Action{Kind: actionKind, Payload: encoded})

		require.NoError(t, err)
		require.Equal(t, maxStepCount*time.Minute, time.Since(startedAt))
	})
}
