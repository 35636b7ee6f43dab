// Package httpapi serves the operations of openapi.yaml and the static files.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgxpool"

	"maccontrolpad/server"
	"maccontrolpad/server/internal/api"
	"maccontrolpad/server/internal/auth"
	"maccontrolpad/server/internal/entitlement"
	"maccontrolpad/server/internal/failure"
	"maccontrolpad/server/internal/ratelimit"
	"maccontrolpad/server/internal/weather"
)

const (
	maxBodyBytes = 32 << 10
	// Shorter than the app's timeout, so that the app receives the reason for a failure.
	requestTimeout = 12 * time.Second
)

// API translates between HTTP and the services.
type API struct {
	Pool         *pgxpool.Pool
	Auth         *auth.Service
	Entitlements *entitlement.Service
	ChangeFeed   *entitlement.ChangeFeed
	Weather      *weather.Service
	Limiter      *ratelimit.Limiter
	Logger       *slog.Logger
	// TrustedProxyCount is the number of reverse proxies that append to X-Forwarded-For.
	TrustedProxyCount int
	// Shutdown is closed to end the WebSockets, which http.Server.Shutdown leaves open.
	Shutdown <-chan struct{}
}

// NewRouter returns the handler for every path.
func NewRouter(a *API) (http.Handler, error) {
	validateRequest, err := newRequestValidator()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	router := chi.NewRouter()
	router.Use(
		a.logRequests,
		recoverFromPanics,
		identifyClient(a.TrustedProxyCount),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) { writeError(w, r, failure.ErrNotFound) })
	router.Get("/privacy", serveFile("static/privacy.html", "text/html; charset=utf-8"))
	router.Get("/openapi.yaml", serveFile("openapi.yaml", "application/yaml"))
	router.Get("/devices/events", a.watchSlots)

	operations := api.NewStrictHandlerWithOptions(a, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(operations, api.ChiServerOptions{
		BaseRouter: router.With(
			middleware.SetHeader("Cache-Control", "no-store"),
			middleware.RequestSize(maxBodyBytes),
			limitDuration,
			storeBearerToken,
			validateRequest,
		),
		ErrorHandlerFunc: writeRequestError,
	})
	return router, nil
}

func serveFile(name, contentType string) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Content-Type", contentType)
		http.ServeFileFS(w, r, server.Files, name)
	}
}
