package config_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"maccontrolpad/server/internal/config"
)

func createRequiredVariables() map[string]string {
	return map[string]string{
		"DATABASE_URL":          "postgres://database.example/pad",
		"SESSION_SECRET":        strings.Repeat("s", 32),
		"SMTP_HOST":             "mail.example",
		"MAIL_FROM":             "pad@example.com",
		"WEATHER_FORECAST_URL":  "https://weather.example/v1/forecast",
		"WEATHER_GEOCODING_URL": "https://weather.example/v1/search",
	}
}

func TestLoadHasSafeDefaults(t *testing.T) {
	actual, err := config.Load(createRequiredVariables())

	require.NoError(t, err)
	require.Equal(t, "127.0.0.1:8080", actual.ListenAddress)
	require.Equal(t, "starttls", actual.Mail.Security)
	require.Zero(t, actual.TrustedProxyCount)
	require.Nil(t, actual.AppStore)
	require.Nil(t, actual.GooglePlay)
}

func TestLoadNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Load(map[string]string{"LOG_LEVEL": "warn"})

	for name := range createRequiredVariables() {
		require.ErrorContains(t, err, name)
	}
}

func TestLoadRefusesAShortSessionSecret(t *testing.T) {
	variables := createRequiredVariables()
	variables["SESSION_SECRET"] = "secret"

	_, err := config.Load(variables)

	require.EqualError(t, err, "SESSION_SECRET must have at least 32 bytes, received 6")
}

func TestLoadRefusesAPartlyConfiguredStore(t *testing.T) {
	variables := createRequiredVariables()
	variables["APP_STORE_BUNDLE_ID"] = "com.example.pad"

	_, err := config.Load(variables)

	require.ErrorContains(t, err, "APP_STORE_ROOT_CERTIFICATE_FILE")
}

func TestLoadReadsAStoreKeyFromItsFile(t *testing.T) {
	keyPath := filepath.Join(t.TempDir(), "key.json")
	require.NoError(t, os.WriteFile(keyPath, []byte("file content"), 0o600))
	variables := createRequiredVariables()
	variables["GOOGLE_PLAY_PACKAGE_NAME"] = "com.example.pad"
	variables["GOOGLE_PLAY_PRODUCT_ID"] = "pro"
	variables["GOOGLE_PLAY_SERVICE_ACCOUNT_FILE"] = keyPath

	actual, err := config.Load(variables)

	require.NoError(t, err)
	require.Equal(t, "file content", actual.GooglePlay.ServiceAccount)
}
