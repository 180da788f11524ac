package httpapi

import (
	"io"
	"net/http"
	"time"

	"roundbook/server/internal/domain"
)

const (
	heartbeatInterval = 25 * time.Second
	eventWriteTimeout = 10 * time.Second
	heartbeatFrame    = ": heartbeat\n\n"
	changeFrame       = "event: change\ndata: {}\n\n"
)

// streamEvents runs until the client disconnects, its session is revoked or the server shuts down.
func (a *API) streamEvents(w http.ResponseWriter, r *http.Request, session domain.AuthSession) error {
	changes, unsubscribe := a.Events.Subscribe(session.UserID)
	defer unsubscribe()
	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("X-Accel-Buffering", "no") // Stops nginx from buffering the stream.
	heartbeats := time.Tick(heartbeatInterval)
	// After the first frame no error response is possible, and the client reconnects.
	for frame := heartbeatFrame; writeFrame(w, frame) == nil; {
		select {
		case <-changes:
			frame = changeFrame
		case <-heartbeats:
			if _, err := a.Store.GetAuthSession(r.Context(), session.ID); err != nil {
				return nil
			}
			frame = heartbeatFrame
		case <-r.Context().Done():
			return nil
		case <-a.Events.Done():
			return nil
		}
	}
	return nil
}

// writeFrame replaces the server's write timeout, which covers a whole response,
// with one that lasts until after the next heartbeat.
func writeFrame(w http.ResponseWriter, frame string) error {
	controller := http.NewResponseController(w)
	if err := controller.SetWriteDeadline(time.Now().Add(heartbeatInterval + eventWriteTimeout)); err != nil {
		return err
	}
	if _, err := io.WriteString(w, frame); err != nil {
		return err
	}
	return controller.Flush()
}
