package obs

import (
	"context"
	"errors"
	"slices"
	"strings"

	"maccontrolpad/companion/internal/protocol"
)

const namedInputPrefix = "input:"

// specialInputs maps the "input" values that need no name to the fields of GetSpecialInputs.
var specialInputs = []struct{ input, field, defaultName string }{
	{"mic", "mic1", "Mic/Aux"},
	{"desktop", "desktop1", "Desktop Audio"},
}

// audioInput is an entry of the "audioInputs" query. Input is its value in payloads and state keys.
type audioInput struct {
	Input string `json:"input"`
	Name  string `json:"name"`

	isMuted    bool
	multiplier float64
}

// inputFields holds the fields of the responses and events that concern an input.
type inputFields struct {
	Name       string  `json:"inputName"`
	IsMuted    bool    `json:"inputMuted"`
	Multiplier float64 `json:"inputVolumeMul"`
}

// readAudioInputs returns "mic" and "desktop" if they exist, then every input with audio by its name.
func readAudioInputs(ctx context.Context, server *connection) ([]audioInput, error) {
	names, err := readInputNames(ctx, server)
	if err != nil {
		return nil, err
	}
	specialNames, err := sendRequest[map[string]string](ctx, server, "GetSpecialInputs", nil)
	if err != nil {
		return nil, err
	}
	inputs := []audioInput{}
	for _, name := range names {
		input, err := readAudioInput(ctx, server, name)
		if _, hasNoAudio := errors.AsType[requestStatus](err); hasNoAudio {
			continue
		}
		if err != nil {
			return nil, err
		}
		inputs = append(inputs, input)
	}
	for _, special := range slices.Backward(specialInputs) {
		if index := slices.IndexFunc(inputs, func(input audioInput) bool { return input.Name == specialNames[special.field] }); index >= 0 {
			inputs = slices.Insert(inputs, 0, inputs[index])
			inputs[0].Input = special.input
		}
	}
	return inputs, nil
}

// listDistinctInputs returns each input once, as "mic" or "desktop" where that applies.
func listDistinctInputs(ctx context.Context, server *connection) ([]audioInput, error) {
	inputs, err := readAudioInputs(ctx, server)
	isListed := map[string]bool{}
	return slices.DeleteFunc(inputs, func(input audioInput) bool {
		isRepeated := isListed[input.Name]
		isListed[input.Name] = true
		return isRepeated
	}), err
}

func readInputNames(ctx context.Context, server *connection) (names []string, err error) {
	list, err := sendRequest[struct {
		Inputs []inputFields `json:"inputs"`
	}](ctx, server, "GetInputList", nil)
	for _, input := range list.Inputs {
		names = append(names, input.Name)
	}
	return names, err
}

func readAudioInput(ctx context.Context, server *connection, name string) (audioInput, error) {
	mute, err := sendRequest[inputFields](ctx, server, "GetInputMute", fields{"inputName": name})
	if err != nil {
		return audioInput{}, err
	}
	volume, err := sendRequest[inputFields](ctx, server, "GetInputVolume", fields{"inputName": name})
	return audioInput{Input: namedInputPrefix + name, Name: name, isMuted: mute.IsMuted, multiplier: volume.Multiplier}, err
}

// resolveInput returns OBS's name for the "input" value of a payload.
func resolveInput(ctx context.Context, server *connection, input string) (string, error) {
	if typedName, isNamed := strings.CutPrefix(input, namedInputPrefix); isNamed && typedName != "" {
		names, err := readInputNames(ctx, server)
		return resolveName(names, typedName), err
	}
	for _, special := range specialInputs {
		if special.input != input {
			continue
		}
		names, err := sendRequest[map[string]string](ctx, server, "GetSpecialInputs", nil)
		if err == nil && names[special.field] == "" {
			err = protocol.Errorf(protocol.CodeNotFound, "%s", special.defaultName)
		}
		return names[special.field], err
	}
	return "", protocol.Errorf(protocol.CodeInvalid, "input must be mic, desktop or input:<name>, received %q", input)
}

func toggleMute(ctx context.Context, server *connection, input string) error {
	name, err := resolveInput(ctx, server, input)
	if err != nil {
		return err
	}
	return nameMissingResource(server.sendCommand(ctx, "ToggleInputMute", fields{"inputName": name}), name)
}

// moveFader sets the fader of input to the result of calculatePosition for its current position.
func moveFader(ctx context.Context, server *connection, input string, calculatePosition func(current float64) float64) error {
	name, err := resolveInput(ctx, server, input)
	if err != nil {
		return err
	}
	current, err := sendRequest[inputFields](ctx, server, "GetInputVolume", fields{"inputName": name})
	if err != nil {
		return nameMissingResource(err, name)
	}
	multiplier := convertPositionToMultiplier(calculatePosition(convertMultiplierToPosition(current.Multiplier)))
	return server.sendCommand(ctx, "SetInputVolume", fields{"inputName": name, "inputVolumeMul": multiplier})
}
