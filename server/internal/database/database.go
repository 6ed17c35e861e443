// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"marginbook/server/migrations"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = 5 * time.Minute
	// PostgreSQL ends a transaction whose server instance is unreachable, which frees its row locks.
	idleTransactionTimeout = "30s"
	migrationLockAttempts  = 300
)

// ParseURL returns the connection settings for databaseURL.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	config.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout
	return config, nil
}

// Open applies pending migrations and returns the GORM handle with its connection pool, which the
// caller closes.
func Open(ctx context.Context, config *pgx.ConnConfig, maxConnections int) (*gorm.DB, *sql.DB, error) {
	pool := stdlib.OpenDB(*config)
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("migrate the database at DATABASE_URL: %w", err), pool.Close())
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which include record contents.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, nil, errors.Join(fmt.Errorf("open GORM: %w", err), pool.Close())
	}
	return db, pool, nil
}

// applyMigrations holds an advisory lock, so instances can start at the same time.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(1, migrationLockAttempts))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
