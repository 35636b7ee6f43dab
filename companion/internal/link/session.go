package link

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"maccontrolpad/companion/internal/channel"
	"maccontrolpad/companion/internal/protocol"
)

// heartbeatTimeout ends a session that sent nothing for this long. Decks ping every second.
const heartbeatTimeout = 3 * time.Second

// Message is one JSON message from a deck.
type Message struct {
	Type string `json:"t"`
	// ID is empty unless the deck expects a result.
	ID      string `json:"id"`
	Encoded []byte `json:"-"`
}

// Handler processes a message on the session's read goroutine, so it must not block.
type Handler func(Message)

// Session is one authenticated deck. Handle, Observe and OnClose may be called only from a
// Hub.OnConnect listener; the other methods are safe in any goroutine.
type Session struct {
	PairingID  string
	DeviceName string

	ctx           context.Context
	cancel        context.CancelFunc
	socket        *websocket.Conn
	secureChannel *channel.Channel
	// writeMutex also covers the write deadline, which the socket does not synchronize.
	writeMutex sync.Mutex

	handlers       map[string]Handler
	queryHandlers  map[string]QueryHandler
	observers      []Handler
	closeListeners []func()
	requestSlots   chan struct{}
}

func newSession(ctx context.Context, socket *websocket.Conn, secureChannel *channel.Channel, pairingID, deviceName string) *Session {
	ctx, cancel := context.WithCancel(ctx)
	session := &Session{
		PairingID:     pairingID,
		DeviceName:    deviceName,
		ctx:           ctx,
		cancel:        cancel,
		socket:        socket,
		secureChannel: secureChannel,
		handlers:      map[string]Handler{},
		queryHandlers: map[string]QueryHandler{},
		requestSlots:  make(chan struct{}, maxConcurrentRequests),
	}
	session.Handle("ping", func(Message) { session.Send(json.RawMessage(`{"t":"pong"}`)) })
	HandleRequest(session, "query", session.answerQuery)
	return session
}

// Context returns a context that ends with the session.
func (s *Session) Context() context.Context {
	return s.ctx
}

// Handle sets the handler of messageType. A message without a handler is ignored.
func (s *Session) Handle(messageType string, handler Handler) {
	s.handlers[messageType] = handler
}

// Observe registers an observer that receives every message before its handler does.
func (s *Session) Observe(observer Handler) {
	s.observers = append(s.observers, observer)
}

// OnClose registers a listener that runs after the last handler call and before the process exits.
func (s *Session) OnClose(listener func()) {
	s.closeListeners = append(s.closeListeners, listener)
}

// Close ends the session.
func (s *Session) Close() {
	s.cancel()
	s.socket.Close()
}

// Send writes message as JSON. A write failure ends the session.
func (s *Session) Send(message any) {
	if err := s.write(message); err != nil && s.ctx.Err() == nil {
		slog.Warn("message not sent", "device", s.DeviceName, "error", err)
	}
}

// SendResult answers the action or request id with data, or with err if it is not nil.
func (s *Session) SendResult(id string, data any, err error) {
	if writeError := s.write(protocol.NewResult(id, data, err)); writeError != nil && s.ctx.Err() == nil {
		s.Send(protocol.NewResult(id, nil, writeError))
	}
}

func (s *Session) write(message any) error {
	encoded, err := json.Marshal(message)
	if err != nil {
		return err
	}
	s.writeMutex.Lock()
	defer s.writeMutex.Unlock()
	err = errors.Join(s.socket.SetWriteDeadline(time.Now().Add(heartbeatTimeout)), s.secureChannel.Send(encoded))
	if err != nil && !errors.Is(err, channel.ErrMessageTooLarge) {
		s.Close()
	}
	return err
}

func (s *Session) routeMessages() error {
	lastMessageAt := time.Now()
	for {
		if err := s.socket.SetReadDeadline(lastMessageAt.Add(heartbeatTimeout)); err != nil {
			return err
		}
		encoded, err := s.secureChannel.Receive()
		if err != nil {
			return err
		}
		if err := s.ctx.Err(); err != nil {
			return err // A closed session must not run messages that were already buffered.
		}
		// The read deadline uses the monotonic clock, which stops during sleep. Round(0) selects the
		// wall clock, so that a press buffered before the computer woke never runs.
		now := time.Now()
		if idleDuration := now.Round(0).Sub(lastMessageAt.Round(0)); idleDuration > heartbeatTimeout {
			return fmt.Errorf("no message for %v, heartbeatTimeout is %v", idleDuration, heartbeatTimeout)
		}
		lastMessageAt = now
		s.dispatchMessage(encoded)
	}
}

func (s *Session) dispatchMessage(encoded []byte) {
	message, err := protocol.Decode[Message](encoded)
	if err != nil {
		slog.Debug("message ignored", "device", s.DeviceName, "error", err)
		return
	}
	message.Encoded = encoded
	for _, observer := range s.observers {
		observer(message)
	}
	if handler, exists := s.handlers[message.Type]; exists {
		handler(message)
	}
}
