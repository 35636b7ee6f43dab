package main

import (
	"context"

	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/protocol"
)

const (
	screenRowWidth  = 200
	screenRowHeight = 40
)

// screenRows is the text on the fake screen, from the top. "Reply" appears twice, so it is ambiguous.
var screenRows = []string{"Export", "Save", "Don’t Save", "Cancel", "OK", "Continue", "Send", "Share screen", "Join now", "Reply", "Reply"}

// fakeScreen records the text of each clicked row as "clickText".
type fakeScreen struct {
	events      *eventLog
	permissions *fakePermissions
}

func (f *fakeScreen) RecognizeText(context.Context, string) ([]clicktext.Line, error) {
	lines := make([]clicktext.Line, len(screenRows))
	for rowIndex, text := range screenRows {
		bounds := clicktext.Rect{Y: float64(rowIndex * screenRowHeight), Width: screenRowWidth, Height: screenRowHeight}
		lines[rowIndex] = clicktext.Line{{Text: text, Bounds: bounds}}
	}
	return lines, f.permissions.requirePermission(protocol.PermissionScreenRecording)
}

func (f *fakeScreen) ReadFrontWindow() (clicktext.Rect, error) {
	return clicktext.Rect{}, nil
}

func (f *fakeScreen) ClickAt(point clicktext.Point) error {
	f.events.record("clickText", screenRows[int(point.Y)/screenRowHeight])
	return nil
}
