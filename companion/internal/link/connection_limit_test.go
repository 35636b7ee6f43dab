package link

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAllHostsShareTheTotalConnectionLimit(t *testing.T) {
	listener := &limitedListener{countByHost: map[string]int{}}
	for index := range maxConnectionCount {
		require.True(t, listener.acquireSlot(strconv.Itoa(index)))
	}
	require.False(t, listener.acquireSlot("another"))
}
