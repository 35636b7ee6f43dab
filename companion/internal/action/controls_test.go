package action_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func encodeControl(id, encodedAction string) string {
	return fmt.Sprintf(`{"id":%q,"action":%s}`, id, encodedAction)
}

func (f *fixture) bindControls(controls ...string) {
	f.deck.Send(`{"t":"bind","controls":[` + strings.Join(controls, ",") + "]}")
}

func (f *fixture) sendMovement(messageType, controlID, fields string) {
	f.deck.Send(fmt.Sprintf(`{"t":%q,"controlId":%q,%s}`, messageType, controlID, fields))
}

// startSlowControl binds "slow", whose first call lasts until unblock is closed.
func startSlowControl(t *testing.T, otherControls ...string) *fixture {
	f := startFixture(t)
	f.bindControls(append(otherControls, encodeControl("slow", encodeBlockingAction("background", "slow")))...)
	f.sendMovement("knob", "slow", `"delta":1`)
	f.requireCalls("slow delta 1")
	return f
}

func TestEachMovementReachesItsOperation(t *testing.T) {
	f := startFixture(t)
	f.bindControls(encodeControl("c", encodeAction("input", "c")))
	f.sendMovement("knob", "c", `"delta":-3`)
	f.sendMovement("value", "c", `"value":0.3`)
	f.sendMovement("pad", "c", `"dx":1.5,"dy":-2`)
	f.requireCalls("c delta -3", "c value 0.3", "c move 1.5 -2")
}

func TestMovementIsAcknowledgedBeforeItsExecutorReturns(t *testing.T) {
	require.JSONEq(t, `{"t":"ack"}`, startSlowControl(t).deck.WaitForMessage("ack"))
}

func TestDeltasBehindASlowExecutorAreSummedIntoOneCall(t *testing.T) {
	f := startSlowControl(t)
	for range 199 {
		f.sendMovement("knob", "slow", `"delta":1`)
	}
	f.waitUntilReceived()
	close(f.unblock)
	f.requireCalls("slow delta 199")
}

func TestValuesBehindASlowExecutorEndOnTheLast(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startSlowControl(t)
		for value := 40; value <= 70; value++ {
			f.sendMovement("value", "slow", fmt.Sprint(`"value":`, value))
		}
		f.waitUntilReceived()
		time.Sleep(lateDelay)
		close(f.unblock)
		f.requireCalls("slow value 70")
	})
}

func TestSlowControlDelaysNoOtherControl(t *testing.T) {
	f := startSlowControl(t, encodeControl("volume", encodeAction("background", "volume")))
	require.True(t, f.runAction(encodeAction("background", "mute")).OK)
	f.sendMovement("value", "volume", `"value":5`)
	f.requireCalls("mute run", "volume value 5")
}

func TestStepsStayOnTheirSideOfAHeldModifier(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startFixture(t)
		f.bindControls(encodeControl("jog", encodeAction("input", "jog")))
		f.blockInputQueue()
		f.sendMovement("knob", "jog", `"delta":1`)
		f.startAction(encodeAction("input", "shift"), phaseDown)
		f.sendMovement("knob", "jog", `"delta":2`)
		f.sendMovement("knob", "jog", `"delta":3`)
		f.waitUntilReceived()
		close(f.unblock)
		f.requireCalls("jog delta 1", "shift down", "jog delta 5")
	})
}

func TestStepsThatWaitedTooLongAreDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startFixture(t)
		f.bindControls(encodeControl("jog", encodeAction("input", "jog")))
		f.blockInputQueue()
		f.sendMovement("knob", "jog", `"delta":4`)
		f.waitUntilReceived()
		time.Sleep(lateDelay)
		close(f.unblock)
		f.runAction(encodeAction("input", "next"))
		f.requireCalls("next run")
	})
}

func TestBindReplacesEarlierControls(t *testing.T) {
	f := startFixture(t)
	f.bindControls(encodeControl("kept", encodeAction("input", "old")), encodeControl("removed", encodeAction("input", "old")))
	f.bindControls(encodeControl("kept", encodeAction("input", "new")))
	f.sendMovement("knob", "removed", `"delta":1`)
	f.sendMovement("knob", "kept", `"delta":1`)
	f.requireCalls("new delta 1")
}

func TestControlActivatesItsTarget(t *testing.T) {
	f := startFixture(t)
	f.bindControls(encodeControl("jog", encodeAction("input", "jog")+","+activatingTarget))
	f.sendMovement("knob", "jog", `"delta":1`)
	f.requireCalls("editor activate", "jog delta 1")
}

func TestControlReportsALockedScreen(t *testing.T) {
	f := startFixture(t)
	f.isLocked.Store(true)
	f.bindControls(encodeControl("jog", encodeAction("input", "jog")))
	f.sendMovement("knob", "jog", `"delta":1`)
	require.JSONEq(t, `{"t":"controlError","controlId":"jog","error":"locked","detail":"the screen is locked"}`, f.deck.WaitForMessage("controlError"))
}

func TestInvalidMovementNamesItsCause(t *testing.T) {
	control := encodeControl("c", encodeAction("input", "c"))
	for _, test := range []struct {
		controls                      []string
		messageType, fields, expected string
	}{
		{[]string{control}, "knob", `"delta":-1001`, "delta must be between -1000 and 1000, received -1001"},
		{[]string{control}, "knob", `"delta":0.5`, "decode JSON"},
		{[]string{control}, "pad", `"dx":0,"dy":10001`, "dx and dy must be between -10000 and 10000"},
		{[]string{control}, "value", `"value":null`, "value must be a number"},
		{nil, "knob", `"delta":1`, "controlId is not bound"},
		{[]string{encodeControl("c", encodeAction("menu", "c"))}, "knob", `"delta":1`, "unsupported"},
		{slices.Repeat([]string{control}, 193), "knob", `"delta":1`, "bind takes at most 192 controls, received 193"},
	} {
		t.Run(test.expected, func(t *testing.T) {
			f := startFixture(t)
			f.bindControls(test.controls...)
			f.sendMovement(test.messageType, "c", test.fields)
			require.Contains(t, f.deck.WaitForMessage("controlError"), test.expected)
			require.Empty(t, f.calls)
		})
	}
}

func TestRepeatedControlErrorIsReportedOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startFixture(t)
		f.bindControls(encodeControl("first", encodeAction("menu", "")), encodeControl("second", encodeAction("menu", "")))
		for _, controlID := range []string{"first", "first", "second"} {
			f.sendMovement("knob", controlID, `"delta":1`)
		}
		require.Contains(t, f.deck.WaitForMessage("controlError"), "first")
		require.Contains(t, f.deck.WaitForMessage("controlError"), "second")
	})
}
