package plugin

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/companion/internal/state"
)

func startExample(t *testing.T, exampleID string, settings map[string]string, handler http.Handler) (*testComputer, *testServer) {
	computer, server := startComputer(t), startTestServer(t, handler)
	requireSuccess(t, computer.installReviewed(computer.reviewSource("example", exampleID)))
	requireSuccess(t, computer.saveSettings(settings))
	computer.allowServer(server)
	return computer, server
}

func TestExamplesNameNoHostOfTheirOwn(t *testing.T) {
	examples := decodeJSON[[]summary](t, startComputer(t).Request(`{"t":"query","kind":"pluginExamples"}`).Data)

	require.Equal(t, []string{"elgato-key-light", "home-assistant", "webhook"}, mapItems(examples, func(example summary) string { return example.ID }))
	for _, example := range examples {
		for _, requested := range example.Permissions {
			require.Empty(t, requested.Host, example.ID)
		}
	}
}

func TestWebhookPostsTheMessageAsJSON(t *testing.T) {
	computer, server := startExample(t, "webhook", map[string]string{"message": `We're "live"`}, respondWith("ok"))

	requireSuccess(t, computer.pressAction("sendMessage"))

	request := server.findRequest(t, http.MethodPost)
	require.JSONEq(t, `{"text": "We're \"live\""}`, request.Body)
	require.Equal(t, "application/json", request.Header.Get("Content-Type"))
}

func TestWebhookPostsTheValueAsANumber(t *testing.T) {
	computer, server := startExample(t, "webhook", nil, respondWith("ok"))

	requireSuccess(t, computer.sendValue("sendValue", 64))

	require.JSONEq(t, `{"value": 64}`, server.findRequest(t, http.MethodPost).Body)
}

func startKeyLight(t *testing.T, power string) (*testComputer, *testServer) {
	light := http.NewServeMux()
	light.Handle("/elgato/lights", respondWith(`{"numberOfLights":1,"lights":[{"on":`+power+`,"brightness":60,"temperature":213}]}`))
	return startExample(t, "elgato-key-light", nil, light)
}

func TestKeyLightReadsItsThreeStatesInOneRequest(t *testing.T) {
	computer, server := startKeyLight(t, "1")

	computer.waitForState(state.Values{
		"plugin.elgato-key-light.power":      true,
		"plugin.elgato-key-light.brightness": 60.0,
		"plugin.elgato-key-light.warmth":     213.0,
	})

	require.Less(t, len(server.listItems()), 3)
}

func TestKeyLightTogglesFromItsRealState(t *testing.T) {
	for power, expected := range map[string]string{"1": "0", "0": "1"} {
		computer, server := startKeyLight(t, power)

		requireSuccess(t, computer.pressAction("power"))

		require.JSONEq(t, `{"numberOfLights":1,"lights":[{"on":`+expected+`}]}`, server.findRequest(t, http.MethodPut).Body)
	}
}

func TestKeyLightSetsItsBrightness(t *testing.T) {
	computer, server := startKeyLight(t, "1")

	requireSuccess(t, computer.sendValue("brightness", 35.4))

	require.JSONEq(t, `{"numberOfLights":1,"lights":[{"brightness":35}]}`, server.findRequest(t, http.MethodPut).Body)
}

func startHomeAssistant(t *testing.T) (*testComputer, *testServer) {
	api := http.NewServeMux()
	api.Handle("GET /api/states/light.desk", respondWith(`{"state":"off","attributes":{"brightness":null}}`))
	api.Handle("GET /api/states/switch.sign", respondWith(`{"state":"on","attributes":{}}`))
	api.Handle("POST /api/services/", respondWith("[]"))
	return startExample(t, "home-assistant", map[string]string{
		"token": secretValue, "light": "light.desk", "switch": "switch.sign", "scene": "scene.recording",
	}, api)
}

func TestHomeAssistantReportsEntityStates(t *testing.T) {
	computer, _ := startHomeAssistant(t)

	computer.waitForState(state.Values{"plugin.home-assistant.toggleLight": false, "plugin.home-assistant.toggleSwitch": true})
}

func TestHomeAssistantCallsServicesWithItsToken(t *testing.T) {
	for actionID, expected := range map[string]struct{ service, entityID string }{
		"toggleLight":   {"light/toggle", "light.desk"},
		"toggleSwitch":  {"switch/toggle", "switch.sign"},
		"activateScene": {"scene/turn_on", "scene.recording"},
	} {
		computer, server := startHomeAssistant(t)

		requireSuccess(t, computer.pressAction(actionID))

		request := server.findRequest(t, http.MethodPost)
		require.Equal(t, "/api/services/"+expected.service, request.URI)
		require.Equal(t, "Bearer "+secretValue, request.Header.Get("Authorization"))
		require.JSONEq(t, `{"entity_id":"`+expected.entityID+`"}`, request.Body)
	}
}

func TestHomeAssistantSetsBrightnessAsAPercentage(t *testing.T) {
	computer, server := startHomeAssistant(t)

	requireSuccess(t, computer.sendValue("brightness", 40))

	require.JSONEq(t, `{"entity_id":"light.desk","brightness_pct":40}`, server.findRequest(t, http.MethodPost).Body)
}
