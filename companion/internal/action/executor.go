// Package action routes actions to the executor of their kind.
package action

import (
	"cmp"
	"context"
	"encoding/json"
	"math"
	"time"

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

const (
	// NoTimeout is the Timeout of an executor that runs until it finishes or is cancelled.
	NoTimeout time.Duration = math.MaxInt64

	defaultTimeout = 10 * time.Second
)

// Release ends a hold.
type Release = func() error

// Executor performs one action kind, whose payload is decoded as P. An operation that is nil
// answers CodeInvalid.
type Executor[P any] struct {
	Class Class
	// IsOrdered makes a deck's presses of this kind run one after another, in any class.
	IsOrdered bool
	// Timeout bounds the context of each operation. Zero selects 10 seconds.
	Timeout time.Duration
	// Run performs a key press.
	Run func(ctx context.Context, payload P) error
	// Hold starts the action of a hold key. Its context ends when it returns.
	Hold func(ctx context.Context, payload P) (Release, error)
	// Adjust applies the steps of an endless knob or a relative slider.
	Adjust func(ctx context.Context, payload P, delta int) error
	// SetValue applies the value of a bounded knob or an absolute slider.
	SetValue func(ctx context.Context, payload P, value float64) error
	// Move applies movement on a pad.
	Move func(ctx context.Context, payload P, deltaX, deltaY float64) error
}

// Register adds an action kind to engine. It must be called before the link accepts decks.
func Register[P any](engine *Engine, kind string, executor Executor[P]) {
	engine.binders[kind] = func(encoded json.RawMessage) (boundAction, error) {
		payload, err := protocol.Decode[P](encoded)
		return boundAction{
			class:      executor.Class,
			isOrdered:  executor.IsOrdered,
			timeout:    cmp.Or(executor.Timeout, defaultTimeout),
			operations: boundExecutor[P]{kind: kind, executor: &executor, payload: payload},
		}, err
	}
}
