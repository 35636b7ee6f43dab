package companion

func (c *Companion) registerSync() error {
	return nil
}
