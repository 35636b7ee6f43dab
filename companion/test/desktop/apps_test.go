//go:build desktop && linux

package desktop

import (
	"bytes"
	"image/color"
	"image/png"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

func TestFrontAppHasItsMacBundleIDAndItsIcon(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	d.openWindow("Gimp-2.10")
	require.JSONEq(t, `{"t":"frontApp","bundleId":"org.gimp.gimp","name":"GIMP"}`, waitForMessageWith(deck, "frontApp", "gimp"))

	message, err := protocol.Decode[struct{ PNG []byte }]([]byte(deck.WaitForMessage("appIcon")))
	require.NoError(t, err)
	icon, err := png.Decode(bytes.NewReader(message.PNG))
	require.NoError(t, err)
	require.Equal(t, color.RGBA{R: 0xff, A: 0xff}, icon.At(95, 95))
}

func TestKeyForABackgroundAppReachesThatApp(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	background, front := d.openWindow("Blender"), d.openWindow("Editor")
	waitForMessageWith(deck, "frontApp", "editor")
	requireSuccess(t, deck.Request(`{"t":"action","action":{"kind":"shortcut","payload":{"keys":"a"}},
		"target":{"bundleIds":["org.blenderfoundation.blender"],"activate":true}}`))
	background.requireKeyPress(keycodeA, 0)
	require.Empty(t, front.keyPresses)
}

func TestWebAddressReachesTheDefaultBrowserAsOneArgument(t *testing.T) {
	const expected = "https://example.invalid/?q=$(id);a&b"
	d, deck := startDesktopWithDeck(t)
	d.writeFile("browser.sh", `printf %s "$1" > opened`)
	d.writeFile(".local/share/applications/browser.desktop", "[Desktop Entry]\nType=Application\nName=Browser\nExec=sh browser.sh %u\n")
	d.writeFile(".config/mimeapps.list", "[Default Applications]\nx-scheme-handler/https=browser.desktop\n")
	requireSuccess(t, deck.RunAction("launch", `{"url":"`+expected+`"}`))
	d.waitForFileContent("opened", expected)
}
