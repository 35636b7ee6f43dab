package x11

import (
	"context"
	"slices"
	"time"

	"github.com/jezek/xgb/xproto"
)

const (
	// focusGapTimeout covers the moment without an active window while the focus moves between two.
	focusGapTimeout = 100 * time.Millisecond
	// activationSourcePager marks a request as the user's own, which focus-stealing prevention admits.
	activationSourcePager = 2
)

// Window is a top-level window. Class names its application.
type Window struct {
	ID    xproto.Window
	Class string
}

// WatchActiveClass calls onChange with the class of the active window, or "" if there is none, and
// then after each change. It blocks until ctx ends or the X server disconnects.
func (d *Display) WatchActiveClass(ctx context.Context, onChange func(class string)) error {
	for {
		var focusGap <-chan time.Time
		if window := d.readActiveWindow(); window != xproto.WindowNone {
			onChange(d.readClass(window))
		} else {
			focusGap = time.After(focusGapTimeout)
		}
		for isChanged := false; !isChanged; {
			select {
			case <-d.activeWindowChanges:
				isChanged = true
			case <-focusGap:
				onChange("")
			case <-d.disconnected:
				return errDisconnected
			case <-ctx.Done():
				return nil
			}
		}
	}
}

func (d *Display) readActiveWindow() xproto.Window {
	if words := d.readWords(d.screen.Root, atomActiveWindow); len(words) > 0 {
		return xproto.Window(words[0])
	}
	return xproto.WindowNone
}

// ListWindows returns the windows that the window manager manages, topmost first.
func (d *Display) ListWindows() []Window {
	var windows []Window
	for _, id := range slices.Backward(d.readWords(d.screen.Root, atomClientList)) {
		windows = append(windows, Window{ID: xproto.Window(id), Class: d.readClass(xproto.Window(id))})
	}
	return windows
}

// ActivateWindow asks the window manager to raise and focus window.
func (d *Display) ActivateWindow(window Window) error {
	message := xproto.ClientMessageEvent{
		Format: 32,
		Window: window.ID,
		Type:   d.atoms[atomActiveWindow],
		Data:   xproto.ClientMessageDataUnionData32New([]uint32{activationSourcePager, xproto.TimeCurrentTime, 0, 0, 0}),
	}
	const eventMask = xproto.EventMaskSubstructureRedirect | xproto.EventMaskSubstructureNotify
	return xproto.SendEventChecked(d.connection, false, d.screen.Root, eventMask, string(message.Bytes())).Check()
}
