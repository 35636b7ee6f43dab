package appcommand

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/accessibilitytest"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

type zoomFixture struct {
	zoom          *Zoom
	driver        *accessibilitytest.Driver
	root, menuBar *accessibilitytest.Element
	published     chan state.Values
	pressedTitles []string
	isActivated   bool
}

// newZoomFixture returns Zoom with a Meeting menu of itemTitles, or outside a meeting without any.
func newZoomFixture(itemTitles ...string) *zoomFixture {
	f := &zoomFixture{root: accessibilitytest.NewGroup(), menuBar: accessibilitytest.NewGroup(), published: make(chan state.Values, 4)}
	f.driver = &accessibilitytest.Driver{App: accessibility.App{App: apps.App{BundleID: ZoomBundleID}, Root: f.root, MenuBar: f.menuBar}}
	f.zoom = NewZoom(f.driver, func(_ string, values state.Values) { f.published <- values }, f)
	f.setMeetingItems(itemTitles...)
	return f
}

func (f *zoomFixture) ActivateApp(context.Context, string) error {
	f.isActivated = true
	return nil
}

func (f *zoomFixture) createPressRecorder(title string) func() {
	return func() { f.pressedTitles = append(f.pressedTitles, title) }
}

func (f *zoomFixture) setMeetingItems(titles ...string) {
	var items []*accessibilitytest.Element
	for _, title := range titles {
		items = append(items, accessibilitytest.NewItem(title, f.createPressRecorder(title)))
	}
	f.menuBar.Children = []*accessibilitytest.Element{accessibilitytest.NewMenu("Window")}
	if len(items) > 0 {
		f.menuBar.Children = append(f.menuBar.Children, accessibilitytest.NewMenu("Meeting", items...))
	}
}

// addMeetingWindow adds a window whose close button opens a dialog with buttonTitles.
func (f *zoomFixture) addMeetingWindow(buttonTitles ...string) {
	var buttons []*accessibilitytest.Element
	for _, title := range buttonTitles {
		buttons = append(buttons, accessibilitytest.NewButton(title, f.createPressRecorder(title)))
	}
	openDialog := func() { f.root.Children = append(f.root.Children, accessibilitytest.NewWindow("", nil, buttons...)) }
	f.root.Children = append(f.root.Children, accessibilitytest.NewWindow("Zoom Meeting", openDialog))
}

func (f *zoomFixture) addGermanMeetingMenu() {
	item := accessibilitytest.NewItem("Audio stummschalten", f.createPressRecorder("Audio stummschalten"))
	item.Identifier = "onMuteAudio:"
	f.menuBar.Children = append(f.menuBar.Children, accessibilitytest.NewMenu("Besprechung", item))
}

func (f *zoomFixture) runCommand(t *testing.T, command string) error {
	return f.zoom.runCommand(t.Context(), payload{App: appZoom, Command: command})
}

func TestMeetingStateComesFromMenuTitles(t *testing.T) {
	f := newZoomFixture("Mute all", "Mute Audio", "Stop Video", "Start Share")

	expected := state.Values{"zoom.inMeeting": true, "zoom.muted": false, "zoom.video": true, "zoom.sharing": false}
	require.Equal(t, expected, f.zoom.readValues(t.Context()))
}

func TestPollOutsideAMeetingSkipsTheStandardMenus(t *testing.T) {
	f := newZoomFixture()
	f.menuBar.Children = []*accessibilitytest.Element{accessibilitytest.NewMenu("Window", accessibilitytest.NewItem("Mute audio", nil))}

	require.Equal(t, state.Values{"zoom.inMeeting": false}, f.zoom.readValues(t.Context()))
}

func TestMuteByTheHostIsReportedAndThenUnknownWhenUnreadable(t *testing.T) {
	f := newZoomFixture("Mute audio")
	require.Equal(t, false, f.zoom.readValues(t.Context())["zoom.muted"])

	f.setMeetingItems("Unmute audio")
	require.Equal(t, true, f.zoom.readValues(t.Context())["zoom.muted"])

	f.driver.IsDenied = true
	require.Empty(t, f.zoom.readValues(t.Context()))
}

