package macos

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/keyboard"
)

func TestEveryNamedKeyHasItsOwnCodeOrIsAMediaKey(t *testing.T) {
	namesByCode := map[uint16]string{}
	for _, name := range append([]string{"ctrl", "alt", "shift", "cmd"}, keyboard.NamedKeys...) {
		event := keyboard.Event{Key: keyboard.Key{Name: name}}
		if _, isMediaKey := convertMediaKeyEvent(event); isMediaKey {
			continue
		}
		key, err := convertKeyEvent(event)
		require.NoError(t, err)
		require.Empty(t, namesByCode[key.code], name)
		namesByCode[key.code] = name
	}
}

func TestEventCarriesTheFlagsInEffectAfterIt(t *testing.T) {
	for expected, event := range map[virtualKey]keyboard.Event{
		{0x37, 0x100008}: {Key: keyboard.Key{Name: "cmd"}, IsDown: true, Modifiers: keyboard.Command},
		{0x37, 0}:        {Key: keyboard.Key{Name: "cmd"}},
		{0x00, 0x12000A}: {Key: keyboard.Key{Name: "a", IsCharacter: true}, IsDown: true, Modifiers: keyboard.Shift | keyboard.Command},
		{0x7B, 0xA40001}: {Key: keyboard.Key{Name: "left"}, IsDown: true, Modifiers: keyboard.Control},
		{0x53, 0x280020}: {Key: keyboard.Key{Name: "keypad1"}, IsDown: true, Modifiers: keyboard.Alt},
	} {
		actual, err := convertKeyEvent(event)
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	}
}

func TestMediaKeyDataHoldsItsTypeAndState(t *testing.T) {
	for isDown, expected := range map[bool]mediaKeyEvent{true: {0xA00, 0x100A00}, false: {0xB00, 0x100B00}} {
		actual, _ := convertMediaKeyEvent(keyboard.Event{Key: keyboard.Key{Name: "playpause"}, IsDown: isDown})
		require.Equal(t, expected, actual)
	}
}
