package httpapi

import (
	"context"
	"errors"
	"net/http"
	"net/url"

	"roundbook/server/internal/auth"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/mail"
)

const verificationCodeLength = 8

var errMailUnavailable = domain.NewError(domain.KindUnavailable, "mail_unavailable", "SMTP server did not accept the message")

func (a *API) requestSignInLink(w http.ResponseWriter, r *http.Request) error {
	var body struct {
		Email string `json:"email"`
	}
	if err := readJSON(w, r, &body); err != nil {
		return err
	}
	email, err := domain.NormalizeEmail(body.Email)
	if err != nil {
		return err
	}
	if err := a.Store.ConsumeRateLimit(r.Context(), domain.LinksPerIP, a.getClientAddress(r)); err != nil {
		return err
	}
	if err := a.Store.ConsumeRateLimit(r.Context(), domain.LinksPerEmail, email); err != nil {
		return err
	}
	if err := a.sendSignInLink(r.Context(), email); err != nil {
		return errors.Join(err, a.Store.RefundRateLimit(r.Context(), domain.LinksPerEmail, email))
	}
	w.WriteHeader(http.StatusAccepted)
	return nil
}

func (a *API) sendSignInLink(ctx context.Context, email string) error {
	linkToken, code := auth.GenerateToken(), auth.GenerateCode(verificationCodeLength)
	err := a.Store.CreateSignInLink(ctx, domain.SignInLink{
		TokenHash: auth.HashSecret(linkToken),
		CodeHash:  auth.HashSecret(email + code),
		Email:     email,
		ExpiresAt: a.Now().Add(domain.SignInLinkLifetime),
	})
	if err != nil {
		return err
	}
	if err := a.Mail.Send(ctx, mail.NewSignInMessage(email, a.PublicURL+"/auth/open?linkToken="+linkToken, code)); err != nil {
		return errors.Join(errMailUnavailable, err)
	}
	return nil
}

// showSignInPage does not redeem the token, because mail scanners open links.
func (a *API) showSignInPage(w http.ResponseWriter, r *http.Request) error {
	return writeAppLinkPage(w, appLinkPage{
		Title: "Sign in to Roundbook",
		Hint:  "Not on your phone? Type the code from the e-mail into the app instead.",
		Path:  "sign-in",
		Query: url.Values{"linkToken": {r.URL.Query().Get("linkToken")}},
	})
}

type verifyRequest struct {
	LinkToken        string `json:"linkToken"`
	Email            string `json:"email"`
	VerificationCode string `json:"verificationCode"`
}

func (a *API) verifySignIn(w http.ResponseWriter, r *http.Request) error {
	var body verifyRequest
	if err := readJSON(w, r, &body); err != nil {
		return err
	}
	userID, err := a.redeemCredential(r.Context(), body)
	if err != nil {
		return err
	}
	return a.startAuthSession(w, r, userID)
}

func (a *API) redeemCredential(ctx context.Context, body verifyRequest) (string, error) {
	if body.LinkToken != "" {
		return a.Store.RedeemLinkToken(ctx, auth.HashSecret(body.LinkToken))
	}
	if body.VerificationCode == "" {
		return "", domain.NewInvalidRequestError("linkToken, or email with verificationCode, is required")
	}
	email, err := domain.NormalizeEmail(body.Email)
	if err != nil {
		return "", err
	}
	return a.Store.RedeemVerificationCode(ctx, email, auth.HashSecret(email+auth.NormalizeCode(body.VerificationCode)))
}
