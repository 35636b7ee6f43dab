package action

import (
	"context"
	"encoding/json"
	"maps"
	"slices"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

// knownKinds lists the action kinds of docs/protocol.md, whether or not this computer has them.
var knownKinds = []string{
	"shortcut", "menu", "scroll", "volume", "launch", "scene",
	"appCommand", "clickText", "automation", "macro", "plugin", "pointer",
}

// Engine holds the executors that this computer supports.
type Engine struct {
	binders map[string]func(payload json.RawMessage) (boundAction, error)
	desktop Desktop
}

// NewEngine returns an engine with no action kind and no guard.
func NewEngine() *Engine {
	return &Engine{binders: map[string]func(json.RawMessage) (boundAction, error){}}
}

// ListKinds returns the supported action kinds, sorted.
func (e *Engine) ListKinds() []string {
	return slices.Sorted(maps.Keys(e.binders))
}

// Attach performs the keys, knobs, sliders and pads of a new session.
func (e *Engine) Attach(session *link.Session) {
	inputQueue := &queue{}
	attachDispatcher(e, session, inputQueue)
	attachControls(e, session, inputQueue)
}

// Run performs action once, with the guards of its class. Macros and plugins run their steps through it.
func (e *Engine) Run(ctx context.Context, action protocol.Action) error {
	bound, err := e.bindAction(action)
	if err != nil {
		return err
	}
	return e.performOperation(ctx, bound, bound.run)
}

// performOperation calls one operation of bound under its guards and its timeout.
func (e *Engine) performOperation(ctx context.Context, bound boundAction, operation func(context.Context) error) error {
	if err := ctx.Err(); err != nil {
		return err
	}
	if bound.class != ClassBackground {
		if err := e.GuardInput(ctx); err != nil {
			return err
		}
	}
	if bound.timeout == NoTimeout {
		return operation(ctx)
	}
	ctx, cancel := context.WithTimeout(ctx, bound.timeout)
	defer cancel()
	return operation(ctx)
}

func (e *Engine) bindAction(action protocol.Action) (boundAction, error) {
	if bindPayload, exists := e.binders[action.Kind]; exists {
		return bindPayload(action.Payload)
	}
	if slices.Contains(knownKinds, action.Kind) {
		return boundAction{}, protocol.Errorf(protocol.CodeUnsupported, "%s", action.Kind)
	}
	return boundAction{}, protocol.Errorf(protocol.CodeInvalid, "unknown action kind %.40q", action.Kind)
}
