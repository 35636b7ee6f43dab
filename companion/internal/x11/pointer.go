package x11

import (
	"errors"
	"math"

	"github.com/jezek/xgb/xproto"

	"maccontrolpad/companion/internal/pointer"
)

const (
	buttonLeft       = 1
	buttonRight      = 3
	buttonWheelUp    = 4
	buttonWheelDown  = 5
	buttonWheelLeft  = 6
	buttonWheelRight = 7

	motionAbsolute = 0
	motionRelative = 1

	// pointsPerNotch converts a pad's movement, because XTEST scrolls only in notches of the wheel.
	pointsPerNotch = 40
)

// Pointer is a pointer.Driver.
type Pointer struct {
	Display *Display

	// unscrolledX and unscrolledY hold the points that do not yet amount to a notch.
	unscrolledX, unscrolledY int
}

// MovePointer implements pointer.Driver.
func (p *Pointer) MovePointer(deltaX, deltaY int, _ pointer.Button) error {
	return p.Display.postInput(xproto.MotionNotify, motionRelative, limitCoordinate(deltaX), limitCoordinate(deltaY))
}

func limitCoordinate(coordinate int) int16 {
	return int16(max(math.MinInt16, min(coordinate, math.MaxInt16)))
}

// PostButton implements pointer.Driver.
func (p *Pointer) PostButton(event pointer.ButtonEvent) error {
	var eventType, button byte = xproto.ButtonRelease, buttonLeft
	if event.IsDown {
		eventType = xproto.ButtonPress
	}
	if event.Button == pointer.ButtonRight {
		button = buttonRight
	}
	return p.Display.postInput(eventType, button, 0, 0)
}

// ScrollLines implements pointer.Driver. Each line is one notch.
func (p *Pointer) ScrollLines(deltaX, deltaY int) error {
	return errors.Join(
		p.Display.clickButton(buttonWheelLeft, -deltaX),
		p.Display.clickButton(buttonWheelRight, deltaX),
		p.Display.clickButton(buttonWheelUp, -deltaY),
		p.Display.clickButton(buttonWheelDown, deltaY),
	)
}

// ScrollPoints implements pointer.Driver.
func (p *Pointer) ScrollPoints(deltaX, deltaY int) error {
	totalX, totalY := p.unscrolledX+deltaX, p.unscrolledY+deltaY
	p.unscrolledX, p.unscrolledY = totalX%pointsPerNotch, totalY%pointsPerNotch
	return p.ScrollLines(totalX/pointsPerNotch, totalY/pointsPerNotch)
}

// clickButton does nothing if clickCount is not positive.
func (d *Display) clickButton(button byte, clickCount int) error {
	for range clickCount {
		if err := errors.Join(d.postInput(xproto.ButtonPress, button, 0, 0), d.postInput(xproto.ButtonRelease, button, 0, 0)); err != nil {
			return err
		}
	}
	return nil
}
