// Package inputtest records what the companion posts, in place of an operating system.
package inputtest

import (
	"fmt"
	"sync"

	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/pointer"
)

// Recorder is a keyboard.Driver and a pointer.Driver. It records a transition as "+shift" or "-shift".
type Recorder struct {
	mutex  sync.Mutex
	events []string
}

var createASCIILayout = sync.OnceValue(func() keyboard.Layout {
	keymap := keyboard.Keymap{}
	for character := '!'; character <= '~'; character++ {
		keymap[character] = keyboard.Position{Code: uint16(character)}
	}
	return keyboard.Layout{Base: keymap}
})

// RecordEvent appends a formatted event. It returns nil, so that a fake can end with it.
func (r *Recorder) RecordEvent(format string, arguments ...any) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.events = append(r.events, fmt.Sprintf(format, arguments...))
	return nil
}

// TakeEvents returns the events since the previous call.
func (r *Recorder) TakeEvents() []string {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	events := r.events
	r.events = nil
	return events
}

// ReadLayout returns a layout with a key for each ASCII character.
func (r *Recorder) ReadLayout() (keyboard.Layout, error) {
	return createASCIILayout(), nil
}

// PostKey implements keyboard.Driver.
func (r *Recorder) PostKey(event keyboard.Event) error {
	return r.RecordEvent("%s%s", formatDirection(event.IsDown), event.Key.Name)
}

// PostText implements keyboard.Driver.
func (r *Recorder) PostText(text string) error {
	return r.RecordEvent("text %s", text)
}

// MovePointer implements pointer.Driver.
func (r *Recorder) MovePointer(deltaX, deltaY int, heldButton pointer.Button) error {
	if heldButton != "" {
		return r.RecordEvent("drag %s %d,%d", heldButton, deltaX, deltaY)
	}
	return r.RecordEvent("move %d,%d", deltaX, deltaY)
}

// PostButton implements pointer.Driver.
func (r *Recorder) PostButton(event pointer.ButtonEvent) error {
	return r.RecordEvent("%s%sButton %d", formatDirection(event.IsDown), event.Button, event.ClickCount)
}

// ScrollLines implements pointer.Driver.
func (r *Recorder) ScrollLines(deltaX, deltaY int) error {
	return r.RecordEvent("lines %d,%d", deltaX, deltaY)
}

// ScrollPoints implements pointer.Driver.
func (r *Recorder) ScrollPoints(deltaX, deltaY int) error {
	return r.RecordEvent("points %d,%d", deltaX, deltaY)
}

func formatDirection(isDown bool) string {
	if isDown {
		return "+"
	}
	return "-"
}
