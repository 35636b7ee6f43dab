package native

import (
	"reflect"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

type testRect struct{ X, Y, Width, Height float64 }

// compareEncodings takes the result's encoding and then the arguments' encodings.
func compareEncodings(function any, encodings string) error {
	fields := strings.Fields(encodings)
	return compareSignature(reflect.TypeOf(function), fields[0], fields[1:])
}

func TestMatchingSignaturesAreAccepted(t *testing.T) {
	for encodings, function := range map[string]any{
		"Vv @ :":                           func(uintptr, uintptr) {},
		"@ # : r*":                         func(uintptr, uintptr, string) uintptr { return 0 },
		"c @? o^@":                         func(uintptr, *uintptr) bool { return false },
		"B Q s I d":                        func(int, int16, uint32, float64) bool { return false },
		"{CGRect={CGPoint=dd}{CGSize=dd}}": func() testRect { return testRect{} },
		"^{__CGEvent=} {_NSRange=QQ}":      func(struct{ Location, Length int }) uintptr { return 0 },
	} {
		require.NoError(t, compareEncodings(function, encodings), encodings)
	}
}

func TestMismatchedSignaturesAreReported(t *testing.T) {
	for encodings, function := range map[string]any{
		"v d":             func(int) {},
		"v i":             func(int) {},
		"v @":             func(string) {},
		"v @ @":           func(uintptr) {},
		"v {CGPoint=dd}":  func(testRect) {},
		"v {_NSRange=QQ}": func(struct{ X, Y float64 }) {},
		"d":               func() uintptr { return 0 },
		"v":               func() bool { return false },
		"@":               func() {},
	} {
		require.Error(t, compareEncodings(function, encodings), encodings)
	}
}
