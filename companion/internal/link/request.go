package link

import (
	"context"
	"encoding/json"
	"time"

	"maccontrolpad/companion/internal/protocol"
)

const (
	maxConcurrentRequests = 32
	requestTimeout        = 20 * time.Second
)

// QueryHandler returns the data of one query kind. parameters is "{}" when the deck sent none.
type QueryHandler func(ctx context.Context, parameters json.RawMessage) (any, error)

type queryMessage struct {
	Kind       string          `json:"kind"`
	Parameters json.RawMessage `json:"parameters"`
}

// HandleRequest answers each message of messageType with a result. The message is decoded as T, and
// answer runs in its own goroutine under requestTimeout, so requests can complete out of order.
func HandleRequest[T any](session *Session, messageType string, answer func(context.Context, T) (any, error)) {
	session.Handle(messageType, func(message Message) {
		request, err := protocol.Decode[T](message.Encoded)
		if err != nil {
			session.SendResult(message.ID, nil, err)
			return
		}
		select {
		case session.requestSlots <- struct{}{}:
		default:
			err := protocol.Errorf(protocol.CodeFailed, "more than %d requests are running", maxConcurrentRequests)
			session.SendResult(message.ID, nil, err)
			return
		}
		go func() {
			ctx, cancel := context.WithTimeout(session.ctx, requestTimeout)
			defer cancel()
			data, err := answer(ctx, request)
			<-session.requestSlots
			session.SendResult(message.ID, data, err)
		}()
	})
}

// HandleQuery sets the handler of one query kind. It may be called only from a Hub.OnConnect listener.
func (s *Session) HandleQuery(kind string, handler QueryHandler) {
	s.queryHandlers[kind] = handler
}

func (s *Session) answerQuery(ctx context.Context, query queryMessage) (any, error) {
	handler, exists := s.queryHandlers[query.Kind]
	if !exists {
		return nil, protocol.Errorf(protocol.CodeUnsupported, "%s", query.Kind)
	}
	if query.Parameters == nil {
		query.Parameters = json.RawMessage("{}")
	}
	return handler(ctx, query.Parameters)
}
