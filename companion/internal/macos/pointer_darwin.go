package macos

import (
	"errors"
	"sync"

	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/pointer"
)

const (
	fieldEventNumber = 0
	fieldClickCount  = 1
	fieldDeltaX      = 4
	fieldDeltaY      = 5

	scrollUnitPixel  = 0
	scrollUnitLine   = 1
	scrollWheelCount = 2

	sourceStateHIDSystem    = 1
	eventTypeOtherMouseDown = 25
)

var (
	createEmptyEvent = native.DeclareFunction[func(source native.ID) native.ID](native.CoreGraphics, "CGEventCreate")
	getEventLocation = native.DeclareFunction[func(event native.ID) native.Point](native.CoreGraphics, "CGEventGetLocation")
	setEventField    = native.DeclareFunction[func(event native.ID, field uint32, value int64)](native.CoreGraphics, "CGEventSetIntegerValueField")
	countEvents      = native.DeclareFunction[func(sourceState int32, eventType uint32) uint32](native.CoreGraphics, "CGEventSourceCounterForEventType")
	createMouseEvent = native.DeclareFunction[func(
		source native.ID, eventType uint32, position native.Point, button uint32,
	) native.ID](native.CoreGraphics, "CGEventCreateMouseEvent")
	// The function without the "2" is variadic, which purego cannot call on arm64.
	createScrollEvent = native.DeclareFunction[func(
		source native.ID, unit, wheelCount uint32, vertical, horizontal, third int32,
	) native.ID](native.CoreGraphics, "CGEventCreateScrollWheelEvent2")
)

// buttonEvents holds a CGMouseButton and the CGEventType of each of its events.
type buttonEvents struct {
	number, down, up, move uint32
}

const noButton pointer.Button = ""

var eventsByButton = map[pointer.Button]buttonEvents{
	noButton:            {move: 5},
	pointer.ButtonLeft:  {number: 0, down: 1, up: 2, move: 6},
	pointer.ButtonRight: {number: 1, down: 3, up: 4, move: 7},
}

// Pointer implements pointer.Driver.
type Pointer struct {
	mutex  sync.Mutex
	cache  positionCache
	clicks clickHistory
}

// NewPointer returns a pointer that has posted no click.
func NewPointer() *Pointer {
	return &Pointer{clicks: clickHistory{}}
}

// MovePointer implements pointer.Driver.
func (p *Pointer) MovePointer(deltaX, deltaY int, heldButton pointer.Button) error {
	return p.runOperation(func() error {
		displays, err := listDisplays()
		if err != nil {
			return err
		}
		start := p.cache.getPosition(readPointerPosition)
		end := clampToDisplays(clicktext.Point{X: start.X + float64(deltaX), Y: start.Y + float64(deltaY)}, displays)
		return p.postMouseEvent(eventsByButton[heldButton].move, heldButton, end, deltaX, deltaY)
	})
}

// PostButton implements pointer.Driver.
func (p *Pointer) PostButton(event pointer.ButtonEvent) error {
	return p.runOperation(func() error { return p.postButtonEvent(event, p.cache.getPosition(readPointerPosition)) })
}

// ClickAt implements a method of clicktext.Screen.
func (p *Pointer) ClickAt(point clicktext.Point) error {
	return p.runOperation(func() error {
		return errors.Join(
			p.postMouseEvent(eventsByButton[noButton].move, noButton, point, 0, 0),
			p.postButtonEvent(pointer.ButtonEvent{Button: pointer.ButtonLeft, IsDown: true, ClickCount: 1}, point),
			p.postButtonEvent(pointer.ButtonEvent{Button: pointer.ButtonLeft, ClickCount: 1}, point),
		)
	})
}

// ScrollLines implements pointer.Driver.
func (p *Pointer) ScrollLines(deltaX, deltaY int) error {
	return p.postScrollEvent(scrollUnitLine, deltaX, deltaY)
}

// ScrollPoints implements pointer.Driver.
func (p *Pointer) ScrollPoints(deltaX, deltaY int) error {
	return p.postScrollEvent(scrollUnitPixel, deltaX, deltaY)
}

// postScrollEvent negates the deltas, because a positive wheel value scrolls up or left.
func (p *Pointer) postScrollEvent(unit uint32, deltaX, deltaY int) error {
	return p.runOperation(func() error {
		event := createScrollEvent(getEventSource(), unit, scrollWheelCount, int32(-deltaY), int32(-deltaX), 0)
		return postEvent(event, heldModifierFlags.Load())
	})
}

func (p *Pointer) runOperation(operation func() error) error {
	if err := accessibilityGate.requirePermission(); err != nil {
		return err
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return native.RunInPool(operation)
}

func (p *Pointer) postButtonEvent(event pointer.ButtonEvent, position clicktext.Point) error {
	eventType := eventsByButton[event.Button].up
	if event.IsDown {
		eventType = eventsByButton[event.Button].down
		p.clicks.recordClick(event, countSystemClicks())
	}
	return p.postMouseEvent(eventType, event.Button, position, 0, 0)
}

func (p *Pointer) postMouseEvent(eventType uint32, button pointer.Button, position clicktext.Point, deltaX, deltaY int) error {
	event := createMouseEvent(getEventSource(), eventType, native.Point(position), eventsByButton[button].number)
	if event != 0 {
		setEventField(event, fieldEventNumber, int64(p.clicks[button].eventNumber))
		setEventField(event, fieldClickCount, int64(p.clicks[button].count))
		setEventField(event, fieldDeltaX, int64(deltaX))
		setEventField(event, fieldDeltaY, int64(deltaY))
		p.cache.storePosition(position)
	}
	return postEvent(event, heldModifierFlags.Load())
}

func countSystemClicks() (clickCount int) {
	for _, eventType := range []uint32{eventsByButton[pointer.ButtonLeft].down, eventsByButton[pointer.ButtonRight].down, eventTypeOtherMouseDown} {
		clickCount += int(countEvents(sourceStateHIDSystem, eventType))
	}
	return clickCount
}

func readPointerPosition() clicktext.Point {
	return clicktext.Point(getEventLocation(native.Autorelease(createEmptyEvent(0))))
}
