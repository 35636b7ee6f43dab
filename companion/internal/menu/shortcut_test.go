package menu

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/keyboard"
)

func TestFormatShortcutConvertsMenuAttributes(t *testing.T) {
	for expected, equivalent := range map[string]accessibility.KeyEquivalent{
		"cmd+s":                {Character: "S"},
		"ctrl+alt+shift+cmd+k": {Character: "K", ModifierMask: 7},
		"shift+m":              {Character: "M", ModifierMask: 9},
		"cmd++":                {Character: "+"},
		"cmd+ö":                {Character: "Ö"},
		"space":                {Character: " ", ModifierMask: 8},
		"cmd+backspace":        {Character: "\b", Glyph: 23},
		"ctrl+tab":             {Glyph: 2, ModifierMask: 12},
		"alt+cmd+left":         {Character: "\uF702", ModifierMask: 2},
		"f5":                   {Glyph: 115, ModifierMask: 8},
		"f20":                  {Character: "\uF717", ModifierMask: 8},
	} {
		require.Equal(t, expected, formatShortcut(equivalent))
	}
}

func TestFormatShortcutOmitsWhatADeckCannotSend(t *testing.T) {
	for description, equivalent := range map[string]accessibility.KeyEquivalent{
		"no key":      {},
		"Fn modifier": {Character: "F", ModifierMask: 24},
		"Eject glyph": {Glyph: 140},
		"chord":       {Character: "K S"},
	} {
		require.Empty(t, formatShortcut(equivalent), description)
	}
}

func TestEveryFormattedShortcutParsesToItself(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for range 20_000 {
		shortcut := formatShortcut(accessibility.KeyEquivalent{
			Character:    string(random.Int32N(1 << random.IntN(17))),
			Glyph:        random.IntN(2) * random.IntN(150),
			ModifierMask: random.IntN(16),
		})
		if shortcut == "" {
			continue
		}
		strokes, err := keyboard.ParseShortcut(shortcut)
		require.NoError(t, err)
		require.Equal(t, shortcut, strokes[0].String())
	}
}
