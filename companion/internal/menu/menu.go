// Package menu chooses an app's menu items by path, and lists them with their shortcuts.
package menu

import (
	"cmp"
	"context"
	"encoding/json"

	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

const maxPathLength = 10

type payload struct {
	Path []string `json:"path"`
}

type queryParameters struct {
	BundleID string `json:"bundleId"`
}

type queryResult struct {
	App   apps.App    `json:"app"`
	Items []*treeItem `json:"items"`
}

type service struct {
	driver      accessibility.Driver
	getFrontApp func() apps.App
}

// Register adds the "menu" action kind and the "menus" query.
func Register(engine *action.Engine, hub *link.Hub, driver accessibility.Driver, getFrontApp func() apps.App) {
	s := service{driver: driver, getFrontApp: getFrontApp}
	action.Register(engine, "menu", action.Executor[payload]{Class: action.ClassForeground, Run: s.pressItem})
	hub.OnConnect(func(session *link.Session) { session.HandleQuery("menus", s.listMenus) })
}

func (s service) pressItem(ctx context.Context, request payload) error {
	if length := len(request.Path); length == 0 || length > maxPathLength {
		return protocol.Errorf(protocol.CodeInvalid, "path length must be between 1 and %d, received %d", maxPathLength, length)
	}
	return s.inspectApp(ctx, s.getFrontApp().BundleID, func(app accessibility.App) error {
		item, err := findPath(app.MenuBar, request.Path)
		if err != nil {
			return err
		}
		if item.IsDisabled {
			return protocol.Errorf(protocol.CodeFailed, "menu item %q is disabled", item.Title)
		}
		return item.Press()
	})
}

func (s service) listMenus(ctx context.Context, encoded json.RawMessage) (any, error) {
	parameters, err := protocol.Decode[queryParameters](encoded)
	if err != nil {
		return nil, err
	}
	var result queryResult
	err = s.inspectApp(ctx, cmp.Or(parameters.BundleID, s.getFrontApp().BundleID), func(app accessibility.App) (err error) {
		result.App = app.App
		result.Items, err = readTree(app.MenuBar)
		return err
	})
	return result, err
}

func (s service) inspectApp(ctx context.Context, bundleID string, inspect func(accessibility.App) error) error {
	if err := s.driver.RequirePermission(); err != nil {
		return err
	}
	return s.driver.InspectApp(ctx, bundleID, inspect)
}
