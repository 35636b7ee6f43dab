package action

import (
	"context"

	"maccontrolpad/companion/internal/link"
)

// Invocation identifies the "action" message that an executor is running.
type Invocation struct {
	ID      string
	Session *link.Session
}

type invocationKey struct{}

// GetInvocation returns the invocation of an executor's context, for executors that report progress.
func GetInvocation(ctx context.Context) (invocation Invocation, found bool) {
	invocation, found = ctx.Value(invocationKey{}).(Invocation)
	return invocation, found
}

func withInvocation(ctx context.Context, invocation Invocation) context.Context {
	return context.WithValue(ctx, invocationKey{}, invocation)
}
