package auth

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"

	"roundbook/server/internal/domain"
)

// The names of the identity providers.
const (
	ProviderApple  = "apple"
	ProviderGoogle = "google"
)

const keyFetchTimeout = 10 * time.Second

// IdentityProvider verifies the identity tokens of one OIDC issuer.
type IdentityProvider struct {
	Name      string
	Issuer    string
	ClientIDs []string
	Keys      oidc.KeySet
}

// NewPlatformProviders returns Apple and Google. Their keys are fetched on first use.
func NewPlatformProviders(ctx context.Context, appleClientIDs, googleClientIDs []string) []IdentityProvider {
	ctx = oidc.ClientContext(ctx, &http.Client{Timeout: keyFetchTimeout})
	return []IdentityProvider{
		{ProviderApple, "https://appleid.apple.com", appleClientIDs, oidc.NewRemoteKeySet(ctx, "https://appleid.apple.com/auth/keys")},
		{ProviderGoogle, "https://accounts.google.com", googleClientIDs, oidc.NewRemoteKeySet(ctx, "https://www.googleapis.com/oauth2/v3/certs")},
	}
}

// VerifyIdentity checks the signature, issuer, expiry, audience and nonce of identityToken.
func (p IdentityProvider) VerifyIdentity(ctx context.Context, identityToken, nonce string, now func() time.Time) (domain.PlatformIdentity, error) {
	// go-oidc accepts one client id and does not check the nonce, so both checks are made here.
	token, err := oidc.NewVerifier(p.Issuer, p.Keys, &oidc.Config{SkipClientIDCheck: true, Now: now}).Verify(ctx, identityToken)
	if err != nil {
		return domain.PlatformIdentity{}, domain.ErrIdentityInvalid
	}
	hasAudience := slices.ContainsFunc(token.Audience, func(audience string) bool { return slices.Contains(p.ClientIDs, audience) })
	var claims struct {
		Email         string `json:"email"`
		EmailVerified any    `json:"email_verified"` // Apple sends a string or a boolean.
	}
	if !hasAudience || token.Nonce != nonce || token.Subject == "" || token.Claims(&claims) != nil {
		return domain.PlatformIdentity{}, domain.ErrIdentityInvalid
	}
	return domain.PlatformIdentity{
		Provider:        p.Name,
		Subject:         token.Subject,
		Email:           claims.Email,
		IsEmailVerified: claims.EmailVerified == true || claims.EmailVerified == "true",
	}, nil
}
