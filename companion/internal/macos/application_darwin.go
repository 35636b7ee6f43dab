package macos

import (
	"context"
	"errors"
	"os"
	"syscall"
	"time"

	"maccontrolpad/companion/internal/macos/native"
)

const (
	activationPolicyAccessory = 1
	// activityAllowingSleep is NSActivityUserInitiatedAllowingIdleSystemSleep.
	activityAllowingSleep = 0x00EFFFFF
	launchdProcessID      = 1
	quitSelector          = "handleQuitEvent:"
	// exitDelay lets the system deliver the last key-ups, because posting is asynchronous.
	exitDelay = 100 * time.Millisecond
)

var (
	applicationClass    = native.DeclareClass(native.AppKit, "NSApplication")
	getApplication      = native.DeclareClassMethod[func() native.ID](applicationClass, "sharedApplication")
	setActivationPolicy = native.DeclareMethod[func(application native.ID, policy int) bool](applicationClass, "setActivationPolicy:")
	activateApplication = native.DeclareMethod[func(application native.ID, ignoresOtherApps bool)](applicationClass, "activateIgnoringOtherApps:")
	runEventLoop        = native.DeclareMethod[func(native.ID)](applicationClass, "run")

	eventManagerClass = native.DeclareClass(native.Foundation, "NSAppleEventManager")
	getEventManager   = native.DeclareClassMethod[func() native.ID](eventManagerClass, "sharedAppleEventManager")
	setEventHandler   = native.DeclareMethod[func(
		manager, handler native.ID, selector native.Selector, eventClass, eventID uint32,
	)](eventManagerClass, "setEventHandler:andSelector:forEventClass:andEventID:")

	processInfoClass = native.DeclareClass(native.Foundation, "NSProcessInfo")
	getProcessInfo   = native.DeclareClassMethod[func() native.ID](processInfoClass, "processInfo")
	beginActivity    = native.DeclareMethod[func(info native.ID, options uint64, reason native.ID) native.ID](processInfoClass, "beginActivityWithOptions:reason:")

	alertClass     = native.DeclareClass(native.AppKit, "NSAlert")
	createAlert    = native.DeclareClassMethod[func() native.ID](alertClass, "new")
	setAlertTitle  = native.DeclareMethod[func(alert, text native.ID)](alertClass, "setMessageText:")
	setAlertDetail = native.DeclareMethod[func(alert, text native.ID)](alertClass, "setInformativeText:")
	runAlert       = native.DeclareMethod[func(native.ID) int](alertClass, "runModal")
)

// RunApplication runs AppKit's event loop, calls run in a goroutine, and passes its result to
// exitProcess. The calling goroutine must be locked to the main thread.
func RunApplication(run func() error, exitProcess func(error)) {
	err := native.RunInPool(func() error {
		application := getApplication()
		setActivationPolicy(application, activationPolicyAccessory)
		// Without an activity, App Nap would delay presses and heartbeats.
		native.Retain(beginActivity(getProcessInfo(), activityAllowingSleep, native.CreateString("Answering decks")))
		// The loop installs AppKit's own handler as it starts, so ours must come later.
		native.PostToMainThread(handleQuitEvents)
		// The process exits without stopping the loop, which an open menu would prevent.
		go func() {
			err := reportFailure(run())
			time.Sleep(exitDelay)
			exitProcess(err)
		}()
		runEventLoop(application)
		return errors.New("the event loop stopped")
	})
	exitProcess(err)
}

// handleQuitEvents turns a quit request from System Settings, Activity Monitor or a logout into
// SIGTERM. AppKit would exit at once, with keys still held.
func handleQuitEvents() error {
	handler, err := native.CreateHandler("MacControlPadQuitHandler", native.HandlerMethods{
		quitSelector: func(native.ID) error { return syscall.Kill(os.Getpid(), syscall.SIGTERM) },
	})
	if err != nil {
		return err
	}
	setEventHandler(getEventManager(), handler, native.GetHandlerSelector(quitSelector), encodeFourCharacters("aevt"), encodeFourCharacters("quit"))
	return nil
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
