package plugin

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

const removeMessage = `{"t":"pluginRemove","pluginId":"sample"}`

func TestSettingsAndGrantsSurviveARestart(t *testing.T) {
	computer := startComputerWithSecret(t)
	computer.allowServer(startTestServer(t, respondWith("")))

	requireSuccess(t, computer.restart().pressAction("run"))
}

func TestRemovedPluginNoLongerRuns(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(saveManifest)
	computer.grantPermissions("shortcut")

	requireSuccess(t, computer.Request(removeMessage))

	requireFailure(t, computer.pressAction("run"), protocol.CodeNotFound, "sample")
}

func TestRemovalDeletesTheFileWithTheSecrets(t *testing.T) {
	computer := startComputerWithSecret(t)

	requireSuccess(t, computer.Request(removeMessage))

	entries, err := os.ReadDir(computer.dependencies.DataDirectory.Path())
	require.NoError(t, err)
	require.Empty(t, entries)
}

func TestDamagedFileIsKeptAndOtherPluginsLoad(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(saveManifest)
	damagedPath := filepath.Join(computer.dependencies.DataDirectory.Path(), "damaged.json")
	require.NoError(t, os.WriteFile(damagedPath, []byte(`{"formatVersion":1,"da`), 0o600))

	require.Contains(t, computer.readStoredList(), `"id":"sample"`)
	require.FileExists(t, damagedPath)
}

func TestNoSettingIsSavedWhenOneIsInvalid(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(saveManifest)

	result := computer.saveSettings(map[string]string{"note": "changed", "token": "a\tb"})

	require.Equal(t, protocol.CodeInvalid, result.Error)
	require.NotContains(t, computer.readStoredList(), "changed")
}

func TestGrantThatCannotBeSavedDoesNotApply(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(saveManifest)
	require.NoError(t, os.RemoveAll(computer.dependencies.DataDirectory.Path()))

	require.Equal(t, protocol.CodeFailed, computer.setGrant("shortcut", "", true).Error)
	require.Equal(t, protocol.CodePluginPermission, computer.pressAction("run").Error)
}
