package main

import "sync"

const maxEventCount = 5000

type event struct {
	Type  string `json:"type"`
	Value any    `json:"value"`
}

// eventLog keeps the latest things that the fake desktop received, oldest first.
type eventLog struct {
	mutex  sync.Mutex
	events []event
}

func (s *standIn) addEventLog() {
	s.events = &eventLog{}
	s.controls.addReading("events", func() any { return s.events.listEvents() })
	addControl(s.controls, "clear-events", s.events.clearEvents)
	s.controls.addButton("Events", "Clear", "clear-events", struct{}{})
}

func (l *eventLog) record(eventType string, value any) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.events = append(l.events, event{Type: eventType, Value: value})
	l.events = l.events[max(len(l.events)-maxEventCount, 0):]
}

func (l *eventLog) listEvents() []event {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return append([]event{}, l.events...)
}

func (l *eventLog) clearEvents(struct{}) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.events = nil
	return nil
}
