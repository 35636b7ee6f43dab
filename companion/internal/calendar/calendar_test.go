package calendar_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/calendar"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

var noon = time.Date(2027, time.January, 9, 12, 0, 0, 0, time.UTC)

type fakeSource struct {
	events    []calendar.Event
	reminders []calendar.Reminder
	err       error
}

func (f fakeSource) ListEvents(context.Context, time.Time, time.Time) ([]calendar.Event, error) {
	return f.events, f.err
}

func (f fakeSource) ListReminders(context.Context) ([]calendar.Reminder, error) {
	return f.reminders, f.err
}

func sendQuery(t *testing.T, source calendar.Source, kind string) linktest.Result {
	t.Helper()
	hub := linktest.NewHub()
	hub.OnConnect(func(session *link.Session) { calendar.HandleQueries(session, source) })
	return linktest.StartServer(t, hub).ConnectDeck(t).Request(`{"t":"query","kind":"` + kind + `"}`)
}

func listTitles(t *testing.T, result linktest.Result) []string {
	t.Helper()
	items, err := protocol.Decode[[]struct{ Title string }](result.Data)
	require.NoError(t, err)
	var titles []string
	for _, item := range items {
		titles = append(titles, item.Title)
	}
	return titles
}

func TestEventsAreSortedByStart(t *testing.T) {
	source := fakeSource{events: []calendar.Event{
		{Title: "Afternoon", StartsAt: noon.Add(time.Hour)},
		{Title: "Noon", StartsAt: noon},
	}}

	require.Equal(t, []string{"Noon", "Afternoon"}, listTitles(t, sendQuery(t, source, "events")))
}

func TestRemindersWithoutDueDateAreLast(t *testing.T) {
	source := fakeSource{reminders: []calendar.Reminder{
		{Title: "Any time"},
		{Title: "Later", DueAt: noon.Add(time.Hour)},
		{Title: "Sooner", DueAt: noon},
	}}

	require.Equal(t, []string{"Sooner", "Later", "Any time"}, listTitles(t, sendQuery(t, source, "reminders")))
}

func TestReminderWithoutDueDateOmitsDueAt(t *testing.T) {
	result := sendQuery(t, fakeSource{reminders: []calendar.Reminder{{Title: "Call"}}}, "reminders")

	require.JSONEq(t, `[{"title":"Call","hasDueTime":false}]`, string(result.Data))
}

func TestLongListIsLimitedToTwentyItems(t *testing.T) {
	source := fakeSource{reminders: make([]calendar.Reminder, 5000)}

	require.Len(t, listTitles(t, sendQuery(t, source, "reminders")), 20)
}

func TestEmptyCalendarIsAnEmptyList(t *testing.T) {
	require.JSONEq(t, `[]`, string(sendQuery(t, fakeSource{}, "events").Data))
}

func TestMissingPermissionIsReported(t *testing.T) {
	source := fakeSource{err: protocol.NewPermissionError(protocol.PermissionCalendars)}

	require.Equal(t, linktest.Result{Error: protocol.CodePermission, Detail: "calendars"}, sendQuery(t, source, "events"))
}
