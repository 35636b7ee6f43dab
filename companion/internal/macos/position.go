package macos

import (
	"math"
	"time"

	"maccontrolpad/companion/internal/clicktext"
)

// postedPositionLifetime covers the delay until the system reports a position that was posted.
const postedPositionLifetime = 150 * time.Millisecond

// positionCache keeps quick movements from starting at a position that is already out of date.
type positionCache struct {
	position clicktext.Point
	postedAt time.Time
}

func (c *positionCache) storePosition(position clicktext.Point) {
	c.position, c.postedAt = position, time.Now()
}

func (c *positionCache) getPosition(readSystemPosition func() clicktext.Point) clicktext.Point {
	if time.Since(c.postedAt) < postedPositionLifetime {
		return c.position
	}
	return readSystemPosition()
}

// clampToDisplays returns the point on any display that is nearest to point.
func clampToDisplays(point clicktext.Point, displays []clicktext.Rect) clicktext.Point {
	nearest, nearestDistance := point, math.Inf(1)
	for _, display := range displays {
		candidate := clicktext.Point{
			X: max(display.X, min(point.X, display.X+display.Width-1)),
			Y: max(display.Y, min(point.Y, display.Y+display.Height-1)),
		}
		if distance := math.Hypot(candidate.X-point.X, candidate.Y-point.Y); distance < nearestDistance {
			nearest, nearestDistance = candidate, distance
		}
	}
	return nearest
}
