//go:build desktop && linux

package desktop

import (
	"fmt"
	"testing"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/jezek/xgb/xtest"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
)

func tapShortcut(t *testing.T, deck *linktest.Deck, shortcut string) {
	t.Helper()
	requireSuccess(t, deck.RunAction("shortcut", fmt.Sprintf(`{"keys":%q}`, shortcut)))
}

func TestShortcutFollowsTheLayoutThatIsSetWhileTheCompanionRuns(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	editor := d.openWindow("Editor")
	for _, test := range []struct {
		layout, shortcut string
		keycode          xproto.Keycode
		extraModifiers   uint16
	}{
		{"us", "cmd+a", keycodeA, 0},
		{"us", "ctrl+alt+cmd+q", keycodeQ, xproto.ModMask1},
		{"fr", "cmd+a", keycodeQ, 0},
		{"fr", "cmd+z", keycodeW, 0},
		{"fr", "cmd+1", keycode1, xproto.ModMaskShift},
		{"fr", "cmd+[", keycode5, xproto.ModMask5},
		{"ru", "cmd+v", keycodeV, 0},
		{"ru,fr", "cmd+a", keycodeQ, 0},
	} {
		d.runProgram("setxkbmap", test.layout)
		tapShortcut(t, deck, test.shortcut)
		editor.requireKeyPress(test.keycode, xproto.ModMaskControl|test.extraModifiers)
	}
}

func TestShortcutFollowsASwitchBetweenTwoLayouts(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	editor := d.openWindow("Editor")
	d.runProgram("setxkbmap", "us,fr", "-option", "grp:caps_toggle")
	tapShortcut(t, deck, "cmd+a")
	editor.requireKeyPress(keycodeA, xproto.ModMaskControl)

	d.tapCapsLock()
	receiveValue(t, editor.keyPresses)
	tapShortcut(t, deck, "cmd+a")
	require.EqualValues(t, keycodeQ, receiveValue(t, editor.keyPresses).keycode)
}

func TestMacroFollowsTheLayoutThatItsPreviousStepSelected(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	editor := d.openWindow("Editor")
	d.runProgram("setxkbmap", "us,fr", "-option", "grp:alt_shift_toggle")
	requireSuccess(t, deck.RunAction("macro", `{"steps":[{"type":"key","value":"alt+shift"},{"type":"key","value":"cmd+a"}]}`))
	require.EqualValues(t, keycodeQ, receiveValue(t, editor.keyPresses).keycode)
}

func (d *desktop) tapCapsLock() {
	const capsLockKeycode = 66
	connection, err := xgb.NewConnDisplay(d.display)
	require.NoError(d.t, err)
	defer connection.Close()
	require.NoError(d.t, xtest.Init(connection))
	for _, eventType := range []byte{xproto.KeyPress, xproto.KeyRelease} {
		require.NoError(d.t, xtest.FakeInputChecked(connection, eventType, capsLockKeycode, 0, 0, 0, 0, 0).Check())
	}
}

func TestKeyThatTheLayoutLacksIsAddedUntilTheCompanionExits(t *testing.T) {
	t.Parallel()
	const keysymF20 = 0xffd1
	d := startDesktop(t)
	editor, program := d.openWindow("Editor"), d.startCompanion(loopbackAddress)
	tapShortcut(t, program.connectDeck(t), "f20")
	keycode := receiveValue(t, editor.keyPresses).keycode
	require.EqualValues(t, keysymF20, editor.readKeysym(keycode))
	program.stop()
	require.Zero(t, editor.readKeysym(keycode))
}

func TestExitReleasesHeldKeysAndButtons(t *testing.T) {
	t.Parallel()
	d := startDesktop(t)
	editor, program := d.openWindow("Editor"), d.startCompanion(loopbackAddress)
	deck := program.connectDeck(t)
	deck.Request(`{"t":"action","phase":"down","action":{"kind":"shortcut","payload":{"keys":"shift"}}}`)
	deck.Request(`{"t":"action","phase":"down","action":{"kind":"pointer","payload":{"command":"click","button":"left"}}}`)
	receiveValue(t, editor.buttonPresses)
	require.EqualValues(t, xproto.KeyButMaskShift|xproto.KeyButMaskButton1, editor.readPointer().Mask)
	program.stop()
	require.Zero(t, editor.readPointer().Mask)
}
