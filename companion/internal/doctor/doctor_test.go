package doctor

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

func TestFailedCheckIsListedAndCounted(t *testing.T) {
	var output strings.Builder

	err := WriteReport(&output, []Check{{Name: "Volume", Detail: "40"}, {Name: "NSMenu", Err: errors.New("class not found")}})

	require.EqualError(t, err, "1 of 2 checks failed")
	require.Equal(t, "RESULT  CHECK\nok      Volume: 40\nFAILED  NSMenu: class not found\n", output.String())
}

func TestMissingPermissionIsNotAFailure(t *testing.T) {
	var output strings.Builder

	err := WriteReport(&output, []Check{{Name: "Menus", Err: protocol.NewPermissionError(protocol.PermissionAccessibility)}})

	require.NoError(t, err)
	require.Contains(t, output.String(), "not allowed  Menus")
}
