package testserver

import (
	"fmt"
	"log/slog"
	"math/rand/v2"
	"net/http/httptest"
	"net/mail"
	"net/netip"
	"sync"
	"testing"
	"time"

	"github.com/jmoiron/sqlx"
	"github.com/stretchr/testify/require"

	"roundbook/server/dev/devdb"
	"roundbook/server/dev/oidcissuer"
	"roundbook/server/dev/smtpsink"
	"roundbook/server/internal/config"
	"roundbook/server/internal/httpapi"
	"roundbook/server/internal/server"
	"roundbook/server/internal/store"
	"roundbook/server/test/fake"
)

var loadIssuer = sync.OnceValues(oidcissuer.New)

// Server is one server process with its own clock and SMTP sink.
type Server struct {
	URL    string
	DSN    string
	API    *httpapi.API
	Clock  *Clock
	Mail   *smtpsink.Sink
	Issuer *oidcissuer.Issuer
	// ClientIP is sent as X-Forwarded-For, so that each test has its own rate limits.
	ClientIP string

	t testing.TB
}

// Start runs a server on the package's database until the test ends.
func Start(t testing.TB) *Server {
	devdb.GetDSN() // Makes DATABASE_DSN part of the test cache's key, which a read in TestMain does not.
	return StartOnDatabase(t, sharedDSN)
}

// StartOnDatabase runs a server on dsn. Its clock starts at 2027-01-12T08:00:00Z.
func StartOnDatabase(t testing.TB, dsn string) *Server {
	t.Helper()
	issuer, err := loadIssuer()
	require.NoError(t, err)
	sink, err := smtpsink.Start()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, sink.Close()) })
	clock := &Clock{}
	clock.Set(time.Date(2027, time.January, 12, 8, 0, 0, 0, time.UTC))
	clientIP := fmt.Sprintf("2001:db8:%x:%x::1", rand.N(0x10000), rand.N(0x10000))
	return (&Server{t: t, DSN: dsn, Clock: clock, Mail: sink, Issuer: issuer, ClientIP: clientIP}).StartReplica()
}

// StartReplica runs another server that shares only the database, the clock and the SMTP sink.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	dataStore, err := store.Open(s.t.Context(), s.DSN, s.Clock.Now)
	require.NoError(s.t, err)
	replica := *s
	replica.API = server.NewAPI(config.Config{
		PublicURL:      "https://api.roundbook.test",
		JWTSecret:      []byte("test-secret-of-at-least-32-bytes"),
		SMTPAddr:       s.Mail.Addr,
		MailFrom:       &mail.Address{Name: "Roundbook", Address: "hello@roundbook.test"},
		TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.0/8")},
	}, server.Dependencies{
		Logger:            slog.New(slog.NewTextHandler(s.t.Output(), nil)),
		Now:               s.Clock.Now,
		IdentityProviders: s.Issuer.ListProviders(),
		ReceiptVerifier:   fake.ReceiptVerifier{Now: s.Clock.Now},
		MealScanner:       fake.MealScanner{},
	}, dataStore)
	go replica.API.Events.Run(s.t.Context())
	httpServer := httptest.NewServer(replica.API.NewHandler())
	s.t.Cleanup(func() {
		httpServer.Close()
		require.NoError(s.t, dataStore.Close())
	})
	replica.URL = httpServer.URL
	return &replica
}

// SendDueEmails runs the scheduled e-mail job once.
func (s *Server) SendDueEmails() error {
	return server.NewDispatcher(s.API).SendDueEmails(s.t.Context())
}

// ConnectDatabase opens a connection for direct SQL, until the test ends.
func (s *Server) ConnectDatabase() *sqlx.DB {
	s.t.Helper()
	db, err := store.Connect(s.t.Context(), s.DSN)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { require.NoError(s.t, db.Close()) })
	return db
}
