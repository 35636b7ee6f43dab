package apps

import (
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

// Focuser makes sure that input reaches the app that it is meant for.
type Focuser struct {
	Driver      Driver
	GetFrontApp func() App
}

// FocusTarget returns nil once an app of target is in front. It never starts an app.
func (f Focuser) FocusTarget(ctx context.Context, target protocol.Target) error {
	isTarget := func(app App) bool {
		return slices.ContainsFunc(target.BundleIDs, func(pattern string) bool { return MatchBundleID(pattern, app.BundleID) })
	}
	if isTarget(f.GetFrontApp()) {
		return nil
	}
	if !target.Activate {
		return f.newWrongAppError(target)
	}
	runningApps, err := f.Driver.ListRunningApps(ctx)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(runningApps, isTarget)
	if index < 0 {
		return protocol.Errorf(protocol.CodeNotRunning, "%s", f.findName(ctx, target, isTarget))
	}
	if err := f.Driver.ActivateApp(ctx, runningApps[index].BundleID); err != nil {
		return err
	}
	for timeout := time.After(activationTimeout); !isTarget(f.GetFrontApp()); {
		select {
		case <-time.After(activationPollInterval):
		case <-timeout:
			return f.newWrongAppError(target)
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	return nil
}

// findName returns the name of the target's app, or its bundle id if it is not installed.
func (f Focuser) findName(ctx context.Context, target protocol.Target, isTarget func(App) bool) string {
	installedApps, err := f.Driver.ListInstalledApps(ctx)
	if index := slices.IndexFunc(installedApps, isTarget); err == nil && index >= 0 {
		return installedApps[index].Name
	}
	return strings.TrimRight(target.BundleIDs[0], ".*")
}

func (f Focuser) newWrongAppError(target protocol.Target) error {
	return protocol.Errorf(protocol.CodeWrongApp, "front app is %q, expected one of %q", f.GetFrontApp().BundleID, target.BundleIDs)
}
