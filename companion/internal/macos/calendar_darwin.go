package macos

import (
	"context"
	"math"
	"time"

	"maccontrolpad/companion/internal/calendar"
	"maccontrolpad/companion/internal/macos/native"
)

const (
	eventStatusCanceled    = 3
	dateComponentUndefined = math.MaxInt
)

var (
	dateClass       = native.DeclareClass(native.Foundation, "NSDate")
	createDate      = native.DeclareClassMethod[func(epochSeconds float64) native.ID](dateClass, "dateWithTimeIntervalSince1970:")
	getEpochSeconds = native.DeclareMethod[func(native.ID) float64](dateClass, "timeIntervalSince1970")

	calendarClass          = native.DeclareClass(native.Foundation, "NSCalendar")
	getGregorianIdentifier = native.DeclareConstant(native.Foundation, "NSCalendarIdentifierGregorian")
	createCalendar         = native.DeclareClassMethod[func(identifier native.ID) native.ID](calendarClass, "calendarWithIdentifier:")
	convertComponents      = native.DeclareMethod[func(calendar, components native.ID) native.ID](calendarClass, "dateFromComponents:")
	getHourComponent       = native.DeclareMethod[func(native.ID) int](native.DeclareClass(native.Foundation, "NSDateComponents"), "hour")

	fetchEvents          = native.DeclareMethod[func(store, predicate native.ID) native.ID](storeClass, "eventsMatchingPredicate:")
	createEventPredicate = native.DeclareMethod[func(
		store, start, end, calendars native.ID,
	) native.ID](storeClass, "predicateForEventsWithStartDate:endDate:calendars:")

	fetchReminders = native.DeclareMethod[func(
		store, predicate native.ID, completion native.Block,
	) native.ID](storeClass, "fetchRemindersMatchingPredicate:completion:")
	createReminderPredicate = native.DeclareMethod[func(
		store, start, end, calendars native.ID,
	) native.ID](storeClass, "predicateForIncompleteRemindersWithDueDateStarting:ending:calendars:")

	getItemTitle     = native.DeclareMethod[func(native.ID) native.ID](native.DeclareClass(native.EventKit, "EKCalendarItem"), "title")
	getDueComponents = native.DeclareMethod[func(native.ID) native.ID](native.DeclareClass(native.EventKit, "EKReminder"), "dueDateComponents")

	calendarEventClass = native.DeclareClass(native.EventKit, "EKEvent")
	getStartDate       = native.DeclareMethod[func(native.ID) native.ID](calendarEventClass, "startDate")
	getEndDate         = native.DeclareMethod[func(native.ID) native.ID](calendarEventClass, "endDate")
	isAllDayEvent      = native.DeclareMethod[func(native.ID) bool](calendarEventClass, "isAllDay")
	getEventStatus     = native.DeclareMethod[func(native.ID) int](calendarEventClass, "status")
)

var calendarWorker = newWorker(10 * time.Second)

// Calendar implements calendar.Source with EventKit.
type Calendar struct{}

// ListEvents implements calendar.Source.
func (Calendar) ListEvents(ctx context.Context, start, end time.Time) ([]calendar.Event, error) {
	return queryDatabase(ctx, eventDatabase, func(store native.ID) (events []calendar.Event, err error) {
		predicate := createEventPredicate(store, createDate(float64(start.Unix())), createDate(float64(end.Unix())), 0)
		if predicate == 0 {
			return nil, nil // The user has no calendar.
		}
		for _, event := range native.ReadArray(fetchEvents(store, predicate)) {
			if getEventStatus(event) != eventStatusCanceled {
				events = append(events, readEvent(event))
			}
		}
		return events, nil
	})
}

// ListReminders implements calendar.Source.
func (Calendar) ListReminders(ctx context.Context) ([]calendar.Reminder, error) {
	return queryDatabase(ctx, reminderDatabase, func(store native.ID) (reminders []calendar.Reminder, err error) {
		predicate := createReminderPredicate(store, 0, 0, 0)
		if predicate == 0 {
			return nil, nil // The user has no reminder list.
		}
		replies := make(chan native.ID, 1)
		native.PassBlock(func(_ native.Block, reply native.ID) { replies <- native.Retain(reply) }, func(completion native.Block) {
			fetchReminders(store, predicate, completion)
		})
		select {
		case reply := <-replies:
			for _, reminder := range native.ReadArray(native.Autorelease(reply)) {
				reminders = append(reminders, readReminder(reminder))
			}
			return reminders, nil
		case <-ctx.Done():
			return nil, ctx.Err()
		}
	})
}

func queryDatabase[T any](ctx context.Context, database *calendarDatabase, query func(store native.ID) ([]T, error)) ([]T, error) {
	if err := database.requirePermission(ctx); err != nil {
		return nil, err
	}
	return callBlocking(ctx, calendarWorker, func() ([]T, error) { return query(database.getStore()) })
}

func readEvent(event native.ID) calendar.Event {
	return calendar.Event{
		Title:    native.ReadString(getItemTitle(event)),
		StartsAt: readDate(getStartDate(event)),
		EndsAt:   readDate(getEndDate(event)),
		IsAllDay: isAllDayEvent(event),
	}
}

func readReminder(item native.ID) calendar.Reminder {
	reminder := calendar.Reminder{Title: native.ReadString(getItemTitle(item))}
	// EventKit's components are Gregorian whichever calendar the user has chosen.
	if components := getDueComponents(item); components != 0 {
		reminder.DueAt = readDate(convertComponents(createCalendar(getGregorianIdentifier()), components))
		reminder.HasDueTime = getHourComponent(components) != dateComponentUndefined
	}
	return reminder
}

func readDate(date native.ID) time.Time {
	if date == 0 {
		return time.Time{}
	}
	return time.Unix(int64(getEpochSeconds(date)), 0)
}
