// Package localdb creates the databases of development, tests and benchmarks.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// defaultURL names no user, so the driver uses PGUSER or the operating system's user, as psql does.
	defaultURL          = "postgres://127.0.0.1:5432/marginbook_dev"
	maintenanceDatabase = "postgres"
	missingDatabaseCode = "3D000"
	connectTimeout      = 10 * time.Second
)

// GetURL returns DATABASE_URL or its local default.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := openConnection(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); !isPgError || pgError.Code != missingDatabaseCode {
		return err
	}
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	return executeMaintenance(ctx, databaseURL, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
}

// Temporary is a database with a random name on the server of GetURL.
type Temporary struct {
	URL  string
	name string
}

// CreateTemporary creates an empty database. sqlOptions are appended to CREATE DATABASE.
func CreateTemporary(ctx context.Context, sqlOptions ...string) (Temporary, error) {
	name := "marginbook_tmp_" + strings.ToLower(rand.Text())
	databaseURL, err := replaceDatabaseName(GetURL(), name)
	if err != nil {
		return Temporary{}, err
	}
	err = executeMaintenance(ctx, databaseURL, "CREATE DATABASE "+name+" "+strings.Join(sqlOptions, " "))
	return Temporary{URL: databaseURL, name: name}, err
}

// Drop disconnects the database's clients and deletes it.
func (t Temporary) Drop(ctx context.Context) error {
	return executeMaintenance(ctx, t.URL, "DROP DATABASE IF EXISTS "+t.name+" WITH (FORCE)")
}

func executeMaintenance(ctx context.Context, databaseURL, statement string) error {
	maintenanceURL, err := replaceDatabaseName(databaseURL, maintenanceDatabase)
	if err != nil {
		return err
	}
	connection, err := openConnection(ctx, maintenanceURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s on the server of DATABASE_URL: %w", statement, err)
	}
	return nil
}

func openConnection(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	return connection, nil
}

func replaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") {
		return "", errors.New("DATABASE_URL is not a postgres:// URL")
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
