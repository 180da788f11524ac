// Package server assembles and runs the HTTP server and its scheduled jobs.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/config"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/httpapi"
	"roundbook/server/internal/live"
	"roundbook/server/internal/mail"
	"roundbook/server/internal/store"
)

const (
	readHeaderTimeout = 10 * time.Second
	requestTimeout    = 2 * time.Minute
	shutdownTimeout   = 15 * time.Second
)

// Dependencies are the collaborators that differ between production, development and tests.
type Dependencies struct {
	Logger            *slog.Logger
	Now               func() time.Time
	IdentityProviders []auth.IdentityProvider
	ReceiptVerifier   domain.ReceiptVerifier          // Optional.
	MealScanner       domain.MealScanner              // Optional.
	WrapHandler       func(http.Handler) http.Handler // Optional.
}

// Run serves requests until ctx is cancelled, then waits for those in progress.
func Run(ctx context.Context, settings config.Config, dependencies Dependencies) (err error) {
	dataStore, err := store.Open(ctx, settings.DatabaseDSN, dependencies.Now)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dataStore.Close()) }()
	if err := dataStore.CheckSchemaVersion(ctx); err != nil {
		return err
	}

	api := NewAPI(settings, dependencies, dataStore)
	stopJobs, err := startJobs(ctx, api)
	if err != nil {
		return err
	}
	defer stopJobs()

	// Stopping the hub ends the event streams, which a graceful shutdown would otherwise wait for.
	eventsCtx, stopEvents := context.WithCancel(ctx)
	defer stopEvents()
	go api.Events.Run(eventsCtx)

	handler := api.NewHandler()
	if dependencies.WrapHandler != nil {
		handler = dependencies.WrapHandler(handler)
	}
	return serveHTTP(ctx, settings.HTTPAddr, handler, dependencies.Logger)
}

// NewAPI connects the handlers to their dependencies.
func NewAPI(settings config.Config, dependencies Dependencies, dataStore *store.Store) *httpapi.API {
	return &httpapi.API{
		Store:             dataStore,
		Events:            live.NewHub(dataStore, dependencies.Logger),
		Mail:              mail.Sender{Addr: settings.SMTPAddr, Username: settings.SMTPUsername, Password: settings.SMTPPassword, From: settings.MailFrom},
		Tokens:            auth.SessionTokens{Secret: settings.JWTSecret, Now: dependencies.Now},
		IdentityProviders: dependencies.IdentityProviders,
		ReceiptVerifier:   dependencies.ReceiptVerifier,
		MealScanner:       dependencies.MealScanner,
		PublicURL:         settings.PublicURL,
		TrustedProxies:    settings.TrustedProxies,
		Logger:            dependencies.Logger,
		Now:               dependencies.Now,
	}
}

func serveHTTP(ctx context.Context, addr string, handler http.Handler, logger *slog.Logger) error {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", addr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	httpServer := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      requestTimeout,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	logger.Info("listening", "addr", listener.Addr().String())
	serveErr := make(chan error, 1)
	go func() { serveErr <- httpServer.Serve(listener) }()
	select {
	case err := <-serveErr:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return httpServer.Shutdown(shutdownCtx)
}
