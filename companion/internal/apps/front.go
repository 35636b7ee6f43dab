package apps

import (
	"context"
	"log/slog"
	"sync"

	"maccontrolpad/companion/internal/link"
)

// FrontAppSource is the operating system's view of the front app.
type FrontAppSource interface {
	// WatchFrontApp calls onChange with the current front app and then with each new one. It blocks
	// until ctx ends.
	WatchFrontApp(ctx context.Context, onChange func(App)) error
	// ReadAppIcon returns a PNG of about 96 by 96 pixels, or nil if the app has no icon.
	ReadAppIcon(bundleID string) ([]byte, error)
}

type frontAppMessage struct {
	Type string `json:"t"`
	App
}

type appIconMessage struct {
	Type     string `json:"t"`
	BundleID string `json:"bundleId"`
	PNG      []byte `json:"png"`
}

// FrontAppTracker tells every deck which app is in front.
type FrontAppTracker struct {
	source FrontAppSource

	// mutex is held while sending, so that the last message that a deck receives is the current app.
	mutex    sync.Mutex
	frontApp App
	// sentIcons holds, for each session, the bundle ids whose icon it has received.
	sentIcons map[*link.Session]map[string]bool
}

// NewFrontAppTracker returns a tracker that has no front app until Run starts.
func NewFrontAppTracker(source FrontAppSource) *FrontAppTracker {
	return &FrontAppTracker{source: source, sentIcons: map[*link.Session]map[string]bool{}}
}

// Run follows the front app until ctx ends.
func (t *FrontAppTracker) Run(ctx context.Context) error {
	return t.source.WatchFrontApp(ctx, t.setFrontApp)
}

// FrontApp returns the app that is in front.
func (t *FrontAppTracker) FrontApp() App {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	return t.frontApp
}

// Attach sends a new session the front app, now and after each change.
func (t *FrontAppTracker) Attach(session *link.Session) {
	session.OnClose(func() {
		t.mutex.Lock()
		defer t.mutex.Unlock()
		delete(t.sentIcons, session)
	})
	t.mutex.Lock()
	defer t.mutex.Unlock()
	t.sentIcons[session] = map[string]bool{}
	t.sendFrontApp(session)
}

func (t *FrontAppTracker) setFrontApp(app App) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if app == t.frontApp {
		return
	}
	t.frontApp = app
	for session := range t.sentIcons {
		t.sendFrontApp(session)
	}
}

func (t *FrontAppTracker) sendFrontApp(session *link.Session) {
	session.Send(frontAppMessage{Type: "frontApp", App: t.frontApp})
	if bundleID := t.frontApp.BundleID; bundleID != "" && !t.sentIcons[session][bundleID] {
		t.sentIcons[session][bundleID] = true
		go t.sendIcon(session, bundleID) // Rendering an icon must not delay the layout switch.
	}
}

func (t *FrontAppTracker) sendIcon(session *link.Session, bundleID string) {
	icon, err := t.source.ReadAppIcon(bundleID)
	if err != nil {
		slog.Debug("app icon not read", "bundleId", bundleID, "error", err)
	}
	if len(icon) > 0 {
		session.Send(appIconMessage{Type: "appIcon", BundleID: bundleID, PNG: icon})
	}
}
