package volume

import (
	"context"
	"math"
	"time"

	"golang.org/x/sync/semaphore"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/state"
)

const (
	maxLevel = 100
	// levelPerKey is about one of the 16 steps of a keyboard's volume keys.
	levelPerKey   = 6
	levelPerDelta = 2
	pollInterval  = 500 * time.Millisecond
	pollTimeout   = 5 * time.Second
)

type volumePayload struct {
	Command string `json:"command"`
}

// Mixer performs "volume" actions and publishes the "volume." state values.
type Mixer struct {
	driver Driver
	state  *state.Store
	// access is a mutex whose wait can time out, because a Bluetooth device can block for seconds.
	access *semaphore.Weighted
}

// NewMixer returns a mixer that publishes to store.
func NewMixer(driver Driver, store *state.Store) *Mixer {
	return &Mixer{driver: driver, state: store, access: semaphore.NewWeighted(1)}
}

// RegisterActions adds the "volume" action kind to engine.
func (m *Mixer) RegisterActions(engine *action.Engine) {
	action.Register(engine, "volume", action.Executor[volumePayload]{
		Run: m.runCommand,
		Adjust: func(ctx context.Context, payload volumePayload, delta int) error {
			if err := requireLevelCommand(payload); err != nil {
				return err
			}
			return m.addToLevel(ctx, delta*levelPerDelta)
		},
		SetValue: m.setValue,
	})
}

// PollStatus publishes the changes that are made on the computer, until ctx ends.
func (m *Mixer) PollStatus(ctx context.Context) {
	for m.access.Acquire(ctx, 1) == nil {
		m.publishStatus(ctx)
		m.access.Release(1)
		select {
		case <-ctx.Done():
		case <-time.After(pollInterval):
		}
	}
	m.state.Replace("volume.", nil)
}

func (m *Mixer) runCommand(ctx context.Context, payload volumePayload) error {
	switch payload.Command {
	case "up":
		return m.addToLevel(ctx, levelPerKey)
	case "down":
		return m.addToLevel(ctx, -levelPerKey)
	case "mute":
		return m.changeStatus(ctx, func(current Status) error { return m.driver.SetMuted(ctx, !current.IsMuted) })
	default:
		return protocol.Errorf(protocol.CodeInvalid, "command must be up, down or mute, received %q", payload.Command)
	}
}

func (m *Mixer) setValue(ctx context.Context, payload volumePayload, value float64) error {
	if err := requireLevelCommand(payload); err != nil {
		return err
	}
	if value < 0 || value > maxLevel {
		return protocol.Errorf(protocol.CodeInvalid, "value must be between 0 and %d, received %g", maxLevel, value)
	}
	return m.changeStatus(ctx, func(current Status) error { return m.setLevel(ctx, current, int(math.Round(value))) })
}

func requireLevelCommand(payload volumePayload) error {
	if payload.Command != "level" {
		return protocol.Errorf(protocol.CodeInvalid, "command must be level, received %q", payload.Command)
	}
	return nil
}

func (m *Mixer) addToLevel(ctx context.Context, change int) error {
	return m.changeStatus(ctx, func(current Status) error {
		return m.setLevel(ctx, current, max(0, min(current.Level+change, maxLevel)))
	})
}

// setLevel also unmutes when the level rises, as a keyboard's volume keys do.
func (m *Mixer) setLevel(ctx context.Context, current Status, level int) error {
	if err := m.driver.SetLevel(ctx, level); err != nil {
		return err
	}
	if current.IsMuted && (level > current.Level || level == maxLevel) {
		return m.driver.SetMuted(ctx, false)
	}
	return nil
}

func (m *Mixer) changeStatus(ctx context.Context, change func(current Status) error) error {
	if err := m.access.Acquire(ctx, 1); err != nil {
		return err
	}
	defer m.access.Release(1)
	defer m.publishStatus(ctx)
	current, err := m.driver.ReadVolume(ctx)
	if err != nil {
		return err
	}
	return change(current)
}

func (m *Mixer) publishStatus(ctx context.Context) {
	// The other decks need the value even if the deck that changed it has disconnected.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pollTimeout)
	defer cancel()
	var values state.Values
	if status, err := m.driver.ReadVolume(ctx); err == nil {
		values = state.Values{"volume.level": status.Level, "volume.muted": status.IsMuted}
	}
	m.state.Replace("volume.", values)
}
