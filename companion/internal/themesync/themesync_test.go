package themesync

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/linktest"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

func startServer(t *testing.T, directory *storage.Directory) *linktest.Server {
	hub := linktest.NewHub()
	Register(hub, directory)
	return linktest.StartServer(t, hub)
}

func pushRecords(t *testing.T, deck *linktest.Deck, records ...record) linktest.Result {
	encoded, err := json.Marshal(records)
	require.NoError(t, err)
	return deck.Request(fmt.Sprintf(`{"t":"pushThemes","records":%s}`, encoded))
}

// pullRecords follows every page from cursor, and returns the cursor after the last.
func pullRecords(t *testing.T, deck *linktest.Deck, cursor int) ([]record, int) {
	result := deck.Request(fmt.Sprintf(`{"t":"pullThemes","cursor":%d}`, cursor))
	require.True(t, result.OK, result.Detail)
	pulled, err := protocol.Decode[page](result.Data)
	require.NoError(t, err)
	if !pulled.HasMore {
		return pulled.Records, pulled.Cursor
	}
	remaining, cursor := pullRecords(t, deck, pulled.Cursor)
	return append(pulled.Records, remaining...), cursor
}

func TestConnectedDeckIsNotifiedAndPullsOnlyTheChange(t *testing.T) {
	server := startServer(t, linktest.OpenDirectory(t))
	phone := server.ConnectDeck(t)
	pushRecords(t, phone, original, record{ID: "unchanged", Version: 1})
	tablet := server.ConnectDeck(t)
	_, cursor := pullRecords(t, tablet, 0)
	edit := saveEdit(original, "phone", "Red")

	pushRecords(t, phone, edit)

	tablet.WaitForMessage("themesChanged")
	actual, _ := pullRecords(t, tablet, cursor)
	require.Equal(t, []record{edit}, actual)
}

func TestRepeatedPushIsNoChange(t *testing.T) {
	deck := startServer(t, linktest.OpenDirectory(t)).ConnectDeck(t)
	pushRecords(t, deck, original)
	_, cursor := pullRecords(t, deck, 0)

	pushRecords(t, deck, original)

	actual, _ := pullRecords(t, deck, cursor)
	require.Equal(t, []record{}, actual)
}

func TestDeletionOutlastsRestartAndStaleDeck(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	deletion := saveDeletion(original, "phone")
	pushRecords(t, startServer(t, directory).ConnectDeck(t), deletion)
	staleDeck := startServer(t, directory).ConnectDeck(t)

	pushRecords(t, staleDeck, original)

	actual, _ := pullRecords(t, staleDeck, 0)
	require.Equal(t, []record{deletion}, actual)
}

func TestThemesLargerThanOneMessageArriveInPages(t *testing.T) {
	deck := startServer(t, linktest.OpenDirectory(t)).ConnectDeck(t)
	var expected []record
	for index := range 140 {
		expected = append(expected, record{ID: fmt.Sprint(index), Version: 1, Design: map[string]any{"name": strings.Repeat("x", 8000)}})
	}
	for batch := range slices.Chunk(expected, pageSize) {
		pushRecords(t, deck, batch...)
	}

	actual, _ := pullRecords(t, deck, 0)

	require.Equal(t, expected, actual)
}

func TestInvalidRecordRefusesWholePush(t *testing.T) {
	for name, invalid := range map[string]record{
		"no id":      {Version: 1},
		"no version": {ID: "invalid"},
		"too large":  saveEdit(original, "phone", strings.Repeat("x", maxRecordBytes)),
	} {
		t.Run(name, func(t *testing.T) {
			deck := startServer(t, linktest.OpenDirectory(t)).ConnectDeck(t)

			require.Equal(t, protocol.CodeInvalid, pushRecords(t, deck, original, invalid).Error)

			actual, _ := pullRecords(t, deck, 0)
			require.Empty(t, actual)
		})
	}
}

func TestCursorOutOfRangeIsInvalid(t *testing.T) {
	deck := startServer(t, linktest.OpenDirectory(t)).ConnectDeck(t)

	require.Equal(t, protocol.CodeInvalid, deck.Request(`{"t":"pullThemes","cursor":-1}`).Error)
	require.Equal(t, protocol.CodeInvalid, deck.Request(`{"t":"pullThemes","cursor":1}`).Error)
}

func TestFailedWriteChangesNothing(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	deck := startServer(t, directory).ConnectDeck(t)
	require.NoError(t, os.Remove(directory.Path()))

	require.Equal(t, protocol.CodeFailed, pushRecords(t, deck, original).Error)

	actual, _ := pullRecords(t, deck, 0)
	require.Empty(t, actual)
}

func TestDamagedFileIsNotOverwritten(t *testing.T) {
	directory := linktest.OpenDirectory(t)
	path := filepath.Join(directory.Path(), fileName)
	require.NoError(t, os.WriteFile(path, []byte("damaged"), 0o600))

	result := pushRecords(t, startServer(t, directory).ConnectDeck(t), original)

	require.Equal(t, protocol.CodeFailed, result.Error)
	actual, err := os.ReadFile(path)
	require.NoError(t, err)
	require.Equal(t, "damaged", string(actual))
}
