package label

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestIsEqualIgnoresHowTextWasTyped(t *testing.T) {
	for typed, displayed := range map[string]string{
		"EXPORT...":    "Export…",
		"  save   as ": "Save\u00a0As",
		"don't save":   "Don’t Save",
		`open "a"`:     "Open “A”",
		"Cafe\u0301":   "Café",
		"ملف":          "\u200fملف",
	} {
		require.True(t, IsEqual(typed, displayed), typed)
	}
}

func TestIsEqualDistinguishesAccents(t *testing.T) {
	require.False(t, IsEqual("schon", "schön"))
}
