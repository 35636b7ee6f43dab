// Package app assembles the server from the adapters that an entry point hands in.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/errgroup"

	"maccontrolpad/server/internal/auth"
	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/entitlement"
	"maccontrolpad/server/internal/httpapi"
	"maccontrolpad/server/internal/jobs"
	"maccontrolpad/server/internal/ratelimit"
	"maccontrolpad/server/internal/weather"
)

// Longer than the timeout of a request, so that every request in progress finishes.
const shutdownTimeout = 15 * time.Second

// Options is everything that the server needs from outside.
type Options struct {
	Pool          *pgxpool.Pool
	Mailer        auth.Mailer
	Stores        map[string]billing.Store
	WeatherSource weather.Source
	Logger        *slog.Logger
	SessionSecret []byte
	// CodeHashCost is the bcrypt cost. Zero selects bcrypt.DefaultCost.
	CodeHashCost      int
	TrustedProxyCount int
}

// App is one instance of the server.
type App struct {
	// Handler may be wrapped before Serve is called.
	Handler http.Handler
	Jobs    []jobs.Job

	options    Options
	changeFeed *entitlement.ChangeFeed
	shutdown   chan struct{}
}

// New wires the services. It starts nothing.
func New(options Options) (*App, error) {
	limiter := &ratelimit.Limiter{Pool: options.Pool, Secret: options.SessionSecret}
	shutdown := make(chan struct{})
	services := &httpapi.API{
		Pool: options.Pool,
		Auth: &auth.Service{
			Pool:          options.Pool,
			Limiter:       limiter,
			Mailer:        options.Mailer,
			SessionSecret: options.SessionSecret,
			CodeHashCost:  options.CodeHashCost,
		},
		Entitlements:      &entitlement.Service{Pool: options.Pool, Limiter: limiter, Stores: options.Stores},
		ChangeFeed:        entitlement.NewChangeFeed(),
		Weather:           weather.NewService(options.WeatherSource),
		Limiter:           limiter,
		Logger:            options.Logger,
		TrustedProxyCount: options.TrustedProxyCount,
		Shutdown:          shutdown,
	}
	handler, err := httpapi.NewRouter(services)
	if err != nil {
		return nil, err
	}
	return &App{
		Handler:    handler,
		Jobs:       listJobs(services.Auth, services.Entitlements, limiter),
		options:    options,
		changeFeed: services.ChangeFeed,
		shutdown:   shutdown,
	}, nil
}

// Serve answers requests and runs the jobs until ctx ends, and then lets requests in progress finish.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	logger := a.options.Logger
	server := &http.Server{
		Handler:           a.Handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       15 * time.Second,
		WriteTimeout:      30 * time.Second,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error { return jobs.RunScheduler(ctx, a.Jobs, logger) })
	group.Go(func() error {
		a.changeFeed.Run(ctx, a.options.Pool.Config().ConnConfig, logger)
		return nil
	})

	<-ctx.Done()
	close(a.shutdown)
	shutdownContext, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	return errors.Join(server.Shutdown(shutdownContext), group.Wait())
}

func listJobs(authService *auth.Service, entitlements *entitlement.Service, limiter *ratelimit.Limiter) []jobs.Job {
	return []jobs.Job{
		{Name: "recheckPurchases", Schedule: "*/10 * * * *", Run: entitlements.RecheckPurchases},
		{Name: "importRefunds", Schedule: "5 */6 * * *", Run: entitlements.ImportRefunds},
		{Name: "deleteExpiredCodes", Schedule: "15 * * * *", Run: authService.DeleteExpiredCodes},
		{Name: "deleteExpiredCounts", Schedule: "15 * * * *", Run: limiter.DeleteExpiredCounts},
		{Name: "deleteIdleSessions", Schedule: "25 3 * * *", Run: authService.DeleteIdleSessions},
		{Name: "deleteUnusedAccounts", Schedule: "35 3 * * *", Run: authService.DeleteUnusedAccounts},
		{Name: "deleteUnboundPurchases", Schedule: "45 3 * * *", Run: entitlements.DeleteUnboundPurchases},
	}
}
