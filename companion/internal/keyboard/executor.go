package keyboard

import (
	"context"

	"maccontrolpad/companion/internal/action"
)

type shortcutPayload struct {
	Keys string `json:"keys"`
}

// RegisterActions adds the "shortcut" action kind to engine.
func (k *Keyboard) RegisterActions(engine *action.Engine) {
	action.Register(engine, "shortcut", action.Executor[shortcutPayload]{
		Class: action.ClassInput,
		Run: func(_ context.Context, payload shortcutPayload) error {
			return k.TapShortcut(payload.Keys)
		},
		Hold: func(_ context.Context, payload shortcutPayload) (action.Release, error) {
			return k.HoldShortcut(payload.Keys)
		},
	})
}
