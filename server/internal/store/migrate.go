package store

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/go-sql-driver/mysql"
	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"roundbook/server/migrations"
)

const missingTableErrorNumber = 1146

// Migrate applies the pending migrations to the database at dsn.
func Migrate(ctx context.Context, dsn string) error {
	migrator, err := NewMigrator(ctx, dsn)
	if err != nil {
		return err
	}
	err = migrator.Up()
	if errors.Is(err, migrate.ErrNoChange) {
		err = nil
	}
	sourceErr, databaseErr := migrator.Close()
	return wrapError(errors.Join(err, sourceErr, databaseErr), "apply migrations")
}

// CheckSchemaVersion fails while a migration is pending. A newer schema passes,
// because the previous release keeps running during a deployment.
func (s *Store) CheckSchemaVersion(ctx context.Context) error {
	upFiles, err := fs.Glob(migrations.Files, "*.up.sql") // Versions count from 1 without gaps.
	if err != nil {
		return fmt.Errorf("list migrations: %w", err)
	}
	var version int
	err = s.db.GetContext(ctx, &version, `SELECT COALESCE(MAX(IF(dirty, version - 1, version)), 0) FROM schema_migrations`)
	if err != nil && !errors.Is(err, &mysql.MySQLError{Number: missingTableErrorNumber}) {
		return fmt.Errorf("select schema version: %w", err)
	}
	if version < len(upFiles) {
		return fmt.Errorf(`database schema version must be at least %d, got %d: run "roundbook migrate"`, len(upFiles), version)
	}
	return nil
}

// NewMigrator returns a migrator on its own connection. The caller closes it.
func NewMigrator(ctx context.Context, dsn string) (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	db, err := Connect(ctx, dsn)
	if err != nil {
		return nil, err
	}
	driver, err := migratemysql.WithInstance(db.DB, &migratemysql.Config{})
	if err != nil {
		return nil, fmt.Errorf("open migration driver: %w", errors.Join(err, db.Close()))
	}
	return migrate.NewWithInstance("iofs", source, "mysql", driver)
}
