package main

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"strings"
	"sync"

	"maccontrolpad/companion/internal/protocol"
)

type photoshopValues = map[string]int

// fakePhotoshop answers as the script does, and records each command as "photoshop", in a form such
// as "brushSize set 120" or "newLayer repeat 1".
type fakePhotoshop struct {
	events      *eventLog
	permissions *fakePermissions

	mutex  sync.Mutex
	values photoshopValues
}

func (s *standIn) addPhotoshop() {
	initialValues := photoshopValues{"brushSize": 48, "brushHardness": 65, "brushOpacity": 100, "brushFlow": 40, "layerOpacity": 72}
	fake := &fakePhotoshop{events: s.events, permissions: s.permissions, values: maps.Clone(initialValues)}
	s.platform.Photoshop = fake
	addControl(s.controls, "photoshop", fake.updateValues)
	s.controls.addButton("Photoshop", "Layer opacity 25", "photoshop", photoshopValues{"layerOpacity": 25})
	s.controls.addButton("Photoshop", "Reset values", "photoshop", initialValues)
}

func (p *fakePhotoshop) updateValues(changes photoshopValues) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	maps.Copy(p.values, changes)
	return nil
}

func (p *fakePhotoshop) IsRunning() bool {
	return true
}

func (p *fakePhotoshop) IsScriptingGranted(context.Context) bool {
	return p.permissions.readStates()[protocol.PermissionAutomation]
}

func (p *fakePhotoshop) RunScript(_ context.Context, _ string, arguments []string) (string, error) {
	if err := p.permissions.requirePermission(protocol.PermissionAutomation); err != nil {
		return "", err
	}
	var command, operation string
	var amount, minimum, maximum int
	if _, err := fmt.Sscan(strings.Join(arguments, " "), &command, &operation, &amount, &minimum, &maximum); err != nil {
		return "", err
	}
	if operation != "read" {
		p.events.record("photoshop", fmt.Sprintf("%s %s %d", command, operation, amount))
	}
	p.mutex.Lock()
	defer p.mutex.Unlock()
	switch operation {
	case "set":
		p.values[command] = amount
	case "adjust":
		p.values[command] = max(minimum, min(p.values[command]+amount, maximum))
	}
	reply, err := json.Marshal(map[string]photoshopValues{"values": p.values})
	return string(reply), err
}
