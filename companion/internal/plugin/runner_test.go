package plugin

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

func TestActionWithAnEmptySettingNamesIt(t *testing.T) {
	computer, server := startComputer(t), startTestServer(t, respondWith(""))
	computer.installManifest(secretManifest)
	computer.allowServer(server)

	requireFailure(t, computer.pressAction("run"), codeSetting, "sample/token")
	require.Empty(t, server.listItems())
}

func TestFailedStepStopsTheAction(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(networkPermission+","+textPermission,
		`"steps": [{"text": "before"}, {"http": {"url": "{{settings.address}}"}}, {"text": "after"}]`))
	computer.grantPermissions("text")
	computer.allowServer(startTestServer(t, http.NotFoundHandler()))

	requireFailure(t, computer.pressAction("run"), codeRefused, "HTTP 404")
	require.Equal(t, []string{"text before"}, computer.desktop.listItems())
}

func TestTextIsNotTypedWhileTheComputerIsLocked(t *testing.T) {
	computer := startComputer(t, func(dependencies *Dependencies) {
		dependencies.Engine.SetDesktop(action.Desktop{IsScreenLocked: func() bool { return true }})
	})
	computer.installManifest(buildManifest(textPermission, `"steps": [{"text": "x"}]`))
	computer.grantPermissions("text")

	require.Equal(t, protocol.CodeLocked, computer.pressAction("run").Error)
	require.Empty(t, computer.desktop.listItems())
}

func TestFormBodyIsEncoded(t *testing.T) {
	computer, server := startComputer(t), startTestServer(t, respondWith(""))
	computer.installManifest(buildManifest(networkPermission,
		`"steps": [{"http": {"method": "post", "url": "{{settings.address}}", "form": {"note": "{{settings.note}}"}}}]`))
	computer.allowServer(server)
	computer.saveSetting("note", "a&b=c d")

	requireSuccess(t, computer.pressAction("run"))

	request := server.findRequest(t, http.MethodPost)
	require.Equal(t, "note=a%26b%3Dc+d", request.Body)
	require.Equal(t, "application/x-www-form-urlencoded", request.Header.Get("Content-Type"))
}

func TestActionWithoutARangeRefusesAValue(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(shortcutPermission, saveSteps))
	computer.grantPermissions("shortcut")

	require.Equal(t, protocol.CodeInvalid, computer.sendValue("run", 5).Error)
}

func TestUnknownActionIsNamed(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(shortcutPermission, saveSteps))

	requireFailure(t, computer.pressAction("other"), protocol.CodeNotFound, "other")
}

func TestValueIsLimitedToTheRangeAndItsSteps(t *testing.T) {
	bounds := valueRange{Min: 0, Max: 1, Step: 0.1}
	for value, expected := range map[float64]string{0.31: "0.3", 0.66: "0.7", -4: "0", 1e300: "1"} {
		require.Equal(t, expected, bounds.formatValue(value))
	}
}
