// Package companion assembles the portable packages into the running program. An entry point hands
// in the Platform, which is all that the companion knows of its operating system.
package companion

import (
	"context"
	"encoding/json"
	"net"

	"golang.org/x/sync/errgroup"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/pairing"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
	"maccontrolpad/companion/internal/storage"
)

// Platform is the operating system's side of every feature. A feature whose optional field is nil
// answers "unsupported".
type Platform struct {
	ComputerName  string
	OSVersion     string
	PairingPrompt pairing.Prompt
	// ReadPermissions returns the state of each permission that the operating system has.
	ReadPermissions func() map[protocol.Permission]bool

	InputPlatform
	CommandPlatform
	WidgetPlatform
	PluginPlatform
}

// Companion is the assembled program.
type Companion struct {
	Registry *pairing.Registry
	Hub      *link.Hub

	platform      Platform
	dataDirectory *storage.Directory
	engine        *action.Engine
	state         *state.Store
	keyboard      *keyboard.Keyboard
	frontApp      *apps.FrontAppTracker
	// backgroundTasks run until their context ends. An error from one stops the companion.
	backgroundTasks []func(context.Context) error
}

// New loads the files in dataDirectory and registers every feature that platform supports.
func New(dataDirectory *storage.Directory, platform Platform) (*Companion, error) {
	registry, err := pairing.OpenRegistry(dataDirectory)
	if err != nil {
		return nil, err
	}
	c := &Companion{
		Registry:      registry,
		platform:      platform,
		dataDirectory: dataDirectory,
		engine:        action.NewEngine(),
		keyboard:      keyboard.New(platform.Keyboard),
		frontApp:      apps.NewFrontAppTracker(platform.FrontApp),
	}
	c.Hub = link.NewHub(c.createWelcome)
	c.state = state.NewStore(c.Hub)
	c.Hub.OnConnect(c.frontApp.Attach)
	c.Hub.OnConnect(c.engine.Attach)
	c.Hub.OnConnect(c.handleUnpair)
	c.Hub.OnConnect(c.handlePermissionsQuery)
	c.backgroundTasks = append(c.backgroundTasks, c.frontApp.Run)

	for _, registerFeature := range []func() error{
		c.registerInput, c.registerCommands, c.registerMacros, c.registerSync, c.registerWidgets, c.registerPlugins,
	} {
		if err := registerFeature(); err != nil {
			return nil, err
		}
	}
	c.Hub.OnConnect(c.state.Attach)
	return c, nil
}

// Run serves decks on listener until ctx ends.
func (c *Companion) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, task := range c.backgroundTasks {
		group.Go(func() error { return task(ctx) })
	}
	server := &link.Server{
		Registry: c.Registry,
		Pairing:  pairing.NewManager(c.Registry, c.platform.PairingPrompt),
		Hub:      c.Hub,
	}
	group.Go(func() error { return server.Serve(ctx, listener) })
	return group.Wait()
}

func (c *Companion) createWelcome() any {
	return protocol.Welcome{
		Type:        "welcome",
		Name:        c.platform.ComputerName,
		OS:          c.platform.OSVersion,
		ActionKinds: c.engine.ListKinds(),
		Permissions: c.platform.ReadPermissions(),
	}
}

// handlePermissionsQuery lets a deck learn of a permission that was granted after its welcome.
func (c *Companion) handlePermissionsQuery(session *link.Session) {
	session.HandleQuery("permissions", func(context.Context, json.RawMessage) (any, error) {
		return c.platform.ReadPermissions(), nil
	})
}

// handleUnpair lets a deck revoke its own pair token, which ends its session.
func (c *Companion) handleUnpair(session *link.Session) {
	link.HandleRequest(session, "unpair", func(context.Context, struct{}) (any, error) {
		return nil, c.Registry.RemoveDevice(session.PairingID)
	})
}
