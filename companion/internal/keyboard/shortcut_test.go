package keyboard_test

import (
	"encoding/json"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

func formatStrokes(strokes []keyboard.Stroke) string {
	var texts []string
	for _, stroke := range strokes {
		texts = append(texts, stroke.String())
	}
	return strings.Join(texts, " ")
}

func TestShortcutParsesToItsCanonicalForm(t *testing.T) {
	for shortcut, expected := range map[string]string{
		"shift+cmd+z":      "shift+cmd+z",
		" Cmd+SHIFT+Z ":    "shift+cmd+z",
		"cmd+k  cmd+s":     "cmd+k cmd+s",
		"cmd++":            "cmd++",
		"+":                "+",
		"alt+shift":        "alt+shift",
		"ctrl+É":           "ctrl+é",
		"ctrl+keypadenter": "ctrl+keypadenter",
	} {
		strokes, err := keyboard.ParseShortcut(shortcut)
		require.NoError(t, err)
		require.Equal(t, expected, formatStrokes(strokes))
	}
}

func TestMalformedShortcutNamesItsCause(t *testing.T) {
	for shortcut, expected := range map[string]string{
		"":          "stroke count must be between 1 and 4, received 0",
		"a b c d e": "stroke count must be between 1 and 4, received 5",
		"cmd+":      `unknown key ""`,
		"cmd+f21":   `unknown key "f21"`,
		"super+a":   `unknown key "super+a"`,
		"cmd+\x00":  `unknown key "\x00"`,
	} {
		_, err := keyboard.ParseShortcut(shortcut)
		require.ErrorContains(t, err, expected)
	}
}

func TestEveryBuiltInShortcutParses(t *testing.T) {
	paths, err := filepath.Glob("../../../assets/layouts/*.json")
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	for _, path := range paths {
		for _, shortcut := range readLayoutShortcuts(t, path) {
			_, err := keyboard.ParseShortcut(shortcut)
			require.NoError(t, err, path)
		}
	}
}

func readLayoutShortcuts(t *testing.T, path string) (shortcuts []string) {
	encoded, err := os.ReadFile(path)
	require.NoError(t, err)
	var layout struct {
		Controls []struct{ Action protocol.Action }
	}
	require.NoError(t, json.Unmarshal(encoded, &layout))
	require.NotEmpty(t, layout.Controls, path)
	for _, control := range layout.Controls {
		if control.Action.Kind == "shortcut" {
			payload, err := protocol.Decode[map[string]string](control.Action.Payload)
			require.NoError(t, err, path)
			shortcuts = slices.AppendSeq(shortcuts, maps.Values(payload))
		}
	}
	return shortcuts
}

func FuzzCanonicalFormParsesToTheSameStrokes(f *testing.F) {
	for _, seed := range []string{"shift+cmd+z", "cmd+k cmd+s", "cmd++", "ctrl+alt", "İ", "cmd+\xff", "f20\u00a0a"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, shortcut string) {
		expected, err := keyboard.ParseShortcut(shortcut)
		if err != nil {
			return
		}
		actual, err := keyboard.ParseShortcut(formatStrokes(expected))
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
