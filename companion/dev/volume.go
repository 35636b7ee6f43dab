package main

import (
	"context"
	"sync"

	"maccontrolpad/companion/internal/volume"
)

// fakeVolume starts at level 40, and records each change by a deck as "volume".
type fakeVolume struct {
	events *eventLog

	mutex  sync.Mutex
	status volume.Status
}

func (s *standIn) addVolume() {
	fake := &fakeVolume{events: s.events, status: volume.Status{Level: 40}}
	s.platform.Volume = fake
	addControl(s.controls, "volume", func(changed volume.Status) error {
		fake.changeStatus(func(status *volume.Status) { *status = changed })
		return nil
	})
	s.controls.addButton("Volume", "20", "volume", volume.Status{Level: 20})
	s.controls.addButton("Volume", "80", "volume", volume.Status{Level: 80})
	s.controls.addButton("Volume", "Muted", "volume", volume.Status{Level: 40, IsMuted: true})
}

func (v *fakeVolume) ReadVolume(context.Context) (volume.Status, error) {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	return v.status, nil
}

func (v *fakeVolume) SetLevel(_ context.Context, level int) error {
	v.events.record("volume", v.changeStatus(func(status *volume.Status) { status.Level = level }))
	return nil
}

func (v *fakeVolume) SetMuted(_ context.Context, isMuted bool) error {
	v.events.record("volume", v.changeStatus(func(status *volume.Status) { status.IsMuted = isMuted }))
	return nil
}

func (v *fakeVolume) changeStatus(change func(*volume.Status)) volume.Status {
	v.mutex.Lock()
	defer v.mutex.Unlock()
	change(&v.status)
	return v.status
}
