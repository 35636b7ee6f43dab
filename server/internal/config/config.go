// Package config reads the server's settings from the environment.
package config

import (
	"cmp"
	"errors"
)

// Config is the server's settings.
type Config struct {
	ListenAddress string
	DatabaseURL   string
}

// Load reads the settings through getVariable and names a required one that is missing.
func Load(getVariable func(name string) string) (Config, error) {
	config := Config{
		ListenAddress: cmp.Or(getVariable("LISTEN_ADDRESS"), "127.0.0.1:8080"),
		DatabaseURL:   getVariable("DATABASE_URL"),
	}
	if config.DatabaseURL == "" {
		return Config{}, errors.New("DATABASE_URL is required")
	}
	return config, nil
}
