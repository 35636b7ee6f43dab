package macos

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/automation"
	"maccontrolpad/companion/internal/protocol"
)

func TestShortcutNameKeepsItsOwnParentheses(t *testing.T) {
	actual := parseShortcutList("Resize (50%) (0A1B2C3D-0000-4000-8000-00000000000A)\n-Été (0A1B2C3D-0000-4000-8000-00000000000B)")

	require.Equal(t, []automation.Automation{
		{Name: "Resize (50%)", ID: "0A1B2C3D-0000-4000-8000-00000000000A"},
		{Name: "-Été", ID: "0A1B2C3D-0000-4000-8000-00000000000B"},
	}, actual)
}

func TestScriptErrorIsClassifiedByItsLastNumber(t *testing.T) {
	for message, expected := range map[string]protocol.ErrorCode{
		"execution error: Keine Berechtigung. (-1743)":     protocol.CodePermission,
		"execution error: Programm läuft nicht. (-600)":    protocol.CodeNotRunning,
		"execution error: Zeitüberschreitung. (-1712)":     protocol.CodeTimeout,
		"execution error: layer (-1743) is locked. (8800)": protocol.CodeFailed,
	} {
		require.Equal(t, expected, protocol.ClassifyError(classifyScriptError(errors.New(message), "Photoshop")), message)
	}
}

func TestTXTEntriesArePrefixedWithTheirByteLength(t *testing.T) {
	require.Equal(t, "\x04id=7\x07name=é", string(encodeTXTRecord([]string{"id=7", "name=é"})))
}

func TestFourCharacterCodeHasItsFirstCharacterInTheHighByte(t *testing.T) {
	require.Equal(t, uint32(0x766D7663), encodeFourCharacters("vmvc"))
}
