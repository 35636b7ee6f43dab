package state

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
)

func connectDeck(t *testing.T) (*linktest.Deck, *Store) {
	hub := linktest.NewHub()
	store := NewStore(hub)
	store.Replace("", Values{"zoom.muted": true, "zoom.video": true, "volume.level": 40})
	hub.OnConnect(store.Attach)
	deck := linktest.StartServer(t, hub).ConnectDeck(t)
	deck.WaitForState("zoom.muted", true)
	return deck, store
}

func TestReplaceChangesOnlyTheKeysOfItsPrefix(t *testing.T) {
	deck, store := connectDeck(t)
	store.Replace("zoom.", Values{"zoom.muted": false})
	require.JSONEq(t, `{"t":"state","values":{"zoom.muted":false,"volume.level":40}}`, deck.WaitForMessage("state"))
}

func TestUnchangedValuesAreNotSentAgain(t *testing.T) {
	deck, store := connectDeck(t)
	store.Replace("volume.", Values{"volume.level": 40})
	store.Replace("volume.", Values{"volume.level": 41})
	require.Contains(t, deck.WaitForMessage("state"), `"volume.level":41`)
}
