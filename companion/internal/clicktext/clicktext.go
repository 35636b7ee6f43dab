// Package clicktext finds words on the screen and clicks them.
package clicktext

import (
	"cmp"
	"context"
	"os"
	"strings"
	"time"
	"unicode/utf8"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

const (
	maxTextLength = 200
	clickTimeout  = 15 * time.Second
)

// Word is a recognized word and its rectangle on the desktop.
type Word struct {
	Text   string
	Bounds Rect
}

// Line holds the words of one line of text in reading order.
type Line []Word

// Screen is the operating system's capture, text recognition and pointer.
type Screen interface {
	// RecognizeText returns the text on every display. It can write files in captureDirectory, which is
	// private and is deleted afterward. It must return when ctx ends.
	RecognizeText(ctx context.Context, captureDirectory string) ([]Line, error)
	// ReadFrontWindow returns the bounds of the front window, or the zero Rect if there is none.
	ReadFrontWindow() (Rect, error)
	// ClickAt moves the pointer to point and clicks the left button.
	ClickAt(point Point) error
}

type payload struct {
	Text string `json:"text"`
}

type clicker struct {
	screen         Screen
	isScreenLocked func() bool
}

// Register adds the "clickText" action kind.
func Register(engine *action.Engine, screen Screen, isScreenLocked func() bool) {
	action.Register(engine, "clickText", action.Executor[payload]{
		Class:   action.ClassForeground,
		Timeout: clickTimeout,
		Run:     clicker{screen: screen, isScreenLocked: isScreenLocked}.clickText,
	})
}

func (c clicker) clickText(ctx context.Context, request payload) error {
	text := strings.TrimSpace(request.Text)
	if utf8.RuneCountInString(text) > maxTextLength || len(splitTerms(text)) == 0 {
		return protocol.Errorf(protocol.CodeInvalid, "text must contain a word and at most %d characters", maxTextLength)
	}
	capturedWindow, err := c.screen.ReadFrontWindow()
	if err != nil {
		return err
	}
	lines, err := ReadScreenText(ctx, c.screen)
	if err != nil {
		return err
	}
	if err := c.requireUnchangedScreen(capturedWindow); err != nil {
		return err
	}
	point, err := locateText(lines, text, capturedWindow)
	if err != nil {
		return err
	}
	return c.screen.ClickAt(point)
}

// ReadScreenText recognizes the text on every display, and deletes the captures.
func ReadScreenText(ctx context.Context, screen Screen) ([]Line, error) {
	captureDirectory, err := os.MkdirTemp("", "mac-control-pad-capture-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(captureDirectory)
	lines, err := screen.RecognizeText(ctx, captureDirectory)
	return lines, cmp.Or(ctx.Err(), err)
}

// requireUnchangedScreen prevents a click on whatever replaced the text while it was being recognized.
func (c clicker) requireUnchangedScreen(capturedWindow Rect) error {
	if c.isScreenLocked() {
		return protocol.Errorf(protocol.CodeLocked, "the screen locked during text recognition")
	}
	currentWindow, err := c.screen.ReadFrontWindow()
	if err == nil && currentWindow != capturedWindow {
		return protocol.Errorf(protocol.CodeFailed, "the front window changed during text recognition")
	}
	return err
}
