// Package themesync passes custom themes between decks. The merge rule exists only here: a deck
// pushes the versions that it has, then adopts what it pulls.
package themesync

import (
	"context"
	"encoding/json"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

type pullRequest struct {
	Cursor int `json:"cursor"`
}

type pushRequest struct {
	Records []record `json:"records"`
}

// Register serves pullThemes and pushThemes to every deck of hub, and keeps the themes in directory.
func Register(hub *link.Hub, directory *storage.Directory) {
	themes := &store{directory: directory}
	hub.OnConnect(func(session *link.Session) {
		link.HandleRequest(session, "pullThemes", func(_ context.Context, request pullRequest) (any, error) {
			return themes.readPage(request.Cursor)
		})
		link.HandleRequest(session, "pushThemes", func(_ context.Context, request pushRequest) (any, error) {
			if err := validateRecords(request.Records); err != nil {
				return nil, err
			}
			hasChanged, err := themes.addRecords(request.Records)
			if hasChanged {
				hub.Broadcast(json.RawMessage(`{"t":"themesChanged"}`))
			}
			return nil, err
		})
	})
}

func validateRecords(records []record) error {
	for index, candidate := range records {
		if candidate.ID == "" || candidate.Version < 1 {
			return protocol.Errorf(protocol.CodeInvalid, "records[%d] must have an id and a positive version", index)
		}
		if byteCount := len(candidate.encodeCanonically()); byteCount > maxRecordBytes {
			return protocol.Errorf(protocol.CodeInvalid, "records[%d] must have at most %d bytes, received %d", index, maxRecordBytes, byteCount)
		}
	}
	return nil
}
