package macos

import (
	"context"
	"errors"
	"os"
	"time"

	"maccontrolpad/companion/internal/macos/native"
)

const (
	activationPolicyAccessory   = 1
	eventTypeApplicationDefined = 15
	// activityAllowingSleep is NSActivityUserInitiatedAllowingIdleSystemSleep.
	activityAllowingSleep = 0x00EFFFFF
	launchdProcessID      = 1
	stopInterval          = 100 * time.Millisecond
)

var (
	applicationClass    = native.DeclareClass(native.AppKit, "NSApplication")
	getApplication      = native.DeclareClassMethod[func() native.ID](applicationClass, "sharedApplication")
	setActivationPolicy = native.DeclareMethod[func(application native.ID, policy int) bool](applicationClass, "setActivationPolicy:")
	activateApplication = native.DeclareMethod[func(application native.ID, ignoresOtherApps bool)](applicationClass, "activateIgnoringOtherApps:")
	runEventLoop        = native.DeclareMethod[func(native.ID)](applicationClass, "run")
	stopEventLoop       = native.DeclareMethod[func(application, sender native.ID)](applicationClass, "stop:")
	queueEvent          = native.DeclareMethod[func(application, event native.ID, isAtStart bool)](applicationClass, "postEvent:atStart:")

	processInfoClass = native.DeclareClass(native.Foundation, "NSProcessInfo")
	getProcessInfo   = native.DeclareClassMethod[func() native.ID](processInfoClass, "processInfo")
	beginActivity    = native.DeclareMethod[func(info native.ID, options uint64, reason native.ID) native.ID](processInfoClass, "beginActivityWithOptions:reason:")

	alertClass     = native.DeclareClass(native.AppKit, "NSAlert")
	createAlert    = native.DeclareClassMethod[func() native.ID](alertClass, "new")
	setAlertTitle  = native.DeclareMethod[func(alert, text native.ID)](alertClass, "setMessageText:")
	setAlertDetail = native.DeclareMethod[func(alert, text native.ID)](alertClass, "setInformativeText:")
	runAlert       = native.DeclareMethod[func(native.ID) int](alertClass, "runModal")
)

// RunApplication runs AppKit's event loop until run, which it calls in a goroutine, returns. The
// calling goroutine must be locked to the main thread.
func RunApplication(run func() error) error {
	return native.RunInPool(func() error {
		application := getApplication()
		setActivationPolicy(application, activationPolicyAccessory)
		// Without an activity, App Nap would delay presses and heartbeats.
		native.Retain(beginActivity(getProcessInfo(), activityAllowingSleep, native.CreateString("Answering decks")))

		results := make(chan error, 1)
		go func() {
			results <- reportFailure(run())
			// The first interval lets the system deliver the last key-ups. The request is repeated,
			// because an open menu or a loop that has not started consumes it.
			for range time.Tick(stopInterval) {
				native.PostToMainThread(requestStop)
			}
		}()
		runEventLoop(application)
		return <-results
	})
}

// reportFailure also shows err in an alert if launchd started the app, which then has no terminal.
func reportFailure(err error) error {
	if err == nil || os.Getppid() != launchdProcessID {
		return err
	}
	return errors.Join(err, native.RunOnMainThread(context.Background(), func() error {
		alert := native.Autorelease(createAlert())
		setAlertTitle(alert, native.CreateString(AppName+" has stopped"))
		setAlertDetail(alert, native.CreateString(err.Error()))
		activateApplication(getApplication(), true)
		runAlert(alert)
		return nil
	}))
}

// requestStop also queues an event, because the loop checks for a stop only after it has handled one.
func requestStop() error {
	stopEventLoop(getApplication(), 0)
	queueEvent(getApplication(), createOtherEvent(eventTypeApplicationDefined, native.Point{}, 0, 0, 0, 0, 0, 0, 0), true)
	return nil
}
