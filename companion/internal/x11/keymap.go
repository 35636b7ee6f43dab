package x11

import (
	"slices"

	"github.com/jezek/xgb/xproto"

	"maccontrolpad/companion/internal/keyboard"
)

const (
	// level3Flag is set in a keyboard.Position's Code, above the keycode, if the character needs AltGr.
	level3Flag    = 0x100
	maxGroupCount = 4
)

// levelPositions gives what selects each shift level of a key.
var levelPositions = []keyboard.Position{
	{}, {Modifiers: keyboard.Shift}, {Code: level3Flag}, {Code: level3Flag, Modifiers: keyboard.Shift},
}

// usRows holds the unshifted characters of a US keyboard, by the keycode of each row's first key.
var usRows = map[uint16]string{10: "1234567890-=", 24: "qwertyuiop[]", 38: "asdfghjkl;'`", 51: `\zxcvbnm,./`}

// keymap is the server's keymap as it applies to one group.
type keymap struct {
	layout keyboard.Layout
	// keycodeByKeysym holds the keysyms that need no modifier.
	keycodeByKeysym map[uint32]xproto.Keycode
	// groupSwitchKeycodes holds the keys that can select another of the user's layouts.
	groupSwitchKeycodes map[xproto.Keycode]bool
}

func createKeymap(keys []keySymbols, groupIndex int) *keymap {
	created := &keymap{keycodeByKeysym: map[uint32]xproto.Keycode{}, groupSwitchKeycodes: map[xproto.Keycode]bool{}}
	for _, key := range keys {
		created.groupSwitchKeycodes[key.keycode] = slices.ContainsFunc(slices.Concat(key.groups...), isGroupSwitch)
		if keysym := key.findKeysym(groupIndex, 0); keysym != 0 && created.keycodeByKeysym[keysym] == 0 {
			created.keycodeByKeysym[keysym] = key.keycode
		}
	}
	created.layout.Base = mapCharacters(keys, groupIndex)
	if !isLatin(created.layout.Base) {
		created.layout.Latin = findLatinCharacters(keys)
	}
	return created
}

// findKeysym returns 0 if the key has no keysym there. A key with fewer groups wraps around.
func (k keySymbols) findKeysym(groupIndex, levelIndex int) uint32 {
	if len(k.groups) == 0 || levelIndex >= len(k.groups[0]) {
		return 0
	}
	return k.groups[groupIndex%len(k.groups)][levelIndex]
}

// mapCharacters prefers the position that needs the fewest modifiers.
func mapCharacters(keys []keySymbols, groupIndex int) keyboard.Keymap {
	positions := keyboard.Keymap{}
	for levelIndex, level := range levelPositions {
		for _, key := range keys {
			character, isCharacter := convertKeysymToCharacter(key.findKeysym(groupIndex, levelIndex))
			if _, isMapped := positions[character]; isCharacter && !isMapped {
				positions[character] = keyboard.Position{Code: level.Code | uint16(key.keycode), Modifiers: level.Modifiers}
			}
		}
	}
	return positions
}

func isLatin(positions keyboard.Keymap) bool {
	_, hasLatinLetter := positions['a']
	return hasLatinLetter
}

// findLatinCharacters returns the user's first Latin layout, or else the US one, as toolkits do.
func findLatinCharacters(keys []keySymbols) keyboard.Keymap {
	for groupIndex := range maxGroupCount {
		if positions := mapCharacters(keys, groupIndex); isLatin(positions) {
			return positions
		}
	}
	positions := keyboard.Keymap{}
	for firstKeycode, row := range usRows {
		for offset, character := range row {
			positions[character] = keyboard.Position{Code: firstKeycode + uint16(offset)}
		}
	}
	return positions
}
