// Package linux supplies the parts of the Linux desktop that lie outside the X protocol: applications,
// volume, the session lock, text recognition, automations, the pairing prompt and mDNS.
package linux

import (
	"cmp"
	"strings"

	"maccontrolpad/companion/internal/apps"
)

// knownApps maps the window classes and desktop entry ids of cross-platform apps to their bundle ids
// on macOS, so that the built-in layouts apply. A trailing "*" matches a prefix.
var knownApps = []struct{ classes, bundleID, name string }{
	{"audacity org.audacityteam.audacity", "org.audacityteam.audacity", "Audacity"},
	{"blender org.blender.blender", "org.blenderfoundation.blender", "Blender"},
	{"code code-oss com.visualstudio.code", "com.microsoft.VSCode", "Visual Studio Code"},
	{"codium vscodium", "com.vscodium", "VSCodium"},
	{"com.mitchellh.ghostty", "com.mitchellh.ghostty", "Ghostty"},
	{"cursor", "com.todesktop.230313mzl4w4u92", "Cursor"},
	{"dev.zed.zed", "dev.zed.Zed", "Zed"},
	{"discord", "com.hnc.Discord", "Discord"},
	{"firefox* org.mozilla.firefox", "org.mozilla.firefox", "Firefox"},
	{"gimp* org.gimp.gimp", "org.gimp.gimp", "GIMP"},
	{"godot org.godotengine.godot", "org.godotengine.godot", "Godot"},
	{"google-chrome*", "com.google.Chrome", "Google Chrome"},
	{"jetbrains-clion", "com.jetbrains.CLion", "CLion"},
	{"jetbrains-goland", "com.jetbrains.goland", "GoLand"},
	{"jetbrains-idea*", "com.jetbrains.intellij", "IntelliJ IDEA"},
	{"jetbrains-phpstorm", "com.jetbrains.PhpStorm", "PhpStorm"},
	{"jetbrains-pycharm*", "com.jetbrains.pycharm", "PyCharm"},
	{"jetbrains-rider", "com.jetbrains.rider", "Rider"},
	{"jetbrains-studio", "com.google.android.studio", "Android Studio"},
	{"jetbrains-webstorm", "com.jetbrains.WebStorm", "WebStorm"},
	{"krita org.kde.krita", "org.krita", "Krita"},
	{"libreoffice-calc", "org.libreoffice.script", "LibreOffice Calc"},
	{"mixxx org.mixxx.mixxx", "org.mixxx.mixxx", "Mixxx"},
	{"obs com.obsproject.studio", "com.obsproject.obs-studio", "OBS Studio"},
	{"obsidian md.obsidian.obsidian", "md.obsidian", "Obsidian"},
	{"postman", "com.postmanlabs.mac", "Postman"},
	{"reaper", "com.cockos.reaper", "REAPER"},
	{"resolve com.blackmagicdesign.resolve", "com.blackmagic-design.DaVinciResolve", "DaVinci Resolve"},
	{"slack", "com.tinyspeck.slackmacgap", "Slack"},
	{"spotify", "com.spotify.client", "Spotify"},
	{"sublime_text", "com.sublimetext.4", "Sublime Text"},
	{"vlc org.videolan.vlc", "org.videolan.vlc", "VLC"},
	{"zoom us.zoom.zoom", "us.zoom.xos", "Zoom"},
}

// identifyApp returns the app of a window class. The bundle id of an unknown app is its class in lower case.
func identifyApp(class string) apps.App {
	for _, known := range knownApps {
		for pattern := range strings.FieldsSeq(known.classes) {
			if apps.MatchBundleID(pattern, class) {
				return apps.App{BundleID: known.bundleID, Name: known.name}
			}
		}
	}
	unqualifiedName := class[strings.LastIndex(class, ".")+1:]
	return apps.App{BundleID: strings.ToLower(class), Name: cmp.Or(unqualifiedName, class)}
}
