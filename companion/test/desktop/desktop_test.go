//go:build desktop && linux

package desktop

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/deckclient"
	"maccontrolpad/companion/internal/linktest"
)

const loopbackAddress = "127.0.0.1:0"

// desktop is an X server with a window manager. Its programs see only its own home directory, sound
// server and message buses.
type desktop struct {
	t             testing.TB
	homeDirectory string
	display       string
}

type companion struct {
	*process
	address string
}

func startDesktop(t testing.TB) *desktop {
	// t.TempDir is too long for the paths of Unix sockets.
	homeDirectory, err := os.MkdirTemp(binaryDirectory, "home-")
	require.NoError(t, err)
	d := &desktop{t: t, homeDirectory: homeDirectory}
	d.display = ":" + d.startProgram("Xvfb", "-displayfd", "1", "-screen", "0", "1024x640x24", "-nolisten", "tcp", "-noreset").waitForLine(t, "")
	d.startProgram("openbox", "--startup", "echo ready").waitForLine(t, "ready")
	return d
}

func (d *desktop) getPath(relativePath string) string {
	return filepath.Join(d.homeDirectory, relativePath)
}

func (d *desktop) createCommand(name string, arguments ...string) *exec.Cmd {
	command := exec.Command(name, arguments...)
	command.Dir = d.homeDirectory
	command.Env = []string{
		"PATH=" + os.Getenv("PATH"), "LANG=C.UTF-8", "DISPLAY=" + d.display,
		"HOME=" + d.homeDirectory, "XDG_RUNTIME_DIR=" + d.homeDirectory,
		"PULSE_SERVER=unix:" + d.getPath("sound"),
		"DBUS_SYSTEM_BUS_ADDRESS=unix:path=" + d.getPath("system-bus"),
		"DBUS_SESSION_BUS_ADDRESS=unix:path=" + d.getPath("session-bus"),
	}
	return command
}

func (d *desktop) startProgram(name string, arguments ...string) *process {
	return startProcess(d.t, d.createCommand(name, arguments...))
}

func (d *desktop) runProgram(name string, arguments ...string) string {
	output, err := d.createCommand(name, arguments...).CombinedOutput()
	require.NoError(d.t, err, "%s", output)
	return string(output)
}

func (d *desktop) writeFile(relativePath, content string) {
	require.NoError(d.t, os.MkdirAll(filepath.Dir(d.getPath(relativePath)), 0o700))
	require.NoError(d.t, os.WriteFile(d.getPath(relativePath), []byte(content), 0o600))
}

func (d *desktop) waitForFileContent(relativePath, expected string) {
	d.t.Helper()
	require.EventuallyWithT(d.t, func(t *assert.CollectT) {
		actual, err := os.ReadFile(d.getPath(relativePath))
		require.NoError(t, err)
		require.Equal(t, expected, string(actual))
	}, timeout, pollInterval)
}

func (d *desktop) startCompanion(listenAddress string) companion {
	started := d.startProgram(filepath.Join(binaryDirectory, "companion"), "--listen", listenAddress, "--data-directory", "data")
	return companion{process: started, address: started.waitForLine(d.t, "Listening on ")}
}

func (c companion) pairDeck(t testing.TB) channel.Credentials {
	pairing, err := deckclient.StartPairing(c.address)
	require.NoError(t, err)
	defer pairing.Socket.Close()
	credentials, err := pairing.SubmitCode(c.waitForLine(t, "Pairing code: "))
	require.NoError(t, err)
	return credentials
}

func (c companion) connectDeck(t testing.TB) *linktest.Deck {
	return linktest.Connect(t, c.address, c.pairDeck(t))
}

func startDesktopWithDeck(t *testing.T) (*desktop, *linktest.Deck) {
	t.Parallel()
	d := startDesktop(t)
	return d, d.startCompanion(loopbackAddress).connectDeck(t)
}

func requireSuccess(t *testing.T, result linktest.Result) {
	t.Helper()
	require.Equal(t, linktest.Result{OK: true}, result)
}

// waitForMessageWith returns the next message of messageType that contains text.
func waitForMessageWith(deck *linktest.Deck, messageType, text string) string {
	for {
		if message := deck.WaitForMessage(messageType); strings.Contains(message, text) {
			return message
		}
	}
}
