package action

import (
	"context"
	"sync/atomic"

	"maccontrolpad/companion/internal/protocol"
)

// Desktop answers whether input may be posted now. A nil field skips its guard.
type Desktop struct {
	IsScreenLocked func() bool
	CanPostInput   func() bool
	// FocusTarget returns nil once the target's app is in front.
	FocusTarget func(ctx context.Context, target protocol.Target) error
}

// pendingTarget holds a message's target until an operation has found it in front.
type pendingTarget = atomic.Pointer[protocol.Target]

type targetKey struct{}

// SetDesktop sets the guards. It must be called before the link accepts decks.
func (e *Engine) SetDesktop(desktop Desktop) {
	e.desktop = desktop
}

// GuardInput returns nil if keys, text or clicks may be posted now. It checks the target of ctx only
// until that succeeds once, because a macro's own steps may change the front app.
func (e *Engine) GuardInput(ctx context.Context) error {
	if e.desktop.IsScreenLocked != nil && e.desktop.IsScreenLocked() {
		return protocol.Errorf(protocol.CodeLocked, "the screen is locked")
	}
	if e.desktop.CanPostInput != nil && !e.desktop.CanPostInput() {
		return protocol.NewPermissionError(protocol.PermissionAccessibility)
	}
	if target := getTarget(ctx); target != nil && e.desktop.FocusTarget != nil {
		if err := e.desktop.FocusTarget(ctx, *target); err != nil {
			return err
		}
		ReplaceTarget(ctx, nil)
	}
	return ctx.Err()
}

// ReplaceTarget sets the target of the remaining steps of a macro or plugin action. After nil, they
// act on whichever app is in front.
func ReplaceTarget(ctx context.Context, target *protocol.Target) {
	if pending, found := ctx.Value(targetKey{}).(*pendingTarget); found {
		pending.Store(target)
	}
}

func getTarget(ctx context.Context) *protocol.Target {
	if pending, found := ctx.Value(targetKey{}).(*pendingTarget); found {
		return pending.Load()
	}
	return nil
}

func withTarget(ctx context.Context, target *protocol.Target) context.Context {
	pending := &pendingTarget{}
	if target != nil && len(target.BundleIDs) > 0 {
		pending.Store(target)
	}
	return context.WithValue(ctx, targetKey{}, pending)
}
