package storage_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/storage"
)

func openDirectory(t *testing.T) *storage.Directory {
	t.Helper()
	directory, err := storage.Open(filepath.Join(t.TempDir(), "data"))
	require.NoError(t, err)
	return directory
}

func TestWrittenValueIsReadBack(t *testing.T) {
	directory := openDirectory(t)
	require.NoError(t, directory.Write("value.json", []string{"São Paulo"}))

	var actual []string
	require.NoError(t, directory.Read("value.json", &actual))

	require.Equal(t, []string{"São Paulo"}, actual)
}

func TestMissingFileLeavesTheDefault(t *testing.T) {
	actual := "default"

	require.NoError(t, openDirectory(t).Read("missing.json", &actual))

	require.Equal(t, "default", actual)
}

func TestFilesAreReadableByTheUserAlone(t *testing.T) {
	directory := openDirectory(t)
	require.NoError(t, directory.Write("value.json", 1))

	for _, path := range []string{directory.Path(), filepath.Join(directory.Path(), "value.json")} {
		info, err := os.Stat(path)
		require.NoError(t, err)
		require.Zero(t, info.Mode().Perm()&0o077, path)
	}
}

func TestUnreadableFileIsAnErrorThatNamesIt(t *testing.T) {
	for name, content := range map[string]string{
		"truncated":     `{"formatVersion":1,"da`,
		"newer format":  `{"formatVersion":2,"data":1}`,
		"another shape": `{"formatVersion":1,"data":"text"}`,
	} {
		t.Run(name, func(t *testing.T) {
			directory := openDirectory(t)
			require.NoError(t, os.WriteFile(filepath.Join(directory.Path(), "value.json"), []byte(content), 0o600))

			require.ErrorContains(t, directory.Read("value.json", new(int)), "value.json")
		})
	}
}
