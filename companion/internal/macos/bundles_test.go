package macos

import (
	"os"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestAppsAreFoundInSubdirectoriesAndBehindLinksButNotInsideApps(t *testing.T) {
	t.Chdir(t.TempDir())
	for _, path := range []string{"Apps/Adobe/Photoshop.app", "Apps/Mail.app/Helper.app", "Apps/.Trash/Old.app", "System/Safari.app"} {
		require.NoError(t, os.MkdirAll(path, 0o700))
	}
	require.NoError(t, os.Symlink("../System/Safari.app", "Apps/Safari.app"))

	require.Equal(t, []string{"Apps/Adobe/Photoshop.app", "Apps/Mail.app", "Apps/Safari.app"}, findAppBundles("Apps", 3))
}

func TestLinkCycleEndsAtTheDepthLimit(t *testing.T) {
	t.Chdir(t.TempDir())
	require.NoError(t, os.Symlink(".", "Loop"))

	require.Empty(t, findAppBundles(".", 3))
}
