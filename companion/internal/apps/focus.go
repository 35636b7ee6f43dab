package apps

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

const (
	activationTimeout      = 2 * time.Second
	activationPollInterval = 5 * time.Millisecond
)

// FocusTarget returns nil once an app of target is in front. It never starts an app.
func (l Launcher) FocusTarget(ctx context.Context, target protocol.Target) error {
	if _, isInFront := findTargetApp(target, l.GetFrontApp()); isInFront {
		return nil
	}
	if target.Activate {
		if err := l.activateTarget(ctx, target); err != nil || l.waitUntilInFront(ctx, target, activationTimeout) {
			return err
		}
	}
	return cmp.Or(ctx.Err(), protocol.Errorf(protocol.CodeWrongApp, "front app is %q, expected one of %q", l.GetFrontApp().BundleID, target.BundleIDs))
}

func (l Launcher) activateTarget(ctx context.Context, target protocol.Target) error {
	runningApps, err := l.Driver.ListRunningApps(ctx)
	if err != nil {
		return err
	}
	if app, isRunning := findTargetApp(target, runningApps...); isRunning {
		return l.Driver.ActivateApp(ctx, app.BundleID)
	}
	installedApps, err := l.Driver.ListInstalledApps(ctx)
	if err != nil {
		return err
	}
	app, _ := findTargetApp(target, installedApps...)
	return protocol.Errorf(protocol.CodeNotRunning, "%s", cmp.Or(app.Name, strings.TrimRight(target.BundleIDs[0], ".*")))
}

func (l Launcher) waitUntilInFront(ctx context.Context, target protocol.Target, timeout time.Duration) (isInFront bool) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for {
		if _, isInFront := findTargetApp(target, l.GetFrontApp()); isInFront || ctx.Err() != nil {
			return isInFront
		}
		time.Sleep(activationPollInterval)
	}
}

func findTargetApp(target protocol.Target, candidates ...App) (app App, found bool) {
	for _, app := range candidates {
		if slices.ContainsFunc(target.BundleIDs, func(pattern string) bool { return MatchBundleID(pattern, app.BundleID) }) {
			return app, true
		}
	}
	return App{}, false
}
