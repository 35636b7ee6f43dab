package companion

import (
	"maccontrolpad/companion/internal/calendar"
	"maccontrolpad/companion/internal/link"
	"maccontrolpad/companion/internal/rates"
	"maccontrolpad/companion/internal/stats"
)

// WidgetPlatform is the operating system's side of widgets. Both fields are optional.
type WidgetPlatform struct {
	Calendar  calendar.Source
	ReadStats stats.Sampler
}

func (c *Companion) registerWidgets() error {
	c.Hub.OnConnect(rates.NewService(c.dataDirectory).Attach)
	if source := c.platform.Calendar; source != nil {
		c.Hub.OnConnect(func(session *link.Session) { calendar.HandleQueries(session, source) })
	}
	if c.platform.ReadStats != nil {
		stats.PublishWhileConnected(c.Hub, c.platform.ReadStats)
	}
	return nil
}
