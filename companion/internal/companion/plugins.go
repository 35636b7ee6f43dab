package companion

import (
	"net/http"
	"os"
	"path/filepath"

	"maccontrolpad/companion/internal/plugin"
)

// PluginPlatform is the operating system's side of plugins.
type PluginPlatform struct {
	// PluginImportDirectory holds the plugin files that a deck can install. The default is ~/Downloads.
	PluginImportDirectory string
}

func (c *Companion) registerPlugins() error {
	dataDirectory, err := c.dataDirectory.OpenSubdirectory("plugins")
	if err != nil {
		return err
	}
	importDirectory := c.platform.PluginImportDirectory
	if homeDirectory, err := os.UserHomeDir(); err == nil && importDirectory == "" {
		importDirectory = filepath.Join(homeDirectory, "Downloads")
	}
	plugin.Register(plugin.Dependencies{
		Hub:             c.Hub,
		Engine:          c.engine,
		State:           c.state,
		TypeText:        c.keyboard.TypeText,
		DataDirectory:   dataDirectory,
		ImportDirectory: importDirectory,
		Transport:       http.DefaultTransport,
	})
	return nil
}
