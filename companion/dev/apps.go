package main

import (
	"context"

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

// fakeApps starts with the first of installedApps in front.
type fakeApps struct {
	frontApps chan apps.App
}

func (s *standIn) addApps() {
	fake := &fakeApps{frontApps: make(chan apps.App)}
	s.platform.FrontApp = fake
	addControl(s.controls, "front-app", func(app apps.App) error {
		fake.frontApps <- app
		return nil
	})
	for _, app := range installedApps {
		s.controls.addButton("Front app", app.Name, "front-app", app)
	}
}

func (f *fakeApps) WatchFrontApp(ctx context.Context, onChange func(apps.App)) error {
	onChange(installedApps[0])
	for {
		select {
		case app := <-f.frontApps:
			onChange(app)
		case <-ctx.Done():
			return nil
		}
	}
}

func (f *fakeApps) ReadAppIcon(string) ([]byte, error) {
	return nil, nil
}
