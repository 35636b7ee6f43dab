package stats

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
)

func countMessages(t *testing.T, duration time.Duration, readSample Sampler) int {
	messageCount := 0
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), duration)
		defer cancel()
		publishSamples(ctx, readSample, func(any) { messageCount++ })
	})
	return messageCount
}

func TestConnectedDeckReceivesWholePercentages(t *testing.T) {
	hub := linktest.NewHub()
	PublishWhileConnected(hub, func(context.Context) (Sample, error) { return Sample{CPU: 22.6, RAM: 100.7}, nil })

	deck := linktest.StartServer(t, hub).ConnectDeck(t)

	require.JSONEq(t, `{"t":"stats","cpu":23,"ram":100}`, deck.WaitForMessage("stats"))
}

func TestNoSampleIsTakenWithoutAConnectedDeck(t *testing.T) {
	var sampleCount atomic.Int32
	hub := linktest.NewHub()
	PublishWhileConnected(hub, func(context.Context) (Sample, error) {
		sampleCount.Add(1)
		return Sample{}, nil
	})

	linktest.StartServer(t, hub).PairDeck(t)

	require.Zero(t, sampleCount.Load())
}

func TestSamplesArePublishedImmediatelyAndEveryTwoSeconds(t *testing.T) {
	readSample := func(context.Context) (Sample, error) { return Sample{}, nil }

	require.Equal(t, 3, countMessages(t, 5*time.Second, readSample))
}

func TestFailedSampleIsNotPublished(t *testing.T) {
	readSample := func(context.Context) (Sample, error) { return Sample{}, errors.New("unreadable") }

	require.Zero(t, countMessages(t, 5*time.Second, readSample))
}

func TestSystemSampleHasMemoryInUse(t *testing.T) {
	sample, err := ReadSystemSample(t.Context())

	require.NoError(t, err)
	require.Positive(t, sample.RAM)
	require.LessOrEqual(t, sample.RAM, 100.0)
}

func BenchmarkReadSystemSample(b *testing.B) {
	for b.Loop() {
		_, err := ReadSystemSample(b.Context())
		require.NoError(b, err)
	}
}
