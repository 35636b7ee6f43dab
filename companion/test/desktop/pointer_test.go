//go:build desktop && linux

package desktop

import (
	"testing"

	"github.com/jezek/xgb/xproto"
	"github.com/stretchr/testify/require"
)

func TestPadMovesThePointerAndClicks(t *testing.T) {
	d, deck := startDesktopWithDeck(t)
	editor := d.openWindow("Editor")
	start := editor.readPointer()
	requireSuccess(t, deck.TryAction("pointer", `{"command":"move"}`, `"dx":120,"dy":-45`))
	requireSuccess(t, deck.RunAction("pointer", `{"command":"click","button":"right"}`))
	require.EqualValues(t, xproto.ButtonIndex3, receiveValue(t, editor.buttonPresses))
	end := editor.readPointer()
	require.Equal(t, []int16{120, -45}, []int16{end.RootX - start.RootX, end.RootY - start.RootY})
}

func TestScrollingTurnsTheWheel(t *testing.T) {
	const wheelUp, wheelDown, wheelLeft = 4, 5, 6
	d, deck := startDesktopWithDeck(t)
	editor := d.openWindow("Editor")
	requireSuccess(t, deck.RunAction("scroll", `{"direction":"down","amount":2}`))
	requireSuccess(t, deck.TryAction("scroll", `{"axis":"both"}`, `"dy":-30`))
	requireSuccess(t, deck.TryAction("scroll", `{"axis":"both"}`, `"dy":-30`))
	requireSuccess(t, deck.TryAction("scroll", `{"axis":"horizontal"}`, `"delta":-1`))
	for _, expected := range []xproto.Button{wheelDown, wheelDown, wheelUp, wheelLeft} {
		require.Equal(t, expected, receiveValue(t, editor.buttonPresses))
	}
}
