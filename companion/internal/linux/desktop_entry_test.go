package linux

import (
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/apps"
)

func writeDesktopEntries(t *testing.T, linesByID map[string]string) (dataDirectory string) {
	files := fstest.MapFS{}
	for id, lines := range linesByID {
		files["applications/"+id+".desktop"] = &fstest.MapFile{Data: []byte("[Desktop Entry]\nType=Application\n" + lines)}
	}
	dataDirectory = t.TempDir()
	require.NoError(t, os.CopyFS(dataDirectory, files))
	return dataDirectory
}

func listInstalledApps(t *testing.T, userEntries, systemEntries map[string]string) []apps.App {
	t.Setenv("XDG_DATA_HOME", writeDesktopEntries(t, userEntries))
	t.Setenv("XDG_DATA_DIRS", writeDesktopEntries(t, systemEntries))
	installedApps, err := Apps{}.ListInstalledApps(t.Context())
	require.NoError(t, err)
	return installedApps
}

func TestEntryHasTheBundleIDOfItsWindows(t *testing.T) {
	actual := listInstalledApps(t, nil, map[string]string{
		"com.obsproject.Studio": "Name=OBS\nName[de]=Anders\n[Desktop Action safe]\nName=Safe mode",
		"debian-xterm":          "Name = Terminal\nStartupWMClass=XTerm",
	})
	require.Equal(t, []apps.App{{BundleID: identifyApp("obs").BundleID, Name: "OBS"}, {BundleID: identifyApp("XTerm").BundleID, Name: "Terminal"}}, actual)
}

func TestHiddenEntriesAreNotListed(t *testing.T) {
	require.Empty(t, listInstalledApps(t,
		map[string]string{"games": "Hidden=true"},
		map[string]string{"games": "Name=Games", "helper": "Name=Helper\nNoDisplay=true"},
	))
}
