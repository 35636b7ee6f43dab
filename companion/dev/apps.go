package main

import (
	"context"
	"slices"
	"sync"

	"maccontrolpad/companion/internal/apps"
)

var installedApps = []apps.App{
	{BundleID: "com.apple.Stickies", Name: "Stickies"},
	{BundleID: "com.adobe.Photoshop", Name: "Photoshop"},
	{BundleID: "com.obsproject.obs-studio", Name: "OBS Studio"},
	{BundleID: "us.zoom.xos", Name: "Zoom"},
	{BundleID: "com.apple.FinalCut", Name: "Final Cut Pro"},
	{BundleID: "com.microsoft.VSCode", Name: "Visual Studio Code"},
	{BundleID: "com.apple.Safari", Name: "Safari"},
}

// fakeApps runs all of installedApps, with the first in front. It records "launch", "activate" and "openUrl".
type fakeApps struct {
	events *eventLog

	mutex       sync.Mutex
	runningApps []apps.App
	frontApp    apps.App
	onChange    func(apps.App)
}

func (s *standIn) addApps() {
	fake := &fakeApps{events: s.events, runningApps: slices.Clone(installedApps), frontApp: installedApps[0], onChange: func(apps.App) {}}
	s.platform.FrontApp, s.platform.Apps = fake, fake
	addControl(s.controls, "front-app", fake.setFrontApp)
	addControl(s.controls, "quit-app", fake.quitApp)
	for _, app := range installedApps {
		s.controls.addButton("Front app", app.Name, "front-app", app)
	}
}

func (f *fakeApps) setFrontApp(app apps.App) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	if !slices.Contains(f.runningApps, app) {
		f.runningApps = append(f.runningApps, app)
	}
	f.frontApp = app
	f.onChange(app)
	return nil
}

func (f *fakeApps) quitApp(bundleID string) error {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	f.runningApps = slices.DeleteFunc(f.runningApps, func(app apps.App) bool { return app.BundleID == bundleID })
	return nil
}

func (f *fakeApps) WatchFrontApp(ctx context.Context, onChange func(apps.App)) error {
	f.mutex.Lock()
	f.onChange = onChange
	onChange(f.frontApp)
	f.mutex.Unlock()
	<-ctx.Done()
	return nil
}

func (f *fakeApps) ReadAppIcon(string) ([]byte, error) {
	return nil, nil
}

func (f *fakeApps) ListInstalledApps(context.Context) ([]apps.App, error) {
	return slices.Clone(installedApps), nil
}

func (f *fakeApps) ListRunningApps(context.Context) ([]apps.App, error) {
	f.mutex.Lock()
	defer f.mutex.Unlock()
	return slices.Clone(f.runningApps), nil
}

func (f *fakeApps) LaunchApp(ctx context.Context, bundleID string) error {
	f.events.record("launch", bundleID)
	return f.bringAppForward(ctx, bundleID)
}

func (f *fakeApps) ActivateApp(ctx context.Context, bundleID string) error {
	f.events.record("activate", bundleID)
	return f.bringAppForward(ctx, bundleID)
}

func (f *fakeApps) bringAppForward(ctx context.Context, bundleID string) error {
	runningApps, err := f.ListRunningApps(ctx)
	for _, app := range slices.Concat(runningApps, installedApps) {
		if app.BundleID == bundleID {
			return f.setFrontApp(app)
		}
	}
	return err
}

func (f *fakeApps) OpenURL(_ context.Context, address string) error {
	f.events.record("openUrl", address)
	return nil
}
