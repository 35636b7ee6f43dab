package automation

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

type fakeRunner struct {
	automations []Automation
	startedIDs  chan string
}

func (f fakeRunner) ListAutomations(context.Context) ([]Automation, error) {
	return f.automations, nil
}

func (f fakeRunner) RunAutomation(_ context.Context, id string) error {
	f.startedIDs <- id
	return nil
}

func connectDeck(t *testing.T, automations ...Automation) (deck *linktest.Deck, startedIDs chan string) {
	runner := fakeRunner{automations: automations, startedIDs: make(chan string, 1)}
	engine, hub := action.NewEngine(), linktest.NewHub()
	hub.OnConnect(engine.Attach)
	Register(engine, hub, runner)
	return linktest.StartServer(t, hub).ConnectDeck(t), runner.startedIDs
}

func TestQueryListsAutomationsByName(t *testing.T) {
	deck, _ := connectDeck(t, Automation{"1", "Zip"}, Automation{"2", "archive"})

	actual := deck.Request(`{"t":"query","kind":"automations"}`)

	require.JSONEq(t, `[{"id":"2","name":"archive"},{"id":"1","name":"Zip"}]`, string(actual.Data))
}

func TestQueryWithoutAutomationsReturnsAnEmptyList(t *testing.T) {
	deck, _ := connectDeck(t)

	require.JSONEq(t, `[]`, string(deck.Request(`{"t":"query","kind":"automations"}`).Data))
}

func TestRenamedAutomationIsFoundByID(t *testing.T) {
	deck, startedIDs := connectDeck(t, Automation{"1", "Focus"}, Automation{"2", "Deep Work"})

	require.True(t, deck.RunAction("automation", `{"id":"2","name":"Focus"}`).OK)

	require.Equal(t, "2", <-startedIDs)
}

func TestUnknownIDFallsBackToTheNameAsTyped(t *testing.T) {
	deck, startedIDs := connectDeck(t, Automation{"1", "Start Focus"})

	require.True(t, deck.RunAction("automation", `{"id":"9","name":" start  focus"}`).OK)

	require.Equal(t, "1", <-startedIDs)
}

func TestUnlistedNameNeverReachesTheRunner(t *testing.T) {
	deck, startedIDs := connectDeck(t, Automation{"1", "Focus"})

	actual := deck.RunAction("automation", `{"id":"../tool","name":"--help"}`)

	require.Equal(t, linktest.Result{Error: protocol.CodeNotFound, Detail: "--help"}, actual)
	require.Empty(t, startedIDs)
}

func TestNameOfTwoAutomationsIsAmbiguous(t *testing.T) {
	deck, startedIDs := connectDeck(t, Automation{"1", "Backup"}, Automation{"2", "BACKUP"})

	require.Equal(t, protocol.CodeAmbiguous, deck.RunAction("automation", `{"name":"backup"}`).Error)
	require.Empty(t, startedIDs)
}
