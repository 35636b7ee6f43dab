package action

import (
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

type actionMessage struct {
	Action protocol.Action `json:"action"`
}

// Attach answers each "action" message of session with one result.
func (e *Engine) Attach(session *link.Session) {
	session.Handle("action", func(message link.Message) {
		request, err := protocol.Decode[actionMessage](message.Encoded)
		if err != nil {
			session.SendResult(message.ID, nil, err)
			return
		}
		ctx := withInvocation(session.Context(), Invocation{ID: message.ID, Session: session})
		runAction := func() { session.SendResult(message.ID, nil, e.Run(ctx, request.Action)) }
		if e.kinds[request.Action.Kind].class == ClassInput {
			runAction()
		} else {
			go runAction()
		}
	})
}
