package account_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/dev/oidcissuer"
	"roundbook/server/test/testserver"
)

// sendIdentityToken signs in with valid claims for a new user, changed by overrides.
func sendIdentityToken(t *testing.T, server *testserver.Server, overrides object) *testserver.Response {
	t.Helper()
	claims := oidcissuer.NewClaims(testserver.NewEmail(), "nonce-1", server.Clock.Now())
	maps.Copy(claims, overrides)
	identityToken, err := server.Issuer.SignToken(claims)
	require.NoError(t, err)
	return server.NewAnonymousClient().Send("POST", "/auth/platform", object{"provider": "apple", "identityToken": identityToken, "nonce": "nonce-1"})
}

func TestPlatformSignInRejectsWrongAudience(t *testing.T) {
	sendIdentityToken(t, testserver.Start(t), object{"aud": "another-app"}).RequireError(http.StatusUnauthorized, "identity_invalid")
}

func TestPlatformSignInRejectsWrongIssuer(t *testing.T) {
	sendIdentityToken(t, testserver.Start(t), object{"iss": "https://other.test"}).RequireError(http.StatusUnauthorized, "identity_invalid")
}

func TestPlatformSignInRejectsWrongNonce(t *testing.T) {
	sendIdentityToken(t, testserver.Start(t), object{"nonce": "nonce-2"}).RequireError(http.StatusUnauthorized, "identity_invalid")
}

func TestPlatformSignInRejectsWrongSignature(t *testing.T) {
	server := testserver.Start(t)
	untrustedIssuer, err := oidcissuer.New()
	require.NoError(t, err)
	server.Issuer = untrustedIssuer

	sendIdentityToken(t, server, nil).RequireError(http.StatusUnauthorized, "identity_invalid")
}

func TestPlatformSignInRejectsExpiredToken(t *testing.T) {
	server := testserver.Start(t)

	sendIdentityToken(t, server, object{"exp": server.Clock.Now().Add(-time.Second).Unix()}).RequireError(http.StatusUnauthorized, "identity_invalid")
}

func TestPlatformSignInRejectsUnverifiedEmailOfExistingUser(t *testing.T) {
	server := testserver.Start(t)
	email := server.CreateUser().Email

	for _, emailVerified := range []any{false, "false", nil} {
		sendIdentityToken(t, server, object{"email": email, "email_verified": emailVerified}).RequireError(http.StatusUnauthorized, "email_unverified")
	}
}

func TestPlatformSignInJoinsExistingUserByVerifiedEmail(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()

	response := sendIdentityToken(t, server, object{"email": user.Email, "email_verified": "true"})

	require.Equal(t, user.UserID, server.NewClient(response).UserID)
}

func TestPlatformSignInKeepsUserAfterEmailChange(t *testing.T) {
	server := testserver.Start(t)
	sameSubject := object{"sub": testserver.NewEmail()}

	first := server.NewClient(sendIdentityToken(t, server, sameSubject))
	second := server.NewClient(sendIdentityToken(t, server, sameSubject))

	require.Equal(t, first.UserID, second.UserID)
}

func TestPlatformSignInRejectsProviderWithoutClientIDs(t *testing.T) {
	server := testserver.Start(t)
	server.API.IdentityProviders[0].ClientIDs = nil

	sendIdentityToken(t, server, nil).RequireError(http.StatusBadRequest, "provider_unavailable")
}
