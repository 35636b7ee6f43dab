// Package volume changes the output volume and reports it to the decks.
package volume

import "context"

// Status is the state of the default output device. Level is between 0 and 100.
type Status struct {
	Level   int  `json:"level"`
	IsMuted bool `json:"muted"`
}

// Driver is the operating system's default output device. Mixer serializes all calls.
type Driver interface {
	// ReadVolume returns an error if there is no device or the device has no adjustable volume.
	ReadVolume(ctx context.Context) (Status, error)
	SetLevel(ctx context.Context, level int) error
	SetMuted(ctx context.Context, isMuted bool) error
}
