package obs

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strconv"
	"strings"
)

const defaultPort = 4455

// settings is the configuration of OBS's WebSocket server.
type settings struct {
	IsEnabled bool   `json:"server_enabled"`
	Port      int    `json:"server_port"`
	Password  string `json:"server_password"`
}

// readSettings reads the file of obs-websocket 5.5 and later, or else the one of earlier versions.
func readSettings(directory string) (settings, error) {
	path := filepath.Join(directory, "plugin_config", "obs-websocket", "config.json")
	encoded, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return readLegacySettings(filepath.Join(directory, "global.ini"))
	}
	if err != nil {
		return settings{}, err
	}
	decoded := settings{Port: defaultPort}
	if err := json.Unmarshal(encoded, &decoded); err != nil {
		return settings{}, fmt.Errorf("decode %s: %w", path, err)
	}
	return decoded, nil
}

func readLegacySettings(path string) (settings, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return settings{}, err
	}
	_, section, _ := strings.Cut(string(content), "[OBSWebSocket]")
	section, _, _ = strings.Cut(section, "\n[")
	values := map[string]string{}
	for line := range strings.Lines(section) {
		key, value, _ := strings.Cut(strings.TrimRight(line, "\r\n"), "=")
		values[key] = strings.ReplaceAll(value, `\\`, `\`)
	}
	port, err := strconv.Atoi(cmp.Or(values["ServerPort"], strconv.Itoa(defaultPort)))
	if err != nil {
		return settings{}, fmt.Errorf("decode ServerPort of %s: %w", path, err)
	}
	return settings{IsEnabled: values["ServerEnabled"] == "true", Port: port, Password: values["ServerPassword"]}, nil
}
