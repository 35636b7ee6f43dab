package action

import (
	"context"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

// maxOrderedDelay keeps the presses that pile up behind a frozen app from running when it recovers.
const maxOrderedDelay = 2 * time.Second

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

// checkDelay drops a press that has waited in its queue for too long.
func (p press) checkDelay() error {
	delay := time.Since(p.receivedAt)
	if (p.bound.class == ClassInput && delay > maxInputDelay) || (p.bound.isOrdered && delay > maxOrderedDelay) {
		return protocol.Errorf(protocol.CodeTimeout, "the action waited %v behind earlier ones", delay)
	}
	return nil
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
