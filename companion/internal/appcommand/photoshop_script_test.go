package appcommand

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
	"maccontrolpad/companion/internal/subprocess"
)

// nodeDriver runs the real script in Node. That tests the script's logic, not Photoshop's identifiers.
type nodeDriver struct {
	*photoshopFixture
}

func (nodeDriver) RunScript(ctx context.Context, source string, arguments []string) (string, error) {
	return subprocess.Run(ctx, "node", append([]string{"testdata/fake_photoshop.js", source}, arguments...)...)
}

func newScriptFixture() *photoshopFixture {
	f := newPhotoshopFixture()
	f.photoshop.driver = nodeDriver{f}
	return f
}

func TestScriptChangesOneBrushValueAndKeepsTheOthers(t *testing.T) {
	for _, command := range []string{"brushSize", "brushHardness", "brushFlow"} {
		f := newScriptFixture()
		expected := state.Values{"photoshop.brushSize": 30, "photoshop.brushHardness": 50, "photoshop.brushFlow": 40}
		expected["photoshop."+command] = 7

		require.NoError(t, f.photoshop.setValue(t.Context(), payload{appPhotoshop, command}, 7))

		require.Equal(t, expected, f.published)
	}
}

func TestScriptAddsADeltaWithinTheRange(t *testing.T) {
	for delta, expected := range map[int]int{-5: 35, 200: 100} {
		f := newScriptFixture()

		require.NoError(t, f.photoshop.adjustValue(t.Context(), payload{appPhotoshop, "brushFlow"}, delta))

		require.Equal(t, expected, f.published["photoshop.brushFlow"])
	}
}

func TestScriptNamesAValueThatTheToolLacks(t *testing.T) {
	err := newScriptFixture().photoshop.setValue(t.Context(), payload{appPhotoshop, "brushOpacity"}, 7)

	require.Equal(t, &protocol.Error{Code: protocol.CodeNotFound, Detail: "Brush opacity"}, err)
}

func TestScriptNamesAMissingDocument(t *testing.T) {
	err := newScriptFixture().photoshop.runCommand(t.Context(), payload{appPhotoshop, "newLayer"})

	require.Equal(t, &protocol.Error{Code: protocol.CodeNotFound, Detail: "Document"}, err)
}
