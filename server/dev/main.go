// Command dev runs the server with a local SMTP sink, a local OIDC issuer, fakes and seed data.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"roundbook/server/dev/devdb"
	"roundbook/server/dev/oidcissuer"
	"roundbook/server/dev/seed"
	"roundbook/server/dev/smtpsink"
	"roundbook/server/internal/config"
	"roundbook/server/internal/server"
	"roundbook/server/test/fake"
)

var (
	shouldReset = flag.Bool("reset", false, "drop the database first")
	isTemporary = flag.Bool("temporary", false, "use a new database and drop it on exit")
	shouldSeed  = flag.Bool("seed", true, "create the test logins and their history")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runWithDatabase(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithDatabase(ctx context.Context) (err error) {
	dsn := devdb.GetDSN()
	if *isTemporary {
		if dsn, err = devdb.NewTemporaryDSN(); err != nil {
			return err
		}
	}
	if *shouldReset {
		if err := devdb.DropDatabase(ctx, dsn); err != nil {
			return err
		}
	}
	if err := devdb.CreateDatabase(ctx, dsn); err != nil {
		return err
	}
	if *isTemporary {
		defer func() { err = errors.Join(err, devdb.DropDatabase(context.WithoutCancel(ctx), dsn)) }()
	}
	if *shouldSeed {
		if err := seed.Run(ctx, dsn, time.Now()); err != nil {
			return err
		}
	}
	return runServer(ctx, dsn)
}

func runServer(ctx context.Context, dsn string) (err error) {
	sink, err := smtpsink.Start()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, sink.Close()) }()
	issuer, err := oidcissuer.New()
	if err != nil {
		return err
	}
	httpAddr := cmp.Or(os.Getenv("HTTP_ADDR"), "127.0.0.1:8080")
	defaults := map[string]string{
		"DATABASE_DSN": dsn,
		"HTTP_ADDR":    httpAddr,
		"PUBLIC_URL":   cmp.Or(os.Getenv("PUBLIC_URL"), "http://"+httpAddr),
		"JWT_SECRET":   "development-only-secret-of-32-bytes",
		"SMTP_ADDR":    sink.Addr,
		"MAIL_FROM":    "Roundbook <hello@roundbook.test>",
	}
	settings, err := config.Load(func(name string) string { return defaults[name] })
	if err != nil {
		return err
	}
	return server.Run(ctx, settings, server.Dependencies{
		Logger:            slog.Default(),
		Now:               time.Now,
		IdentityProviders: issuer.ListProviders(),
		ReceiptVerifier:   fake.ReceiptVerifier{Now: time.Now},
		MealScanner:       fake.MealScanner{},
		WrapHandler:       devRoutes{sink: sink, issuer: issuer}.wrapHandler,
	})
}
