package plugin

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestTypedAddressIsCompleted(t *testing.T) {
	for typed, expected := range map[string]string{
		"192.168.1.61":            "http://192.168.1.61:9123",
		"192.168.1.61:80":         "http://192.168.1.61:80",
		"Key-Light.LOCAL":         "http://key-light.local:9123",
		"[fd00::1]":               "http://[fd00::1]:9123",
		"home.example/Path#top":   "https://home.example/Path",
		"HTTPS://Home.local":      "https://home.local",
		"home.example?to=http://": "https://home.example?to=http://",
	} {
		actual, isValid := completeTypedURL(typed, 9123)
		require.True(t, isValid, typed)
		require.Equal(t, expected, actual)
	}
}

func TestInvalidTypedAddressIsRefused(t *testing.T) {
	for _, typed := range []string{"ftp://home.example", "user:password@home.example", "two words", "192,168,1,61", "home.example:99999", "https://", "аpple.example"} {
		_, isValid := completeTypedURL(typed, 0)
		require.False(t, isValid, typed)
	}
}

func TestHostHasAPortExceptForDefaultHTTPS(t *testing.T) {
	for address, expected := range map[string]string{
		"https://API.example/a":    "api.example",
		"https://api.example:443":  "api.example",
		"https://api.example:8443": "api.example:8443",
		"http://api.example":       "api.example:80",
		"http://api.example:443":   "api.example:443",
	} {
		parsed, _ := parseWebURL(address)
		require.Equal(t, expected, formatHost(parsed))
	}
}
