package companion

// CommandPlatform is the operating system's side of commands.
type CommandPlatform struct{}

func (c *Companion) registerCommands() error {
	return nil
}
