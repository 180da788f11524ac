// Package store holds all SQL. It runs on MySQL 8.4 and MariaDB 10.11.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"

	"roundbook/server/internal/record"
)

const (
	maxConnections     = 32
	connectTimeout     = 5 * time.Second
	connectionLifetime = 5 * time.Minute
)

// Store reads and writes the database.
type Store struct {
	db      *sqlx.DB
	catalog record.Catalog
	now     func() time.Time
}

// Open connects to the database at dsn.
func Open(ctx context.Context, dsn string, now func() time.Time) (*Store, error) {
	catalog, err := record.LoadCatalog()
	if err != nil {
		return nil, err
	}
	db, err := Connect(ctx, dsn)
	if err != nil {
		return nil, err
	}
	return &Store{db: db, catalog: catalog, now: now}, nil
}

// Connect opens a connection pool with the driver settings that the queries rely on.
func Connect(ctx context.Context, dsn string) (*sqlx.DB, error) {
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	config.ParseTime = true
	config.Loc = time.UTC
	config.Collation = "utf8mb4_bin"
	config.InterpolateParams = true // Saves the prepare and close round trips of each query.
	config.Timeout = connectTimeout
	db, err := sqlx.ConnectContext(ctx, "mysql", config.FormatDSN())
	if err != nil {
		return nil, fmt.Errorf("connect to MySQL at %s (DATABASE_DSN): %w", config.Addr, err)
	}
	db.SetMaxOpenConns(maxConnections)
	db.SetMaxIdleConns(maxConnections)
	db.SetConnMaxLifetime(connectionLifetime)
	return db, nil
}

// Close closes the connection pool.
func (s *Store) Close() error { return s.db.Close() }

// Ping reports whether the database is reachable.
func (s *Store) Ping(ctx context.Context) error { return s.db.PingContext(ctx) }

// runTransaction uses READ COMMITTED: under REPEATABLE READ, locking an absent row deadlocks.
func (s *Store) runTransaction(ctx context.Context, callback func(tx *sqlx.Tx) error) error {
	tx, err := s.db.BeginTxx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	if err := callback(tx); err != nil {
		return errors.Join(err, tx.Rollback())
	}
	return wrapError(tx.Commit(), "commit transaction")
}

// wrapError prefixes err with the failed operation. It returns nil for a nil err.
func wrapError(err error, format string, args ...any) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", fmt.Sprintf(format, args...), err)
}

// replaceNoRows returns notFoundErr in place of sql.ErrNoRows.
func replaceNoRows(err, notFoundErr error) error {
	if errors.Is(err, sql.ErrNoRows) {
		return notFoundErr
	}
	return err
}
