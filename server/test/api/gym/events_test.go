package gym_test

import (
	"bufio"
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"roundbook/server/internal/config"
	"roundbook/server/internal/server"
	"roundbook/server/test/testserver"
)

// streamTimeout fails a test whose event never arrives. BenchmarkMessageDelivery measures the latency.
const streamTimeout = time.Minute

// openEventStream returns after the event that follows every connection.
func openEventStream(t testing.TB, client *testserver.Client) *bufio.Scanner {
	response, err := (&http.Client{Timeout: streamTimeout}).Do(client.NewRequest("GET", "/me/events", nil))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, response.Body.Close()) })
	stream := bufio.NewScanner(response.Body)
	require.True(t, waitForChangeEvent(stream))
	return stream
}

// waitForChangeEvent returns false when the stream ends first.
func waitForChangeEvent(stream *bufio.Scanner) bool {
	for stream.Scan() {
		if stream.Text() == "event: change" {
			return true
		}
	}
	return false
}

func TestMessageReachesAClientOfAnotherProcess(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	stream := openEventStream(t, fighter.ConnectTo(gym.Server.StartReplica()))

	gym.Owner.SendMessage(threadPath, "Sparring is on")

	require.True(t, waitForChangeEvent(stream))
}

func TestFightersUploadReachesTheCoach(t *testing.T) {
	gym, fighter, _ := createCoachingThread(t)
	stream := openEventStream(t, gym.Owner)

	createFighterSession(fighter, "a", "bag", "2027-01-12")

	require.True(t, waitForChangeEvent(stream))
}

func TestRemovalReachesTheFighter(t *testing.T) {
	gym, fighter, _ := createCoachingThread(t)
	stream := openEventStream(t, fighter)

	gym.Owner.Send("DELETE", gym.Path+"/members/"+fighter.UserID, nil)

	require.True(t, waitForChangeEvent(stream))
}

func TestEventStreamOutlivesTheServersTimeouts(t *testing.T) {
	gym, fighter, threadPath := createCoachingThread(t)
	httpServer := httptest.NewUnstartedServer(gym.Server.API.NewHandler())
	httpServer.Config.ReadTimeout, httpServer.Config.WriteTimeout = 900*time.Millisecond, 900*time.Millisecond
	httpServer.Start()
	t.Cleanup(httpServer.Close)
	replica := *gym.Server
	replica.URL = httpServer.URL
	stream := openEventStream(t, fighter.ConnectTo(&replica))

	gym.Owner.SendMessage(threadPath, "This arrives at the next poll, a second later")

	require.True(t, waitForChangeEvent(stream))
}

func TestGracefulShutdownEndsEventStreams(t *testing.T) {
	gym, fighter, _ := createCoachingThread(t)
	unusedServer := httptest.NewServer(nil)
	unusedServer.Close()
	replica := *gym.Server
	replica.URL = unusedServer.URL
	settings := config.Config{DatabaseDSN: replica.DSN, HTTPAddr: unusedServer.Listener.Addr().String(), JWTSecret: replica.API.Tokens.Secret}
	ctx, shutDown := context.WithCancel(t.Context())
	runErr := make(chan error, 1)
	go func() {
		runErr <- server.Run(ctx, settings, server.Dependencies{Logger: slog.New(slog.DiscardHandler), Now: replica.Clock.Now})
	}()
	require.Eventually(t, func() bool {
		response, err := http.Get(replica.URL + "/healthz")
		return err == nil && response.Body.Close() == nil
	}, streamTimeout, 20*time.Millisecond)
	stream := openEventStream(t, fighter.ConnectTo(&replica))

	shutDown()

	require.NoError(t, <-runErr)
	require.False(t, waitForChangeEvent(stream))
	require.NoError(t, stream.Err())
}

// BenchmarkMessageDelivery sends each message just after a poll, which is the slowest case.
func BenchmarkMessageDelivery(b *testing.B) {
	gym, fighter, threadPath := createCoachingThread(b)
	stream := openEventStream(b, fighter.ConnectTo(gym.Server.StartReplica()))
	for b.Loop() {
		gym.Owner.SendMessage(threadPath, "Sparring is on")
		require.True(b, waitForChangeEvent(stream))
	}
}
