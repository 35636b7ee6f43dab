package main

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/color"
	"image/png"
	"math"
	"os"

	"golang.org/x/image/draw"
)

const (
	iconFileName    = "AppIcon.icns"
	chunkHeaderSize = 8

	// A Mac app's icon is a rounded square with a transparent margin.
	canvasSize   = 1024
	marginSize   = 100
	cornerRadius = 185
)

// iconChunks lists the ICNS types that hold a PNG, with their size in pixels.
var iconChunks = []struct {
	chunkType string
	size      int
}{
	{"ic11", 32}, {"ic12", 64}, {"ic07", 128}, {"ic08", 256}, {"ic13", 256}, {"ic09", 512}, {"ic14", 512}, {"ic10", 1024},
}

func convertIconFile(path string) ([]byte, error) {
	encoded, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	artwork, err := png.Decode(bytes.NewReader(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode %s: %w", path, err)
	}
	return encodeIcon(maskArtwork(artwork))
}

func encodeIcon(icon image.Image) ([]byte, error) {
	var chunks []byte
	for _, chunk := range iconChunks {
		var encoded bytes.Buffer
		if err := png.Encode(&encoded, scaleImage(icon, chunk.size)); err != nil {
			return nil, err
		}
		chunks = append(chunks, encodeChunk(chunk.chunkType, encoded.Bytes())...)
	}
	return encodeChunk("icns", chunks), nil
}

func encodeChunk(chunkType string, content []byte) []byte {
	return append(binary.BigEndian.AppendUint32([]byte(chunkType), uint32(chunkHeaderSize+len(content))), content...)
}

func maskArtwork(artwork image.Image) image.Image {
	canvas := image.Rect(0, 0, canvasSize, canvasSize)
	mask := image.NewAlpha(canvas)
	for y := range canvasSize {
		for x := range canvasSize {
			coverage := cornerRadius + 0.5 - math.Hypot(measureCornerOffset(x), measureCornerOffset(y))
			mask.SetAlpha(x, y, color.Alpha{A: uint8(math.MaxUint8 * max(0, min(coverage, 1)))})
		}
	}
	body := canvas.Inset(marginSize)
	icon := image.NewRGBA(canvas)
	draw.DrawMask(icon, body, scaleImage(artwork, body.Dx()), image.Point{}, mask, body.Min, draw.Src)
	return icon
}

// measureCornerOffset returns how far a pixel's center lies beyond the corner arcs' centers on one axis.
func measureCornerOffset(coordinate int) float64 {
	const straightHalfLength = canvasSize/2 - marginSize - cornerRadius
	return max(0, math.Abs(float64(coordinate)+0.5-canvasSize/2)-straightHalfLength)
}

func scaleImage(source image.Image, size int) image.Image {
	scaled := image.NewRGBA(image.Rect(0, 0, size, size))
	draw.CatmullRom.Scale(scaled, scaled.Bounds(), source, source.Bounds(), draw.Src, nil)
	return scaled
}
