package clicktext

import (
	"context"
	"encoding/json"
	"errors"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

// fakeScreen displays the word "Send".
type fakeScreen struct {
	onRecognize      func()
	recognitionError error
	frontWindow      Rect
	isLocked         bool
	captureDirectory string
	clicks           []Point
}

func (f *fakeScreen) RecognizeText(_ context.Context, captureDirectory string) ([]Line, error) {
	f.captureDirectory = captureDirectory
	if f.onRecognize != nil {
		f.onRecognize()
	}
	writeError := os.WriteFile(filepath.Join(captureDirectory, "display.png"), nil, 0o600)
	return []Line{layOutLine("Send", 0)}, errors.Join(writeError, f.recognitionError)
}

func (f *fakeScreen) ReadFrontWindow() (Rect, error) {
	return f.frontWindow, nil
}

func (f *fakeScreen) ClickAt(point Point) error {
	f.clicks = append(f.clicks, point)
	return nil
}

func (f *fakeScreen) runAction(ctx context.Context, text string) protocol.ErrorCode {
	engine := action.NewEngine()
	Register(engine, f, func() bool { return f.isLocked })
	return protocol.ClassifyError(engine.Run(ctx, protocol.Action{Kind: "clickText", Payload: json.RawMessage(`{"text":"` + text + `"}`)}))
}

func TestActionClicksTheCenterOfTheText(t *testing.T) {
	screen := &fakeScreen{}

	require.Empty(t, screen.runAction(t.Context(), " send "))
	require.Equal(t, []Point{{20, 10}}, screen.clicks)
}

func TestCapturesAreDeletedAfterSuccessAndFailure(t *testing.T) {
	for _, screen := range []*fakeScreen{{}, {recognitionError: errors.New("recognizer failed")}} {
		screen.runAction(t.Context(), "Send")

		require.NotEmpty(t, screen.captureDirectory)
		require.NoDirExists(t, screen.captureDirectory)
	}
}

func TestLockDuringRecognitionPreventsTheClick(t *testing.T) {
	screen := &fakeScreen{}
	screen.onRecognize = func() { screen.isLocked = true }

	require.Equal(t, protocol.CodeLocked, screen.runAction(t.Context(), "Send"))
	require.Empty(t, screen.clicks)
}

func TestWindowChangeDuringRecognitionPreventsTheClick(t *testing.T) {
	screen := &fakeScreen{}
	screen.onRecognize = func() { screen.frontWindow.X += 50 }

	require.Equal(t, protocol.CodeFailed, screen.runAction(t.Context(), "Send"))
	require.Empty(t, screen.clicks)
}

func TestCancellationDuringRecognitionPreventsTheClick(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	screen := &fakeScreen{onRecognize: cancel}

	require.Equal(t, protocol.CodeCancelled, screen.runAction(ctx, "Send"))
	require.Empty(t, screen.clicks)
}

func TestInvalidTextIsRefusedBeforeAnyCapture(t *testing.T) {
	for _, text := range []string{"", " … ", strings.Repeat("a", maxTextLength+1)} {
		screen := &fakeScreen{}

		require.Equal(t, protocol.CodeInvalid, screen.runAction(t.Context(), text))
		require.Empty(t, screen.captureDirectory)
	}
}
