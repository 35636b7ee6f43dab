package accessibilitytest

import (
	"context"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/protocol"
)

// Driver is an accessibility.Driver on which only App is running.
type Driver struct {
	App      accessibility.App
	IsDenied bool
	// PromptCount is the number of calls that could have prompted the user.
	PromptCount int
}

// RequirePermission implements accessibility.Driver.
func (d *Driver) RequirePermission() error {
	if !d.IsDenied {
		return nil
	}
	d.PromptCount++
	return protocol.NewPermissionError(protocol.PermissionAccessibility)
}

// InspectApp implements accessibility.Driver.
func (d *Driver) InspectApp(ctx context.Context, bundleID string, inspect func(accessibility.App) error) error {
	switch {
	case ctx.Err() != nil:
		return ctx.Err()
	case !apps.MatchBundleID(bundleID, d.App.BundleID):
		return protocol.Errorf(protocol.CodeNotRunning, "%s", bundleID)
	case d.IsDenied:
		return protocol.NewPermissionError(protocol.PermissionAccessibility)
	default:
		return inspect(d.App)
	}
}
