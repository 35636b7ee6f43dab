package main

import (
	"errors"
	"log/slog"

	"maccontrolpad/server/internal/app"
	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/billing/appstore"
	"maccontrolpad/server/internal/billing/googleplay"
	"maccontrolpad/server/internal/config"
	"maccontrolpad/server/internal/mailer"
	"maccontrolpad/server/internal/weather/openmeteo"
)

// createOptions builds every adapter but the database pool. None of them contacts its service yet.
func createOptions(settings config.Config, logger *slog.Logger) (app.Options, error) {
	codeMailer, mailerErr := mailer.New(settings.Mail)
	weatherSource, weatherErr := openmeteo.New(settings.Weather)
	stores, storesErr := createStores(settings, logger)
	return app.Options{
		Mailer:            codeMailer,
		Stores:            stores,
		WeatherSource:     weatherSource,
		Logger:            logger,
		SessionSecret:     []byte(settings.SessionSecret),
		TrustedProxyCount: int(settings.TrustedProxyCount),
	}, errors.Join(mailerErr, weatherErr, storesErr)
}

func createStores(settings config.Config, logger *slog.Logger) (map[string]billing.Store, error) {
	stores := map[string]billing.Store{}
	var appStoreErr, googlePlayErr error
	if settings.AppStore != nil {
		stores[billing.AppStore], appStoreErr = appstore.New(*settings.AppStore, logger)
	}
	if settings.GooglePlay != nil {
		stores[billing.GooglePlay], googlePlayErr = googleplay.New(*settings.GooglePlay, logger)
	}
	if len(stores) == 0 {
		logger.Warn("no APP_STORE_ or GOOGLE_PLAY_ settings; receipts are answered with storeUnavailable")
	}
	return stores, errors.Join(appStoreErr, googlePlayErr)
}
