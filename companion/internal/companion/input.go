package companion

import (
	"maccontrolpad/companion/internal/action"
	"maccontrolpad/companion/internal/apps"
	"maccontrolpad/companion/internal/keyboard"
	"maccontrolpad/companion/internal/obs"
	"maccontrolpad/companion/internal/pointer"
	"maccontrolpad/companion/internal/volume"
)

// InputPlatform is the operating system's side of the deck's controls. Every field is required.
type InputPlatform struct {
	Keyboard keyboard.Driver
	Pointer  pointer.Driver
	Volume   volume.Driver
	FrontApp apps.FrontAppSource
	Apps     apps.Driver
	// IsScreenLocked and CanPostInput are called before each key press, so they must be quick.
	IsScreenLocked func() bool
	// CanPostInput reports whether the Accessibility permission is granted or not needed.
	CanPostInput func() bool
	// OBSSettingsDirectory is the path of OBS's "obs-studio" directory, which need not exist.
	OBSSettingsDirectory string
}

func (c *Companion) registerInput() error {
	launcher := apps.Launcher{Driver: c.platform.Apps, GetFrontApp: c.frontApp.FrontApp}
	c.engine.SetDesktop(action.Desktop{
		IsScreenLocked: c.platform.IsScreenLocked,
		CanPostInput:   c.platform.CanPostInput,
		FocusTarget:    launcher.FocusTarget,
	})
	c.keyboard.RegisterActions(c.engine)
	pointer.New(c.platform.Pointer).RegisterActions(c.engine)

	launcher.RegisterActions(c.engine)
	c.Hub.OnConnect(launcher.Attach)

	obsClient := obs.NewClient(c.platform.OBSSettingsDirectory, c.Hub, c.state)
	obsClient.RegisterActions(c.engine)
	c.Hub.OnConnect(obsClient.Attach)
	c.Hub.RunWhileConnected(obsClient.MaintainConnection)

	mixer := volume.NewMixer(c.platform.Volume, c.state)
	mixer.RegisterActions(c.engine)
	c.Hub.RunWhileConnected(mixer.PollStatus)
	return nil
}
