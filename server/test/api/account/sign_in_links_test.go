package account_test

import (
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/domain"
	"roundbook/server/test/testserver"
)

var signInEmailPattern = regexp.MustCompile(`(?s)https://api\.roundbook\.test/auth/open\?linkToken=(\w+).*code: (\w{8})`)

// signInEmail holds the secrets of one received e-mail.
type signInEmail struct {
	client    *testserver.Client
	email     string
	linkToken string
	code      string
}

func sendLinkRequest(server *testserver.Server, email string) *testserver.Response {
	return server.NewAnonymousClient().Send("POST", "/auth/link", object{"email": email})
}

func receiveSignInEmail(server *testserver.Server, email string) signInEmail {
	sendLinkRequest(server, email).RequireStatus(http.StatusAccepted)
	match := signInEmailPattern.FindStringSubmatch(server.Mail.ListMessages("")[0].Parts["text/plain"])
	return signInEmail{client: server.NewAnonymousClient(), email: email, linkToken: match[1], code: match[2]}
}

func (e signInEmail) redeemLink() *testserver.Response {
	return e.client.Send("POST", "/auth/verify", object{"linkToken": e.linkToken})
}

func (e signInEmail) redeemCode(code string) *testserver.Response {
	return e.client.Send("POST", "/auth/verify", object{"email": e.email, "verificationCode": code})
}

func TestSignInLinkReachesSameUserInAnyLetterCase(t *testing.T) {
	server := testserver.Start(t)
	user := server.CreateUser()

	response := receiveSignInEmail(server, " "+strings.ToUpper(user.Email)+" ").redeemLink()

	require.Equal(t, user.UserID, server.NewClient(response).UserID)
}

func TestSignInLinkSeparatesAccentedAddress(t *testing.T) {
	server := testserver.Start(t)
	suffix := testserver.NewEmail()

	plain := server.NewClient(receiveSignInEmail(server, "jose"+suffix).redeemLink())
	accented := server.NewClient(receiveSignInEmail(server, "josé"+suffix).redeemLink())

	require.NotEqual(t, plain.UserID, accented.UserID)
}

func TestSignInLinkWorksOnce(t *testing.T) {
	message := receiveSignInEmail(testserver.Start(t), testserver.NewEmail())
	message.redeemLink().RequireStatus(http.StatusOK)

	message.redeemLink().RequireError(http.StatusUnauthorized, "link_used")
}

func TestSignInLinkExpiresAfter15Minutes(t *testing.T) {
	server := testserver.Start(t)
	message := receiveSignInEmail(server, testserver.NewEmail())

	server.Clock.Advance(15 * time.Minute)

	message.redeemLink().RequireError(http.StatusUnauthorized, "link_expired")
}

func TestSignInPageDoesNotRedeemLink(t *testing.T) {
	message := receiveSignInEmail(testserver.Start(t), testserver.NewEmail())

	page := message.client.Send("GET", "/auth/open?linkToken="+message.linkToken, nil)

	require.Contains(t, string(page.Body), "roundbook://sign-in?linkToken="+message.linkToken)
	message.redeemLink().RequireStatus(http.StatusOK)
}

func TestSignInPageEscapesLinkToken(t *testing.T) {
	page := testserver.Start(t).NewAnonymousClient().Send("GET", "/auth/open?linkToken=%22%3E%3Cb%3E", nil)

	require.NotContains(t, string(page.Body), "<b>")
}

func TestSignInLinkStoresOnlyHashes(t *testing.T) {
	server := testserver.Start(t)
	message := receiveSignInEmail(server, testserver.NewEmail())

	row, err := server.ConnectDatabase().QueryRowx(`SELECT * FROM sign_in_links WHERE email = ?`, message.email).SliceScan()

	require.NoError(t, err)
	require.NotRegexp(t, message.linkToken+"|"+message.code, fmt.Sprintf("%s", row))
}

func TestVerificationCodeIgnoresCaseAndSpaces(t *testing.T) {
	message := receiveSignInEmail(testserver.Start(t), testserver.NewEmail())

	message.redeemCode(strings.ToLower(message.code[:4] + " " + message.code[4:])).RequireStatus(http.StatusOK)
}

func TestVerificationCodeAllowsFiveAttempts(t *testing.T) {
	for failureCount, expected := range map[int]int{4: http.StatusOK, 5: http.StatusUnauthorized} {
		message := receiveSignInEmail(testserver.Start(t), testserver.NewEmail())
		for range failureCount {
			message.redeemCode("00000000").RequireError(http.StatusUnauthorized, "code_invalid")
		}

		message.redeemCode(message.code).RequireStatus(expected)
	}
}

func TestCodeAttemptLimitHoldsAcrossServers(t *testing.T) {
	server := testserver.Start(t)
	message := receiveSignInEmail(server, testserver.NewEmail())
	for range domain.MaxCodeAttempts {
		message.redeemCode("00000000")
	}

	message.client = server.StartReplica().NewAnonymousClient()

	message.redeemCode(message.code).RequireError(http.StatusUnauthorized, "code_locked")
}

func TestLinkLimitPerEmailHoldsAcrossServers(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	for range 5 {
		receiveSignInEmail(server, email)
	}

	sendLinkRequest(server.StartReplica(), email).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLinkLimitPerIPHoldsAcrossServers(t *testing.T) {
	server := testserver.Start(t)
	for range 200 {
		sendLinkRequest(server, testserver.NewEmail()).RequireStatus(http.StatusAccepted)
	}

	sendLinkRequest(server.StartReplica(), testserver.NewEmail()).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestLinkLimitResetsAfter15Minutes(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	for range 6 {
		sendLinkRequest(server, email)
	}

	server.Clock.Advance(15 * time.Minute)

	sendLinkRequest(server, email).RequireStatus(http.StatusAccepted)
}

func TestSMTPOutageDoesNotConsumeLinkLimit(t *testing.T) {
	server, email := testserver.Start(t), testserver.NewEmail()
	server.Mail.IsFailing.Store(true)
	for range 5 {
		sendLinkRequest(server, email).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}

	server.Mail.IsFailing.Store(false)

	sendLinkRequest(server, email).RequireStatus(http.StatusAccepted)
}

func TestSignInLinkRejectsMalformedEmail(t *testing.T) {
	server := testserver.Start(t)
	for _, email := range []string{"", "sam", "Sam <sam@example.com>", "a@example.com\r\nBcc: b@example.com", strings.Repeat("a", 250) + "@example.com"} {
		sendLinkRequest(server, email).RequireError(http.StatusBadRequest, "invalid_email")
	}
}
