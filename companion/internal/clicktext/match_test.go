package clicktext

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

// layOutLine gives each UTF-16 unit of text a cell of 10 by 20 points, starting at x = 0 and y.
func layOutLine(text string, y float64) Line {
	var line Line
	for _, word := range SplitWords(text) {
		line = append(line, Word{Text: word.Text, Bounds: Rect{X: float64(word.Offset * 10), Y: y, Width: float64(word.Length * 10), Height: 20}})
	}
	return line
}

func requireLocation(t *testing.T, expected Point, text string, frontWindow Rect, lines ...Line) {
	t.Helper()
	actual, err := locateText(lines, text, frontWindow)
	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestMatchIgnoresCaseAndSurroundingPunctuation(t *testing.T) {
	requireLocation(t, Point{35, 10}, "EXPORT", Rect{}, layOutLine("Export…", 0))
}

func TestSeveralWordsMatchInOrder(t *testing.T) {
	requireLocation(t, Point{45, 110}, "send  mail", Rect{}, layOutLine("Mail send", 0), layOutLine("Send mail", 100))
}

func TestPartOfAWordDoesNotMatch(t *testing.T) {
	_, err := locateText([]Line{layOutLine("Unmute", 0)}, "mute", Rect{})

	require.Equal(t, &protocol.Error{Code: protocol.CodeNotFound, Detail: "mute"}, err)
}

func TestTextWithoutSpacesMatchesInsideALine(t *testing.T) {
	requireLocation(t, Point{60, 10}, "保存", Rect{}, layOutLine("ファイルを保存", 0))
}

func TestFrontWindowIsPreferred(t *testing.T) {
	frontWindow := Rect{Y: 90, Width: 300, Height: 200}

	requireLocation(t, Point{20, 110}, "Send", frontWindow, layOutLine("Send", 0), layOutLine("Send now", 100))
}

func TestTextOutsideTheFrontWindowMatchesWhenItIsUnique(t *testing.T) {
	requireLocation(t, Point{20, 10}, "Send", Rect{Y: 90, Width: 300, Height: 200}, layOutLine("Send", 0))
}

func TestButtonIsPreferredToALongerPhraseWithTheSameWord(t *testing.T) {
	requireLocation(t, Point{260, 110}, "Save", Rect{},
		layOutLine("Do you want to save the changes?", 0),
		layOutLine("Don’t Save    Cancel    Save", 100))
}

func TestTwoEqualMatchesAreAmbiguous(t *testing.T) {
	_, err := locateText([]Line{layOutLine("Reply", 0), layOutLine("Reply", 100)}, "Reply", Rect{Width: 300, Height: 200})

	require.Equal(t, &protocol.Error{Code: protocol.CodeAmbiguous, Detail: "Reply"}, err)
}

func TestWordRangesCountUTF16Units(t *testing.T) {
	require.Equal(t, []WordRange{{"😀", 0, 2}, {"né", 4, 2}, {"保", 6, 1}, {"ok", 7, 2}}, SplitWords("😀  né保ok"))
}

func TestNormalizedBoxConvertsOnADisplayLeftOfTheMainOne(t *testing.T) {
	actual := ConvertNormalizedBox(Rect{0.25, 0.7, 0.1, 0.1}, Rect{-1920, 0, 1920, 1080}).calculateCenter()

	require.InDelta(t, -1344, actual.X, 1e-6)
	require.InDelta(t, 270, actual.Y, 1e-6)
}
