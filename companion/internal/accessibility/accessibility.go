// Package accessibility describes another app's menus and windows as a tree of elements.
package accessibility

import (
	"context"

	"maccontrolpad/companion/internal/apps"
)

// The roles and subroles that the companion distinguishes.
const (
	RoleWindow         = "AXWindow"
	RoleMenu           = "AXMenu"
	RoleButton         = "AXButton"
	SubroleCloseButton = "AXCloseButton"
)

// Driver is the operating system's accessibility interface.
type Driver interface {
	// RequirePermission returns CodePermission unless access is granted, and can prompt the user.
	RequirePermission() error
	// InspectApp calls inspect with the running app that matches bundleID, which can end in "*". The
	// app's elements are valid until inspect returns, and fail once ctx ends. InspectApp returns
	// CodeNotRunning or CodePermission without calling inspect, and never prompts.
	InspectApp(ctx context.Context, bundleID string, inspect func(App) error) error
}

// App is a running app.
type App struct {
	apps.App
	// Root has the app's windows among its children.
	Root    Element
	MenuBar Element
}

// Element is a handle to a part of an app's user interface.
type Element interface {
	ListChildren() ([]Node, error)
	Press() error
}

// Node is an element with the attributes that it had when it was listed.
type Node struct {
	Element
	Attributes
}

// Attributes holds an element's attributes. One that the element lacks has its zero value.
type Attributes struct {
	Role        string
	Subrole     string
	Title       string
	Description string
	// Identifier is the same in every language.
	Identifier    string
	IsDisabled    bool
	KeyEquivalent KeyEquivalent
}

// KeyEquivalent is a menu item's shortcut: AXMenuItemCmdChar, AXMenuItemCmdGlyph and
// AXMenuItemCmdModifiers.
type KeyEquivalent struct {
	Character    string
	Glyph        int
	ModifierMask int
}

// The bits of KeyEquivalent.ModifierMask. A mask of 0 means Command alone.
const (
	MaskShift = 1 << iota
	MaskOption
	MaskControl
	MaskNoCommand
	MaskFunction
)
