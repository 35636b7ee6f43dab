//go:build desktop && linux

package desktop

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
)

// startDesktopWithSound starts the sound server after the companion, as at login.
func startDesktopWithSound(t *testing.T) (*desktop, *linktest.Deck) {
	d, deck := startDesktopWithDeck(t)
	d.startProgram("pulseaudio", "-n", "--exit-idle-time=-1",
		"--load", "module-null-sink", "--load", "module-native-protocol-unix socket="+d.getPath("sound"))
	deck.WaitForState("volume.level", 100.0)
	return d, deck
}

func TestSliderSetsTheVolumeAndKeepsTheBalance(t *testing.T) {
	d, deck := startDesktopWithSound(t)
	d.runProgram("pactl", "set-sink-volume", "@DEFAULT_SINK@", "80%", "40%")
	deck.WaitForState("volume.level", 80.0)
	requireSuccess(t, deck.TryAction("volume", `{"command":"level"}`, `"value":30`))
	require.Regexp(t, `left: .* 30% .*right: .* 15% `, d.runProgram("pactl", "get-sink-volume", "@DEFAULT_SINK@"))
}

func TestMuteKeyMutesTheOutput(t *testing.T) {
	d, deck := startDesktopWithSound(t)
	requireSuccess(t, deck.RunAction("volume", `{"command":"mute"}`))
	deck.WaitForState("volume.muted", true)
	require.Equal(t, "Mute: yes\n", d.runProgram("pactl", "get-sink-mute", "@DEFAULT_SINK@"))
}
