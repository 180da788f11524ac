// Package live tells connected users when their gym data has changed, through any server process.
package live

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"roundbook/server/internal/store"
)

const (
	pollInterval = time.Second
	// unknownVersion differs from every stored version, so a new subscription gets one change.
	unknownVersion = -1
)

// Hub polls the versions of this process's subscribers with one query.
type Hub struct {
	store         *store.Store
	logger        *slog.Logger
	stopped       chan struct{}
	mutex         sync.Mutex
	subscriptions map[*subscription]struct{}
}

type subscription struct {
	userID  string
	version int64 // Only the polling goroutine uses it.
	changes chan struct{}
}

// NewHub returns a Hub that reports nothing until Run is called.
func NewHub(dataStore *store.Store, logger *slog.Logger) *Hub {
	return &Hub{store: dataStore, logger: logger, stopped: make(chan struct{}), subscriptions: map[*subscription]struct{}{}}
}

// Run polls until ctx is cancelled.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	ticks := time.Tick(pollInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := h.pollVersions(ctx); err != nil && ctx.Err() == nil {
				h.logger.Error("poll user versions", "error", err)
			}
		}
	}
}

// Done is closed when Run has returned.
func (h *Hub) Done() <-chan struct{} { return h.stopped }

// Subscribe returns a channel that receives once at the next poll, and then after each change.
func (h *Hub) Subscribe(userID string) (changes <-chan struct{}, unsubscribe func()) {
	entry := &subscription{userID: userID, version: unknownVersion, changes: make(chan struct{}, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[entry] = struct{}{}
	return entry.changes, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		delete(h.subscriptions, entry)
	}
}

func (h *Hub) pollVersions(ctx context.Context) error {
	h.mutex.Lock()
	entries := slices.Collect(maps.Keys(h.subscriptions))
	h.mutex.Unlock()
	if len(entries) == 0 {
		return nil
	}
	userIDs := make([]string, len(entries))
	for index, entry := range entries {
		userIDs[index] = entry.userID
	}
	versionByUserID, err := h.store.GetUserVersions(ctx, userIDs)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if version := versionByUserID[entry.userID]; version != entry.version {
			entry.version = version
			select {
			case entry.changes <- struct{}{}:
			default: // A change is already waiting.
			}
		}
	}
	return nil
}
