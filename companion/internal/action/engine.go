package action

import (
	"context"
	"encoding/json"
	"maps"
	"slices"

	"maccontrolpad/companion/internal/protocol"
)

// knownKinds lists the action kinds of docs/protocol.md, whether or not this computer has them.
var knownKinds = []string{
	"shortcut", "menu", "scroll", "volume", "launch", "scene",
	"appCommand", "clickText", "automation", "macro", "plugin", "pointer",
}

type registration struct {
	class       Class
	bindPayload func(encoded json.RawMessage) (operations, error)
}

// Engine holds the executors that this computer supports.
type Engine struct {
	kinds map[string]registration
}

// NewEngine returns an engine with no action kind.
func NewEngine() *Engine {
	return &Engine{kinds: map[string]registration{}}
}

// ListKinds returns the supported action kinds, sorted.
func (e *Engine) ListKinds() []string {
	return slices.Sorted(maps.Keys(e.kinds))
}

// Run performs action once. Macros and plugins run their steps through it.
func (e *Engine) Run(ctx context.Context, action protocol.Action) error {
	bound, err := e.bindAction(action)
	if err != nil {
		return err
	}
	return bound.run(ctx)
}

// Hold starts action, which lasts until the caller invokes the returned Release.
func (e *Engine) Hold(ctx context.Context, action protocol.Action) (Release, error) {
	bound, err := e.bindAction(action)
	if err != nil {
		return nil, err
	}
	return bound.hold(ctx)
}

func (e *Engine) bindAction(action protocol.Action) (operations, error) {
	if registered, exists := e.kinds[action.Kind]; exists {
		return registered.bindPayload(action.Payload)
	}
	if slices.Contains(knownKinds, action.Kind) {
		return nil, protocol.Errorf(protocol.CodeUnsupported, "%s", action.Kind)
	}
	return nil, protocol.Errorf(protocol.CodeInvalid, "unknown action kind %q", action.Kind)
}
