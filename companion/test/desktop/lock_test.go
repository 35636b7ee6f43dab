//go:build desktop && linux

package desktop

import (
	"testing"

	"github.com/godbus/dbus/v5"
	"github.com/godbus/dbus/v5/prop"
	"github.com/jezek/xgb/xproto"
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

const (
	sessionPath      = "/org/freedesktop/login1/session/_31"
	sessionInterface = "org.freedesktop.login1.Session"
)

// startFakeLogind serves a locked session on the desktop's own system bus.
func (d *desktop) startFakeLogind() *prop.Properties {
	address := d.startProgram("dbus-daemon", "--session", "--print-address", "--address", "unix:path="+d.getPath("system-bus")).waitForLine(d.t, "")
	bus, err := dbus.Connect(address, dbus.WithContext(d.t.Context()))
	require.NoError(d.t, err)
	methods := map[string]any{"GetSession": func(string) (dbus.ObjectPath, *dbus.Error) { return sessionPath, nil }}
	require.NoError(d.t, bus.ExportMethodTable(methods, "/org/freedesktop/login1", "org.freedesktop.login1.Manager"))
	properties, err := prop.Export(bus, sessionPath, prop.Map{sessionInterface: {"LockedHint": {Value: true, Emit: prop.EmitTrue}}})
	require.NoError(d.t, err)
	_, err = bus.RequestName("org.freedesktop.login1", dbus.NameFlagDoNotQueue)
	require.NoError(d.t, err)
	return properties
}

func waitUntilKeyAnswers(t *testing.T, deck *linktest.Deck, expected protocol.ErrorCode) {
	t.Helper()
	require.Eventually(t, func() bool { return deck.RunAction("shortcut", `{"keys":"a"}`).Error == expected }, timeout, pollInterval)
}

func TestKeysAreRefusedWhileTheSessionIsLocked(t *testing.T) {
	t.Parallel()
	d := startDesktop(t)
	session := d.startFakeLogind()
	deck := d.startCompanion(loopbackAddress).connectDeck(t)
	require.Equal(t, protocol.CodeLocked, deck.RunAction("shortcut", `{"keys":"a"}`).Error)
	session.SetMust(sessionInterface, "LockedHint", false)
	waitUntilKeyAnswers(t, deck, "")
}

func TestKeysAreRefusedWhileALockerIsVisible(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	locker := d.createWindow("i3lock")
	xproto.ChangeWindowAttributes(locker.connection, locker.id, xproto.CwOverrideRedirect, []uint32{1})
	xproto.MapWindow(locker.connection, locker.id)
	waitUntilKeyAnswers(t, deck, protocol.CodeLocked)
	locker.connection.Close()
	waitUntilKeyAnswers(t, deck, "")
}
