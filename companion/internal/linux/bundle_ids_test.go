package linux

import (
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/protocol"
)

func TestUnknownAppIsIdentifiedByItsClass(t *testing.T) {
	require.Equal(t, apps.App{BundleID: "org.gnome.nautilus", Name: "Nautilus"}, identifyApp("org.gnome.Nautilus"))
}

func TestEveryKnownAppHasABuiltInLayout(t *testing.T) {
	paths, err := filepath.Glob("../../../assets/layouts/*.json")
	require.NoError(t, err)
	var patterns []string
	for _, path := range paths {
		encoded, err := os.ReadFile(path)
		require.NoError(t, err)
		layout, err := protocol.Decode[struct{ AppBundleIDs []string }](encoded)
		require.NoError(t, err)
		patterns = append(patterns, layout.AppBundleIDs...)
	}
	for _, known := range knownApps {
		require.True(t, slices.ContainsFunc(patterns, func(pattern string) bool { return apps.MatchBundleID(pattern, known.bundleID) }), known.name)
	}
}
