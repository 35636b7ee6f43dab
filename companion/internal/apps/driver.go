package apps

import "context"

// Driver is the operating system's access to applications. Any goroutine may call it. Each bundleID
// that it receives is one that it has listed.
type Driver interface {
	// ListInstalledApps and ListRunningApps may return duplicates, in any order.
	ListInstalledApps(ctx context.Context) ([]App, error)
	ListRunningApps(ctx context.Context) ([]App, error)
	// LaunchApp starts an app, or brings it forward if it is running.
	LaunchApp(ctx context.Context, bundleID string) error
	// ActivateApp asks a running app to come forward. It need not wait until the app is in front.
	ActivateApp(ctx context.Context, bundleID string) error
	// OpenURL opens a validated HTTP or HTTPS address in the default browser.
	OpenURL(ctx context.Context, address string) error
}
