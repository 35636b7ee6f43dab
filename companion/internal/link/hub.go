package link

import (
	"maps"
	"slices"
	"sync"
)

// Hub holds the connected decks, at most one session for each pairing.
type Hub struct {
	createWelcome    func() any
	connectListeners []func(*Session)

	mutex    sync.Mutex
	sessions map[string]*Session
}

// NewHub returns a hub that sends the result of createWelcome as each session's first message.
func NewHub(createWelcome func() any) *Hub {
	return &Hub{createWelcome: createWelcome, sessions: map[string]*Session{}}
}

// OnConnect registers a listener that sets a new session's handlers and sends it initial state.
// Listeners run in registration order, and must be registered before the server starts.
func (h *Hub) OnConnect(listener func(*Session)) {
	h.connectListeners = append(h.connectListeners, listener)
}

// ListSessions returns the connected decks in no particular order.
func (h *Hub) ListSessions() []*Session {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return slices.Collect(maps.Values(h.sessions))
}

// Broadcast sends message to every connected deck.
func (h *Hub) Broadcast(message any) {
	for _, session := range h.ListSessions() {
		session.Send(message)
	}
}

func (h *Hub) addSession(session *Session) {
	session.Send(h.createWelcome())

	h.mutex.Lock()
	replaced := h.sessions[session.PairingID]
	h.sessions[session.PairingID] = session
	h.mutex.Unlock()

	if replaced != nil {
		replaced.Close()
	}
	for _, listener := range h.connectListeners {
		listener(session)
	}
}

func (h *Hub) removeSession(session *Session) {
	session.Close()

	h.mutex.Lock()
	if h.sessions[session.PairingID] == session {
		delete(h.sessions, session.PairingID)
	}
	h.mutex.Unlock()

	for _, listener := range session.closeListeners {
		listener()
	}
}
