package obstest

import (
	"fmt"
	"slices"
	"time"
)

type input struct {
	name       string
	hasAudio   bool
	isMuted    bool
	multiplier float64
}

// studio is the state of the fake OBS. previewScene is empty outside studio mode.
type studio struct {
	sceneNames        []string
	liveScene         string
	previewScene      string
	confirmationDelay time.Duration
	inputs            []*input
	isOutputActive    map[string]bool
}

func newStudio() studio {
	return studio{
		sceneNames: []string{"Camera", "Screen", "Starting", "Be right back"},
		liveScene:  "Camera",
		inputs: []*input{
			{name: "Mic/Aux", hasAudio: true, multiplier: 0.5},
			{name: "Desktop Audio", hasAudio: true, multiplier: 0.2},
			{name: "Music", hasAudio: true, multiplier: 0.05},
			{name: "Logo"},
		},
		isOutputActive: map[string]bool{},
	}
}

// SetConfirmationDelay sets how long after its response a scene change takes effect, as a transition does.
func (s *Server) SetConfirmationDelay(delay time.Duration) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.confirmationDelay = delay
}

// SetLiveScene changes the scene at once, as the user does in OBS's window.
func (s *Server) SetLiveScene(name string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !slices.Contains(s.sceneNames, name) {
		return fmt.Errorf("scene must be one of %q, received %q", s.sceneNames, name)
	}
	s.confirmScene(name)
	return nil
}

// SetScenes loads a scene collection with the given scenes, the first of which is live.
func (s *Server) SetScenes(names []string) error {
	if len(names) == 0 {
		return fmt.Errorf("names must have at least one scene, received %q", names)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.sceneNames, s.liveScene = slices.Clone(names), names[0]
	s.broadcastEvent("CurrentSceneCollectionChanged", fields{"sceneCollectionName": "Untitled"})
	return nil
}

// RenameScene renames a scene, as the user does in OBS's window.
func (s *Server) RenameScene(oldName, newName string) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	index := slices.Index(s.sceneNames, oldName)
	if index < 0 {
		return fmt.Errorf("oldName must be one of %q, received %q", s.sceneNames, oldName)
	}
	for _, name := range []*string{&s.sceneNames[index], &s.liveScene, &s.previewScene} {
		if *name == oldName {
			*name = newName
		}
	}
	s.broadcastEvent("SceneNameChanged", fields{"oldSceneName": oldName, "sceneName": newName})
	return nil
}

func (s *Server) startTransition(name string) {
	if s.confirmationDelay == 0 {
		s.confirmScene(name)
		return
	}
	time.AfterFunc(s.confirmationDelay, func() { s.SetLiveScene(name) })
}

// confirmScene sends no event for the scene that is already live, as OBS sends none.
func (s *Server) confirmScene(name string) {
	if name != s.liveScene {
		s.liveScene = name
		s.broadcastEvent("CurrentProgramSceneChanged", fields{"sceneName": name})
	}
}
