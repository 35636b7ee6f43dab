// Package localdb creates databases for development and tests, on the PostgreSQL server at DATABASE_URL.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// The socket directories of Debian and Homebrew, then TCP.
	localServer           = "host=/var/run/postgresql,/tmp,127.0.0.1 dbname=postgres connect_timeout=10"
	duplicateDatabaseCode = "42P04"
	statementTimeout      = 2 * time.Minute
)

// Database is one database on the server.
type Database struct {
	// Config connects to the database.
	Config *pgxpool.Config

	adminConfig *pgx.ConnConfig
}

// Create creates the database with name, unless it exists.
func Create(name string) (*Database, error) {
	config, err := pgxpool.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), localServer))
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	database := &Database{Config: config, adminConfig: config.ConnConfig.Copy()}
	config.ConnConfig.Database = name

	err = database.executeAsAdmin("CREATE DATABASE %s")
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError && pgError.Code == duplicateDatabaseCode {
		return database, nil
	}
	return database, err
}

// CreateTemporary creates a database with a random name. The caller must drop it.
func CreateTemporary() (*Database, error) {
	return Create("mac_control_pad_test_" + strings.ToLower(rand.Text()))
}

// Drop deletes the database and ends its connections.
func (d *Database) Drop() error {
	return d.executeAsAdmin("DROP DATABASE %s WITH (FORCE)")
}

func (d *Database) executeAsAdmin(statementFormat string) error {
	ctx, cancel := context.WithTimeout(context.Background(), statementTimeout)
	defer cancel()
	connection, err := pgx.ConnectConfig(ctx, d.adminConfig)
	if err != nil {
		attempts := strings.Split(err.Error(), "\n") // pgx reports each attempt on its own line.
		return fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL (%s)", strings.TrimSpace(attempts[len(attempts)-1]))
	}
	defer connection.Close(ctx)

	statement := fmt.Sprintf(statementFormat, pgx.Identifier{d.Config.ConnConfig.Database}.Sanitize())
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
