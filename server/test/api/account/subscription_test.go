package account_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/internal/httpapi"
	"roundbook/server/internal/record"
	"roundbook/server/test/testserver"
)

func TestVerifiedReceiptDecidesTier(t *testing.T) {
	expectedByReceipt := map[string]domain.Tier{
		"fake/pro/active":        domain.TierPro,
		"fake/undisputed/active": domain.TierUndisputed,
		"fake/pro/grace":         domain.TierPro,
		"fake/pro/expired":       domain.TierFree,
	}
	user := testserver.Start(t).CreateUser()
	for receipt, expected := range expectedByReceipt {
		user.Send("PUT", "/subscription", object{"receipt": receipt}).RequireStatus(http.StatusOK)

		require.Equal(t, expected, user.GetAccount().Tier, receipt)
	}
}

func TestTierIsFreeAfterExpiry(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()
	user.Send("PUT", "/subscription", object{"receipt": "fake/pro/active"})

	server.Clock.Advance(30 * 24 * time.Hour)

	account := user.GetAccount()
	require.Equal(t, domain.TierFree, account.Tier)
	require.Equal(t, domain.SubscriptionExpired, account.Subscription.Status)
}

func TestSubscriptionIsUnavailableWithoutVerifier(t *testing.T) {
	server := testserver.Start(t)
	server.API.ReceiptVerifier = nil

	server.CreateUser().Send("PUT", "/subscription", object{"receipt": "fake/pro/active"}).RequireError(http.StatusServiceUnavailable, "billing_unavailable")
}

func TestClaimedTierIsIgnoredByEveryRoute(t *testing.T) {
	server := testserver.Start(t)
	for _, pattern := range httpapi.ListRoutePatterns() {
		method, path, _ := strings.Cut(pattern, " ")
		if method == "GET" || method == "DELETE" {
			continue
		}
		user := server.CreateUser()

		user.Send(method, fillPathParameters(path, user.UserID), object{
			"tier": "undisputed", "product": "undisputed", "status": "active", "expiresAt": "2099-01-01T00:00:00Z", "receipt": "undisputed",
		})

		require.Equal(t, domain.TierFree, user.GetAccount().Tier, pattern)
	}
}

func TestClaimedTierIsIgnoredInProfile(t *testing.T) {
	user := testserver.Start(t).CreateUser()

	results := user.PushRecords(record.Change{Type: record.Profile, ID: user.UserID, UpdatedAt: 1, Data: object{
		"name": "Sam", "role": "fighter", "dob": "2000-01-01", "maxHr": 190, "weightUnit": "kg", "distanceUnit": "km", "tier": "undisputed",
	}})

	require.Equal(t, record.StatusApplied, results[0].Status)
	require.Equal(t, domain.TierFree, user.GetAccount().Tier)
}

func fillPathParameters(path, value string) string {
	return regexp.MustCompile(`\{\w+\}`).ReplaceAllLiteralString(path, value)
}
