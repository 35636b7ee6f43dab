package companion

import "maccontrolpad/companion/internal/macro"

func (c *Companion) registerMacros() error {
	runner := &macro.Runner{Engine: c.engine, Keyboard: c.keyboard, ReadFrontApp: c.frontApp.FrontApp}
	runner.RegisterActions()
	return nil
}
