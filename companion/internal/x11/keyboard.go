package x11

import (
	"errors"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/jezek/xgb/xproto"

	"maccontrolpad/companion/internal/keyboard"
)

const (
	// spareKeyLifetime is how long after their last use the spare keys are unassigned.
	spareKeyLifetime = 10 * time.Second
	// stateLifetime lets the keys of a shortcut, or of a burst, share one round trip to the server.
	stateLifetime = time.Millisecond
)

// Keyboard is a keyboard.Driver.
type Keyboard struct {
	display *Display

	// mutex keeps restoreTimer's goroutine apart from the callers.
	mutex  sync.Mutex
	keymap *keymap
	// state is the server's state for which keymap was created.
	state          keyboardState
	stateExpiresAt time.Time
	spareKeys      spareKeys
	restoreTimer   *time.Timer
	// pressedKeycodes lets a key-up release what its key-down pressed, even after a layout change.
	pressedKeycodes map[keyboard.Key][]xproto.Keycode
	// holderCounts is needed because "ctrl" and "cmd" are one keycode.
	holderCounts map[xproto.Keycode]int
}

// NewKeyboard returns the keyboard of display. RestoreKeymap must be called before display is closed.
func NewKeyboard(display *Display) *Keyboard {
	k := &Keyboard{
		display:         display,
		spareKeys:       spareKeys{connection: display.connection},
		pressedKeycodes: map[keyboard.Key][]xproto.Keycode{},
		holderCounts:    map[xproto.Keycode]int{},
	}
	k.restoreTimer = time.AfterFunc(spareKeyLifetime, k.RestoreKeymap)
	return k
}

// RestoreKeymap removes the keysyms that were added to the user's keymap.
func (k *Keyboard) RestoreKeymap() {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	if err := k.spareKeys.restoreKeys(k.holderCounts); err != nil {
		slog.Warn("keymap not restored", "error", err)
	}
}

// ReadLayout implements keyboard.Driver.
func (k *Keyboard) ReadLayout() (keyboard.Layout, error) {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	if err := k.refreshKeymap(); err != nil {
		return keyboard.Layout{}, err
	}
	return k.keymap.layout, nil
}

// PostKey implements keyboard.Driver.
func (k *Keyboard) PostKey(event keyboard.Event) error {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	if !event.IsDown {
		defer delete(k.pressedKeycodes, event.Key)
		return k.releaseKeycodes(k.pressedKeycodes[event.Key])
	}
	if err := k.refreshKeymap(); err != nil {
		return err
	}
	keycodes, err := k.resolveKey(event.Key)
	if err != nil {
		return err
	}
	k.pressedKeycodes[event.Key] = keycodes
	return k.pressKeycodes(keycodes)
}

// refreshKeymap asks the server, because a press can arrive before the event of a layout switch does.
func (k *Keyboard) refreshKeymap() error {
	now := time.Now()
	if now.Before(k.stateExpiresAt) && k.state.eventCount == xkbEventCount.Load() {
		return nil
	}
	state, err := k.display.xkb.readState()
	if err != nil {
		return err
	}
	if k.keymap == nil || state != k.state {
		keys, err := k.display.xkb.readSymbols()
		if err != nil {
			return err
		}
		k.keymap = createKeymap(k.spareKeys.claimKeys(keys), state.groupIndex)
	}
	k.state, k.stateExpiresAt = state, now.Add(stateLifetime)
	return nil
}

func (k *Keyboard) resolveKey(key keyboard.Key) ([]xproto.Keycode, error) {
	if key.IsCharacter {
		return k.resolvePosition(keyboard.Position{Code: key.Code})
	}
	return k.resolveKeysyms(keysymByName[key.Name])
}

func (k *Keyboard) resolvePosition(position keyboard.Position) ([]xproto.Keycode, error) {
	var modifierKeysyms []uint32
	if position.Modifiers&keyboard.Shift != 0 {
		modifierKeysyms = append(modifierKeysyms, keysymByName["shift"])
	}
	if position.Code&level3Flag != 0 {
		modifierKeysyms = append(modifierKeysyms, keysymLevel3Shift)
	}
	keycodes, err := k.resolveKeysyms(modifierKeysyms...)
	return append(keycodes, xproto.Keycode(position.Code&^level3Flag)), err
}

func (k *Keyboard) resolveKeysyms(keysyms ...uint32) (keycodes []xproto.Keycode, err error) {
	for _, keysym := range keysyms {
		keycode, isMapped := k.keymap.keycodeByKeysym[keysym]
		if !isMapped {
			k.restoreTimer.Reset(spareKeyLifetime)
			if keycode, err = k.spareKeys.assignKey(keysym, k.holderCounts); err != nil {
				return nil, err
			}
		}
		keycodes = append(keycodes, keycode)
	}
	return keycodes, nil
}

func (k *Keyboard) pressKeycodes(keycodes []xproto.Keycode) (err error) {
	for _, keycode := range keycodes {
		if k.keymap.groupSwitchKeycodes[keycode] {
			k.stateExpiresAt = time.Time{}
		}
		k.holderCounts[keycode]++
		if k.holderCounts[keycode] == 1 {
			k.spareKeys.recordPress(keycode)
			err = errors.Join(err, k.display.postInput(xproto.KeyPress, byte(keycode), 0, 0))
		}
	}
	return err
}

func (k *Keyboard) releaseKeycodes(keycodes []xproto.Keycode) (err error) {
	for _, keycode := range slices.Backward(keycodes) {
		k.holderCounts[keycode]--
		if k.holderCounts[keycode] == 0 {
			err = errors.Join(err, k.display.postInput(xproto.KeyRelease, byte(keycode), 0, 0))
		}
	}
	return err
}
