package macos

import (
	"context"
	"fmt"
	"time"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/doctor"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/menu"
	"maccontrolpad/companion/internal/protocol"
)

const (
	probeTimeout   = 30 * time.Second
	finderBundleID = "com.apple.finder"
)

// probes call the C functions, whose types cannot be checked, and describe the result. None of them
// changes anything or prompts.
var probes = []struct {
	name     string
	describe func(context.Context) (string, error)
}{
	{"Screen lock", func(context.Context) (string, error) { return fmt.Sprint("locked is ", IsScreenLocked()), nil }},
	{"Front app", func(context.Context) (string, error) { return describeApp(getFrontApp(getWorkspace())).Name, nil }},
	{"Pointer position", func(context.Context) (string, error) { return fmt.Sprintf("%+v", readPointerPosition()), nil }},
	{"Clicks since start-up", func(context.Context) (string, error) { return fmt.Sprint(countSystemClicks()), nil }},
	{"Displays", func(context.Context) (string, error) { return describeValue(listDisplays()) }},
	{"Volume", func(ctx context.Context) (string, error) { return describeValue(Volume{}.ReadVolume(ctx)) }},
	{"Keyboard layout", probeKeyboardLayout},
	{"Installed apps", func(ctx context.Context) (string, error) { return describeCount(Apps{}.ListInstalledApps(ctx)) }},
	{"Bytes in Finder's icon", func(context.Context) (string, error) { return describeCount(Apps{}.ReadAppIcon(finderBundleID)) }},
	{"Shortcuts", func(ctx context.Context) (string, error) { return describeCount(Shortcuts{}.ListAutomations(ctx)) }},
	{"Accessibility permission", probeMenus},
	{"Screen Recording permission", probeTextRecognition},
	{"Automation permission", probeAutomation},
	{"Calendars permission", eventDatabase.probePermission},
	{"Reminders permission", reminderDatabase.probePermission},
}

// CheckBindings checks every symbol, class and selector that this package declares.
func CheckBindings() []doctor.Check {
	return native.CheckBindings()
}

// CheckSystem reads the desktop's state and each permission.
func CheckSystem() []doctor.Check {
	checks := make([]doctor.Check, len(probes))
	for index, probe := range probes {
		check := doctor.Check{Name: probe.name}
		ctx, cancel := context.WithTimeout(context.Background(), probeTimeout)
		check.Err = native.RunInPool(func() (err error) {
			check.Detail, err = probe.describe(ctx)
			return err
		})
		cancel()
		checks[index] = check
	}
	return checks
}

func describeValue(value any, err error) (string, error) {
	return fmt.Sprintf("%+v", value), err
}

func describeCount[T any](items []T, err error) (string, error) {
	return describeValue(len(items), err)
}

func probeKeyboardLayout(context.Context) (string, error) {
	layout, err := NewKeyboard().ReadLayout()
	return fmt.Sprintf("%d characters, %d in the Latin layout", len(layout.Base), len(layout.Latin)), err
}

func probeMenus(ctx context.Context) (description string, err error) {
	err = Accessibility{}.InspectApp(ctx, finderBundleID, func(app accessibility.App) error {
		menus, err := menu.ListAppMenus(app.MenuBar)
		description = fmt.Sprintf("Finder has %d menus", len(menus))
		return err
	})
	return description, err
}

func probeTextRecognition(ctx context.Context) (string, error) {
	if err := screenRecordingGate.checkPermission(); err != nil {
		return "", err
	}
	lines, err := clicktext.ReadScreenText(ctx, Screen{})
	return fmt.Sprintf("%d lines of text recognized", len(lines)), err
}

func probeAutomation(ctx context.Context) (string, error) {
	switch photoshop := (Photoshop{}); {
	case !photoshop.IsRunning():
		return "unknown until Photoshop is running", nil
	case !photoshop.IsScriptingGranted(ctx):
		return "", protocol.NewPermissionError(protocol.PermissionAutomation)
	default:
		return "", nil
	}
}

func (d *calendarDatabase) probePermission(context.Context) (string, error) {
	return "", d.checkPermission()
}
