package macos

import (
	"context"
	"log/slog"
	"os"
	"time"

	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/subprocess"
)

const programTimeout = 10 * time.Second

var (
	copyComputerName = native.DeclareFunction[func(store native.ID, encoding *uint32) native.ID](native.SystemConfiguration, "SCDynamicStoreCopyComputerName")
	copySessionState = native.DeclareFunction[func() native.ID](native.CoreGraphics, "CGSessionCopyCurrentDictionary")
)

// ReadComputerName returns the name in Sharing settings, or the host name if there is none.
func ReadComputerName() (string, error) {
	name, _ := native.ReadInPool(func() string { return native.ReadString(native.Autorelease(copyComputerName(0, nil))) })
	if name == "" {
		return os.Hostname()
	}
	return name, nil
}

// ReadOSVersion asks another process, because macOS can report a compatibility version to a program
// that records an older SDK, as Go programs do.
func ReadOSVersion() (string, error) {
	ctx, cancel := context.WithTimeout(context.Background(), programTimeout)
	defer cancel()
	version, err := subprocess.Run(ctx, "/usr/bin/sw_vers", "-productVersion")
	return "macOS " + version, err
}

// IsScreenLocked is also true while another user has the console, and if the state cannot be read.
func IsScreenLocked() bool {
	isUnlocked, err := native.ReadInPool(func() bool {
		session := native.Autorelease(copySessionState())
		readFlag := func(key string) bool {
			return native.ReadInteger(native.GetDictionaryValue(session, native.CreateString(key)), 0) != 0
		}
		return readFlag("kCGSSessionOnConsoleKey") && !readFlag("CGSSessionScreenIsLocked")
	})
	if err != nil {
		slog.Warn("screen lock not read", "error", err)
	}
	return !isUnlocked
}

func runOpen(ctx context.Context, arguments ...string) error {
	ctx, cancel := context.WithTimeout(ctx, programTimeout)
	defer cancel()
	_, err := subprocess.Run(ctx, "/usr/bin/open", arguments...)
	return err
}

// callBlocking runs call on w, inside an autorelease pool.
func callBlocking[T any](ctx context.Context, w worker, call func() (T, error)) (T, error) {
	return runOnWorker(ctx, w, func() (value T, err error) {
		err = native.RunInPool(func() (err error) {
			value, err = call()
			return err
		})
		return value, err
	})
}
