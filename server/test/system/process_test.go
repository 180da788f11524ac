// Package system_test runs the production binary as its own process.
package system_test

import (
	"net"
	"net/http"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/test/testserver"
)

func TestMain(m *testing.M) { testserver.RunTests(m) }

// serverProcess shares its database and JWT secret with a test server, which creates the users.
type serverProcess struct {
	url         string
	binaryPath  string
	environment []string
	command     *exec.Cmd
}

func startProcess(t testing.TB, server *testserver.Server) *serverProcess {
	t.Helper()
	server.Clock.Set(time.Now())
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	addr := listener.Addr().String()
	process := &serverProcess{
		url:        "http://" + addr,
		binaryPath: filepath.Join(t.TempDir(), "roundbook"),
		environment: []string{
			"DATABASE_DSN=" + server.DSN, "HTTP_ADDR=" + addr, "PUBLIC_URL=http://" + addr,
			"JWT_SECRET=" + string(server.API.Tokens.Secret), "SMTP_ADDR=" + server.Mail.Addr, "MAIL_FROM=hello@roundbook.test",
		},
	}
	output, err := exec.Command("go", "build", "-o", process.binaryPath, "roundbook/server/cmd/roundbook").CombinedOutput()
	require.NoError(t, err, "%s", output)
	process.launchBinary(t)
	t.Cleanup(func() { process.killBinary(t) })
	return process
}

func (p *serverProcess) launchBinary(t testing.TB) {
	t.Helper()
	p.command = exec.Command(p.binaryPath, "serve")
	p.command.Env = p.environment
	require.NoError(t, p.command.Start())
	require.Eventually(t, func() bool {
		response, err := http.Get(p.url + "/readyz")
		return err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusOK
	}, time.Minute, 10*time.Millisecond)
}

func (p *serverProcess) killBinary(t testing.TB) {
	t.Helper()
	require.NoError(t, p.command.Process.Kill())
	require.Error(t, p.command.Wait())
}
