package appcommand

import (
	"cmp"
	"context"
	"time"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/protocol"
)

const (
	leaveStepTimeout  = 3 * time.Second
	leaveStepInterval = 100 * time.Millisecond
	maxButtonDepth    = 4
)

var (
	meetingWindowTitles = []string{"Zoom Meeting", "Zoom Webinar"}
	leaveTitles         = []string{"Leave meeting", "Leave webinar"}
)

// leaveStep finds the element to press next. found is false while it has not appeared.
type leaveStep func(app accessibility.App, meetingItems []accessibility.Node) (node accessibility.Node, found bool, err error)

// leaveMeeting opens Zoom's leave dialog and presses the button with one of leaveTitles. It never
// chooses a button by position, because a host's first button ends the meeting for everyone. If no
// title matches, the dialog stays open for the user.
func (z *Zoom) leaveMeeting(ctx context.Context) error {
	if err := z.inspectMeeting(ctx, func(accessibility.App, []accessibility.Node) error { return nil }); err != nil {
		return err
	}
	// A window on another Space is not in the accessibility tree until its app is active.
	if err := z.activator.ActivateApp(ctx, ZoomBundleID); err != nil {
		return err
	}
	if err := z.runLeaveStep(ctx, findLeaveControl); err != nil {
		return err
	}
	return z.runLeaveStep(ctx, findLeaveButton)
}

// runLeaveStep waits until it has pressed the element of step, or the meeting is over.
func (z *Zoom) runLeaveStep(ctx context.Context, step leaveStep) error {
	for deadline := time.Now().Add(leaveStepTimeout); time.Now().Before(deadline); time.Sleep(leaveStepInterval) {
		isPressed := false
		err := z.inspectMeeting(ctx, func(app accessibility.App, meetingItems []accessibility.Node) error {
			node, found, err := step(app, meetingItems)
			if !found {
				return err
			}
			isPressed = true
			return node.Press()
		})
		if isOutsideMeeting(err) {
			return nil
		}
		if isPressed || err != nil {
			return err
		}
	}
	return protocol.Errorf(protocol.CodeNotFound, "%s", leaveTitles[0])
}

// findLeaveControl returns the menu's leave item if it has one, else the meeting window's close button.
func findLeaveControl(app accessibility.App, meetingItems []accessibility.Node) (accessibility.Node, bool, error) {
	if item, found := findTitledNode(meetingItems, leaveTitles...); found {
		return item, true, nil
	}
	windows, err := app.Root.ListChildren()
	window, found := findTitledNode(windows, meetingWindowTitles...)
	if !found {
		return accessibility.Node{}, false, err
	}
	return findDescendant(window, 1, func(node accessibility.Node) bool { return node.Subrole == accessibility.SubroleCloseButton })
}

func findLeaveButton(app accessibility.App, _ []accessibility.Node) (accessibility.Node, bool, error) {
	children, err := app.Root.ListChildren()
	for _, child := range children {
		if child.Role != accessibility.RoleWindow {
			continue
		}
		if button, found, err := findDescendant(child, maxButtonDepth, isLeaveButton); found || err != nil {
			return button, found, err
		}
	}
	return accessibility.Node{}, false, err
}

func isLeaveButton(node accessibility.Node) bool {
	node.Title = cmp.Or(node.Title, node.Description)
	return node.Role == accessibility.RoleButton && hasTitle(node, leaveTitles...)
}

func findDescendant(parent accessibility.Element, maxDepth int, isMatch func(accessibility.Node) bool) (accessibility.Node, bool, error) {
	children, err := parent.ListChildren()
	if node, found := findNode(children, isMatch); found || maxDepth == 1 {
		return node, found, err
	}
	for _, child := range children {
		if node, found, err := findDescendant(child, maxDepth-1, isMatch); found || err != nil {
			return node, found, err
		}
	}
	return accessibility.Node{}, false, err
}
