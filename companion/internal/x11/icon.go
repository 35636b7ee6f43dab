package x11

import (
	"bytes"
	"image"
	"image/color"
	"image/png"

	"golang.org/x/image/draw"
)

const (
	iconSize          = 96
	maxSourceIconSize = 1024
)

// ReadWindowIcon returns a PNG of 96 by 96 pixels, or nil if window has no icon.
func (d *Display) ReadWindowIcon(window Window) ([]byte, error) {
	source := decodeLargestIcon(d.readWords(window.ID, atomIcon))
	if source == nil {
		return nil, nil
	}
	scaled := image.NewNRGBA(image.Rect(0, 0, iconSize, iconSize))
	draw.BiLinear.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
	var encoded bytes.Buffer
	err := png.Encode(&encoded, scaled)
	return encoded.Bytes(), err
}

// decodeLargestIcon reads _NET_WM_ICON: for each size a width, a height and the ARGB pixels. Any
// client can write the property, so decoding stops at the first entry that is malformed.
func decodeLargestIcon(words []uint32) *image.NRGBA {
	var largestPixels []uint32
	var largestWidth int
	for len(words) > 2 {
		width, height, remainder := words[0], words[1], words[2:]
		if max(width, height) > maxSourceIconSize || int(width*height) > len(remainder) {
			break
		}
		if pixels := remainder[:width*height]; len(pixels) > len(largestPixels) {
			largestPixels, largestWidth = pixels, int(width)
		}
		words = remainder[width*height:]
	}
	if largestPixels == nil {
		return nil
	}
	icon := image.NewNRGBA(image.Rect(0, 0, largestWidth, len(largestPixels)/largestWidth))
	for index, pixel := range largestPixels {
		icon.SetNRGBA(index%largestWidth, index/largestWidth, color.NRGBA{A: byte(pixel >> 24), R: byte(pixel >> 16), G: byte(pixel >> 8), B: byte(pixel)})
	}
	return icon
}
