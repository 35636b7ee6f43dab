package x11

import (
	"errors"
	"slices"
	"time"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
)

const (
	// spareKeyReuseDelay is the time that an app has to read a spare key's keysym. Apps fetch the keymap
	// when they process the key event, so a key that is remapped sooner types the later character.
	spareKeyReuseDelay = 150 * time.Millisecond
	// remapDelay separates a remapping from any key press before it. On its first key event, Xlib loads
	// the keymap before it subscribes to changes, and misses one that falls between the two.
	remapDelay = 50 * time.Millisecond
)

type spareKey struct {
	keycode xproto.Keycode
	// keysym is 0 while the key is unassigned.
	keysym uint32
	usedAt time.Time
}

// spareKeys assigns keysyms that the layout lacks to keycodes that it does not use.
type spareKeys struct {
	connection *xgb.Conn
	// keys is in order of use, least recent first.
	keys        []spareKey
	lastPressAt time.Time
}

// claimKeys takes the unused keys of a new keymap and those that it has assigned, and returns the others.
func (s *spareKeys) claimKeys(keys []keySymbols) (layoutKeys []keySymbols) {
	previousKeys := s.keys
	s.keys = nil
	for _, key := range keys {
		index := slices.IndexFunc(previousKeys, func(previous spareKey) bool {
			return previous.keycode == key.keycode && previous.keysym != 0 && previous.keysym == key.findKeysym(0, 0)
		})
		switch {
		case index >= 0:
			s.keys = append(s.keys, previousKeys[index])
		case len(key.groups) == 0:
			s.keys = append(s.keys, spareKey{keycode: key.keycode})
		default:
			layoutKeys = append(layoutKeys, key)
		}
	}
	slices.SortStableFunc(s.keys, func(first, second spareKey) int { return first.usedAt.Compare(second.usedAt) })
	return layoutKeys
}

// assignKey returns a keycode that produces keysym. It reassigns no key that has a holder.
func (s *spareKeys) assignKey(keysym uint32, holderCounts map[xproto.Keycode]int) (xproto.Keycode, error) {
	index := slices.IndexFunc(s.keys, func(key spareKey) bool { return key.keysym == keysym })
	if index < 0 {
		index = slices.IndexFunc(s.keys, func(key spareKey) bool { return holderCounts[key.keycode] == 0 })
		if index < 0 {
			return 0, errors.New("the keymap has no unused keycode for a key that it lacks")
		}
		if err := s.remapKey(&s.keys[index], keysym); err != nil {
			return 0, err
		}
	}
	assigned := spareKey{keycode: s.keys[index].keycode, keysym: keysym, usedAt: time.Now()}
	s.keys = append(slices.Delete(s.keys, index, index+1), assigned)
	return assigned.keycode, nil
}

// countFreeKeys returns how many keysyms can be assigned before the first of them is replaced.
func (s *spareKeys) countFreeKeys(holderCounts map[xproto.Keycode]int) (freeCount int) {
	for _, key := range s.keys {
		if holderCounts[key.keycode] == 0 {
			freeCount++
		}
	}
	return freeCount
}

// recordPress notes the key-down of any keycode.
func (s *spareKeys) recordPress(keycode xproto.Keycode) {
	s.lastPressAt = time.Now()
	if index := slices.IndexFunc(s.keys, func(key spareKey) bool { return key.keycode == keycode }); index >= 0 {
		s.keys[index].usedAt = s.lastPressAt
	}
}

// restoreKeys unassigns every key that has no holder.
func (s *spareKeys) restoreKeys(holderCounts map[xproto.Keycode]int) (err error) {
	for index, key := range s.keys {
		if key.keysym != 0 && holderCounts[key.keycode] == 0 {
			err = errors.Join(err, s.remapKey(&s.keys[index], 0))
		}
	}
	return err
}

func (s *spareKeys) remapKey(key *spareKey, keysym uint32) error {
	time.Sleep(time.Until(s.lastPressAt.Add(remapDelay)))
	time.Sleep(time.Until(key.usedAt.Add(spareKeyReuseDelay)))
	// With one level, the server would turn a capital letter into a pair of lower and upper case.
	levels := []xproto.Keysym{xproto.Keysym(keysym), xproto.Keysym(keysym)}
	if err := xproto.ChangeKeyboardMappingChecked(s.connection, 1, key.keycode, byte(len(levels)), levels).Check(); err != nil {
		return err
	}
	key.keysym = keysym
	return nil
}
