// Package statusmenu is the content and behavior of the menu-bar item's menu.
package statusmenu

import (
	"cmp"
	"fmt"
	"net"
	"slices"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
)

// Item is one row. An item without a title is a separator, and one without Run or Children is disabled.
type Item struct {
	Title     string
	IsChecked bool
	Run       func() error
	Children  []Item
}

// LoginItem is the operating system's start at login.
type LoginItem interface {
	IsEnabled() bool
	SetEnabled(isEnabled bool) error
}

// Menu reads its state from its fields each time that it opens.
type Menu struct {
	Registry      *pairing.Registry
	Hub           *link.Hub
	ListenAddress *net.TCPAddr
	LoginItem     LoginItem
	// GetPairingCode returns "" while no deck is pairing.
	GetPairingCode func() string
	// ReadPermissions omits a permission whose state is unknown.
	ReadPermissions        func() map[protocol.Permission]bool
	OpenPermissionSettings func(protocol.Permission) error
	Quit                   func()
}

var permissionTitles = []struct {
	permission protocol.Permission
	title      string
}{
	{protocol.PermissionAccessibility, "Accessibility"},
	{protocol.PermissionScreenRecording, "Screen Recording"},
	{protocol.PermissionAutomation, "Photoshop Automation"},
	{protocol.PermissionCalendars, "Calendars"},
	{protocol.PermissionReminders, "Reminders"},
}

// ListItems returns the menu as it is now.
func (m Menu) ListItems() []Item {
	sessions, permissions := m.Hub.ListSessions(), m.ReadPermissions()
	items := []Item{{Title: describeConnection(sessions)}}
	for _, title := range describeAddresses(m.ListenAddress, listNetworkIPs()) {
		items = append(items, Item{Title: title})
	}
	items = append(items, m.listUrgentItems(permissions)...)
	startsAtLogin := m.LoginItem.IsEnabled()
	return append(items,
		Item{},
		Item{Title: "Paired Devices", Children: m.listDeviceItems(sessions)},
		Item{Title: "Permissions", Children: m.listPermissionItems(permissions)},
		Item{Title: "Start at Login", IsChecked: startsAtLogin, Run: func() error { return m.LoginItem.SetEnabled(!startsAtLogin) }},
		Item{},
		Item{Title: "Quit Mac Control Pad", Run: func() error { m.Quit(); return nil }},
	)
}

func describeConnection(sessions []*link.Session) string {
	switch len(sessions) {
	case 0:
		return "No Device Connected"
	case 1:
		return "Connected to " + nameDevice(sessions[0].DeviceName)
	default:
		return fmt.Sprintf("Connected to %d Devices", len(sessions))
	}
}

func (m Menu) listUrgentItems(permissions map[protocol.Permission]bool) (items []Item) {
	if code := m.GetPairingCode(); code != "" {
		items = append(items, Item{}, Item{Title: "Pairing Code: " + code})
	}
	if m.Registry.IsLocked() {
		items = append(items, Item{},
			Item{Title: "Pairing Is Locked After Too Many Wrong Codes"},
			Item{Title: "Re-enable Pairing", Run: m.Registry.UnlockPairing})
	}
	if !permissions[protocol.PermissionAccessibility] {
		items = append(items, Item{}, m.createSettingsItem("Allow Accessibility to Use the Deck…", protocol.PermissionAccessibility))
	}
	return items
}

func (m Menu) listDeviceItems(sessions []*link.Session) (items []Item) {
	for _, device := range m.Registry.ListDevices() {
		title := nameDevice(device.Name)
		if slices.ContainsFunc(sessions, func(session *link.Session) bool { return session.PairingID == device.PairingID }) {
			title += " (Connected)"
		}
		items = append(items, Item{Title: title, Children: []Item{
			{Title: "Paired on " + device.PairedAt.Local().Format("2 January 2006")},
			{Title: "Remove", Run: func() error { return m.Registry.RemoveDevice(device.PairingID) }},
		}})
	}
	if len(items) == 0 {
		return []Item{{Title: "Open Mac Control Pad on Your Phone or Tablet to Pair It"}}
	}
	return items
}

func (m Menu) listPermissionItems(permissions map[protocol.Permission]bool) (items []Item) {
	for _, entry := range permissionTitles {
		isGranted, isKnown := permissions[entry.permission]
		status := "Checked on First Use"
		if isGranted {
			status = "Allowed"
		} else if isKnown {
			status = "Not Allowed"
		}
		item := m.createSettingsItem(entry.title+": "+status, entry.permission)
		item.IsChecked = isGranted
		items = append(items, item)
	}
	return append(items, Item{}, Item{Title: "Choose One to Open System Settings"})
}

func (m Menu) createSettingsItem(title string, permission protocol.Permission) Item {
	return Item{Title: title, Run: func() error { return m.OpenPermissionSettings(permission) }}
}

// nameDevice covers a deck that has paired and has not connected yet.
func nameDevice(name string) string {
	return cmp.Or(name, "Unnamed Device")
}
