package action

import (
	"cmp"
	"encoding/json"
	"time"

	"golang.org/x/time/rate"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

const (
	// maxControlCount admits two panes of 12 by 8 knobs.
	maxControlCount      = 192
	controlErrorInterval = time.Second
)

type bindMessage struct {
	Controls []struct {
		ID     string           `json:"id"`
		Action protocol.Action  `json:"action"`
		Target *protocol.Target `json:"target"`
	} `json:"controls"`
}

type controlErrorMessage struct {
	Type      string             `json:"t"`
	ControlID string             `json:"controlId"`
	Error     protocol.ErrorCode `json:"error"`
	Detail    string             `json:"detail"`
}

// control is a bound knob, slider or pad.
type control struct {
	action boundAction
	// bindError is reported when the control is used, because "bind" has no answer.
	bindError    error
	target       *protocol.Target
	errorLimiter *rate.Limiter
	// ownQueue serializes the calls of an action that is not ClassInput.
	ownQueue *queue
}

// controlSet holds the controls of one session. Only the session's read goroutine changes it.
type controlSet struct {
	engine     *Engine
	session    *link.Session
	inputQueue *queue
	controls   map[string]*control
	// unboundControl answers for every id that controls lacks.
	unboundControl *control
}

var errControlNotBound = protocol.Errorf(protocol.CodeInvalid, "controlId is not bound")

func attachControls(engine *Engine, session *link.Session, inputQueue *queue) {
	set := &controlSet{engine: engine, session: session, inputQueue: inputQueue, unboundControl: newControl()}
	session.Handle("bind", set.handleBind)
	for _, messageType := range []string{"knob", "value", "pad"} {
		session.Handle(messageType, set.handleMovement)
	}
	session.OnClose(inputQueue.waitUntilIdle)
}

func newControl() *control {
	return &control{
		bindError:    errControlNotBound,
		errorLimiter: rate.NewLimiter(rate.Every(controlErrorInterval), 1),
		ownQueue:     &queue{},
	}
}

func (s *controlSet) handleBind(message link.Message) {
	request, err := protocol.Decode[bindMessage](message.Encoded)
	if len(request.Controls) > maxControlCount {
		err = protocol.Errorf(protocol.CodeInvalid, "bind takes at most %d controls, received %d", maxControlCount, len(request.Controls))
	}
	previousControls := s.controls
	s.controls = map[string]*control{}
	s.unboundControl.bindError = cmp.Or(err, errControlNotBound)
	if err != nil {
		return
	}
	for _, binding := range request.Controls {
		bound := newControl()
		if previous, exists := previousControls[binding.ID]; exists {
			bound.ownQueue, bound.errorLimiter = previous.ownQueue, previous.errorLimiter
		}
		bound.action, bound.bindError = s.engine.bindAction(binding.Action)
		bound.target = binding.Target
		s.controls[binding.ID] = bound
	}
}

func (s *controlSet) handleMovement(message link.Message) {
	receivedAt := time.Now()
	s.session.Send(json.RawMessage(`{"t":"ack"}`))
	next, err := protocol.Decode[movement](message.Encoded)
	next.control, next.receivedAt = cmp.Or(s.controls[next.ControlID], s.unboundControl), receivedAt
	if err = cmp.Or(err, next.control.bindError, next.validate()); err != nil {
		s.reportError(&next, err)
		return
	}
	destination := next.control.ownQueue
	if next.control.action.class == ClassInput {
		destination = s.inputQueue
	}
	destination.addJob(job{movement: &next, run: func() { s.performMovement(&next) }})
}

func (s *controlSet) performMovement(merged *movement) {
	ctx := withTarget(s.session.Context(), merged.control.target)
	if err := s.engine.performOperation(ctx, merged.control.action, merged.apply); err != nil {
		s.reportError(merged, err)
	}
}

func (s *controlSet) reportError(failed *movement, err error) {
	if failed.control.errorLimiter.Allow() {
		result := protocol.NewResult("", nil, err)
		s.session.Send(controlErrorMessage{Type: "controlError", ControlID: failed.ControlID, Error: result.Error, Detail: result.Detail})
	}
}
