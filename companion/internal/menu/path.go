package menu

import (
	"slices"
	"strings"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/label"
	"maccontrolpad/companion/internal/protocol"
)

// appleMenuTitle is the title of the system's menu in every language.
const appleMenuTitle = "Apple"

// ListItems returns the items of a menu bar or of an item's submenu, without separators.
func ListItems(parent accessibility.Element) ([]accessibility.Node, error) {
	items, err := parent.ListChildren()
	if len(items) > 0 && items[0].Role == accessibility.RoleMenu {
		items, err = items[0].ListChildren()
	}
	return slices.DeleteFunc(items, func(item accessibility.Node) bool { return label.Normalize(item.Title) == "" }), err
}

// ListAppMenus returns the menus of a menu bar, without the Apple menu.
func ListAppMenus(menuBar accessibility.Element) ([]accessibility.Node, error) {
	menus, err := ListItems(menuBar)
	if len(menus) > 0 && menus[0].Title == appleMenuTitle {
		menus = menus[1:]
	}
	return menus, err
}

// findPath returns the item at path. Its CodeNotFound error names the first title that is missing.
func findPath(menuBar accessibility.Element, path []string) (accessibility.Node, error) {
	item := accessibility.Node{Element: menuBar}
	for _, title := range path {
		items, err := ListItems(item)
		if err != nil {
			return accessibility.Node{}, err
		}
		var found bool
		if item, found = findTitle(items, title); !found {
			return accessibility.Node{}, protocol.Errorf(protocol.CodeNotFound, "%s", strings.TrimSpace(title))
		}
	}
	return item, nil
}

// findTitle ignores a trailing ellipsis only if no item matches with it, because a menu can have
// both "Empty Trash…", which asks first, and "Empty Trash", which does not.
func findTitle(items []accessibility.Node, title string) (item accessibility.Node, found bool) {
	for _, normalize := range []func(string) string{label.Normalize, normalizeWithoutEllipsis} {
		for _, candidate := range items {
			if normalize(candidate.Title) == normalize(title) && (!found || item.IsDisabled) {
				item, found = candidate, true
			}
		}
		if found {
			break
		}
	}
	return item, found
}

func normalizeWithoutEllipsis(title string) string {
	return strings.TrimSpace(strings.TrimSuffix(label.Normalize(title), "..."))
}
