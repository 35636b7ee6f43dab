package x11

import (
	"errors"
	"image"
	"slices"

	"github.com/jezek/xgb/xproto"
)

const overlayMargin = 48

// ShowOverlay displays picture above all windows in the top right corner, without taking the focus.
// The picture must fit one request, which holds 65,000 pixels.
func (d *Display) ShowOverlay(picture *image.RGBA) (hide func(), err error) {
	screenBounds, boundsError := d.readBounds(d.screen.Root)
	window, idError := xproto.NewWindowId(d.connection)
	if err := errors.Join(d.requireTrueColor(), boundsError, idError); err != nil {
		return nil, err
	}
	background, err := d.createPixmap(picture)
	if err != nil {
		return nil, err
	}
	defer xproto.FreePixmap(d.connection, background)

	size := picture.Bounds().Size()
	xproto.CreateWindow(d.connection, trueColorDepth, window, d.screen.Root,
		int16(screenBounds.Dx()-size.X-overlayMargin), overlayMargin, uint16(size.X), uint16(size.Y), 0,
		xproto.WindowClassInputOutput, d.screen.RootVisual,
		xproto.CwBackPixmap|xproto.CwOverrideRedirect, []uint32{uint32(background), 1})
	if err := xproto.MapWindowChecked(d.connection, window).Check(); err != nil {
		return nil, err
	}
	return func() { xproto.DestroyWindow(d.connection, window) }, nil
}

func (d *Display) createPixmap(picture *image.RGBA) (xproto.Pixmap, error) {
	pixmap, pixmapError := xproto.NewPixmapId(d.connection)
	graphicsContext, contextError := xproto.NewGcontextId(d.connection)
	if err := errors.Join(pixmapError, contextError); err != nil {
		return 0, err
	}
	pixels := slices.Clone(picture.Pix)
	swapColorOrder(pixels)
	drawable, width, height := xproto.Drawable(pixmap), uint16(picture.Bounds().Dx()), uint16(picture.Bounds().Dy())
	xproto.CreatePixmap(d.connection, trueColorDepth, pixmap, xproto.Drawable(d.screen.Root), width, height)
	xproto.CreateGC(d.connection, graphicsContext, drawable, 0, nil)
	defer xproto.FreeGC(d.connection, graphicsContext)
	return pixmap, xproto.PutImageChecked(d.connection, xproto.ImageFormatZPixmap, drawable, graphicsContext, width, height, 0, 0, 0, trueColorDepth, pixels).Check()
}
