package httpapi

import (
	"net/http"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
)

func (a *API) pushRecords(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	var body struct {
		Records []any `json:"records"`
	}
	if err := readLimitedJSON(w, r, record.MaxPushBytes, &body); err != nil {
		return err
	}
	if body.Records == nil {
		return domain.NewInvalidRequestError("records is required")
	}
	if len(body.Records) > record.MaxPushRecords {
		return domain.NewError(domain.KindTooLarge, "too_many_records", "records must have at most %d items, got %d", record.MaxPushRecords, len(body.Records))
	}
	changes := make([]record.Change, len(body.Records))
	for index, value := range body.Records {
		changes[index] = record.ParseChange(value)
	}
	results, err := a.Store.PushRecords(r.Context(), session.UserID, changes)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, map[string]any{"results": results})
}

func (a *API) pullRecords(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	page, err := a.Store.PullRecords(r.Context(), session.UserID, r.URL.Query().Get("since"))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, page)
}
