// Package keyboard parses shortcuts, resolves them against the keyboard layout, and posts them so
// that every key-down has its key-up.
package keyboard

import (
	"fmt"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxStrokeCount = 4

// Modifiers is a set of modifier keys.
type Modifiers uint8

// The modifier keys, in the order in which they are written and pressed.
const (
	Control Modifiers = 1 << iota
	Alt
	Shift
	Command
)

// modifierNames holds the name of each modifier at the index of its bit.
var modifierNames = []string{"ctrl", "alt", "shift", "cmd"}

// NamedKeys lists the keys that a shortcut names by a word. "delete" is Forward Delete.
var NamedKeys = strings.Fields(`
	space return tab escape backspace delete
	left right up down home end pageup pagedown
	f1 f2 f3 f4 f5 f6 f7 f8 f9 f10 f11 f12 f13 f14 f15 f16 f17 f18 f19 f20
	keypad0 keypad1 keypad2 keypad3 keypad4 keypad5 keypad6 keypad7 keypad8 keypad9
	keypaddecimal keypadplus keypadminus keypadmultiply keypaddivide keypadequals keypadenter keypadclear
	playpause nexttrack previoustrack volumeup volumedown mute brightnessup brightnessdown`)

// Stroke is a key with its modifiers. Key is a character, one of NamedKeys, or empty when the stroke
// consists of modifiers alone.
type Stroke struct {
	Modifiers Modifiers
	Key       string
}

// ParseShortcut parses strokes that are separated by spaces, such as "cmd+k shift+cmd+s".
func ParseShortcut(shortcut string) ([]Stroke, error) {
	fields := strings.Fields(strings.ToLower(shortcut))
	if len(fields) == 0 || len(fields) > maxStrokeCount {
		return nil, fmt.Errorf("parse shortcut %q: stroke count must be between 1 and %d, received %d", shortcut, maxStrokeCount, len(fields))
	}
	strokes := make([]Stroke, len(fields))
	for index, field := range fields {
		stroke, err := parseStroke(field)
		if err != nil {
			return nil, fmt.Errorf("parse shortcut %q: %w", shortcut, err)
		}
		strokes[index] = stroke
	}
	return strokes, nil
}

func parseStroke(text string) (Stroke, error) {
	var stroke Stroke
	for {
		name, remainder, hasSeparator := strings.Cut(text, "+")
		modifier := findModifier(name)
		if modifier == 0 {
			break
		}
		stroke.Modifiers |= modifier
		if !hasSeparator {
			return stroke, nil
		}
		text = remainder
	}
	if !isCharacter(text) && !slices.Contains(NamedKeys, text) {
		return Stroke{}, fmt.Errorf("unknown key %q", text)
	}
	stroke.Key = text
	return stroke, nil
}

// findModifier returns the modifier with the given name, or 0.
func findModifier(name string) Modifiers {
	if index := slices.Index(modifierNames, name); index >= 0 {
		return 1 << index
	}
	return 0
}

func isCharacter(text string) bool {
	character, size := utf8.DecodeRuneInString(text)
	return size == len(text) && character != utf8.RuneError && unicode.IsGraphic(character)
}

// ListNames returns the names of the modifiers in the set, in their canonical order.
func (m Modifiers) ListNames() []string {
	var names []string
	for index, name := range modifierNames {
		if m&(1<<index) != 0 {
			names = append(names, name)
		}
	}
	return names
}

// String returns the canonical form of the stroke.
func (s Stroke) String() string {
	names := s.Modifiers.ListNames()
	if s.Key != "" {
		names = append(names, s.Key)
	}
	return strings.Join(names, "+")
}
