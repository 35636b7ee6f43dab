// Package stats sends the computer's processor and memory load to connected decks.
package stats

import (
	"context"
	"log/slog"
	"math"
	"time"

	"maccontrolpad/companion/internal/link"
)

const publishInterval = 2 * time.Second

// Sample is the load in percent.
type Sample struct {
	CPU float64
	RAM float64
}

// Sampler measures the current load.
type Sampler func(ctx context.Context) (Sample, error)

type statsMessage struct {
	Type string `json:"t"`
	CPU  int    `json:"cpu"`
	RAM  int    `json:"ram"`
}

// PublishWhileConnected broadcasts a sample every publishInterval while hub has a session.
func PublishWhileConnected(hub *link.Hub, readSample Sampler) {
	hub.RunWhileConnected(func(ctx context.Context) { publishSamples(ctx, readSample, hub.Broadcast) })
}

func publishSamples(ctx context.Context, readSample Sampler, sendMessage func(any)) {
	ticker := time.NewTicker(publishInterval)
	defer ticker.Stop()
	for {
		if sample, err := readSample(ctx); err != nil {
			slog.Debug("stats not read", "error", err)
		} else {
			sendMessage(statsMessage{Type: "stats", CPU: roundPercent(sample.CPU), RAM: roundPercent(sample.RAM)})
		}
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
	}
}

func roundPercent(percent float64) int {
	return int(math.Round(min(max(percent, 0), 100)))
}
