package action

import (
	"cmp"
	"context"
	"log/slog"
	"sync"
	"time"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

// task performs a press once its turn has come.
type task func(context.Context) error

// dispatcher answers each "action" message of one session with one result.
type dispatcher struct {
	engine            *Engine
	session           *link.Session
	inputQueue        *queue
	queueByKind       map[string]*queue
	history           *history
	holds             holdList
	unfinishedPresses sync.WaitGroup
}

func attachDispatcher(engine *Engine, session *link.Session, inputQueue *queue) {
	d := &dispatcher{engine: engine, session: session, inputQueue: inputQueue, queueByKind: map[string]*queue{}, history: newHistory()}
	session.Handle("action", d.handleAction)
	session.Handle("cancel", func(message link.Message) { d.history.cancelAction(message.ID) })
	session.OnClose(d.releaseHolds)
	session.OnClose(d.unfinishedPresses.Wait)
}

func (d *dispatcher) handleAction(message link.Message) {
	if err := validateID(message.ID); err != nil {
		d.session.SendResult(message.ID, nil, err)
		return
	}
	ctx, cancel := context.WithCancel(withInvocation(d.session.Context(), Invocation{ID: message.ID, Session: d.session}))
	if isNew := d.history.startAction(message.ID, cancel); !isNew {
		cancel()
		return
	}
	complete := func(err error) {
		d.history.completeAction(message.ID)
		d.session.SendResult(message.ID, nil, err)
	}
	request, err := d.decodePress(message)
	if err != nil {
		complete(err)
		return
	}
	perform, err := d.createTask(request)
	if err != nil {
		complete(err)
		return
	}
	d.schedulePress(request, func() { complete(perform(ctx)) })
}

func (d *dispatcher) schedulePress(request press, run func()) {
	d.unfinishedPresses.Add(1)
	next := job{run: func() {
		defer d.unfinishedPresses.Done()
		run()
	}}
	switch kind := request.Action.Kind; {
	case request.bound.class == ClassInput:
		d.inputQueue.addJob(next)
	case request.bound.isOrdered:
		d.queueByKind[kind] = cmp.Or(d.queueByKind[kind], &queue{})
		d.queueByKind[kind].addJob(next)
	default:
		go next.run()
	}
}

func (d *dispatcher) decodePress(message link.Message) (request press, err error) {
	request.receivedAt = time.Now()
	if request.actionMessage, err = protocol.Decode[actionMessage](message.Encoded); err != nil {
		return request, err
	}
	request.bound, err = d.engine.bindAction(request.Action)
	return request, err
}

func (d *dispatcher) createTask(request press) (task, error) {
	if request.Phase == "up" {
		return d.createUpTask(request), nil
	}
	if err := d.history.checkRunningCount(); err != nil {
		return nil, err
	}
	switch request.Phase {
	case "":
		return func(ctx context.Context) error { return d.performPress(ctx, request, request.callExecutor) }, nil
	case "down":
		return d.createDownTask(request)
	default:
		return nil, protocol.Errorf(protocol.CodeInvalid, "phase must be down or up, received %.40q", request.Phase)
	}
}

func (d *dispatcher) createDownTask(request press) (task, error) {
	added, err := d.holds.addHold(request.Action)
	if err != nil {
		return nil, err
	}
	return func(ctx context.Context) error {
		defer close(added.started)
		return d.performPress(ctx, request, func(ctx context.Context) (err error) {
			added.release, err = request.bound.hold(ctx)
			return err
		})
	}, nil
}

// createUpTask applies no guard, limit or deadline, because a refused release would leave a key down.
func (d *dispatcher) createUpTask(request press) task {
	taken, isHeld := d.holds.takeHold(request.Action)
	return func(context.Context) error {
		if !isHeld {
			return nil
		}
		return taken.end()
	}
}

func (d *dispatcher) performPress(ctx context.Context, request press, operation task) error {
	if err := request.checkDelay(); err != nil {
		return err
	}
	return d.engine.performOperation(withTarget(ctx, request.Target), request.bound, operation)
}

func (d *dispatcher) releaseHolds() {
	for _, remaining := range d.holds {
		if err := remaining.end(); err != nil {
			slog.Warn("hold not released", "kind", remaining.action.Kind, "error", err)
		}
	}
}
