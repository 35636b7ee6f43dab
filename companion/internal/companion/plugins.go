package companion

// PluginPlatform is the operating system's side of plugins.
type PluginPlatform struct{}

func (c *Companion) registerPlugins() error {
	return nil
}
