// Package action routes actions to the executor of their kind.
package action

import (
	"context"
	"encoding/json"

	"maccontrolpad/companion/internal/protocol"
)

// Class states how the engine schedules and guards an action kind.
type Class int

const (
	// ClassBackground actions need no focus and take none. They run concurrently.
	ClassBackground Class = iota
	// ClassForeground actions act on the front app, so they honor a target and are refused while the
	// computer is locked. They can be slow, and run concurrently.
	ClassForeground
	// ClassInput actions are guarded like ClassForeground, return quickly, and run in the order in
	// which their deck sent them.
	ClassInput
)

// Release ends a hold.
type Release = func() error

// Executor performs one action kind, whose payload is decoded as P. An operation that is nil
// answers CodeInvalid.
type Executor[P any] struct {
	Class Class
	// Run performs a key press.
	Run func(ctx context.Context, payload P) error
	// Hold starts the action of a hold key.
	Hold func(ctx context.Context, payload P) (Release, error)
	// Adjust applies the steps of an endless knob or a relative slider.
	Adjust func(ctx context.Context, payload P, delta int) error
	// SetValue applies the value of a bounded knob or an absolute slider.
	SetValue func(ctx context.Context, payload P, value float64) error
	// Move applies movement on a pad.
	Move func(ctx context.Context, payload P, deltaX, deltaY float64) error
}

// operations is an Executor bound to one decoded payload.
type operations interface {
	run(ctx context.Context) error
	hold(ctx context.Context) (Release, error)
}

type boundExecutor[P any] struct {
	kind     string
	executor Executor[P]
	payload  P
}

// Register adds an action kind to engine. It must be called before the link accepts decks.
func Register[P any](engine *Engine, kind string, executor Executor[P]) {
	engine.kinds[kind] = registration{
		class: executor.Class,
		bindPayload: func(encoded json.RawMessage) (operations, error) {
			payload, err := protocol.Decode[P](encoded)
			return boundExecutor[P]{kind: kind, executor: executor, payload: payload}, err
		},
	}
}

func (b boundExecutor[P]) run(ctx context.Context) error {
	if b.executor.Run == nil {
		return b.refuseOperation("run")
	}
	return b.executor.Run(ctx, b.payload)
}

func (b boundExecutor[P]) hold(ctx context.Context) (Release, error) {
	if b.executor.Hold == nil {
		return nil, b.refuseOperation("hold")
	}
	return b.executor.Hold(ctx, b.payload)
}

func (b boundExecutor[P]) refuseOperation(operation string) error {
	return protocol.Errorf(protocol.CodeInvalid, "action kind %q has no %s operation", b.kind, operation)
}
