// Package jobs runs functions on cron schedules.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job runs on every instance, so Run must be safe when several call it at once.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs jobs until ctx ends, and then waits for the running ones, whose context has also ended.
func RunScheduler(ctx context.Context, jobs []Job, logger *slog.Logger) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(
		cron.WithLocation(time.UTC),
		cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)),
	)
	for _, job := range jobs {
		if _, err := scheduler.AddFunc(job.Schedule, func() { runJob(ctx, job, logger) }); err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

func runJob(ctx context.Context, job Job, logger *slog.Logger) {
	startedAt := time.Now()
	if err := job.Run(ctx); err != nil {
		logger.Error("job failed", "job", job.Name, "error", err)
		return
	}
	logger.Info("job finished", "job", job.Name, "durationMs", time.Since(startedAt).Milliseconds())
}
