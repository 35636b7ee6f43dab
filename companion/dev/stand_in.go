package main

import (
	"context"
	"encoding/json"
	"net"

	"maccontrolpad/companion/internal/companion"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/storage"
)

// standIn collects the fakes. Each add method fills its part of platform and adds its controls.
type standIn struct {
	// ctx ends when the stand-in stops.
	ctx           context.Context
	dataDirectory *storage.Directory
	platform      companion.Platform
	controls      *controlServer
	events        *eventLog
	permissions   *fakePermissions
}

func newStandIn(ctx context.Context, computerName string, dataDirectory *storage.Directory) (*standIn, error) {
	s := &standIn{
		ctx:           ctx,
		dataDirectory: dataDirectory,
		platform:      companion.Platform{ComputerName: computerName, OSVersion: "macOS 26.1"},
		controls:      newControlServer(),
	}
	s.addEventLog()
	s.addPairingPrompt()
	s.addPermissions()
	if err := s.addInputFakes(); err != nil {
		return nil, err
	}
	s.addCommandFakes()
	s.addWidgetFakes()
	s.addPluginFakes()
	return s, nil
}

// createCompanion builds the real companion on the fakes, and records the messages of its decks.
func (s *standIn) createCompanion(linkAddress *net.TCPAddr) (*companion.Companion, error) {
	program, err := companion.New(s.dataDirectory, s.platform)
	if err != nil {
		return nil, err
	}
	program.Hub.OnConnect(func(session *link.Session) {
		session.Observe(func(message link.Message) {
			if message.Type != "ping" {
				s.events.record("message", json.RawMessage(message.Encoded))
			}
		})
	})
	addControl(s.controls, "unlock-pairing", func(struct{}) error { return program.Registry.UnlockPairing() })
	s.controls.addButton("Pairing", "Re-enable pairing", "unlock-pairing", struct{}{})

	// A browser has no mDNS, so the preview's discovery reads the advertisement from here.
	s.controls.addReading("advertisement", func() any {
		return map[string]any{
			"id":        program.Registry.ComputerID(),
			"name":      s.platform.ComputerName,
			"osVersion": s.platform.OSVersion,
			"version":   protocol.Version,
			"hosts":     []string{linkAddress.IP.String()},
			"port":      linkAddress.Port,
		}
	})
	return program, nil
}
