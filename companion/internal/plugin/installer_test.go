package plugin

import (
	"fmt"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

const emptyList = `{"t":"plugins","plugins":[]}`

var saveManifest = buildManifest(shortcutPermission, saveSteps)

// startDownloadServer returns an HTTPS server and a computer that trusts its certificate.
func startDownloadServer(t *testing.T, handler http.Handler) (*testComputer, *httptest.Server) {
	server := httptest.NewUnstartedServer(handler)
	server.Config.ErrorLog = log.New(io.Discard, "", 0)
	server.StartTLS()
	t.Cleanup(server.Close)
	return startComputer(t, func(dependencies *Dependencies) { dependencies.Transport = server.Client().Transport }), server
}

func TestInstalledPluginIsBroadcastWithEveryPermissionOff(t *testing.T) {
	computer := startComputer(t)
	require.JSONEq(t, emptyList, computer.WaitForMessage("plugins"))

	computer.installManifest(buildManifest(networkPermission+","+shortcutPermission, saveSteps))

	require.Contains(t, computer.WaitForMessage("plugins"), `"permissions":[`+
		`{"kind":"network","hostSetting":"address","reason":"Calls your server.","key":"network:setting:address","granted":false},`+
		`{"kind":"shortcut","reason":"Saves.","key":"shortcut","granted":false}]`)
}

func TestReviewInstallsNothing(t *testing.T) {
	computer := startComputer(t)

	requireSuccess(t, computer.reviewManifest(saveManifest))

	require.JSONEq(t, emptyList, computer.readStoredList())
}

func TestReviewOfAnUpdateNamesTheInstalledVersion(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(saveManifest)

	result := computer.reviewManifest(strings.Replace(saveManifest, "1.0.0", "2.0.0", 1))

	require.Equal(t, "1.0.0", decodeJSON[review](t, result.Data).InstalledVersion)
}

func TestReviewedBytesAreInstalledAfterTheFileChanges(t *testing.T) {
	computer := startComputer(t)
	reviewResult := computer.reviewManifest(saveManifest)
	computer.writeImportFile("plugin.json", strings.Replace(saveManifest, "cmd+s", "cmd+q", 1))

	requireSuccess(t, computer.installReviewed(reviewResult))
	computer.grantPermissions("shortcut")
	computer.pressAction("run")

	require.Equal(t, []string{"shortcut cmd+s"}, computer.desktop.listItems())
}

func TestOnlyTheLatestReviewCanBeInstalled(t *testing.T) {
	computer := startComputer(t)
	firstReview := computer.reviewManifest(saveManifest)
	computer.reviewManifest(secretManifest)

	require.Equal(t, protocol.CodeCancelled, computer.installReviewed(firstReview).Error)
}

func TestPluginInstallsFromAnHTTPSLink(t *testing.T) {
	computer, server := startDownloadServer(t, respondWith(saveManifest))

	requireSuccess(t, computer.installReviewed(computer.reviewSource("url", server.URL)))

	require.Contains(t, computer.readStoredList(), `"id":"sample"`)
}

func TestPlainHTTPIsNeverDownloaded(t *testing.T) {
	plainServer := startTestServer(t, respondWith(saveManifest))
	computer, redirectingServer := startDownloadServer(t, http.RedirectHandler(plainServer.URL, http.StatusFound))

	require.False(t, computer.reviewSource("url", plainServer.URL).OK)
	require.False(t, computer.reviewSource("url", redirectingServer.URL).OK)
	require.Empty(t, plainServer.listItems())
}

func TestLinkWithAnUntrustedCertificateIsRefused(t *testing.T) {
	_, server := startDownloadServer(t, respondWith(saveManifest))

	require.Equal(t, codeUnreachable, startComputer(t).reviewSource("url", server.URL).Error)
}

func TestPluginOverTheSizeLimitIsRefused(t *testing.T) {
	largest := saveManifest + strings.Repeat(" ", maxManifestSize-len(saveManifest))
	computer, server := startDownloadServer(t, respondWith(largest+" "))

	requireSuccess(t, computer.reviewManifest(largest))
	requireFailure(t, computer.reviewManifest(largest+" "), protocol.CodeInvalid, "file: is larger than 1 MiB")
	requireFailure(t, computer.reviewSource("url", server.URL), protocol.CodeInvalid, "file: is larger than 1 MiB")
}

func TestFileListHasJSONFilesNewestFirst(t *testing.T) {
	computer := startComputer(t)
	for _, fileName := range []string{"a-older.json", "b-newer.JSON", "photo.png"} {
		computer.writeImportFile(fileName, "{}")
	}
	require.NoError(t, os.Chtimes(filepath.Join(computer.dependencies.ImportDirectory, "a-older.json"), time.Time{}, time.Unix(1, 0)))

	require.JSONEq(t, `["b-newer.JSON","a-older.json"]`, string(computer.Request(`{"t":"query","kind":"pluginFiles"}`).Data))
}

func TestFileOutsideTheImportDirectoryIsNotRead(t *testing.T) {
	computer := startComputer(t)
	computer.writeImportFile("../outside.json", saveManifest)

	require.Equal(t, protocol.CodeNotFound, computer.reviewSource("file", "../outside.json").Error)
}

func TestPluginCountIsLimited(t *testing.T) {
	computer := startComputer(t)
	for index := range maxPluginCount {
		computer.installManifest(strings.Replace(saveManifest, testPluginID, fmt.Sprint("plugin-", index), 1))
	}

	requireFailure(t, computer.installReviewed(computer.reviewManifest(saveManifest)), protocol.CodeInvalid, "plugins: at most 32 can be installed")
}
