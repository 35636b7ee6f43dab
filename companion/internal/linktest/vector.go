package linktest

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

// PairingVector is the test vector that the app's tests also reproduce.
type PairingVector struct {
	Code       string
	PairingID  string
	ComputerID string
	Salt       protocol.HexBytes
	PairToken  protocol.HexBytes
	Spake2     struct{ X, Y, PA, PB, CA, CB protocol.HexBytes }
	Noise      struct {
		ResponderEphemeral protocol.HexBytes `json:"resp_ephemeral"`
		Messages           []struct{ Payload, Ciphertext protocol.HexBytes }
	}
}

// LoadPairingVector reads the vector for a test in a package directly under internal/.
func LoadPairingVector(t testing.TB) PairingVector {
	t.Helper()
	encoded, err := os.ReadFile("../../../test/vectors/pairing-profile-v1.json")
	require.NoError(t, err)
	var vector PairingVector
	require.NoError(t, json.Unmarshal(encoded, &vector))
	return vector
}
