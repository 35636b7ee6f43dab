package obs

import (
	"os"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"
)

const (
	settingsPath       = "plugin_config/obs-websocket/config.json"
	legacySettingsPath = "global.ini"
	legacySettings     = "\ufeff[OBSWebSocket]\r\nServerEnabled=true\r\nServerPassword=a=b\\\\c\r\n\r\n[Other]\r\nServerPort=1\r\n"
)

func writeFiles(t *testing.T, contentByPath map[string]string) (directory string) {
	files := fstest.MapFS{}
	for path, content := range contentByPath {
		files[path] = &fstest.MapFile{Data: []byte(content)}
	}
	directory = t.TempDir()
	require.NoError(t, os.CopyFS(directory, files))
	return directory
}

func TestLegacySettingsAreReadFromTheirSection(t *testing.T) {
	actual, err := readSettings(writeFiles(t, map[string]string{legacySettingsPath: legacySettings}))
	require.NoError(t, err)
	require.Equal(t, settings{IsEnabled: true, Port: 4455, Password: `a=b\c`}, actual)
}

func TestCurrentSettingsOverrideLegacyOnes(t *testing.T) {
	actual, err := readSettings(writeFiles(t, map[string]string{
		legacySettingsPath: legacySettings,
		settingsPath:       `{"server_enabled":true,"server_port":4460,"server_password":"new"}`,
	}))
	require.NoError(t, err)
	require.Equal(t, settings{IsEnabled: true, Port: 4460, Password: "new"}, actual)
}

func TestMissingSettingsMeanThatOBSIsNotRunning(t *testing.T) {
	_, err := dialServer(t.Context(), t.TempDir())
	require.Equal(t, errNotRunning, err)
}

func TestDisabledServerIsNamed(t *testing.T) {
	_, err := dialServer(t.Context(), writeFiles(t, map[string]string{settingsPath: `{"server_enabled":false}`}))
	require.EqualError(t, err, "notRunning: OBS WebSocket Server")
}

func TestAuthenticationMatchesTheKnownAnswer(t *testing.T) {
	require.Equal(t, "3Z430HfPPGk0ZjvYPAB1t4EM70Y2vwxE4vJz3SBbx2I=", calculateAuthentication("test-password", "salt", "challenge"))
}
