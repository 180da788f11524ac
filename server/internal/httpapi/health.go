package httpapi

import (
	"errors"
	"net/http"

	"roundbook/server/internal/domain"
)

func (a *API) checkLiveness(w http.ResponseWriter, _ *http.Request) error {
	return writeJSON(w, http.StatusOK, map[string]string{"status": "ok"})
}

func (a *API) checkReadiness(w http.ResponseWriter, r *http.Request) error {
	if err := a.Store.Ping(r.Context()); err != nil {
		return errors.Join(domain.NewError(domain.KindUnavailable, "database_unavailable", "database is unreachable"), err)
	}
	return a.checkLiveness(w, r)
}
