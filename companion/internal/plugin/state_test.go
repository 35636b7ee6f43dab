package plugin

import (
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/state"
)

// startCounterPlugin installs a plugin whose action increments the number that its state reads.
func startCounterPlugin(t *testing.T) (*testComputer, *atomic.Bool) {
	var count atomic.Int64
	var isFailing atomic.Bool
	computer := startComputer(t)
	computer.installManifest(buildManifest(networkPermission, `"state": {"http": {"url": "{{settings.address}}/count"}}, `+pingSteps))
	computer.allowServer(startTestServer(t, http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if isFailing.Load() {
			writer.WriteHeader(http.StatusServiceUnavailable)
		} else if request.URL.Path == "/ping" {
			count.Add(1)
		}
		fmt.Fprint(writer, count.Load())
	})))
	computer.waitForState(state.Values{"plugin.sample.run": 0.0})
	return computer, &isFailing
}

func TestStateIsReadAgainAfterAnAction(t *testing.T) {
	computer, _ := startCounterPlugin(t)

	computer.pressAction("run")

	computer.waitForState(state.Values{"plugin.sample.run": 1.0})
}

func TestStateBecomesUnknownWhenTheServerFails(t *testing.T) {
	computer, isFailing := startCounterPlugin(t)

	isFailing.Store(true)
	computer.pressAction("run")

	computer.waitForState(state.Values{})
}

func TestStateBecomesUnknownWhenThePermissionIsRevoked(t *testing.T) {
	computer, _ := startCounterPlugin(t)

	computer.setGrant(addressPermission, "", false)

	computer.waitForState(state.Values{})
}

func TestStateIsNotRequestedWithoutThePermission(t *testing.T) {
	computer, server := startComputer(t), startTestServer(t, respondWith("1"))
	computer.installManifest(buildManifest(networkPermission, `"state": {"http": {"url": "{{settings.address}}"}}, `+pingSteps))
	computer.saveSetting("address", server.URL)
	restarted := &service{Dependencies: computer.dependencies, registry: &registry{directory: computer.dependencies.DataDirectory}}

	values := restarted.newStateReader(restarted.registry.listInstallations()[0]).readAllStates(t.Context(), "")

	require.Empty(t, values)
	require.Empty(t, server.listItems())
}

func TestStateValueIsExtractedFromTheResponse(t *testing.T) {
	body := []byte(`{"lights": [{"on": 1}], "state": "off", "level": "21.5", "isOpen": true, "name": "Desk", "ratio": "NaN"}`)
	for name, testCase := range map[string]struct {
		source   stateSource
		expected any
	}{
		"number in a list":   {stateSource{Path: "lights.0.on"}, 1.0},
		"equal number":       {stateSource{Path: "lights.0.on", Equals: 1.0}, true},
		"unequal string":     {stateSource{Path: "state", Equals: "on"}, false},
		"numeric string":     {stateSource{Path: "level", Scale: 2}, 43.0},
		"boolean":            {stateSource{Path: "isOpen"}, true},
		"text":               {stateSource{Path: "name"}, nil},
		"not a number":       {stateSource{Path: "ratio"}, nil},
		"index out of range": {stateSource{Path: "lights.1.on", Equals: 1.0}, nil},
	} {
		actual, err := testCase.source.extractValue(body)
		require.Equal(t, testCase.expected, actual, name)
		require.Equal(t, testCase.expected == nil, err != nil, name)
	}
}
