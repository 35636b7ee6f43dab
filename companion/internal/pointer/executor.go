package pointer

import (
	"cmp"
	"context"

	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/protocol"
)

const (
	defaultLineCount = 3
	maxLineCount     = 1000
)

type pointerPayload struct {
	Command string `json:"command"`
	Button  Button `json:"button"`
}

type scrollPayload struct {
	Direction string `json:"direction"`
	Amount    int    `json:"amount"`
	Axis      string `json:"axis"`
}

type unitVector struct{ x, y int }

var (
	directionVectors = map[string]unitVector{"left": {x: -1}, "right": {x: 1}, "up": {y: -1}, "down": {y: 1}}
	knobAxisVectors  = map[string]unitVector{"horizontal": {x: 1}, "vertical": {y: 1}, "both": {y: 1}}
	padAxisVectors   = map[string]unitVector{"horizontal": {x: 1}, "vertical": {y: 1}, "both": {x: 1, y: 1}}
)

// RegisterActions adds the "pointer" and "scroll" action kinds to engine.
func (p *Pointer) RegisterActions(engine *action.Engine) {
	action.Register(engine, "pointer", action.Executor[pointerPayload]{
		Class: action.ClassInput,
		Run:   p.runClick,
		Hold:  p.holdClick,
		Move:  p.moveByPad,
	})
	action.Register(engine, "scroll", action.Executor[scrollPayload]{
		Class:  action.ClassInput,
		Run:    p.scrollByKey,
		Adjust: p.scrollByKnob,
		Move:   p.scrollByPad,
	})
}

func (p *Pointer) runClick(ctx context.Context, payload pointerPayload) error {
	release, err := p.holdClick(ctx, payload)
	if err != nil {
		return err
	}
	return release()
}

func (p *Pointer) holdClick(_ context.Context, payload pointerPayload) (action.Release, error) {
	if payload.Command != "click" {
		return nil, newFieldError("command", "click", payload.Command)
	}
	if payload.Button != ButtonLeft && payload.Button != ButtonRight {
		return nil, newFieldError("button", "left or right", string(payload.Button))
	}
	return p.HoldButton(payload.Button)
}

func (p *Pointer) moveByPad(_ context.Context, payload pointerPayload, deltaX, deltaY float64) error {
	if payload.Command != "move" {
		return newFieldError("command", "move", payload.Command)
	}
	return p.Move(deltaX, deltaY)
}

func (p *Pointer) scrollByKey(_ context.Context, payload scrollPayload) error {
	direction, exists := directionVectors[payload.Direction]
	if !exists {
		return newFieldError("direction", "left, right, up or down", payload.Direction)
	}
	lineCount := cmp.Or(payload.Amount, defaultLineCount)
	if lineCount < 1 || lineCount > maxLineCount {
		return protocol.Errorf(protocol.CodeInvalid, "amount must be between 1 and %d, received %d", maxLineCount, lineCount)
	}
	return p.ScrollLines(direction.x*lineCount, direction.y*lineCount)
}

func (p *Pointer) scrollByKnob(_ context.Context, payload scrollPayload, delta int) error {
	axis, err := findAxis(knobAxisVectors, payload.Axis)
	if err != nil {
		return err
	}
	return p.ScrollLines(axis.x*delta, axis.y*delta)
}

func (p *Pointer) scrollByPad(_ context.Context, payload scrollPayload, deltaX, deltaY float64) error {
	axis, err := findAxis(padAxisVectors, payload.Axis)
	if err != nil {
		return err
	}
	return p.ScrollPoints(float64(axis.x)*deltaX, float64(axis.y)*deltaY)
}

func findAxis(vectors map[string]unitVector, name string) (unitVector, error) {
	axis, exists := vectors[name]
	if !exists {
		return axis, newFieldError("axis", "vertical, horizontal or both", name)
	}
	return axis, nil
}

func newFieldError(field, expected, actual string) error {
	return protocol.Errorf(protocol.CodeInvalid, "%s must be %s, received %q", field, expected, actual)
}
