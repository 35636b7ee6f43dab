//go:build desktop && linux

package desktop

import (
	"encoding/hex"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
)

var hexBytesPattern = regexp.MustCompile(`\([0-9a-f ]+\)`)

// openTextWindow starts xev, which prints the text that Xlib gives an app for each key event.
func (d *desktop) openTextWindow() *process {
	textWindow := d.startProgram("xev", "-event", "keyboard", "-event", "focus")
	textWindow.waitForLine(d.t, "FocusIn")
	return textWindow
}

// requireTypedText reads as many bytes as expected has. Xlib gives a carriage return for Return.
func requireTypedText(t *testing.T, textWindow *process, expected string) {
	t.Helper()
	var actual []byte
	for len(actual) < len(expected) {
		hexBytes := hexBytesPattern.FindString(textWindow.waitForLine(t, "    XmbLookupString gives "))
		decoded, err := hex.DecodeString(strings.ReplaceAll(strings.Trim(hexBytes, "()"), " ", ""))
		require.NoError(t, err)
		actual = append(actual, decoded...)
	}
	require.Equal(t, expected, string(actual))
}

func typeText(t *testing.T, deck *linktest.Deck, text string) {
	encoded, err := json.Marshal(text)
	require.NoError(t, err)
	requireSuccess(t, deck.RunAction("macro", fmt.Sprintf(`{"steps":[{"type":"text","value":%s}]}`, encoded)))
}

func TestTextIsTypedExactlyOnAnyLayout(t *testing.T) {
	for _, layout := range []string{"us", "fr", "ru"} {
		t.Run(layout, func(t *testing.T) {
			d, deck := startDesktopWithDeck(t)
			textWindow := d.openTextWindow()
			d.runProgram("setxkbmap", layout)
			typeText(t, deck, "aQ éÉ [1] {2} ^ 日本 😀\tЖ\na\r\nQ\n")
			requireTypedText(t, textWindow, "aQ éÉ [1] {2} ^ 日本 😀\tЖ\ra\rQ\r")
		})
	}
}

func TestTextWithMoreCharactersThanSpareKeysIsTypedExactly(t *testing.T) {
	const expected = "あいうえおかきくけこさしすせそたちつてとなにぬねのはひふへほまみむめもやゆよ"
	d, deck := startDesktopWithDeck(t)
	textWindow := d.openTextWindow()
	typeText(t, deck, expected)
	requireTypedText(t, textWindow, expected)
}

func TestCapsLockAndAHeldShiftDoNotChangeText(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	textWindow := d.openTextWindow()
	d.tapCapsLock()
	deck.Request(`{"t":"action","phase":"down","action":{"kind":"shortcut","payload":{"keys":"shift"}}}`)
	typeText(t, deck, "Café 1")
	requireTypedText(t, textWindow, "Café 1")
}
