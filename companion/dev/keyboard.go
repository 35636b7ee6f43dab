package main

import (
	"slices"

	"maccontrolpad/companion/internal/keyboard"
)

// fakeKeyboard records each transition as "keyDown" or "keyUp", each complete stroke as "shortcut",
// and typed text as "text".
type fakeKeyboard struct {
	events *eventLog
	layout keyboard.Layout
}

func (s *standIn) addKeyboard() {
	keymap := keyboard.Keymap{}
	for character := '!'; character <= '~'; character++ {
		keymap[character] = keyboard.Position{Code: uint16(character)}
	}
	s.platform.Keyboard = &fakeKeyboard{events: s.events, layout: keyboard.Layout{Base: keymap}}
}

func (k *fakeKeyboard) ReadLayout() (keyboard.Layout, error) {
	return k.layout, nil
}

func (k *fakeKeyboard) PostKey(event keyboard.Event) error {
	if !event.IsDown {
		k.events.record("keyUp", event.Key.Name)
		return nil
	}
	k.events.record("keyDown", event.Key.Name)
	if isModifier := slices.Contains(event.Modifiers.ListNames(), event.Key.Name); !isModifier {
		k.events.record("shortcut", keyboard.Stroke{Modifiers: event.Modifiers, Key: event.Key.Name}.String())
	}
	return nil
}

func (k *fakeKeyboard) PostText(text string) error {
	k.events.record("text", text)
	return nil
}
