package backup

import (
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

const (
	directoryName       = "backups"
	uploadDirectoryName = "uploads"
	indexFileName       = "index.json"
	// maxListedCount keeps the list of snapshots within one link message.
	maxListedCount = 500
)

type itemCounts struct {
	Layouts       uint32 `json:"layouts"`
	Macros        uint32 `json:"macros"`
	VoiceCommands uint32 `json:"voiceCommands"`
}

// snapshot describes one backup. Its chunks are the files of the directory that ID names.
type snapshot struct {
	ID         string     `json:"id"`
	PairingID  string     `json:"pairingId"`
	DeviceName string     `json:"deviceName"`
	SavedAt    time.Time  `json:"savedAt"`
	ChunkCount int        `json:"chunkCount"`
	Counts     itemCounts `json:"counts"`
	// Digest is the SHA-256 of the chunks, in hexadecimal.
	Digest string `json:"digest"`
}

// store holds the snapshots of every deck. It opens its directory on first use.
type store struct {
	dataDirectory *storage.Directory

	mutex     sync.Mutex
	directory *storage.Directory
	// snapshots is ordered newest first.
	snapshots []snapshot
}

func formatChunkFileName(chunkIndex int) string {
	return fmt.Sprintf("%d.json", chunkIndex)
}

// removeDirectory only logs a failure, because a leftover directory is never read.
func removeDirectory(path string) {
	if err := os.RemoveAll(path); err != nil {
		slog.Warn("backup directory not removed", "error", err)
	}
}

// loadIndex also removes the uploads that an earlier process left incomplete.
func (s *store) loadIndex() error {
	if s.directory != nil {
		return nil
	}
	directory, err := s.dataDirectory.OpenSubdirectory(directoryName)
	if err != nil {
		return err
	}
	if err := directory.Read(indexFileName, &s.snapshots); err != nil {
		return err
	}
	removeDirectory(filepath.Join(directory.Path(), uploadDirectoryName))
	s.directory = directory
	return nil
}

func (s *store) listSnapshots() ([]snapshot, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.loadIndex(); err != nil {
		return nil, err
	}
	return append([]snapshot{}, s.snapshots[:min(len(s.snapshots), maxListedCount)]...), nil
}

func (s *store) readChunk(snapshotID string, chunkIndex int) (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.loadIndex(); err != nil {
		return "", err
	}
	if !slices.ContainsFunc(s.snapshots, func(stored snapshot) bool { return stored.ID == snapshotID }) {
		return "", protocol.Errorf(protocol.CodeNotFound, "%s", snapshotID)
	}
	var text string
	if err := s.directory.Read(filepath.Join(snapshotID, formatChunkFileName(chunkIndex)), &text); err != nil {
		return "", err
	}
	if text == "" {
		return "", fmt.Errorf("snapshot %s has no chunk %d", snapshotID, chunkIndex)
	}
	return text, nil
}

func (s *store) createUploadDirectory() (*storage.Directory, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.loadIndex(); err != nil {
		return nil, err
	}
	return s.directory.OpenSubdirectory(filepath.Join(uploadDirectoryName, uuid.NewString()))
}

// addSnapshot moves uploadDirectory into the store. The snapshot replaces any of its pairing that has
// the same content. Others are removed only after the index lists the new one.
func (s *store) addSnapshot(added snapshot, uploadDirectory *storage.Directory) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	candidates := []snapshot{added}
	var duplicates []snapshot
	for _, stored := range s.snapshots {
		if stored.PairingID == added.PairingID && stored.Digest == added.Digest {
			duplicates = append(duplicates, stored)
		} else {
			candidates = append(candidates, stored)
		}
	}
	retained, expired := applyRetention(candidates)

	if err := os.Rename(uploadDirectory.Path(), s.getSnapshotPath(added)); err != nil {
		return err
	}
	if err := s.directory.Write(indexFileName, retained); err != nil {
		removeDirectory(s.getSnapshotPath(added))
		return err
	}
	s.snapshots = retained
	for _, removed := range slices.Concat(duplicates, expired) {
		removeDirectory(s.getSnapshotPath(removed))
	}
	return nil
}

func (s *store) getSnapshotPath(stored snapshot) string {
	return filepath.Join(s.directory.Path(), stored.ID)
}
