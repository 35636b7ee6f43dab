// Package calendar answers the queries of the events and reminders widgets.
package calendar

import (
	"cmp"
	"context"
	"encoding/json"
	"slices"
	"time"

	"maccontrolpad/companion/internal/link"
)

const (
	eventWindow  = 7 * 24 * time.Hour
	maxItemCount = 20
)

// Event is one occurrence of a calendar event.
type Event struct {
	Title    string    `json:"title"`
	StartsAt time.Time `json:"startsAt"`
	EndsAt   time.Time `json:"endsAt"`
	IsAllDay bool      `json:"isAllDay"`
}

// Reminder is an incomplete reminder.
type Reminder struct {
	Title string `json:"title"`
	// DueAt is zero without a due date, and local midnight for a due date without a time.
	DueAt      time.Time `json:"dueAt,omitzero"`
	HasDueTime bool      `json:"hasDueTime"`
}

// Source is the operating system's calendar database. Results can be in any order. Each method
// requests its permission on first use, and returns protocol.NewPermissionError without it.
type Source interface {
	// ListEvents returns the events that overlap the interval from start to end.
	ListEvents(ctx context.Context, start, end time.Time) ([]Event, error)
	// ListReminders returns all incomplete reminders.
	ListReminders(ctx context.Context) ([]Reminder, error)
}

// HandleQueries answers the session's "events" and "reminders" queries from source.
func HandleQueries(session *link.Session, source Source) {
	session.HandleQuery("events", func(ctx context.Context, _ json.RawMessage) (any, error) {
		now := time.Now()
		events, err := source.ListEvents(ctx, now, now.Add(eventWindow))
		return selectFirstItems(events, compareEvents), err
	})
	session.HandleQuery("reminders", func(ctx context.Context, _ json.RawMessage) (any, error) {
		reminders, err := source.ListReminders(ctx)
		return selectFirstItems(reminders, compareReminders), err
	})
}

// selectFirstItems returns at most maxItemCount items in sorted order. The result is never nil.
func selectFirstItems[T any](items []T, compareItems func(T, T) int) []T {
	sorted := append([]T{}, items...)
	slices.SortFunc(sorted, compareItems)
	return sorted[:min(len(sorted), maxItemCount)]
}

func compareEvents(first, second Event) int {
	return cmp.Or(first.StartsAt.Compare(second.StartsAt), cmp.Compare(first.Title, second.Title))
}

func compareReminders(first, second Reminder) int {
	order := first.DueAt.Compare(second.DueAt)
	if first.DueAt.IsZero() || second.DueAt.IsZero() {
		order = -order // The zero time is the earliest, but a reminder without a due date sorts last.
	}
	return cmp.Or(order, cmp.Compare(first.Title, second.Title))
}
