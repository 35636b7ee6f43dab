package plugin

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/protocol"
)

const secretValue = "s3cret-token"

var secretManifest = buildManifest(networkPermission, `"steps": [{"http": {"url": "{{settings.address}}/?key={{settings.token}}"}}]`)

func startComputerWithSecret(t *testing.T) *testComputer {
	computer := startComputer(t)
	computer.installManifest(secretManifest)
	computer.saveSetting("token", secretValue)
	return computer
}

func TestPluginListReportsThatASecretIsSetWithoutItsValue(t *testing.T) {
	list := startComputerWithSecret(t).readStoredList()

	require.Contains(t, list, `"secret":true,"isSet":true,"value":""`)
	require.NotContains(t, list, secretValue)
}

func TestUpdateCannotRevealASecretByMakingItPlain(t *testing.T) {
	computer := startComputerWithSecret(t)

	reviewResult := computer.reviewManifest(strings.Replace(secretManifest, `"secret": true`, `"secret": false`, 1))
	requireSuccess(t, computer.installReviewed(reviewResult))

	require.NotContains(t, string(reviewResult.Data), secretValue)
	require.NotContains(t, computer.readStoredList(), secretValue)
}

func TestRequestFailureOmitsSecrets(t *testing.T) {
	for name, testCase := range map[string]struct {
		handler      http.HandlerFunc
		expectedCode protocol.ErrorCode
	}{
		"error response that echoes the request": {func(writer http.ResponseWriter, request *http.Request) {
			http.Error(writer, request.RequestURI, http.StatusUnauthorized)
		}, codeRefused},
		"dropped connection": {func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }, codeUnreachable},
		"malformed redirect": {func(writer http.ResponseWriter, _ *http.Request) {
			writer.Header().Set("Location", "/%zz"+secretValue)
			writer.WriteHeader(http.StatusFound)
		}, codeUnreachable},
		"redirect loop": {func(writer http.ResponseWriter, request *http.Request) {
			http.Redirect(writer, request, request.RequestURI, http.StatusFound)
		}, protocol.CodeFailed},
	} {
		t.Run(name, func(t *testing.T) {
			computer := startComputerWithSecret(t)
			computer.allowServer(startTestServer(t, testCase.handler))

			result := computer.pressAction("run")

			require.Equal(t, testCase.expectedCode, result.Error)
			require.NotContains(t, result.Detail, secretValue)
		})
	}
}

func TestRefusedSettingIsNamedByItsKeyAlone(t *testing.T) {
	result := startComputerWithSecret(t).saveSettings(map[string]string{"token": secretValue + "\r\nX-Admin: 1"})

	requireFailure(t, result, protocol.CodeInvalid, "token: must be one line without control characters")
}
