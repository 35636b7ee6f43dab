// Command dev runs the real server with stand-ins for mail, receipts and weather, and with test logins.
package main

import (
	"cmp"
	"context"
	_ "embed"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgx/v5/pgxpool"

	"maccontrolpad/server/dev/fakestore"
	"maccontrolpad/server/dev/fakeweather"
	"maccontrolpad/server/dev/inbox"
	"maccontrolpad/server/dev/localdb"
	"maccontrolpad/server/internal/app"
	"maccontrolpad/server/internal/billing"
	"maccontrolpad/server/internal/postgres"
)

const (
	databaseName = "mac_control_pad_dev"
	// Constant, so that sessions survive a restart.
	sessionSecret = "for development only, not a secret"
)

//go:embed test_logins.sql
var testLoginsSQL string

func main() {
	isTemporary := flag.Bool("temporary-database", false, "use a new database, and drop it on exit")
	flag.Parse()
	if err := runDevServer(*isTemporary); err != nil {
		fmt.Fprintln(os.Stderr, "server:", err)
		os.Exit(1)
	}
}

func runDevServer(isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if isTemporary {
		database, err := localdb.CreateTemporary()
		if err != nil {
			return err
		}
		return errors.Join(serveDatabase(ctx, database), database.Drop())
	}
	database, err := localdb.Create(databaseName)
	if err != nil {
		return err
	}
	return serveDatabase(ctx, database)
}

func serveDatabase(ctx context.Context, database *localdb.Database) error {
	pool, err := postgres.Open(ctx, database.Config)
	if err != nil {
		return err
	}
	defer pool.Close()
	if _, err := pool.Exec(ctx, testLoginsSQL); err != nil {
		return fmt.Errorf("create test logins: %w", err)
	}

	mailInbox, err := inbox.Start(func(message inbox.Message) {
		fmt.Printf("Sign-in code for %s: %s\n", message.Recipient, message.Code)
	})
	if err != nil {
		return err
	}
	defer mailInbox.Close()
	weatherServer := fakeweather.Start()
	defer weatherServer.Close()
	server, err := createApp(pool, &standIns{inbox: mailInbox, store: &fakestore.Store{}, weather: weatherServer})
	if err != nil {
		return err
	}

	listener, err := net.Listen("tcp", cmp.Or(os.Getenv("LISTEN_ADDRESS"), "127.0.0.1:8080"))
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	fmt.Printf("Server at http://%[1]s, sign-in codes and test logins at http://%[1]s/dev\n", listener.Addr())
	return server.Serve(ctx, listener)
}

func createApp(pool *pgxpool.Pool, standIns *standIns) (*app.App, error) {
	weatherSource, err := standIns.weather.CreateSource()
	if err != nil {
		return nil, err
	}
	server, err := app.New(app.Options{
		Pool:          pool,
		Mailer:        standIns.inbox.Mailer,
		Stores:        map[string]billing.Store{fakestore.Name: standIns.store},
		WeatherSource: weatherSource,
		Logger:        slog.New(slog.NewTextHandler(os.Stdout, nil)),
		SessionSecret: []byte(sessionSecret),
	})
	if err != nil {
		return nil, err
	}
	server.Handler = standIns.addDevRoutes(server.Handler)
	return server, nil
}
