// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"strings"

	"github.com/caarlos0/env/v11"

	"maccontrolpad/server/internal/billing/appstore"
	"maccontrolpad/server/internal/billing/googleplay"
	"maccontrolpad/server/internal/mailer"
	"maccontrolpad/server/internal/weather/openmeteo"
)

const minSessionSecretBytes = 32

// Config is the server's settings.
type Config struct {
	ListenAddress     string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabaseURL       string     `env:"DATABASE_URL,notEmpty"`
	SessionSecret     string     `env:"SESSION_SECRET,notEmpty"`
	TrustedProxyCount uint8      `env:"TRUSTED_PROXY_COUNT"`
	LogLevel          slog.Level `env:"LOG_LEVEL"`
	Mail              mailer.Config
	Weather           openmeteo.Config

	// A store's settings are nil when none of its variables is set.
	AppStore   *appstore.Config   `env:"-"`
	GooglePlay *googleplay.Config `env:"-"`
}

// Load reads the settings from variables. Its error names every one that is missing or invalid.
func Load(variables map[string]string) (Config, error) {
	var config Config
	errs := []error{
		env.ParseWithOptions(&config, env.Options{Environment: variables}),
		parseOptionalGroup(&config.AppStore, "APP_STORE_", variables),
		parseOptionalGroup(&config.GooglePlay, "GOOGLE_PLAY_", variables),
	}
	if byteCount := len(config.SessionSecret); byteCount > 0 && byteCount < minSessionSecretBytes {
		errs = append(errs, fmt.Errorf("SESSION_SECRET must have at least %d bytes, received %d", minSessionSecretBytes, byteCount))
	}
	return config, errors.Join(errs...)
}

// parseOptionalGroup fills group if any variable with prefix is set, so a partly configured store is an error.
func parseOptionalGroup[Group any](group **Group, prefix string, variables map[string]string) error {
	for name, value := range variables {
		if strings.HasPrefix(name, prefix) && value != "" {
			*group = new(Group)
			return env.ParseWithOptions(*group, env.Options{Environment: variables})
		}
	}
	return nil
}
