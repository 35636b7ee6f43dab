package backup

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"hash"
	"sync"
	"time"

	"github.com/google/uuid"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

// maxChunkBytes keeps a chunk within one link message even if JSON escapes each byte as six.
const maxChunkBytes = 128 << 10

type writeRequest struct {
	Index int    `json:"index"`
	Text  string `json:"text"`
}

type commitRequest struct {
	ChunkCount int        `json:"chunkCount"`
	Counts     itemCounts `json:"counts"`
}

// uploader receives the snapshots of one session, one at a time. Chunks go straight to disk.
type uploader struct {
	store   *store
	session *link.Session

	mutex sync.Mutex
	// directory is nil while no upload is open.
	directory  *storage.Directory
	chunkCount int
	digest     hash.Hash
}

// writeChunk appends a chunk. Index 0 starts a new upload.
func (u *uploader) writeChunk(_ context.Context, request writeRequest) (any, error) {
	if request.Text == "" || len(request.Text) > maxChunkBytes {
		return nil, protocol.Errorf(protocol.CodeInvalid, "text must have 1 to %d bytes, received %d", maxChunkBytes, len(request.Text))
	}
	u.mutex.Lock()
	defer u.mutex.Unlock()
	if request.Index == 0 {
		if err := u.startUpload(); err != nil {
			return nil, err
		}
	}
	if err := u.checkChunkCount(request.Index); err != nil {
		return nil, err
	}
	if err := u.directory.Write(formatChunkFileName(request.Index), request.Text); err != nil {
		return nil, err
	}
	u.digest.Write([]byte(request.Text))
	u.chunkCount++
	return nil, nil
}

// commitUpload turns the open upload into a snapshot.
func (u *uploader) commitUpload(_ context.Context, request commitRequest) (any, error) {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	defer u.discardUpload()
	if request.Counts == (itemCounts{}) {
		return nil, protocol.Errorf(protocol.CodeInvalid, "counts must include at least one item")
	}
	if err := u.checkChunkCount(request.ChunkCount); err != nil {
		return nil, err
	}
	return nil, u.store.addSnapshot(snapshot{
		ID:         uuid.NewString(),
		PairingID:  u.session.PairingID,
		DeviceName: u.session.DeviceName,
		SavedAt:    time.Now().UTC().Truncate(time.Second),
		ChunkCount: u.chunkCount,
		Counts:     request.Counts,
		Digest:     hex.EncodeToString(u.digest.Sum(nil)),
	}, u.directory)
}

func (u *uploader) handleClose() {
	u.mutex.Lock()
	defer u.mutex.Unlock()
	u.discardUpload()
}

func (u *uploader) startUpload() (err error) {
	u.discardUpload()
	u.chunkCount, u.digest = 0, sha256.New()
	u.directory, err = u.store.createUploadDirectory()
	return err
}

func (u *uploader) discardUpload() {
	if u.directory != nil {
		removeDirectory(u.directory.Path())
		u.directory = nil
	}
}

func (u *uploader) checkChunkCount(expected int) error {
	if u.directory == nil {
		return protocol.Errorf(protocol.CodeCancelled, "no upload is open on this connection")
	}
	if u.chunkCount != expected {
		return protocol.Errorf(protocol.CodeInvalid, "upload has %d chunks, expected %d", u.chunkCount, expected)
	}
	return nil
}
