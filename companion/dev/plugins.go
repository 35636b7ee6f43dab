package main

import (
	_ "embed"
	"errors"
	"log/slog"
	"os"
	"path/filepath"
)

//go:embed meeting_notes_plugin.json
var samplePlugin []byte

// addPluginFakes gives the stand-in its own Downloads directory, with one plugin file to install.
func (s *standIn) addPluginFakes() {
	directory := filepath.Join(s.dataDirectory.Path(), "Downloads")
	s.platform.PluginImportDirectory = directory
	err := errors.Join(os.MkdirAll(directory, 0o700), os.WriteFile(filepath.Join(directory, "meeting-notes.json"), samplePlugin, 0o600))
	if err != nil {
		slog.Warn("sample plugin not written", "directory", directory, "error", err)
	}
}
