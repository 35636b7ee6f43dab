package linktest

import (
	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

// WaitForState reads "state" messages until key has the expected value, and returns all values of that
// message. A number is a float64, and an unknown value is nil.
func (d *Deck) WaitForState(key string, expected any) map[string]any {
	d.t.Helper()
	for {
		message, err := protocol.Decode[struct{ Values map[string]any }]([]byte(d.WaitForMessage("state")))
		require.NoError(d.t, err)
		if message.Values[key] == expected {
			return message.Values
		}
	}
}
