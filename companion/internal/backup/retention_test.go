package backup

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

var noon = time.Date(2027, time.January, 20, 12, 0, 0, 0, time.Local)

// createSeries returns snapshots that are interval apart, newest first.
func createSeries(pairingID string, newest time.Time, interval time.Duration, snapshotCount int) []snapshot {
	var snapshots []snapshot
	for index := range snapshotCount {
		snapshots = append(snapshots, snapshot{PairingID: pairingID, SavedAt: newest.Add(-time.Duration(index) * interval)})
	}
	return snapshots
}

func TestBurstOfEditsDoesNotDisplaceEarlierDays(t *testing.T) {
	burst := createSeries("phone", noon, time.Minute, 20)
	earlierDays := createSeries("phone", noon.AddDate(0, -1, 0), 24*time.Hour, 2)

	actual, _ := applyRetention(slices.Concat(burst, earlierDays))

	require.Equal(t, slices.Concat(burst[:3], earlierDays), actual)
}

func TestSnapshotsBeforeTheLatestSevenDaysExpire(t *testing.T) {
	snapshots := createSeries("phone", noon, 24*time.Hour, 9)

	_, actual := applyRetention(snapshots)

	require.Equal(t, snapshots[7:], actual)
}

func TestOneDeckDoesNotDisplaceAnother(t *testing.T) {
	oldSnapshot := snapshot{PairingID: "tablet", SavedAt: noon.AddDate(-1, 0, 0)}

	actual, _ := applyRetention(append(createSeries("phone", noon, 24*time.Hour, 30), oldSnapshot))

	require.Contains(t, actual, oldSnapshot)
}
