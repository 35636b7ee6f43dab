package backup

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

type testDeck struct {
	*linktest.Deck
	t         *testing.T
	directory *storage.Directory
}

// connectDeck starts a companion on directory and pairs a new deck with it.
func connectDeck(t *testing.T, directory *storage.Directory) testDeck {
	hub := linktest.NewHub()
	Register(hub, directory)
	return testDeck{Deck: linktest.StartServer(t, hub).ConnectDeck(t), t: t, directory: directory}
}

func decodeData[T any](t *testing.T, result linktest.Result) T {
	require.True(t, result.OK, result.Detail)
	data, err := protocol.Decode[T](result.Data)
	require.NoError(t, err)
	return data
}

func (d testDeck) writeChunk(index int, text string) linktest.Result {
	return d.Request(fmt.Sprintf(`{"t":"writeBackupChunk","index":%d,"text":%q}`, index, text))
}

func (d testDeck) commitBackup(chunkCount, layoutCount int) linktest.Result {
	return d.Request(fmt.Sprintf(`{"t":"commitBackup","chunkCount":%d,"counts":{"layouts":%d}}`, chunkCount, layoutCount))
}

func (d testDeck) readChunk(snapshotID string, index int) linktest.Result {
	return d.Request(fmt.Sprintf(`{"t":"readBackupChunk","snapshotId":%q,"index":%d}`, snapshotID, index))
}

func (d testDeck) listSnapshots() []snapshot {
	return decodeData[[]snapshot](d.t, d.Request(`{"t":"query","kind":"backups"}`))
}

func (d testDeck) uploadSnapshot(chunks ...string) snapshot {
	for index, text := range chunks {
		require.True(d.t, d.writeChunk(index, text).OK)
	}
	require.True(d.t, d.commitBackup(len(chunks), 1).OK)
	return d.listSnapshots()[0]
}

// findFiles returns the paths that match pattern in the backup directory.
func (d testDeck) findFiles(pattern string) []string {
	paths, err := filepath.Glob(filepath.Join(d.directory.Path(), directoryName, pattern))
	require.NoError(d.t, err)
	return paths
}

func TestComputerWithoutBackupsListsNone(t *testing.T) {
	require.Equal(t, []snapshot{}, connectDeck(t, linktest.OpenDirectory(t)).listSnapshots())
}

func TestSnapshotNamesItsDeckAndContent(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))

	actual := deck.uploadSnapshot("first", "second")

	require.Equal(t, deck.Credentials.PairingID, actual.PairingID)
	require.Equal(t, "Test deck", actual.DeviceName)
	require.Equal(t, 2, actual.ChunkCount)
	require.Equal(t, itemCounts{Layouts: 1}, actual.Counts)
}

func TestNewDeckReadsThreeMegabytesAfterRestart(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	var chunks []string
	for index := range 25 {
		chunks = append(chunks, fmt.Sprint(index, "\"<語🎛\n", strings.Repeat("x", 125_000)))
	}
	uploaded := connectDeck(t, directory).uploadSnapshot(chunks...)

	newDeck := connectDeck(t, directory)

	require.Equal(t, []snapshot{uploaded}, newDeck.listSnapshots())
	for index, expected := range chunks {
		require.Equal(t, expected, decodeData[string](t, newDeck.readChunk(uploaded.ID, index)))
	}
}

func TestLargestChunkFitsOneMessageWhenEscaped(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))
	expected := strings.Repeat("<", maxChunkBytes)

	uploaded := deck.uploadSnapshot(expected)

	require.Equal(t, expected, decodeData[string](t, deck.readChunk(uploaded.ID, 0)))
}

func TestRefusedUploadLeavesEarlierSnapshot(t *testing.T) {
	for name, sendInvalidRequest := range map[string]func(testDeck) linktest.Result{
		"empty device":    func(deck testDeck) linktest.Result { return deck.commitBackup(1, 0) },
		"missing chunk":   func(deck testDeck) linktest.Result { return deck.commitBackup(2, 1) },
		"skipped index":   func(deck testDeck) linktest.Result { return deck.writeChunk(2, "third") },
		"empty chunk":     func(deck testDeck) linktest.Result { return deck.writeChunk(1, "") },
		"oversized chunk": func(deck testDeck) linktest.Result { return deck.writeChunk(1, strings.Repeat("x", maxChunkBytes+1)) },
	} {
		t.Run(name, func(t *testing.T) {
			deck := connectDeck(t, linktest.OpenDirectory(t))
			earlier := deck.uploadSnapshot("earlier")
			deck.writeChunk(0, "first")

			require.Equal(t, protocol.CodeInvalid, sendInvalidRequest(deck).Error)
			require.Equal(t, []snapshot{earlier}, deck.listSnapshots())
		})
	}
}

func TestUploadFromEarlierConnectionIsCancelled(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))

	require.Equal(t, protocol.CodeCancelled, deck.writeChunk(1, "second").Error)
}

func TestInterruptedUploadLeavesNoFiles(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))
	deck.writeChunk(0, "first")
	require.Len(t, deck.findFiles("uploads/*"), 1)

	deck.Close()

	require.Eventually(t, func() bool { return len(deck.findFiles("uploads/*")) == 0 }, linktest.Timeout, linktest.PollInterval)
}

func TestUnchangedContentAddsNoSnapshot(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))
	deck.uploadSnapshot("same")

	latest := deck.uploadSnapshot("same")

	require.Equal(t, []snapshot{latest}, deck.listSnapshots())
}

func TestExpiredSnapshotsAreRemovedFromDisk(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))
	const uploadCount = 6

	for index := range uploadCount {
		deck.uploadSnapshot(fmt.Sprint("version ", index))
	}

	require.Less(t, len(deck.listSnapshots()), uploadCount)
	require.Len(t, deck.findFiles("*/0.json"), len(deck.listSnapshots()))
}

func TestSnapshotIDIsNotUsedAsPath(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	require.NoError(t, directory.Write(formatChunkFileName(0), "outside"))

	require.Equal(t, protocol.CodeNotFound, connectDeck(t, directory).readChunk("..", 0).Error)
}

func TestMissingChunkFailsInsteadOfReadingEmpty(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))
	uploaded := deck.uploadSnapshot("first")
	require.NoError(t, os.Remove(deck.findFiles("*/0.json")[0]))

	require.Equal(t, protocol.CodeFailed, deck.readChunk(uploaded.ID, 0).Error)
}

func TestDamagedIndexRefusesUploads(t *testing.T) {
	deck := connectDeck(t, linktest.OpenDirectory(t))
	deck.uploadSnapshot("first")
	require.NoError(t, os.WriteFile(deck.findFiles(indexFileName)[0], []byte("damaged"), 0o600))

	require.Equal(t, protocol.CodeFailed, connectDeck(t, deck.directory).writeChunk(0, "second").Error)
}
