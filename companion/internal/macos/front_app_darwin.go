package macos

import (
	"context"
	"os"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/macos/native"
)

const activationSelector = "handleActivation:"

var (
	getActivationName     = native.DeclareConstant(native.AppKit, "NSWorkspaceDidActivateApplicationNotification")
	getNotificationAppKey = native.DeclareConstant(native.AppKit, "NSWorkspaceApplicationKey")
	getMenuBarOwner       = native.DeclareMethod[func(native.ID) native.ID](workspaceClass, "menuBarOwningApplication")
	getNotificationCenter = native.DeclareMethod[func(native.ID) native.ID](workspaceClass, "notificationCenter")
	getUserInfo           = native.DeclareMethod[func(native.ID) native.ID](native.DeclareClass(native.Foundation, "NSNotification"), "userInfo")

	addObserver = native.DeclareMethod[func(
		center, observer native.ID, selector native.Selector, name, sender native.ID,
	)](native.DeclareClass(native.Foundation, "NSNotificationCenter"), "addObserver:selector:name:object:")
)

// WatchFrontApp implements apps.FrontAppSource. A process can call it once.
func (Apps) WatchFrontApp(ctx context.Context, onChange func(apps.App)) error {
	// onChange writes to sockets, so it runs here and not on the main thread.
	latestApp := make(chan apps.App, 1)
	if err := native.RunOnMainThread(ctx, func() error { return observeActivations(latestApp) }); err != nil {
		return err
	}
	for {
		select {
		case app := <-latestApp:
			onChange(app)
		case <-ctx.Done():
			return nil
		}
	}
}

// observeActivations runs on the main thread, which is then the only sender on latestApp.
func observeActivations(latestApp chan apps.App) error {
	reportApp := func(app native.ID) {
		if app == 0 || int(getProcessID(app)) == os.Getpid() {
			return
		}
		select {
		case <-latestApp:
		default:
		}
		latestApp <- describeApp(app)
	}
	observer, err := native.CreateHandler("MacControlPadActivationObserver", native.HandlerMethods{
		activationSelector: func(notification native.ID) error {
			reportApp(native.GetDictionaryValue(getUserInfo(notification), getNotificationAppKey()))
			return nil
		},
	})
	if err != nil {
		return err
	}
	addObserver(getNotificationCenter(getWorkspace()), observer, native.GetHandlerSelector(activationSelector), getActivationName(), 0)
	// The companion itself can be in front just after it is opened, but never owns the menu bar.
	reportApp(getMenuBarOwner(getWorkspace()))
	reportApp(getFrontApp(getWorkspace()))
	return nil
}
