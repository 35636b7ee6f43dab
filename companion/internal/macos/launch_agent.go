package macos

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/google/renameio/v2"
	"howett.net/plist"
)

var errTranslocated = errors.New("move Mac Control Pad to Applications, open it from there and try again")

type launchAgentFile struct {
	Label            string
	ProgramArguments []string
	WorkingDirectory string
	RunAtLoad        bool
	// ProcessType "Interactive" exempts the process from launchd's CPU and I/O throttling.
	ProcessType string
	// AssociatedBundleIdentifiers attributes the agent's permission requests to the app.
	AssociatedBundleIdentifiers []string
}

// LaunchAgent implements statusmenu.LoginItem. Unlike SMAppService, it works without a signed bundle.
type LaunchAgent struct {
	HomeDirectory    string
	ExecutablePath   string
	Arguments        []string
	WorkingDirectory string
}

// IsEnabled is false if the agent names another path, as it does after the app has been moved.
func (a LaunchAgent) IsEnabled() bool {
	encoded, err := os.ReadFile(a.getPath())
	if err != nil {
		return false
	}
	var file launchAgentFile
	_, err = plist.Unmarshal(encoded, &file)
	return err == nil && len(file.ProgramArguments) > 0 && file.ProgramArguments[0] == a.ExecutablePath
}

// SetEnabled takes effect at the next login.
func (a LaunchAgent) SetEnabled(isEnabled bool) error {
	if isEnabled {
		return a.writeFile()
	}
	if err := os.Remove(a.getPath()); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func (a LaunchAgent) writeFile() error {
	// macOS runs a downloaded app from a temporary path until the user moves it.
	if strings.Contains(a.ExecutablePath, "/AppTranslocation/") {
		return errTranslocated
	}
	encoded, err := plist.MarshalIndent(launchAgentFile{
		Label:                       BundleID,
		ProgramArguments:            append([]string{a.ExecutablePath}, a.Arguments...),
		WorkingDirectory:            a.WorkingDirectory,
		RunAtLoad:                   true,
		ProcessType:                 "Interactive",
		AssociatedBundleIdentifiers: []string{BundleID},
	}, plist.XMLFormat, "\t")
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(a.getPath()), 0o755); err != nil {
		return err
	}
	return renameio.WriteFile(a.getPath(), encoded, 0o644)
}

func (a LaunchAgent) getPath() string {
	return filepath.Join(a.HomeDirectory, "Library", "LaunchAgents", BundleID+".plist")
}
