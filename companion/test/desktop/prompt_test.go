//go:build desktop && linux

package desktop

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/linux"
	"maccontrolpad/companion/internal/x11"
)

func TestPairingPromptIsOnTheDesktopUntilThePairingEnds(t *testing.T) {
	const caption = "Enter this code"
	d := startDesktop(t)
	t.Setenv("DISPLAY", d.display)
	display, err := x11.Open()
	require.NoError(t, err)
	defer display.Close()
	readScreenText := func() (text string) {
		lines, err := linux.Screen{Display: display}.RecognizeText(t.Context(), d.homeDirectory)
		require.NoError(t, err)
		for _, word := range slices.Concat(lines...) {
			text += word.Text + " "
		}
		return text
	}

	program := d.startCompanion(loopbackAddress)
	pairing, err := deckclient.StartPairing(program.address)
	require.NoError(t, err)
	require.Contains(t, readScreenText(), caption)
	pairing.Socket.Close()
	require.Eventually(t, func() bool { return !strings.Contains(readScreenText(), caption) }, timeout, pollInterval)
}
