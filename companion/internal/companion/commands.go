package companion

import (
	"maccontrolpad/companion/internal/accessibility"
	"maccontrolpad/companion/internal/appcommand"
	"maccontrolpad/companion/internal/automation"
	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/menu"
)

// CommandPlatform is the operating system's side of menu items, app commands, click text and
// automations. Every field is optional. App commands need both Accessibility and Photoshop.
type CommandPlatform struct {
	Accessibility accessibility.Driver
	Photoshop     appcommand.PhotoshopDriver
	Screen        clicktext.Screen
	Automations   automation.Runner
}

func (c *Companion) registerCommands() error {
	if c.platform.Accessibility != nil {
		menu.Register(c.engine, c.Hub, c.platform.Accessibility, c.frontApp.FrontApp)
	}
	if c.platform.Accessibility != nil && c.platform.Photoshop != nil {
		c.registerAppCommands()
	}
	if c.platform.Screen != nil {
		clicktext.Register(c.engine, c.platform.Screen, c.platform.IsScreenLocked)
	}
	if c.platform.Automations != nil {
		automation.Register(c.engine, c.Hub, c.platform.Automations)
	}
	return nil
}

func (c *Companion) registerAppCommands() {
	photoshop := appcommand.NewPhotoshop(c.platform.Photoshop, c.state.Replace, c.frontApp.FrontApp)
	zoom := appcommand.NewZoom(c.platform.Accessibility, c.state.Replace, c.platform.Apps)
	appcommand.Register(c.engine, photoshop, zoom)
	c.Hub.OnConnect(photoshop.Attach)
	c.Hub.RunWhileConnected(photoshop.PollValues)
	c.Hub.RunWhileConnected(zoom.PollMeeting)
}
