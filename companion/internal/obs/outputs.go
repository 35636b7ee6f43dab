package obs

import (
	"context"
	"errors"
	"time"

	"maccontrolpad/companion/internal/state"
)

const (
	statePrefix        = "obs."
	streamingKey       = "obs.streaming"
	streamStartedAtKey = "obs.streamStartedAt"
)

// toggles lists OBS's Boolean state values, with the request that reads each and the event that changes it.
var toggles = []struct{ stateKey, requestType, eventType string }{
	{streamingKey, "GetStreamStatus", "StreamStateChanged"},
	{"obs.recording", "GetRecordStatus", "RecordStateChanged"},
	{"obs.virtualCamera", "GetVirtualCamStatus", "VirtualcamStateChanged"},
	{"obs.replayBuffer", "GetReplayBufferStatus", "ReplayBufferStateChanged"},
	{"obs.studioMode", "GetStudioModeEnabled", "StudioModeStateChanged"},
}

// toggleFields holds the fields of the responses and events of toggles.
type toggleFields struct {
	IsStudioModeEnabled bool   `json:"studioModeEnabled"`
	IsOutputActive      bool   `json:"outputActive"`
	OutputState         string `json:"outputState"`
	OutputDurationMs    int64  `json:"outputDuration"`
}

// isOn also counts an output that is paused, reconnecting or stopping, for which events report
// outputActive as false, because it has not ended.
func (f toggleFields) isOn() bool {
	switch f.OutputState {
	case "OBS_WEBSOCKET_OUTPUT_PAUSED", "OBS_WEBSOCKET_OUTPUT_RECONNECTING", "OBS_WEBSOCKET_OUTPUT_STOPPING":
		return true
	default:
		return f.IsOutputActive || f.IsStudioModeEnabled
	}
}

// readToggles leaves out an output that OBS has not set up, such as the replay buffer.
func readToggles(ctx context.Context, server *connection) (state.Values, error) {
	values := state.Values{}
	for _, toggle := range toggles {
		status, err := sendRequest[toggleFields](ctx, server, toggle.requestType, nil)
		if _, isUnavailable := errors.AsType[requestStatus](err); isUnavailable {
			continue
		}
		if err != nil {
			return nil, err
		}
		storeToggle(values, toggle.stateKey, status)
	}
	return values, nil
}

func storeToggle(values state.Values, stateKey string, status toggleFields) {
	values[stateKey] = status.isOn()
	if stateKey != streamingKey {
		return
	}
	if !status.isOn() {
		delete(values, streamStartedAtKey)
	} else if values[streamStartedAtKey] == nil {
		values[streamStartedAtKey] = time.Now().UnixMilli() - status.OutputDurationMs
	}
}

// setOutputActive leaves an output that is already in the requested state unchanged. outputName is
// the word that names the output in OBS's requests.
func setOutputActive(ctx context.Context, server *connection, outputName string, isActive bool) error {
	status, err := sendRequest[toggleFields](ctx, server, "Get"+outputName+"Status", nil)
	if err != nil || status.isOn() == isActive {
		return err
	}
	return server.sendCommand(ctx, "Toggle"+outputName, nil)
}

func toggleStudioMode(ctx context.Context, server *connection) error {
	status, err := sendRequest[toggleFields](ctx, server, "GetStudioModeEnabled", nil)
	if err != nil {
		return err
	}
	return server.sendCommand(ctx, "SetStudioModeEnabled", fields{"studioModeEnabled": !status.IsStudioModeEnabled})
}
