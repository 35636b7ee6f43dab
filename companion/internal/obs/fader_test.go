package obs

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestEveryFaderPositionSurvivesOBSPrecision(t *testing.T) {
	for position := 0.0; position <= maxFaderPosition; position++ {
		storedMultiplier := float32(convertPositionToMultiplier(position))
		require.Equal(t, position, convertMultiplierToPosition(float64(storedMultiplier)))
	}
}

func TestTopOfTheFaderIsUnityGain(t *testing.T) {
	require.Equal(t, 1.0, convertPositionToMultiplier(140))
	require.Equal(t, 100.0, convertMultiplierToPosition(20))
}
