package clicktext

// Point is a position on the desktop, in the units of the pointer. Y increases downward, and both
// coordinates can be negative on a secondary display.
type Point struct {
	X, Y float64
}

// Rect is a rectangle whose top left corner is at X and Y.
type Rect struct {
	X, Y, Width, Height float64
}

// ConvertNormalizedBox returns the desktop rectangle of a box in a capture of display. The box is in
// fractions of the capture, measured from its lower left, so no Retina factor applies.
func ConvertNormalizedBox(box, display Rect) Rect {
	return Rect{
		X:      display.X + box.X*display.Width,
		Y:      display.Y + (1-box.Y-box.Height)*display.Height,
		Width:  box.Width * display.Width,
		Height: box.Height * display.Height,
	}
}

func (r Rect) calculateCenter() Point {
	return Point{X: r.X + r.Width/2, Y: r.Y + r.Height/2}
}

func (r Rect) containsPoint(point Point) bool {
	return point.X >= r.X && point.X < r.X+r.Width && point.Y >= r.Y && point.Y < r.Y+r.Height
}

// measureHorizontalGap returns the distance between two rectangles, in either reading direction.
func measureHorizontalGap(first, second Rect) float64 {
	return max(second.X-first.X-first.Width, first.X-second.X-second.Width)
}
