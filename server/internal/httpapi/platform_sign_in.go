package httpapi

import (
	"net/http"
	"slices"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
)

func (a *API) signInWithPlatform(w http.ResponseWriter, r *http.Request) error {
	var body struct {
		Provider      string `json:"provider"`
		IdentityToken string `json:"identityToken"`
		Nonce         string `json:"nonce"`
	}
	if err := readJSON(w, r, &body); err != nil {
		return err
	}
	index := slices.IndexFunc(a.IdentityProviders, func(provider auth.IdentityProvider) bool {
		return provider.Name == body.Provider && len(provider.ClientIDs) > 0
	})
	if index < 0 {
		return domain.NewError(domain.KindInvalid, "provider_unavailable", "provider %.16q is not configured", body.Provider)
	}
	identity, err := a.IdentityProviders[index].VerifyIdentity(r.Context(), body.IdentityToken, body.Nonce, a.Now)
	if err != nil {
		return err
	}
	userID, err := a.Store.ResolvePlatformIdentity(r.Context(), identity)
	if err != nil {
		return err
	}
	return a.startAuthSession(w, r, userID)
}
