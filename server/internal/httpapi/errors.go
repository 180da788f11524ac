package httpapi

import (
	"errors"
	"net/http"

	"roundbook/server/internal/domain"
)

var statusByKind = map[domain.ErrorKind]int{
	domain.KindInvalid:       http.StatusBadRequest,
	domain.KindUnauthorized:  http.StatusUnauthorized,
	domain.KindForbidden:     http.StatusForbidden,
	domain.KindNotFound:      http.StatusNotFound,
	domain.KindConflict:      http.StatusConflict,
	domain.KindTooLarge:      http.StatusRequestEntityTooLarge,
	domain.KindUnprocessable: http.StatusUnprocessableEntity,
	domain.KindRateLimited:   http.StatusTooManyRequests,
	domain.KindUnavailable:   http.StatusServiceUnavailable,
}

// writeError sends a domain.Error as it is, and any other error as a 500 without its cause.
// It logs the route's pattern, because a URL can hold a token.
func (a *API) writeError(w http.ResponseWriter, r *http.Request, err error) {
	status := http.StatusInternalServerError
	body := &domain.Error{Code: "internal", Message: "internal server error"}
	if domainErr, ok := errors.AsType[*domain.Error](err); ok {
		status, body = statusByKind[domainErr.Kind], domainErr
	}
	if status >= http.StatusInternalServerError && r.Context().Err() == nil {
		a.Logger.Error("request failed", "route", r.Pattern, "status", status, "error", err)
	}
	if err := writeJSON(w, status, body); err != nil {
		a.Logger.Error("write error response", "route", r.Pattern, "error", err)
	}
}
