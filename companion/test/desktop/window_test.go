//go:build desktop && linux

package desktop

import (
	"encoding/binary"
	"slices"
	"time"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/stretchr/testify/require"
)

// The keycodes of positions, named as on a US keyboard.
const (
	keycode1, keycode5, keycodeQ, keycodeW, keycodeA, keycodeV = 10, 14, 24, 25, 38, 55

	keycodeControl, keycodeShift, keycodeAlt, keycodeLevel3 = 37, 50, 64, 92
)

var modifierKeycodes = []xproto.Keycode{keycodeControl, keycodeShift, keycodeAlt, keycodeLevel3}

// keyPress is the key-down of a key that is not a modifier.
type keyPress struct {
	keycode      xproto.Keycode
	modifierMask uint16
	receivedAt   time.Time
}

// window is an app with a red icon that records its input.
type window struct {
	*desktop
	connection    *xgb.Conn
	id            xproto.Window
	keyPresses    chan keyPress
	buttonPresses chan xproto.Button
}

// openWindow returns once a window that fills the screen has the focus.
func (d *desktop) openWindow(class string) *window {
	w := d.createWindow(class)
	xproto.MapWindow(w.connection, w.id)
	go w.recordEvents()
	require.Eventually(d.t, w.hasFocus, timeout, pollInterval)
	return w
}

func (d *desktop) createWindow(class string) *window {
	connection, err := xgb.NewConnDisplay(d.display)
	require.NoError(d.t, err)
	id, err := xproto.NewWindowId(connection)
	require.NoError(d.t, err)
	w := &window{desktop: d, connection: connection, id: id, keyPresses: make(chan keyPress, 20_000), buttonPresses: make(chan xproto.Button, 100)}
	screen := xproto.Setup(connection).DefaultScreen(connection)
	xproto.CreateWindow(connection, 0, id, screen.Root, 0, 0, screen.WidthInPixels, screen.HeightInPixels, 0,
		xproto.WindowClassInputOutput, 0, xproto.CwEventMask, []uint32{xproto.EventMaskKeyPress | xproto.EventMaskButtonPress})
	w.setProperty("WM_CLASS", xproto.AtomString, 8, []byte(class+"\x00"+class+"\x00"))
	icon, err := binary.Append(nil, binary.LittleEndian, []uint32{1, 1, 0xffff0000})
	require.NoError(d.t, err)
	w.setProperty("_NET_WM_ICON", xproto.AtomCardinal, 32, icon)
	return w
}

func (w *window) setProperty(name string, valueType xproto.Atom, bitCount byte, value []byte) {
	atom, err := xproto.InternAtom(w.connection, false, uint16(len(name)), name).Reply()
	require.NoError(w.t, err)
	xproto.ChangeProperty(w.connection, xproto.PropModeReplace, w.id, atom.Atom, valueType, bitCount, uint32(len(value)*8/int(bitCount)), value)
}

func (w *window) hasFocus() bool {
	reply, err := xproto.GetInputFocus(w.connection).Reply()
	return err == nil && reply.Focus == w.id
}

func (w *window) recordEvents() {
	for {
		switch event, _ := w.connection.WaitForEvent(); event := event.(type) {
		case nil:
			return
		case xproto.KeyPressEvent:
			if !slices.Contains(modifierKeycodes, event.Detail) {
				w.keyPresses <- keyPress{keycode: event.Detail, modifierMask: event.State & 0xff, receivedAt: time.Now()}
			}
		case xproto.ButtonPressEvent:
			w.buttonPresses <- event.Detail
		}
	}
}

func (w *window) requireKeyPress(keycode xproto.Keycode, modifierMask uint16) {
	w.t.Helper()
	actual := receiveValue(w.t, w.keyPresses)
	require.Equal(w.t, keyPress{keycode, modifierMask, actual.receivedAt}, actual)
}

func (w *window) readPointer() *xproto.QueryPointerReply {
	reply, err := xproto.QueryPointer(w.connection, w.id).Reply()
	require.NoError(w.t, err)
	return reply
}

func (w *window) readKeysym(keycode xproto.Keycode) xproto.Keysym {
	reply, err := xproto.GetKeyboardMapping(w.connection, keycode, 1).Reply()
	require.NoError(w.t, err)
	return reply.Keysyms[0]
}
