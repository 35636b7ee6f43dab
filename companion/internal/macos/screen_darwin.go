package macos

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"

	"maccontrolpad/companion/internal/clicktext"
	"maccontrolpad/companion/internal/macos/native"
	"maccontrolpad/companion/internal/subprocess"
)

const (
	maxDisplayCount  = 16
	axValueTypePoint = 1
	axValueTypeSize  = 2
)

var (
	getActiveDisplays = native.DeclareFunction[func(capacity uint32, displayIDs []uint32, count *uint32) int32](native.CoreGraphics, "CGGetActiveDisplayList")
	getDisplayBounds  = native.DeclareFunction[func(displayID uint32) native.Rect](native.CoreGraphics, "CGDisplayBounds")
	unwrapValue       = native.DeclareFunction[func(value native.ID, valueType uint32, pair *[2]float64) bool](native.ApplicationServices, "AXValueGetValue")
)

// Screen implements clicktext.Screen.
type Screen struct {
	*Pointer
}

// RecognizeText implements clicktext.Screen.
func (Screen) RecognizeText(ctx context.Context, captureDirectory string) ([]clicktext.Line, error) {
	if err := screenRecordingGate.requirePermission(); err != nil {
		return nil, err
	}
	displays, err := listDisplays()
	if err != nil {
		return nil, err
	}
	var lines []clicktext.Line
	for index, display := range displays {
		path := filepath.Join(captureDirectory, fmt.Sprintf("display-%d.png", index))
		region := fmt.Sprintf("-R%.0f,%.0f,%.0f,%.0f", display.X, display.Y, display.Width, display.Height)
		if _, err := subprocess.Run(ctx, "/usr/sbin/screencapture", "-x", "-t", "png", region, path); err != nil {
			return nil, err
		}
		displayLines, err := recognizeCapture(ctx, path, display)
		if err != nil {
			return nil, err
		}
		lines = append(lines, displayLines...)
	}
	return lines, nil
}

// ReadFrontWindow implements clicktext.Screen. An app that does not answer has no front window, so
// that its text can still be clicked.
func (Screen) ReadFrontWindow() (clicktext.Rect, error) {
	return native.ReadInPool(func() clicktext.Rect {
		window, _ := readAttribute(createAppElement(getFrontApp(getWorkspace())), "AXFocusedWindow")
		position := readCoordinatePair(window, "AXPosition", axValueTypePoint)
		size := readCoordinatePair(window, "AXSize", axValueTypeSize)
		return clicktext.Rect{X: position[0], Y: position[1], Width: size[0], Height: size[1]}
	})
}

func readCoordinatePair(window native.ID, name string, valueType uint32) (pair [2]float64) {
	if value, _ := readAttribute(window, name); value != 0 {
		unwrapValue(value, valueType, &pair)
	}
	return pair
}

// listDisplays returns the bounds of each display in global points. Mirrored displays appear once.
func listDisplays() (displays []clicktext.Rect, err error) {
	err = native.RunInPool(func() error {
		displayIDs := make([]uint32, maxDisplayCount)
		var displayCount uint32
		if status := getActiveDisplays(maxDisplayCount, displayIDs, &displayCount); status != 0 {
			return fmt.Errorf("list displays: CGError %d", status)
		}
		for _, displayID := range displayIDs[:displayCount] {
			if bounds := clicktext.Rect(getDisplayBounds(displayID)); !slices.Contains(displays, bounds) {
				displays = append(displays, bounds)
			}
		}
		return nil
	})
	return displays, err
}
