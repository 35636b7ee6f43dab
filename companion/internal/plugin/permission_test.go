package plugin

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/macro"
	"maccontrolpad/companion/internal/protocol"
)

var desktopSteps = map[string]struct{ step, expectedEvent string }{
	"shortcut":   {`{"shortcut": "cmd+s"}`, "shortcut cmd+s"},
	"text":       {`{"text": "Say {{settings.note}}"}`, "text Say hello"},
	"open":       {`{"open": "https://notes.example/?q={{settings.note}}"}`, "launch https://notes.example/?q=hello"},
	"automation": {`{"automation": "Start Focus"}`, "automation Start Focus"},
}

func TestDesktopStepRunsOnlyWithItsPermission(t *testing.T) {
	for kind, testCase := range desktopSteps {
		t.Run(kind, func(t *testing.T) {
			computer := startComputer(t)
			computer.installManifest(buildManifest(fmt.Sprintf(`{"kind": %q, "reason": "Needed."}`, kind), `"steps": [`+testCase.step+`]`))

			requireFailure(t, computer.pressAction("run"), protocol.CodePluginPermission, "sample/"+kind)
			require.Empty(t, computer.desktop.listItems())

			computer.grantPermissions(kind)
			requireSuccess(t, computer.pressAction("run"))
			require.Equal(t, []string{testCase.expectedEvent}, computer.desktop.listItems())
		})
	}
}

func TestNoRequestIsSentWithoutTheNetworkPermission(t *testing.T) {
	computer, server := startComputer(t), startTestServer(t, respondWith("1"))
	computer.installManifest(buildManifest(networkPermission, `"state": {"http": {"url": "{{settings.address}}"}}, `+pingSteps))
	computer.saveSetting("address", server.URL)

	requireFailure(t, computer.pressAction("run"), protocol.CodePluginPermission, "sample/"+addressPermission)
	require.Empty(t, server.listItems())
}

func TestNoStepRunsWhenALaterStepLacksItsPermission(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(shortcutPermission+","+textPermission, `"steps": [{"shortcut": "cmd+n"}, {"text": "x"}]`))
	computer.grantPermissions("shortcut")

	requireFailure(t, computer.pressAction("run"), protocol.CodePluginPermission, "sample/text")
	require.Empty(t, computer.desktop.listItems())
}

func TestMacroStepNeedsThePermissionToo(t *testing.T) {
	computer := startComputer(t, func(dependencies *Dependencies) { (&macro.Runner{Engine: dependencies.Engine}).RegisterActions() })
	computer.installManifest(buildManifest(shortcutPermission, saveSteps))

	result := computer.RunAction("macro", `{"steps":[{"type":"action","action":`+computer.formatAction("run")+`}]}`)

	requireFailure(t, result, protocol.CodePluginPermission, "sample/shortcut")
	require.Empty(t, computer.desktop.listItems())
}

func TestSliderWithoutThePermissionReportsAControlError(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(textPermission, `"range": {"max": 9, "step": 1}, "steps": [{"text": "{{value}}"}]`))

	computer.Send(`{"t":"bind","controls":[{"id":"slider","action":` + computer.formatAction("run") + `}]}`)
	computer.Send(`{"t":"value","controlId":"slider","value":3}`)

	require.JSONEq(t, `{"t":"controlError","controlId":"slider","error":"pluginPermission","detail":"sample/text"}`, computer.WaitForMessage("controlError"))
}

func TestRevocationStopsARunningAction(t *testing.T) {
	requestReceived, revoked := make(chan struct{}), make(chan struct{})
	computer := startComputer(t)
	computer.installManifest(buildManifest(networkPermission+","+shortcutPermission, `"steps": [{"http": {"url": "{{settings.address}}"}}, {"shortcut": "cmd+s"}]`))
	computer.grantPermissions("shortcut")
	computer.allowServer(startTestServer(t, http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		close(requestReceived)
		<-revoked
	})))

	requestID := computer.StartRequest(`{"t":"action","action":` + computer.formatAction("run") + `}`)
	<-requestReceived
	computer.setGrant("shortcut", "", false)
	close(revoked)

	requireFailure(t, computer.WaitForResult(requestID), protocol.CodePluginPermission, "sample/shortcut")
	require.Empty(t, computer.desktop.listItems())
}

func TestRedirectToAnUndeclaredHostIsNotFollowed(t *testing.T) {
	computer, otherServer := startComputer(t), startTestServer(t, respondWith(""))
	computer.installManifest(buildManifest(networkPermission, pingSteps))
	computer.allowServer(startTestServer(t, http.RedirectHandler(otherServer.URL, http.StatusTemporaryRedirect)))

	require.Equal(t, protocol.CodeFailed, computer.pressAction("run").Error)
	require.Empty(t, otherServer.listItems())
}

