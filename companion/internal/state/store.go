// Package state publishes the real values that controls display, such as the volume or a mute.
package state

import (
	"maps"
	"strings"
	"sync"

	"maccontrolpad/companion/internal/link"
)

// Values maps the state keys of docs/protocol.md to a bool, a number or a string.
type Values map[string]any

type stateMessage struct {
	Type   string `json:"t"`
	Values Values `json:"values"`
}

// Store sends all known values to each deck when it connects and after each change.
type Store struct {
	hub *link.Hub

	// mutex is held while sending, so that decks receive snapshots in the order of the changes.
	mutex  sync.Mutex
	values Values
}

// NewStore returns an empty store that publishes through hub.
func NewStore(hub *link.Hub) *Store {
	return &Store{hub: hub, values: Values{}}
}

// Attach sends the current values to a new session.
func (s *Store) Attach(session *link.Session) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	session.Send(stateMessage{Type: "state", Values: s.values})
}

// Replace makes values the only keys that start with keyPrefix. A key left out becomes unknown.
func (s *Store) Replace(keyPrefix string, values Values) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	changed := maps.Clone(s.values)
	maps.DeleteFunc(changed, func(key string, _ any) bool { return strings.HasPrefix(key, keyPrefix) })
	maps.Copy(changed, values)
	if maps.Equal(changed, s.values) {
		return
	}
	s.values = changed
	s.hub.Broadcast(stateMessage{Type: "state", Values: changed})
}
