package macos

import (
	"context"
	"sync/atomic"
	"time"

	"maccontrolpad/companion/internal/appcommand"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/subprocess"
)

const (
	automationGranted = 0
	automationDenied  = -1743
)

// photoshopBridge passes its first argument to Photoshop as a program, and the others as its values.
const photoshopBridge = `on run argv
	set programText to item 1 of argv
	set programValues to rest of argv
	tell application id "` + appcommand.PhotoshopBundleID + `"
		return do javascript programText with arguments programValues
	end tell
end run`

var (
	descriptorClass        = native.DeclareClass(native.Foundation, "NSAppleEventDescriptor")
	createTargetDescriptor = native.DeclareClassMethod[func(bundleID native.ID) native.ID](descriptorClass, "descriptorWithBundleIdentifier:")
	getDescriptorAddress   = native.DeclareMethod[func(native.ID) uintptr](descriptorClass, "aeDesc")
	determineAutomation    = native.DeclareFunction[func(
		target uintptr, eventClass, eventID uint32, canPrompt bool,
	) int32](native.CoreServices, "AEDeterminePermissionToAutomateTarget")
)

var (
	automationWorker = newWorker(2 * time.Second)
	// lastAutomationState holds a bool once the permission is known. macOS reports it only while
	// Photoshop is running, and through a call that can block.
	lastAutomationState atomic.Value
)

// Photoshop implements appcommand.PhotoshopDriver.
type Photoshop struct{}

// IsRunning implements appcommand.PhotoshopDriver.
func (Photoshop) IsRunning() bool {
	isRunning, _ := native.ReadInPool(func() bool { return findRunningApp(appcommand.PhotoshopBundleID) != 0 })
	return isRunning
}

// IsScriptingGranted implements appcommand.PhotoshopDriver.
func (Photoshop) IsScriptingGranted(ctx context.Context) bool {
	isGranted, _ := callBlocking(ctx, automationWorker, func() (bool, error) {
		target := createTargetDescriptor(native.CreateString(appcommand.PhotoshopBundleID))
		wildcard := encodeFourCharacters("****")
		status := determineAutomation(getDescriptorAddress(target), wildcard, wildcard, false)
		if status == automationGranted || status == automationDenied {
			lastAutomationState.Store(status == automationGranted)
		}
		return status == automationGranted, nil
	})
	return isGranted
}

// RunScript implements appcommand.PhotoshopDriver. macOS prompts for Automation on the first call.
func (Photoshop) RunScript(ctx context.Context, source string, arguments []string) (string, error) {
	output, err := subprocess.Run(ctx, "/usr/bin/osascript", append([]string{"-e", photoshopBridge, "--", source}, arguments...)...)
	if err != nil {
		err = classifyScriptError(err, "Photoshop")
	}
	if err == nil || protocol.ClassifyError(err) == protocol.CodePermission {
		lastAutomationState.Store(err == nil)
	}
	return output, err
}
