package pointer_test

import (
	"errors"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/inputtest"
	"maccontrolpad/companion/internal/pointer"
	"maccontrolpad/companion/internal/protocol"
)

func createPointer() (*pointer.Pointer, *inputtest.Recorder) {
	recorder := &inputtest.Recorder{}
	return pointer.New(recorder), recorder
}

func clickButton(t *testing.T, device *pointer.Pointer) {
	release, err := device.HoldButton(pointer.ButtonLeft)
	require.NoError(t, errors.Join(err, release()))
}

func TestActionsPostTheirEvents(t *testing.T) {
	for _, test := range []struct {
		kind, payload, input string
		expected             []string
	}{
		{"pointer", `{"command":"click","button":"right"}`, `"delta":0`, []string{"+rightButton 1", "-rightButton 1"}},
		{"pointer", `{"command":"move"}`, `"dx":3,"dy":-4`, []string{"move 3,-4"}},
		{"scroll", `{"direction":"up"}`, `"delta":0`, []string{"lines 0,-3"}},
		{"scroll", `{"direction":"right","amount":23}`, `"delta":0`, []string{"lines 10,0", "lines 10,0", "lines 3,0"}},
		{"scroll", `{"axis":"horizontal"}`, `"delta":-2`, []string{"lines -2,0"}},
		{"scroll", `{"axis":"vertical"}`, `"dx":5,"dy":7`, []string{"points 0,7"}},
		{"scroll", `{"axis":"both"}`, `"dx":5,"dy":7`, []string{"points 5,7"}},
	} {
		device, recorder := createPointer()
		require.True(t, inputtest.ConnectDeck(t, device.RegisterActions).TryAction(test.kind, test.payload, test.input).OK)
		require.Equal(t, test.expected, recorder.TakeEvents(), test.payload)
	}
}

func TestMalformedPayloadIsInvalid(t *testing.T) {
	device, recorder := createPointer()
	deck := inputtest.ConnectDeck(t, device.RegisterActions)
	for payload, kind := range map[string]string{
		`{"command":"click","button":"middle"}`: "pointer",
		`{"command":"move"}`:                    "pointer",
		`{"direction":"sideways"}`:              "scroll",
		`{"direction":"up","amount":1001}`:      "scroll",
		`{"direction":"up","amount":-1}`:        "scroll",
	} {
		require.Equal(t, protocol.CodeInvalid, deck.RunAction(kind, payload).Error, payload)
	}
	require.Empty(t, recorder.TakeEvents())
}

func TestFractionsOfAPointAccumulate(t *testing.T) {
	device, recorder := createPointer()
	for range 8 {
		require.NoError(t, device.Move(0.25, -0.125))
	}
	require.Equal(t, []string{"move 1,0", "move 1,-1"}, recorder.TakeEvents())
}

func TestMovementWithAHeldButtonDrags(t *testing.T) {
	device, recorder := createPointer()
	release, err := device.HoldButton(pointer.ButtonLeft)
	require.NoError(t, errors.Join(err, device.Move(9, 0), release(), device.Move(1, 0)))
	require.Equal(t, []string{"+leftButton 1", "drag left 9,0", "-leftButton 1", "move 1,0"}, recorder.TakeEvents())
}

func TestClickDoesNotEndADrag(t *testing.T) {
	device, recorder := createPointer()
	_, err := device.HoldButton(pointer.ButtonLeft)
	require.NoError(t, err)
	clickButton(t, device)
	require.Equal(t, []string{"+leftButton 1"}, recorder.TakeEvents())
}

func TestSecondClickIsADoubleClickOnlyIfQuickAndClose(t *testing.T) {
	for _, test := range []struct {
		delay    time.Duration
		distance float64
		expected string
	}{
		{100 * time.Millisecond, 2, "+leftButton 2"},
		{time.Second, 2, "+leftButton 1"},
		{100 * time.Millisecond, 50, "+leftButton 1"},
	} {
		synctest.Test(t, func(t *testing.T) {
			device, recorder := createPointer()
			clickButton(t, device)
			time.Sleep(test.delay)
			require.NoError(t, device.Move(test.distance, 0))
			recorder.TakeEvents()
			clickButton(t, device)
			require.Equal(t, test.expected, recorder.TakeEvents()[0])
		})
	}
}
