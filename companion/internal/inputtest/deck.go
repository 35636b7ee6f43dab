package inputtest

import (
	"testing"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
)

// ConnectDeck returns a deck whose computer has only the action kinds that registerActions adds.
func ConnectDeck(t testing.TB, registerActions func(*action.Engine)) *linktest.Deck {
	t.Helper()
	engine, hub := action.NewEngine(), linktest.NewHub()
	registerActions(engine)
	hub.OnConnect(engine.Attach)
	return linktest.ConnectInMemory(t, hub)
}
