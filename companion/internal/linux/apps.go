package linux

import (
	"cmp"
	"context"
	"fmt"
	"os/exec"
	"syscall"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/x11"
)

// Apps is an apps.Driver and an apps.FrontAppSource. An app is running while it has a window.
type Apps struct {
	Display *x11.Display
}

// WatchFrontApp implements apps.FrontAppSource.
func (a Apps) WatchFrontApp(ctx context.Context, onChange func(apps.App)) error {
	return a.Display.WatchActiveClass(ctx, func(class string) { onChange(identifyApp(class)) })
}

// ReadAppIcon implements apps.FrontAppSource.
func (a Apps) ReadAppIcon(bundleID string) ([]byte, error) {
	window, err := a.findWindow(bundleID)
	if err != nil {
		return nil, err
	}
	return a.Display.ReadWindowIcon(window)
}

// ListInstalledApps implements apps.Driver.
func (a Apps) ListInstalledApps(context.Context) (installedApps []apps.App, err error) {
	for _, entry := range listDesktopEntries() {
		installedApps = append(installedApps, entry.app)
	}
	return installedApps, nil
}

// ListRunningApps implements apps.Driver.
func (a Apps) ListRunningApps(context.Context) (runningApps []apps.App, err error) {
	for _, window := range a.Display.ListWindows() {
		runningApps = append(runningApps, identifyApp(window.Class))
	}
	return runningApps, nil
}

// ActivateApp implements apps.Driver.
func (a Apps) ActivateApp(_ context.Context, bundleID string) error {
	window, err := a.findWindow(bundleID)
	if err != nil {
		return err
	}
	return a.Display.ActivateWindow(window)
}

// LaunchApp implements apps.Driver.
func (a Apps) LaunchApp(ctx context.Context, bundleID string) error {
	if window, err := a.findWindow(bundleID); err == nil {
		return a.Display.ActivateWindow(window)
	}
	for _, entry := range listDesktopEntries() {
		if entry.app.BundleID == bundleID {
			return runGIO(ctx, "launch", entry.path)
		}
	}
	return protocol.Errorf(protocol.CodeNotFound, "%s", bundleID)
}

// OpenURL implements apps.Driver.
func (a Apps) OpenURL(ctx context.Context, address string) error {
	return runGIO(ctx, "open", address)
}

func (a Apps) findWindow(bundleID string) (x11.Window, error) {
	for _, window := range a.Display.ListWindows() {
		if identifyApp(window.Class).BundleID == bundleID {
			return window, nil
		}
	}
	return x11.Window{}, protocol.Errorf(protocol.CodeNotRunning, "%s", bundleID)
}

// runGIO starts an app through GLib's launcher, which exits once the app has started. The app inherits
// no pipe and no terminal, so that it outlives the companion.
func runGIO(ctx context.Context, subcommand, argument string) error {
	command := exec.CommandContext(ctx, "gio", subcommand, argument)
	command.SysProcAttr = &syscall.SysProcAttr{Setsid: true}
	if err := command.Run(); err != nil {
		return fmt.Errorf("gio %s %s: %w", subcommand, argument, cmp.Or(ctx.Err(), err))
	}
	return nil
}
