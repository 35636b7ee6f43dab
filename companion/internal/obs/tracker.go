package obs

import (
	"context"
	"encoding/json"
	"errors"
	"maps"
	"slices"

	"maccontrolpad/companion/internal/state"
)

type eventFields struct {
	sceneList
	inputFields
	toggleFields
	SceneName    string `json:"sceneName"`
	OldSceneName string `json:"oldSceneName"`
}

// tracker mirrors the state of one connection from OBS's own reports, never from a deck's actions.
type tracker struct {
	server    *connection
	state     *state.Store
	publisher *scenePublisher

	liveScene    string
	sceneNames   []string
	toggleValues state.Values
	inputs       []audioInput
}

// followEvents publishes the state after each event, until the connection or a request fails.
func (t *tracker) followEvents() error {
	if err := t.readAllState(); err != nil {
		return err
	}
	for {
		t.publishState()
		select {
		case <-t.server.ctx.Done():
			return context.Cause(t.server.ctx)
		case incoming := <-t.server.events:
			if err := t.applyEvent(incoming); err != nil && !errors.Is(err, errCollectionChanging) {
				return err
			}
		}
	}
}

func (t *tracker) readAllState() error {
	if err := t.readScenes(); err != nil {
		return err
	}
	toggleValues, err := readToggles(t.server.ctx, t.server)
	if err != nil {
		return err
	}
	t.toggleValues = toggleValues
	return t.readInputs()
}

func (t *tracker) readScenes() error {
	list, err := readSceneList(t.server.ctx, t.server)
	t.liveScene, t.sceneNames = list.LiveScene, list.listNames()
	return err
}

func (t *tracker) readInputs() (err error) {
	t.inputs, err = readAudioInputs(t.server.ctx, t.server)
	return err
}

func (t *tracker) applyEvent(incoming event) error {
	var data eventFields
	if incoming.Data != nil {
		if err := json.Unmarshal(incoming.Data, &data); err != nil {
			return err
		}
	}
	switch incoming.Type {
	case "CurrentSceneCollectionChanged", "CurrentProfileChanged":
		return t.readAllState()
	case "SceneCreated":
		return t.readScenes()
	case "InputCreated", "InputNameChanged":
		return t.readInputs()
	default:
		t.applySceneEvent(incoming.Type, data)
		t.applyInputEvent(incoming.Type, data.inputFields)
		t.applyToggleEvent(incoming.Type, data.toggleFields)
		return nil
	}
}

// applySceneEvent sends no request, because OBS removes every scene while it exits.
func (t *tracker) applySceneEvent(eventType string, data eventFields) {
	switch eventType {
	case "CurrentProgramSceneChanged":
		t.liveScene = data.SceneName
	case "SceneListChanged":
		t.sceneNames = data.listNames()
	case "SceneRemoved":
		t.sceneNames = slices.DeleteFunc(t.sceneNames, func(name string) bool { return name == data.SceneName })
	case "SceneNameChanged":
		if index := slices.Index(t.sceneNames, data.OldSceneName); index >= 0 {
			t.sceneNames[index] = data.SceneName
		}
		if t.liveScene == data.OldSceneName {
			t.liveScene = data.SceneName
		}
		t.publisher.publishRename(data.OldSceneName, data.SceneName)
	}
}

func (t *tracker) applyInputEvent(eventType string, data inputFields) {
	for index, input := range slices.Backward(t.inputs) {
		if input.Name != data.Name {
			continue
		}
		switch eventType {
		case "InputMuteStateChanged":
			t.inputs[index].isMuted = data.IsMuted
		case "InputVolumeChanged":
			t.inputs[index].multiplier = data.Multiplier
		case "InputRemoved":
			t.inputs = slices.Delete(t.inputs, index, index+1)
		}
	}
}

func (t *tracker) applyToggleEvent(eventType string, data toggleFields) {
	for _, toggle := range toggles {
		if toggle.eventType == eventType {
			storeToggle(t.toggleValues, toggle.stateKey, data)
		}
	}
}

func (t *tracker) publishState() {
	t.publisher.publishScenes(t.liveScene, t.sceneNames)
	values := maps.Clone(t.toggleValues)
	for _, input := range t.inputs {
		values["obs.muted."+input.Input] = input.isMuted
		values["obs.volume."+input.Input] = convertMultiplierToPosition(input.multiplier)
	}
	t.state.Replace(statePrefix, values)
}
