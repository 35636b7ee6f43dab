package main

import (
	"maps"
	"sync"

	"maccontrolpad/companion/internal/protocol"
)

type permissionStates = map[protocol.Permission]bool

// fakePermissions starts with every permission granted.
type fakePermissions struct {
	mutex  sync.Mutex
	states permissionStates
}

func (s *standIn) addPermissions() {
	s.permissions = &fakePermissions{states: permissionStates{}}
	s.platform.ReadPermissions = s.permissions.readStates
	addControl(s.controls, "permissions", s.permissions.updateStates)
	for _, permission := range []protocol.Permission{
		protocol.PermissionAccessibility, protocol.PermissionScreenRecording, protocol.PermissionAutomation,
		protocol.PermissionCalendars, protocol.PermissionReminders,
	} {
		s.permissions.states[permission] = true
		s.controls.addButton("Allow", string(permission), "permissions", permissionStates{permission: true})
		s.controls.addButton("Deny", string(permission), "permissions", permissionStates{permission: false})
	}
}

// requirePermission returns the error that macOS code returns while permission is denied.
func (p *fakePermissions) requirePermission(permission protocol.Permission) error {
	if !p.readStates()[permission] {
		return protocol.NewPermissionError(permission)
	}
	return nil
}

func (p *fakePermissions) readStates() permissionStates {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return maps.Clone(p.states)
}

func (p *fakePermissions) updateStates(changes permissionStates) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	maps.Copy(p.states, changes)
	return nil
}
