package main

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"
	"time"

	"maccontrolpad/companion/internal/obstest"
)

var obsModes = []obstest.Mode{obstest.ModeRunning, obstest.ModeStopped, obstest.ModeWrongPassword}

type obsRequest struct {
	Type string         `json:"request"`
	Data map[string]any `json:"data,omitempty"`
}

type sceneRename struct {
	From string `json:"from"`
	To   string `json:"to"`
}

// addOBS starts a fake OBS that records each request that is not a read as "obs".
func (s *standIn) addOBS() error {
	s.platform.OBSSettingsDirectory = filepath.Join(s.dataDirectory.Path(), "obs-studio")
	server, err := obstest.Start(s.platform.OBSSettingsDirectory, func(requestType string, data map[string]any) {
		s.events.record("obs", obsRequest{Type: requestType, Data: data})
	})
	if err != nil {
		return err
	}
	context.AfterFunc(s.ctx, server.Close)
	s.addOBSControls(server)
	s.addOBSButtons()
	return nil
}

func (s *standIn) addOBSControls(server *obstest.Server) {
	addControl(s.controls, "obs-scene", server.SetLiveScene)
	addControl(s.controls, "obs-scenes", server.SetScenes)
	addControl(s.controls, "obs-rename", func(rename sceneRename) error { return server.RenameScene(rename.From, rename.To) })
	addControl(s.controls, "obs-delay", func(delayMs int) error {
		server.SetConfirmationDelay(time.Duration(delayMs) * time.Millisecond)
		return nil
	})
	addControl(s.controls, "obs-mode", func(mode obstest.Mode) error {
		if !slices.Contains(obsModes, mode) {
			return fmt.Errorf("mode must be one of %v, received %q", obsModes, mode)
		}
		server.SetMode(mode)
		return nil
	})
	addControl(s.controls, "obs-request", func(request obsRequest) error {
		if isSuccess := server.PerformRequest(request.Type, request.Data); !isSuccess {
			return fmt.Errorf("OBS refused request %q", request.Type)
		}
		return nil
	})
}

func (s *standIn) addOBSButtons() {
	for _, name := range []string{"Camera", "Screen", "Starting", "Be right back"} {
		s.controls.addButton("Live scene", name, "obs-scene", name)
	}
	for _, mode := range obsModes {
		s.controls.addButton("OBS", string(mode), "obs-mode", mode)
	}
	s.controls.addButton("OBS", "Toggle stream", "obs-request", obsRequest{Type: "ToggleStream"})
	s.controls.addButton("OBS", "Rename Screen to Slides", "obs-rename", sceneRename{From: "Screen", To: "Slides"})
	s.controls.addButton("OBS", "Confirm after 2 s", "obs-delay", 2000)
	s.controls.addButton("OBS", "Confirm at once", "obs-delay", 0)
}
