package companion

// WidgetPlatform is the operating system's side of widgets.
type WidgetPlatform struct{}

func (c *Companion) registerWidgets() error {
	return nil
}
