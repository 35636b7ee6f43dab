package x11

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/keyboard"
)

const keysymCyrillicEf, keysymDeadCircumflex = 0x6c6, 0xfe52

// frenchAndRussianKeys has French in its first group and Russian in its second.
var frenchAndRussianKeys = []keySymbols{
	{keycode: 14, groups: [][]uint32{{'(', '5', '['}, {'5', '%', 0}}},
	{keycode: 24, groups: [][]uint32{{'a', 'A', '('}, {keysymCyrillicEf, 0, 0}}},
	{keycode: 34, groups: [][]uint32{{keysymDeadCircumflex}}},
	{keycode: 65, groups: [][]uint32{{' '}}},
}

func TestEveryNamedKeyAndModifierHasAKeysym(t *testing.T) {
	for _, name := range append(allModifiers.ListNames(), keyboard.NamedKeys...) {
		require.Contains(t, keysymByName, name)
	}
}

func TestCharactersTakeTheLowestLevelOfTheActiveGroup(t *testing.T) {
	expected := keyboard.Keymap{
		'(': {Code: 14}, '5': {Code: 14, Modifiers: keyboard.Shift}, '[': {Code: 14 | level3Flag},
		'a': {Code: 24}, 'A': {Code: 24, Modifiers: keyboard.Shift}, ' ': {Code: 65},
	}
	require.Equal(t, keyboard.Layout{Base: expected}, createKeymap(frenchAndRussianKeys, 0).layout)
}

func TestGroupWithoutLatinLettersFallsBackToTheUsersLatinGroup(t *testing.T) {
	require.Equal(t, keyboard.Position{Code: 24}, createKeymap(frenchAndRussianKeys, 1).layout.Latin['a'])
}
