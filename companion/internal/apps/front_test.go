package apps

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
)

type iconSource struct{ FrontAppSource }

func (iconSource) ReadAppIcon(string) ([]byte, error) {
	return []byte("png"), nil
}

func connectToTracker(t *testing.T) (*linktest.Deck, *FrontAppTracker) {
	tracker, hub := NewFrontAppTracker(iconSource{}), linktest.NewHub()
	tracker.setFrontApp(notes)
	hub.OnConnect(tracker.Attach)
	return linktest.StartServer(t, hub).ConnectDeck(t), tracker
}

func TestDeckReceivesTheFrontAppAndEachChange(t *testing.T) {
	deck, tracker := connectToTracker(t)
	tracker.setFrontApp(notes)
	tracker.setFrontApp(safari)
	require.JSONEq(t, `{"t":"frontApp","bundleId":"com.apple.Notes","name":"Notes"}`, deck.WaitForMessage("frontApp"))
	require.JSONEq(t, `{"t":"frontApp","bundleId":"com.apple.Safari","name":"Safari"}`, deck.WaitForMessage("frontApp"))
}

func TestDeckReceivesEachIconOnce(t *testing.T) {
	deck, tracker := connectToTracker(t)
	require.JSONEq(t, `{"t":"appIcon","bundleId":"com.apple.Notes","png":"cG5n"}`, deck.WaitForMessage("appIcon"))
	for _, app := range []App{{}, notes, safari} {
		tracker.setFrontApp(app)
	}
	require.Contains(t, deck.WaitForMessage("appIcon"), safari.BundleID)
}
