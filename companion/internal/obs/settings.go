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

	"maccontrolpad/companion/internal/ini"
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
	values, err := ini.ReadSection(path, "OBSWebSocket")
	if err != nil {
		return settings{}, err
	}
	port, err := strconv.Atoi(cmp.Or(values["ServerPort"], strconv.Itoa(defaultPort)))
	if err != nil {
		return settings{}, fmt.Errorf("decode ServerPort of %s: %w", path, err)
	}
	return settings{IsEnabled: values["ServerEnabled"] == "true", Port: port, Password: values["ServerPassword"]}, nil
}
