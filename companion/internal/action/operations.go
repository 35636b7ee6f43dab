package action

import (
	"context"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

// operations is an Executor bound to one decoded payload.
type operations interface {
	run(ctx context.Context) error
	hold(ctx context.Context) (Release, error)
	adjust(ctx context.Context, delta int) error
	setValue(ctx context.Context, value float64) error
	move(ctx context.Context, deltaX, deltaY float64) error
}

type boundAction struct {
	operations
	class     Class
	isOrdered bool
	timeout   time.Duration
}

type boundExecutor[P any] struct {
	kind     string
	executor *Executor[P]
	payload  P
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

func (b boundExecutor[P]) adjust(ctx context.Context, delta int) error {
	if b.executor.Adjust == nil {
		return b.refuseOperation("knob")
	}
	return b.executor.Adjust(ctx, b.payload, delta)
}

func (b boundExecutor[P]) setValue(ctx context.Context, value float64) error {
	if b.executor.SetValue == nil {
		return b.refuseOperation("value")
	}
	return b.executor.SetValue(ctx, b.payload, value)
}

func (b boundExecutor[P]) move(ctx context.Context, deltaX, deltaY float64) error {
	if b.executor.Move == nil {
		return b.refuseOperation("pad")
	}
	return b.executor.Move(ctx, b.payload, deltaX, deltaY)
}

func (b boundExecutor[P]) refuseOperation(operation string) error {
	return protocol.Errorf(protocol.CodeInvalid, "action kind %q has no %s operation", b.kind, operation)
}
