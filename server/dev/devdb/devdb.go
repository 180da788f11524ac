// Package devdb creates and drops the databases of development and tests.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"strings"

	"github.com/go-sql-driver/mysql"

	"roundbook/server/internal/store"
)

const defaultDSN = "root@tcp(127.0.0.1:3306)/roundbook_dev"

const unreachableHelp = `Start a MySQL server, or set DATABASE_DSN in the environment or in .env:
  DATABASE_DSN=user:password@tcp(127.0.0.1:3306)/roundbook_dev`

const accessDeniedHelp = "Create a MySQL user (sudo mysql):\n" +
	"  CREATE USER 'roundbook'@'127.0.0.1' IDENTIFIED BY 'roundbook';\n" +
	"  GRANT ALL ON `roundbook\\_%`.* TO 'roundbook'@'127.0.0.1';\n" +
	"Then put this line in .env:\n" +
	"  DATABASE_DSN=roundbook:roundbook@tcp(127.0.0.1:3306)/roundbook_dev"

// GetDSN returns DATABASE_DSN, or the address of a default local installation.
func GetDSN() string { return cmp.Or(os.Getenv("DATABASE_DSN"), defaultDSN) }

// NewTemporaryDSN returns GetDSN with a unique database name.
func NewTemporaryDSN() (string, error) {
	config, err := mysql.ParseDSN(GetDSN())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	config.DBName = "roundbook_test_" + strings.ToLower(rand.Text())
	return config.FormatDSN(), nil
}

// CreateDatabase creates the database of dsn if it is absent, and migrates it.
func CreateDatabase(ctx context.Context, dsn string) error {
	if err := executeOnServer(ctx, dsn, "CREATE DATABASE IF NOT EXISTS"); err != nil {
		return err
	}
	return store.Migrate(ctx, dsn)
}

// DropDatabase drops the database of dsn if it exists.
func DropDatabase(ctx context.Context, dsn string) error {
	return executeOnServer(ctx, dsn, "DROP DATABASE IF EXISTS")
}

// executeOnServer runs statementPrefix followed by the database name. Its errors say what to start or set.
func executeOnServer(ctx context.Context, dsn, statementPrefix string) error {
	config, err := mysql.ParseDSN(dsn)
	if err != nil {
		return fmt.Errorf("parse DATABASE_DSN: %w", err)
	}
	quotedName := "`" + strings.ReplaceAll(config.DBName, "`", "``") + "`"
	config.DBName = ""
	db, err := store.Connect(ctx, config.FormatDSN())
	if err == nil {
		_, err = db.ExecContext(ctx, statementPrefix+" "+quotedName)
		err = errors.Join(err, db.Close())
	}
	if _, isRefused := errors.AsType[*mysql.MySQLError](err); isRefused {
		return fmt.Errorf("%w\n%s", err, accessDeniedHelp)
	}
	if err != nil {
		return fmt.Errorf("%w\n%s", err, unreachableHelp)
	}
	return nil
}
