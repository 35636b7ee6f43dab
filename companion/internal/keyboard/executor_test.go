package keyboard_test

import (
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/inputtest"
	"maccontrolpad/companion/internal/keyboard"
)

// slowDriver takes 60 ms for each keystroke.
type slowDriver struct{ inputtest.Recorder }

func (d *slowDriver) ReadLayout() (keyboard.Layout, error) {
	time.Sleep(60 * time.Millisecond)
	return d.Recorder.ReadLayout()
}

func TestKnobTapsTheShortcutOfItsDirectionForEachStep(t *testing.T) {
	keys, recorder := createKeyboard()
	deck := inputtest.ConnectDeck(t, keys.RegisterActions)
	deck.TryAction("shortcut", `{"decrease":"[","increase":"]"}`, `"delta":2`)
	deck.TryAction("shortcut", `{"decrease":"[","increase":"]"}`, `"delta":-1`)
	require.Equal(t, []string{"+]", "-]", "+]", "-]", "+[", "-["}, recorder.TakeEvents())
}

func TestPadTapsTheShortcutsOfBothAxes(t *testing.T) {
	keys, recorder := createKeyboard()
	deck := inputtest.ConnectDeck(t, keys.RegisterActions)
	deck.TryAction("shortcut", `{"left":"h","down":"j","up":"k","right":"l"}`, `"dx":1,"dy":-1`)
	require.Equal(t, []string{"+l", "-l", "+k", "-k"}, recorder.TakeEvents())
}

func TestKeystrokesOfALargeDeltaEndAfter250Milliseconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		driver := &slowDriver{}
		deck := inputtest.ConnectDeck(t, keyboard.New(driver).RegisterActions)
		deck.Send(`{"t":"bind","controls":[{"id":"size","action":{"kind":"shortcut","payload":{"increase":"]"}}}]}`)
		deck.Send(`{"t":"knob","controlId":"size","delta":200}`)
		time.Sleep(time.Second)
		require.Equal(t, slices.Repeat([]string{"+]", "-]"}, 5), driver.TakeEvents())
	})
}
