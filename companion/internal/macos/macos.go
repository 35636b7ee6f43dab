// Package macos is the macOS side of the companion's interfaces. The files that end in _darwin.go only
// call the system. The others hold its tables and rules, and are tested on any system.
package macos

const (
	// AppName is the name of the app bundle, without its extension.
	AppName = "Mac Control Pad"
	// BundleID is also the signing identifier and the label of the launch agent.
	BundleID = "com.maccontrolpad.companion"
)
