package statusmenu

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
)

type fixture struct {
	menu             Menu
	server           *linktest.Server
	permissions      map[protocol.Permission]bool
	openedPermission protocol.Permission
	startsAtLogin    bool
	hasQuit          bool
}

func newFixture(t *testing.T) *fixture {
	hub := linktest.NewHub()
	f := &fixture{server: linktest.StartServer(t, hub), permissions: map[protocol.Permission]bool{protocol.PermissionAccessibility: true}}
	f.menu = Menu{
		Registry:               f.server.Registry,
		Hub:                    hub,
		ListenAddress:          wildcardAddress,
		LoginItem:              f,
		GetPairingCode:         f.server.Prompt.Code,
		ReadPermissions:        func() map[protocol.Permission]bool { return f.permissions },
		OpenPermissionSettings: func(permission protocol.Permission) error { f.openedPermission = permission; return nil },
		Quit:                   func() { f.hasQuit = true },
	}
	return f
}

func (f *fixture) IsEnabled() bool {
	return f.startsAtLogin
}

func (f *fixture) SetEnabled(isEnabled bool) error {
	f.startsAtLogin = isEnabled
	return nil
}

func listTitles(items []Item) (titles []string) {
	for _, item := range items {
		titles = append(titles, item.Title)
	}
	return titles
}

func (f *fixture) requireItem(t *testing.T, path ...string) Item {
	t.Helper()
	item := Item{Children: f.menu.ListItems()}
	for _, title := range path {
		titles := listTitles(item.Children)
		require.Contains(t, titles, title)
		item = item.Children[slices.Index(titles, title)]
	}
	return item
}

func TestFirstItemFollowsTheConnectedDecks(t *testing.T) {
	f := newFixture(t)
	require.Equal(t, "No Device Connected", f.menu.ListItems()[0].Title)

	f.server.ConnectDeck(t)
	require.Equal(t, "Connected to Test deck", f.menu.ListItems()[0].Title)

	f.server.ConnectDeck(t)
	require.Equal(t, "Connected to 2 Devices", f.menu.ListItems()[0].Title)
}

func TestPairingCodeAppearsWhileADeckPairs(t *testing.T) {
	f := newFixture(t)

	f.server.StartPairing(t)

	f.requireItem(t, "Pairing Code: "+f.server.Prompt.Code())
}

func TestRemoveRevokesOnlyThatDevice(t *testing.T) {
	f := newFixture(t)
	f.server.PairDeck(t)
	deck := f.server.ConnectDeck(t)

	require.NoError(t, f.requireItem(t, "Paired Devices", "Test deck (Connected)", "Remove").Run())

	deck.WaitUntilClosed()
	require.Equal(t, []string{"Unnamed Device"}, listTitles(f.requireItem(t, "Paired Devices").Children))
}

func TestLockedPairingCanBeEnabledAgain(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	require.NoError(t, directory.Write("pairings.json", map[string]int{"unconfirmedAttemptCount": 10}))
	registry, err := pairing.OpenRegistry(directory)
	require.NoError(t, err)
	f := newFixture(t)
	f.menu.Registry = registry

	require.NoError(t, f.requireItem(t, "Re-enable Pairing").Run())

	require.False(t, registry.IsLocked())
	require.NotContains(t, listTitles(f.menu.ListItems()), "Re-enable Pairing")
}

func TestEachPermissionShowsItsStateAndOpensItsSettings(t *testing.T) {
	f := newFixture(t)
	f.permissions[protocol.PermissionScreenRecording] = false
	for title, expected := range map[string]protocol.Permission{
		"Accessibility: Allowed":          protocol.PermissionAccessibility,
		"Screen Recording: Not Allowed":   protocol.PermissionScreenRecording,
		"Calendars: Checked on First Use": protocol.PermissionCalendars,
	} {
		require.NoError(t, f.requireItem(t, "Permissions", title).Run())
		require.Equal(t, expected, f.openedPermission)
	}
}

func TestMissingAccessibilityIsOfferedAtTheTopLevel(t *testing.T) {
	f := newFixture(t)
	f.permissions[protocol.PermissionAccessibility] = false

	require.NoError(t, f.requireItem(t, "Allow Accessibility to Use the Deck…").Run())

	require.Equal(t, protocol.PermissionAccessibility, f.openedPermission)
}

func TestStartAtLoginToggles(t *testing.T) {
	f := newFixture(t)
	for _, expected := range []bool{true, false} {
		require.NoError(t, f.requireItem(t, "Start at Login").Run())
		require.Equal(t, expected, f.requireItem(t, "Start at Login").IsChecked)
	}
}

func TestQuitStopsTheCompanion(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.requireItem(t, "Quit Mac Control Pad").Run())

	require.True(t, f.hasQuit)
}
