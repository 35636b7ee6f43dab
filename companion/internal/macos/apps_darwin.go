package macos

import (
	"context"
	"os"
	"path/filepath"
	"strings"
	"time"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
)

const (
	activationPolicyRegular = 0
	finderPath              = "/System/Library/CoreServices/Finder.app"
	maxBundleDepth          = 3
)

var (
	workspaceClass = native.DeclareClass(native.AppKit, "NSWorkspace")
	getWorkspace   = native.DeclareClassMethod[func() native.ID](workspaceClass, "sharedWorkspace")
	getFrontApp    = native.DeclareMethod[func(native.ID) native.ID](workspaceClass, "frontmostApplication")
	getRunningApps = native.DeclareMethod[func(native.ID) native.ID](workspaceClass, "runningApplications")
	findAppURL     = native.DeclareMethod[func(workspace, bundleID native.ID) native.ID](workspaceClass, "URLForApplicationWithBundleIdentifier:")
	getURLPath     = native.DeclareMethod[func(native.ID) native.ID](native.DeclareClass(native.Foundation, "NSURL"), "path")

	runningAppClass     = native.DeclareClass(native.AppKit, "NSRunningApplication")
	getAppBundleID      = native.DeclareMethod[func(native.ID) native.ID](runningAppClass, "bundleIdentifier")
	getAppName          = native.DeclareMethod[func(native.ID) native.ID](runningAppClass, "localizedName")
	getProcessID        = native.DeclareMethod[func(native.ID) int32](runningAppClass, "processIdentifier")
	getActivationPolicy = native.DeclareMethod[func(native.ID) int](runningAppClass, "activationPolicy")

	bundleClass = native.DeclareClass(native.Foundation, "NSBundle")
	openBundle  = native.DeclareClassMethod[func(path native.ID) native.ID](bundleClass, "bundleWithPath:")
	getBundleID = native.DeclareMethod[func(native.ID) native.ID](bundleClass, "bundleIdentifier")

	fileManagerClass = native.DeclareClass(native.Foundation, "NSFileManager")
	getFileManager   = native.DeclareClassMethod[func() native.ID](fileManagerClass, "defaultManager")
	getDisplayName   = native.DeclareMethod[func(manager, path native.ID) native.ID](fileManagerClass, "displayNameAtPath:")
)

// scanWorker exists because an applications directory can link to an unreachable network volume.
var scanWorker = newWorker(15 * time.Second)

// Apps implements apps.Driver and apps.FrontAppSource. The workspace's lists are caches that only the
// main run loop updates, so RunApplication must be running.
type Apps struct{}

// ListInstalledApps scans directories, because Spotlight can be turned off.
func (Apps) ListInstalledApps(ctx context.Context) ([]apps.App, error) {
	homeDirectory, err := os.UserHomeDir()
	if err != nil {
		return nil, err
	}
	return callBlocking(ctx, scanWorker, func() (installed []apps.App, err error) {
		paths := []string{finderPath}
		for _, parent := range []string{"/", "/System", homeDirectory} {
			paths = append(paths, findAppBundles(filepath.Join(parent, "Applications"), maxBundleDepth)...)
		}
		for _, path := range paths {
			if bundleID := native.ReadString(getBundleID(openBundle(native.CreateString(path)))); bundleID != "" {
				installed = append(installed, apps.App{BundleID: bundleID, Name: readBundleName(path)})
			}
		}
		return installed, nil
	})
}

// ListRunningApps implements apps.Driver.
func (Apps) ListRunningApps(context.Context) ([]apps.App, error) {
	return native.ReadInPool(func() (running []apps.App) {
		for _, app := range native.ReadArray(getRunningApps(getWorkspace())) {
			if getAppBundleID(app) != 0 && hasDockIcon(app) {
				running = append(running, describeApp(app))
			}
		}
		return running
	})
}

// LaunchApp implements apps.Driver.
func (Apps) LaunchApp(ctx context.Context, bundleID string) error {
	return runOpen(ctx, "-b", bundleID)
}

// ActivateApp uses Accessibility, because macOS 14 can ignore an AppKit request from a background app,
// and "open" makes some apps open a new window.
func (a Apps) ActivateApp(ctx context.Context, bundleID string) error {
	return native.RunInPool(func() error {
		app, err := requireRunningApp(bundleID)
		if err != nil {
			return err
		}
		if setAttribute(createAppElement(app), native.CreateString("AXFrontmost"), native.CreateBool(true)) != axSuccess {
			return a.LaunchApp(ctx, bundleID)
		}
		return nil
	})
}

// OpenURL implements apps.Driver.
func (Apps) OpenURL(ctx context.Context, address string) error {
	return runOpen(ctx, address)
}

// hasDockIcon takes a round trip to Launch Services.
func hasDockIcon(app native.ID) bool {
	return getActivationPolicy(app) == activationPolicyRegular
}

// findRunningApp returns an NSRunningApplication, or 0. It prefers the front app, because several
// processes can share a bundle id.
func findRunningApp(bundleID string) native.ID {
	isMatch := func(app native.ID) bool { return apps.MatchBundleID(bundleID, native.ReadString(getAppBundleID(app))) }
	if frontApp := getFrontApp(getWorkspace()); frontApp != 0 && isMatch(frontApp) {
		return frontApp
	}
	for _, app := range native.ReadArray(getRunningApps(getWorkspace())) {
		if isMatch(app) && hasDockIcon(app) {
			return app
		}
	}
	return 0
}

// requireRunningApp returns CodeNotRunning with the app's display name.
func requireRunningApp(bundleID string) (native.ID, error) {
	if app := findRunningApp(bundleID); app != 0 {
		return app, nil
	}
	name := bundleID
	if path := findBundlePath(bundleID); path != "" {
		name = readBundleName(path)
	}
	return 0, protocol.Errorf(protocol.CodeNotRunning, "%s", name)
}

func describeApp(app native.ID) apps.App {
	return apps.App{BundleID: native.ReadString(getAppBundleID(app)), Name: native.ReadString(getAppName(app))}
}

// findBundlePath returns "" for an app that is not installed.
func findBundlePath(bundleID string) string {
	return native.ReadString(getURLPath(findAppURL(getWorkspace(), native.CreateString(bundleID))))
}

func readBundleName(path string) string {
	return strings.TrimSuffix(native.ReadString(getDisplayName(getFileManager(), native.CreateString(path))), ".app")
}
