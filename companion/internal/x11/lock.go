package x11

import (
	"slices"
	"strings"
	"sync"

	"github.com/jezek/xgb/xproto"
)

// lockerClasses lists the screen lockers whose window class does not end in "screensaver".
var lockerClasses = []string{"i3lock", "xsecurelock", "xlock"}

// lockerSet holds the mapped windows of screen lockers.
type lockerSet struct {
	mutex   sync.Mutex
	windows []xproto.Window
}

// IsLockerVisible reports whether a screen locker's window covers the desktop.
func (d *Display) IsLockerVisible() bool {
	d.lockers.mutex.Lock()
	defer d.lockers.mutex.Unlock()
	return len(d.lockers.windows) > 0
}

func (d *Display) findLockers() error {
	tree, err := xproto.QueryTree(d.connection, d.screen.Root).Reply()
	if err != nil {
		return err
	}
	for _, window := range tree.Children {
		attributes, err := xproto.GetWindowAttributes(d.connection, window).Reply()
		if err == nil && attributes.OverrideRedirect && attributes.MapState == xproto.MapStateViewable {
			d.checkLocker(window)
		}
	}
	return nil
}

func (d *Display) checkLocker(window xproto.Window) {
	class := strings.ToLower(d.readClass(window))
	if slices.Contains(lockerClasses, class) || strings.HasSuffix(class, "screensaver") {
		d.lockers.addWindow(window)
	}
}

func (s *lockerSet) addWindow(window xproto.Window) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.windows = append(s.windows, window)
}

func (s *lockerSet) removeWindow(window xproto.Window) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.windows = slices.DeleteFunc(s.windows, func(candidate xproto.Window) bool { return candidate == window })
}
