package plugin

import (
	"cmp"
	"encoding/json"
	"fmt"
	"io/fs"
	"log/slog"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"sync"

	"maccontrolpad/companion/internal/storage"
)

const (
	maxPluginCount = 32
	// maxListSize keeps the summaries of all plugins inside one link message.
	maxListSize   = 512 << 10
	fileExtension = ".json"
)

// registry keeps one file for each installed plugin, and reads them on first use.
type registry struct {
	directory *storage.Directory

	mutex         sync.Mutex
	installations map[string]*installation
}

// loadInstallations requires the mutex. It leaves a damaged file in place and skips it.
func (r *registry) loadInstallations() map[string]*installation {
	if r.installations != nil {
		return r.installations
	}
	r.installations = map[string]*installation{}
	fileNames, _ := fs.Glob(os.DirFS(r.directory.Path()), "*"+fileExtension) // Only a malformed pattern fails.
	for _, fileName := range fileNames {
		loaded, err := r.readInstallation(fileName)
		if err != nil {
			slog.Warn("plugin not loaded", "file", fileName, "error", err)
			continue
		}
		r.installations[loaded.manifest.ID] = loaded
	}
	return r.installations
}

func (r *registry) readInstallation(fileName string) (*installation, error) {
	var stored installation
	if err := r.directory.Read(fileName, &stored); err != nil {
		return nil, err
	}
	loaded, err := newInstallation(stored.Source)
	if err != nil {
		return nil, err
	}
	if fileName != loaded.manifest.ID+fileExtension {
		return nil, fmt.Errorf("file name does not match the plugin id %q", loaded.manifest.ID)
	}
	maps.Copy(loaded.Settings, stored.Settings)
	maps.Copy(loaded.Grants, stored.Grants)
	return loaded, nil
}

// listInstallations returns the plugins sorted by name.
func (r *registry) listInstallations() []*installation {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.SortedFunc(maps.Values(r.loadInstallations()), func(first, second *installation) int {
		return cmp.Or(
			cmp.Compare(strings.ToLower(first.manifest.Name), strings.ToLower(second.manifest.Name)),
			cmp.Compare(first.manifest.ID, second.manifest.ID),
		)
	})
}

func (r *registry) findInstallation(pluginID string) (*installation, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if found, exists := r.loadInstallations()[pluginID]; exists {
		return found, nil
	}
	return nil, newNotFoundError(pluginID)
}

// addInstallation installs candidate, as an update if its id is already installed.
func (r *registry) addInstallation(candidate *installation) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.saveInstallation(candidate.inheritFrom(r.loadInstallations()[candidate.manifest.ID]))
}

// updateInstallation applies applyChange to a copy, which takes effect only once it is saved.
func (r *registry) updateInstallation(pluginID string, applyChange func(*installation) error) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	current, exists := r.loadInstallations()[pluginID]
	if !exists {
		return newNotFoundError(pluginID)
	}
	changed := current.clone()
	if err := applyChange(changed); err != nil {
		return err
	}
	return r.saveInstallation(changed)
}

// saveInstallation requires the mutex.
func (r *registry) saveInstallation(changed *installation) error {
	updated := maps.Clone(r.installations)
	updated[changed.manifest.ID] = changed
	if err := checkCapacity(slices.Collect(maps.Values(updated))); err != nil {
		return err
	}
	if err := r.directory.Write(changed.manifest.ID+fileExtension, changed); err != nil {
		return err
	}
	r.installations = updated
	return nil
}

func checkCapacity(installations []*installation) error {
	encoded, err := json.Marshal(mapItems(installations, (*installation).createSummary))
	return cmp.Or(
		err,
		checkCondition(len(installations) <= maxPluginCount, "plugins", "at most %d can be installed", maxPluginCount),
		checkCondition(len(encoded) <= maxListSize, "plugins", "their names, reasons and settings exceed %d bytes", maxListSize),
	)
}

// removeInstallation deletes the plugin with its settings and grants.
func (r *registry) removeInstallation(pluginID string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if _, exists := r.loadInstallations()[pluginID]; !exists {
		return newNotFoundError(pluginID)
	}
	if err := os.Remove(filepath.Join(r.directory.Path(), pluginID+fileExtension)); err != nil && !os.IsNotExist(err) {
		return err
	}
	delete(r.installations, pluginID)
	return nil
}
