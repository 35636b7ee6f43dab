package macos

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

func createLaunchAgent(t *testing.T) LaunchAgent {
	return LaunchAgent{HomeDirectory: t.TempDir(), ExecutablePath: "/Applications/Mac Control Pad.app/Contents/MacOS/companion"}
}

func TestLaunchAgentReportsWhatWasSet(t *testing.T) {
	agent := createLaunchAgent(t)
	for _, expected := range []bool{false, true, true, false} {
		require.NoError(t, agent.SetEnabled(expected))
		require.Equal(t, expected, agent.IsEnabled())
	}
}

func TestLaunchAgentEscapesItsArguments(t *testing.T) {
	agent := createLaunchAgent(t)
	agent.Arguments = []string{"--data-directory", "R&D <new>"}

	require.NoError(t, agent.SetEnabled(true))

	actual, err := os.ReadFile(agent.HomeDirectory + "/Library/LaunchAgents/com.maccontrolpad.companion.plist")
	require.NoError(t, err)
	require.Contains(t, string(actual), "<string>R&amp;D &lt;new&gt;</string>")
}

func TestLaunchAgentOfAMovedAppIsNotEnabled(t *testing.T) {
	agent := createLaunchAgent(t)
	require.NoError(t, agent.SetEnabled(true))

	agent.ExecutablePath = "/Users/ada" + agent.ExecutablePath

	require.False(t, agent.IsEnabled())
}

func TestTranslocatedAppIsNotRegistered(t *testing.T) {
	agent := createLaunchAgent(t)
	agent.ExecutablePath = "/private/var/folders/x/T/AppTranslocation/1/d/Mac Control Pad.app/Contents/MacOS/companion"

	require.ErrorIs(t, agent.SetEnabled(true), errTranslocated)
	require.False(t, agent.IsEnabled())
}
