package apps

import (
	"cmp"
	"context"
	"encoding/json"
	"net/url"
	"slices"
	"strings"
	"time"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/label"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

// launchTimeout bounds the wait for a started app to come forward.
const launchTimeout = 5 * time.Second

type launchPayload struct {
	App
	URL string `json:"url"`
}

// Launcher starts apps, brings them forward and answers the "apps" query.
type Launcher struct {
	Driver      Driver
	GetFrontApp func() App
}

// RegisterActions adds the "launch" action kind to engine.
func (l Launcher) RegisterActions(engine *action.Engine) {
	action.Register(engine, "launch", action.Executor[launchPayload]{
		Run: func(ctx context.Context, payload launchPayload) error {
			if payload.URL != "" {
				return l.openURL(ctx, payload.URL)
			}
			return l.launchApp(ctx, App{BundleID: strings.TrimSpace(payload.BundleID), Name: strings.TrimSpace(payload.Name)})
		},
	})
}

// Attach answers the "apps" query of a new session.
func (l Launcher) Attach(session *link.Session) {
	session.HandleQuery("apps", func(ctx context.Context, _ json.RawMessage) (any, error) { return l.listApps(ctx) })
}

// listApps returns each installed or running app once, sorted by name.
func (l Launcher) listApps(ctx context.Context) ([]App, error) {
	installedApps, err := l.Driver.ListInstalledApps(ctx)
	if err != nil {
		return nil, err
	}
	runningApps, err := l.Driver.ListRunningApps(ctx)
	if err != nil {
		return nil, err
	}
	distinctApps, isListed := []App{}, map[string]bool{}
	for _, app := range slices.Concat(installedApps, runningApps) {
		if key := strings.ToLower(app.BundleID); key != "" && !isListed[key] {
			isListed[key] = true
			distinctApps = append(distinctApps, app)
		}
	}
	slices.SortFunc(distinctApps, func(first, second App) int {
		return cmp.Or(cmp.Compare(normalizeName(first.Name), normalizeName(second.Name)), cmp.Compare(first.BundleID, second.BundleID))
	})
	return distinctApps, nil
}

func (l Launcher) launchApp(ctx context.Context, requested App) error {
	if requested == (App{}) {
		return protocol.Errorf(protocol.CodeInvalid, "launch needs bundleId, name or url")
	}
	app, err := l.resolveApp(ctx, requested)
	if err != nil {
		return err
	}
	if err := l.Driver.LaunchApp(ctx, app.BundleID); err != nil {
		return err
	}
	// An app without a window never comes forward. That is no failure, but a macro's next keys must
	// not reach the previous app.
	target := protocol.Target{BundleIDs: []string{app.BundleID}}
	action.ReplaceTarget(ctx, &target)
	l.waitUntilInFront(ctx, target, launchTimeout)
	return ctx.Err()
}

// resolveApp scans the installed apps, which is slow, only if no running app has the bundle id.
func (l Launcher) resolveApp(ctx context.Context, requested App) (App, error) {
	runningApps, err := l.Driver.ListRunningApps(ctx)
	if err != nil {
		return App{}, err
	}
	if app, isRunning := findTargetApp(protocol.Target{BundleIDs: []string{requested.BundleID}}, runningApps...); isRunning && app.BundleID != "" {
		return app, nil
	}
	candidates, err := l.listApps(ctx)
	if err != nil {
		return App{}, err
	}
	return findApp(candidates, requested)
}

// findApp prefers the bundle id, and the last name among the matches of a prefix, which is the newest
// version. The name finds an app whose id differs on this computer.
func findApp(candidates []App, requested App) (App, error) {
	for _, app := range slices.Backward(candidates) {
		if MatchBundleID(requested.BundleID, app.BundleID) {
			return app, nil
		}
	}
	matches := slices.DeleteFunc(candidates, func(app App) bool {
		return requested.Name == "" || normalizeName(app.Name) != normalizeName(requested.Name)
	})
	switch len(matches) {
	case 0:
		return App{}, protocol.Errorf(protocol.CodeNotFound, "%s", cmp.Or(requested.Name, requested.BundleID))
	case 1:
		return matches[0], nil
	default:
		return App{}, protocol.Errorf(protocol.CodeAmbiguous, "%s", requested.Name)
	}
}

func normalizeName(name string) string {
	return strings.TrimSuffix(label.Normalize(name), ".app")
}

func (l Launcher) openURL(ctx context.Context, address string) error {
	parsed, err := url.Parse(strings.TrimSpace(address))
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.Hostname() == "" {
		return protocol.Errorf(protocol.CodeInvalid, "url must be an HTTP or HTTPS address, received %q", address)
	}
	action.ReplaceTarget(ctx, nil)
	return l.Driver.OpenURL(ctx, parsed.String())
}
