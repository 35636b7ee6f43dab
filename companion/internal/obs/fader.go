package obs

import "math"

// The faders of OBS's mixer span faderRangeDecibels on a logarithmic curve. The same curve here puts
// a deck's slider and the mixer's fader at the same position.
const (
	maxFaderPosition    = 100
	faderRangeDecibels  = 96.0
	faderOffsetDecibels = 6.0
	faderCurveBase      = (faderRangeDecibels + faderOffsetDecibels) / faderOffsetDecibels
)

func convertPositionToMultiplier(position float64) float64 {
	if position <= 0 {
		return 0
	}
	decibels := faderOffsetDecibels * (1 - math.Pow(faderCurveBase, 1-min(position/maxFaderPosition, 1)))
	return math.Pow(10, decibels/20)
}

func convertMultiplierToPosition(multiplier float64) float64 {
	decibels := max(-faderRangeDecibels, min(20*math.Log10(multiplier), 0))
	fraction := 1 - math.Log(1-decibels/faderOffsetDecibels)/math.Log(faderCurveBase)
	return max(0, math.Round(fraction*maxFaderPosition))
}
