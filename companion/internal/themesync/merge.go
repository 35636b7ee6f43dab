package themesync

import (
	"bytes"
	"encoding/json"
	"maps"
	"reflect"

	"github.com/google/uuid"
)

// record is one version of a custom theme.
type record struct {
	ID      string `json:"id"`
	Version int64  `json:"version"`
	// Design is opaque to the computer. It is nil for a deleted theme.
	Design map[string]any `json:"design"`
	// SavedBy is the installation of the app that saved this version.
	SavedBy string `json:"savedBy,omitempty"`
	// SeenVersions is a version vector: the latest version of each installation that this one was
	// made from, or that a merge has already dealt with.
	SeenVersions map[string]int64 `json:"seenVersions,omitempty"`
	// ConflictOf is the id of the theme of which this one was a concurrent edit.
	ConflictOf string `json:"conflictOf,omitempty"`
}

// encodeCanonically returns JSON with sorted keys, which is the same for equal records.
func (r record) encodeCanonically() []byte {
	encoded, _ := json.Marshal(r) // A record holds only values that were decoded from JSON.
	return encoded
}

func (r record) isDeleted() bool {
	return r.Design == nil
}

// hasPriorityOver does not depend on arrival order, so every computer selects the same winner.
func (r record) hasPriorityOver(other record) bool {
	switch {
	case r.Version != other.Version:
		return r.Version > other.Version
	case r.isDeleted() != other.isDeleted():
		return r.isDeleted()
	default:
		return bytes.Compare(r.encodeCanonically(), other.encodeCanonically()) > 0
	}
}

func (r record) hasSeen(other record) bool {
	if r.SavedBy == other.SavedBy {
		return r.Version > other.Version
	}
	return r.SeenVersions[other.SavedBy] >= other.Version
}

// mergeRecords merges two versions of one theme. The higher version keeps the id. If the other holds
// an edit that the winner has not seen, it is returned as conflictCopy, which is otherwise nil.
func mergeRecords(first, second record) (winner record, conflictCopy *record) {
	winner, loser := first, second
	if second.hasPriorityOver(first) {
		winner, loser = second, first
	}
	if !loser.isDeleted() && !winner.hasSeen(loser) && !reflect.DeepEqual(winner.Design, loser.Design) {
		conflictCopy = createConflictCopy(loser)
	}
	winner.SeenVersions = mergeSeenVersions(winner, loser)
	return winner, conflictCopy
}

// createConflictCopy derives the id from the content, so two computers create the same copy.
func createConflictCopy(loser record) *record {
	conflictCopy := record{Version: loser.Version, Design: loser.Design, SavedBy: loser.SavedBy, ConflictOf: loser.ID}
	conflictCopy.ID = uuid.NewSHA1(uuid.Nil, conflictCopy.encodeCanonically()).String()
	return &conflictCopy
}

func mergeSeenVersions(winner, loser record) map[string]int64 {
	merged := map[string]int64{}
	maps.Copy(merged, loser.SeenVersions)
	if loser.SavedBy != winner.SavedBy {
		merged[loser.SavedBy] = loser.Version
	}
	for installationID, version := range winner.SeenVersions {
		merged[installationID] = max(merged[installationID], version)
	}
	return merged
}
