package spake2_test

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/spake2"
)

func startExchange(t *testing.T, role spake2.Role, vector linktest.PairingVector, scalar []byte) *spake2.Exchange {
	t.Helper()
	parameters := spake2.Parameters{Code: vector.Code, Salt: vector.Salt, PairingID: vector.PairingID, ComputerID: vector.ComputerID}
	exchange, err := spake2.Start(role, parameters, bytes.NewReader(scalar))
	require.NoError(t, err)
	return exchange
}

func TestBothRolesReproduceTheVector(t *testing.T) {
	vector := linktest.LoadPairingVector(t)
	expectedKeys := spake2.Keys{DeckConfirmation: vector.Spake2.CA, ComputerConfirmation: vector.Spake2.CB, PairToken: vector.PairToken}
	for name, side := range map[string]struct {
		role                             spake2.Role
		scalar, expectedShare, peerShare []byte
	}{
		"deck":     {spake2.RoleDeck, vector.Spake2.X, vector.Spake2.PA, vector.Spake2.PB},
		"computer": {spake2.RoleComputer, vector.Spake2.Y, vector.Spake2.PB, vector.Spake2.PA},
	} {
		t.Run(name, func(t *testing.T) {
			exchange := startExchange(t, side.role, vector, side.scalar)

			actualKeys, err := exchange.Finish(side.peerShare)

			require.NoError(t, err)
			require.Equal(t, side.expectedShare, exchange.Share)
			require.Equal(t, expectedKeys, actualKeys)
		})
	}
}

func TestAnotherCodeGivesAnotherToken(t *testing.T) {
	vector := linktest.LoadPairingVector(t)
	vector.Code = "042918"

	keys, err := startExchange(t, spake2.RoleComputer, vector, vector.Spake2.Y).Finish(vector.Spake2.PA)

	require.NoError(t, err)
	require.NotEqual(t, []byte(vector.PairToken), keys.PairToken)
}

func TestInvalidShareIsRefused(t *testing.T) {
	vector := linktest.LoadPairingVector(t)
	offCurve := slices.Clone(vector.Spake2.PA)
	offCurve[64] ^= 1
	for name, share := range map[string][]byte{
		"empty":         nil,
		"identity":      {0},
		"compressed":    append([]byte{2}, vector.Spake2.PA[1:33]...),
		"off the curve": offCurve,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := startExchange(t, spake2.RoleComputer, vector, vector.Spake2.Y).Finish(share)

			require.ErrorContains(t, err, "not an uncompressed P-256 point")
		})
	}
}
