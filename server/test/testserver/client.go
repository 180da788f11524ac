package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundbook/server/dev/oidcissuer"
	"roundbook/server/internal/domain"
	"roundbook/server/internal/record"
)

// Object is a JSON object.
type Object = map[string]any

// Client sends requests as one user, or anonymously when Token is empty.
type Client struct {
	UserID string
	Email  string
	Token  string

	server *Server
}

// NewEmail returns an address that no other test uses.
func NewEmail() string { return uuid.NewString() + "@example.com" }

// NewAnonymousClient returns a client without a token.
func (s *Server) NewAnonymousClient() *Client { return &Client{server: s} }

// CreateUser signs up a new user.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	identityToken, err := s.Issuer.SignToken(oidcissuer.NewClaims(NewEmail(), "", s.Clock.Now()))
	require.NoError(s.t, err)
	return s.NewClient(s.NewAnonymousClient().Send("POST", "/auth/platform", Object{"provider": "google", "identityToken": identityToken}))
}

// NewClient returns the client of a successful sign-in response.
func (s *Server) NewClient(signIn *Response) *Client {
	s.t.Helper()
	session := DecodeBody[struct {
		SessionToken string
		User         domain.Account
	}](signIn.RequireStatus(http.StatusOK))
	return &Client{UserID: session.User.ID, Email: session.User.Email, Token: session.SessionToken, server: s}
}

// ConnectTo returns the same user's client for another server.
func (c *Client) ConnectTo(server *Server) *Client {
	client := *c
	client.server = server
	return &client
}

// Send sends body as JSON. A nil body sends none.
func (c *Client) Send(method, path string, body any) *Response {
	c.server.t.Helper()
	if body == nil {
		return c.SendBytes(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.SendBytes(method, path, "application/json", encoded)
}

// SendBytes sends body as it is, and validates the response against openapi.yaml.
func (c *Client) SendBytes(method, path, contentType string, body []byte) *Response {
	t := c.server.t
	t.Helper()
	request := c.NewRequest(method, path, body)
	request.Header.Set("Content-Type", contentType)
	httpResponse, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())
	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: t}
	require.NoError(t, validateResponse(request, response))
	return response
}

// NewRequest returns an authenticated request.
func (c *Client) NewRequest(method, path string, body []byte) *http.Request {
	request, err := http.NewRequestWithContext(c.server.t.Context(), method, c.server.URL+path, bytes.NewReader(body))
	require.NoError(c.server.t, err)
	request.Header.Set("X-Forwarded-For", c.server.ClientIP)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// PushRecords pushes changes and returns their results.
func (c *Client) PushRecords(changes ...record.Change) []record.Result {
	c.server.t.Helper()
	response := c.Send("POST", "/sync/push", Object{"records": changes}).RequireStatus(http.StatusOK)
	return DecodeBody[struct{ Results []record.Result }](response).Results
}

// PullRecords returns the page after the cursor since.
func (c *Client) PullRecords(since string) record.Page {
	c.server.t.Helper()
	return DecodeBody[record.Page](c.Send("GET", "/sync/pull?since="+since, nil).RequireStatus(http.StatusOK))
}

// GetAccount returns the response of GET /me.
func (c *Client) GetAccount() domain.Account {
	c.server.t.Helper()
	return DecodeBody[domain.Account](c.Send("GET", "/me", nil).RequireStatus(http.StatusOK))
}
