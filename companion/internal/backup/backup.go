// Package backup keeps snapshots of each deck's layouts, macros and voice commands. A snapshot is
// opaque text in chunks, so its size is not bound by the link's message limit.
package backup

import (
	"context"
	"encoding/json"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/storage"
)

type readRequest struct {
	SnapshotID string `json:"snapshotId"`
	Index      int    `json:"index"`
}

// Register lets every deck of hub write its own snapshots and read those of any deck.
func Register(hub *link.Hub, dataDirectory *storage.Directory) {
	snapshots := &store{dataDirectory: dataDirectory}
	hub.OnConnect(func(session *link.Session) {
		uploads := &uploader{store: snapshots, session: session}
		link.HandleRequest(session, "writeBackupChunk", uploads.writeChunk)
		link.HandleRequest(session, "commitBackup", uploads.commitUpload)
		session.OnClose(uploads.handleClose)

		session.HandleQuery("backups", func(context.Context, json.RawMessage) (any, error) {
			return snapshots.listSnapshots()
		})
		link.HandleRequest(session, "readBackupChunk", func(_ context.Context, request readRequest) (any, error) {
			return snapshots.readChunk(request.SnapshotID, request.Index)
		})
	})
}
