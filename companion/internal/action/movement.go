package action

import (
	"context"
	"errors"
	"math"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

const (
	maxKnobDelta = 1000
	maxPadDelta  = 10_000
)

// movement is a "knob", "value" or "pad" message, or several of one control that were merged.
type movement struct {
	Type      string   `json:"t"`
	ControlID string   `json:"controlId"`
	Delta     int      `json:"delta"`
	Value     *float64 `json:"value"`
	DeltaX    float64  `json:"dx"`
	DeltaY    float64  `json:"dy"`

	control    *control
	receivedAt time.Time
}

func (m *movement) validate() error {
	switch {
	case m.Delta < -maxKnobDelta || m.Delta > maxKnobDelta:
		return protocol.Errorf(protocol.CodeInvalid, "delta must be between -%d and %[1]d, received %d", maxKnobDelta, m.Delta)
	case math.Abs(m.DeltaX) > maxPadDelta || math.Abs(m.DeltaY) > maxPadDelta:
		return protocol.Errorf(protocol.CodeInvalid, "dx and dy must be between -%d and %[1]d, received %g and %g", maxPadDelta, m.DeltaX, m.DeltaY)
	case m.Type == "value" && m.Value == nil:
		return protocol.Errorf(protocol.CodeInvalid, "value must be a number")
	default:
		return nil
	}
}

// merge sums the deltas and keeps the latest value, if next is of the same control and type.
func (m *movement) merge(next *movement) (isMerged bool) {
	if next.control != m.control || next.Type != m.Type {
		return false
	}
	m.Delta += next.Delta
	m.DeltaX += next.DeltaX
	m.DeltaY += next.DeltaY
	m.Value, m.receivedAt = next.Value, next.receivedAt
	return true
}

// apply calls the control's executor. Input that is late is dropped, which is not a failure.
func (m *movement) apply(ctx context.Context) error {
	if m.control.action.class != ClassInput {
		return m.callExecutor(ctx, m.control.action)
	}
	ctx, cancel := context.WithDeadline(ctx, m.receivedAt.Add(maxInputDelay))
	defer cancel()
	if ctx.Err() != nil {
		return nil
	}
	if err := m.callExecutor(ctx, m.control.action); !errors.Is(err, context.DeadlineExceeded) {
		return err
	}
	return nil
}

func (m *movement) callExecutor(ctx context.Context, bound boundAction) error {
	switch m.Type {
	case "knob":
		return bound.adjust(ctx, m.Delta)
	case "value":
		return bound.setValue(ctx, *m.Value)
	default:
		return bound.move(ctx, m.DeltaX, m.DeltaY)
	}
}
