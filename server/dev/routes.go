package main

import (
	"encoding/json"
	"html/template"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"roundbook/server/dev/oidcissuer"
	"roundbook/server/dev/seed"
	"roundbook/server/dev/smtpsink"
)

var inboxTemplate = template.Must(template.New("inbox").Parse(`<!doctype html>
<meta charset="utf-8"><title>Roundbook dev inbox</title><h1>Dev inbox</h1>
{{range .}}<h2>{{.Subject}}</h2><p>To {{.To}}</p><pre>{{index .Parts "text/plain"}}</pre>{{else}}<p>No e-mail yet.</p>{{end}}`))

// devRoutes serves /dev/ for the dev panel and the end-to-end tests.
type devRoutes struct {
	sink   *smtpsink.Sink
	issuer *oidcissuer.Issuer
}

func (d devRoutes) wrapHandler(api http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", api)
	mux.HandleFunc("GET /dev/logins", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, seed.ListTestLogins())
	})
	mux.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, d.sink.ListMessages(r.URL.Query().Get("to")))
	})
	mux.HandleFunc("GET /dev/inbox", func(w http.ResponseWriter, _ *http.Request) {
		logWriteError(inboxTemplate.Execute(w, d.sink.ListMessages("")))
	})
	mux.HandleFunc("GET /dev/identity-token", d.issueIdentityToken)
	return allowLoopbackOrigins(mux)
}

func (d devRoutes) issueIdentityToken(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	token, err := d.issuer.SignToken(oidcissuer.NewClaims(query.Get("email"), query.Get("nonce"), time.Now()))
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	writeJSON(w, map[string]string{"identityToken": token})
}

// allowLoopbackOrigins adds CORS headers for the browser preview.
func allowLoopbackOrigins(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		origin, err := url.Parse(r.Header.Get("Origin"))
		if err == nil && (origin.Hostname() == "localhost" || origin.Hostname() == "127.0.0.1") {
			w.Header().Set("Access-Control-Allow-Origin", origin.String())
			w.Header().Set("Access-Control-Allow-Headers", "Authorization, Content-Type")
			w.Header().Set("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE")
			w.Header().Set("Access-Control-Max-Age", "600")
		}
		if r.Method == http.MethodOptions {
			w.WriteHeader(http.StatusNoContent)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	logWriteError(json.NewEncoder(w).Encode(value))
}

func logWriteError(err error) {
	if err != nil {
		slog.Error("write response", "error", err)
	}
}
