// Package pointer moves the pointer, clicks and scrolls, so that every button-down has its button-up.
package pointer

import (
	"math"
	"sync"
	"time"
)

const (
	// multiClickInterval and multiClickDistance bound the time and the movement, in points, between
	// the clicks of a double click.
	multiClickInterval = 500 * time.Millisecond
	multiClickDistance = 4
	// maxLinesPerEvent is the largest line count that macOS accepts in one scroll event.
	maxLinesPerEvent = 10
)

// Button is a pointer button.
type Button string

// The buttons of docs/protocol.md.
const (
	ButtonLeft  Button = "left"
	ButtonRight Button = "right"
)

// ButtonEvent is one button transition at the pointer's position.
type ButtonEvent struct {
	Button Button
	IsDown bool
	// ClickCount is 1 for a single click, 2 for the second click of a double click, and so on.
	ClickCount int
}

// Driver is the operating system's pointer. Positive deltas are right and down. Pointer serializes
// all calls.
type Driver interface {
	// MovePointer moves by a distance in points. heldButton is empty unless the movement is a drag.
	MovePointer(deltaX, deltaY int, heldButton Button) error
	PostButton(ButtonEvent) error
	// ScrollLines scrolls by at most 10 lines on each axis.
	ScrollLines(deltaX, deltaY int) error
	ScrollPoints(deltaX, deltaY int) error
}

// remainder carries fractions of a point into the next movement, so that slow movement is not lost.
type remainder struct{ x, y float64 }

func (r *remainder) takeWholePoints(deltaX, deltaY float64) (wholeX, wholeY int) {
	integerX, fractionX := math.Modf(r.x + deltaX)
	integerY, fractionY := math.Modf(r.y + deltaY)
	r.x, r.y = fractionX, fractionY
	return int(integerX), int(integerY)
}

// click is the latest button-down, and the distance that the pointer has moved since.
type click struct {
	button   Button
	count    int
	postedAt time.Time
	distance float64
}

// Pointer posts the pointer events of all decks.
type Pointer struct {
	driver Driver

	mutex           sync.Mutex
	holderCounts    map[Button]int
	lastClick       click
	moveRemainder   remainder
	scrollRemainder remainder
}

// New returns a pointer with no button down.
func New(driver Driver) *Pointer {
	return &Pointer{driver: driver, holderCounts: map[Button]int{}}
}

// HoldButton keeps button down until release is called. Further calls of release do nothing.
func (p *Pointer) HoldButton(button Button) (release func() error, err error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.holderCounts[button] == 0 {
		p.countClick(button)
		if err := p.driver.PostButton(ButtonEvent{Button: button, IsDown: true, ClickCount: p.lastClick.count}); err != nil {
			return nil, err
		}
	}
	p.holderCounts[button]++
	return sync.OnceValue(func() error { return p.releaseButton(button) }), nil
}

func (p *Pointer) countClick(button Button) {
	previous := p.lastClick
	p.lastClick = click{button: button, count: 1, postedAt: time.Now()}
	if previous.button == button && time.Since(previous.postedAt) < multiClickInterval && previous.distance <= multiClickDistance {
		p.lastClick.count += previous.count
	}
}

func (p *Pointer) releaseButton(button Button) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.holderCounts[button]--
	if p.holderCounts[button] > 0 {
		return nil
	}
	return p.driver.PostButton(ButtonEvent{Button: button, ClickCount: p.lastClick.count})
}

// Move moves the pointer by a distance in points, and drags if a button is down.
func (p *Pointer) Move(deltaX, deltaY float64) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.lastClick.distance += math.Hypot(deltaX, deltaY)
	wholeX, wholeY := p.moveRemainder.takeWholePoints(deltaX, deltaY)
	if wholeX == 0 && wholeY == 0 {
		return nil
	}
	return p.driver.MovePointer(wholeX, wholeY, p.findHeldButton())
}

func (p *Pointer) findHeldButton() Button {
	for _, button := range []Button{ButtonLeft, ButtonRight} {
		if p.holderCounts[button] > 0 {
			return button
		}
	}
	return ""
}

// ScrollPoints scrolls by a distance in points.
func (p *Pointer) ScrollPoints(deltaX, deltaY float64) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	wholeX, wholeY := p.scrollRemainder.takeWholePoints(deltaX, deltaY)
	if wholeX == 0 && wholeY == 0 {
		return nil
	}
	return p.driver.ScrollPoints(wholeX, wholeY)
}

// ScrollLines scrolls by a number of lines.
func (p *Pointer) ScrollLines(deltaX, deltaY int) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	for deltaX != 0 || deltaY != 0 {
		eventX, eventY := limitLineCount(deltaX), limitLineCount(deltaY)
		if err := p.driver.ScrollLines(eventX, eventY); err != nil {
			return err
		}
		deltaX, deltaY = deltaX-eventX, deltaY-eventY
	}
	return nil
}

func limitLineCount(lineCount int) int {
	return max(-maxLinesPerEvent, min(lineCount, maxLinesPerEvent))
}
