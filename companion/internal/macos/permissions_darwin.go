package macos

import (
	"context"
	"log/slog"
	"sync"

	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
)

var (
	isProcessTrusted            = native.DeclareFunction[func() bool](native.ApplicationServices, "AXIsProcessTrusted")
	isProcessTrustedWithOptions = native.DeclareFunction[func(options native.ID) bool](native.ApplicationServices, "AXIsProcessTrustedWithOptions")
	getTrustPromptKey           = native.DeclareConstant(native.ApplicationServices, "kAXTrustedCheckOptionPrompt")
	isScreenCaptureGranted      = native.DeclareFunction[func() bool](native.CoreGraphics, "CGPreflightScreenCaptureAccess")
	requestScreenCapture        = native.DeclareFunction[func() bool](native.CoreGraphics, "CGRequestScreenCaptureAccess")
)

var settingsPanes = map[protocol.Permission]string{
	protocol.PermissionAccessibility:   "Privacy_Accessibility",
	protocol.PermissionScreenRecording: "Privacy_ScreenCapture",
	protocol.PermissionAutomation:      "Privacy_Automation",
	protocol.PermissionCalendars:       "Privacy_Calendars",
	protocol.PermissionReminders:       "Privacy_Reminders",
}

// permissionGate checks a permission before each use, because macOS discards input and blanks
// captures without an error when one is missing.
type permissionGate struct {
	permission protocol.Permission
	readState  func() bool
	// showPrompt must not wait for the user's answer.
	showPrompt func()
	promptOnce sync.Once
}

var (
	accessibilityGate = &permissionGate{
		permission: protocol.PermissionAccessibility,
		readState:  isProcessTrusted,
		showPrompt: func() {
			isProcessTrustedWithOptions(native.CreateDictionary(native.CreateBool(true), getTrustPromptKey()))
		},
	}
	screenRecordingGate = &permissionGate{
		permission: protocol.PermissionScreenRecording,
		readState:  isScreenCaptureGranted,
		showPrompt: func() { requestScreenCapture() },
	}
)

// checkPermission never prompts.
func (g *permissionGate) checkPermission() error {
	isGranted, err := native.ReadInPool(g.readState)
	if err == nil && !isGranted {
		return protocol.NewPermissionError(g.permission)
	}
	return err
}

// requirePermission prompts the first time that it finds the permission missing.
func (g *permissionGate) requirePermission() error {
	return native.RunInPool(func() error {
		err := g.checkPermission()
		if err != nil {
			g.promptOnce.Do(g.showPrompt)
		}
		return err
	})
}

// CanPostInput reports whether Accessibility is granted, and prompts the first time that it is not.
func CanPostInput() bool {
	err := accessibilityGate.requirePermission()
	if protocol.ClassifyError(err) == protocol.CodeFailed {
		slog.Warn("Accessibility permission not checked", "error", err)
	}
	return err == nil
}

// ReadPermissions never prompts or blocks. It omits a permission that has not been requested yet,
// where macOS distinguishes that from a denial.
func ReadPermissions() map[protocol.Permission]bool {
	states := map[protocol.Permission]bool{}
	for _, gate := range []*permissionGate{accessibilityGate, screenRecordingGate} {
		states[gate.permission] = gate.checkPermission() == nil
	}
	if isGranted, isKnown := lastAutomationState.Load().(bool); isKnown {
		states[protocol.PermissionAutomation] = isGranted
	}
	for _, database := range []*calendarDatabase{eventDatabase, reminderDatabase} {
		if status, _ := database.readStatus(); status != authorizationUndetermined {
			states[database.permission] = status == authorizationFull
		}
	}
	return states
}

// OpenPermissionSettings opens a permission's pane in System Settings.
func OpenPermissionSettings(permission protocol.Permission) error {
	// An app has a row in these two panes only after it has asked.
	for _, gate := range []*permissionGate{accessibilityGate, screenRecordingGate} {
		if gate.permission == permission {
			_ = gate.requirePermission()
		}
	}
	return runOpen(context.Background(), "x-apple.systempreferences:com.apple.preference.security?"+settingsPanes[permission])
}
