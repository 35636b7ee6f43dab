package macos

import (
	"unicode"

	"maccontrolpad/companion/internal/keyboard"
)

const (
	lastMainKeyCode      = 0x32
	jisYenKeyCode        = 0x5D
	jisUnderscoreKeyCode = 0x5E
)

// screenshotDigits are the keys that macOS itself takes when Shift and Command are held.
const screenshotDigits = "345"

// modifierStates holds the modifier bits of UCKeyTranslate, which are not CGEventFlags.
var modifierStates = map[keyboard.Modifiers]uint32{keyboard.Command: 1, keyboard.Shift: 2, keyboard.Alt: 8}

// keyTranslator returns the text that a key produces in one keyboard layout.
type keyTranslator func(code uint16, modifierState uint32) string

// buildLayout returns the Base and Command keymaps of one keyboard layout.
func buildLayout(translateKey keyTranslator) keyboard.Layout {
	layout := keyboard.Layout{
		Base:    buildKeymap(translateKey, 0, []keyboard.Modifiers{0, keyboard.Shift, keyboard.Alt, keyboard.Alt | keyboard.Shift}),
		Command: buildKeymap(translateKey, keyboard.Command, []keyboard.Modifiers{0, keyboard.Shift}),
	}
	// Where digits need Shift, as in AZERTY, adding it would turn "cmd+3" into a screenshot.
	for _, digit := range screenshotDigits {
		if position, found := layout.FindPosition(digit, keyboard.Command); found {
			layout.Command[digit] = keyboard.Position{Code: position.Code}
		}
	}
	return layout
}

// buildKeymap gives each character its position on the first of levels that produces it.
func buildKeymap(translateKey keyTranslator, heldModifiers keyboard.Modifiers, levels []keyboard.Modifiers) keyboard.Keymap {
	keymap := keyboard.Keymap{}
	for _, level := range levels {
		modifierState := combineBits(heldModifiers|level, modifierStates)
		for _, code := range listCharacterKeyCodes() {
			characters := []rune(translateKey(code, modifierState))
			if len(characters) != 1 || !unicode.IsGraphic(characters[0]) {
				continue
			}
			if _, exists := keymap[characters[0]]; !exists {
				keymap[characters[0]] = keyboard.Position{Code: code, Modifiers: level}
			}
		}
	}
	return keymap
}

// listCharacterKeyCodes omits the keypad, because apps distinguish its keys from the main ones.
func listCharacterKeyCodes() (codes []uint16) {
	for code := range uint16(lastMainKeyCode + 1) {
		codes = append(codes, code)
	}
	return append(codes, jisYenKeyCode, jisUnderscoreKeyCode)
}
