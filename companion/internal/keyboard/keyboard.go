package keyboard

import (
	"errors"
	"slices"
	"sync"
	"unicode/utf8"

	"maccontrolpad/companion/internal/protocol"
)

// Key is a key to post. A character key has the Code of its position. Any other key is identified by
// Name alone: a modifier name or one of NamedKeys.
type Key struct {
	Name        string
	IsCharacter bool
	Code        uint16
}

// Event is one key transition. Modifiers holds the modifiers that are down after it.
type Event struct {
	Key       Key
	IsDown    bool
	Modifiers Modifiers
}

// Driver is the operating system's keyboard. Keyboard serializes all calls.
type Driver interface {
	// ReadLayout returns the layout that is current now. It is called for each press.
	ReadLayout() (Layout, error)
	PostKey(Event) error
	// PostText types at most 20 UTF-16 units that contain no line break or tab, without the clipboard.
	PostText(text string) error
}

// Keyboard posts the key events of all decks. It counts the holders of each key, so that a shortcut
// with Shift does not release the Shift that another finger holds.
type Keyboard struct {
	driver Driver

	mutex        sync.Mutex
	holderCounts map[Key]int
	modifiers    Modifiers
}

// New returns a keyboard with no key down.
func New(driver Driver) *Keyboard {
	return &Keyboard{driver: driver, holderCounts: map[Key]int{}}
}

// TapShortcut presses and releases each stroke of shortcut. A shortcut that cannot be parsed or
// resolved posts nothing.
func (k *Keyboard) TapShortcut(shortcut string) error {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	heldKeys, err := k.pressShortcut(shortcut)
	if err != nil {
		return err
	}
	return k.releaseKeys(heldKeys)
}

// HoldShortcut keeps the last stroke of shortcut down until release is called. Further calls of
// release do nothing.
func (k *Keyboard) HoldShortcut(shortcut string) (release func() error, err error) {
	k.mutex.Lock()
	defer k.mutex.Unlock()
	heldKeys, err := k.pressShortcut(shortcut)
	if err != nil {
		return nil, err
	}
	return sync.OnceValue(func() error {
		k.mutex.Lock()
		defer k.mutex.Unlock()
		return k.releaseKeys(heldKeys)
	}), nil
}

// pressShortcut taps every stroke but the last, and returns the keys of the last, which stay down.
func (k *Keyboard) pressShortcut(shortcut string) ([]Key, error) {
	strokes, err := ParseShortcut(shortcut)
	if err != nil {
		return nil, protocol.Errorf(protocol.CodeInvalid, "%v", err)
	}
	resolvedStrokes := make([][]Key, len(strokes))
	for index, stroke := range strokes {
		if resolvedStrokes[index], err = k.resolveStroke(stroke); err != nil {
			return nil, err
		}
	}
	var heldKeys []Key
	for _, keys := range resolvedStrokes {
		if err := k.releaseKeys(heldKeys); err != nil {
			return nil, err
		}
		if err := k.pressKeys(keys); err != nil {
			return nil, err
		}
		heldKeys = keys
	}
	return heldKeys, nil
}

// resolveStroke returns the keys of stroke in the order in which they are pressed.
func (k *Keyboard) resolveStroke(stroke Stroke) ([]Key, error) {
	mainKey := Key{Name: stroke.Key}
	if isCharacter(stroke.Key) {
		layout, err := k.driver.ReadLayout()
		if err != nil {
			return nil, err
		}
		character, _ := utf8.DecodeRuneInString(stroke.Key)
		position, found := layout.FindPosition(character, stroke.Modifiers|k.modifiers)
		if !found {
			return nil, protocol.Errorf(protocol.CodeNotFound, "%s", stroke.Key)
		}
		mainKey.IsCharacter, mainKey.Code = true, position.Code
		stroke.Modifiers |= position.Modifiers
	}
	var keys []Key
	for _, name := range stroke.Modifiers.ListNames() {
		keys = append(keys, Key{Name: name})
	}
	if stroke.Key != "" {
		keys = append(keys, mainKey)
	}
	return keys, nil
}

// pressKeys presses all of keys, or releases those that it pressed and returns the error.
func (k *Keyboard) pressKeys(keys []Key) error {
	for index, key := range keys {
		if k.holderCounts[key] == 0 {
			modifiers := k.modifiers | findModifier(key.Name)
			if err := k.driver.PostKey(Event{Key: key, IsDown: true, Modifiers: modifiers}); err != nil {
				return errors.Join(err, k.releaseKeys(keys[:index]))
			}
			k.modifiers = modifiers
		}
		k.holderCounts[key]++
	}
	return nil
}

// releaseKeys releases keys in reverse order, and continues after a failure.
func (k *Keyboard) releaseKeys(keys []Key) (err error) {
	for _, key := range slices.Backward(keys) {
		k.holderCounts[key]--
		if k.holderCounts[key] > 0 {
			continue
		}
		delete(k.holderCounts, key)
		k.modifiers &^= findModifier(key.Name)
		err = errors.Join(err, k.driver.PostKey(Event{Key: key, Modifiers: k.modifiers}))
	}
	return err
}
