package appcommand

import (
	"context"
	"log/slog"
	"slices"
	"time"

	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/protocol"
)

const photoshopPollInterval = 2 * time.Second

type boundControl struct {
	Action protocol.Action `json:"action"`
}

type bindMessage struct {
	Controls []boundControl `json:"controls"`
}

// Attach tracks whether session has a control that displays a Photoshop value.
func (p *Photoshop) Attach(session *link.Session) {
	isBound := false
	unbindSession := func() {
		if isBound {
			p.boundSessionCount.Add(-1)
		}
	}
	session.Observe(func(message link.Message) {
		if message.Type != "bind" {
			return
		}
		displaysValue := bindsPhotoshopValue(message)
		if displaysValue {
			p.boundSessionCount.Add(1)
		}
		unbindSession()
		isBound = displaysValue
		requestPoll(p.pollSignals)
	})
	session.OnClose(unbindSession)
}

func bindsPhotoshopValue(message link.Message) bool {
	bind, err := protocol.Decode[bindMessage](message.Encoded)
	return err == nil && slices.ContainsFunc(bind.Controls, func(control boundControl) bool {
		request, err := protocol.Decode[payload](control.Action.Payload)
		return err == nil && control.Action.Kind == actionKind && takesValues(request)
	})
}

// PollValues follows the changes that the user makes in Photoshop until ctx ends.
func (p *Photoshop) PollValues(ctx context.Context) {
	pollUntilDone(ctx, photoshopPollInterval, p.pollSignals, p.refreshValues)
	p.clearValues()
}

func (p *Photoshop) refreshValues(ctx context.Context) {
	if p.boundSessionCount.Load() == 0 || !p.driver.IsRunning() || !p.driver.IsScriptingGranted(ctx) {
		p.clearValues()
		return
	}
	if p.isCurrent.Load() && !p.isInFront() {
		return
	}
	if err := p.callScript(ctx, scriptCall{command: "none", operation: "read"}); err != nil {
		slog.Debug("Photoshop values not read", "error", err)
	}
}

func (p *Photoshop) clearValues() {
	p.isCurrent.Store(false)
	p.publishValues(photoshopKeyPrefix, nil)
}
