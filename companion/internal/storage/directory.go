// Package storage keeps the companion's files: versioned JSON, written atomically and readable by
// the user alone.
package storage

import (
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/renameio/v2"
)

const (
	formatVersion = 1
	directoryMode = 0o700
	fileMode      = 0o600
)

type envelope[T any] struct {
	FormatVersion int `json:"formatVersion"`
	Data          T   `json:"data"`
}

// Directory is the companion's data directory or one of its subdirectories.
type Directory struct {
	path string
}

// Open creates the directory at path if it does not exist.
func Open(path string) (*Directory, error) {
	if err := os.MkdirAll(path, directoryMode); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	return &Directory{path: path}, nil
}

// Path returns the directory's location.
func (d *Directory) Path() string {
	return d.path
}

// OpenSubdirectory creates the subdirectory name if it does not exist.
func (d *Directory) OpenSubdirectory(name string) (*Directory, error) {
	return Open(filepath.Join(d.path, name))
}

// Read decodes the file fileName into value, and leaves value unchanged if the file does not exist.
// A damaged file or another format version is an error, so that the caller does not overwrite it.
func (d *Directory) Read(fileName string, value any) error {
	path := filepath.Join(d.path, fileName)
	encoded, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	var stored envelope[json.RawMessage]
	if err := json.Unmarshal(encoded, &stored); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	if stored.FormatVersion != formatVersion {
		return fmt.Errorf("decode %s: formatVersion is %d, expected %d", path, stored.FormatVersion, formatVersion)
	}
	if err := json.Unmarshal(stored.Data, value); err != nil {
		return fmt.Errorf("decode %s: %w", path, err)
	}
	return nil
}

// Write replaces the file fileName with value. A crash leaves either the old or the new content.
func (d *Directory) Write(fileName string, value any) error {
	encoded, err := json.Marshal(envelope[any]{FormatVersion: formatVersion, Data: value})
	if err != nil {
		return fmt.Errorf("encode %s: %w", fileName, err)
	}
	return renameio.WriteFile(filepath.Join(d.path, fileName), encoded, fileMode, renameio.WithTempDir(d.path))
}
