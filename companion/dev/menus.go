package main

import (
	"context"
	"embed"
	"fmt"
	"slices"
	"strings"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/accessibilitytest"
	"maccontrolpad/companion/internal/appcommand"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/protocol"
)

// menuOutlines has one item a line, as "Title" or "Title | shortcut", indented by two spaces a level.
//
//go:embed menus
var menuOutlines embed.FS

const appMenuOutline = `%[1]s
  About %[1]s
  Settings… | cmd+,
  Hide %[1]s | cmd+h
  Quit %[1]s | cmd+q
`

// fakeAccessibility gives every app a menu bar, and records the path of each pressed item as "menu".
type fakeAccessibility struct {
	events      *eventLog
	permissions *fakePermissions
	zoom        *fakeZoom
}

func (f *fakeAccessibility) RequirePermission() error {
	return f.permissions.requirePermission(protocol.PermissionAccessibility)
}

func (f *fakeAccessibility) InspectApp(_ context.Context, bundleID string, inspect func(accessibility.App) error) error {
	if err := f.RequirePermission(); err != nil {
		return err
	}
	app := findMenuOwner(bundleID)
	outline, err := menuOutlines.ReadFile("menus/" + app.BundleID + ".txt")
	if err != nil {
		outline, _ = menuOutlines.ReadFile("menus/default.txt")
	}
	lines := strings.Split(fmt.Sprintf(appMenuOutline, app.Name)+strings.TrimSpace(string(outline)), "\n")
	root, menuBar := accessibilitytest.NewGroup(), accessibilitytest.NewGroup(f.parseOutline(lines, nil)...)
	if app.BundleID == appcommand.ZoomBundleID {
		if err := f.zoom.addMeetingElements(root, menuBar); err != nil {
			return err
		}
	}
	return inspect(accessibility.App{App: app, Root: root, MenuBar: menuBar})
}

// findMenuOwner names an app that is not installed after the last component of its bundle id.
func findMenuOwner(bundleID string) apps.App {
	for _, app := range installedApps {
		if apps.MatchBundleID(bundleID, app.BundleID) {
			return app
		}
	}
	return apps.App{BundleID: bundleID, Name: bundleID[strings.LastIndex(bundleID, ".")+1:]}
}

func (f *fakeAccessibility) parseOutline(lines, parentPath []string) []*accessibilitytest.Element {
	var items []*accessibilitytest.Element
	for len(lines) > 0 {
		title, shortcut, _ := strings.Cut(lines[0], " | ")
		path := append(slices.Clone(parentPath), title)
		var nestedLines []string
		for lines = lines[1:]; len(lines) > 0 && strings.HasPrefix(lines[0], "  "); lines = lines[1:] {
			nestedLines = append(nestedLines, strings.TrimPrefix(lines[0], "  "))
		}
		item := accessibilitytest.NewItem(title, func() { f.events.record("menu", path) })
		item.KeyEquivalent = convertShortcut(shortcut)
		if len(nestedLines) > 0 {
			item = accessibilitytest.NewMenu(title, f.parseOutline(nestedLines, path)...)
		}
		items = append(items, item)
	}
	return items
}

func convertShortcut(shortcut string) accessibility.KeyEquivalent {
	strokes, err := keyboard.ParseShortcut(shortcut)
	if err != nil {
		return accessibility.KeyEquivalent{}
	}
	masks := map[string]int{
		"ctrl": accessibility.MaskControl, "alt": accessibility.MaskOption,
		"shift": accessibility.MaskShift, "cmd": accessibility.MaskNoCommand,
	}
	equivalent := accessibility.KeyEquivalent{Character: strings.ToUpper(strokes[0].Key), ModifierMask: accessibility.MaskNoCommand}
	for _, name := range strokes[0].Modifiers.ListNames() {
		equivalent.ModifierMask ^= masks[name]
	}
	return equivalent
}