func TestRedirectToADeclaredHostNeedsItsGrant(t *testing.T) {
	computer, otherServer := startComputer(t), startTestServer(t, respondWith(""))
	otherKey := "network:" + otherServer.host
	computer.installManifest(buildManifest(networkPermission+`, {"kind": "network", "host": "`+otherServer.host+`", "reason": "Mirror."}`, pingSteps))
	computer.allowServer(startTestServer(t, http.RedirectHandler(otherServer.URL, http.StatusFound)))

	requireFailure(t, computer.pressAction("run"), protocol.CodePluginPermission, "sample/"+otherKey)
	require.Empty(t, otherServer.listItems())

	computer.setGrant(otherKey, otherServer.host, true)
	requireSuccess(t, computer.pressAction("run"))
	require.Empty(t, otherServer.findRequest(t, http.MethodGet).Header.Get("Referer"), "the first URL can hold a secret")
}

func TestChangingTheHostRevokesItsPermission(t *testing.T) {
	computer, otherServer := startComputer(t), startTestServer(t, respondWith(""))
	computer.installManifest(buildManifest(networkPermission, pingSteps))
	computer.allowServer(startTestServer(t, respondWith("")))

	computer.saveSetting("address", otherServer.URL)

	require.Equal(t, protocol.CodePluginPermission, computer.pressAction("run").Error)
	require.Empty(t, otherServer.listItems())
}

func TestChangingOnlyThePathKeepsThePermission(t *testing.T) {
	computer, server := startComputer(t), startTestServer(t, respondWith(""))
	computer.installManifest(buildManifest(networkPermission, pingSteps))
	computer.allowServer(server)

	computer.saveSetting("address", server.URL+"/v2/")

	requireSuccess(t, computer.pressAction("run"))
	require.Equal(t, "/v2/ping", server.findRequest(t, http.MethodGet).URI)
}

func TestNetworkPermissionCannotBeGrantedBeforeItsHostIsSet(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(networkPermission, pingSteps))

	requireFailure(t, computer.setGrant(addressPermission, "", true), codeSetting, "sample/address")
}

func TestGrantForAHostThatIsNoLongerSetIsRefused(t *testing.T) {
	computer := startComputer(t)
	computer.installManifest(buildManifest(networkPermission, pingSteps))
	computer.saveSetting("address", "second.example")

	require.Equal(t, protocol.CodeInvalid, computer.setGrant(addressPermission, "first.example", true).Error)
}

func TestUpdateKeepsAnUnchangedGrant(t *testing.T) {
	computer := startComputer(t)
	original := buildManifest(shortcutPermission, saveSteps)
	computer.installManifest(original)
	computer.grantPermissions("shortcut")

	computer.installManifest(strings.Replace(original, "1.0.0", "1.1.0", 1))

	requireSuccess(t, computer.pressAction("run"))
}

func TestUpdateResetsAnAddedOrWidenedPermission(t *testing.T) {
	original := buildManifest(textPermission, `"steps": [{"text": "{{settings.note}}"}]`)
	for name, update := range map[string]string{
		"added kind":      buildManifest(textPermission+","+shortcutPermission, saveSteps),
		"added step":      buildManifest(textPermission, `"steps": [{"text": "{{settings.note}}"}, {"text": "more"}]`),
		"changed reason":  strings.Replace(original, "Types.", "Types anything.", 1),
		"changed default": strings.Replace(original, "hello", "goodbye", 1),
	} {
		t.Run(name, func(t *testing.T) {
			computer := startComputer(t)
			computer.installManifest(original)
			computer.grantPermissions("text")

			computer.installManifest(update)

			require.Equal(t, protocol.CodePluginPermission, computer.pressAction("run").Error)
		})
	}
}

func TestUpdateToAnotherHostStartsOff(t *testing.T) {
	computer, firstServer, secondServer := startComputer(t), startTestServer(t, respondWith("")), startTestServer(t, respondWith(""))
	original := buildManifest(`{"kind": "network", "host": "`+firstServer.host+`", "reason": "Pings."}`, `"steps": [{"http": {"url": "`+firstServer.URL+`"}}]`)
	computer.installManifest(original)
	requireSuccess(t, computer.setGrant("network:"+firstServer.host, firstServer.host, true))

	computer.installManifest(strings.ReplaceAll(original, firstServer.host, secondServer.host))

	require.Equal(t, protocol.CodePluginPermission, computer.pressAction("run").Error)
	require.Empty(t, secondServer.listItems())
}
