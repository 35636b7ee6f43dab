package macos

import (
	"errors"
	"sync"
	"sync/atomic"

	"maccontrolpad/companion/internal/macos/native"
)

const (
	// sourceStatePrivate makes events independent of the keys held on the physical keyboard.
	sourceStatePrivate = -1
	eventTapHID        = 0
)

var (
	createEventSource      = native.DeclareFunction[func(state int32) native.ID](native.CoreGraphics, "CGEventSourceCreate")
	setSuppressionInterval = native.DeclareFunction[func(source native.ID, seconds float64)](native.CoreGraphics, "CGEventSourceSetLocalEventsSuppressionInterval")
	setEventFlags          = native.DeclareFunction[func(event native.ID, flags uint64)](native.CoreGraphics, "CGEventSetFlags")
	postToEventTap         = native.DeclareFunction[func(tap uint32, event native.ID)](native.CoreGraphics, "CGEventPost")
)

// heldModifierFlags holds the modifiers that decks hold down, which also apply to clicks and scrolling.
var heldModifierFlags atomic.Uint64

// getEventSource returns a source that is never released, because posting is asynchronous.
var getEventSource = sync.OnceValue(func() native.ID {
	source := createEventSource(sourceStatePrivate)
	if source != 0 {
		setSuppressionInterval(source, 0) // The physical mouse and keyboard stay responsive.
	}
	return source
})

// postEvent posts and releases a new CGEvent. It sets flags even if they are 0, because an event can
// otherwise inherit the Fn flag of an earlier one.
func postEvent(event native.ID, flags uint64) error {
	if event == 0 {
		return errors.New("create CGEvent: the result is NULL")
	}
	setEventFlags(native.Autorelease(event), flags)
	postToEventTap(eventTapHID, event)
	return nil
}
