package macos

import (
	"os"
	"path/filepath"
	"strings"
)

// findAppBundles returns the .app paths down to maxDepth levels below directory. It follows symbolic
// links, because /Applications/Safari.app is one, and does not look inside a bundle.
func findAppBundles(directory string, maxDepth int) []string {
	entries, _ := os.ReadDir(directory) // A file, or a missing or unreadable directory, has no apps.
	var paths []string
	for _, entry := range entries {
		path := filepath.Join(directory, entry.Name())
		switch {
		case strings.HasPrefix(entry.Name(), "."):
		case filepath.Ext(path) == ".app":
			paths = append(paths, path)
		case maxDepth > 1:
			paths = append(paths, findAppBundles(path, maxDepth-1)...)
		}
	}
	return paths
}
