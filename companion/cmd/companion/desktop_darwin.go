package main

import (
	"context"
	"errors"
	"net"
	"os"
	"path/filepath"
	"runtime"

	"maccontrolpad/companion/internal/companion"
	"maccontrolpad/companion/internal/macos"
	"maccontrolpad/companion/internal/stats"
	"maccontrolpad/companion/internal/statusmenu"
	"maccontrolpad/companion/internal/storage"
)

// AppKit must run on the process's first thread, which only init is guaranteed to be on.
func init() {
	runtime.LockOSThread()
}

func runApplication(run func() error) {
	macos.RunApplication(run, exitProcess)
}

func openDesktop(*storage.Directory) (desktop, error) {
	computerName, nameError := macos.ReadComputerName()
	osVersion, versionError := macos.ReadOSVersion()
	configDirectory, directoryError := os.UserConfigDir()
	launchAgent, agentError := createLaunchAgent()
	if err := errors.Join(nameError, versionError, directoryError, agentError); err != nil {
		return desktop{}, err
	}
	prompt, pointer := &macos.PairingPrompt{}, macos.NewPointer()
	platform := companion.Platform{
		ComputerName:    computerName,
		OSVersion:       osVersion,
		PairingPrompt:   prompt,
		ReadPermissions: macos.ReadPermissions,
		InputPlatform: companion.InputPlatform{
			Keyboard:             macos.NewKeyboard(),
			Pointer:              pointer,
			Volume:               macos.Volume{},
			FrontApp:             macos.Apps{},
			Apps:                 macos.Apps{},
			IsScreenLocked:       macos.IsScreenLocked,
			CanPostInput:         macos.CanPostInput,
			OBSSettingsDirectory: filepath.Join(configDirectory, "obs-studio"),
		},
		CommandPlatform: companion.CommandPlatform{
			Accessibility: macos.Accessibility{},
			Photoshop:     macos.Photoshop{},
			Screen:        macos.Screen{Pointer: pointer},
			Automations:   macos.Shortcuts{},
		},
		WidgetPlatform: companion.WidgetPlatform{Calendar: macos.Calendar{}, ReadStats: stats.ReadSystemSample},
	}
	runStatusItem := func(ctx context.Context, program *companion.Companion, address *net.TCPAddr, quit func()) error {
		return macos.ShowStatusItem(ctx, statusmenu.Menu{
			Registry:               program.Registry,
			Hub:                    program.Hub,
			ListenAddress:          address,
			LoginItem:              launchAgent,
			GetPairingCode:         prompt.GetCode,
			ReadPermissions:        macos.ReadPermissions,
			OpenPermissionSettings: macos.OpenPermissionSettings,
			Quit:                   quit,
		})
	}
	return desktop{platform: platform, advertiseService: macos.AdvertiseService, runStatusItem: runStatusItem}, nil
}

// createLaunchAgent returns an agent that starts the companion as it was started this time.
func createLaunchAgent() (macos.LaunchAgent, error) {
	homeDirectory, homeError := os.UserHomeDir()
	executablePath, executableError := os.Executable()
	workingDirectory, workingError := os.Getwd()
	return macos.LaunchAgent{
		HomeDirectory:    homeDirectory,
		ExecutablePath:   executablePath,
		Arguments:        os.Args[1:],
		WorkingDirectory: workingDirectory,
	}, errors.Join(homeError, executableError, workingError)
}
