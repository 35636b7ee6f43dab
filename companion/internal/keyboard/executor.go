package keyboard

import (
	"context"
	"math"

	"maccontrolpad/companion/internal/action"
)

type shortcutPayload struct {
	Keys     string `json:"keys"`
	Decrease string `json:"decrease"`
	Increase string `json:"increase"`
	Left     string `json:"left"`
	Right    string `json:"right"`
	Up       string `json:"up"`
	Down     string `json:"down"`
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
		Adjust: func(ctx context.Context, payload shortcutPayload, delta int) error {
			return k.tapSteps(ctx, delta, payload.Decrease, payload.Increase)
		},
		Move: func(ctx context.Context, payload shortcutPayload, deltaX, deltaY float64) error {
			if err := k.tapSteps(ctx, int(math.Round(deltaX)), payload.Left, payload.Right); err != nil {
				return err
			}
			return k.tapSteps(ctx, int(math.Round(deltaY)), payload.Up, payload.Down)
		},
	})
}

// tapSteps taps the shortcut of delta's sign once for each step, until ctx ends.
func (k *Keyboard) tapSteps(ctx context.Context, delta int, negativeShortcut, positiveShortcut string) error {
	shortcut, stepCount := positiveShortcut, delta
	if delta < 0 {
		shortcut, stepCount = negativeShortcut, -delta
	}
	for range stepCount {
		if err := ctx.Err(); err != nil {
			return err
		}
		if err := k.TapShortcut(shortcut); err != nil {
			return err
		}
	}
	return nil
}
