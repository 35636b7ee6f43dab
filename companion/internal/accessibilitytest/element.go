// Package accessibilitytest builds accessibility trees in memory.
package accessibilitytest

import "maccontrolpad/companion/internal/accessibility"

// Element is an accessibility.Element with fixed children.
type Element struct {
	accessibility.Attributes
	Children []*Element
	// OnPress can be nil.
	OnPress func()
}

// NewGroup returns an element without attributes, such as a menu bar or an app's root.
func NewGroup(children ...*Element) *Element {
	return &Element{Children: children}
}

// NewMenu returns a menu item that opens a submenu. As on macOS, its only child has the menu role.
func NewMenu(title string, items ...*Element) *Element {
	submenu := &Element{Attributes: accessibility.Attributes{Role: accessibility.RoleMenu}, Children: items}
	return &Element{Attributes: accessibility.Attributes{Title: title}, Children: []*Element{submenu}}
}

// NewItem returns a menu item without a submenu.
func NewItem(title string, onPress func()) *Element {
	return &Element{Attributes: accessibility.Attributes{Title: title}, OnPress: onPress}
}

// NewButton returns a button with a title.
func NewButton(title string, onPress func()) *Element {
	return &Element{Attributes: accessibility.Attributes{Role: accessibility.RoleButton, Title: title}, OnPress: onPress}
}

// NewWindow returns a window whose close button calls onClose.
func NewWindow(title string, onClose func(), content ...*Element) *Element {
	closeButton := NewButton("", onClose)
	closeButton.Subrole = accessibility.SubroleCloseButton
	return &Element{
		Attributes: accessibility.Attributes{Role: accessibility.RoleWindow, Title: title},
		Children:   []*Element{closeButton, NewGroup(content...)},
	}
}

// ListChildren implements accessibility.Element.
func (e *Element) ListChildren() ([]accessibility.Node, error) {
	nodes := make([]accessibility.Node, len(e.Children))
	for index, child := range e.Children {
		nodes[index] = accessibility.Node{Element: child, Attributes: child.Attributes}
	}
	return nodes, nil
}

// Press implements accessibility.Element.
func (e *Element) Press() error {
	if e.OnPress != nil {
		e.OnPress()
	}
	return nil
}
