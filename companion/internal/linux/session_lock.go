package linux

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/godbus/dbus/v5"
)

const (
	logindName          = "org.freedesktop.login1"
	logindPath          = "/org/freedesktop/login1"
	sessionInterface    = logindName + ".Session"
	propertiesInterface = "org.freedesktop.DBus.Properties"
	logindTimeout       = 2 * time.Second
)

// SessionLock follows the LockedHint that desktop environments set on their logind session.
type SessionLock struct {
	isLocked atomic.Bool
}

// IsLocked returns the latest hint, which is false until Connect has succeeded.
func (l *SessionLock) IsLocked() bool {
	return l.isLocked.Load()
}

// Connect reads the hint from the system bus, and follows it until ctx ends.
func (l *SessionLock) Connect(ctx context.Context) error {
	bus, err := dbus.ConnectSystemBus(dbus.WithContext(ctx))
	if err != nil {
		return fmt.Errorf("connect to the system bus: %w", err)
	}
	if err := l.subscribeToSession(ctx, bus); err != nil {
		bus.Close()
		return fmt.Errorf("read the logind session: %w", err)
	}
	return nil
}

func (l *SessionLock) subscribeToSession(ctx context.Context, bus *dbus.Conn) error {
	var sessionPath dbus.ObjectPath
	if err := callMethod(ctx, bus.Object(logindName, logindPath), logindName+".Manager.GetSession", &sessionPath, "auto"); err != nil {
		return err
	}
	if err := bus.AddMatchSignal(dbus.WithMatchObjectPath(sessionPath), dbus.WithMatchInterface(propertiesInterface)); err != nil {
		return err
	}
	changes := make(chan *dbus.Signal, 1)
	bus.Signal(changes)
	session := bus.Object(logindName, sessionPath)
	if err := l.readHint(ctx, session); err != nil {
		return err
	}
	go func() {
		for range changes {
			if err := l.readHint(ctx, session); err != nil {
				slog.Warn("lock state not read", "error", err)
			}
		}
	}()
	return nil
}

func (l *SessionLock) readHint(ctx context.Context, session dbus.BusObject) error {
	var isLocked bool
	if err := callMethod(ctx, session, propertiesInterface+".Get", &isLocked, sessionInterface, "LockedHint"); err != nil {
		return err
	}
	l.isLocked.Store(isLocked)
	return nil
}

func callMethod(ctx context.Context, object dbus.BusObject, method string, result any, arguments ...any) error {
	ctx, cancel := context.WithTimeout(ctx, logindTimeout)
	defer cancel()
	return object.CallWithContext(ctx, method, 0, arguments...).Store(result)
}
