package macos

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/keyboard"
)

// keyTable maps a modifierState, then a key code, to the text that UCKeyTranslate returns.
type keyTable map[uint32]map[uint16]string

func (k keyTable) translateKey(code uint16, modifierState uint32) string {
	return k[modifierState][code]
}

func TestKeymapRecordsTheModifiersThatACharacterNeeds(t *testing.T) {
	french := keyTable{0: {0x0C: "a", 0x00: "q", 0x17: "("}, 2: {0x17: "5"}, 8: {0x17: "{"}, 10: {0x17: "["}}

	require.Equal(t, keyboard.Keymap{
		'a': {Code: 0x0C},
		'q': {Code: 0x00},
		'(': {Code: 0x17},
		'5': {Code: 0x17, Modifiers: keyboard.Shift},
		'{': {Code: 0x17, Modifiers: keyboard.Alt},
		'[': {Code: 0x17, Modifiers: keyboard.Alt | keyboard.Shift},
	}, buildLayout(french.translateKey).Base)
}

func TestKeymapPrefersThePositionWithoutModifiers(t *testing.T) {
	table := keyTable{0: {0x2C: "/"}, 2: {0x1A: "/"}}

	require.Equal(t, keyboard.Position{Code: 0x2C}, buildLayout(table.translateKey).Base['/'])
}

func TestKeymapNeverUsesTheKeypad(t *testing.T) {
	table := keyTable{0: {0x45: "+"}, 2: {0x18: "+"}}

	require.Equal(t, keyboard.Position{Code: 0x18, Modifiers: keyboard.Shift}, buildLayout(table.translateKey).Base['+'])
}

func TestCommandShortcutUsesTheCommandLayerOfDvorakQwerty(t *testing.T) {
	table := keyTable{0: {0x22: "c", 0x08: "j"}, 1: {0x22: "i", 0x08: "c"}}

	actual, _ := buildLayout(table.translateKey).FindPosition('c', keyboard.Command)

	require.Equal(t, keyboard.Position{Code: 0x08}, actual)
}

func TestCommandThreeOnAFrenchLayoutIsNotTheScreenshotShortcut(t *testing.T) {
	french := keyTable{0: {0x14: `"`}, 1: {0x14: `"`}, 2: {0x14: "3"}, 3: {0x14: "3"}}

	actual, _ := buildLayout(french.translateKey).FindPosition('3', keyboard.Command)

	require.Equal(t, keyboard.Position{Code: 0x14}, actual)
}
