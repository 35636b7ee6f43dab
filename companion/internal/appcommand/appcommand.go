// Package appcommand runs commands inside Photoshop and Zoom, and reports their real state.
package appcommand

import (
	"context"
	"time"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

// The values of "app" in a payload.
const (
	appPhotoshop = "photoshop"
	appZoom      = "zoom"
)

const (
	actionKind = "appCommand"
	// commandTimeout leaves time to answer the Automation prompt that the first command causes.
	commandTimeout = 30 * time.Second
	pollTimeout    = 5 * time.Second
)

type payload struct {
	App     string `json:"app"`
	Command string `json:"command"`
}

// Register adds the "appCommand" action kind. Neither app has to be in front.
func Register(engine *action.Engine, photoshop *Photoshop, zoom *Zoom) {
	action.Register(engine, actionKind, action.Executor[payload]{
		Class:   action.ClassBackground,
		Timeout: commandTimeout,
		Run: func(ctx context.Context, request payload) error {
			if request.App == appZoom {
				return zoom.runCommand(ctx, request)
			}
			return photoshop.runCommand(ctx, request)
		},
		Adjust:   photoshop.adjustValue,
		SetValue: photoshop.setValue,
	})
}

func refuseCommand(request payload, operation string) error {
	return protocol.Errorf(protocol.CodeInvalid, "command %q of app %q has no %s operation", request.Command, request.App, operation)
}

// pollUntilDone calls poll at once, then after each interval and each signal, until ctx ends.
func pollUntilDone(ctx context.Context, interval time.Duration, signals <-chan struct{}, poll func(context.Context)) {
	for ctx.Err() == nil {
		pollContext, cancel := context.WithTimeout(ctx, pollTimeout)
		poll(pollContext)
		cancel()
		select {
		case <-time.After(interval):
		case <-signals:
		case <-ctx.Done():
		}
	}
}

// requestPoll signals pollUntilDone through a channel of capacity 1, and never blocks.
func requestPoll(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}
