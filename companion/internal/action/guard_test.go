package action_test

import (
	"context"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

const (
	activatingTarget = `"target":{"bundleIds":["editor"],"activate":true}`
	followingTarget  = `"target":{"bundleIds":["editor"],"activate":false}`
)

func encodeSequence(steps ...string) string {
	return `{"kind":"sequence","payload":[` + strings.Join(steps, ",") + "]}"
}

func TestLockedScreenRefusesActionsThatNeedFocus(t *testing.T) {
	f := startFixture(t)
	f.isLocked.Store(true)
	for _, encoded := range []string{encodeAction("input", "key"), encodeAction("foreground", "menu"), encodeSequence(encodeAction("input", "step"))} {
		require.Equal(t, protocol.CodeLocked, f.runAction(encoded).Error)
	}
	require.Empty(t, f.calls)
}

func TestLockedScreenAdmitsBackgroundActions(t *testing.T) {
	f := startFixture(t)
	f.isLocked.Store(true)
	require.True(t, f.runAction(encodeAction("background", "mute")).OK)
}

func TestLockedScreenStillReleasesAHold(t *testing.T) {
	f := startFixture(t)
	f.runAction(encodeAction("input", "shift"), phaseDown)
	f.isLocked.Store(true)
	f.runAction(encodeAction("input", "shift"), phaseUp)
	f.requireCalls("shift down", "shift up")
}

func TestMissingAccessibilityPermissionIsNamed(t *testing.T) {
	f := startFixture(t)
	f.isInputDenied.Store(true)
	require.Equal(t, linktest.Result{Error: protocol.CodePermission, Detail: "accessibility"}, f.runAction(encodeAction("input", "key")))
}

func TestKeyForAnotherAppIsRefused(t *testing.T) {
	f := startFixture(t)
	require.Equal(t, protocol.CodeWrongApp, f.runAction(encodeAction("input", "key"), followingTarget).Error)
	require.Empty(t, f.calls)
}

func TestTargetWithoutBundleIDsIsIgnored(t *testing.T) {
	f := startFixture(t)
	require.True(t, f.runAction(encodeAction("input", "key"), `"target":{"bundleIds":[]}`).OK)
}

func TestSequenceActivatesItsTargetOnceAtTheFirstStepThatNeedsFocus(t *testing.T) {
	f := startFixture(t)
	f.runAction(encodeSequence(encodeAction("background", "mute"), encodeAction("input", "first"), encodeAction("input", "second")), activatingTarget)
	f.requireCalls("mute run", "editor activate", "first run", "second run")
}

func TestExecutorTimesOut(t *testing.T) {
	for timeout, expected := range map[time.Duration]time.Duration{0: 10 * time.Second, time.Minute: time.Minute} {
		synctest.Test(t, func(t *testing.T) {
			engine := action.NewEngine()
			action.Register(engine, "slow", action.Executor[struct{}]{Timeout: timeout, Run: func(ctx context.Context, _ struct{}) error {
				<-ctx.Done()
				return ctx.Err()
			}})
			startedAt := time.Now()
			err := engine.Run(t.Context(), protocol.Action{Kind: "slow", Payload: []byte("{}")})
			require.Equal(t, protocol.CodeTimeout, protocol.ClassifyError(err))
			require.Equal(t, expected, time.Since(startedAt))
		})
	}
}
