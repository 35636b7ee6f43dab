package companion

import (
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/keyboard"
)

// InputPlatform is the operating system's side of the deck's controls.
type InputPlatform struct {
	Keyboard keyboard.Driver
	FrontApp apps.FrontAppSource
}

func (c *Companion) registerInput() error {
	c.keyboard.RegisterActions(c.engine)
	return nil
}
