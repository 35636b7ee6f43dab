package keyboard_test

import (
	"context"
	"regexp"
	"strings"
	"testing"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

func TestEachLineBreakIsOneReturn(t *testing.T) {
	keys, recorder := createKeyboard()
	require.NoError(t, keys.TypeText(t.Context(), "é[\r\n日本\n\t}"))
	expected := []string{"text é[", "+return", "-return", "text 日本", "+return", "-return", "+tab", "-tab", "text }"}
	require.Equal(t, expected, recorder.TakeEvents())
}

func TestEmojiAcrossTheTwentiethUnitStaysWhole(t *testing.T) {
	keys, recorder := createKeyboard()
	prefix := strings.Repeat("a", 19)
	require.NoError(t, keys.TypeText(t.Context(), prefix+"😀b"))
	require.Equal(t, []string{"text " + prefix, "text 😀b"}, recorder.TakeEvents())
}

func TestCancelledTextIsNotTyped(t *testing.T) {
	keys, recorder := createKeyboard()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	require.ErrorIs(t, keys.TypeText(ctx, "text"), context.Canceled)
	require.Empty(t, recorder.TakeEvents())
}

func FuzzTextIsTypedExactlyInChunksOfTwentyUnits(f *testing.F) {
	lineBreak := regexp.MustCompile(`\r\n?`)
	characterByEvent := map[string]string{"+return": "\n", "+tab": "\t"}
	f.Add("Café [1] {2} 日本語 😀😀😀\tone\ntwo\r\nthree\r\r\n")
	f.Fuzz(func(t *testing.T, text string) {
		text = strings.ToValidUTF8(text, "")
		keys, recorder := createKeyboard()
		require.NoError(t, keys.TypeText(t.Context(), text))
		var actual strings.Builder
		for _, event := range recorder.TakeEvents() {
			chunk, isText := strings.CutPrefix(event, "text ")
			if !isText {
				chunk = characterByEvent[event]
			}
			require.True(t, utf8.ValidString(chunk))
			require.LessOrEqual(t, len(utf16.Encode([]rune(chunk))), 20)
			actual.WriteString(chunk)
		}
		require.Equal(t, lineBreak.ReplaceAllString(text, "\n"), actual.String())
	})
}
