package apps

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

func createActivatingTarget(bundleIDs ...string) protocol.Target {
	return protocol.Target{BundleIDs: bundleIDs, Activate: true}
}

func TestTargetInFrontNeedsNoActivation(t *testing.T) {
	launcher, desktop := createLauncher()
	require.NoError(t, launcher.FocusTarget(t.Context(), createActivatingTarget("other", "COM.APPLE.NOT*")))
	require.Empty(t, desktop.TakeEvents())
}

func TestBackgroundTargetIsInFrontWhenFocusReturns(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		launcher, _ := createLauncher()
		require.NoError(t, launcher.FocusTarget(t.Context(), createActivatingTarget(safari.BundleID)))
		require.Equal(t, safari.BundleID, launcher.GetFrontApp().BundleID)
	})
}

func TestBackgroundTargetWithoutActivateIsTheWrongApp(t *testing.T) {
	launcher, desktop := createLauncher()
	err := launcher.FocusTarget(t.Context(), protocol.Target{BundleIDs: []string{safari.BundleID}})
	require.Equal(t, protocol.CodeWrongApp, protocol.ClassifyError(err))
	require.Empty(t, desktop.TakeEvents())
}

func TestTargetThatDoesNotComeForwardIsTheWrongApp(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		launcher, _ := createLauncher()
		err := launcher.FocusTarget(t.Context(), createActivatingTarget(menuBarApp.BundleID))
		require.Equal(t, protocol.CodeWrongApp, protocol.ClassifyError(err))
	})
}

func TestTargetThatIsNotRunningIsNamedAndNotStarted(t *testing.T) {
	launcher, desktop := createLauncher()
	require.EqualError(t, launcher.FocusTarget(t.Context(), createActivatingTarget("com.adobe.PremierePro*")), "notRunning: Premiere Pro 2026")
	require.Empty(t, desktop.TakeEvents())
}
