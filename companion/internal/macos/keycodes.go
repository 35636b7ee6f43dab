package macos

import (
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

// The CGEventFlags that a physical keyboard sets for certain keys. System shortcuts such as
// Control+Left do not match without them.
const (
	flagNumericPad = 0x200000
	flagFunction   = 0x800000
	flagsArrow     = flagNumericPad | flagFunction
)

// modifierFlags holds each modifier's flag and the device bit of its left key.
var modifierFlags = map[keyboard.Modifiers]uint64{
	keyboard.Shift:   0x20000 | 0x2,
	keyboard.Control: 0x40000 | 0x1,
	keyboard.Alt:     0x80000 | 0x20,
	keyboard.Command: 0x100000 | 0x8,
}

type virtualKey struct {
	code  uint16
	flags uint64
}

var virtualKeys = map[string]virtualKey{
	"ctrl": {0x3B, 0}, "alt": {0x3A, 0}, "shift": {0x38, 0}, "cmd": {0x37, 0},

	"space": {0x31, 0}, "return": {0x24, 0}, "tab": {0x30, 0}, "escape": {0x35, 0}, "backspace": {0x33, 0},

	"left": {0x7B, flagsArrow}, "right": {0x7C, flagsArrow}, "down": {0x7D, flagsArrow}, "up": {0x7E, flagsArrow},

	"delete": {0x75, flagFunction}, "home": {0x73, flagFunction}, "end": {0x77, flagFunction},
	"pageup": {0x74, flagFunction}, "pagedown": {0x79, flagFunction}, "keypadclear": {0x47, flagFunction},

	"f1": {0x7A, flagFunction}, "f2": {0x78, flagFunction}, "f3": {0x63, flagFunction}, "f4": {0x76, flagFunction},
	"f5": {0x60, flagFunction}, "f6": {0x61, flagFunction}, "f7": {0x62, flagFunction}, "f8": {0x64, flagFunction},
	"f9": {0x65, flagFunction}, "f10": {0x6D, flagFunction}, "f11": {0x67, flagFunction}, "f12": {0x6F, flagFunction},
	"f13": {0x69, flagFunction}, "f14": {0x6B, flagFunction}, "f15": {0x71, flagFunction}, "f16": {0x6A, flagFunction},
	"f17": {0x40, flagFunction}, "f18": {0x4F, flagFunction}, "f19": {0x50, flagFunction}, "f20": {0x5A, flagFunction},

	"keypad0": {0x52, flagNumericPad}, "keypad1": {0x53, flagNumericPad}, "keypad2": {0x54, flagNumericPad},
	"keypad3": {0x55, flagNumericPad}, "keypad4": {0x56, flagNumericPad}, "keypad5": {0x57, flagNumericPad},
	"keypad6": {0x58, flagNumericPad}, "keypad7": {0x59, flagNumericPad}, "keypad8": {0x5B, flagNumericPad},
	"keypad9": {0x5C, flagNumericPad}, "keypaddecimal": {0x41, flagNumericPad}, "keypadplus": {0x45, flagNumericPad},
	"keypadminus": {0x4E, flagNumericPad}, "keypadmultiply": {0x43, flagNumericPad}, "keypaddivide": {0x4B, flagNumericPad},
	"keypadequals": {0x51, flagNumericPad}, "keypadenter": {0x4C, flagNumericPad},
}

// mediaKeyTypes holds the keys that are posted as system-defined events and have no virtual key code.
var mediaKeyTypes = map[string]int{
	"volumeup": 0, "volumedown": 1, "brightnessup": 2, "brightnessdown": 3,
	"mute": 7, "playpause": 16, "nexttrack": 17, "previoustrack": 18,
}

const (
	mediaKeyDown = 0xA00
	mediaKeyUp   = 0xB00
)

// mediaKeyEvent holds the modifierFlags and data1 of a system-defined NSEvent.
type mediaKeyEvent struct {
	flags int
	data  int
}

func combineBits[Bits uint32 | uint64](modifiers keyboard.Modifiers, bitsByModifier map[keyboard.Modifiers]Bits) (combined Bits) {
	for modifier, bits := range bitsByModifier {
		if modifiers&modifier != 0 {
			combined |= bits
		}
	}
	return combined
}

// convertKeyEvent returns the key code of event and all flags that are in effect after it.
func convertKeyEvent(event keyboard.Event) (virtualKey, error) {
	key, isNamed := virtualKeys[event.Key.Name]
	if event.Key.IsCharacter {
		key = virtualKey{code: event.Key.Code}
	} else if !isNamed {
		return virtualKey{}, protocol.Errorf(protocol.CodeUnsupported, "key %q has no macOS key code", event.Key.Name)
	}
	key.flags |= combineBits(event.Modifiers, modifierFlags)
	return key, nil
}

func convertMediaKeyEvent(event keyboard.Event) (converted mediaKeyEvent, isMediaKey bool) {
	keyType, isMediaKey := mediaKeyTypes[event.Key.Name]
	keyState := mediaKeyUp
	if event.IsDown {
		keyState = mediaKeyDown
	}
	return mediaKeyEvent{flags: keyState, data: keyType<<16 | keyState}, isMediaKey
}
