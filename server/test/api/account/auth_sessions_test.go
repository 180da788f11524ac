package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

func TestRevokedTokenIsUnauthorized(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	user.Send("DELETE", "/auth/session", nil).RequireStatus(http.StatusNoContent)

	user.Send("GET", "/sync/pull", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOutKeepsOtherDeviceSignedIn(t *testing.T) {
	server := testserver.Start(t)
	phone := server.CreateUser()
	tablet := server.NewClient(receiveSignInEmail(server, phone.Email).redeemLink())

	phone.Send("DELETE", "/auth/session", nil)

	require.Equal(t, phone.UserID, tablet.GetAccount().ID)
}

func TestTokenExpiresAfter90Days(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()

	server.Clock.Advance(domain.AuthSessionLifetime)

	user.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshedTokenOutlivesOriginal(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()
	server.Clock.Advance(domain.AuthSessionLifetime - time.Hour)

	refreshed := server.NewClient(user.Send("POST", "/auth/refresh", nil))
	server.Clock.Advance(domain.AuthSessionLifetime - time.Hour)

	require.Equal(t, user.UserID, refreshed.GetAccount().ID)
}

func TestTokenWithOtherSecretIsUnauthorized(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()

	server.API.Tokens.Secret = []byte("another-secret-of-at-least-32-bytes")

	user.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestTokenOfDeletedAccountIsUnauthorized(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	user.Send("DELETE", "/me", nil).RequireStatus(http.StatusNoContent)

	user.Send("GET", "/me", nil).RequireError(http.StatusUnauthorized, "unauthorized")
}
