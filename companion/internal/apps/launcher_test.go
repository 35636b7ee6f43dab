package apps

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/inputtest"
	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
)

func runLaunch(ctx context.Context, launcher Launcher, payload string) error {
	engine := action.NewEngine()
	launcher.RegisterActions(engine)
	return engine.Run(ctx, protocol.Action{Kind: "launch", Payload: []byte(payload)})
}

func TestLaunchFindsWhatThePayloadNames(t *testing.T) {
	for payload, expected := range map[string]string{
		`{"bundleId":" COM.apple.safari "}`:           "launch com.apple.Safari",
		`{"bundleId":"com.adobe.PremierePro*"}`:       "launch com.adobe.PremierePro.26",
		`{"bundleId":"other.id","name":"Safari"}`:     "launch com.apple.Safari",
		`{"name":" premiere  pro 2025.app"}`:          "launch com.adobe.PremierePro.25",
		`{"url":" HTTPS://example.com/a b?q=$(id) "}`: "open https://example.com/a%20b?q=$(id)",
	} {
		launcher, desktop := createLauncher()
		require.NoError(t, runLaunch(t.Context(), launcher, payload))
		require.Equal(t, []string{expected}, desktop.TakeEvents())
	}
}

func TestLaunchRefusesWhatItCannotIdentify(t *testing.T) {
	launcher, desktop := createLauncher(App{BundleID: "com.example.notes", Name: "Notes"})
	for payload, expected := range map[string]string{
		`{"bundleId":"com.figma.Desktop","name":"Figma"}`: "notFound: Figma",
		`{"name":"Safar"}`:                "notFound: Safar",
		`{"name":"Notes"}`:                "ambiguous: Notes",
		`{"name":" "}`:                    "invalid: launch needs",
		`{"url":"file:///tmp/notes.txt"}`: "invalid: url must be",
		`{"url":"--help"}`:                "invalid: url must be",
		`{"url":"https://"}`:              "invalid: url must be",
	} {
		require.ErrorContains(t, runLaunch(t.Context(), launcher, payload), expected)
	}
	require.Empty(t, desktop.TakeEvents())
}

func TestLaunchOfARunningAppScansNoInstalledApps(t *testing.T) {
	launcher, desktop := createLauncher()
	require.NoError(t, runLaunch(t.Context(), launcher, `{"bundleId":"com.apple.Safari"}`))
	require.Zero(t, desktop.scanCount.Load())
}

func TestLaunchReturnsOnceTheAppIsInFront(t *testing.T) {
	launcher, _ := createLauncher()
	require.NoError(t, runLaunch(t.Context(), launcher, `{"name":"Safari"}`))
	require.Equal(t, safari.BundleID, launcher.GetFrontApp().BundleID)
}

func TestLaunchOfAnAppWithoutAWindowSucceeds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		launcher, _ := createLauncher()
		require.NoError(t, runLaunch(t.Context(), launcher, `{"name":"iStat"}`))
	})
}

func TestInputAfterALaunchIsMeantForTheLaunchedApp(t *testing.T) {
	launcher, desktop := createLauncher()
	deck := inputtest.ConnectDeck(t, func(engine *action.Engine) {
		engine.SetDesktop(action.Desktop{FocusTarget: launcher.FocusTarget})
		action.Register(engine, "macro", action.Executor[struct{}]{Run: func(ctx context.Context, _ struct{}) error {
			err := runLaunch(ctx, launcher, `{"name":"Safari"}`)
			desktop.frontApp.Store(notes)
			return errors.Join(err, engine.GuardInput(ctx))
		}})
	})
	require.Equal(t, protocol.CodeWrongApp, deck.RunAction("macro", "{}").Error)
}

func TestAppsQueryListsEachAppOnceByName(t *testing.T) {
	launcher, _ := createLauncher()
	hub := linktest.NewHub()
	hub.OnConnect(launcher.Attach)
	actual, err := protocol.Decode[[]App](linktest.StartServer(t, hub).ConnectDeck(t).Request(`{"t":"query","kind":"apps"}`).Data)
	require.NoError(t, err)
	require.Equal(t, []App{menuBarApp, notes, premiere2025, premiere2026, safari}, actual)
}
