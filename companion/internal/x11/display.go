// Package x11 drives an X11 desktop in process, through the XTEST and XKEYBOARD extensions.
package x11

import (
	"errors"
	"fmt"
	"log/slog"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
	"github.com/jezek/xgb/xtest"
)

var errDisconnected = errors.New("the X server closed the connection")

func init() {
	// xgb logs even a connection that needs no authority file. Real failures are returned as errors.
	xgb.Logger = slog.NewLogLogger(slog.Default().Handler(), slog.LevelDebug)
}

// Display is a connection to the X server that DISPLAY names.
type Display struct {
	connection *xgb.Conn
	screen     *xproto.ScreenInfo
	atoms      map[string]xproto.Atom
	xkb        xkbExtension

	lockers lockerSet
	// activeWindowChanges holds at most one signal.
	activeWindowChanges chan struct{}
	disconnected        chan struct{}
}

// Open connects to the X server.
func Open() (*Display, error) {
	connection, err := xgb.NewConn()
	if err != nil {
		return nil, fmt.Errorf("connect to the X server of DISPLAY: %w", err)
	}
	d := &Display{
		connection:          connection,
		screen:              xproto.Setup(connection).DefaultScreen(connection),
		activeWindowChanges: make(chan struct{}, 1),
		disconnected:        make(chan struct{}),
	}
	if err := d.initialize(); err != nil {
		connection.Close()
		return nil, err
	}
	go d.dispatchEvents()
	return d, nil
}

func (d *Display) initialize() (err error) {
	if err := xtest.Init(d.connection); err != nil {
		return err
	}
	if d.xkb, err = openXKB(d.connection); err != nil {
		return err
	}
	if d.atoms, err = internAtoms(d.connection); err != nil {
		return err
	}
	eventMask := []uint32{xproto.EventMaskPropertyChange | xproto.EventMaskSubstructureNotify}
	if err := xproto.ChangeWindowAttributesChecked(d.connection, d.screen.Root, xproto.CwEventMask, eventMask).Check(); err != nil {
		return err
	}
	return d.findLockers()
}

// Close disconnects after the server has processed every request, so that no key-up is lost.
func (d *Display) Close() {
	d.connection.Close()
	<-d.disconnected
}

func (d *Display) dispatchEvents() {
	defer close(d.disconnected)
	for {
		event, requestError := d.connection.WaitForEvent()
		switch event := event.(type) {
		case nil:
			if requestError == nil {
				return
			}
			slog.Warn("X request failed", "error", requestError)
		case xproto.MapNotifyEvent:
			if event.OverrideRedirect {
				d.checkLocker(event.Window)
			}
		case xproto.UnmapNotifyEvent:
			d.lockers.removeWindow(event.Window)
		case xproto.PropertyNotifyEvent:
			if event.Atom == d.atoms[atomActiveWindow] {
				d.signalActiveWindowChange()
			}
		}
	}
}

func (d *Display) signalActiveWindowChange() {
	select {
	case d.activeWindowChanges <- struct{}{}:
	default:
	}
}

// postInput writes one XTEST request. It waits for no answer, which would cost a round trip per key.
func (d *Display) postInput(eventType, detail byte, x, y int16) error {
	select {
	case <-d.disconnected:
		return errDisconnected
	default:
		xtest.FakeInput(d.connection, eventType, detail, xproto.TimeCurrentTime, xproto.WindowNone, x, y, 0)
		return nil
	}
}
