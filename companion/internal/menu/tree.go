package menu

import "maccontrolpad/companion/internal/accessibility"

// maxItemsPerMenu bounds the time that a bookmark, history or font menu takes to read.
const maxItemsPerMenu = 500

type treeItem struct {
	Title    string      `json:"title"`
	Shortcut string      `json:"shortcut,omitempty"`
	Children []*treeItem `json:"children,omitempty"`

	element accessibility.Element
}

func readTree(menuBar accessibility.Element) ([]*treeItem, error) {
	nodes, err := ListAppMenus(menuBar)
	if err != nil {
		return nil, err
	}
	menus := convertNodes(nodes)
	for _, menu := range menus {
		if err := readDescendants(menu); err != nil {
			return nil, err
		}
	}
	return menus, nil
}

// readDescendants reads breadth first, so that maxItemsPerMenu omits the most deeply nested items.
func readDescendants(menu *treeItem) error {
	remainingCount := maxItemsPerMenu
	for queue := []*treeItem{menu}; len(queue) > 0 && remainingCount > 0; queue = queue[1:] {
		parent := queue[0]
		nodes, err := ListItems(parent.element)
		if err != nil {
			return err
		}
		parent.Children = convertNodes(nodes[:min(len(nodes), remainingCount)])
		remainingCount -= len(parent.Children)
		queue = append(queue, parent.Children...)
	}
	return nil
}

func convertNodes(nodes []accessibility.Node) []*treeItem {
	items := make([]*treeItem, len(nodes))
	for index, node := range nodes {
		items[index] = &treeItem{Title: node.Title, Shortcut: formatShortcut(node.KeyEquivalent), element: node.Element}
	}
	return items
}
