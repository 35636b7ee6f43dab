package x11

import "unicode"

const (
	keysymLevel3Shift   = 0xfe03
	keysymGroupLatch    = 0xfe06
	keysymLastGroupLock = 0xfe0f
	keysymModeSwitch    = 0xff7e
	// unicodeKeysymBase plus a code point is the keysym of a character beyond Latin-1.
	unicodeKeysymBase = 0x01000000
)

// keysymByName covers the modifier names and keyboard.NamedKeys. Command is Control on Linux.
var keysymByName = map[string]uint32{
	"ctrl": 0xffe3, "cmd": 0xffe3, "alt": 0xffe9, "shift": 0xffe1,

	"space": 0x20, "return": 0xff0d, "tab": 0xff09, "escape": 0xff1b, "backspace": 0xff08, "delete": 0xffff,
	"home": 0xff50, "left": 0xff51, "up": 0xff52, "right": 0xff53, "down": 0xff54,
	"pageup": 0xff55, "pagedown": 0xff56, "end": 0xff57,

	"f1": 0xffbe, "f2": 0xffbf, "f3": 0xffc0, "f4": 0xffc1, "f5": 0xffc2,
	"f6": 0xffc3, "f7": 0xffc4, "f8": 0xffc5, "f9": 0xffc6, "f10": 0xffc7,
	"f11": 0xffc8, "f12": 0xffc9, "f13": 0xffca, "f14": 0xffcb, "f15": 0xffcc,
	"f16": 0xffcd, "f17": 0xffce, "f18": 0xffcf, "f19": 0xffd0, "f20": 0xffd1,

	"keypad0": 0xffb0, "keypad1": 0xffb1, "keypad2": 0xffb2, "keypad3": 0xffb3, "keypad4": 0xffb4,
	"keypad5": 0xffb5, "keypad6": 0xffb6, "keypad7": 0xffb7, "keypad8": 0xffb8, "keypad9": 0xffb9,
	"keypadmultiply": 0xffaa, "keypadplus": 0xffab, "keypadminus": 0xffad, "keypaddecimal": 0xffae,
	"keypaddivide": 0xffaf, "keypadequals": 0xffbd, "keypadenter": 0xff8d, "keypadclear": 0xff0b,

	"brightnessup": 0x1008ff02, "brightnessdown": 0x1008ff03,
	"volumedown": 0x1008ff11, "mute": 0x1008ff12, "volumeup": 0x1008ff13,
	"playpause": 0x1008ff14, "previoustrack": 0x1008ff16, "nexttrack": 0x1008ff17,
}

func isGroupSwitch(keysym uint32) bool {
	return keysym == keysymModeSwitch || (keysym >= keysymGroupLatch && keysym <= keysymLastGroupLock)
}

func convertCharacterToKeysym(character rune) uint32 {
	if character <= unicode.MaxLatin1 {
		return uint32(character)
	}
	return unicodeKeysymBase + uint32(character)
}

// convertKeysymToCharacter knows no legacy keysym beyond Latin-1, such as the Cyrillic ones. Text
// types those characters on a spare key.
func convertKeysymToCharacter(keysym uint32) (character rune, isCharacter bool) {
	if keysym >= unicodeKeysymBase {
		character = rune(keysym - unicodeKeysymBase)
	} else if keysym <= unicode.MaxLatin1 {
		character = rune(keysym)
	}
	return character, unicode.IsGraphic(character)
}
