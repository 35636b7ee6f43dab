package main

import (
	"sync/atomic"

	"maccontrolpad/companion/internal/protocol"
)

func (s *standIn) addInputFakes() error {
	s.addKeyboard()
	s.addApps()
	s.addVolume()
	s.addScreenLock()
	s.platform.Pointer = fakePointer{events: s.events}
	s.platform.CanPostInput = func() bool { return s.permissions.readStates()[protocol.PermissionAccessibility] }
	return s.addOBS()
}

func (s *standIn) addScreenLock() {
	var isLocked atomic.Bool
	s.platform.IsScreenLocked = isLocked.Load
	addControl(s.controls, "locked", func(value bool) error {
		isLocked.Store(value)
		return nil
	})
	s.controls.addButton("Screen", "Lock", "locked", true)
	s.controls.addButton("Screen", "Unlock", "locked", false)
}
