package x11

import (
	"errors"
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
	state, err := k.display.xkb.readState()
	if err != nil {
		return err
	}
	if state.isCapsLocked {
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
	if err := k.refreshKeymap(); err != nil {
		return err
	}
	for _, character := range text {
		keycodes, err := k.resolveCharacter(character)
		if err != nil {
			return err
		}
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
