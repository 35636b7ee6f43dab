package action_test

import (
	"fmt"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

const (
	phaseDown = `"phase":"down"`
	phaseUp   = `"phase":"up"`
)

func TestInputRunsInTheOrderSent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startFixture(t)
		var expected []string
		for index := range 20 {
			f.startAction(encodeAction("input", fmt.Sprint(index)))
			expected = append(expected, fmt.Sprint(index, " run"))
		}
		f.requireCalls(expected...)
	})
}

func TestSlowActionDelaysNoOtherAction(t *testing.T) {
	f := startFixture(t)
	f.startAction(encodeBlockingAction("foreground", "slow"))
	require.True(t, f.runAction(encodeAction("input", "copy")).OK)
	require.True(t, f.runAction(encodeAction("background", "mute")).OK)
}

func TestPressThatWaitedTooLongIsDropped(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		for kind, delay := range map[string]time.Duration{"input": lateDelay, "ordered": 2100 * time.Millisecond} {
			f := startFixture(t)
			f.startAction(encodeBlockingAction(kind, "blocker"))
			f.requireCalls("blocker run")
			id := f.startAction(encodeAction(kind, "delete"))
			f.waitUntilReceived()
			time.Sleep(delay)
			close(f.unblock)
			require.Equal(t, protocol.CodeTimeout, f.deck.WaitForResult(id).Error, kind)
			require.Empty(t, f.calls)
		}
	})
}

func TestRepeatedIDRunsOnce(t *testing.T) {
	f := startFixture(t)
	message := `{"t":"action","id":"same","action":` + encodeAction("input", "paste") + "}"
	f.deck.Send(message)
	f.deck.Send(message)
	f.deck.WaitForResult("same")
	f.deck.Send(message)
	f.runAction(encodeAction("input", "next"))
	f.requireCalls("paste run", "next run")
}

func TestActionWithoutIDIsInvalid(t *testing.T) {
	f := startFixture(t)
	f.deck.Send(`{"t":"action","action":` + encodeAction("input", "paste") + "}")
	require.Equal(t, protocol.CodeInvalid, f.deck.WaitForResult("").Error)
}

func TestCancelStopsARunningAction(t *testing.T) {
	f := startFixture(t)
	id := f.startAction(encodeBlockingAction("background", "macro"))
	f.requireCalls("macro run")
	f.deck.Send(fmt.Sprintf(`{"t":"cancel","id":%q}`, id))
	require.Equal(t, protocol.CodeCancelled, f.deck.WaitForResult(id).Error)
}

func TestMalformedActionIsRefusedAndKeepsTheConnection(t *testing.T) {
	f := startFixture(t)
	for encoded, expected := range map[string]protocol.ErrorCode{
		`"text"`:                                protocol.CodeInvalid,
		`{"kind":"input"}`:                      protocol.CodeInvalid,
		`{"kind":"input","payload":{"name":7}}`: protocol.CodeInvalid,
		encodeAction("input", "a") + `,"phase":"twice"`: protocol.CodeInvalid,
		encodeAction("input", "a") + `,"delta":1001`:    protocol.CodeInvalid,
		encodeAction("teleport", "a"):                   protocol.CodeInvalid,
		encodeAction("menu", "a"):                       protocol.CodeUnsupported,
	} {
		require.Equal(t, expected, f.runAction(encoded).Error, encoded)
	}
	require.Empty(t, f.calls)
}

func TestActionWithAnInputTriesAControlOperation(t *testing.T) {
	f := startFixture(t)
	for _, input := range []string{`"delta":-1`, `"value":0`, `"dx":2,"dy":3`} {
		require.True(t, f.runAction(encodeAction("input", "trial"), input).OK)
	}
	f.requireCalls("trial delta -1", "trial value 0", "trial move 2 3")
}

func TestActionsAboveTheRunningLimitAreRefused(t *testing.T) {
	f := startFixture(t)
	for range 256 {
		f.startAction(encodeBlockingAction("background", "slow"))
	}
	require.Equal(t, "more than 256 actions are running", f.runAction(encodeAction("input", "copy")).Detail)
}

func TestUpReleasesOnlyItsOwnHold(t *testing.T) {
	f := startFixture(t)
	f.runAction(encodeAction("input", "shift"), phaseDown)
	f.runAction(encodeAction("input", "space"), phaseDown)
	f.runAction(encodeAction("input", "space"), phaseUp)
	f.requireCalls("shift down", "space down", "space up")
	require.Empty(t, f.calls)
}

func TestUpWithoutDownDoesNothing(t *testing.T) {
	f := startFixture(t)
	require.True(t, f.runAction(encodeAction("input", "shift"), phaseUp).OK)
	require.Empty(t, f.calls)
}

func TestUpWaitsForASlowDown(t *testing.T) {
	f := startFixture(t)
	f.startAction(encodeBlockingAction("background", "talk"), phaseDown)
	f.startAction(encodeBlockingAction("background", "talk"), phaseUp)
	f.waitUntilReceived()
	close(f.unblock)
	f.requireCalls("talk down", "talk up")
}

func TestLateUpStillReleases(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startFixture(t)
		f.runAction(encodeAction("input", "shift"), phaseDown)
		f.requireCalls("shift down")
		f.blockInputQueue()
		f.startAction(encodeAction("input", "shift"), phaseUp)
		f.waitUntilReceived()
		time.Sleep(lateDelay)
		close(f.unblock)
		f.requireCalls("shift up")
	})
}

func TestDisconnectReleasesHolds(t *testing.T) {
	f := startFixture(t)
	f.runAction(encodeAction("input", "shift"), phaseDown)
	f.deck.Close()
	f.requireCalls("shift down", "shift up")
}

func TestHoldsAboveTheLimitAreRefused(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := startFixture(t)
		for range 32 {
			require.True(t, f.runAction(encodeAction("input", "shift"), phaseDown).OK)
		}
		require.Equal(t, "more than 32 actions are held", f.runAction(encodeAction("input", "shift"), phaseDown).Detail)
	})
}
