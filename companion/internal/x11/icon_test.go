package x11

import (
	"math"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestLargestIconIsDecoded(t *testing.T) {
	icon := decodeLargestIcon([]uint32{1, 1, 0xffffffff, 2, 1, 0x80102030, 0, 1, 1, 0})
	require.Equal(t, []byte{0x10, 0x20, 0x30, 0x80, 0, 0, 0, 0}, icon.Pix)
}

func TestMalformedIconIsIgnored(t *testing.T) {
	for _, words := range [][]uint32{nil, {2, 2, 0}, {0, 5, 0}, {math.MaxUint32, math.MaxUint32, 0}} {
		require.Nil(t, decodeLargestIcon(words))
	}
}
