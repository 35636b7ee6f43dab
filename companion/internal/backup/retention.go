package backup

import "time"

const (
	recentSnapshotCount = 3
	dailySnapshotCount  = 7
)

// series counts what applyRetention has seen of one pairing.
type series struct {
	snapshotCount int
	dayCount      int
	previousDay   string
}

// applyRetention splits snapshots, which are ordered newest first. Each pairing keeps its latest few,
// and the last of each of its latest days, so that a burst of edits cannot displace older work.
func applyRetention(snapshots []snapshot) (retained, expired []snapshot) {
	seriesByPairingID := map[string]series{}
	for _, candidate := range snapshots {
		current := seriesByPairingID[candidate.PairingID]
		day := candidate.SavedAt.Local().Format(time.DateOnly)
		isLastOfDay := day != current.previousDay
		current.previousDay = day
		current.snapshotCount++
		if isLastOfDay {
			current.dayCount++
		}
		seriesByPairingID[candidate.PairingID] = current

		if current.snapshotCount <= recentSnapshotCount || (isLastOfDay && current.dayCount <= dailySnapshotCount) {
			retained = append(retained, candidate)
		} else {
			expired = append(expired, candidate)
		}
	}
	return retained, expired
}
