package themesync

import (
	"bytes"
	"maps"
	"slices"
	"sync"

	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

const (
	fileName = "themes.json"
	// pageSize records of maxRecordBytes fit in one link message.
	pageSize       = 100
	maxRecordBytes = 8 << 10
)

// page is the answer to pullThemes.
type page struct {
	Records []record `json:"records"`
	Cursor  int      `json:"cursor"`
	HasMore bool     `json:"hasMore"`
}

// store holds the merged themes of every deck. It reads its file on first use.
type store struct {
	directory *storage.Directory

	mutex   sync.Mutex
	records map[string]record
	// changedIDs lists every id in the order of its changes. A cursor is an index into it, and is
	// valid for one connection.
	changedIDs []string
}

func (s *store) loadRecords() error {
	if s.records != nil {
		return nil
	}
	var stored []record
	if err := s.directory.Read(fileName, &stored); err != nil {
		return err
	}
	s.records = map[string]record{}
	for _, storedRecord := range stored {
		s.records[storedRecord.ID] = storedRecord
		s.changedIDs = append(s.changedIDs, storedRecord.ID)
	}
	return nil
}

// readPage returns the records that changed at or after cursor.
func (s *store) readPage(cursor int) (page, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.loadRecords(); err != nil {
		return page{}, err
	}
	if cursor < 0 || cursor > len(s.changedIDs) {
		return page{}, protocol.Errorf(protocol.CodeInvalid, "cursor must be between 0 and %d, received %d", len(s.changedIDs), cursor)
	}
	end := min(cursor+pageSize, len(s.changedIDs))
	records := []record{}
	for _, id := range s.changedIDs[cursor:end] {
		records = append(records, s.records[id])
	}
	return page{Records: records, Cursor: end, HasMore: end < len(s.changedIDs)}, nil
}

// addRecords merges incoming into the stored records. After an error, nothing has changed.
func (s *store) addRecords(incoming []record) (hasChanged bool, err error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if err := s.loadRecords(); err != nil {
		return false, err
	}
	records := maps.Clone(s.records)
	var changedIDs []string
	for _, incomingRecord := range incoming {
		changedIDs = append(changedIDs, insertRecord(records, incomingRecord)...)
	}
	if len(changedIDs) == 0 {
		return false, nil
	}
	if err := s.directory.Write(fileName, slices.Collect(maps.Values(records))); err != nil {
		return false, err
	}
	s.records = records
	s.changedIDs = append(s.changedIDs, changedIDs...)
	return true, nil
}

// insertRecord merges incoming into records and returns the ids that changed.
func insertRecord(records map[string]record, incoming record) (changedIDs []string) {
	stored, exists := records[incoming.ID]
	if !exists {
		records[incoming.ID] = incoming
		return []string{incoming.ID}
	}
	winner, conflictCopy := mergeRecords(stored, incoming)
	if !bytes.Equal(winner.encodeCanonically(), stored.encodeCanonically()) {
		records[winner.ID] = winner
		changedIDs = append(changedIDs, winner.ID)
	}
	if conflictCopy != nil {
		changedIDs = append(changedIDs, insertRecord(records, *conflictCopy)...)
	}
	return changedIDs
}
