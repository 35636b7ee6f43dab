package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"path/filepath"

	"maccontrolpad/companion/internal/companion"
	"maccontrolpad/companion/internal/linux"
	"maccontrolpad/companion/internal/protocol"
	"maccontrolpad/companion/internal/stats"
	"maccontrolpad/companion/internal/storage"
	"maccontrolpad/companion/internal/x11"
)

// runApplication needs no event loop, because X11 has no main-thread rule.
func runApplication(run func() error) {
	exitProcess(run())
}

func openDesktop(dataDirectory *storage.Directory) (desktop, error) {
	computerName, nameError := os.Hostname()
	automationDirectory, directoryError := dataDirectory.OpenSubdirectory("automations")
	obsDirectory, obsError := findOBSDirectory()
	if err := errors.Join(nameError, directoryError, obsError, requireX11Session()); err != nil {
		return desktop{}, err
	}
	display, err := x11.Open()
	if err != nil {
		return desktop{}, err
	}
	keyboard := x11.NewKeyboard(display)
	isScreenLocked := watchScreenLock(display)
	platform := companion.Platform{
		ComputerName:    computerName,
		OSVersion:       "Linux",
		PairingPrompt:   &linux.Prompt{Display: display, IsScreenLocked: isScreenLocked},
		ReadPermissions: func() map[protocol.Permission]bool { return map[protocol.Permission]bool{} },
		InputPlatform: companion.InputPlatform{
			Keyboard:             keyboard,
			Pointer:              &x11.Pointer{Display: display},
			Volume:               &linux.Volume{},
			FrontApp:             linux.Apps{Display: display},
			Apps:                 linux.Apps{Display: display},
			IsScreenLocked:       isScreenLocked,
			CanPostInput:         func() bool { return true },
			OBSSettingsDirectory: obsDirectory,
		},
		CommandPlatform: companion.CommandPlatform{
			Screen:      linux.Screen{Display: display},
			Automations: linux.Automations{Directory: automationDirectory.Path()},
		},
		WidgetPlatform: companion.WidgetPlatform{ReadStats: stats.ReadSystemSample},
	}
	disconnect := func() {
		keyboard.RestoreKeymap()
		display.Close()
	}
	return desktop{platform: platform, advertiseService: linux.AdvertiseService, disconnect: disconnect}, nil
}

// requireX11Session refuses Wayland, where XTEST reaches only some windows and reports success anyway.
func requireX11Session() error {
	if os.Getenv("XDG_SESSION_TYPE") == "wayland" {
		return errors.New("XDG_SESSION_TYPE is wayland, expected an X11 session")
	}
	return nil
}

func watchScreenLock(display *x11.Display) (isScreenLocked func() bool) {
	var session linux.SessionLock
	if err := session.Connect(context.Background()); err != nil {
		slog.Info("a locked screen is detected only by its locker's window", "error", err)
	}
	return func() bool { return session.IsLocked() || display.IsLockerVisible() }
}

// findOBSDirectory returns the settings directory of OBS's Flatpak if it exists, or else of its package.
func findOBSDirectory() (string, error) {
	flatpakDirectory := filepath.Join(os.Getenv("HOME"), ".var/app/com.obsproject.Studio/config/obs-studio")
	if _, err := os.Stat(flatpakDirectory); err == nil {
		return flatpakDirectory, nil
	}
	configDirectory, err := os.UserConfigDir()
	return filepath.Join(configDirectory, "obs-studio"), err
}
