package httpapi

import (
	"net/http"

	"roundbook/server/internal/domain"
)

func (a *API) getAccount(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	account, err := a.Store.GetAccount(r.Context(), session.UserID)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, account)
}

func (a *API) deleteAccount(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	account, err := a.Store.GetAccount(r.Context(), session.UserID)
	if err != nil {
		return err
	}
	return writeNoContent(w, a.Store.DeleteAccount(r.Context(), account))
}

func (a *API) updateSubscription(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	if a.ReceiptVerifier == nil {
		return domain.ErrBillingUnavailable
	}
	var body struct {
		Receipt string `json:"receipt"`
	}
	if err := readJSON(w, r, &body); err != nil {
		return err
	}
	subscription, err := a.ReceiptVerifier.VerifyReceipt(r.Context(), session.UserID, body.Receipt)
	if err != nil {
		return err
	}
	if err := a.Store.SaveSubscription(r.Context(), session.UserID, subscription); err != nil {
		return err
	}
	return a.getAccount(w, r, session)
}
