package companion

func (c *Companion) registerMacros() error {
	return nil
}
