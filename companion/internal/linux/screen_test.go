package linux

import (
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/clicktext"
)

func TestRecognizedWordsFormLinesInPointerCoordinates(t *testing.T) {
	const table = "level\tpage_num\tblock_num\tpar_num\tline_num\tword_num\tleft\ttop\twidth\theight\tconf\ttext\n" +
		"4\t1\t1\t1\t1\t0\t20\t40\t200\t24\t-1\t\n" +
		"5\t1\t1\t1\t1\t1\t20\t40\t80\t24\t96.5\tStart\n" +
		"5\t1\t1\t1\t1\t2\t110\t40\t110\t24\t91\t\"Stream\"\n" +
		"5\t1\t2\t1\t1\t1\t600\t40\t30\t24\t88\t42"
	expected := []clicktext.Line{
		{
			{Text: "Start", Bounds: clicktext.Rect{X: 10, Y: 20, Width: 40, Height: 12}},
			{Text: `"Stream"`, Bounds: clicktext.Rect{X: 55, Y: 20, Width: 55, Height: 12}},
		},
		{{Text: "42", Bounds: clicktext.Rect{X: 300, Y: 20, Width: 15, Height: 12}}},
	}
	require.Equal(t, expected, parseRecognizedLines(table))
}
