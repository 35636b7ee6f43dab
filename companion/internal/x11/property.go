package x11

import (
	"slices"
	"strings"

	"github.com/jezek/xgb"
	"github.com/jezek/xgb/xproto"
)

const (
	atomActiveWindow = "_NET_ACTIVE_WINDOW"
	atomClientList   = "_NET_CLIENT_LIST_STACKING"
	atomIcon         = "_NET_WM_ICON"
	atomSupported    = "_NET_SUPPORTED"

	wordSize             = 4
	maxPropertyWordCount = 1 << 21
)

func internAtoms(connection *xgb.Conn) (map[string]xproto.Atom, error) {
	atoms := map[string]xproto.Atom{}
	for _, name := range []string{atomActiveWindow, atomClientList, atomIcon, atomSupported} {
		reply, err := xproto.InternAtom(connection, false, uint16(len(name)), name).Reply()
		if err != nil {
			return nil, err
		}
		atoms[name] = reply.Atom
	}
	return atoms, nil
}

// readProperty returns nil for a missing property, and for a window that has closed in the meantime.
func (d *Display) readProperty(window xproto.Window, property xproto.Atom) []byte {
	reply, err := xproto.GetProperty(d.connection, false, window, property, xproto.GetPropertyTypeAny, 0, maxPropertyWordCount).Reply()
	if err != nil {
		return nil
	}
	return reply.Value
}

func (d *Display) readWords(window xproto.Window, atomName string) []uint32 {
	return decodeWords(d.readProperty(window, d.atoms[atomName]))
}

func decodeWords(encoded []byte) []uint32 {
	words := make([]uint32, len(encoded)/wordSize)
	for index := range words {
		words[index] = xgb.Get32(encoded[index*wordSize:])
	}
	return words
}

// readClass returns the second string of WM_CLASS, which names the application.
func (d *Display) readClass(window xproto.Window) string {
	_, class, _ := strings.Cut(string(d.readProperty(window, xproto.AtomWmClass)), "\x00")
	return strings.TrimRight(class, "\x00")
}

// ReportsActiveWindow reports whether a window manager publishes the active window.
func (d *Display) ReportsActiveWindow() bool {
	return slices.Contains(d.readWords(d.screen.Root, atomSupported), uint32(d.atoms[atomActiveWindow]))
}
