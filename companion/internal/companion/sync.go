package companion

import (
	"maccontrolpad/companion/internal/backup"
	"maccontrolpad/companion/internal/themesync"
)

func (c *Companion) registerSync() error {
	themesync.Register(c.Hub, c.dataDirectory)
	backup.Register(c.Hub, c.dataDirectory)
	return nil
}
