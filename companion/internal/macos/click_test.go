package macos

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/pointer"
)

func TestClickIsNumberedAfterThoseOfThePhysicalMouse(t *testing.T) {
	clicks := clickHistory{}

	clicks.recordClick(pointer.ButtonEvent{Button: pointer.ButtonLeft, ClickCount: 1}, 40)
	clicks.recordClick(pointer.ButtonEvent{Button: pointer.ButtonLeft, ClickCount: 2}, 55)

	require.Equal(t, click{eventNumber: 56, count: 2}, clicks[pointer.ButtonLeft])
}

func TestRightClickDuringADragGetsItsOwnNumber(t *testing.T) {
	clicks := clickHistory{}

	clicks.recordClick(pointer.ButtonEvent{Button: pointer.ButtonLeft, ClickCount: 1}, 40)
	clicks.recordClick(pointer.ButtonEvent{Button: pointer.ButtonRight, ClickCount: 1}, 40)

	require.Equal(t, clickHistory{pointer.ButtonLeft: {eventNumber: 41, count: 1}, pointer.ButtonRight: {eventNumber: 42, count: 1}}, clicks)
}
