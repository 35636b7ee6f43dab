package macos

import (
	"context"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

func TestWorkerReturnsTheResultOfItsCall(t *testing.T) {
	actual, err := runOnWorker(t.Context(), newWorker(time.Hour), func() (int, error) { return 7, nil })

	require.NoError(t, err)
	require.Equal(t, 7, actual)
}

func TestBlockedCallTimesOutAndNoFurtherCallStarts(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		blockedWorker := newWorker(time.Second)
		var callCount atomic.Int32
		for range 3 {
			_, err := runOnWorker(t.Context(), blockedWorker, func() (bool, error) {
				callCount.Add(1)
				<-t.Context().Done()
				return true, nil
			})
			require.ErrorIs(t, err, context.DeadlineExceeded)
		}
		require.EqualValues(t, 1, callCount.Load())
	})
}
