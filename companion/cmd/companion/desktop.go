package main

import (
	"context"
	"net"

	"maccontrolpad/companion/internal/companion"
	"maccontrolpad/companion/internal/discovery"
)

// desktop is what openDesktop returns on each operating system.
type desktop struct {
	platform companion.Platform
	// advertiseService publishes service until ctx ends. Its error is logged, because decks can still
	// connect by address.
	advertiseService func(ctx context.Context, service discovery.Service) error
	// runStatusItem shows the menu-bar item until ctx ends. It is nil on a desktop without one.
	runStatusItem func(ctx context.Context, program *companion.Companion, address *net.TCPAddr, quit func()) error
	// disconnect runs after the last action has ended. It can be nil.
	disconnect func()
}
