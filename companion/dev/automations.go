package main

import (
	"context"

	"maccontrolpad/companion/internal/automation"
)

var savedAutomations = []automation.Automation{
	{ID: "5B0C1E52-7A41-4D0B-9C55-0E6F1A2B3C01", Name: "Start Focus"},
	{ID: "5B0C1E52-7A41-4D0B-9C55-0E6F1A2B3C02", Name: "Resize for Web"},
	{ID: "5B0C1E52-7A41-4D0B-9C55-0E6F1A2B3C03", Name: "Studio Lights On"},
	{ID: "5B0C1E52-7A41-4D0B-9C55-0E6F1A2B3C04", Name: "Make PDF"},
	{ID: "5B0C1E52-7A41-4D0B-9C55-0E6F1A2B3C05", Name: "Tile Last Two Windows"},
}

// fakeAutomations records the name of each automation that runs as "automation".
type fakeAutomations struct {
	events *eventLog
}

func (f *fakeAutomations) ListAutomations(context.Context) ([]automation.Automation, error) {
	return savedAutomations, nil
}

func (f *fakeAutomations) RunAutomation(_ context.Context, id string) error {
	for _, saved := range savedAutomations {
		if saved.ID == id {
			f.events.record("automation", saved.Name)
		}
	}
	return nil
}
