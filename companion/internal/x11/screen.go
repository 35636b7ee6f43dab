package x11

import (
	"errors"
	"fmt"
	"image"
	"math"

	"github.com/jezek/xgb/xproto"
)

const (
	trueColorDepth = 24
	bytesPerPixel  = 4
)

// CaptureScreen returns the pixels of every monitor, in pointer coordinates.
func (d *Display) CaptureScreen() (*image.RGBA, error) {
	if err := d.requireTrueColor(); err != nil {
		return nil, err
	}
	bounds, err := d.readBounds(d.screen.Root)
	if err != nil {
		return nil, err
	}
	root, width, height := xproto.Drawable(d.screen.Root), uint16(bounds.Dx()), uint16(bounds.Dy())
	reply, err := xproto.GetImage(d.connection, xproto.ImageFormatZPixmap, root, 0, 0, width, height, math.MaxUint32).Reply()
	if err != nil {
		return nil, fmt.Errorf("capture screen: %w", err)
	}
	swapColorOrder(reply.Data)
	return &image.RGBA{Pix: reply.Data, Stride: bytesPerPixel * bounds.Dx(), Rect: bounds}, nil
}

// ReadActiveBounds returns the rectangle of the active window, which is empty if there is none.
func (d *Display) ReadActiveBounds() (image.Rectangle, error) {
	window := d.readActiveWindow()
	if window == xproto.WindowNone {
		return image.Rectangle{}, nil
	}
	return d.readBounds(window)
}

// ClickAt moves the pointer to point and clicks the left button.
func (d *Display) ClickAt(point image.Point) error {
	moveError := d.postInput(xproto.MotionNotify, motionAbsolute, limitCoordinate(point.X), limitCoordinate(point.Y))
	return errors.Join(moveError, d.clickButton(buttonLeft, 1))
}

func (d *Display) readBounds(window xproto.Window) (image.Rectangle, error) {
	geometry, err := xproto.GetGeometry(d.connection, xproto.Drawable(window)).Reply()
	if err != nil {
		return image.Rectangle{}, err
	}
	origin, err := xproto.TranslateCoordinates(d.connection, window, d.screen.Root, 0, 0).Reply()
	if err != nil {
		return image.Rectangle{}, err
	}
	return image.Rect(0, 0, int(geometry.Width), int(geometry.Height)).Add(image.Pt(int(origin.DstX), int(origin.DstY))), nil
}

func (d *Display) requireTrueColor() error {
	if d.screen.RootDepth != trueColorDepth {
		return fmt.Errorf("screen depth is %d, expected %d", d.screen.RootDepth, trueColorDepth)
	}
	return nil
}

// swapColorOrder converts between the server's BGRX and opaque RGBA, in either direction.
func swapColorOrder(pixels []byte) {
	for offset := 0; offset < len(pixels); offset += bytesPerPixel {
		pixels[offset], pixels[offset+2], pixels[offset+3] = pixels[offset+2], pixels[offset], math.MaxUint8
	}
}