func TestPressThatZoomIgnoresDoesNotChangeTheState(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := newZoomFixture("Unmute audio")
		go f.zoom.PollMeeting(t.Context())
		<-f.published

		require.NoError(t, f.runCommand(t, "toggleMute"))

		require.Equal(t, true, (<-f.published)["zoom.muted"])
	})
}

func TestStateBecomesUnknownWhenPollingStops(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := newZoomFixture("Unmute audio")
		ctx, cancel := context.WithCancel(t.Context())
		go f.zoom.PollMeeting(ctx)
		require.NotEmpty(t, <-f.published)

		cancel()

		require.Empty(t, <-f.published)
	})
}

func TestReadingZoomStateNeverPrompts(t *testing.T) {
	f := newZoomFixture("Mute audio")
	f.driver.IsDenied = true

	f.zoom.readValues(t.Context())

	require.Zero(t, f.driver.PromptCount)
}

func TestEmptyMenuBarGivesUnknownState(t *testing.T) {
	f := newZoomFixture("Mute audio")
	f.menuBar.Children = nil

	require.Empty(t, f.zoom.readValues(t.Context()))
}

func TestMuteIsUnknownOutsideAMeeting(t *testing.T) {
	require.Equal(t, state.Values{"zoom.inMeeting": false}, newZoomFixture().zoom.readValues(t.Context()))
}

func TestToggleRunsWithZoomInTheBackground(t *testing.T) {
	f := newZoomFixture("Mute all", "Mute audio")

	require.NoError(t, f.runCommand(t, "toggleMute"))

	require.Equal(t, []string{"Mute audio"}, f.pressedTitles)
	require.False(t, f.isActivated)
}

func TestToggleFindsItsItemInAnotherLanguage(t *testing.T) {
	f := newZoomFixture()
	f.addGermanMeetingMenu()

	require.NoError(t, f.runCommand(t, "toggleMute"))

	require.Equal(t, []string{"Audio stummschalten"}, f.pressedTitles)
}

func TestUnknownTitleGivesUnknownState(t *testing.T) {
	f := newZoomFixture()
	f.addGermanMeetingMenu()

	require.Equal(t, state.Values{"zoom.inMeeting": true}, f.zoom.readValues(t.Context()))
}

func TestCommandNamesZoomWhenItIsNotRunning(t *testing.T) {
	f := newZoomFixture()
	f.driver.App = accessibility.App{}

	require.Equal(t, &protocol.Error{Code: protocol.CodeNotRunning, Detail: "Zoom"}, f.runCommand(t, "toggleVideo"))
}

func TestLeaveAsHostPressesLeaveAndNotEndForAll(t *testing.T) {
	f := newZoomFixture("Mute audio")
	f.addMeetingWindow("End Meeting for All", "Leave Meeting")

	require.NoError(t, f.runCommand(t, "leave"))

	require.Equal(t, []string{"Leave Meeting"}, f.pressedTitles)
}

func TestLeavePressesNoButtonWithAnUnknownTitle(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		f := newZoomFixture("Mute audio")
		f.addMeetingWindow("Meeting für alle beenden", "Meeting verlassen")

		require.Equal(t, protocol.CodeNotFound, protocol.ClassifyError(f.runCommand(t, "leave")))
		require.Empty(t, f.pressedTitles)
	})
}

func TestLeaveSucceedsWhenZoomShowsNoDialog(t *testing.T) {
	f := newZoomFixture("Mute audio")
	f.root.Children = append(f.root.Children, accessibilitytest.NewWindow("Zoom Meeting", func() { f.setMeetingItems() }))

	require.NoError(t, f.runCommand(t, "leave"))
}

func TestLeaveOutsideAMeetingDoesNotActivateZoom(t *testing.T) {
	f := newZoomFixture()

	require.Equal(t, errNoMeeting, f.runCommand(t, "leave"))
	require.False(t, f.isActivated)
}
