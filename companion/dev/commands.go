package main

func (s *standIn) addCommandFakes() {
	s.platform.Accessibility = &fakeAccessibility{events: s.events, permissions: s.permissions, zoom: s.addZoom()}
	s.platform.Screen = &fakeScreen{events: s.events, permissions: s.permissions}
	s.platform.Automations = &fakeAutomations{events: s.events}
	s.addPhotoshop()
}
