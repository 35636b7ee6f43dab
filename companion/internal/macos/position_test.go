package macos

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/clicktext"
)

func TestPointerCrossesBetweenDisplaysAndStopsAtOuterEdges(t *testing.T) {
	displays := []clicktext.Rect{{Width: 1440, Height: 900}, {X: -1920, Width: 1920, Height: 1080}}
	for point, expected := range map[clicktext.Point]clicktext.Point{
		{X: -5, Y: 100}:   {X: -5, Y: 100},
		{X: 1500, Y: -20}: {X: 1439, Y: 0},
		{X: 700, Y: 950}:  {X: 700, Y: 899},
		{X: 10, Y: 1000}:  {X: -1, Y: 1000},
	} {
		require.Equal(t, expected, clampToDisplays(point, displays))
	}
}

func TestPostedPositionReplacesTheSystemPositionUntilItExpires(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		postedPosition, systemPosition := clicktext.Point{X: 1}, clicktext.Point{X: 2}
		readSystemPosition := func() clicktext.Point { return systemPosition }
		var cache positionCache

		cache.storePosition(postedPosition)
		require.Equal(t, postedPosition, cache.getPosition(readSystemPosition))

		time.Sleep(postedPositionLifetime)
		require.Equal(t, systemPosition, cache.getPosition(readSystemPosition))
	})
}
