package main

import (
	"errors"
	"maps"
	"sync"

	"maccontrolpad/companion/internal/accessibilitytest"
)

// zoomFlags can have the keys inMeeting, muted, video, sharing and unreadable.
type zoomFlags = map[string]bool

// fakeZoom starts outside a meeting. It records the title of each pressed element as "zoom".
type fakeZoom struct {
	events *eventLog

	mutex sync.Mutex
	flags zoomFlags
}

func (s *standIn) addZoom() *fakeZoom {
	fake := &fakeZoom{events: s.events, flags: zoomFlags{"video": true}}
	addControl(s.controls, "zoom", fake.updateFlags)
	s.controls.addButton("Zoom", "Join meeting", "zoom", zoomFlags{"inMeeting": true})
	s.controls.addButton("Zoom", "End meeting", "zoom", zoomFlags{"inMeeting": false})
	s.controls.addButton("Zoom", "Host mutes you", "zoom", zoomFlags{"muted": true})
	s.controls.addButton("Zoom", "State unreadable", "zoom", zoomFlags{"unreadable": true})
	s.controls.addButton("Zoom", "State readable", "zoom", zoomFlags{"unreadable": false})
	return fake
}

func (z *fakeZoom) updateFlags(changes zoomFlags) error {
	z.mutex.Lock()
	defer z.mutex.Unlock()
	maps.Copy(z.flags, changes)
	return nil
}

// addMeetingElements adds the Meeting menu and a host's meeting window while a meeting is running.
func (z *fakeZoom) addMeetingElements(root, menuBar *accessibilitytest.Element) error {
	z.mutex.Lock()
	defer z.mutex.Unlock()
	if z.flags["unreadable"] {
		return errors.New("read menu bar: the app does not respond")
	}
	if !z.flags["inMeeting"] {
		return nil
	}
	menuBar.Children = append(menuBar.Children, accessibilitytest.NewMenu("Meeting",
		z.createToggle("muted", "Mute audio", "Unmute audio"),
		z.createToggle("video", "Start video", "Stop video"),
		z.createToggle("sharing", "Start share", "Stop share"),
	))
	var buttons []*accessibilitytest.Element
	for _, title := range []string{"End meeting for all", "Leave meeting"} {
		buttons = append(buttons, accessibilitytest.NewButton(title, z.createPressHandler(title, zoomFlags{"inMeeting": false})))
	}
	root.Children = append(root.Children, accessibilitytest.NewWindow("Zoom Meeting", nil, buttons...))
	return nil
}

func (z *fakeZoom) createToggle(flag, titleWhileOff, titleWhileOn string) *accessibilitytest.Element {
	title := titleWhileOff
	if z.flags[flag] {
		title = titleWhileOn
	}
	return accessibilitytest.NewItem(title, z.createPressHandler(title, zoomFlags{flag: !z.flags[flag]}))
}

func (z *fakeZoom) createPressHandler(title string, changes zoomFlags) func() {
	return func() {
		z.events.record("zoom", title)
		z.updateFlags(changes)
	}
}
