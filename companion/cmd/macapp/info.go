package main

import (
	"fmt"
	"regexp"

	"howett.net/plist"

	"maccontrolpad/companion/internal/macos"
	"maccontrolpad/companion/internal/protocol"
)

const (
	calendarsReason = "Your deck shows your upcoming events."
	remindersReason = "Your deck shows your reminders."
)

var versionPattern = regexp.MustCompile(`^\d+\.\d+\.\d+$`)

// encodeInfo returns Info.plist. Without its usage description, macOS denies a permission and shows no prompt.
func encodeInfo(version string) ([]byte, error) {
	if !versionPattern.MatchString(version) {
		return nil, fmt.Errorf("version must be three integers separated by periods, received %q", version)
	}
	return plist.MarshalIndent(map[string]any{
		"CFBundleDevelopmentRegion":     "en",
		"CFBundleExecutable":            executableName,
		"CFBundleIconFile":              iconFileName,
		"CFBundleIdentifier":            macos.BundleID,
		"CFBundleInfoDictionaryVersion": "6.0",
		"CFBundleName":                  macos.AppName,
		"CFBundlePackageType":           "APPL",
		"CFBundleShortVersionString":    version,
		"CFBundleVersion":               version,
		"LSApplicationCategoryType":     "public.app-category.productivity",
		"LSMinimumSystemVersion":        "13.0",
		"LSUIElement":                   true,
		"NSBonjourServices":             []string{protocol.ServiceType},
		"NSHighResolutionCapable":       true,

		"NSAppleEventsUsageDescription":         "Your deck’s knobs and keys change brushes and layers in Photoshop.",
		"NSCalendarsFullAccessUsageDescription": calendarsReason,
		"NSCalendarsUsageDescription":           calendarsReason,
		"NSDownloadsFolderUsageDescription":     "Your deck lists the plugin files in Downloads, so that you can install one.",
		"NSLocalNetworkUsageDescription":        "Your phone or tablet finds this Mac on your Wi-Fi network.",
		"NSRemindersFullAccessUsageDescription": remindersReason,
		"NSRemindersUsageDescription":           remindersReason,
	}, plist.XMLFormat, "\t")
}
