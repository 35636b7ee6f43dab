package x11

import (
	"errors"
	"slices"
	"unicode"

	"github.com/jezek/xgb/xproto"

	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

const allModifiers = keyboard.Control | keyboard.Alt | keyboard.Shift | keyboard.Command

// PostText implements keyboard.Driver. Caps Lock and the modifiers that decks hold are lifted while
// it types, because they would change the characters.
func (k *Keyboard) PostText(text string) (err error) {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	if err := k.refreshKeymap(); err != nil {
		return err
	}
	if k.state.isCapsLocked {
		if err := k.display.xkb.setCapsLock(false); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, k.display.xkb.setCapsLock(true)) }()
	}
	var heldModifiers []xproto.Keycode
	for _, name := range allModifiers.ListNames() {
		heldModifiers = append(heldModifiers, k.pressedKeycodes[keyboard.Key{Name: name}]...)
	}
	return errors.Join(k.releaseKeycodes(heldModifiers), k.typeCharacters(text), k.pressKeycodes(heldModifiers))
}

func (k *Keyboard) typeCharacters(text string) error {
	for batch := range slices.Chunk([]rune(text), max(k.spareKeys.countFreeKeys(k.holderCounts), 1)) {
		if err := k.typeBatch(batch); err != nil {
			return err
		}
	}
	return nil
}

// typeBatch assigns all spare keys before it types, so that it waits for remapDelay only once.
func (k *Keyboard) typeBatch(characters []rune) (err error) {
	strokes := make([][]xproto.Keycode, len(characters))
	for index, character := range characters {
		if strokes[index], err = k.resolveCharacter(character); err != nil {
			return err
		}
	}
	for _, keycodes := range strokes {
		if err := errors.Join(k.pressKeycodes(keycodes), k.releaseKeycodes(keycodes)); err != nil {
			return err
		}
	}
	return nil
}

func (k *Keyboard) resolveCharacter(character rune) ([]xproto.Keycode, error) {
	if unicode.IsControl(character) {
		return nil, protocol.Errorf(protocol.CodeInvalid, "text contains the control character %U", character)
	}
	if position, isMapped := k.keymap.layout.Base[character]; isMapped {
		return k.resolvePosition(position)
	}
	return k.resolveKeysyms(convertCharacterToKeysym(character))
}
