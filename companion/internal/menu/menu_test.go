package menu

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/accessibilitytest"
	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

var editor = apps.App{BundleID: "com.example.Editor", Name: "Editor"}

// pressLog receives the title of each pressed item.
type pressLog chan string

func (p pressLog) createItem(title string) *accessibilitytest.Element {
	return accessibilitytest.NewItem(title, func() { p <- title })
}

func (p pressLog) createMenu(title string, itemTitles ...string) *accessibilitytest.Element {
	var items []*accessibilitytest.Element
	for _, itemTitle := range itemTitles {
		items = append(items, p.createItem(itemTitle))
	}
	return accessibilitytest.NewMenu(title, items...)
}

func createDriver(menus ...*accessibilitytest.Element) *accessibilitytest.Driver {
	return &accessibilitytest.Driver{App: accessibility.App{App: editor, MenuBar: accessibilitytest.NewGroup(menus...)}}
}

func connectDeck(t *testing.T, driver accessibility.Driver) *linktest.Deck {
	engine, hub := action.NewEngine(), linktest.NewHub()
	hub.OnConnect(engine.Attach)
	Register(engine, hub, driver, func() apps.App { return editor })
	return linktest.StartServer(t, hub).ConnectDeck(t)
}

func TestPathIgnoresCaseSpacesAndEllipsis(t *testing.T) {
	presses := make(pressLog, 1)
	deck := connectDeck(t, createDriver(
		presses.createMenu("File", "Export…", "Print..."),
		presses.createMenu("Meeting", "Unmute audio", "Mute audio"),
	))
	for path, expected := range map[string]string{
		`["File","Export..."]`:     "Export…",
		`[" file ","export"]`:      "Export…",
		`["File","Print…"]`:        "Print...",
		`["Meeting","Mute Audio"]`: "Mute audio",
	} {
		require.True(t, deck.RunAction("menu", `{"path":`+path+`}`).OK, path)
		require.Equal(t, expected, <-presses)
	}
}

func TestMissingItemIsNamedAndNoSimilarItemIsPressed(t *testing.T) {
	presses := make(pressLog, 1)
	deck := connectDeck(t, createDriver(presses.createMenu("Meeting", "Unmute audio", "Mute all")))
	for path, expected := range map[string]string{
		`["Meeting","Mute Audio"]`:     "Mute Audio",
		`["Meeting","Mute"]`:           "Mute",
		`["Meetings","Mute all"]`:      "Meetings",
		`["Meeting","Mute all","Now"]`: "Now",
	} {
		actual := deck.RunAction("menu", `{"path":`+path+`}`)
		require.Equal(t, linktest.Result{Error: protocol.CodeNotFound, Detail: expected}, actual)
		require.Empty(t, presses)
	}
}

func TestEllipsisDecidesBetweenOtherwiseEqualItems(t *testing.T) {
	presses := make(pressLog, 1)
	deck := connectDeck(t, createDriver(presses.createMenu("Finder", "Empty Trash", "Empty Trash…")))

	require.True(t, deck.RunAction("menu", `{"path":["Finder","Empty Trash..."]}`).OK)

	require.Equal(t, "Empty Trash…", <-presses)
}

func TestDisabledItemFails(t *testing.T) {
	presses := make(pressLog, 1)
	undo := presses.createItem("Undo")
	undo.IsDisabled = true
	deck := connectDeck(t, createDriver(accessibilitytest.NewMenu("Edit", undo)))

	require.Equal(t, protocol.CodeFailed, deck.RunAction("menu", `{"path":["Edit","Undo"]}`).Error)
	require.Empty(t, presses)
}

func TestEmptyPathIsInvalid(t *testing.T) {
	require.Equal(t, protocol.CodeInvalid, connectDeck(t, createDriver()).RunAction("menu", `{"path":[]}`).Error)
}

func TestQueryNamesTheMissingPermission(t *testing.T) {
	deck := connectDeck(t, &accessibilitytest.Driver{IsDenied: true})

	actual := deck.Request(`{"t":"query","kind":"menus"}`)

	require.Equal(t, linktest.Result{Error: protocol.CodePermission, Detail: "accessibility"}, actual)
}

func TestQueryListsTheFrontAppWithoutSeparatorsOrTheAppleMenu(t *testing.T) {
	png := accessibilitytest.NewItem("PNG…", nil)
	png.KeyEquivalent = accessibility.KeyEquivalent{Character: "E", ModifierMask: accessibility.MaskShift}
	deck := connectDeck(t, createDriver(
		accessibilitytest.NewMenu("Apple", accessibilitytest.NewItem("Sleep", nil)),
		accessibilitytest.NewMenu("File", accessibilitytest.NewItem("", nil), accessibilitytest.NewMenu("Export", png)),
	))

	actual := deck.Request(`{"t":"query","kind":"menus"}`)

	require.JSONEq(t, `{
		"app": {"bundleId": "com.example.Editor", "name": "Editor"},
		"items": [{"title": "File", "children": [{"title": "Export", "children": [{"title": "PNG…", "shortcut": "shift+cmd+e"}]}]}]
	}`, string(actual.Data))
}

func TestQueryReportsAnAppThatIsNotRunning(t *testing.T) {
	actual := connectDeck(t, createDriver()).Request(`{"t":"query","kind":"menus","parameters":{"bundleId":"com.example.Other"}}`)

	require.Equal(t, protocol.CodeNotRunning, actual.Error)
}

func TestItemLimitKeepsTheItemsAfterALongSubmenu(t *testing.T) {
	var bookmarks []*accessibilitytest.Element
	for index := range 2 * maxItemsPerMenu {
		bookmarks = append(bookmarks, accessibilitytest.NewItem(fmt.Sprint("Page ", index), nil))
	}
	menuBar := accessibilitytest.NewGroup(accessibilitytest.NewMenu("Bookmarks",
		accessibilitytest.NewMenu("Favourites", bookmarks...), accessibilitytest.NewItem("Edit Bookmarks", nil)))

	menus, err := readTree(menuBar)

	require.NoError(t, err)
	require.Len(t, menus[0].Children[0].Children, maxItemsPerMenu-2)
	require.Equal(t, "Edit Bookmarks", menus[0].Children[1].Title)
}
