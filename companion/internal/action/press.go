package action

import (
	"context"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

type actionMessage struct {
	Action protocol.Action  `json:"action"`
	Phase  string           `json:"phase"`
	Target *protocol.Target `json:"target"`

	// One of these inputs lets an editor try the action of a knob, slider or pad without binding it.
	Delta  int      `json:"delta"`
	Value  *float64 `json:"value"`
	DeltaX float64  `json:"dx"`
	DeltaY float64  `json:"dy"`
}

// press is a decoded "action" message.
type press struct {
	actionMessage
	bound      boundAction
	receivedAt time.Time
}

func (p press) callExecutor(ctx context.Context) error {
	trial := movement{Delta: p.Delta, Value: p.Value, DeltaX: p.DeltaX, DeltaY: p.DeltaY}
	switch {
	case p.Delta != 0:
		trial.Type = "knob"
	case p.Value != nil:
		trial.Type = "value"
	case p.DeltaX != 0 || p.DeltaY != 0:
		trial.Type = "pad"
	default:
		return p.bound.run(ctx)
	}
	if err := trial.validate(); err != nil {
		return err
	}
	return trial.callExecutor(ctx, p.bound)
}
