package linux

import (
	"cmp"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/ini"
)

const desktopEntrySuffix = ".desktop"

type desktopEntry struct {
	app  apps.App
	path string
}

// listDataDirectories returns the XDG data directories, the user's own first.
func listDataDirectories() []string {
	dataHome := cmp.Or(os.Getenv("XDG_DATA_HOME"), filepath.Join(os.Getenv("HOME"), ".local", "share"))
	systemDirectories := cmp.Or(os.Getenv("XDG_DATA_DIRS"), "/usr/local/share:/usr/share")
	return append([]string{dataHome}, filepath.SplitList(systemDirectories)...)
}

// listDesktopEntries returns what an application menu shows. An entry hides those with its id in later
// directories, and one that cannot be read is left out.
func listDesktopEntries() []desktopEntry {
	var entries []desktopEntry
	isIDTaken := map[string]bool{}
	for _, dataDirectory := range listDataDirectories() {
		root := filepath.Join(dataDirectory, "applications")
		fs.WalkDir(os.DirFS(root), ".", func(relativePath string, _ fs.DirEntry, _ error) error {
			id, isEntry := strings.CutSuffix(strings.ReplaceAll(relativePath, "/", "-"), desktopEntrySuffix)
			if isEntry && !isIDTaken[id] {
				isIDTaken[id] = true
				if entry, isVisible := readDesktopEntry(filepath.Join(root, relativePath), id); isVisible {
					entries = append(entries, entry)
				}
			}
			return nil
		})
	}
	return entries
}

func readDesktopEntry(path, id string) (entry desktopEntry, isVisible bool) {
	values, err := ini.ReadSection(path, "Desktop Entry")
	if err != nil || values["Type"] != "Application" || values["NoDisplay"] == "true" || values["Hidden"] == "true" {
		return desktopEntry{}, false
	}
	app := identifyApp(cmp.Or(values["StartupWMClass"], id))
	app.Name = cmp.Or(values["Name"], app.Name)
	return desktopEntry{app: app, path: path}, true
}
