package main

import (
	"context"
	"sync/atomic"
	"time"

	"maccontrolpad/companion/internal/calendar"
	"maccontrolpad/companion/internal/protocol"
)

type calendarState struct {
	IsEmpty       bool `json:"isEmpty"`
	IsUnsupported bool `json:"isUnsupported"`
}

// fakeCalendar has events and reminders at fixed offsets from the current time.
type fakeCalendar struct {
	permissions *fakePermissions
	state       atomic.Pointer[calendarState]
}

func (s *standIn) addCalendar() {
	fake := &fakeCalendar{permissions: s.permissions}
	fake.state.Store(&calendarState{})
	s.platform.Calendar = fake
	addControl(s.controls, "calendar", func(state calendarState) error {
		fake.state.Store(&state)
		return nil
	})
	s.controls.addButton("Calendar", "Busy", "calendar", calendarState{})
	s.controls.addButton("Calendar", "Empty", "calendar", calendarState{IsEmpty: true})
	s.controls.addButton("Calendar", "Unsupported", "calendar", calendarState{IsUnsupported: true})
}

func (f *fakeCalendar) ListEvents(_ context.Context, start, _ time.Time) ([]calendar.Event, error) {
	if err := f.requireAccess(protocol.PermissionCalendars); err != nil || f.state.Load().IsEmpty {
		return nil, err
	}
	createEvent := func(title string, startsAt time.Time) calendar.Event {
		return calendar.Event{Title: title, StartsAt: startsAt, EndsAt: startsAt.Add(45 * time.Minute)}
	}
	nextHalfHour := start.Add(40 * time.Minute).Truncate(30 * time.Minute)
	return []calendar.Event{
		createEvent("Design review", nextHalfHour),
		createEvent("Record episode 12", nextHalfHour.Add(150*time.Minute)),
		createEvent("Colour grade with Inês", createLocalTime(1, 10)),
		createEvent("Sponsor call", createLocalTime(2, 14)),
		{Title: "Launch day", StartsAt: createLocalTime(3, 0), EndsAt: createLocalTime(4, 0), IsAllDay: true},
		createEvent("Live Q&A", createLocalTime(4, 18)),
	}, nil
}

func (f *fakeCalendar) ListReminders(context.Context) ([]calendar.Reminder, error) {
	if err := f.requireAccess(protocol.PermissionReminders); err != nil || f.state.Load().IsEmpty {
		return nil, err
	}
	return []calendar.Reminder{
		{Title: "Send the invoice", DueAt: createLocalTime(0, 0)},
		{Title: "Back up footage", DueAt: createLocalTime(1, 0)},
		{Title: "Renew music licence", DueAt: createLocalTime(3, 9), HasDueTime: true},
		{Title: "Book the studio", DueAt: createLocalTime(12, 0)},
		{Title: "Order memory cards"},
	}, nil
}

func (f *fakeCalendar) requireAccess(permission protocol.Permission) error {
	if f.state.Load().IsUnsupported {
		return protocol.Errorf(protocol.CodeUnsupported, "%s", permission)
	}
	return f.permissions.requirePermission(permission)
}

// createLocalTime returns the start of hour on the day that is dayOffset days after today.
func createLocalTime(dayOffset, hour int) time.Time {
	year, month, day := time.Now().Date()
	return time.Date(year, month, day+dayOffset, hour, 0, 0, 0, time.Local)
}
