package keyboard_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/inputtest"
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

var errPostFailed = errors.New("post failed")

// faultyDriver fails one transition of one key.
type faultyDriver struct {
	inputtest.Recorder
	failingKey    string
	isFailingDown bool
	lastEvent     keyboard.Event
}

func (d *faultyDriver) PostKey(event keyboard.Event) error {
	if event.Key.Name == d.failingKey && event.IsDown == d.isFailingDown {
		return errPostFailed
	}
	d.lastEvent = event
	return d.Recorder.PostKey(event)
}

type shiftedDigitDriver struct{ inputtest.Recorder }

func (*shiftedDigitDriver) ReadLayout() (keyboard.Layout, error) {
	return keyboard.Layout{Base: keyboard.Keymap{'1': {Code: 0x12, Modifiers: keyboard.Shift}}}, nil
}

func createKeyboard() (*keyboard.Keyboard, *inputtest.Recorder) {
	recorder := &inputtest.Recorder{}
	return keyboard.New(recorder), recorder
}

func TestChordPostsEachStrokeInsideItsModifiers(t *testing.T) {
	keys, recorder := createKeyboard()
	require.NoError(t, keys.TapShortcut("shift+cmd+k s"))
	require.Equal(t, []string{"+shift", "+cmd", "+k", "-k", "-cmd", "-shift", "+s", "-s"}, recorder.TakeEvents())
}

func TestFailedKeyDownLeavesNoModifierOnTheNextKey(t *testing.T) {
	driver := &faultyDriver{failingKey: "t", isFailingDown: true}
	keys := keyboard.New(driver)
	require.ErrorIs(t, keys.TapShortcut("shift+cmd+t"), errPostFailed)
	require.NoError(t, keys.TapShortcut("a"))
	require.Equal(t, []string{"+shift", "+cmd", "-cmd", "-shift", "+a", "-a"}, driver.TakeEvents())
	require.Zero(t, driver.lastEvent.Modifiers)
}

func TestFailedKeyUpStillReleasesTheModifiers(t *testing.T) {
	driver := &faultyDriver{failingKey: "t"}
	require.ErrorIs(t, keyboard.New(driver).TapShortcut("shift+cmd+t"), errPostFailed)
	require.Equal(t, []string{"+shift", "+cmd", "+t", "-cmd", "-shift"}, driver.TakeEvents())
}

func TestShortcutKeepsAModifierThatAnotherFingerHolds(t *testing.T) {
	keys, recorder := createKeyboard()
	_, err := keys.HoldShortcut("shift")
	require.NoError(t, err)
	require.NoError(t, keys.TapShortcut("shift+right"))
	require.Equal(t, []string{"+shift", "+right", "-right"}, recorder.TakeEvents())
}

func TestSecondReleaseDoesNothing(t *testing.T) {
	keys, recorder := createKeyboard()
	release, err := keys.HoldShortcut("space")
	require.NoError(t, errors.Join(err, release(), release()))
	require.Equal(t, []string{"+space", "-space"}, recorder.TakeEvents())
}

func TestCharacterOnAShiftedPositionAddsShift(t *testing.T) {
	driver := &shiftedDigitDriver{}
	require.NoError(t, keyboard.New(driver).TapShortcut("cmd+1"))
	require.Equal(t, []string{"+shift", "+cmd", "+1", "-1", "-cmd", "-shift"}, driver.TakeEvents())
}

func TestChordWithAMissingCharacterPostsNothing(t *testing.T) {
	keys, recorder := createKeyboard()
	require.Equal(t, protocol.Errorf(protocol.CodeNotFound, "ж"), keys.TapShortcut("cmd+k cmd+ж"))
	require.Empty(t, recorder.TakeEvents())
}
