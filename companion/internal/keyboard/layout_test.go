package keyboard_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/keyboard"
)

// The macOS key codes of positions, named as on a US keyboard.
const (
	codeA = 0x00
	codeZ = 0x06
	codeV = 0x09
	codeQ = 0x0C
	codeW = 0x0D

	codePeriod = 0x2F
)

var usKeymap = keyboard.Keymap{'a': {Code: codeA}, 'z': {Code: codeZ}, 'v': {Code: codeV}, 'q': {Code: codeQ}, 'w': {Code: codeW}}

func requireCode(t *testing.T, expected uint16, layout keyboard.Layout, character rune, modifiers keyboard.Modifiers) {
	t.Helper()
	actual, found := layout.FindPosition(character, modifiers)
	require.True(t, found)
	require.Equal(t, expected, actual.Code)
}

func TestFrenchLayoutSelectsAllAndUndoesRatherThanQuitsAndCloses(t *testing.T) {
	french := keyboard.Layout{
		Base:  keyboard.Keymap{'a': {Code: codeQ}, 'z': {Code: codeW}, 'q': {Code: codeA}, 'w': {Code: codeZ}},
		Latin: usKeymap,
	}
	requireCode(t, codeQ, french, 'a', keyboard.Command)
	requireCode(t, codeW, french, 'z', keyboard.Command)
}

func TestRussianLayoutPastesThroughTheLatinLayout(t *testing.T) {
	russian := keyboard.Layout{Base: keyboard.Keymap{'м': {Code: codeV}}, Latin: usKeymap}
	requireCode(t, codeV, russian, 'v', keyboard.Command)
}

func TestCommandKeymapAppliesOnlyWithCommand(t *testing.T) {
	dvorak := keyboard.Layout{Base: keyboard.Keymap{'v': {Code: codePeriod}}, Command: usKeymap}
	requireCode(t, codeV, dvorak, 'v', keyboard.Command)
	requireCode(t, codePeriod, dvorak, 'v', keyboard.Control)
}

func TestLatinLayoutNeverSelectsTheKeyOfAnotherLetter(t *testing.T) {
	layout := keyboard.Layout{Base: keyboard.Keymap{'q': {Code: codeA}}, Latin: usKeymap}
	_, found := layout.FindPosition('a', keyboard.Command)
	require.False(t, found)
}
