package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/jobs"
)

var logger = slog.New(slog.DiscardHandler)

// countRuns schedules run every 10 minutes, for 35 minutes of fake time.
func countRuns(t *testing.T, run func(context.Context) error) int {
	var runCount atomic.Int32
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 35*time.Minute)
		defer cancel()
		job := jobs.Job{Name: "test", Schedule: "*/10 * * * *", Run: func(ctx context.Context) error {
			runCount.Add(1)
			return run(ctx)
		}}
		require.NoError(t, jobs.RunScheduler(ctx, []jobs.Job{job}, logger))
	})
	return int(runCount.Load())
}

func TestFailingJobStaysOnItsSchedule(t *testing.T) {
	require.Equal(t, 3, countRuns(t, func(context.Context) error { return errors.New("failed") }))
}

func TestPanickingJobStaysOnItsSchedule(t *testing.T) {
	require.Equal(t, 3, countRuns(t, func(context.Context) error { panic("failed") }))
}

func TestSlowJobDoesNotOverlapItself(t *testing.T) {
	actual := countRuns(t, func(ctx context.Context) error {
		<-ctx.Done()
		return nil
	})

	require.Equal(t, 1, actual)
}
