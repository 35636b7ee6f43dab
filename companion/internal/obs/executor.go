package obs

import (
	"context"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

const positionPerDelta = 2

type scenePayload struct {
	Scene   string `json:"scene"`
	Command string `json:"command"`
	Input   string `json:"input"`
}

// requestTypeByCommand lists the commands that are one request without data.
var requestTypeByCommand = map[string]string{
	"toggleStream":        "ToggleStream",
	"toggleRecord":        "ToggleRecord",
	"toggleVirtualCamera": "ToggleVirtualCam",
	"toggleReplayBuffer":  "ToggleReplayBuffer",
	"saveReplay":          "SaveReplayBuffer",
	"transition":          "TriggerStudioModeTransition",
}

// RegisterActions adds the "scene" action kind to engine.
func (c *Client) RegisterActions(engine *action.Engine) {
	action.Register(engine, "scene", action.Executor[scenePayload]{
		IsOrdered: true,
		Run:       c.runCommand,
		Adjust: func(ctx context.Context, payload scenePayload, delta int) error {
			return c.changeVolume(ctx, payload, func(current float64) float64 { return current + float64(delta*positionPerDelta) })
		},
		SetValue: func(ctx context.Context, payload scenePayload, value float64) error {
			if value < 0 || value > maxFaderPosition {
				return protocol.Errorf(protocol.CodeInvalid, "value must be between 0 and %d, received %g", maxFaderPosition, value)
			}
			return c.changeVolume(ctx, payload, func(float64) float64 { return value })
		},
	})
}

func (c *Client) runCommand(ctx context.Context, payload scenePayload) error {
	server, err := c.ensureConnection(ctx)
	if err != nil {
		return err
	}
	if payload.Scene != "" {
		return selectNamedScene(ctx, server, payload.Scene)
	}
	if requestType, exists := requestTypeByCommand[payload.Command]; exists {
		return server.sendCommand(ctx, requestType, nil)
	}
	switch payload.Command {
	case "startStream", "stopStream":
		return setOutputActive(ctx, server, "Stream", payload.Command == "startStream")
	case "startRecord", "stopRecord":
		return setOutputActive(ctx, server, "Record", payload.Command == "startRecord")
	case "previousScene":
		return selectAdjacentScene(ctx, server, -1)
	case "nextScene":
		return selectAdjacentScene(ctx, server, 1)
	case "toggleStudioMode":
		return toggleStudioMode(ctx, server)
	case "toggleMute":
		return toggleMute(ctx, server, payload.Input)
	default:
		return protocol.Errorf(protocol.CodeInvalid, "unknown scene command %q", payload.Command)
	}
}

func (c *Client) changeVolume(ctx context.Context, payload scenePayload, calculatePosition func(current float64) float64) error {
	if payload.Command != "volume" {
		return protocol.Errorf(protocol.CodeInvalid, "command must be volume, received %q", payload.Command)
	}
	server, err := c.ensureConnection(ctx)
	if err != nil {
		return err
	}
	return moveFader(ctx, server, payload.Input, calculatePosition)
}
