package macro

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

const (
	launchOBSStep = `{"type":"action","action":{"kind":"launch","payload":{"bundleId":"com.obsproject.obs-studio"}}}`
	sceneStep     = `{"type":"action","action":{"kind":"scene","payload":{"scene":"Camera"}}}`
)

// runWhileOBSStarts runs steps against an OBS that accepts requests after startDuration.
func runWhileOBSStarts(t *testing.T, steps string, startDuration time.Duration) (elapsed time.Duration, err error) {
	runner, startedAt := newTestRunner(&fakeDesktop{}), time.Now()
	action.Register(runner.Engine, "scene", action.Executor[struct{}]{Run: func(context.Context, struct{}) error {
		if time.Since(startedAt) < startDuration {
			return protocol.Errorf(protocol.CodeNotRunning, "OBS Studio")
		}
		return nil
	}})
	err = runner.Engine.Run(t.Context(), protocol.Action{Kind: actionKind, Payload: []byte(`{"steps":[` + steps + `]}`)})
	return time.Since(startedAt), err
}

func TestSceneStepAfterALaunchWaitsUntilOBSHasStarted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		elapsed, err := runWhileOBSStarts(t, launchOBSStep+","+sceneStep, 8*time.Second)

		require.NoError(t, err)
		require.Equal(t, 8*time.Second, elapsed)
	})
}

func TestSceneStepAfterALaunchFailsAtTheStartTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		elapsed, err := runWhileOBSStarts(t, launchOBSStep+","+sceneStep, time.Hour)

		require.Equal(t, protocol.CodeNotRunning, protocol.ClassifyError(err))
		require.Equal(t, obsStartTimeout, elapsed)
	})
}

func TestSceneStepWithoutALaunchFailsAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		elapsed, err := runWhileOBSStarts(t, sceneStep, time.Second)

		require.Equal(t, protocol.CodeNotRunning, protocol.ClassifyError(err))
		require.Zero(t, elapsed)
	})
}
