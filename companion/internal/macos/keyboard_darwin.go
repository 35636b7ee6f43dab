package macos

import (
	"context"
	"errors"
	"time"
	"unicode/utf16"

	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/macos/native"
)

const (
	eventTypeSystemDefined = 14
	eventSubtypeMediaKey   = 8
	// mainThreadTimeout drops a key-down that would otherwise arrive long after its touch.
	mainThreadTimeout = time.Second
)

var (
	createKeyboardEvent = native.DeclareFunction[func(source native.ID, code uint16, isDown bool) native.ID](native.CoreGraphics, "CGEventCreateKeyboardEvent")
	setEventText        = native.DeclareFunction[func(event native.ID, length int, units []uint16)](native.CoreGraphics, "CGEventKeyboardSetUnicodeString")

	eventClass       = native.DeclareClass(native.AppKit, "NSEvent")
	getGraphicsEvent = native.DeclareMethod[func(native.ID) native.ID](eventClass, "CGEvent")
	createOtherEvent = native.DeclareClassMethod[func(
		eventType int, location native.Point, flags int, timestamp float64, windowNumber int,
		graphicsContext native.ID, subtype int16, data1, data2 int,
	) native.ID](eventClass, "otherEventWithType:location:modifierFlags:timestamp:windowNumber:context:subtype:data1:data2:")
)

// Keyboard implements keyboard.Driver. It works on the main thread, because input source functions
// and CGEventCreateKeyboardEvent can abort the process on any other.
type Keyboard struct {
	layouts map[layoutKey]keyboard.Layout
}

// NewKeyboard returns a keyboard with no layout cached.
func NewKeyboard() *Keyboard {
	return &Keyboard{layouts: map[layoutKey]keyboard.Layout{}}
}

// PostKey implements keyboard.Driver.
func (k *Keyboard) PostKey(event keyboard.Event) error {
	post := func() error { return postKeyEvent(event) }
	if event.IsDown {
		if err := accessibilityGate.requirePermission(); err != nil {
			return err
		}
	}
	err := runKeyboardOperation(post)
	if err != nil && !event.IsDown {
		native.PostToMainThread(post) // A late key-up is harmless, and a lost one leaves the key held.
	}
	return err
}

func postKeyEvent(event keyboard.Event) error {
	if media, isMediaKey := convertMediaKeyEvent(event); isMediaKey {
		mediaEvent := createOtherEvent(eventTypeSystemDefined, native.Point{}, media.flags, 0, 0, 0, eventSubtypeMediaKey, media.data, -1)
		return postEvent(native.Retain(getGraphicsEvent(mediaEvent)), uint64(media.flags)|heldModifierFlags.Load())
	}
	key, err := convertKeyEvent(event)
	if err != nil {
		return err
	}
	heldModifierFlags.Store(combineBits(event.Modifiers, modifierFlags))
	return postEvent(createKeyboardEvent(getEventSource(), key.code, event.IsDown), key.flags)
}

// PostText implements keyboard.Driver.
func (k *Keyboard) PostText(text string) error {
	if err := accessibilityGate.requirePermission(); err != nil {
		return err
	}
	units := utf16.Encode([]rune(text))
	return runKeyboardOperation(func() error {
		return errors.Join(postTextEvent(units, true), postTextEvent(units, false))
	})
}

func runKeyboardOperation(operation func() error) error {
	ctx, cancel := context.WithTimeout(context.Background(), mainThreadTimeout)
	defer cancel()
	return native.RunOnMainThread(ctx, operation)
}

func postTextEvent(units []uint16, isDown bool) error {
	event := createKeyboardEvent(getEventSource(), 0, isDown)
	if event != 0 {
		setEventText(event, len(units), units)
	}
	return postEvent(event, 0)
}
