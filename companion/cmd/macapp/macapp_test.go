package main

import (
	"bytes"
	"debug/macho"
	"encoding/binary"
	"image"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestUniversalBinaryHoldsEachArchitectureOnAPageBoundary(t *testing.T) {
	var binaries [][]byte
	for _, cpu := range []macho.Cpu{macho.CpuAmd64, macho.CpuArm64} {
		content := make([]byte, 100)
		_, err := binary.Encode(content, binary.LittleEndian, macho.FileHeader{Magic: macho.Magic64, Cpu: cpu, Type: macho.TypeExec})
		require.NoError(t, err)
		binaries = append(binaries, content)
	}

	universal, err := combineBinaries(binaries)

	require.NoError(t, err)
	file, err := macho.NewFatFile(bytes.NewReader(universal))
	require.NoError(t, err)
	require.Len(t, file.Arches, 2)
	for index, architecture := range file.Arches {
		require.Zero(t, architecture.Offset%alignment)
		require.Equal(t, binaries[index], universal[architecture.Offset:][:architecture.Size])
	}
}

func TestIconIsARoundedSquareWithAMargin(t *testing.T) {
	icon := maskArtwork(image.NewGray(image.Rect(0, 0, 8, 8)))

	for point, expected := range map[image.Point]uint32{{512, 512}: 0xFFFF, {100, 512}: 0xFFFF, {99, 512}: 0, {120, 120}: 0} {
		_, _, _, actual := icon.At(point.X, point.Y).RGBA()
		require.Equal(t, expected, actual, point)
	}
}

func TestIconChunkLengthIncludesItsHeader(t *testing.T) {
	require.Equal(t, "ic07\x00\x00\x00\x0bPNG", string(encodeChunk("ic07", []byte("PNG"))))
}

func TestVersionThatMacOSRejectsIsRefused(t *testing.T) {
	for _, version := range []string{"", "1.0", "v1.0.0", "1.0.0-beta"} {
		_, err := encodeInfo(version)
		require.ErrorContains(t, err, "version must be three integers", version)
	}
}
