package macos

import (
	"context"
	"fmt"
	"sync"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/protocol"
)

// AXError values.
const (
	axSuccess              = 0
	axFailure              = -25200
	axInvalidElement       = -25202
	axCannotComplete       = -25204
	axAttributeUnsupported = -25205
	axNotImplemented       = -25208
	axAPIDisabled          = -25211
	axNoValue              = -25212
)

const messagingTimeoutSeconds = 2

var (
	createProcessElement = native.DeclareFunction[func(processID int32) native.ID](native.ApplicationServices, "AXUIElementCreateApplication")
	createSystemElement  = native.DeclareFunction[func() native.ID](native.ApplicationServices, "AXUIElementCreateSystemWide")
	setMessagingTimeout  = native.DeclareFunction[func(element native.ID, seconds float32) int32](native.ApplicationServices, "AXUIElementSetMessagingTimeout")
	copyAttribute        = native.DeclareFunction[func(element, name native.ID, value *native.ID) int32](native.ApplicationServices, "AXUIElementCopyAttributeValue")
	setAttribute         = native.DeclareFunction[func(element, name, value native.ID) int32](native.ApplicationServices, "AXUIElementSetAttributeValue")
	performAction        = native.DeclareFunction[func(element, action native.ID) int32](native.ApplicationServices, "AXUIElementPerformAction")
	copyAttributes       = native.DeclareFunction[func(
		element, names native.ID, options uint32, values *native.ID,
	) int32](native.ApplicationServices, "AXUIElementCopyMultipleAttributeValues")
)

var nodeAttributeNames = []string{
	"AXRole", "AXSubrole", "AXTitle", "AXDescription", "AXIdentifier", "AXEnabled",
	"AXMenuItemCmdChar", "AXMenuItemCmdGlyph", "AXMenuItemCmdModifiers",
}

// limitMessagingTime sets the timeout on the system-wide element, which applies it to every element.
var limitMessagingTime = sync.OnceFunc(func() {
	setMessagingTimeout(native.Autorelease(createSystemElement()), messagingTimeoutSeconds)
})

// Accessibility implements accessibility.Driver. Its calls wait for the other app, so they must not
// run on the main thread.
type Accessibility struct{}

// RequirePermission implements accessibility.Driver.
func (Accessibility) RequirePermission() error {
	return accessibilityGate.requirePermission()
}

// InspectApp implements accessibility.Driver.
func (Accessibility) InspectApp(ctx context.Context, bundleID string, inspect func(accessibility.App) error) error {
	return native.RunInPool(func() error {
		app, err := requireRunningApp(bundleID)
		if err != nil {
			return err
		}
		if err := accessibilityGate.checkPermission(); err != nil {
			return err
		}
		root := createAppElement(app)
		menuBar, err := readAttribute(root, "AXMenuBar")
		if err != nil {
			return err
		}
		return inspect(accessibility.App{App: describeApp(app), Root: element{ctx, root}, MenuBar: element{ctx, menuBar}})
	})
}

// element is an AXUIElementRef in the autorelease pool of InspectApp. A reference of 0 has no children.
type element struct {
	ctx       context.Context
	reference native.ID
}

func (e element) ListChildren() ([]accessibility.Node, error) {
	if err := e.ctx.Err(); err != nil {
		return nil, err
	}
	children, err := readAttribute(e.reference, "AXChildren")
	var nodes []accessibility.Node
	for _, reference := range native.ReadArray(children) {
		child := element{e.ctx, reference}
		attributes, err := child.readAttributes()
		if err != nil {
			return nil, err
		}
		nodes = append(nodes, accessibility.Node{Element: child, Attributes: attributes})
	}
	return nodes, err
}

// Press treats axCannotComplete as success: an app does not reply while the press keeps a dialog open.
func (e element) Press() error {
	if err := e.ctx.Err(); err != nil {
		return err
	}
	if status := performAction(e.reference, native.CreateString("AXPress")); status != axSuccess && status != axCannotComplete {
		return fmt.Errorf("perform AXPress: AXError %d", status)
	}
	return nil
}

// readAttributes takes one round trip. In the reply, a missing attribute is an AXValue with an error.
func (e element) readAttributes() (accessibility.Attributes, error) {
	if err := e.ctx.Err(); err != nil {
		return accessibility.Attributes{}, err
	}
	names := make([]native.ID, len(nodeAttributeNames))
	for index, name := range nodeAttributeNames {
		names[index] = native.CreateString(name)
	}
	var reply native.ID
	if status := copyAttributes(e.reference, native.CreateArray(names...), 0, &reply); status != axSuccess {
		return accessibility.Attributes{}, convertReadStatus(status, "attributes")
	}
	values := map[string]native.ID{}
	for index, value := range native.ReadArray(native.Autorelease(reply)) {
		values[nodeAttributeNames[index]] = value
	}
	return accessibility.Attributes{
		Role:        native.ReadString(values["AXRole"]),
		Subrole:     native.ReadString(values["AXSubrole"]),
		Title:       native.ReadString(values["AXTitle"]),
		Description: native.ReadString(values["AXDescription"]),
		Identifier:  native.ReadString(values["AXIdentifier"]),
		IsDisabled:  native.ReadInteger(values["AXEnabled"], 1) == 0,
		KeyEquivalent: accessibility.KeyEquivalent{
			Character:    native.ReadString(values["AXMenuItemCmdChar"]),
			Glyph:        native.ReadInteger(values["AXMenuItemCmdGlyph"], 0),
			ModifierMask: native.ReadInteger(values["AXMenuItemCmdModifiers"], 0),
		},
	}, nil
}

func createAppElement(app native.ID) native.ID {
	limitMessagingTime()
	return native.Autorelease(createProcessElement(getProcessID(app)))
}

// readAttribute returns an autoreleased value, or 0 if reference is 0 or lacks the attribute.
func readAttribute(reference native.ID, name string) (native.ID, error) {
	if reference == 0 {
		return 0, nil
	}
	var value native.ID
	if status := copyAttribute(reference, native.CreateString(name), &value); status != axSuccess {
		return 0, convertReadStatus(status, name)
	}
	return native.Autorelease(value), nil
}

// convertReadStatus returns nil for a failure that concerns one element, such as a custom view in a
// menu, so that the other elements can still be read.
func convertReadStatus(status int32, name string) error {
	switch status {
	case axNoValue, axAttributeUnsupported, axInvalidElement, axFailure, axNotImplemented:
		return nil
	case axAPIDisabled:
		return protocol.NewPermissionError(protocol.PermissionAccessibility)
	case axCannotComplete:
		return protocol.Errorf(protocol.CodeTimeout, "read %s: no reply within %d s", name, messagingTimeoutSeconds)
	default:
		return fmt.Errorf("read %s: AXError %d", name, status)
	}
}
