package action_test

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

// lateDelay exceeds the time that input may wait.
const lateDelay = 300 * time.Millisecond

// testPayload names an action in the recorded calls. A blocking one waits for fixture.unblock.
type testPayload struct {
	Name       string `json:"name"`
	IsBlocking bool   `json:"isBlocking"`
}

// fixture is a connected deck and an engine with the kinds "input", "foreground", "background",
// "ordered" and "sequence".
type fixture struct {
	t       *testing.T
	engine  *action.Engine
	deck    *linktest.Deck
	calls   chan string
	unblock chan struct{}

	isLocked, isInputDenied atomic.Bool
}

func startFixture(t *testing.T) *fixture {
	f := &fixture{t: t, engine: action.NewEngine(), calls: make(chan string, 4096), unblock: make(chan struct{})}
	f.engine.SetDesktop(action.Desktop{
		IsScreenLocked: f.isLocked.Load,
		CanPostInput:   func() bool { return !f.isInputDenied.Load() },
		FocusTarget:    f.focusTarget,
	})
	f.registerKind("input", action.ClassInput)
	f.registerKind("foreground", action.ClassForeground)
	f.registerKind("background", action.ClassBackground)
	f.registerKind("ordered", action.ClassBackground)
	action.Register(f.engine, "sequence", action.Executor[[]protocol.Action]{Run: f.runSequence})
	hub := linktest.NewHub()
	hub.OnConnect(f.engine.Attach)
	f.deck = linktest.ConnectInMemory(t, hub)
	return f
}

func (f *fixture) registerKind(kind string, class action.Class) {
	action.Register(f.engine, kind, action.Executor[testPayload]{
		Class:     class,
		IsOrdered: kind == "ordered",
		Run:       func(ctx context.Context, payload testPayload) error { return f.recordCall(ctx, payload, "run") },
		Hold: func(ctx context.Context, payload testPayload) (action.Release, error) {
			release := func() error { return f.recordCall(ctx, testPayload{Name: payload.Name}, "up") }
			return release, f.recordCall(ctx, payload, "down")
		},
		Adjust: func(ctx context.Context, payload testPayload, delta int) error {
			return f.recordCall(ctx, payload, fmt.Sprint("delta ", delta))
		},
		SetValue: func(ctx context.Context, payload testPayload, value float64) error {
			return f.recordCall(ctx, payload, fmt.Sprint("value ", value))
		},
		Move: func(ctx context.Context, payload testPayload, deltaX, deltaY float64) error {
			return f.recordCall(ctx, payload, fmt.Sprint("move ", deltaX, deltaY))
		},
	})
}

func (f *fixture) recordCall(ctx context.Context, payload testPayload, operation string) error {
	f.calls <- payload.Name + " " + operation
	if !payload.IsBlocking {
		return nil
	}
	invocation, _ := action.GetInvocation(ctx)
	if invocation.ID == "" {
		ctx = f.t.Context() // A control's executor blocks past the deadline of its movement.
	}
	select {
	case <-f.unblock:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (f *fixture) focusTarget(_ context.Context, target protocol.Target) error {
	if !target.Activate {
		return protocol.Errorf(protocol.CodeWrongApp, "another app is in front")
	}
	f.calls <- target.BundleIDs[0] + " activate"
	return nil
}

func (f *fixture) runSequence(ctx context.Context, steps []protocol.Action) error {
	for _, step := range steps {
		if err := f.engine.Run(ctx, step); err != nil {
			return err
		}
	}
	return nil
}

func encodeAction(kind, name string) string {
	return fmt.Sprintf(`{"kind":%q,"payload":{"name":%q}}`, kind, name)
}

func encodeBlockingAction(kind, name string) string {
	return fmt.Sprintf(`{"kind":%q,"payload":{"name":%q,"isBlocking":true}}`, kind, name)
}

// startAction sends an action with further JSON fields, such as `"phase":"down"`, and returns its id.
func (f *fixture) startAction(encodedAction string, fields ...string) string {
	message := `{"t":"action","action":` + encodedAction
	for _, field := range fields {
		message += "," + field
	}
	return f.deck.StartRequest(message + "}")
}

func (f *fixture) runAction(encodedAction string, fields ...string) linktest.Result {
	return f.deck.WaitForResult(f.startAction(encodedAction, fields...))
}

// blockInputQueue keeps later input waiting until unblock is closed.
func (f *fixture) blockInputQueue() {
	f.startAction(encodeBlockingAction("input", "blocker"))
	f.requireCalls("blocker run")
}

// waitUntilReceived returns once the engine has received every message that was sent before.
func (f *fixture) waitUntilReceived() {
	f.deck.Request(`{"t":"query","kind":"none"}`)
}

func (f *fixture) requireCalls(expectedCalls ...string) {
	f.t.Helper()
	for _, expected := range expectedCalls {
		select {
		case actual := <-f.calls:
			require.Equal(f.t, expected, actual)
		case <-time.After(linktest.Timeout):
			f.t.Fatalf("no call %q within %v", expected, linktest.Timeout)
		}
	}
}
