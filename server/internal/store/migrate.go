package store

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratemysql "github.com/golang-migrate/migrate/v4/database/mysql"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"roundbook/server/migrations"
)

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
