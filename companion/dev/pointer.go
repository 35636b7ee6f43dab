package main

import "maccontrolpad/companion/internal/pointer"

type displacement struct {
	DeltaX int `json:"dx"`
	DeltaY int `json:"dy"`
}

// fakePointer records "pointerMove", "buttonDown", "buttonUp", "scrollLines" and "scrollPoints".
type fakePointer struct {
	events *eventLog
}

func (p fakePointer) MovePointer(deltaX, deltaY int, _ pointer.Button) error {
	p.events.record("pointerMove", displacement{deltaX, deltaY})
	return nil
}

func (p fakePointer) PostButton(event pointer.ButtonEvent) error {
	if event.IsDown {
		p.events.record("buttonDown", event.Button)
	} else {
		p.events.record("buttonUp", event.Button)
	}
	return nil
}

func (p fakePointer) ScrollLines(deltaX, deltaY int) error {
	p.events.record("scrollLines", displacement{deltaX, deltaY})
	return nil
}

func (p fakePointer) ScrollPoints(deltaX, deltaY int) error {
	p.events.record("scrollPoints", displacement{deltaX, deltaY})
	return nil
}
