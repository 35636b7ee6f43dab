// Package apps tracks, lists and launches the computer's applications.
package apps

import "strings"

// App identifies an application.
type App struct {
	BundleID string `json:"bundleId"`
	Name     string `json:"name"`
}

// MatchBundleID reports whether bundleID matches pattern, ignoring case. A pattern that ends in "*"
// matches a prefix.
func MatchBundleID(pattern, bundleID string) bool {
	pattern, bundleID = strings.ToLower(pattern), strings.ToLower(bundleID)
	if prefix, hasWildcard := strings.CutSuffix(pattern, "*"); hasWildcard {
		return strings.HasPrefix(bundleID, prefix)
	}
	return pattern == bundleID
}
