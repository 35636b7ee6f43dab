package keyboard

import "unicode"

// Position is a physical key and the modifiers with which it produces a character.
type Position struct {
	Code      uint16
	Modifiers Modifiers
}

// Keymap gives the position of each character of one keyboard layout.
type Keymap map[rune]Position

// Layout is the computer's current keyboard layout. Any keymap but Base may be nil.
type Layout struct {
	Base Keymap
	// Command applies while Command is held. It differs from Base in layouts such as Dvorak-QWERTY.
	Command Keymap
	// Latin is the ASCII-capable layout that apps use for shortcuts when Base has another script.
	Latin Keymap
}

// FindPosition returns the key that produces character in a shortcut with the given modifiers.
func (l Layout) FindPosition(character rune, modifiers Modifiers) (position Position, found bool) {
	if position, found := l.Command[character]; found && modifiers&Command != 0 {
		return position, true
	}
	if position, found := l.Base[character]; found {
		return position, true
	}
	position, found = l.Latin[character]
	return position, found && !l.producesLatinLetter(position.Code)
}

// producesLatinLetter reports whether an app would read the key as a Latin letter. Pressing such a
// key in place of another character could run a different shortcut, such as Quit.
func (l Layout) producesLatinLetter(code uint16) bool {
	for character, position := range l.Base {
		if position.Code == code && character <= unicode.MaxASCII && unicode.IsLetter(character) {
			return true
		}
	}
	return false
}
