package macos

import (
	"context"
	"fmt"
	"time"

	"maccontrolpad/companion/internal/macos/native"
)

const (
	iconSize            = 96
	bitsPerSample       = 8
	samplesPerPixel     = 4
	compositeSourceOver = 2
	fileTypePNG         = 4
)

var (
	getFileIcon = native.DeclareMethod[func(workspace, path native.ID) native.ID](workspaceClass, "iconForFile:")

	imageClass = native.DeclareClass(native.AppKit, "NSImage")
	drawImage  = native.DeclareMethod[func(
		image native.ID, target, source native.Rect, operation int, opacity float64,
	)](imageClass, "drawInRect:fromRect:operation:fraction:")

	getRGBColorSpaceName = native.DeclareConstant(native.AppKit, "NSCalibratedRGBColorSpace")

	bitmapClass      = native.DeclareClass(native.AppKit, "NSBitmapImageRep")
	allocateBitmap   = native.DeclareClassMethod[func() native.ID](bitmapClass, "alloc")
	encodeBitmap     = native.DeclareMethod[func(bitmap native.ID, fileType int, properties native.ID) native.ID](bitmapClass, "representationUsingType:properties:")
	initializeBitmap = native.DeclareMethod[func(
		bitmap native.ID, planes uintptr, width, height, bitsPerSample, samplesPerPixel int, hasAlpha, isPlanar bool,
		colorSpaceName native.ID, bytesPerRow, bitsPerPixel int,
	) native.ID](bitmapClass, "initWithBitmapDataPlanes:pixelsWide:pixelsHigh:bitsPerSample:samplesPerPixel:hasAlpha:isPlanar:colorSpaceName:bytesPerRow:bitsPerPixel:")

	graphicsContextClass = native.DeclareClass(native.AppKit, "NSGraphicsContext")
	createBitmapContext  = native.DeclareClassMethod[func(bitmap native.ID) native.ID](graphicsContextClass, "graphicsContextWithBitmapImageRep:")
	setCurrentContext    = native.DeclareClassMethod[func(graphicsContext native.ID)](graphicsContextClass, "setCurrentContext:")
)

var iconWorker = newWorker(5 * time.Second)

// ReadAppIcon implements apps.FrontAppSource. It draws the icon, because the TIFF representation of a
// recent icon can be almost transparent.
func (Apps) ReadAppIcon(bundleID string) ([]byte, error) {
	return callBlocking(context.Background(), iconWorker, func() ([]byte, error) {
		path := findBundlePath(bundleID)
		if path == "" {
			return nil, nil
		}
		bitmap := native.Autorelease(initializeBitmap(
			allocateBitmap(), 0, iconSize, iconSize, bitsPerSample, samplesPerPixel, true, false,
			getRGBColorSpaceName(), iconSize*samplesPerPixel, bitsPerSample*samplesPerPixel,
		))
		if bitmap == 0 {
			return nil, fmt.Errorf("create bitmap for the icon of %s: the result is nil", bundleID)
		}
		// The current context belongs to this thread, which the autorelease pool has locked.
		setCurrentContext(createBitmapContext(bitmap))
		icon := getFileIcon(getWorkspace(), native.CreateString(path))
		drawImage(icon, native.Rect{Width: iconSize, Height: iconSize}, native.Rect{}, compositeSourceOver, 1)
		setCurrentContext(0)
		return native.ReadData(encodeBitmap(bitmap, fileTypePNG, native.CreateEmptyDictionary())), nil
	})
}
