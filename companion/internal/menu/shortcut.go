package menu

import (
	"fmt"
	"unicode"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/keyboard"
)

// keysByGlyph names the keys that a menu draws as a symbol, by AXMenuItemCmdGlyph.
var keysByGlyph = map[int]string{
	2: "tab", 4: "keypadenter", 9: "space", 10: "delete", 11: "return", 23: "backspace", 27: "escape",
	28: "keypadclear", 98: "pageup", 100: "left", 101: "right", 102: "home", 104: "up", 105: "end",
	106: "down", 107: "pagedown",
	111: "f1", 112: "f2", 113: "f3", 114: "f4", 115: "f5", 116: "f6", 117: "f7", 118: "f8", 119: "f9",
	120: "f10", 121: "f11", 122: "f12", 135: "f13", 136: "f14", 137: "f15",
	143: "f16", 144: "f17", 145: "f18", 146: "f19",
}

// keysByCharacter names the control characters and AppKit's private-use characters for keys.
var keysByCharacter = map[rune]string{
	0x03: "keypadenter", '\b': "backspace", '\t': "tab", '\r': "return", 0x1B: "escape", ' ': "space",
	0xF700: "up", 0xF701: "down", 0xF702: "left", 0xF703: "right",
	0xF728: "delete", 0xF729: "home", 0xF72B: "end", 0xF72C: "pageup", 0xF72D: "pagedown",
}

const (
	characterF1  = 0xF704
	characterF20 = 0xF717
)

// formatShortcut returns the shortcut string of docs/protocol.md, or "" if the item has no shortcut
// or one that a deck cannot send, such as one with the Fn modifier.
func formatShortcut(equivalent accessibility.KeyEquivalent) string {
	stroke := keyboard.Stroke{Key: findKeyName(equivalent)}
	if stroke.Key == "" || equivalent.ModifierMask&accessibility.MaskFunction != 0 {
		return ""
	}
	if equivalent.ModifierMask&accessibility.MaskControl != 0 {
		stroke.Modifiers |= keyboard.Control
	}
	if equivalent.ModifierMask&accessibility.MaskOption != 0 {
		stroke.Modifiers |= keyboard.Alt
	}
	if equivalent.ModifierMask&accessibility.MaskShift != 0 {
		stroke.Modifiers |= keyboard.Shift
	}
	if equivalent.ModifierMask&accessibility.MaskNoCommand == 0 {
		stroke.Modifiers |= keyboard.Command
	}
	return stroke.String()
}

func findKeyName(equivalent accessibility.KeyEquivalent) string {
	if equivalent.Glyph != 0 {
		return keysByGlyph[equivalent.Glyph]
	}
	characters := []rune(equivalent.Character)
	if len(characters) != 1 {
		return ""
	}
	switch character := characters[0]; {
	case keysByCharacter[character] != "":
		return keysByCharacter[character]
	case character >= characterF1 && character <= characterF20:
		return fmt.Sprintf("f%d", character-characterF1+1)
	case unicode.IsPrint(character) && character != unicode.ReplacementChar:
		return string(unicode.ToLower(character))
	default:
		return ""
	}
}
