package obstest

import (
	"slices"
	"strings"

	"github.com/gorilla/websocket"
)

const (
	statusSuccess          = 100
	statusUnknownRequest   = 204
	statusNotReady         = 207
	statusOutputNotRunning = 501
	statusStudioModeOff    = 506
	statusNotFound         = 600
	statusInvalidState     = 604
)

// eventTypeByOutput is keyed by the word that names an output in its requests.
var eventTypeByOutput = map[string]string{
	"Stream":       "StreamStateChanged",
	"Record":       "RecordStateChanged",
	"VirtualCam":   "VirtualcamStateChanged",
	"ReplayBuffer": "ReplayBufferStateChanged",
}

type request struct {
	Type string `json:"requestType"`
	ID   string `json:"requestId"`
	Data fields `json:"requestData"`
}

func (s *Server) answerRequest(socket *websocket.Conn, incoming request) {
	if !strings.HasPrefix(incoming.Type, "Get") {
		s.onCommand(incoming.Type, incoming.Data)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	data, code := s.performRequest(incoming)
	status := fields{"result": code == statusSuccess, "code": code}
	writeFrame(socket, opcodeResponse, fields{"requestId": incoming.ID, "requestStatus": status, "responseData": data})
}

// PerformRequest applies a request as if another client had sent it.
func (s *Server) PerformRequest(requestType string, data map[string]any) (isSuccess bool) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	_, code := s.performRequest(request{Type: requestType, Data: data})
	return code == statusSuccess
}

func (s *Server) performRequest(incoming request) (data fields, code int) {
	if s.mode == ModeStarting {
		return nil, statusNotReady
	}
	if name, hasScene := incoming.Data["sceneName"].(string); hasScene {
		return nil, s.performSceneRequest(incoming.Type, name)
	}
	if name, hasInput := incoming.Data["inputName"].(string); hasInput {
		return s.performInputRequest(incoming, name)
	}
	switch incoming.Type {
	case "GetSceneList":
		return s.describeScenes(), statusSuccess
	case "GetSpecialInputs":
		return fields{"mic1": "Mic/Aux", "mic2": nil, "desktop1": "Desktop Audio"}, statusSuccess
	case "GetInputList":
		var inputs []fields
		for _, listed := range s.inputs {
			inputs = append(inputs, fields{"inputName": listed.name})
		}
		return fields{"inputs": inputs}, statusSuccess
	case "GetStudioModeEnabled", "SetStudioModeEnabled", "TriggerStudioModeTransition":
		return s.performStudioModeRequest(incoming)
	default:
		return s.performOutputRequest(incoming.Type)
	}
}

func (s *Server) describeScenes() fields {
	var scenes []fields
	for _, name := range slices.Backward(s.sceneNames) {
		scenes = append(scenes, fields{"sceneName": name, "sceneIndex": len(scenes)})
	}
	data := fields{"scenes": scenes, "currentProgramSceneName": s.liveScene, "currentPreviewSceneName": nil}
	if s.previewScene != "" {
		data["currentPreviewSceneName"] = s.previewScene
	}
	return data
}

func (s *Server) performSceneRequest(requestType, name string) (code int) {
	switch {
	case !slices.Contains(s.sceneNames, name):
		return statusNotFound
	case requestType == "SetCurrentProgramScene":
		s.startTransition(name)
	case requestType != "SetCurrentPreviewScene":
		return statusUnknownRequest
	case s.previewScene == "":
		return statusStudioModeOff
	default:
		s.previewScene = name
	}
	return statusSuccess
}

func (s *Server) performInputRequest(incoming request, name string) (data fields, code int) {
	index := slices.IndexFunc(s.inputs, func(candidate *input) bool { return candidate.name == name })
	if index < 0 {
		return nil, statusNotFound
	}
	found := s.inputs[index]
	if !found.hasAudio {
		return nil, statusInvalidState
	}
	switch incoming.Type {
	case "GetInputMute":
		return fields{"inputMuted": found.isMuted}, statusSuccess
	case "GetInputVolume":
		return fields{"inputVolumeMul": found.multiplier}, statusSuccess
	case "ToggleInputMute":
		found.isMuted = !found.isMuted
		s.broadcastEvent("InputMuteStateChanged", fields{"inputName": name, "inputMuted": found.isMuted})
	case "SetInputVolume":
		found.multiplier, _ = incoming.Data["inputVolumeMul"].(float64)
		s.broadcastEvent("InputVolumeChanged", fields{"inputName": name, "inputVolumeMul": found.multiplier})
	default:
		return nil, statusUnknownRequest
	}
	return nil, statusSuccess
}

func (s *Server) performStudioModeRequest(incoming request) (data fields, code int) {
	switch {
	case incoming.Type == "GetStudioModeEnabled":
		return fields{"studioModeEnabled": s.previewScene != ""}, statusSuccess
	case incoming.Type == "SetStudioModeEnabled":
		s.previewScene = ""
		if incoming.Data["studioModeEnabled"] == true {
			s.previewScene = s.liveScene
		}
		s.broadcastEvent("StudioModeStateChanged", incoming.Data)
	case s.previewScene == "":
		return nil, statusStudioModeOff
	default:
		s.startTransition(s.previewScene)
	}
	return nil, statusSuccess
}

func (s *Server) performOutputRequest(requestType string) (data fields, code int) {
	for output, eventType := range eventTypeByOutput {
		switch requestType {
		case "Get" + output + "Status":
			return fields{"outputActive": s.isOutputActive[output]}, statusSuccess
		case "Toggle" + output:
			s.isOutputActive[output] = !s.isOutputActive[output]
			s.broadcastEvent(eventType, fields{"outputActive": s.isOutputActive[output]})
			return nil, statusSuccess
		}
	}
	if requestType != "SaveReplayBuffer" {
		return nil, statusUnknownRequest
	}
	if !s.isOutputActive["ReplayBuffer"] {
		return nil, statusOutputNotRunning
	}
	return nil, statusSuccess
}
