package appcommand

import (
	"context"
	"errors"
	"log/slog"
	"slices"
	"time"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/label"
	"maccontrolpad/companion/internal/menu"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

// ZoomBundleID identifies the Zoom client.
const ZoomBundleID = "us.zoom.xos"

const (
	zoomKeyPrefix    = "zoom."
	inMeetingKey     = "zoom.inMeeting"
	zoomPollInterval = time.Second
	meetingMenuTitle = "Meeting"
)

const codeNoMeeting protocol.ErrorCode = "noMeeting"

var errNoMeeting = protocol.Errorf(codeNoMeeting, "no menu of Zoom has meeting items")

// standardMenuTitles are never searched for meeting items, because each item costs Zoom a round trip
// in every poll.
var standardMenuTitles = []string{"zoom.us", "Zoom Workplace", "File", "Edit", "View", "Window", "Help"}

// meetingToggle is an item of the Meeting menu. Its title names the next action, and so the state.
type meetingToggle struct {
	stateKey      string
	identifier    string
	titleWhileOff string
	titleWhileOn  string
}

var meetingToggles = map[string]meetingToggle{
	"toggleMute":  {"zoom.muted", "onMuteAudio:", "Mute audio", "Unmute audio"},
	"toggleVideo": {"zoom.video", "onMuteVideo:", "Start video", "Stop video"},
	"toggleShare": {"zoom.sharing", "onShare:", "Start share", "Stop share"},
}

// Activator brings a running app forward.
type Activator interface {
	ActivateApp(ctx context.Context, bundleID string) error
}

// Zoom controls a meeting through Zoom's menus, which work while Zoom is in the background.
type Zoom struct {
	driver        accessibility.Driver
	publishValues Publisher
	activator     Activator
	pollSignals   chan struct{}
}

// NewZoom returns a Zoom whose state is unknown.
func NewZoom(driver accessibility.Driver, publishValues Publisher, activator Activator) *Zoom {
	return &Zoom{driver: driver, publishValues: publishValues, activator: activator, pollSignals: make(chan struct{}, 1)}
}

// PollMeeting publishes the meeting's state until ctx ends. No other code sets that state.
func (z *Zoom) PollMeeting(ctx context.Context) {
	pollUntilDone(ctx, zoomPollInterval, z.pollSignals, func(ctx context.Context) {
		z.publishValues(zoomKeyPrefix, z.readValues(ctx))
	})
	z.publishValues(zoomKeyPrefix, nil)
}

func (z *Zoom) readValues(ctx context.Context) state.Values {
	values := state.Values{inMeetingKey: true}
	err := z.inspectMeeting(ctx, func(_ accessibility.App, items []accessibility.Node) error {
		for _, toggle := range meetingToggles {
			if item, found := toggle.findItem(items); found && hasTitle(item, toggle.titleWhileOff, toggle.titleWhileOn) {
				values[toggle.stateKey] = hasTitle(item, toggle.titleWhileOn)
			}
		}
		return nil
	})
	switch {
	case err == nil:
		return values
	case isOutsideMeeting(err):
		return state.Values{inMeetingKey: false}
	default:
		slog.Debug("Zoom state not read", "error", err)
		return nil
	}
}

func (z *Zoom) runCommand(ctx context.Context, request payload) error {
	toggle, isToggle := meetingToggles[request.Command]
	if !isToggle && request.Command != "leave" {
		return refuseCommand(request, "run")
	}
	if err := z.driver.RequirePermission(); err != nil {
		return err
	}
	defer requestPoll(z.pollSignals)
	if !isToggle {
		return z.leaveMeeting(ctx)
	}
	return z.inspectMeeting(ctx, func(_ accessibility.App, items []accessibility.Node) error {
		item, found := toggle.findItem(items)
		if !found {
			return protocol.Errorf(protocol.CodeNotFound, "%s", toggle.titleWhileOff)
		}
		return item.Press()
	})
}

// inspectMeeting calls inspect with the items of the Meeting menu, or returns errNoMeeting.
func (z *Zoom) inspectMeeting(ctx context.Context, inspect func(accessibility.App, []accessibility.Node) error) error {
	err := z.driver.InspectApp(ctx, ZoomBundleID, func(app accessibility.App) error {
		items, err := listMeetingItems(app.MenuBar)
		if err != nil {
			return err
		}
		return inspect(app, items)
	})
	if protocol.ClassifyError(err) == protocol.CodeNotRunning {
		return protocol.Errorf(protocol.CodeNotRunning, "Zoom") // The system's name for it is "zoom.us".
	}
	return err
}

func isOutsideMeeting(err error) bool {
	return err == errNoMeeting || protocol.ClassifyError(err) == protocol.CodeNotRunning
}

// listMeetingItems finds the Meeting menu by its title, or in other languages by its mute item.
func listMeetingItems(menuBar accessibility.Element) ([]accessibility.Node, error) {
	menus, err := menu.ListAppMenus(menuBar)
	if err != nil {
		return nil, err
	}
	if len(menus) == 0 {
		return nil, errors.New("the menu bar of Zoom has no menus")
	}
	if meetingMenu, found := findTitledNode(menus, meetingMenuTitle); found {
		return menu.ListItems(meetingMenu)
	}
	for _, candidate := range menus {
		if hasTitle(candidate, standardMenuTitles...) {
			continue
		}
		items, err := menu.ListItems(candidate)
		if err != nil {
			return nil, err
		}
		if _, found := meetingToggles["toggleMute"].findItem(items); found {
			return items, nil
		}
	}
	return nil, errNoMeeting
}

func (t meetingToggle) findItem(items []accessibility.Node) (item accessibility.Node, found bool) {
	if item, found := findTitledNode(items, t.titleWhileOn, t.titleWhileOff); found {
		return item, true
	}
	return findNode(items, func(item accessibility.Node) bool { return item.Identifier == t.identifier })
}

func findNode(nodes []accessibility.Node, isMatch func(accessibility.Node) bool) (node accessibility.Node, found bool) {
	if index := slices.IndexFunc(nodes, isMatch); index >= 0 {
		return nodes[index], true
	}
	return accessibility.Node{}, false
}

func findTitledNode(nodes []accessibility.Node, titles ...string) (node accessibility.Node, found bool) {
	return findNode(nodes, func(node accessibility.Node) bool { return hasTitle(node, titles...) })
}

func hasTitle(node accessibility.Node, titles ...string) bool {
	return slices.ContainsFunc(titles, func(title string) bool { return label.IsEqual(node.Title, title) })
}
