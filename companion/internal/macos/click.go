package macos

import "maccontrolpad/companion/internal/pointer"

// click identifies a button-down. Its drags and its button-up must repeat both values: without an
// event number, macOS 27 moves no window and brings none forward.
type click struct {
	eventNumber int
	count       int
}

// clickHistory holds the latest click of each button.
type clickHistory map[pointer.Button]click

// recordClick numbers a button-down after the system's and after our own earlier ones.
func (h clickHistory) recordClick(event pointer.ButtonEvent, systemClickCount int) {
	lastNumber := systemClickCount
	for _, earlier := range h {
		lastNumber = max(lastNumber, earlier.eventNumber)
	}
	h[event.Button] = click{eventNumber: lastNumber + 1, count: event.ClickCount}
}
