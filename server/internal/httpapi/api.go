// Package httpapi implements the operations in api/openapi.yaml.
package httpapi

import (
	"log/slog"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/live"
	"roundbook/server/internal/mail"
	"roundbook/server/internal/store"
)

// API holds the dependencies of the handlers.
type API struct {
	Store             *store.Store
	Events            *live.Hub
	Mail              mail.Sender
	Tokens            auth.SessionTokens
	IdentityProviders []auth.IdentityProvider
	ReceiptVerifier   domain.ReceiptVerifier // When nil, PUT /subscription answers 503.
	MealScanner       domain.MealScanner     // When nil, POST /scans answers 503.
	PublicURL         string
	TrustedProxies    []netip.Prefix
	Logger            *slog.Logger
	Now               func() time.Time
}

// handlerFunc writes a response, or returns an error for writeError.
type handlerFunc func(w http.ResponseWriter, r *http.Request) error

// sessionHandlerFunc is a handlerFunc for a signed-in user.
type sessionHandlerFunc func(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error

// NewHandler returns the handler of every route.
func (a *API) NewHandler() http.Handler {
	mux := http.NewServeMux()
	for pattern, handler := range a.buildRoutes() {
		mux.Handle(pattern, a.adaptHandler(handler))
	}
	mux.Handle("/", a.adaptHandler(func(http.ResponseWriter, *http.Request) error {
		return domain.NewError(domain.KindNotFound, "route_not_found", "no route matches the method and path")
	}))
	return mux
}

func (a *API) adaptHandler(handler handlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		if err := handler(w, r); err != nil {
			a.writeError(w, r, err)
		}
	}
}

func (a *API) requireSession(handler sessionHandlerFunc) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
		if !strings.EqualFold(scheme, "Bearer") {
			return domain.ErrUnauthorized
		}
		sessionID, err := a.Tokens.VerifyToken(token)
		if err != nil {
			return err
		}
		session, err := a.Store.GetAuthSession(r.Context(), sessionID)
		if err != nil {
			return err
		}
		return handler(w, r, session)
	}
}
